import { createEmptyDiaryDay, isDayLogged, listDayEntries, type DiaryDay } from '../diary/diaryDay';
import {
  createEmptyBodySignal,
  mergeBodySignal,
  SIGNAL_FIELDS,
  type BodySignal,
} from '../signals/bodySignal';
import type { DiaryRecords } from './diaryRecords';
import { mergeDiaryDay } from './mergeDiaryDay';

export interface ImportPlan {
  /** The merged records of only those dates that the import changes. */
  changes: DiaryRecords;
  /** Dates that become logged days. */
  newDayCount: number;
  /** The tags that the import adds to any date. */
  addedTags: string[];
}

function listTags(diaryDay: DiaryDay): string[] {
  return listDayEntries(diaryDay).flatMap((entry) => entry.tags);
}

function listSignalChanges(
  storedSignals: readonly BodySignal[],
  importedSignals: readonly BodySignal[],
): BodySignal[] {
  const storedByDate = new Map(storedSignals.map((signal) => [signal.date, signal]));
  return importedSignals.flatMap((imported) => {
    const stored = storedByDate.get(imported.date) ?? createEmptyBodySignal(imported.date);
    // The second argument takes precedence.
    const merged = mergeBodySignal(imported, stored);
    return SIGNAL_FIELDS.some((field) => merged[field] !== stored[field]) ? [merged] : [];
  });
}

/** Stored values win field by field, so a plan for the same file is empty once it has been applied. */
export function planImport(stored: DiaryRecords, imported: DiaryRecords): ImportPlan {
  const storedDays = new Map(stored.diaryDays.map((diaryDay) => [diaryDay.date, diaryDay]));
  const diaryDays: DiaryDay[] = [];
  const addedTags = new Set<string>();
  let newDayCount = 0;

  for (const importedDay of imported.diaryDays) {
    const storedDay = storedDays.get(importedDay.date) ?? createEmptyDiaryDay(importedDay.date);
    const mergedDay = mergeDiaryDay(storedDay, importedDay);
    if (JSON.stringify(mergedDay) === JSON.stringify(storedDay)) continue;

    diaryDays.push(mergedDay);
    if (isDayLogged(mergedDay) && !isDayLogged(storedDay)) newDayCount += 1;
    const storedTags = new Set(listTags(storedDay));
    for (const tag of listTags(mergedDay)) {
      if (!storedTags.has(tag)) addedTags.add(tag);
    }
  }

  const storedPressureDates = new Set(stored.pressureSwings.map(({ date }) => date));
  const changes = {
    diaryDays,
    signals: listSignalChanges(stored.signals, imported.signals),
    pressureSwings: imported.pressureSwings.filter(({ date }) => !storedPressureDates.has(date)),
  };
  return { changes, newDayCount, addedTags: [...addedTags] };
}
