import { addDays, type Day, type DayRange } from '../calendar/day';
import type { TimeOfDay } from '../calendar/wallClock';
import type { Course } from './medication';
import { getScheduleTimes, hasDosesOn } from './schedule';

export interface CoursePeriod extends Course {
  /** The last date in force: `endDate`, or the day before the next course if that is earlier. */
  lastDate: Day | null;
}

/** `course` is the one in force, the next to start or the last to end, respectively. */
export interface MedicationState {
  status: 'active' | 'upcoming' | 'stopped';
  course: Course;
}

export function hasEndedBefore(course: Course, date: Day): boolean {
  return course.endDate !== null && course.endDate < date;
}

/** Whether a course that starts on `startDate` follows `previous` with no Stop and no gap. */
export function isContinuation(previous: Course, startDate: Day): boolean {
  return previous.stopTime === null && !hasEndedBefore(previous, addDays(startDate, -1));
}

export function listCoursePeriods(courses: readonly Course[]): CoursePeriod[] {
  return courses.map((course, index) => {
    const nextCourse = courses[index + 1];
    const isSuperseded = nextCourse !== undefined && !hasEndedBefore(course, nextCourse.startDate);
    return { ...course, lastDate: isSuperseded ? addDays(nextCourse.startDate, -1) : course.endDate };
  });
}

/** The dates of `range` on which `period` is in force, or null when there are none. */
export function intersectPeriod({ startDate, lastDate }: CoursePeriod, range: DayRange): DayRange | null {
  const start = startDate > range.start ? startDate : range.start;
  const end = lastDate !== null && lastDate < range.end ? lastDate : range.end;
  return start <= end ? { start, end } : null;
}

function findLastStartedCourse(courses: readonly Course[], date: Day): Course | undefined {
  return courses.filter((course) => course.startDate <= date).at(-1);
}

export function findCourseOn(courses: readonly Course[], date: Day): Course | undefined {
  const course = findLastStartedCourse(courses, date);
  return course && !hasEndedBefore(course, date) ? course : undefined;
}

/** The times that the course in force schedules on `date`, including any after its `stopTime`. */
export function listTimesOn(courses: readonly Course[], date: Day): TimeOfDay[] {
  const schedule = findCourseOn(courses, date)?.schedule;
  return schedule && hasDosesOn(schedule, date) ? getScheduleTimes(schedule) : [];
}

export function getMedicationState(courses: readonly Course[], date: Day): MedicationState {
  const currentCourse = findCourseOn(courses, date);
  if (currentCourse?.stopTime === null) return { status: 'active', course: currentCourse };

  const nextCourse = courses.find((course) => course.startDate > date && course.stopTime === null);
  if (nextCourse) return { status: 'upcoming', course: nextCourse };

  const lastCourse = courses.at(-1);
  if (!lastCourse) throw new RangeError('courses must not be empty');
  return { status: 'stopped', course: lastCourse };
}

/** The dose text for a log on `date`: that of the last course started by then, or else of the first. */
export function getDoseTextOn(courses: readonly Course[], date: Day): string {
  return (findLastStartedCourse(courses, date) ?? courses[0])?.dose ?? '';
}
