import { daySchema } from '@quiltday/core/calendar/day';
import { QUESTIONNAIRE_TYPES, type Answers } from '@quiltday/core/questionnaires/instrument';
import { answersSchema, findAnswerError } from '@quiltday/core/questionnaires/scoring';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

export const questionnaireResults = sqliteTable(
  'questionnaire_results',
  {
    id: text('id').primaryKey(),
    type: text('type', { enum: QUESTIONNAIRE_TYPES }).notNull(),
    answers: text('answers', { mode: 'json' }).$type<Answers>().notNull(),
    date: text('date').notNull(),
    takenAt: integer('taken_at').notNull(),
  },
  (table) => [index('questionnaire_results_type_date').on(table.type, table.date, table.takenAt)],
);

export const questionnaireResultsRowSchema = z
  .strictObject({
    id: z.string().min(1),
    type: z.enum(QUESTIONNAIRE_TYPES),
    answers: answersSchema,
    date: daySchema,
    takenAt: z.int(),
  })
  .refine((row) => findAnswerError(row.type, row.answers) === null, { path: ['answers'] });

/** The answers so far of an interrupted form. */
export const questionnaireDrafts = sqliteTable('questionnaire_drafts', {
  type: text('type', { enum: QUESTIONNAIRE_TYPES }).primaryKey(),
  answers: text('answers', { mode: 'json' }).$type<Answers>().notNull(),
  updatedAt: integer('updated_at').notNull(),
});

export const questionnaireDraftsRowSchema = z.strictObject({
  type: z.enum(QUESTIONNAIRE_TYPES),
  answers: answersSchema,
  updatedAt: z.int(),
});
