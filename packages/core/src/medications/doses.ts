import { addDays, type DayRange } from '../calendar/day';
import { DIARY_DAY_START } from '../calendar/diaryTime';
import {
  compareWallClocks,
  toDateTimeKey,
  toInstant,
  toWallClock,
  type Instant,
  type WallClock,
} from '../calendar/wallClock';
import { findCourseOn, intersectPeriod, listCoursePeriods, type CoursePeriod } from './courses';
import { findScheduledLog, getTakenWallClock } from './doseLog';
import type { Course, DoseLog, MedicationRecord } from './medication';
import { getScheduleTimes, hasDosesOn, iterateDoseDates, listDoseDates } from './schedule';

/** Identifies a scheduled dose. `date` is a calendar date, not a diary date. */
export interface DoseKey extends WallClock {
  medicationId: string;
}

export interface Dose extends DoseKey {
  /** `extra` is a log that matches no scheduled dose, outside an as-needed course. */
  kind: 'scheduled' | 'asNeeded' | 'extra';
  /** The log's dose text, or the course's when there is no log. */
  dose: string;
  /** Whether the dose is scheduled at or after its course's `trackedFrom`. */
  isTracked: boolean;
  log: DoseLog | null;
}

/** Returns a predicate for "at or before `now`". Times on the current date compare as instants, for DST. */
export function createDuePredicate(now: Instant): (wallClock: WallClock) => boolean {
  const currentDate = toWallClock(now).date;
  return (wallClock) =>
    wallClock.date === currentDate ? toInstant(wallClock) <= now : wallClock.date < currentDate;
}

/** The calendar dates that the diary days of `range` overlap. */
export function toCalendarRange(range: DayRange): DayRange {
  return { start: range.start, end: addDays(range.end, 1) };
}

function isCancelledByStop(course: Course, { date, time }: WallClock): boolean {
  return course.stopTime !== null && date === course.endDate && time >= course.stopTime;
}

function createScheduledDose(course: Course, wallClock: WallClock): Dose {
  return {
    kind: 'scheduled',
    medicationId: course.medicationId,
    date: wallClock.date,
    time: wallClock.time,
    dose: course.dose,
    isTracked: compareWallClocks(wallClock, course.trackedFrom) >= 0,
    log: null,
  };
}

function createUnscheduledDose(courses: readonly Course[], log: DoseLog): Dose {
  return {
    kind: findCourseOn(courses, log.date)?.schedule.type === 'asNeeded' ? 'asNeeded' : 'extra',
    medicationId: log.medicationId,
    date: log.date,
    time: log.scheduledTime ?? getTakenWallClock(log).time,
    dose: log.dose,
    isTracked: false,
    log,
  };
}

/** A course restarted on the day of a Stop takes over the doses that were due earlier that day. */
function wasDueBeforeStop(course: Course, { date, time }: WallClock): boolean {
  if (course.endDate !== date || course.stopTime === null || time >= course.stopTime) return false;
  const wasScheduled = hasDosesOn(course.schedule, date) && getScheduleTimes(course.schedule).includes(time);
  return wasScheduled && createScheduledDose(course, { date, time }).isTracked;
}

/**
 * The scheduled doses on the dates of `calendarRange`, oldest first, without their logs. A dose that
 * Stop cancelled is included only when `isLogged` returns true for it.
 */
export function listScheduledDoses(
  courses: readonly Course[],
  calendarRange: DayRange,
  isLogged: (wallClock: WallClock) => boolean,
): Dose[] {
  const doses: Dose[] = [];
  for (const period of listCoursePeriods(courses)) {
    const periodRange = intersectPeriod(period, calendarRange);
    if (!periodRange) continue;
    for (const date of listDoseDates(period.schedule, periodRange)) {
      for (const time of getScheduleTimes(period.schedule)) {
        const dose = createScheduledDose(period, { date, time });
        dose.isTracked ||= courses.some((course) => wasDueBeforeStop(course, dose));
        if (!isCancelledByStop(period, dose) || isLogged(dose)) doses.push(dose);
      }
    }
  }
  return doses;
}

/** Every scheduled dose and every log within the diary days of `range`, oldest first. */
export function listDoses({ courses, logs }: MedicationRecord, range: DayRange): Dose[] {
  const logsByDateTime = new Map<string, DoseLog>();
  for (const log of logs) {
    if (log.scheduledTime === null) continue;
    logsByDateTime.set(toDateTimeKey({ date: log.date, time: log.scheduledTime }), log);
  }

  const calendarRange = toCalendarRange(range);
  const isLogged = (wallClock: WallClock): boolean => logsByDateTime.has(toDateTimeKey(wallClock));
  const scheduledDoses = listScheduledDoses(courses, calendarRange, isLogged).map((dose) => {
    const log = logsByDateTime.get(toDateTimeKey(dose));
    return log ? { ...dose, dose: log.dose, log } : dose;
  });

  const matchedLogs = new Set(scheduledDoses.map((dose) => dose.log));
  const unscheduledDoses = logs
    .filter((log) => !matchedLogs.has(log))
    .map((log) => createUnscheduledDose(courses, log));

  const start = { date: calendarRange.start, time: DIARY_DAY_START };
  const end = { date: calendarRange.end, time: DIARY_DAY_START };
  return [...scheduledDoses, ...unscheduledDoses]
    .filter((dose) => compareWallClocks(dose, start) >= 0 && compareWallClocks(dose, end) < 0)
    .sort(compareWallClocks);
}

/** Yields the unlogged doses of `period` after `now`, soonest first. Infinite when `lastDate` is null. */
export function* iterateUpcomingDoses(
  period: CoursePeriod,
  logs: readonly DoseLog[],
  now: Instant,
): Generator<Dose> {
  const isDue = createDuePredicate(now);
  const currentDate = toWallClock(now).date;
  const start = period.startDate > currentDate ? period.startDate : currentDate;
  if (period.stopTime !== null) return;
  for (const date of iterateDoseDates(period.schedule, start, period.lastDate)) {
    for (const time of getScheduleTimes(period.schedule)) {
      const dose = createScheduledDose(period, { date, time });
      if (!isDue(dose) && !findScheduledLog(logs, dose)) yield dose;
    }
  }
}

export function findNextDose({ courses, logs }: MedicationRecord, now: Instant): Dose | null {
  for (const period of listCoursePeriods(courses)) {
    const [nextDose] = iterateUpcomingDoses(period, logs, now);
    if (nextDose) return nextDose;
  }
  return null;
}
