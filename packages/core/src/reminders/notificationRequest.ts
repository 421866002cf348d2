import { addDays, getWeekday } from '../calendar/day';
import { DAYS_PER_WEEK } from '../calendar/month';
import { toInstant, toWallClock, type Instant, type TimeOfDay, type WallClock } from '../calendar/wallClock';

export const DOSE_CATEGORY = 'dose';
export const DOSE_ACTIONS = ['taken', 'skip'] as const;
export type DoseAction = (typeof DOSE_ACTIONS)[number];

export const DOSE_ACTION_LABELS: Record<DoseAction, string> = { taken: 'Taken', skip: 'Skip' };

/** Follows the wall clock. `weekday` is 0 for Sunday. */
export type RepeatingTrigger =
  { kind: 'daily'; time: TimeOfDay } | { kind: 'weekly'; weekday: number; time: TimeOfDay };

export type NotificationTrigger = { kind: 'immediate' } | { kind: 'date'; at: Instant } | RepeatingTrigger;

export interface NotificationRequest {
  id: string;
  title: string;
  body: string;
  trigger: NotificationTrigger;
  /** Adds the Taken and Skip buttons. */
  category?: typeof DOSE_CATEGORY;
}

export interface ScheduledNotification {
  id: string;
  /** The request's `getRequestFingerprint`, or null when the platform needs it to be scheduled again. */
  fingerprint: string | null;
}

export interface DeliveredNotification {
  requestId: string;
  deliveredAt: Instant;
}

/** A press of Taken or Skip. */
export interface DoseResponse extends DeliveredNotification {
  action: DoseAction;
  tappedAt: Instant;
  /** The offset at `tappedAt`, positive east of Greenwich. */
  utcOffsetMinutes: number;
}

/** Equal for two requests with the same content and trigger. */
export function getRequestFingerprint({ title, body, category, trigger }: NotificationRequest): string {
  return JSON.stringify([title, body, category, trigger]);
}

/** The first firing of `trigger` that is strictly later than `after`, in the device's time zone. */
export function getNextFiring(trigger: RepeatingTrigger, after: Instant): WallClock {
  const { date } = toWallClock(after);
  const isWeekly = trigger.kind === 'weekly';
  const dayOffset = isWeekly ? (trigger.weekday - getWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK : 0;
  const firing = { date: addDays(date, dayOffset), time: trigger.time };
  if (toInstant(firing) > after) return firing;
  return { date: addDays(firing.date, isWeekly ? DAYS_PER_WEEK : 1), time: trigger.time };
}
