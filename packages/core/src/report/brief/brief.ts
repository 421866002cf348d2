import { z } from 'zod';
import { daySchema } from '../../calendar/day';

export const BRIEF_DAY_COUNT = 30;

// The limits are about twice what the prompt requests, because a model treats length as a hint.
const briefListSchema = z.array(z.string().trim().min(1).max(400)).max(8);

/** What the model writes. */
export const briefContentSchema = z.object({
  summary: z.string().trim().min(1).max(1500),
  questions: briefListSchema,
  changes: briefListSchema,
});

export type BriefContent = z.infer<typeof briefContentSchema>;

/** A stored brief. `startDate` and `endDate` are the period that it describes. */
export const briefSchema = z.strictObject({
  id: z.string().min(1),
  startDate: daySchema,
  endDate: daySchema,
  ...briefContentSchema.shape,
  createdAt: z.int(),
});

export type Brief = z.infer<typeof briefSchema>;
