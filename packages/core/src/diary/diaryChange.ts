import { SLOTS } from '../calendar/diaryTime';
import { setTooUnwell, type DiaryDay } from './diaryDay';
import { createEmptyEntry, isFilled, type Entry, type TimestampedField } from './entry';
import { RATING_FIELDS, SYMPTOMS } from './ratings';

/** The state of one date on either side of a write. */
export interface DiaryChange {
  before: DiaryDay;
  after: DiaryDay;
}

const TIMESTAMPED_FIELDS: readonly TimestampedField[] = [...RATING_FIELDS, 'badDay'];
const PLAIN_FIELDS = ['sleepHours', 'regions', 'tags', 'note', 'source', 'createdAt'] as const;

function hasSameFieldState(left: Entry, right: Entry, field: TimestampedField): boolean {
  return (
    left[field] === right[field] &&
    left.editedAt[field] === right.editedAt[field] &&
    isFilled(left, field) === isFilled(right, field)
  );
}

function revertEntry(current: Entry, before: Entry, after: Entry): Entry {
  const selectSource = (field: TimestampedField): Entry =>
    hasSameFieldState(current, after, field) ? before : current;

  const result: Entry = {
    ...current,
    filled: SYMPTOMS.filter((symptom) => isFilled(selectSource(symptom), symptom)),
    editedAt: {},
  };
  for (const field of TIMESTAMPED_FIELDS) {
    const source = selectSource(field);
    Object.assign(result, { [field]: source[field] });
    if (field in source.editedAt) result.editedAt[field] = source.editedAt[field];
  }
  for (const field of PLAIN_FIELDS) {
    const isUnchanged = JSON.stringify(current[field]) === JSON.stringify(after[field]);
    if (isUnchanged) Object.assign(result, { [field]: before[field] });
  }
  return result;
}

/** Three-way revert: restores `change.before` for every field not edited since `change.after`. */
export function revertDiaryChange(current: DiaryDay, { before, after }: DiaryChange): DiaryDay {
  const result = { ...current };
  for (const slot of SLOTS) {
    const currentEntry = current[slot];
    const afterEntry = after[slot];
    if (!currentEntry || !afterEntry) continue;
    const beforeEntry = before[slot] ?? createEmptyEntry(afterEntry, afterEntry.source, afterEntry.createdAt);
    result[slot] = revertEntry(currentEntry, beforeEntry, afterEntry);
  }
  return setTooUnwell(result, current.tooUnwell === after.tooUnwell ? before.tooUnwell : current.tooUnwell);
}
