import { z } from 'zod';
import { daySchema } from '../calendar/day';
import { formatNumber } from '../text/formatNumber';

export const MAX_QUESTION_COUNT = 30;
export const MAX_QUESTION_LENGTH = 200;
export const MAX_CHANGES_LENGTH = 5000;

/** The appointment form. A blank question is valid here and is dropped from a Visit and from the PDF. */
export const visitFormSchema = z.object({
  questions: z
    .array(z.string().max(MAX_QUESTION_LENGTH, `Keep each question to ${MAX_QUESTION_LENGTH} characters.`))
    .max(MAX_QUESTION_COUNT, `You can keep up to ${MAX_QUESTION_COUNT} questions.`),
  changes: z
    .string()
    .max(MAX_CHANGES_LENGTH, `Keep your notes to ${formatNumber(MAX_CHANGES_LENGTH)} characters.`),
});

export type VisitForm = z.infer<typeof visitFormSchema>;

/** A draft has no length limits, so text that the form rejects still survives leaving the screen. */
export const visitDraftSchema = z.object({
  /** Null until the questions are edited. While it is null, the drafted questions follow the diary. */
  questions: z.array(z.string()).nullable(),
  changes: z.string(),
});

export type VisitDraft = z.infer<typeof visitDraftSchema>;

export const visitSchema = z.strictObject({
  id: z.string().min(1),
  date: daySchema,
  ...visitFormSchema.shape,
  createdAt: z.int(),
});

export type Visit = z.infer<typeof visitSchema>;

/** Trims each question and drops the blank ones. */
export function normalizeQuestions(questions: readonly string[]): string[] {
  return questions.map((question) => question.trim()).filter((question) => question !== '');
}
