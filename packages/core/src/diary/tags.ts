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

/** Normalizes a tag and limits its length. `emptyMessage` is shown when it is missing or blank. */
export function createTagSchema(emptyMessage: string): z.ZodString {
  return z
    .string(emptyMessage)
    .overwrite(normalizeTag)
    .min(1, emptyMessage)
    .max(MAX_TAG_LENGTH, `Use ${MAX_TAG_LENGTH} characters or fewer.`);
}

export const tagFormSchema = z.object({ name: createTagSchema('Type a word or two.') });

/** Also matches custom and imported tags, such as "period cramps". */
export function isPeriodRelatedTag(tag: string): boolean {
  return /\bperiods?\b|menstru/.test(tag);
}
