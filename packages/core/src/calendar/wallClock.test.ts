import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setTimeZone, timeZoneArbitrary } from '../../test/time';
import { toInstant, toWallClock } from './wallClock';

it('round-trips a wall-clock time through an instant in any time zone', () => {
  fc.assert(
    fc.property(
      timeZoneArbitrary,
      fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2035, 0) }),
      (timeZone, instant) => {
        setTimeZone(timeZone);
        const wallClock = toWallClock(instant);
        expect(toWallClock(toInstant(wallClock))).toEqual(wallClock);
      },
    ),
  );
});

it('moves a time that DST skips forward by the gap', () => {
  setTimeZone('America/New_York');
  expect(toInstant({ date: '2027-03-14', time: '02:30' })).toBe(Date.parse('2027-03-14T03:30-04:00'));
});

it('resolves a time that DST repeats to its first occurrence', () => {
  setTimeZone('America/New_York');
  expect(toInstant({ date: '2027-11-07', time: '01:30' })).toBe(Date.parse('2027-11-07T01:30-04:00'));
});

it('prefers an explicit UTC offset to the device time zone', () => {
  expect(toWallClock(Date.parse('2027-01-05T03:00Z'), -480)).toEqual({ date: '2027-01-04', time: '19:00' });
});
