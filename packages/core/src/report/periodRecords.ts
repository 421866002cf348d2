import { z } from 'zod';
import { daySchema } from '../calendar/day';
import { MAX_RATING, MAX_SLEEP_HOURS } from '../diary/ratings';
import { REGIONS } from '../diary/regions';
import { QUESTIONNAIRE_TYPES } from '../questionnaires/instrument';
import { INSTRUMENTS } from '../questionnaires/instruments';

const ratingSchema = z.number().min(0).max(MAX_RATING).nullable();
const countSchema = z.int().min(0);

/** The fields of a DaySummary that a report uses. Notes and tags are not among them. */
const reportDaySchema = z.strictObject({
  date: daySchema,
  isLogged: z.boolean(),
  tooUnwell: z.boolean(),
  hasFilledValues: z.boolean(),
  pain: ratingSchema,
  peakPain: ratingSchema,
  fatigue: ratingSchema,
  fog: ratingSchema,
  sleepQuality: ratingSchema,
  sleepHours: z.number().min(0).max(MAX_SLEEP_HOURS).nullable(),
  regions: z.array(z.enum(REGIONS)).max(REGIONS.length),
});

const datedScoreSchema = z.strictObject({ date: daySchema, score: z.number().min(0) });

/** The latest result of one instrument, with the result before it. */
const reportScoreSchema = datedScoreSchema
  .extend({
    type: z.enum(QUESTIONNAIRE_TYPES),
    /** Set for the 2016 criteria only. */
    criteria: z.strictObject({ wpi: countSchema, sss: countSchema, isMet: z.boolean() }).nullable(),
    previous: datedScoreSchema.nullable(),
  })
  .refine(
    ({ type, score, previous }) => Math.max(score, previous?.score ?? 0) <= INSTRUMENTS[type].maxScore,
    {
      error: 'score exceeds the maximum of its instrument',
    },
  );

/** The part of a flare that lies within the period. */
const reportFlareSchema = z
  .strictObject({ start: daySchema, end: daySchema, startedEarlier: z.boolean(), isOngoing: z.boolean() })
  .refine(({ start, end }) => start <= end, { error: 'start must not be later than end' });

/** The sentences of the pattern's card. */
const reportPatternSchema = z.strictObject({
  /** "Pain +24% after days with over 8,000 steps" */
  title: z.string(),
  /** "5.7 on 31 days, against 4.6 on 74." */
  means: z.string(),
});

const adherenceSchema = z
  .strictObject({
    dueCount: z.int().min(1),
    takenCount: countSchema,
    skippedCount: countSchema,
    notRecordedCount: countSchema,
  })
  .refine((counts) => counts.takenCount + counts.skippedCount + counts.notRecordedCount === counts.dueCount, {
    error: 'dueCount must be the sum of the other counts',
  });

/** A medication whose schedule changed during the period can have both `adherence` and `asNeededUse`. */
const reportMedicationSchema = z.strictObject({
  name: z.string(),
  /** The latest course of the period: "50 mg, every day at 08:00". */
  course: z.string(),
  isStopped: z.boolean(),
  adherence: adherenceSchema.nullable(),
  asNeededUse: z.strictObject({ doseCount: countSchema, dayCount: countSchema }).nullable(),
});

const reportDoseChangeSchema = z.strictObject({
  date: daySchema,
  medicationName: z.string(),
  /** "Changed from 25 mg to 50 mg" */
  description: z.string(),
});

/** The input of `summarizePeriod`. A schema, because the server receives it in a brief's request. */
export const periodRecordsSchema = z.strictObject({
  range: z.strictObject({ start: daySchema, end: daySchema }),
  /** Oldest first. Days before `range` are used only for the means of the previous period. */
  days: z.array(reportDaySchema),
  scores: z.array(reportScoreSchema).max(QUESTIONNAIRE_TYPES.length),
  /** Oldest first. */
  flares: z.array(reportFlareSchema),
  /** Strongest first. */
  patterns: z.array(reportPatternSchema),
  medications: z.array(reportMedicationSchema),
  /** Oldest first. */
  doseChanges: z.array(reportDoseChangeSchema),
});

export type PeriodRecords = z.infer<typeof periodRecordsSchema>;
export type ReportDay = z.infer<typeof reportDaySchema>;
export type ReportScore = z.infer<typeof reportScoreSchema>;
export type ReportFlare = z.infer<typeof reportFlareSchema>;
export type ReportPattern = z.infer<typeof reportPatternSchema>;
export type ReportMedication = z.infer<typeof reportMedicationSchema>;
export type ReportDoseChange = z.infer<typeof reportDoseChangeSchema>;
