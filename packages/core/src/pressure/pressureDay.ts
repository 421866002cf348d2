import { z } from 'zod';
import { daySchema, type Day } from '../calendar/day';

export const OUTLOOK_DAY_COUNT = 5;

/** The outlook calls a swing below this small, and the forecast ignores it. */
export const SMALL_SWING_HPA = 5;

/** The longest history that the weather provider returns. */
export const MAX_BACKFILL_DAY_COUNT = 92;

/** Sea-level pressure over one local calendar day. `swingHpa` is the maximum minus the minimum. */
export const dailyPressureSchema = z.object({
  date: daySchema,
  minHpa: z.number().positive(),
  maxHpa: z.number().positive(),
  swingHpa: z.number().nonnegative(),
});

export type DailyPressure = z.infer<typeof dailyPressureSchema>;

/** A stored day. An imported day has only `date` and `swingHpa`; its other fields are null. */
export const pressureDaySchema = dailyPressureSchema.extend({
  minHpa: dailyPressureSchema.shape.minHpa.nullable(),
  maxHpa: dailyPressureSchema.shape.maxHpa.nullable(),
  fetchedAt: z.int().nullable(),
  /** The location key while the values are a forecast. Null once final, so no location history is stored. */
  forecastLocationKey: z.string().max(20).nullable(),
});

export type PressureDay = z.infer<typeof pressureDaySchema>;

export function createSwingOnlyDay(date: Day, swingHpa: number): PressureDay {
  return { date, minHpa: null, maxHpa: null, swingHpa, fetchedAt: null, forecastLocationKey: null };
}
