import { z } from 'zod';
import {
  daySchema,
  fromDayIndex,
  getWeekday,
  toDayIndex,
  weekdaySchema,
  type Day,
  type DayRange,
} from '../calendar/day';
import { DAYS_PER_WEEK } from '../calendar/month';
import { timeOfDaySchema, type TimeOfDay } from '../calendar/wallClock';

export const SCHEDULE_TYPES = ['timesDaily', 'weekdays', 'everyNDays', 'asNeeded'] as const;
export type ScheduleType = (typeof SCHEDULE_TYPES)[number];

export const MAX_TIMES_PER_DAY = 12;
export const MAX_INTERVAL_DAYS = 365;
export const MAX_GAP_HOURS = 168;
export const MAX_DAILY_LIMIT = 48;

function isStrictlyAscending(values: readonly (string | number)[]): boolean {
  return values.every((value, index) => {
    const previousValue = values[index - 1];
    return previousValue === undefined || previousValue < value;
  });
}

const timesSchema = z
  .array(timeOfDaySchema)
  .min(1)
  .max(MAX_TIMES_PER_DAY)
  .refine(isStrictlyAscending, 'times must be strictly ascending');

export const scheduleSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('timesDaily'), times: timesSchema }),
  z.strictObject({
    type: z.literal('weekdays'),
    times: timesSchema,
    weekdays: z
      .array(weekdaySchema)
      .min(1)
      .refine(isStrictlyAscending, 'weekdays must be strictly ascending'),
  }),
  z.strictObject({
    type: z.literal('everyNDays'),
    times: timesSchema,
    intervalDays: z.int().min(1).max(MAX_INTERVAL_DAYS),
    /** The date that the interval counts from. It precedes the course's start after a dose change. */
    anchorDate: daySchema,
  }),
  z.strictObject({
    type: z.literal('asNeeded'),
    minGapHours: z.number().positive().max(MAX_GAP_HOURS).nullable(),
    /** The maximum number of doses in any 24 hours. */
    dailyLimit: z.int().min(1).max(MAX_DAILY_LIMIT).nullable(),
  }),
]);

export type Schedule = z.infer<typeof scheduleSchema>;
export type AsNeededSchedule = Extract<Schedule, { type: 'asNeeded' }>;

export function getScheduleTimes(schedule: Schedule): TimeOfDay[] {
  return schedule.type === 'asNeeded' ? [] : schedule.times;
}

const EPOCH_WEEKDAY = getWeekday(fromDayIndex(0));

function hasDosesOnDayIndex(schedule: Schedule, dayIndex: number): boolean {
  switch (schedule.type) {
    case 'timesDaily':
      return true;
    case 'weekdays':
      return schedule.weekdays.includes((dayIndex + EPOCH_WEEKDAY) % DAYS_PER_WEEK);
    case 'everyNDays':
      return (dayIndex - toDayIndex(schedule.anchorDate)) % schedule.intervalDays === 0;
    case 'asNeeded':
      return false;
  }
}

export function hasDosesOn(schedule: Schedule, date: Day): boolean {
  return hasDosesOnDayIndex(schedule, toDayIndex(date));
}

/** Yields the calendar dates with doses from `start` to `end`. The sequence is infinite when `end` is null. */
export function* iterateDoseDates(schedule: Schedule, start: Day, end: Day | null): Generator<Day> {
  if (schedule.type === 'asNeeded') return;
  const endIndex = end === null ? Infinity : toDayIndex(end);
  const stepAfterDose = schedule.type === 'everyNDays' ? schedule.intervalDays : 1;
  let dayIndex = toDayIndex(start);
  while (dayIndex <= endIndex) {
    const hasDoses = hasDosesOnDayIndex(schedule, dayIndex);
    if (hasDoses) yield fromDayIndex(dayIndex);
    dayIndex += hasDoses ? stepAfterDose : 1;
  }
}

export function listDoseDates(schedule: Schedule, range: DayRange): Day[] {
  return [...iterateDoseDates(schedule, range.start, range.end)];
}
