import { briefSchema } from '@quiltday/core/report/brief/brief';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const briefs = sqliteTable(
  'briefs',
  {
    id: text('id').primaryKey(),
    startDate: text('start_date').notNull(),
    endDate: text('end_date').notNull(),
    summary: text('summary').notNull(),
    questions: text('questions', { mode: 'json' }).$type<string[]>().notNull(),
    changes: text('changes', { mode: 'json' }).$type<string[]>().notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [index('briefs_created_at').on(table.createdAt)],
);

export const briefsRowSchema = briefSchema;

/** Device state, so that deleting a brief, Erase and Restore do not return the month's credit. */
export const briefUsage = sqliteTable('brief_usage', {
  month: text('month').primaryKey(),
  used: integer('used').notNull(),
});
