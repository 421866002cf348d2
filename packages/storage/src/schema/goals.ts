import { GOAL_KINDS, goalSchema } from '@quiltday/core/goals/goal';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { medications } from './medications';

export const goals = sqliteTable('goals', {
  id: text('id').primaryKey(),
  kind: text('kind', { enum: GOAL_KINDS }).notNull(),
  medicationId: text('medication_id').references(() => medications.id, { onDelete: 'cascade' }),
});
export const goalsRowSchema = goalSchema;
