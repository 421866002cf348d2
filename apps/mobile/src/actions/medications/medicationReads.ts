import { addDays, getRangeEndingOn, type Day, type DayRange } from '@quiltday/core/calendar/day';
import { getDiaryDate } from '@quiltday/core/calendar/diaryTime';
import { toWallClock, type Instant } from '@quiltday/core/calendar/wallClock';
import { getAsNeededStatus, type AsNeededStatus } from '@quiltday/core/medications/asNeeded';
import { canCancelCourse } from '@quiltday/core/medications/courseChanges';
import { getMedicationState, listCoursePeriods } from '@quiltday/core/medications/courses';
import { describeCourse, describeCourseDates } from '@quiltday/core/medications/describeMedication';
import {
  listDoseHistory,
  listDayDoseRows,
  type DoseHistoryDay,
  type DoseRow,
} from '@quiltday/core/medications/doseRows';
import type { MedicationRecord } from '@quiltday/core/medications/medication';
import {
  getMedicationOverview,
  type MedicationOverview,
} from '@quiltday/core/medications/medicationOverview';
import {
  summarizeMedication,
  type Adherence,
  type AsNeededUse,
  type CourseSummary,
} from '@quiltday/core/medications/medicationSummary';
import { findFirstDoseLog, findLastTakenLog } from '@quiltday/storage/queries/doseLogs';
import { findMedicationRecord, listMedicationRecords } from '@quiltday/storage/queries/medications';
import type { Database } from '@quiltday/storage/store';

export interface AsNeededRow extends AsNeededStatus {
  medicationId: string;
  medicationName: string;
  dose: string;
}

export interface TodayDoses {
  doses: DoseRow[];
  asNeeded: AsNeededRow[];
}

export interface MedicationList {
  /** Includes medications whose first course has not started. */
  active: MedicationOverview[];
  stopped: MedicationOverview[];
}

interface CourseRow extends CourseSummary {
  description: string;
  datesText: string;
  canCancel: boolean;
}

export interface MedicationDetail {
  medication: MedicationOverview;
  /** Every course, latest first. Each course's adherence covers only the requested range. */
  courses: CourseRow[];
  adherence: Adherence | null;
  asNeededUse: AsNeededUse | null;
  history: DoseHistoryDay[];
  hasEarlierHistory: boolean;
}

/** Yesterday to tomorrow: the last 24 hours, and any dose that was logged ahead of its time. */
function getRecentRange(now: Instant): DayRange {
  return getRangeEndingOn(addDays(getDiaryDate(now), 1), 3);
}

async function loadAsNeededRow(
  db: Database,
  record: MedicationRecord,
  now: Instant,
): Promise<AsNeededRow | null> {
  const { status, course } = getMedicationState(record.courses, toWallClock(now).date);
  if (status !== 'active' || course.schedule.type !== 'asNeeded') return null;

  const hasRecentDose = record.logs.some((log) => log.status === 'taken');
  const olderLog = hasRecentDose ? null : await findLastTakenLog(db, record.id);
  return {
    medicationId: record.id,
    medicationName: record.name,
    dose: course.dose,
    ...getAsNeededStatus(course.schedule, olderLog ? [olderLog] : record.logs, now),
  };
}

export async function loadTodayDoses(db: Database, now: Instant): Promise<TodayDoses> {
  const records = await listMedicationRecords(db, getRecentRange(now));
  const asNeededRows = await Promise.all(records.map((record) => loadAsNeededRow(db, record, now)));
  return {
    doses: listDayDoseRows(records, getDiaryDate(now), now),
    asNeeded: asNeededRows.filter((row) => row !== null),
  };
}

export async function loadDayDoses(db: Database, date: Day, now: Instant): Promise<DoseRow[]> {
  return listDayDoseRows(await listMedicationRecords(db, { start: date, end: date }), date, now);
}

export async function loadMedicationList(db: Database, now: Instant): Promise<MedicationList> {
  const records = await listMedicationRecords(db, getRecentRange(now));
  const overviews = records.map((record) => getMedicationOverview(record, now));
  return {
    active: overviews.filter(({ status }) => status !== 'stopped'),
    stopped: overviews.filter(({ status }) => status === 'stopped'),
  };
}

/** A medication's page over the diary days of `range`. Null when the medication has been deleted. */
export async function loadMedicationDetail(
  db: Database,
  medicationId: string,
  range: DayRange,
  now: Instant,
): Promise<MedicationDetail | null> {
  const record = await findMedicationRecord(db, medicationId, range);
  const recentRecord = await findMedicationRecord(db, medicationId, getRecentRange(now));
  if (!record || !recentRecord) return null;

  const currentDate = toWallClock(now).date;
  const medication = getMedicationOverview(recentRecord, now);
  const summary = summarizeMedication(record, range, now);
  const courses = listCoursePeriods(record.courses).map((period) => ({
    ...period,
    adherence: summary.courses.find(({ id }) => id === period.id)?.adherence ?? null,
    description: describeCourse(period),
    datesText: describeCourseDates(period, currentDate),
    canCancel: canCancelCourse(record.courses, period.id, currentDate),
  }));

  const firstLog = await findFirstDoseLog(db, medicationId);
  const wasTrackedEarlier = record.courses.some(
    ({ startDate, trackedFrom }) => startDate < range.start && trackedFrom.date < range.start,
  );
  return {
    medication,
    courses: courses.reverse(),
    adherence: summary.adherence,
    asNeededUse: summary.asNeededUse,
    history: listDoseHistory(record, range, now),
    hasEarlierHistory: wasTrackedEarlier || (firstLog !== null && firstLog.date < range.start),
  };
}
