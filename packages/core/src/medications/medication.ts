import { z } from 'zod';
import { daySchema } from '../calendar/day';
import { timeOfDaySchema, utcOffsetMinutesSchema } from '../calendar/wallClock';
import { scheduleSchema } from './schedule';

export const MAX_NAME_LENGTH = 80;
export const MAX_DOSE_LENGTH = 80;
export const MAX_STOP_REASON_LENGTH = 300;

const MAX_INSTANT = Date.UTC(9999, 0, 1);

export const DOSE_STATUSES = ['taken', 'skipped'] as const;
export type DoseStatus = (typeof DOSE_STATUSES)[number];

/** Excludes `:`, which separates the fields of a notification request id. */
export const recordIdSchema = z.string().regex(/^[\w-]+$/);

export const medicationSchema = z.strictObject({
  id: recordIdSchema,
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  remind: z.boolean(),
});
export type Medication = z.infer<typeof medicationSchema>;

/** A dose and schedule, in force from `startDate` until `endDate` or until a later course starts. */
export const courseSchema = z.strictObject({
  id: recordIdSchema,
  medicationId: recordIdSchema,
  dose: z.string().max(MAX_DOSE_LENGTH),
  schedule: scheduleSchema,
  startDate: daySchema,
  /** Inclusive. A later course does not modify it, so cancelling that course restores this one. */
  endDate: daySchema.nullable(),
  /** When the medication was added or restarted. Adherence excludes earlier doses. */
  trackedFrom: z.strictObject({ date: daySchema, time: timeOfDaySchema }),
  /** Set by Stop. Doses on `endDate` at or after this time are not due. */
  stopTime: timeOfDaySchema.nullable(),
  stopReason: z.string().max(MAX_STOP_REASON_LENGTH).nullable(),
});
export type Course = z.infer<typeof courseSchema>;

export const doseLogSchema = z.strictObject({
  id: recordIdSchema,
  medicationId: recordIdSchema,
  /** The calendar date of the scheduled dose, or of `takenAt` when `scheduledTime` is null. */
  date: daySchema,
  scheduledTime: timeOfDaySchema.nullable(),
  status: z.enum(DOSE_STATUSES),
  dose: z.string().max(MAX_DOSE_LENGTH),
  /** When the dose was taken or skipped. */
  takenAt: z.int().min(0).max(MAX_INSTANT),
  /** The offset at `takenAt`, positive east of Greenwich. It keeps the displayed time fixed after travel. */
  utcOffsetMinutes: utcOffsetMinutesSchema,
});
export type DoseLog = z.infer<typeof doseLogSchema>;

/** A medication with all of its courses, sorted by `startDate`. */
export interface MedicationWithCourses extends Medication {
  courses: Course[];
}

/** Adds the logs of the date range that was queried. */
export interface MedicationRecord extends MedicationWithCourses {
  logs: DoseLog[];
}
