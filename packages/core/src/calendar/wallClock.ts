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

const MAX_UTC_OFFSET_MINUTES = 18 * 60;

export const utcOffsetMinutesSchema = z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES);

/** The device's UTC offset at `instant`, positive east of Greenwich. */
export function getUtcOffsetMinutes(instant: Instant): number {
  // Subtraction yields 0 in UTC, where negation would yield -0.
  return 0 - new Date(instant).getTimezoneOffset();
}

/** `utcOffsetMinutes` is positive east of Greenwich, and defaults to the device's offset at `instant`. */
export function toWallClock(
  instant: Instant,
  utcOffsetMinutes: number = getUtcOffsetMinutes(instant),
): WallClock {
  const isoText = new Date(instant + utcOffsetMinutes * MS_PER_MINUTE).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/**
 * Resolves a wall-clock time in the device's time zone. A time that DST skips moves forward by the
 * length of the gap, and a time that DST repeats resolves to its first occurrence.
 */
export function toInstant(wallClock: WallClock): Instant {
  return parseISO(toDateTimeKey(wallClock)).getTime();
}

/** Midnight at the start of `date`, in the device's time zone. */
export function getCalendarDayStart(date: Day): Instant {
  return toInstant({ date, time: '00:00' });
}

/** `YYYY-MM-DDTHH:mm`. String order is chronological order. */
export function toDateTimeKey({ date, time }: WallClock): string {
  return `${date}T${time}`;
}

export function compareWallClocks(left: WallClock, right: WallClock): number {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  if (left.time !== right.time) return left.time < right.time ? -1 : 1;
  return 0;
}

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Wraps past midnight. */
export function fromMinuteOfDay(minuteOfDay: number): TimeOfDay {
  return toWallClock(minuteOfDay * MS_PER_MINUTE, 0).time;
}
