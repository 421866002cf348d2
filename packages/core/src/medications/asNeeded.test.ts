import { expect, it } from 'vitest';
import { createLog } from '../../test/medications';
import { parseLocalTime } from '../../test/time';
import { getAsNeededStatus } from './asNeeded';

const SCHEDULE = { type: 'asNeeded', minGapHours: 4, dailyLimit: 2 } as const;

function getStatus(takenTimes: string[], dateTime: string) {
  const logs = takenTimes.map((takenTime) => createLog(takenTime, { scheduledTime: null }));
  return getAsNeededStatus(SCHEDULE, logs, parseLocalTime(dateTime));
}

it.each([
  ['11:59', ['Your last dose was 3 hours 59 minutes ago. The gap you entered is 4 hours.']],
  ['12:00', []],
])('at %s, after a dose at 08:00 with a 4-hour gap, warns %j', (time, expected) => {
  expect(getStatus(['2027-01-04T08:00'], `2027-01-04T${time}`).warnings).toEqual(expected);
});

it.each([
  ['07:59', ['You have logged 2 doses in the last 24 hours. The limit you entered is 2.']],
  ['08:00', []],
])('at %s, after doses at 08:00 and 20:00 the day before with a limit of 2, warns %j', (time, expected) => {
  expect(getStatus(['2027-01-04T08:00', '2027-01-04T20:00'], `2027-01-05T${time}`).warnings).toEqual(
    expected,
  );
});

it('counts 24 elapsed hours when the clock goes forward', () => {
  expect(getStatus(['2027-03-27T08:00'], '2027-03-28T08:30').countText).toBe('1 dose in the last 24 hours');
});

it('does not count a skipped dose', () => {
  const logs = [createLog('2027-01-04T08:00', { status: 'skipped' })];
  expect(getAsNeededStatus(SCHEDULE, logs, parseLocalTime('2027-01-04T09:00'))).toEqual({
    lastTakenText: 'No doses logged yet',
    countText: 'None in the last 24 hours',
    warnings: [],
  });
});
