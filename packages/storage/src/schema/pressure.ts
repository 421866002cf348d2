import { pressureDaySchema } from '@quiltday/core/pressure/pressureDay';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

/** One row for each calendar date: past days for patterns, and the latest forecast. */
export const pressureDays = sqliteTable('pressure_days', {
  date: text('date').primaryKey(),
  minHpa: real('min_hpa'),
  maxHpa: real('max_hpa'),
  swingHpa: real('swing_hpa').notNull(),
  fetchedAt: integer('fetched_at'),
  forecastLocationKey: text('forecast_location_key'),
});

export const pressureDaysRowSchema = z.strictObject(pressureDaySchema.shape);
