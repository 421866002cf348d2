import type { Day, DayRange } from '@quiltday/core/calendar/day';
import { summarizeDays, type DaySummary } from '@quiltday/core/diary/daySummary';
import {
  createEmptyDiaryDay,
  groupDiaryDays,
  listDayEntries,
  type DiaryDay,
} from '@quiltday/core/diary/diaryDay';
import { RATING_FIELDS } from '@quiltday/core/diary/ratings';
import { dropMissing } from '@quiltday/core/statistics/descriptive';
import { between, getTableColumns, inArray, isNotNull, or } from 'drizzle-orm';
import { splitIntoBatches } from '../batches';
import { entries, skipDays } from '../schema/diary';
import type { Database } from '../store';
import { buildUpsertAssignments } from '../upsert';

const { id: _id, ...entryColumns } = getTableColumns(entries);

/** Overwrites every column except `id`. */
const entryAssignments = buildUpsertAssignments(entryColumns);

/** SQL equivalent of `hasRating`. */
export const hasRatingCondition = or(...RATING_FIELDS.map((field) => isNotNull(entries[field])));

/** The dates in `range` that have a stored record, oldest first. */
export async function listDiaryDays(db: Database, range: DayRange): Promise<DiaryDay[]> {
  const [entryRows, skipRows] = await Promise.all([
    db
      .select(entryColumns)
      .from(entries)
      .where(between(entries.date, range.start, range.end)),
    db
      .select({ date: skipDays.date })
      .from(skipDays)
      .where(between(skipDays.date, range.start, range.end)),
  ]);
  const skipDates = skipRows.map((row) => row.date);
  return groupDiaryDays(entryRows, skipDates);
}

export async function getDiaryDay(db: Database, date: Day): Promise<DiaryDay> {
  const [diaryDay] = await listDiaryDays(db, { start: date, end: date });
  return diaryDay ?? createEmptyDiaryDay(date);
}

/** The daily values of each date in `range` that holds anything, oldest first. */
export async function listDaySummaries(db: Database, range: DayRange): Promise<DaySummary[]> {
  return summarizeDays(await listDiaryDays(db, range));
}

/** The earliest date with a rating or a SkipDay. */
export async function getFirstDiaryDate(db: Database): Promise<Day | null> {
  const rows = await Promise.all([
    db
      .select({ date: entries.date })
      .from(entries)
      .where(hasRatingCondition)
      .orderBy(entries.date)
      .limit(1)
      .get(),
    db.select({ date: skipDays.date }).from(skipDays).orderBy(skipDays.date).limit(1).get(),
  ]);
  const dates = dropMissing(rows).map((row) => row.date);
  return dates.sort()[0] ?? null;
}

/** Upserts the entries of `diaryDays` and sets or removes their SkipDays. Existing entries keep their id. */
export async function saveDiaryDays(
  db: Database,
  diaryDays: readonly DiaryDay[],
  createId: () => string,
): Promise<void> {
  for (const batch of splitIntoBatches(diaryDays.flatMap(listDayEntries))) {
    await db
      .insert(entries)
      .values(batch.map((entry) => ({ ...entry, id: createId() })))
      .onConflictDoUpdate({ target: [entries.date, entries.slot], set: entryAssignments });
  }
  for (const batch of splitIntoBatches(diaryDays.map((diaryDay) => diaryDay.date))) {
    await db.delete(skipDays).where(inArray(skipDays.date, batch));
  }
  for (const batch of splitIntoBatches(diaryDays.filter((diaryDay) => diaryDay.tooUnwell))) {
    await db.insert(skipDays).values(batch.map(({ date }) => ({ date, reason: 'tooUnwell' as const })));
  }
}
