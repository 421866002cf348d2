import { expect, it } from 'vitest';
import { createCourse, createRecord } from '../../test/medications';
import { parseLocalTime } from '../../test/time';
import { formatTime } from '../text/formatDate';
import { describeAdherence, describeMedicationChange, describeSchedule } from './describeMedication';
import { listMedicationChanges, summarizeMedication } from './medicationSummary';
import type { Schedule } from './schedule';

const TIME_TEXT = formatTime('08:00');
const COURSES = [
  createCourse(),
  createCourse({
    dose: '50 mg',
    startDate: '2027-01-11',
    endDate: '2027-01-15',
    stopTime: '12:00',
    stopReason: 'dizziness',
  }),
  createCourse({ startDate: '2027-01-20' }),
];

it.each<[Schedule, string]>([
  [{ type: 'timesDaily', times: ['08:00', '20:00'] }, `Every day at ${TIME_TEXT} and ${formatTime('20:00')}`],
  [{ type: 'weekdays', times: ['08:00'], weekdays: [0, 1] }, `Every Monday and Sunday at ${TIME_TEXT}`],
  [
    { type: 'everyNDays', times: ['08:00'], intervalDays: 3, anchorDate: '2027-01-04' },
    `Every 3 days at ${TIME_TEXT}`,
  ],
  [{ type: 'asNeeded', minGapHours: null, dailyLimit: null }, 'As needed'],
  [
    { type: 'asNeeded', minGapHours: 1.5, dailyLimit: 4 },
    'As needed, at least 1 hour 30 minutes apart, up to 4 doses in 24 hours',
  ],
])('describes the schedule %j', (schedule, expected) => {
  expect(describeSchedule(schedule)).toBe(expected);
});

it('does not round adherence up to 100%', () => {
  expect(describeAdherence({ dueCount: 900, takenCount: 897, skippedCount: 1, notRecordedCount: 2 })).toBe(
    'Taken 897 of 900 doses (99%), 1 skipped, 2 not recorded',
  );
});

it('describes a start, a dose change, a stop and a restart', () => {
  expect(
    listMedicationChanges(COURSES).map((change) => [change.date, describeMedicationChange(change)]),
  ).toEqual([
    ['2027-01-04', `Started: 25 mg, every day at ${TIME_TEXT}`],
    ['2027-01-11', 'Changed from 25 mg to 50 mg'],
    ['2027-01-15', 'Stopped: dizziness'],
    ['2027-01-20', `Restarted: 25 mg, every day at ${TIME_TEXT}`],
  ]);
});

it('summarizes only the changes within the range', () => {
  const range = { start: '2027-01-11', end: '2027-01-19' };
  const summary = summarizeMedication(
    createRecord({ courses: COURSES }),
    range,
    parseLocalTime('2027-01-25T12:00'),
  );
  expect(summary.changes.map(({ kind }) => kind)).toEqual(['changed', 'stopped']);
});
