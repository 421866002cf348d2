import type { Day } from '../calendar/day';
import { computeMax, computeMean, dropMissing } from '../statistics/descriptive';
import { getSlotValue, listDayEntries, type DiaryDay } from './diaryDay';
import { hasRating, isEntryEmpty } from './entry';
import type { Symptom } from './ratings';
import { normalizeRegions, type Region } from './regions';

/** The daily values of one date. Null means unknown, never zero. */
export interface DaySummary {
  date: Day;
  /** Whether the date has at least one rating. */
  isLogged: boolean;
  tooUnwell: boolean;
  badDay: boolean;
  /** Whether any of the date's values was filled in by Bad day. */
  hasFilledValues: boolean;
  pain: number | null;
  fatigue: number | null;
  fog: number | null;
  /** The highest single pain rating of the date. */
  peakPain: number | null;
  sleepQuality: number | null;
  sleepHours: number | null;
  regions: Region[];
  regionCount: number | null;
  tags: string[];
  notes: string[];
}

export function summarizeDay(diaryDay: DiaryDay): DaySummary {
  const entries = listDayEntries(diaryDay);
  const listRatings = (symptom: Symptom): number[] => dropMissing(entries.map((entry) => entry[symptom]));
  const painRatings = listRatings('pain');
  const regions = normalizeRegions(entries.flatMap((entry) => entry.regions));
  return {
    date: diaryDay.date,
    isLogged: entries.some(hasRating),
    tooUnwell: diaryDay.tooUnwell,
    badDay: entries.some((entry) => entry.badDay),
    hasFilledValues: entries.some((entry) => entry.filled.length > 0),
    pain: computeMean(painRatings),
    fatigue: computeMean(listRatings('fatigue')),
    fog: computeMean(listRatings('fog')),
    peakPain: computeMax(painRatings),
    sleepQuality: getSlotValue(diaryDay, 'morning', 'sleepQuality'),
    sleepHours: getSlotValue(diaryDay, 'morning', 'sleepHours'),
    regions,
    regionCount: regions.length > 0 ? regions.length : null,
    tags: [...new Set(entries.flatMap((entry) => entry.tags))],
    notes: dropMissing(entries.map((entry) => entry.note)),
  };
}

/** Summarizes each of `diaryDays` that holds anything other than tombstones, in the same order. */
export function summarizeDays(diaryDays: readonly DiaryDay[]): DaySummary[] {
  return diaryDays
    .filter((diaryDay) => diaryDay.tooUnwell || !listDayEntries(diaryDay).every(isEntryEmpty))
    .map(summarizeDay);
}
