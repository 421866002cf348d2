import type { Instant } from '../calendar/wallClock';
import {
  isEntryEmpty,
  isFilled,
  isRated,
  type Entry,
  type EntrySource,
  type TimestampedField,
} from './entry';
import { BAD_DAY_RATING, isValidRating, MAX_SLEEP_HOURS, SYMPTOMS, type RatingField } from './ratings';
import { normalizeRegions, type Region } from './regions';
import { normalizeTag } from './tags';

/** A change to one field. A null value clears the field. */
export type EntryEdit =
  | { kind: RatingField; value: number | null }
  | { kind: 'sleepHours'; value: number | null }
  | { kind: 'badDay'; value: boolean }
  | { kind: 'regions'; value: readonly Region[] }
  | { kind: 'tags'; value: readonly string[] }
  | { kind: 'note'; value: string | null };

export interface CommandOrigin {
  at: Instant;
  source: EntrySource;
}

export type EntryCommand = EntryEdit & CommandOrigin;

/**
 * A command from inside the app is never late, even if the device clock has been set back, so it is
 * ordered after every edit that the entries hold.
 */
export function resolveCommandTime(entries: readonly Entry[], { at, source }: CommandOrigin): Instant {
  if (source !== 'app' && source !== 'catchup') return at;
  const editTimes = entries.flatMap((entry) => Object.values(entry.editedAt));
  return Math.max(at, ...editTimes.map((editTime) => editTime + 1));
}

export function isEditedAfter(entry: Entry, field: TimestampedField, at: Instant): boolean {
  const editTime = entry.editedAt[field];
  return editTime !== undefined && editTime > at;
}

function applyRating(entry: Entry, field: RatingField, value: number | null, at: Instant): Entry {
  if (value !== null && !isValidRating(value)) {
    throw new RangeError(`command.value for ${field} must be null or an integer from 0 to 10`);
  }
  if (isEditedAfter(entry, field, at)) return entry;
  // A clear that precedes Bad day leaves an empty symptom, which Bad day would then have filled.
  const isRefilled =
    value === null && field !== 'sleepQuality' && entry.badDay && isEditedAfter(entry, 'badDay', at);
  return {
    ...entry,
    [field]: isRefilled ? BAD_DAY_RATING : value,
    filled: SYMPTOMS.filter((symptom) => (symptom === field ? isRefilled : isFilled(entry, symptom))),
    editedAt: { ...entry.editedAt, [field]: at },
  };
}

function applyBadDay(entry: Entry, isBadDay: boolean, at: Instant): Entry {
  if (isEditedAfter(entry, 'badDay', at)) return entry;
  const result: Entry = {
    ...entry,
    badDay: isBadDay,
    filled: [],
    editedAt: { ...entry.editedAt, badDay: at },
  };
  for (const symptom of SYMPTOMS) {
    if (isRated(entry, symptom)) continue;
    const shouldFill = isBadDay && !isEditedAfter(entry, symptom, at);
    result[symptom] = shouldFill ? BAD_DAY_RATING : null;
    if (shouldFill) result.filled.push(symptom);
  }
  return result;
}

function applyEdit(entry: Entry, edit: EntryEdit, at: Instant): Entry {
  switch (edit.kind) {
    case 'badDay':
      return applyBadDay(entry, edit.value, at);
    case 'sleepHours':
      if (edit.value !== null && !(edit.value >= 0 && edit.value <= MAX_SLEEP_HOURS)) {
        throw new RangeError(`command.value for sleepHours must be null or from 0 to ${MAX_SLEEP_HOURS}`);
      }
      return { ...entry, sleepHours: edit.value };
    case 'regions':
      return { ...entry, regions: normalizeRegions(edit.value) };
    case 'tags':
      return { ...entry, tags: [...new Set(edit.value.map(normalizeTag))].filter((tag) => tag !== '') };
    case 'note':
      return { ...entry, note: edit.value?.trim() ? edit.value : null };
    default:
      return applyRating(entry, edit.kind, edit.value, at);
  }
}

/** Applies `command` to `entry`. Rating and Bad day commands give the same result in any order. */
export function applyEntryCommand(entry: Entry, command: EntryCommand): Entry {
  const result = applyEdit(entry, command, resolveCommandTime([entry], command));
  const isEarliestCommand = isEntryEmpty(entry) || command.at < entry.createdAt;
  return isEarliestCommand ? { ...result, source: command.source, createdAt: command.at } : result;
}
