import type { Day } from '../calendar/day';
import type { WallClock } from '../calendar/wallClock';
import { findCourseOn, getMedicationState, hasEndedBefore, isContinuation } from './courses';
import type { Course } from './medication';
import { iterateDoseDates, type Schedule } from './schedule';

export type CourseInput = Pick<Course, 'dose' | 'schedule' | 'startDate' | 'endDate'>;

export function createCourse(id: string, medicationId: string, input: CourseInput, now: WallClock): Course {
  return { ...input, id, medicationId, trackedFrom: now, stopTime: null, stopReason: null };
}

function serializeSchedule(schedule: Schedule): string {
  return JSON.stringify(schedule, Object.keys(schedule).sort());
}

function hasSameRegimen(left: Course, right: Course): boolean {
  return left.dose === right.dose && serializeSchedule(left.schedule) === serializeSchedule(right.schedule);
}

function setAnchorDate(schedule: Schedule, anchorDate: Day): Schedule {
  return schedule.type === 'everyNDays' ? { ...schedule, anchorDate } : schedule;
}

/** An every-N-days count carries over from the first of `predecessors` that has the same interval. */
function inheritAnchorDate(schedule: Schedule, predecessors: readonly Course[]): Schedule {
  if (schedule.type !== 'everyNDays') return schedule;
  for (const { schedule: previous } of predecessors) {
    if (previous.type === 'everyNDays' && previous.intervalDays === schedule.intervalDays) {
      return setAnchorDate(schedule, previous.anchorDate);
    }
  }
  return schedule;
}

/** Inserts `course` in date order, replacing a course with the same `startDate`. Planned courses remain. */
function insertCourse(courses: readonly Course[], course: Course): Course[] {
  const earlierCourses = courses.filter(({ startDate }) => startDate < course.startDate);
  const plannedCourses = courses.filter(
    ({ startDate, stopTime }) => startDate > course.startDate && stopTime === null,
  );

  const previous = earlierCourses.at(-1);
  if (previous && isContinuation(previous, course.startDate) && hasSameRegimen(previous, course)) {
    return [...earlierCourses.slice(0, -1), { ...previous, endDate: course.endDate }, ...plannedCourses];
  }
  // The course takes over its whole first date, so that date's earlier doses stay tracked unless stopped.
  const replacedCourse = findCourseOn(courses, course.startDate);
  const { trackedFrom } = replacedCourse?.stopTime === null ? replacedCourse : course;
  return [...earlierCourses, { ...course, trackedFrom }, ...plannedCourses];
}

/** Whether `course` corrects `upcoming` (an earlier start, or a postponement) rather than following it. */
function isCorrection(course: Course, upcoming: Course): boolean {
  const postponed = { ...upcoming, schedule: setAnchorDate(upcoming.schedule, course.startDate) };
  return course.startDate <= upcoming.startDate || hasSameRegimen(postponed, course);
}

/** Puts `course` in force from its `startDate`, which must not be before `currentDate`. */
export function changeCourse(courses: readonly Course[], course: Course, currentDate: Day): Course[] {
  if (course.startDate < currentDate) throw new RangeError('course.startDate must not precede currentDate');

  const state = getMedicationState(courses, currentDate);
  const replacesUpcoming = state.status === 'upcoming' && isCorrection(course, state.course);
  const retainedCourses = replacesUpcoming ? courses.filter(({ id }) => id !== state.course.id) : courses;

  const sameDayCourses = retainedCourses.filter(({ startDate }) => startDate === course.startDate);
  const earlierCourses = retainedCourses.filter(({ startDate }) => startDate < course.startDate);
  const isStopped = sameDayCourses.some(({ stopTime }) => stopTime !== null);
  const predecessors = [...sameDayCourses, ...earlierCourses.slice(-1)].filter(
    (previous) => !isStopped && isContinuation(previous, course.startDate),
  );
  return insertCourse(retainedCourses, {
    ...course,
    schedule: inheritAnchorDate(course.schedule, predecessors),
  });
}

/** Ends the course in force at `now` and removes planned courses. */
export function stopCourses(courses: readonly Course[], now: WallClock, stopReason: string | null): Course[] {
  const state = getMedicationState(courses, now.date);
  if (state.status === 'stopped') return [...courses];

  const startedCourses = courses.filter(({ startDate }) => startDate <= now.date);
  const lastCourse = startedCourses.at(-1);
  if (!lastCourse) {
    // Restart needs a dose and schedule, so a medication that never started keeps one course with no doses.
    const dates = { startDate: now.date, endDate: now.date, trackedFrom: now };
    return [{ ...state.course, ...dates, stopTime: '00:00', stopReason }];
  }
  const hasEnded = lastCourse.stopTime !== null || hasEndedBefore(lastCourse, now.date);
  const stoppedCourse = hasEnded
    ? { ...lastCourse, stopReason: stopReason ?? lastCourse.stopReason }
    : { ...lastCourse, endDate: now.date, stopTime: now.time, stopReason };
  return [...startedCourses.slice(0, -1), stoppedCourse];
}

/** The first day to offer for Restart. An every-N-days schedule keeps its interval since the last due date. */
export function suggestRestartDate({ schedule }: Course, currentDate: Day): Day {
  if (schedule.type !== 'everyNDays') return currentDate;
  const [nextDoseDate = currentDate] = iterateDoseDates(schedule, currentDate, null);
  return nextDoseDate;
}

/** Opens a course on `startDate` with the last dose and schedule. An every-N-days count restarts. */
export function restartCourses(
  courses: readonly Course[],
  courseId: string,
  now: WallClock,
  startDate: Day,
): Course[] {
  const { status, course } = getMedicationState(courses, now.date);
  if (status !== 'stopped') return [...courses];
  const schedule = setAnchorDate(course.schedule, startDate);
  const input = { dose: course.dose, schedule, startDate, endDate: null };
  return insertCourse(courses, createCourse(courseId, course.medicationId, input, now));
}

/** Only a planned course can be cancelled, and a medication always keeps at least one course. */
export function canCancelCourse(courses: readonly Course[], courseId: string, currentDate: Day): boolean {
  return (
    courses.length > 1 && courses.some(({ id, startDate }) => id === courseId && startDate > currentDate)
  );
}
