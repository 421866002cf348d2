import type { Day } from '../calendar/day';
import type { DiaryDay } from '../diary/diaryDay';
import type { BodySignal } from '../signals/bodySignal';

export interface PressureSwing {
  date: Day;
  swingHpa: number;
}

/** Everything that the diary CSV holds. Each list is oldest first, with at most one item for a date. */
export interface DiaryRecords {
  diaryDays: DiaryDay[];
  signals: BodySignal[];
  pressureSwings: PressureSwing[];
}

export function countRecords({ diaryDays, signals, pressureSwings }: DiaryRecords): number {
  return diaryDays.length + signals.length + pressureSwings.length;
}

/** The distinct dates of `records`, oldest first. */
export function listRecordDates({ diaryDays, signals, pressureSwings }: DiaryRecords): Day[] {
  return [...new Set([...diaryDays, ...signals, ...pressureSwings].map(({ date }) => date))].sort();
}

export function removeRecordsAfter(records: DiaryRecords, lastDate: Day): DiaryRecords {
  const isKept = ({ date }: { date: Day }): boolean => date <= lastDate;
  return {
    diaryDays: records.diaryDays.filter(isKept),
    signals: records.signals.filter(isKept),
    pressureSwings: records.pressureSwings.filter(isKept),
  };
}
