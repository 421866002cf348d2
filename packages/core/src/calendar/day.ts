import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type Day = string;

/** A calendar month as `YYYY-MM`. */
export type Month = string;

/** Inclusive at both ends. */
export interface DayRange {
  start: Day;
  end: Day;
}

export const daySchema = z.iso.date();

/** 0 is Sunday and 6 is Saturday. */
export const weekdaySchema = z.int().min(0).max(6);

/** The start of a range that has no lower bound. */
export const EARLIEST_DAY: Day = '0001-01-01';

export const MS_PER_DAY = 86_400_000;

/** Days since 1970-01-01. UTC arithmetic makes the result independent of time zone and DST. */
export function toDayIndex(day: Day): number {
  return Date.parse(day) / MS_PER_DAY;
}

export function fromDayIndex(dayIndex: number): Day {
  return new Date(dayIndex * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(day: Day, dayCount: number): Day {
  return fromDayIndex(toDayIndex(day) + dayCount);
}

/** Positive when `end` is later than `start`. */
export function countDaysBetween(start: Day, end: Day): number {
  return toDayIndex(end) - toDayIndex(start);
}

export function countDays(range: DayRange): number {
  return Math.max(0, countDaysBetween(range.start, range.end) + 1);
}

export function listDays(range: DayRange): Day[] {
  const startIndex = toDayIndex(range.start);
  return Array.from({ length: countDays(range) }, (_, offset) => fromDayIndex(startIndex + offset));
}

/** The range of `dayCount` days whose last day is `end`. */
export function getRangeEndingOn(end: Day, dayCount: number): DayRange {
  return { start: addDays(end, 1 - dayCount), end };
}

/** The range of `dayCount` days whose first day is `start`. */
export function getRangeStartingOn(start: Day, dayCount: number): DayRange {
  return { start, end: addDays(start, dayCount - 1) };
}

/** The `dayCount` days that precede `day`. */
export function getRangeBefore(day: Day, dayCount: number): DayRange {
  return getRangeEndingOn(addDays(day, -1), dayCount);
}

/** Sorts oldest first. */
export function compareDays(left: Day, right: Day): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function isInRange(day: Day, range: DayRange): boolean {
  return range.start <= day && day <= range.end;
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(day: Day): number {
  return new Date(day).getUTCDay();
}
