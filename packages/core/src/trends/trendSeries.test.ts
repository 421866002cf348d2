import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getRangeEndingOn, isInRange, listDays } from '../calendar/day';
import { buildTrendSeries } from './trendSeries';
import { fitValueAxis } from './valueAxis';

const TODAY = '2027-01-31';
const DAILY_VALUES = [
  { date: '2027-01-20', value: 9 },
  { date: '2027-01-29', value: 2 },
  { date: '2027-01-30', value: 4 },
];

it('marks a point after a missing day as following a gap', () => {
  const { points } = buildTrendSeries(DAILY_VALUES, getRangeEndingOn(TODAY, 30));
  expect(points.map((point) => point.followsGap)).toEqual([true, true, false]);
});

it('has no mean without values', () => {
  expect(buildTrendSeries([], getRangeEndingOn(TODAY, 7)).mean).toBeNull();
});

it('averages a year into weeks', () => {
  const { points } = buildTrendSeries(DAILY_VALUES, getRangeEndingOn(TODAY, 365));
  expect(points.map((point) => point.value)).toEqual([9, 3]);
});

it('takes the mean over days, not over buckets', () => {
  expect(buildTrendSeries(DAILY_VALUES, getRangeEndingOn(TODAY, 365)).mean).toBe(5);
});

it('keeps every point inside the range', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5000 }), (dayCount) => {
      const range = getRangeEndingOn(TODAY, dayCount);
      const { points } = buildTrendSeries(
        listDays(range).map((date) => ({ date, value: 1 })),
        range,
      );
      expect(points.every((point) => isInRange(point.date, range))).toBe(true);
    }),
  );
});

it('fits a non-empty axis around any values', () => {
  fc.assert(
    fc.property(
      fc.array(
        fc.integer({ min: -1e6, max: 1e7 }).map((tenths) => tenths / 10),
        { minLength: 1 },
      ),
      (values) => {
        const { min, max } = fitValueAxis(values);
        expect(min < max && values.every((value) => min <= value && value <= max)).toBe(true);
      },
    ),
  );
});
