import { z } from 'zod';
import { dropMissing } from '../statistics/descriptive';
import { roundToTenth } from '../statistics/rounding';

const MAX_NAME_LENGTH = 200;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;

const locationNameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

export const savedLocationSchema = coordinatesSchema.extend({
  /** Null when the device could not name its coordinates. */
  name: locationNameSchema.nullable(),
  source: z.enum(['device', 'typed']),
});

export type SavedLocation = z.infer<typeof savedLocationSchema>;

/** One match of a city search. */
export const citySchema = coordinatesSchema.extend({
  id: z.int(),
  name: locationNameSchema,
  region: locationNameSchema.nullable(),
  country: locationNameSchema.nullable(),
});

export type City = z.infer<typeof citySchema>;

export const citySearchSchema = z.object({
  name: z
    .string()
    .trim()
    .min(2, 'Type at least two letters.')
    .max(80, 'That is too long for a town or city.'),
});

/** Rounds to 0.1 degree, about 11 km. Finer coordinates are never stored or sent. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: roundToTenth(lat), lon: roundToTenth(lon) };
}

/** Equal for all coordinates that round to the same point, and so share a forecast. */
export function toLocationKey(coordinates: Coordinates): string {
  const { lat, lon } = roundCoordinates(coordinates);
  return `${lat},${lon}`;
}

/** A device location is named after its rounded coordinates, which may lie in a neighbouring town. */
export function describeLocation({ name, source }: SavedLocation): string {
  if (name === null) return 'Near you';
  return source === 'device' ? `Near ${name}` : name;
}

/** "England, United Kingdom": the text that distinguishes cities with the same name. May be empty. */
export function describeCityArea({ region, country }: City): string {
  return [...new Set(dropMissing([region, country]))].join(', ');
}
