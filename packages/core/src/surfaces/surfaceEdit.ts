import type { EntryKey } from '../calendar/diaryTime';
import { MAX_RATING, RATING_LABELS, type RatingField } from '../diary/ratings';
import { formatDay } from '../text/formatDate';

/** The edits available outside the app. None of them clears a value. */
export type SurfaceEdit = { kind: RatingField; value: number } | { kind: 'badDay'; value: true };

/** "Thursday evening". */
export function describeEntryKey({ date, slot }: EntryKey): string {
  return `${formatDay(date, 'weekday')} ${slot}`;
}

/** The confirmation question for a link: "Log pain 6 of 10 for Thursday evening?". */
export function describeEditConfirmation(edit: SurfaceEdit, entryKey: EntryKey): string {
  const subject =
    edit.kind === 'badDay'
      ? 'a bad day'
      : `${RATING_LABELS[edit.kind].toLowerCase()} ${edit.value} of ${MAX_RATING}`;
  return `Log ${subject} for ${describeEntryKey(entryKey)}?`;
}
