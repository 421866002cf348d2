import { listDays, type Day, type DayRange } from '../calendar/day';
import type { DaySummary } from '../diary/daySummary';
import type { PressureDay } from '../pressure/pressureDay';
import type { BodySignal } from '../signals/bodySignal';

/** The stored facts that insights are derived from. Each list is oldest first and may omit dates. */
export interface History {
  summaries: readonly DaySummary[];
  signals: readonly BodySignal[];
  pressureSwings: readonly Pick<PressureDay, 'date' | 'swingHpa'>[];
}

export interface HistoryDay {
  date: Day;
  summary: DaySummary | null;
  signal: BodySignal | null;
  swingHpa: number | null;
}

/** The item of each of `dates`, or null where `items` has none. */
export function alignToDates<Item extends { date: Day }>(
  items: readonly Item[],
  dates: readonly Day[],
): (Item | null)[] {
  const itemsByDate = new Map(items.map((item) => [item.date, item]));
  return dates.map((date) => itemsByDate.get(date) ?? null);
}

/** One item for every date of `range`, so that adjacent items are adjacent days. */
export function listHistoryDays(history: History, range: DayRange): HistoryDay[] {
  const dates = listDays(range);
  const summaries = alignToDates(history.summaries, dates);
  const signals = alignToDates(history.signals, dates);
  const pressureSwings = alignToDates(history.pressureSwings, dates);
  return dates.map((date, index) => ({
    date,
    summary: summaries[index] ?? null,
    signal: signals[index] ?? null,
    swingHpa: pressureSwings[index]?.swingHpa ?? null,
  }));
}
