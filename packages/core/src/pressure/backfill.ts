import { countDaysBetween, getRangeBefore, listDays, type Day, type DayRange } from '../calendar/day';
import type { Instant } from '../calendar/wallClock';
import { MAX_BACKFILL_DAY_COUNT, type DailyPressure, type PressureDay } from './pressureDay';

// When the location's date is ahead of the device's, the device's today is the location's yesterday.
const MIN_BACKFILL_DAY_COUNT = 1;

/** The past days that the weather provider can still supply. */
export function getBackfillRange(today: Day): DayRange {
  return getRangeBefore(today, MAX_BACKFILL_DAY_COUNT);
}

/** The number of past days to request: back to the oldest date since `firstDiaryDate` with no final swing. */
export function countBackfillDays(
  storedDays: readonly PressureDay[],
  firstDiaryDate: Day | null,
  today: Day,
): number {
  if (firstDiaryDate === null) return MIN_BACKFILL_DAY_COUNT;
  const finalDays = storedDays.filter((day) => day.forecastLocationKey === null);
  const finalDates = new Set(finalDays.map((day) => day.date));
  const oldestMissingDate = listDays(getBackfillRange(today)).find(
    (date) => date >= firstDiaryDate && !finalDates.has(date),
  );
  return oldestMissingDate === undefined
    ? MIN_BACKFILL_DAY_COUNT
    : countDaysBetween(oldestMissingDate, today);
}

interface PressureFetch {
  days: readonly DailyPressure[];
  locationKey: string;
  fetchedAt: Instant;
}

/**
 * The rows to upsert after a fetch. A past day may fill a gap or replace the same location's forecast.
 * It never replaces a final value, nor a value from the location that was set on that day.
 */
export function selectDaysToSave(
  storedDays: readonly PressureDay[],
  { days, locationKey, fetchedAt }: PressureFetch,
  today: Day,
): PressureDay[] {
  const retainedDays = storedDays.filter(
    (day) => day.date < today && day.forecastLocationKey !== locationKey,
  );
  const retainedDates = new Set(retainedDays.map((day) => day.date));
  return days
    .filter((day) => !retainedDates.has(day.date))
    .map((day) => ({ ...day, fetchedAt, forecastLocationKey: day.date < today ? null : locationKey }));
}
