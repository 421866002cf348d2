import { countDaysBetween, getWeekday } from '../calendar/day';
import { DAYS_PER_WEEK } from '../calendar/month';
import { toWallClock, type Instant } from '../calendar/wallClock';
import type { CoursePeriod } from '../medications/courses';
import { iterateUpcomingDoses, type Dose } from '../medications/doses';
import type { DoseLog } from '../medications/medication';
import type { Schedule } from '../medications/schedule';
import { getNextFiring, type RepeatingTrigger } from './notificationRequest';
import { createDatedDoseId, createRepeatingDoseId } from './requestId';

/** A repeating trigger has no end date, so a course that ends sooner than this uses dated requests. */
const MIN_REPEATING_DAYS = 60;

/** One request. `dose` is its first firing, and its only one when `repeatingTrigger` is null. */
export interface DoseReminder {
  id: string;
  dose: Dose;
  repeatingTrigger: RepeatingTrigger | null;
}

/** The repeating triggers that include `dose` and match `schedule`, the widest first. */
function listCandidateTriggers(schedule: Schedule, { date, time }: Dose): RepeatingTrigger[] {
  const daily: RepeatingTrigger = { kind: 'daily', time };
  const weekly: RepeatingTrigger = { kind: 'weekly', weekday: getWeekday(date), time };
  switch (schedule.type) {
    case 'timesDaily':
      return [daily, weekly];
    case 'weekdays':
      return schedule.weekdays.length === DAYS_PER_WEEK ? [daily, weekly] : [weekly];
    case 'everyNDays':
      if (schedule.intervalDays === 1) return [daily, weekly];
      return schedule.intervalDays === DAYS_PER_WEEK ? [weekly] : [];
    case 'asNeeded':
      return [];
  }
}

/** Whether `trigger` would fire neither before `period` starts nor for a dose that is already logged. */
function isTriggerValid(
  trigger: RepeatingTrigger,
  period: CoursePeriod,
  logs: readonly DoseLog[],
  now: Instant,
): boolean {
  const firstDate = getNextFiring(trigger, now).date;
  const firesForLoggedDose = logs.some(
    ({ date, scheduledTime }) =>
      scheduledTime === trigger.time &&
      date >= firstDate &&
      (trigger.kind === 'daily' || getWeekday(date) === trigger.weekday),
  );
  return firstDate >= period.startDate && !firesForLoggedDose;
}

/** The first `maxCount` requests that cover the upcoming doses of `period`, soonest first. */
export function listDoseReminders(
  period: CoursePeriod,
  logs: readonly DoseLog[],
  now: Instant,
  maxCount: number,
): DoseReminder[] {
  const { schedule, lastDate } = period;
  const canRepeat =
    lastDate === null || countDaysBetween(toWallClock(now).date, lastDate) >= MIN_REPEATING_DAYS;

  const reminders = new Map<string, DoseReminder>();
  let lastAddedDate = period.startDate;
  for (const dose of iterateUpcomingDoses(period, logs, now)) {
    const candidates = canRepeat ? listCandidateTriggers(schedule, dose) : [];
    const trigger = candidates.find((candidate) => isTriggerValid(candidate, period, logs, now));
    const id = trigger ? createRepeatingDoseId(dose.medicationId, trigger) : createDatedDoseId(dose);
    if (!reminders.has(id)) {
      reminders.set(id, { id, dose, repeatingTrigger: trigger ?? null });
      lastAddedDate = dose.date;
    }
    // After a full week with no new request, repeating triggers cover every later dose.
    if (reminders.size === maxCount || countDaysBetween(lastAddedDate, dose.date) > DAYS_PER_WEEK) break;
  }
  return [...reminders.values()];
}
