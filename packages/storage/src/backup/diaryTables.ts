import { computeSum } from '@quiltday/core/statistics/descriptive';
import { createProgressCounter, type ProgressListener } from '@quiltday/core/transfer/progress';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { splitIntoBatches } from '../batches';
import { deleteDiaryRows } from '../queries/erase';
import type { Database } from '../store';
import { DIARY_TABLE_NAMES, DIARY_TABLES } from '../tableClasses';
import type { DiaryTableRows } from './tableFormats';

export async function readDiaryTables(db: Database): Promise<DiaryTableRows> {
  const tables: Record<string, unknown[]> = {};
  for (const name of DIARY_TABLE_NAMES) tables[name] = await db.select().from(DIARY_TABLES[name]);
  return tables as DiaryTableRows;
}

/** Call inside a transaction. */
export async function replaceDiaryTables(
  db: Database,
  tables: DiaryTableRows,
  onProgress?: ProgressListener,
): Promise<void> {
  const rowCount = computeSum(DIARY_TABLE_NAMES.map((name) => tables[name].length));
  const addProgress = createProgressCounter(rowCount, onProgress);

  await deleteDiaryRows(db);
  for (const name of DIARY_TABLE_NAMES) {
    const table: SQLiteTable = DIARY_TABLES[name];
    for (const batch of splitIntoBatches<Record<string, unknown>>(tables[name])) {
      await db.insert(table).values(batch);
      addProgress(batch.length);
    }
  }
}
