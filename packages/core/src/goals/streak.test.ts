import { describe, expect, it } from 'vitest';
import { createCourse, createDailySchedule } from '../../test/medications';
import { getRangeEndingOn, listDays } from '../calendar/day';
import type { Course } from '../medications/medication';
import { computeLoggingStreak, computeMedicationStreak } from './streak';

const TODAY = '2027-01-07';

describe('computeLoggingStreak', () => {
  /** The last of `states` is today's. */
  function computeFromStates(...states: ('logged' | 'tooUnwell' | 'missing')[]) {
    const dates = listDays(getRangeEndingOn(TODAY, states.length));
    const selectDates = (state: string) => new Set(dates.filter((_, index) => states[index] === state));
    return computeLoggingStreak(selectDates('logged'), { today: TODAY, skipDates: selectDates('tooUnwell') });
  }

  it('is zero for an empty diary', () => {
    expect(computeFromStates('missing')).toEqual({ streak: 0, bestStreak: 0 });
  });

  it('neither extends nor breaks on a too-unwell day', () => {
    expect(computeFromStates('logged', 'tooUnwell', 'logged').streak).toBe(2);
  });

  it('does not break while today is still open', () => {
    expect(computeFromStates('logged', 'logged', 'missing').streak).toBe(2);
  });

  it('resets on a missing day and keeps the best streak', () => {
    expect(computeFromStates('logged', 'logged', 'missing', 'logged')).toEqual({ streak: 1, bestStreak: 2 });
  });
});

describe('computeMedicationStreak', () => {
  function computeStreak(courses: Course[], takenKeys: string[], skipDates: string[] = []) {
    return computeMedicationStreak(courses, new Set(takenKeys), {
      today: TODAY,
      skipDates: new Set(skipDates),
    }).streak;
  }

  it('requires every dose of a day', () => {
    const course = createCourse({ startDate: '2027-01-05', schedule: createDailySchedule('08:00', '20:00') });
    expect(computeStreak([course], ['2027-01-05T20:00', '2027-01-06T08:00', '2027-01-06T20:00'])).toBe(1);
  });

  it('does not break on a too-unwell day with no dose recorded', () => {
    expect(computeStreak([createCourse()], ['2027-01-04T08:00', '2027-01-06T08:00'], ['2027-01-05'])).toBe(2);
  });

  it('assigns a 02:30 dose to the previous diary day', () => {
    const course = createCourse({ schedule: createDailySchedule('02:30') });
    const takenKeys = ['2027-01-04T02:30', '2027-01-05T02:30', '2027-01-07T02:30'];
    expect(computeStreak([course], takenKeys, ['2027-01-05'])).toBe(3);
  });

  it('does not break while the medication is stopped', () => {
    const courses = [
      createCourse({ endDate: '2027-01-05', stopTime: '07:00' }),
      createCourse({ startDate: TODAY }),
    ];
    expect(computeStreak(courses, ['2027-01-04T08:00', '2027-01-07T08:00'])).toBe(2);
  });

  it('does not require a dose that was due before the medication was added', () => {
    const course = createCourse({
      schedule: createDailySchedule('08:00', '20:00'),
      trackedFrom: { date: '2027-01-06', time: '12:00' },
    });
    expect(computeStreak([course], ['2027-01-06T20:00'])).toBe(1);
  });
});
