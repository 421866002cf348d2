export const SYMPTOMS = ['pain', 'fatigue', 'fog'] as const;
export type Symptom = (typeof SYMPTOMS)[number];

export const RATING_FIELDS = [...SYMPTOMS, 'sleepQuality'] as const;
export type RatingField = (typeof RATING_FIELDS)[number];

export const MAX_RATING = 10;
export const BAD_DAY_RATING = 8;
export const MAX_SLEEP_HOURS = 24;

export const RATING_LABELS: Record<RatingField, string> = {
  pain: 'Pain',
  fatigue: 'Fatigue',
  fog: 'Fog',
  sleepQuality: 'Sleep quality',
};

export function isValidRating(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= MAX_RATING;
}

/** Maps a value to 0 (best) through 10 (worst). Sleep quality is the only field where higher is better. */
export function toSeverity(field: RatingField, value: number): number {
  return field === 'sleepQuality' ? MAX_RATING - value : value;
}

export function describeRating(field: RatingField, value: number): string {
  const isSleep = field === 'sleepQuality';
  const rating = Math.round(value);
  if (rating === 0) return isSleep ? 'Awful' : 'None';
  if (rating <= 3) return isSleep ? 'Poor' : 'Mild';
  if (rating <= 6) return isSleep ? 'Fair' : 'Moderate';
  return isSleep ? 'Good' : 'Severe';
}
