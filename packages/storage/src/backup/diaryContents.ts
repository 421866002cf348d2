import { hasRating } from '@quiltday/core/diary/entry';
import type { DiaryContents } from '@quiltday/core/transfer/restoreSummary';
import { hasRatingCondition } from '../queries/diary';
import { entries } from '../schema/diary';
import type { Database } from '../store';
import { DIARY_TABLE_NAMES, DIARY_TABLES } from '../tableClasses';
import type { DiaryTableRows } from './tableFormats';

export function getBackupContents(tables: DiaryTableRows): DiaryContents {
  const loggedDates = new Set(tables.entries.filter(hasRating).map(({ date }) => date));
  return {
    loggedDates: [...loggedDates].sort(),
    rowCounts: Object.fromEntries(DIARY_TABLE_NAMES.map((name) => [name, tables[name].length])),
  };
}

export async function getStoredContents(db: Database): Promise<DiaryContents> {
  const dateRows = await db
    .selectDistinct({ date: entries.date })
    .from(entries)
    .where(hasRatingCondition)
    .orderBy(entries.date);
  const rowCounts: Record<string, number> = {};
  for (const name of DIARY_TABLE_NAMES) rowCounts[name] = await db.$count(DIARY_TABLES[name]);
  return { loggedDates: dateRows.map(({ date }) => date), rowCounts };
}
