import { bodySignalSchema, HRV_METHODS } from '@quiltday/core/signals/bodySignal';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const bodySignals = sqliteTable('body_signals', {
  date: text('date').primaryKey(),
  hrvMs: real('hrv_ms'),
  hrvMethod: text('hrv_method', { enum: HRV_METHODS }),
  restingHr: real('resting_hr'),
  steps: integer('steps'),
});

export const bodySignalsRowSchema = bodySignalSchema;
