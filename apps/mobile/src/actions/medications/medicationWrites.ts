import { addDays, type Day } from '@quiltday/core/calendar/day';
import { toWallClock, type WallClock } from '@quiltday/core/calendar/wallClock';
import {
  canCancelCourse,
  changeCourse,
  createCourse,
  restartCourses,
  stopCourses,
} from '@quiltday/core/medications/courseChanges';
import {
  courseSchema,
  medicationSchema,
  type MedicationWithCourses,
} from '@quiltday/core/medications/medication';
import { PAST_START_DATE_MESSAGE, type MedicationInput } from '@quiltday/core/medications/medicationForm';
import { listMovedLogs } from '@quiltday/core/medications/timePairing';
import { listDoseLogs, saveDoseLogs } from '@quiltday/storage/queries/doseLogs';
import { deleteMedicationRow, getMedication, saveMedication } from '@quiltday/storage/queries/medications';
import type { Database } from '@quiltday/storage/store';
import type { ActionContext } from '../actionContext';

/** `startDatePassed`: midnight passed while the form was open. `message` belongs on the start date field. */
export type UpdateMedicationResult = { kind: 'saved' } | { kind: 'startDatePassed'; message: string };

/** Validates with the schemas that Restore uses, so that a stored row can always be restored. */
function saveValidMedication(db: Database, { courses, ...medication }: MedicationWithCourses): Promise<void> {
  return saveMedication(db, {
    ...medicationSchema.parse(medication),
    courses: courseSchema.array().parse(courses),
  });
}

/** Saves the result of `update` and moves logs from `now.date` onwards to their paired times. */
function modifyMedication(
  { store }: ActionContext,
  medicationId: string,
  now: WallClock,
  update: (medication: MedicationWithCourses) => Partial<MedicationWithCourses>,
): Promise<void> {
  return store.write(async (db) => {
    const before = await getMedication(db, medicationId);
    const after = { ...before, ...update(before) };
    await saveValidMedication(db, after);
    // Today lists doses up to 03:59, so a dose of the next calendar date can already have a log.
    const logs = await listDoseLogs(db, [medicationId], { start: now.date, end: addDays(now.date, 1) });
    await saveDoseLogs(db, listMovedLogs(logs, before.courses, after.courses));
  });
}

/** Returns the new medication's id. */
export async function addMedication(
  { store, clock, createId }: ActionContext,
  { name, remind, course }: MedicationInput,
): Promise<string> {
  const id = createId();
  const courses = [createCourse(createId(), id, course, toWallClock(clock.getTime()))];
  await store.write((db) => saveValidMedication(db, { id, name, remind, courses }));
  return id;
}

/** Applies the dose and schedule from `course.startDate`. A stopped medication restarts on that date. */
export async function updateMedication(
  context: ActionContext,
  medicationId: string,
  { name, remind, course }: MedicationInput,
): Promise<UpdateMedicationResult> {
  const now = toWallClock(context.clock.getTime());
  if (course.startDate < now.date) return { kind: 'startDatePassed', message: PAST_START_DATE_MESSAGE };

  const newCourse = createCourse(context.createId(), medicationId, course, now);
  await modifyMedication(context, medicationId, now, ({ courses }) => ({
    name,
    remind,
    courses: changeCourse(courses, newCourse, now.date),
  }));
  return { kind: 'saved' };
}

export function stopMedication(context: ActionContext, medicationId: string, reason = ''): Promise<void> {
  const now = toWallClock(context.clock.getTime());
  return modifyMedication(context, medicationId, now, ({ courses }) => ({
    courses: stopCourses(courses, now, reason.trim() || null),
  }));
}

/** Restarts today if `startDate` is omitted or has passed. */
export function restartMedication(
  context: ActionContext,
  medicationId: string,
  startDate?: Day,
): Promise<void> {
  const now = toWallClock(context.clock.getTime());
  return modifyMedication(context, medicationId, now, ({ courses }) => ({
    courses: restartCourses(
      courses,
      context.createId(),
      now,
      startDate && startDate > now.date ? startDate : now.date,
    ),
  }));
}

/** Removes a planned course. Throws unless its `canCancel` is true. */
export function cancelCourse(context: ActionContext, medicationId: string, courseId: string): Promise<void> {
  const now = toWallClock(context.clock.getTime());
  return modifyMedication(context, medicationId, now, ({ courses }) => {
    if (!canCancelCourse(courses, courseId, now.date)) {
      throw new RangeError(`courseId ${courseId} must be a future course and not the only course`);
    }
    return { courses: courses.filter(({ id }) => id !== courseId) };
  });
}

/** Permanently deletes the medication with its courses, dose logs and goal. */
export function deleteMedication({ store }: ActionContext, medicationId: string): Promise<void> {
  return store.write((db) => deleteMedicationRow(db, medicationId));
}
