import { EARLIEST_DAY, type DayRange } from '@quiltday/core/calendar/day';
import { toWallClock } from '@quiltday/core/calendar/wallClock';
import { writeDiaryCsv } from '@quiltday/core/transfer/writeDiaryCsv';
import { listDiaryRecords } from '@quiltday/storage/queries/diaryRecords';
import type { FileContext } from './pickTextFile';

// The range does not end today, because after westward travel an Entry can be dated tomorrow.
const ALL_DATES: DayRange = { start: EARLIEST_DAY, end: '9999-12-31' };

/** Opens the share sheet with the whole diary as CSV, on every tier. */
export async function exportDiaryCsv({ store, clock, files }: FileContext): Promise<void> {
  const today = toWallClock(clock.getTime()).date;
  const records = await store.read((db) => listDiaryRecords(db, ALL_DATES));
  const pastSwings = records.pressureSwings.filter(({ date }) => date <= today);
  const text = writeDiaryCsv({ ...records, pressureSwings: pastSwings });
  await files.shareText({ baseName: `quiltday-diary-${today}`, type: 'csv', text });
}
