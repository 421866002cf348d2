import { getRangeBefore, listDays, type Day, type DayRange } from '../calendar/day';
import type { DaySummary } from './daySummary';
import type { DiaryEdit } from './diaryDay';
import { RATING_FIELDS, type RatingField } from './ratings';

export const CATCH_UP_DAY_COUNT = 14;

export type CatchUpAnswer =
  { kind: 'tooUnwell' } | { kind: 'rated'; ratings: Partial<Record<RatingField, number>> };

export function getCatchUpRange(today: Day): DayRange {
  return getRangeBefore(today, CATCH_UP_DAY_COUNT);
}

/** Dates in the catch-up range with neither a rating nor a SkipDay, newest first. */
export function listUnloggedDays(summaries: readonly DaySummary[], today: Day): Day[] {
  const answeredDates = new Set(
    summaries.filter((summary) => summary.isLogged || summary.tooUnwell).map((summary) => summary.date),
  );
  return listDays(getCatchUpRange(today))
    .filter((date) => !answeredDates.has(date))
    .reverse();
}

/** Days before the diary began were not missed, so a new diary has no missed days. */
export function countMissedDays(unloggedDays: readonly Day[], firstDiaryDate: Day | null): number {
  return firstDiaryDate === null ? 0 : unloggedDays.filter((date) => date > firstDiaryDate).length;
}

/** New ratings are added to earlier ones. Any other answer replaces `previous`. */
export function mergeCatchUpAnswers(previous: CatchUpAnswer | undefined, next: CatchUpAnswer): CatchUpAnswer {
  if (previous?.kind !== 'rated' || next.kind !== 'rated') return next;
  return { kind: 'rated', ratings: { ...previous.ratings, ...next.ratings } };
}

export function toCatchUpEdits(answer: CatchUpAnswer): DiaryEdit[] {
  if (answer.kind === 'tooUnwell') return [{ kind: 'tooUnwell', value: true }];
  return RATING_FIELDS.flatMap((kind): DiaryEdit[] => {
    const value = answer.ratings[kind];
    return value === undefined ? [] : [{ kind, value, slot: 'evening' }];
  });
}
