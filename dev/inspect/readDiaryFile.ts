import type { Day } from '@quiltday/core/calendar/day';
import { summarizeDays, type DaySummary } from '@quiltday/core/diary/daySummary';
import { preferencesSchema } from '@quiltday/core/settings/settings';
import type { BodySignal } from '@quiltday/core/signals/bodySignal';
import { buildDiaryRecords } from '@quiltday/core/transfer/buildDiaryRecords';
import type { PressureSwing } from '@quiltday/core/transfer/diaryRecords';
import { readImportFile } from '@quiltday/core/transfer/readImportFile';
import { getDefaultChoices } from '@quiltday/core/transfer/trackerChoices';

/** Each list is oldest first. */
export interface DiaryFile {
  summaries: DaySummary[];
  signals: BodySignal[];
  pressureSwings: PressureSwing[];
  lastDate: Day;
}

/** Reads with the default settings and choices. Throws the app's message where it would refuse or ask. */
export function readDiaryFile(fileText: string): DiaryFile {
  const file = readImportFile(fileText, { logTimes: preferencesSchema.parse({}) });
  if (file.kind !== 'content') throw new Error(file.message);

  const { diaryDays, signals, pressureSwings } = buildDiaryRecords(file, getDefaultChoices(file), Date.now());
  return { summaries: summarizeDays(diaryDays), signals, pressureSwings, lastDate: file.lastDate };
}
