import { addDays, getWeekday, listDays, type Day, type DayRange, type Month } from './day';

export const DAYS_PER_WEEK = 7;

export function toMonth(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, monthCount: number): Month {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return toMonth(date.toISOString());
}

export function getMonthRange(month: Month): DayRange {
  return { start: `${month}-01`, end: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Rows of seven cells that start on `firstWeekday` (0 is Sunday). Cells outside `month` are null. */
export function listMonthWeeks(month: Month, firstWeekday: number): (Day | null)[][] {
  const range = getMonthRange(month);
  const days = listDays(range);
  const leadingCount = (getWeekday(range.start) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCount + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, rowIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, columnIndex) => days[rowIndex * DAYS_PER_WEEK + columnIndex - leadingCount] ?? null,
    ),
  );
}
