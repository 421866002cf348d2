import { addDays, type Day } from './day';
import {
  fromMinuteOfDay,
  MINUTES_PER_DAY,
  toInstant,
  toMinuteOfDay,
  toWallClock,
  type Instant,
  type TimeOfDay,
  type WallClock,
} from './wallClock';

export const SLOTS = ['morning', 'evening'] as const;
export type Slot = (typeof SLOTS)[number];

/** Identifies one Entry. */
export interface EntryKey {
  date: Day;
  slot: Slot;
}

export interface LogTimes {
  morningTime: TimeOfDay;
  eveningTime: TimeOfDay;
}

/** A diary day runs from 04:00 to 03:59, so a log after midnight belongs to the previous evening. */
export const DIARY_DAY_START: TimeOfDay = '04:00';

function toMinuteOfDiaryDay(time: TimeOfDay): number {
  return (toMinuteOfDay(time) - toMinuteOfDay(DIARY_DAY_START) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function toDiaryDate({ date, time }: WallClock): Day {
  return time < DIARY_DAY_START ? addDays(date, -1) : date;
}

/** The diary date at `instant` in the device's time zone. */
export function getDiaryDate(instant: Instant): Day {
  return toDiaryDate(toWallClock(instant));
}

export function getDiaryDayStart(date: Day): Instant {
  return toInstant({ date, time: DIARY_DAY_START });
}

export function areLogTimesOrdered({ morningTime, eveningTime }: LogTimes): boolean {
  return toMinuteOfDiaryDay(morningTime) < toMinuteOfDiaryDay(eveningTime);
}

/** The midpoint of the two log times, rounded up to a whole minute. */
export function getEveningStart({ morningTime, eveningTime }: LogTimes): TimeOfDay {
  const midpoint = Math.ceil((toMinuteOfDiaryDay(morningTime) + toMinuteOfDiaryDay(eveningTime)) / 2);
  return fromMinuteOfDay(midpoint + toMinuteOfDay(DIARY_DAY_START));
}

/** The Entry that receives a tap made at `wallClock`. */
export function getEntryKey(wallClock: WallClock, logTimes: LogTimes): EntryKey {
  const isMorning = toMinuteOfDiaryDay(wallClock.time) < toMinuteOfDiaryDay(getEveningStart(logTimes));
  return { date: toDiaryDate(wallClock), slot: isMorning ? 'morning' : 'evening' };
}

export function isSameEntryKey(left: EntryKey, right: EntryKey): boolean {
  return left.date === right.date && left.slot === right.slot;
}
