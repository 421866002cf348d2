import { countDays, isInRange } from '@quiltday/core/calendar/day';
import { BRIEF_DAY_COUNT, briefContentSchema } from '@quiltday/core/report/brief/brief';
import { periodRecordsSchema, type PeriodRecords } from '@quiltday/core/report/periodRecords';
import { z } from 'zod';
import { storeProofSchema } from './subscription';

function areDatesInRange({ range, days, scores, flares, doseChanges }: PeriodRecords): boolean {
  const previousScores = scores.flatMap((score) => score.previous ?? []);
  const dates = [
    ...[...days, ...scores, ...previousScores, ...doseChanges].map((record) => record.date),
    ...flares.flatMap((flare) => [flare.start, flare.end]),
  ];
  return dates.every((date) => isInRange(date, range));
}

/** Request body of `POST /brief`. Every object is strict, so a note, a tag or a name is rejected. */
export const briefRequestSchema = z.strictObject({
  proof: storeProofSchema,
  records: periodRecordsSchema
    .refine(({ range }) => countDays(range) === BRIEF_DAY_COUNT, `range must span ${BRIEF_DAY_COUNT} days`)
    .refine(areDatesInRange, 'every date must lie within range')
    .refine(
      ({ days }) => new Set(days.map((day) => day.date)).size === days.length,
      'days must have unique dates',
    ),
});

export type BriefRequest = z.infer<typeof briefRequestSchema>;

export const briefResponseSchema = briefContentSchema;
