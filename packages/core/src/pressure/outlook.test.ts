import { assert, describe, expect, it } from 'vitest';
import { parseLocalTime } from '../../test/time';
import { addDays } from '../calendar/day';
import { buildOutlook, describeOutlookAge, describeOutlookDay, describeRoughestDay } from './outlook';

const LEEDS = { lat: 53.8, lon: -1.5, name: 'Leeds', source: 'typed' } as const;
const FETCH_TIME = '2027-01-07T09:00';
const SWINGS = [3, 5, 12, 6, 2];

/** A forecast for Leeds that starts on Thursday 7 January. */
function createForecast(swings: number[]) {
  return swings.map((swingHpa, index) => ({
    date: addDays('2027-01-07', index),
    minHpa: 1000,
    maxHpa: 1000 + swingHpa,
    swingHpa,
    fetchedAt: parseLocalTime(FETCH_TIME),
    forecastLocationKey: '53.8,-1.5',
  }));
}

function buildReadyOutlook(swings: number[], dateTime = FETCH_TIME) {
  const outlook = buildOutlook(createForecast(swings), LEEDS, parseLocalTime(dateTime));
  assert(outlook.kind === 'ready');
  return outlook;
}

describe('the outlook', () => {
  it('gives a tie for roughest to the earlier day', () => {
    expect(buildReadyOutlook([3, 9, 2, 9, 1]).roughestDay.date).toBe('2027-01-08');
  });

  it.each([
    ['2027-01-07T23:59', 5],
    ['2027-01-08T00:00', 4],
    ['2027-01-11T23:59', 1],
  ])('at %s has %i days left', (dateTime, expectedDayCount) => {
    expect(buildReadyOutlook(SWINGS, dateTime).days).toHaveLength(expectedDayCount);
  });

  it('never names a past day as roughest', () => {
    expect(buildReadyOutlook(SWINGS, '2027-01-10T09:00').roughestDay.swingHpa).toBe(6);
  });

  it('has no forecast once every day has passed', () => {
    expect(buildOutlook(createForecast(SWINGS), LEEDS, parseLocalTime('2027-01-12T00:00')).kind).toBe(
      'noForecast',
    );
  });

  it('ignores the forecast of another location', () => {
    const york = { ...LEEDS, lat: 54, lon: -1.1 };
    expect(buildOutlook(createForecast(SWINGS), york, parseLocalTime(FETCH_TIME)).kind).toBe('noForecast');
  });

  it.each([
    ['2027-01-08T09:00', false],
    ['2027-01-08T09:01', true],
  ])('at %s has isStale: %s', (dateTime, isStale) => {
    expect(buildReadyOutlook(SWINGS, dateTime).isStale).toBe(isStale);
  });
});

describe('outlook text', () => {
  it.each([
    [SWINGS, 'Saturday looks roughest: a swing of 12 hPa.'],
    [[5, 1, 1, 1, 1], 'Today looks roughest: a swing of 5 hPa.'],
    [[1, 4.9, 1, 1, 1], 'Tomorrow looks roughest: a swing of 4.9 hPa, a small change.'],
  ])('describes swings %j as "%s"', (swings, expectedText) => {
    expect(describeRoughestDay(buildReadyOutlook(swings))).toBe(expectedText);
  });

  it('labels only the roughest day as such', () => {
    const outlook = buildReadyOutlook([3, 12]);
    expect(outlook.days.map((day) => describeOutlookDay(outlook, day))).toEqual([
      'Today, a swing of 3 hPa',
      'Tomorrow, a swing of 12 hPa, the roughest day',
    ]);
  });

  it.each([
    ['2027-01-07T08:00', 'Updated just now'],
    ['2027-01-07T09:01', 'Updated 1 minute ago'],
    ['2027-01-07T09:59', 'Updated 59 minutes ago'],
    ['2027-01-07T10:00', 'Updated 1 hour ago'],
    ['2027-01-08T08:59', 'Updated 23 hours ago'],
    ['2027-01-08T09:00', 'Updated 1 day ago'],
  ])('describes the age at %s as "%s"', (dateTime, expectedText) => {
    expect(describeOutlookAge(buildReadyOutlook(SWINGS, dateTime))).toBe(expectedText);
  });
});
