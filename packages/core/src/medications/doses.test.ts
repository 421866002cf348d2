import fc from 'fast-check';
import { expect, it } from 'vitest';
import { clockChangeDateArbitrary, timesArbitrary } from '../../test/medicationArbitraries';
import { createCourse, createDailySchedule, createRecord } from '../../test/medications';
import { parseLocalTime, setTimeZone, timeZoneArbitrary } from '../../test/time';
import { addDays, listDays } from '../calendar/day';
import { getDiaryDate } from '../calendar/diaryTime';
import { toDateTimeKey, toInstant } from '../calendar/wallClock';
import { listDayDoseRows } from './doseRows';
import { findNextDose, listDoses } from './doses';

function listTodayDoseRows(records, now) {
  return listDayDoseRows(records, getDiaryDate(now), now);
}

it('schedules every 2 days from 13 March 2027 in New York next on 15 March at 08:00', () => {
  setTimeZone('America/New_York');
  const startDate = '2027-03-13';
  const course = createCourse({
    startDate,
    schedule: { type: 'everyNDays', times: ['08:00'], intervalDays: 2, anchorDate: startDate },
  });
  const nextDose = findNextDose(createRecord({ courses: [course] }), parseLocalTime('2027-03-13T09:00'));
  expect(toInstant(nextDose!)).toBe(Date.parse('2027-03-15T08:00-04:00'));
});

it.each([
  ['02:30', '2027-03-14'],
  ['01:30', '2027-11-07'],
])('lists the %s dose of %s in New York once', (time, date) => {
  setTimeZone('America/New_York');
  const record = createRecord({ courses: [createCourse({ schedule: createDailySchedule(time) })] });
  const doses = listDoses(record, { start: addDays(date, -2), end: addDays(date, 2) });
  expect(doses.filter((dose) => dose.date === date)).toMatchObject([{ time }]);
});

it('keeps a 01:30 dose due when the clock has gone back to 01:10', () => {
  setTimeZone('America/New_York');
  const record = createRecord({ courses: [createCourse({ schedule: createDailySchedule('01:30') })] });
  expect(listTodayDoseRows([record], Date.parse('2027-11-07T01:10-05:00'))).toMatchObject([{ state: 'due' }]);
});

it('lists every dose on Today exactly once, across clock changes and a different time zone each day', () => {
  const timeZonesArbitrary = fc.array(timeZoneArbitrary, { minLength: 9, maxLength: 9 });
  fc.assert(
    fc.property(
      timeZonesArbitrary,
      clockChangeDateArbitrary,
      timesArbitrary,
      (timeZones, startDate, times) => {
        const endDate = addDays(startDate, 6);
        const course = createCourse({ startDate, endDate, schedule: createDailySchedule(...times) });
        const listedKeys = timeZones.flatMap((timeZone, index) => {
          setTimeZone(timeZone);
          const now = parseLocalTime(`${addDays(startDate, index - 1)}T12:00`);
          return listTodayDoseRows([createRecord({ courses: [course] })], now).map(toDateTimeKey);
        });
        const dates = listDays({ start: startDate, end: endDate });
        expect(listedKeys).toEqual(dates.flatMap((date) => times.map((time) => `${date}T${time}`)));
      },
    ),
  );
});
