import { MAX_BACKFILL_DAY_COUNT, dailyPressureSchema } from '@quiltday/core/pressure/pressureDay';
import { citySchema, citySearchSchema, coordinatesSchema } from '@quiltday/core/pressure/savedLocation';
import { z } from 'zod';

// z.coerce.number() would accept an empty parameter as 0, which is a valid coordinate.
const decimalParameterSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'Expected a decimal number')
  .transform(Number);

/** Query of `GET /pressure`. */
export const pressureQuerySchema = z.object({
  lat: decimalParameterSchema.pipe(coordinatesSchema.shape.lat),
  lon: decimalParameterSchema.pipe(coordinatesSchema.shape.lon),
  pastDayCount: decimalParameterSchema.pipe(z.int().min(0).max(MAX_BACKFILL_DAY_COUNT)).default(0),
});

/** Dates are local to the requested coordinates, oldest first. A day with too few readings is omitted. */
export const pressureResponseSchema = z.object({
  /** Today and the next four days. */
  days: z.array(dailyPressureSchema),
  /** The `pastDayCount` days before today. */
  pastDays: z.array(dailyPressureSchema),
});

export type PressureResponse = z.infer<typeof pressureResponseSchema>;

/** Query of `GET /cities`. */
export const citiesQuerySchema = z.object({ name: citySearchSchema.shape.name });

export const citiesResponseSchema = z.object({ cities: z.array(citySchema) });

export type CitiesResponse = z.infer<typeof citiesResponseSchema>;
