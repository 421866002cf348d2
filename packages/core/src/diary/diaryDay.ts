import { compareDays, type Day } from '../calendar/day';
import type { Slot } from '../calendar/diaryTime';
import { dropMissing } from '../statistics/descriptive';
import { createEmptyEntry, hasRating, type Entry } from './entry';
import {
  applyEntryCommand,
  isEditedAfter,
  resolveCommandTime,
  type CommandOrigin,
  type EntryEdit,
} from './entryCommand';
import { RATING_FIELDS, SYMPTOMS, type RatingField } from './ratings';

/** Everything stored for one date. An entry can be a tombstone (see `isEntryEmpty`). */
export interface DiaryDay {
  date: Day;
  morning: Entry | null;
  evening: Entry | null;
  /** Whether the date has a SkipDay. */
  tooUnwell: boolean;
}

export type DiaryEdit = (EntryEdit & { slot: Slot }) | { kind: 'tooUnwell'; value: boolean };
export type DiaryCommand = DiaryEdit & CommandOrigin;

/** Fields about the previous night. A date has one value of each, stored on either of its entries. */
const SLEEP_FIELDS = ['sleepQuality', 'sleepHours'] as const;
type SleepField = (typeof SLEEP_FIELDS)[number];

function isSleepField(field: string): field is SleepField {
  return SLEEP_FIELDS.some((sleepField) => sleepField === field);
}

/** Equal for any two edits that set the same stored value. */
export function getEditedFieldKey(date: Day, edit: DiaryEdit): string {
  const isPerDate = edit.kind === 'tooUnwell' || isSleepField(edit.kind);
  return isPerDate ? `${date}/${edit.kind}` : `${date}/${edit.slot}/${edit.kind}`;
}

export function createEmptyDiaryDay(date: Day): DiaryDay {
  return { date, morning: null, evening: null, tooUnwell: false };
}

export function listDayEntries(diaryDay: DiaryDay): Entry[] {
  return dropMissing([diaryDay.morning, diaryDay.evening]);
}

export function isDayLogged(diaryDay: DiaryDay): boolean {
  return listDayEntries(diaryDay).some(hasRating);
}

function findSleepEntry(diaryDay: DiaryDay, field: SleepField): Entry | undefined {
  return listDayEntries(diaryDay).find((entry) => entry[field] !== null);
}

/** The value that `slot` displays. Both slots display the date's sleep values. */
export function getSlotValue(
  diaryDay: DiaryDay,
  slot: Slot,
  field: RatingField | 'sleepHours',
): number | null {
  const entry = isSleepField(field) ? findSleepEntry(diaryDay, field) : diaryDay[slot];
  return entry?.[field] ?? null;
}

/** The ratings that `slot` displays. */
export function listSlotRatings(diaryDay: DiaryDay, slot: Slot): { field: RatingField; value: number }[] {
  return RATING_FIELDS.flatMap((field) => {
    const value = getSlotValue(diaryDay, slot, field);
    return value === null ? [] : [{ field, value }];
  });
}

/** A rating replaces a SkipDay, so a logged day is never too unwell. */
export function setTooUnwell(diaryDay: DiaryDay, tooUnwell: boolean): DiaryDay {
  return { ...diaryDay, tooUnwell: tooUnwell && !isDayLogged(diaryDay) };
}

/** Routes `command` to the Entry that owns its field and applies it. */
export function applyDiaryCommand(diaryDay: DiaryDay, command: DiaryCommand): DiaryDay {
  if (command.kind === 'tooUnwell') return setTooUnwell(diaryDay, command.value);

  const entries = listDayEntries(diaryDay);
  const at = resolveCommandTime(entries, command);
  if (command.kind === 'sleepQuality' && entries.some((entry) => isEditedAfter(entry, 'sleepQuality', at))) {
    return diaryDay;
  }

  const sleepEntry = isSleepField(command.kind) ? findSleepEntry(diaryDay, command.kind) : undefined;
  const slot = sleepEntry?.slot ?? command.slot;
  const entry = diaryDay[slot] ?? createEmptyEntry({ date: diaryDay.date, slot }, command.source, at);
  return setTooUnwell(
    { ...diaryDay, [slot]: applyEntryCommand(entry, { ...command, at }) },
    diaryDay.tooUnwell,
  );
}

/** The edits that clear `fields`. Clearing the slot's last symptom also removes Bad day. */
export function listClearingEdits(
  diaryDay: DiaryDay,
  slot: Slot,
  fields: readonly RatingField[],
): DiaryEdit[] {
  const edits = fields.map((kind): DiaryEdit => ({ kind, value: null, slot }));
  const keepsSymptom = SYMPTOMS.some(
    (symptom) => !fields.includes(symptom) && getSlotValue(diaryDay, slot, symptom) !== null,
  );
  return diaryDay[slot]?.badDay && !keepsSymptom ? [{ kind: 'badDay', value: false, slot }, ...edits] : edits;
}

/** The edits that clear every field of `entry`. Sleep values stored on the other slot are kept. */
export function listDeletionEdits(entry: Entry): DiaryEdit[] {
  const { slot } = entry;
  const numberFields = [...SYMPTOMS, ...SLEEP_FIELDS.filter((field) => entry[field] !== null)];
  return [
    { kind: 'badDay', value: false, slot },
    ...numberFields.map((kind): DiaryEdit => ({ kind, value: null, slot })),
    { kind: 'regions', value: [], slot },
    { kind: 'tags', value: [], slot },
    { kind: 'note', value: null, slot },
  ];
}

/** Groups stored records by date, oldest first. Dates with no record are omitted. */
export function groupDiaryDays(entries: readonly Entry[], skipDates: readonly Day[]): DiaryDay[] {
  const diaryDays = new Map<Day, DiaryDay>();
  const getOrCreateDay = (date: Day): DiaryDay => {
    const diaryDay = diaryDays.get(date) ?? createEmptyDiaryDay(date);
    diaryDays.set(date, diaryDay);
    return diaryDay;
  };
  for (const entry of entries) getOrCreateDay(entry.date)[entry.slot] = entry;
  for (const date of skipDates) getOrCreateDay(date).tooUnwell = true;
  return [...diaryDays.values()].sort((left, right) => compareDays(left.date, right.date));
}
