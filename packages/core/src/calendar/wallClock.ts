import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import type { Day } from './day';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A 24-hour wall-clock time as `HH:mm`. String order is chronological order. */
export type TimeOfDay = string;

/** A local calendar date and time, with no time zone. */
export interface WallClock {
  date: Day;
  time: TimeOfDay;
}

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MINUTES_PER_DAY = 1440;

/** `utcOffsetMinutes` is positive east of Greenwich, and defaults to the device's offset at `instant`. */
export function toWallClock(
  instant: Instant,
  utcOffsetMinutes: number = -new Date(instant).getTimezoneOffset(),
): WallClock {
  const isoText = new Date(instant + utcOffsetMinutes * MS_PER_MINUTE).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/**
 * Resolves a wall-clock time in the device's time zone. A time that DST skips moves forward by the
 * length of the gap, and a time that DST repeats resolves to its first occurrence.
 */
export function toInstant({ date, time }: WallClock): Instant {
  return parseISO(`${date}T${time}`).getTime();
}

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Wraps past midnight. */
export function fromMinuteOfDay(minuteOfDay: number): TimeOfDay {
  return toWallClock(minuteOfDay * MS_PER_MINUTE, 0).time;
}
