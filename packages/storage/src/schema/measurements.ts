import { daySchema } from '@quiltday/core/calendar/day';
import { DAILY_AGGREGATIONS } from '@quiltday/core/measurements/measurement';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

export const measurementTypes = sqliteTable('measurement_types', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  unit: text('unit').notNull(),
  hasSecondValue: integer('has_second_value', { mode: 'boolean' }).notNull(),
  dailyAggregation: text('daily_aggregation', { enum: DAILY_AGGREGATIONS }).notNull(),
});

export const measurementTypesRowSchema = z.strictObject({
  id: z.string().min(1),
  name: z.string().min(1),
  unit: z.string(),
  hasSecondValue: z.boolean(),
  dailyAggregation: z.enum(DAILY_AGGREGATIONS),
});

export const measurements = sqliteTable(
  'measurements',
  {
    id: text('id').primaryKey(),
    typeId: text('type_id')
      .notNull()
      .references(() => measurementTypes.id, { onDelete: 'cascade' }),
    date: text('date').notNull(),
    value: real('value').notNull(),
    value2: real('value2'),
    at: integer('at').notNull(),
  },
  (table) => [index('measurements_type_date').on(table.typeId, table.date, table.at)],
);

export const measurementsRowSchema = z.strictObject({
  id: z.string().min(1),
  typeId: z.string().min(1),
  date: daySchema,
  value: z.number(),
  value2: z.number().nullable(),
  at: z.int(),
});
