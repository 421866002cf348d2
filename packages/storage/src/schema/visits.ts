import { visitDraftSchema, visitSchema } from '@quiltday/core/report/visit';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

export const visits = sqliteTable(
  'visits',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    questions: text('questions', { mode: 'json' }).$type<string[]>().notNull(),
    changes: text('changes').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [index('visits_date').on(table.date, table.createdAt)],
);

export const visitsRowSchema = visitSchema;

export const VISIT_DRAFT_ID = 1;

/** At most one row: the appointment form since the last saved visit. */
export const visitDrafts = sqliteTable('visit_drafts', {
  id: integer('id').primaryKey(),
  questions: text('questions', { mode: 'json' }).$type<string[]>(),
  changes: text('changes').notNull(),
});

export const visitDraftsRowSchema = z.strictObject({
  id: z.literal(VISIT_DRAFT_ID),
  ...visitDraftSchema.shape,
});
