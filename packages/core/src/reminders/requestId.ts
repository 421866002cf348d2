import { addDays, daySchema, getWeekday, type Day } from '../calendar/day';
import type { Slot } from '../calendar/diaryTime';
import { DAYS_PER_WEEK } from '../calendar/month';
import { MS_PER_HOUR, timeOfDaySchema, toWallClock, type TimeOfDay } from '../calendar/wallClock';
import type { DoseKey } from '../medications/doses';
import type { DeliveredNotification, RepeatingTrigger } from './notificationRequest';

export const RENEWAL_NOTICE_ID = 'reminders:renew';
export const SAVE_FAILURE_NOTICE_ID = 'reminders:saveFailed';

/** `dose:<medicationId>:<YYYY-MM-DD | daily | weekly-N>:<HH:mm>` */
const DOSE_ID_PATTERN = /^dose:([\w-]+):([\w-]+):(\d\d:\d\d)$/;
const WEEKLY_PATTERN = /^weekly-([0-6])$/;

/** Android keeps an alarm's instant across a time zone change, so a delivery can be early as well as late. */
const MAX_EARLY_DELIVERY_MS = 12 * MS_PER_HOUR;

export function createDatedDoseId({ medicationId, date, time }: DoseKey): string {
  return `dose:${medicationId}:${date}:${time}`;
}

export function createRepeatingDoseId(medicationId: string, trigger: RepeatingTrigger): string {
  const recurrence = trigger.kind === 'daily' ? 'daily' : `weekly-${trigger.weekday}`;
  return `dose:${medicationId}:${recurrence}:${trigger.time}`;
}

export function createCheckInId(slot: Slot): string {
  return `checkIn:${slot}`;
}

/** Whether the reminder planner owns `requestId`. Other modules schedule under their own prefixes. */
export function isReminderId(requestId: string): boolean {
  return requestId === RENEWAL_NOTICE_ID || /^(dose|checkIn):/.test(requestId);
}

/** The date of the occurrence of `time` that is nearest to `deliveredAt`. */
function getNearestDate(time: TimeOfDay, deliveredAt: number, utcOffsetMinutes: number | undefined): Day {
  const latest = toWallClock(deliveredAt + MAX_EARLY_DELIVERY_MS, utcOffsetMinutes);
  return time < latest.time ? latest.date : addDays(latest.date, -1);
}

/**
 * The dose that a notification was delivered for, or null when `requestId` is not a dose reminder.
 * A repeating request carries no date, so its date is derived from `deliveredAt`.
 */
export function resolveDoseKey(
  { requestId, deliveredAt }: DeliveredNotification,
  utcOffsetMinutes?: number,
): DoseKey | null {
  const [, medicationId, recurrence, time] = DOSE_ID_PATTERN.exec(requestId) ?? [];
  if (!medicationId || !recurrence || !time || !timeOfDaySchema.safeParse(time).success) return null;

  const nearestDate = getNearestDate(time, deliveredAt, utcOffsetMinutes);
  if (recurrence === 'daily') return { medicationId, date: nearestDate, time };

  const weekday = WEEKLY_PATTERN.exec(recurrence)?.[1];
  if (weekday !== undefined) {
    const daysLate = (getWeekday(nearestDate) - Number(weekday) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    return { medicationId, date: addDays(nearestDate, -daysLate), time };
  }
  return daySchema.safeParse(recurrence).success ? { medicationId, date: recurrence, time } : null;
}
