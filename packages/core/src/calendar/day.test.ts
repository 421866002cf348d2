import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { setTimeZone, timeZoneArbitrary } from '../../test/time';
import {
  addDays,
  countDaysBetween,
  daySchema,
  fromDayIndex,
  getRangeEndingOn,
  getWeekday,
  listDays,
} from './day';
import { addMonths, getMonthRange, listMonthWeeks, toMonth } from './month';

const dayArbitrary = fc.integer({ min: 10_000, max: 30_000 }).map(fromDayIndex);

describe('days', () => {
  it('counts back the number of days that were added, in any time zone', () => {
    fc.assert(
      fc.property(
        timeZoneArbitrary,
        dayArbitrary,
        fc.integer({ min: -5000, max: 5000 }),
        (timeZone, day, dayCount) => {
          setTimeZone(timeZone);
          expect(countDaysBetween(day, addDays(day, dayCount))).toBe(dayCount);
        },
      ),
    );
  });

  it('includes the leap day in a range', () => {
    expect(listDays(getRangeEndingOn('2028-03-01', 3))).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  });

  it('rejects a date that does not exist', () => {
    expect(daySchema.safeParse('2027-02-29').success).toBe(false);
  });
});

describe('months', () => {
  it('moves across a year boundary', () => {
    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });

  it('puts every day of the month in the column of its weekday', () => {
    fc.assert(
      fc.property(dayArbitrary.map(toMonth), fc.integer({ min: 0, max: 6 }), (month, firstWeekday) => {
        const cells = listMonthWeeks(month, firstWeekday).flat();
        expect(cells.filter(Boolean)).toEqual(listDays(getMonthRange(month)));
        expect(
          cells.every((day, index) => day === null || getWeekday(day) === (firstWeekday + index) % 7),
        ).toBe(true);
      }),
    );
  });
});
