import { isInRange, type Day, type DayRange } from '../calendar/day';
import { toDiaryDate } from '../calendar/diaryTime';
import { toWallClock, type Instant } from '../calendar/wallClock';
import { intersectPeriod, isContinuation, listCoursePeriods, type CoursePeriod } from './courses';
import { createDuePredicate, listDoses, type Dose } from './doses';
import type { Course, MedicationRecord } from './medication';

export interface Adherence {
  /** The sum of the other three counts. At least 1. */
  dueCount: number;
  takenCount: number;
  skippedCount: number;
  notRecordedCount: number;
}

export interface AsNeededUse {
  doseCount: number;
  /** Diary days with at least one dose. */
  dayCount: number;
}

export type MedicationChange =
  | { kind: 'started' | 'restarted' | 'stopped'; date: Day; course: Course }
  | { kind: 'changed'; date: Day; course: Course; previousCourse: Course };

export interface CourseSummary extends CoursePeriod {
  adherence: Adherence | null;
}

export interface MedicationSummary {
  name: string;
  /** The courses in force during the range, oldest first, each with its own adherence. */
  courses: CourseSummary[];
  changes: MedicationChange[];
  /** Null when no dose was due in the range. */
  adherence: Adherence | null;
  /** Null when no as-needed course was in force in the range. */
  asNeededUse: AsNeededUse | null;
}

/** A dose logged ahead of its time counts at once. An unlogged dose counts from its time. */
function computeAdherence(doses: readonly Dose[], now: Instant): Adherence | null {
  const isDue = createDuePredicate(now);
  const dueDoses = doses.filter((dose) => dose.isTracked && (dose.log !== null || isDue(dose)));
  if (dueDoses.length === 0) return null;
  return {
    dueCount: dueDoses.length,
    takenCount: dueDoses.filter((dose) => dose.log?.status === 'taken').length,
    skippedCount: dueDoses.filter((dose) => dose.log?.status === 'skipped').length,
    notRecordedCount: dueDoses.filter((dose) => dose.log === null).length,
  };
}

function computeAsNeededUse(doses: readonly Dose[], courses: readonly Course[]): AsNeededUse | null {
  const takenDoses = doses.filter((dose) => dose.kind === 'asNeeded' && dose.log?.status === 'taken');
  if (takenDoses.length === 0 && !courses.some((course) => course.schedule.type === 'asNeeded')) return null;
  return { doseCount: takenDoses.length, dayCount: new Set(takenDoses.map(toDiaryDate)).size };
}

function getStartChange(course: Course, previousCourse: Course | undefined): MedicationChange {
  const date = course.startDate;
  if (!previousCourse) return { kind: 'started', date, course };
  if (isContinuation(previousCourse, date)) return { kind: 'changed', date, course, previousCourse };
  return { kind: 'restarted', date, course };
}

/** Every start, change, stop and restart, oldest first, including planned ones. */
export function listMedicationChanges(courses: readonly Course[]): MedicationChange[] {
  return courses.flatMap((course, index): MedicationChange[] => {
    const startChange = getStartChange(course, courses[index - 1]);
    const nextCourse = courses[index + 1];
    const isContinued = nextCourse !== undefined && isContinuation(course, nextCourse.startDate);
    if (course.endDate === null || isContinued) return [startChange];
    return [startChange, { kind: 'stopped', date: course.endDate, course }];
  });
}

/** On the day of a dose change, a dose already logged with the old dose text belongs to the old course. */
function findDoseCourse(courses: readonly Course[], { date, log }: Dose): Course | undefined {
  const index = courses.findLastIndex(({ startDate }) => startDate <= date);
  const course = courses[index];
  const previousCourse = courses[index - 1];
  const isOldDose =
    log !== null &&
    course?.startDate === date &&
    log.dose !== course.dose &&
    log.dose === previousCourse?.dose;
  return isOldDose ? previousCourse : course;
}

/** Summarizes the diary days of `range`. `record.logs` must cover that range. */
export function summarizeMedication(
  record: MedicationRecord,
  range: DayRange,
  now: Instant,
): MedicationSummary {
  const doses = listDoses(record, range);
  const currentDate = toWallClock(now).date;
  const courses = listCoursePeriods(record.courses)
    .filter((period) => intersectPeriod(period, range) !== null)
    .map((period) => {
      const periodDoses = doses.filter((dose) => findDoseCourse(record.courses, dose)?.id === period.id);
      return { ...period, adherence: computeAdherence(periodDoses, now) };
    });
  return {
    name: record.name,
    courses,
    changes: listMedicationChanges(record.courses).filter(
      ({ date }) => isInRange(date, range) && date <= currentDate,
    ),
    adherence: computeAdherence(doses, now),
    asNeededUse: computeAsNeededUse(doses, courses),
  };
}

/** Summarizes each medication that had a course in force during `range`. */
export function summarizeMedications(
  records: readonly MedicationRecord[],
  range: DayRange,
  now: Instant,
): MedicationSummary[] {
  return records
    .map((record) => summarizeMedication(record, range, now))
    .filter((summary) => summary.courses.length > 0);
}
