import type { EntryKey } from '../calendar/diaryTime';
import type { Instant } from '../calendar/wallClock';
import { RATING_FIELDS, SYMPTOMS, type RatingField, type Symptom } from './ratings';
import type { Region } from './regions';

export const ENTRY_SOURCES = ['app', 'widget', 'watch', 'shortcut', 'catchup', 'import'] as const;
export type EntrySource = (typeof ENTRY_SOURCES)[number];

export const MAX_NOTE_LENGTH = 5000;

/** Fields whose concurrent edits are resolved by timestamp (last write wins). */
export type TimestampedField = RatingField | 'badDay';

export interface Entry extends EntryKey {
  pain: number | null;
  fatigue: number | null;
  fog: number | null;
  sleepQuality: number | null;
  sleepHours: number | null;
  regions: Region[];
  tags: string[];
  note: string | null;
  badDay: boolean;
  /** Symptoms whose value was filled in by Bad day rather than rated. */
  filled: Symptom[];
  /** When each field was last set or cleared. Filling a symptom does not update its timestamp. */
  editedAt: Partial<Record<TimestampedField, Instant>>;
  source: EntrySource;
  createdAt: Instant;
}

export function createEmptyEntry({ date, slot }: EntryKey, source: EntrySource, createdAt: Instant): Entry {
  return {
    date,
    slot,
    pain: null,
    fatigue: null,
    fog: null,
    sleepQuality: null,
    sleepHours: null,
    regions: [],
    tags: [],
    note: null,
    badDay: false,
    filled: [],
    editedAt: {},
    source,
    createdAt,
  };
}

export function hasRating(entry: Entry): boolean {
  return RATING_FIELDS.some((field) => entry[field] !== null);
}

export function isFilled(entry: Entry, field: string): boolean {
  return entry.filled.some((symptom) => symptom === field);
}

/** Whether `symptom` has a value that Bad day did not fill in. */
export function isRated(entry: Entry, symptom: Symptom): boolean {
  return entry[symptom] !== null && !isFilled(entry, symptom);
}

/** An empty Entry is a tombstone: it stays stored so that its timestamps can reject late commands. */
export function isEntryEmpty(entry: Entry): boolean {
  return (
    !hasRating(entry) &&
    !entry.badDay &&
    entry.sleepHours === null &&
    entry.note === null &&
    entry.regions.length === 0 &&
    entry.tags.length === 0
  );
}

/** Whether Bad day is set and has no empty symptom left to fill. */
export function isBadDayComplete(entry: Entry | null): boolean {
  return entry !== null && entry.badDay && SYMPTOMS.every((symptom) => entry[symptom] !== null);
}
