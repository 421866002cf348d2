import { z } from 'zod';

export const PERIOD_TAG = 'period';
export const BUILT_IN_TAGS: readonly string[] = ['activity', 'stress', 'weather-sensitive', PERIOD_TAG];
export const MAX_TAG_LENGTH = 40;

/**
 * The stored form of a tag. Lower case makes "Coffee" and "coffee" one factor, and `|` is replaced
 * because it is the list separator of the diary CSV.
 */
export function normalizeTag(text: string): string {
  return text.normalize('NFC').replaceAll('|', '/').replace(/\s+/g, ' ').trim().toLowerCase();
}

export const tagFormSchema = z.object({
  name: z
    .string()
    .overwrite(normalizeTag)
    .min(1, 'Type a word or two.')
    .max(MAX_TAG_LENGTH, `Use ${MAX_TAG_LENGTH} characters or fewer.`),
});
