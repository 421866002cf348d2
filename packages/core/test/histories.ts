import { addDays } from '../src/calendar/day';
import { summarizeDay, type DaySummary } from '../src/diary/daySummary';
import { createEmptyDiaryDay } from '../src/diary/diaryDay';
import { RATING_FIELDS } from '../src/diary/ratings';
import type { History } from '../src/insights/history';
import { createEmptyBodySignal, type BodySignal } from '../src/signals/bodySignal';

export type DayValues = Partial<DaySummary> & { signal?: Partial<BodySignal>; swingHpa?: number };

/** Day 1 is 1 January 2026. */
export function getDate(dayNumber: number) {
  return addDays('2026-01-01', dayNumber - 1);
}

export function createDays(dayCount: number, getValues: (index: number) => DayValues) {
  return Array.from({ length: dayCount }, (_, index) => getValues(index));
}

/** A History of consecutive `days` from day 1. The last of them is `today`. */
export function createHistory(days: readonly DayValues[]): History & { today: string } {
  const datedDays = days.map((day, index) => ({ ...day, date: getDate(index + 1) }));
  return {
    summaries: datedDays.map(({ signal: _signal, swingHpa: _swingHpa, ...day }) => ({
      ...summarizeDay(createEmptyDiaryDay(day.date)),
      isLogged: RATING_FIELDS.some((field) => typeof day[field] === 'number'),
      peakPain: day.pain ?? null,
      ...day,
    })),
    signals: datedDays.flatMap(({ date, signal }) =>
      signal ? { ...createEmptyBodySignal(date), ...signal } : [],
    ),
    pressureSwings: datedDays.flatMap(({ date, swingHpa }) =>
      swingHpa === undefined ? [] : { date, swingHpa },
    ),
    today: getDate(days.length),
  };
}

/** A fixed pseudo-random value in [0, 1). Each `stream` is an unrelated sequence. */
export function getNoise(index: number, stream = 0) {
  const value = Math.sin(index * 12.9898 + stream * 78.233 + 1) * 43758.5453;
  return value - Math.floor(value);
}
