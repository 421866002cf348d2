import { expect, it } from 'vitest';
import { areLogTimesOrdered, getEntryKey, getEveningStart } from './diaryTime';

const LOG_TIMES = { morningTime: '08:00', eveningTime: '20:00' };

it.each([
  ['01:30', '2027-01-04', 'evening'],
  ['03:59', '2027-01-04', 'evening'],
  ['04:00', '2027-01-05', 'morning'],
  ['13:59', '2027-01-05', 'morning'],
  ['14:00', '2027-01-05', 'evening'],
])('sends a tap at %s on 5 January to %s %s', (time, date, slot) => {
  expect(getEntryKey({ date: '2027-01-05', time }, LOG_TIMES)).toEqual({ date, slot });
});

it('finds the midpoint when the evening log time is after midnight', () => {
  expect(getEveningStart({ morningTime: '11:00', eveningTime: '01:00' })).toBe('18:00');
});

it.each([
  ['08:00', '03:59', true],
  ['08:00', '04:00', false],
  ['08:00', '08:00', false],
])('treats morning %s and evening %s as ordered: %s', (morningTime, eveningTime, expected) => {
  expect(areLogTimesOrdered({ morningTime, eveningTime })).toBe(expected);
});
