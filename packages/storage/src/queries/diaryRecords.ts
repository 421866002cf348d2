import type { DayRange } from '@quiltday/core/calendar/day';
import { createSwingOnlyDay } from '@quiltday/core/pressure/pressureDay';
import { countRecords, type DiaryRecords } from '@quiltday/core/transfer/diaryRecords';
import { createProgressCounter, type ProgressListener } from '@quiltday/core/transfer/progress';
import { splitIntoBatches } from '../batches';
import type { Database } from '../store';
import { listDiaryDays, saveDiaryDays } from './diary';
import { listPressureDays, savePressureDays } from './pressure';
import { listBodySignals, saveBodySignals } from './signals';

export async function listDiaryRecords(db: Database, range: DayRange): Promise<DiaryRecords> {
  return {
    diaryDays: await listDiaryDays(db, range),
    signals: await listBodySignals(db, range),
    pressureSwings: await listPressureDays(db, range),
  };
}

/** Upserts `records` by date. Call inside a transaction. */
export async function saveDiaryRecords(
  db: Database,
  records: DiaryRecords,
  createId: () => string,
  onProgress?: ProgressListener,
): Promise<void> {
  const addProgress = createProgressCounter(countRecords(records), onProgress);
  const pressureDays = records.pressureSwings.map(({ date, swingHpa }) => createSwingOnlyDay(date, swingHpa));

  for (const batch of splitIntoBatches(records.diaryDays)) {
    await saveDiaryDays(db, batch, createId);
    addProgress(batch.length);
  }
  for (const batch of splitIntoBatches(records.signals)) {
    await saveBodySignals(db, batch);
    addProgress(batch.length);
  }
  for (const batch of splitIntoBatches(pressureDays)) {
    await savePressureDays(db, batch);
    addProgress(batch.length);
  }
}
