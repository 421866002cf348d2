import fc from 'fast-check';
import { addDays } from '../src/calendar/day';
import { fromMinuteOfDay } from '../src/calendar/wallClock';
import type { Schedule } from '../src/medications/schedule';

/** Biased towards the times that DST and the diary day boundary affect. */
export const timeArbitrary = fc.oneof(
  fc.constantFrom('00:00', '00:30', '01:30', '02:15', '02:30', '03:59', '04:00', '23:30'),
  fc.integer({ min: 0, max: 1439 }).map(fromMinuteOfDay),
);

export const timesArbitrary = fc
  .uniqueArray(timeArbitrary, { minLength: 1, maxLength: 4 })
  .map((times) => times.sort());

/** Up to five days before a 2027 clock change in one of the zones of `timeZoneArbitrary`. */
export const clockChangeDateArbitrary = fc
  .tuple(
    fc.constantFrom(
      '2027-03-14',
      '2027-03-28',
      '2027-04-04',
      '2027-09-05',
      '2027-10-03',
      '2027-10-31',
      '2027-11-07',
    ),
    fc.integer({ min: -5, max: 0 }),
  )
  .map(([date, dayOffset]) => addDays(date, dayOffset));

export const scheduleArbitrary: fc.Arbitrary<Schedule> = fc.oneof(
  fc.record({ type: fc.constant('timesDaily'), times: timesArbitrary }),
  fc.record({
    type: fc.constant('weekdays'),
    times: timesArbitrary,
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  }),
  fc.record({
    type: fc.constant('everyNDays'),
    times: timesArbitrary,
    intervalDays: fc.constantFrom(1, 2, 3, 7, 14, 84),
    anchorDate: fc.constant('2027-01-04'),
  }),
);
