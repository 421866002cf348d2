import fc from 'fast-check';
import { expect, it } from 'vitest';
import { timesArbitrary } from '../../test/medicationArbitraries';
import { createCourse, createDailySchedule, createLog } from '../../test/medications';
import { listMovedLogs, pairTimes } from './timePairing';

it.each([
  [['08:00', '14:00'], ['14:00', '20:00'], { '08:00': '14:00', '14:00': '20:00' }],
  [['08:00'], ['09:00', '21:00'], { '08:00': '09:00' }],
  [['20:00'], ['08:00', '20:00'], { '20:00': '20:00' }],
  [['08:00', '14:00', '20:00'], ['14:00', '20:00'], { '14:00': '14:00', '20:00': '20:00' }],
])('pairs %j with %j', (oldTimes, newTimes, expected) => {
  expect(Object.fromEntries(pairTimes(oldTimes, newTimes))).toEqual(expected);
});

it('never puts two logs on one dose, over any sequence of edits in a day', () => {
  const createCourses = (times: string[]) => [createCourse({ schedule: createDailySchedule(...times) })];
  fc.assert(
    fc.property(timesArbitrary, fc.array(timesArbitrary, { minLength: 1 }), (initialTimes, edits) => {
      let logs = initialTimes.map((time) => createLog(`2027-01-04T${time}`));
      let oldTimes = initialTimes;
      for (const newTimes of edits) {
        const movedLogs = listMovedLogs(logs, createCourses(oldTimes), createCourses(newTimes));
        logs = logs.map((log) => movedLogs.find(({ id }) => id === log.id) ?? log);
        oldTimes = newTimes;
        const loggedTimes = logs.map((log) => log.scheduledTime).filter((time) => time !== null);
        expect(new Set(loggedTimes).size).toBe(loggedTimes.length);
      }
    }),
  );
});
