import {
  courseSchema,
  DOSE_STATUSES,
  doseLogSchema,
  medicationSchema,
  type Course,
} from '@quiltday/core/medications/medication';
import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const medications = sqliteTable('medications', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  remind: integer('remind', { mode: 'boolean' }).notNull(),
});
export const medicationsRowSchema = medicationSchema;

export const courses = sqliteTable(
  'courses',
  {
    id: text('id').primaryKey(),
    medicationId: text('medication_id')
      .notNull()
      .references(() => medications.id, { onDelete: 'cascade' }),
    dose: text('dose').notNull(),
    schedule: text('schedule', { mode: 'json' }).$type<Course['schedule']>().notNull(),
    startDate: text('start_date').notNull(),
    endDate: text('end_date'),
    trackedFrom: text('tracked_from', { mode: 'json' }).$type<Course['trackedFrom']>().notNull(),
    stopTime: text('stop_time'),
    stopReason: text('stop_reason'),
  },
  (table) => [uniqueIndex('courses_medication_start').on(table.medicationId, table.startDate)],
);
export const coursesRowSchema = courseSchema;

export const doseLogs = sqliteTable(
  'dose_logs',
  {
    id: text('id').primaryKey(),
    medicationId: text('medication_id')
      .notNull()
      .references(() => medications.id, { onDelete: 'cascade' }),
    date: text('date').notNull(),
    scheduledTime: text('scheduled_time'),
    status: text('status', { enum: DOSE_STATUSES }).notNull(),
    dose: text('dose').notNull(),
    takenAt: integer('taken_at').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
  },
  // Allows one log for a scheduled dose. NULLs are distinct in SQLite, so unscheduled logs are unlimited.
  (table) => [uniqueIndex('dose_logs_dose').on(table.medicationId, table.date, table.scheduledTime)],
);
export const doseLogsRowSchema = doseLogSchema;
