import { SLOTS } from '../calendar/diaryTime';
import { MS_PER_MINUTE, toInstant, type Instant } from '../calendar/wallClock';
import { listCoursePeriods, type CoursePeriod } from '../medications/courses';
import type { MedicationRecord } from '../medications/medication';
import { getScheduleTimes } from '../medications/schedule';
import type { Settings } from '../settings/settings';
import { listDoseReminders, type DoseReminder } from './doseReminders';
import { DOSE_CATEGORY, type NotificationRequest } from './notificationRequest';
import { CHECK_IN_CONTENT, getDoseContent, RENEWAL_NOTICE_CONTENT } from './reminderContent';
import { createCheckInId, RENEWAL_NOTICE_ID } from './requestId';

/** iOS silently discards pending requests beyond this count. A repeating request counts once. */
const IOS_PENDING_REQUEST_LIMIT = 64;
const INSIGHT_REQUEST_COUNT = 3;
const REMINDER_BUDGET = IOS_PENDING_REQUEST_LIMIT - INSIGHT_REQUEST_COUNT;

interface PlannedReminder extends DoseReminder {
  medicationName: string;
  period: CoursePeriod;
  firstFiringAt: Instant;
}

function listCheckInRequests(settings: Settings): NotificationRequest[] {
  if (!settings.checkInRemindersOn) return [];
  return SLOTS.map((slot) => ({
    id: createCheckInId(slot),
    ...CHECK_IN_CONTENT[slot],
    trigger: { kind: 'daily', time: slot === 'morning' ? settings.morningTime : settings.eveningTime },
  }));
}

function listPlannedReminders(record: MedicationRecord, now: Instant, maxCount: number): PlannedReminder[] {
  return listCoursePeriods(record.courses).flatMap((period) =>
    listDoseReminders(period, record.logs, now, maxCount).map((reminder) => ({
      ...reminder,
      medicationName: record.name,
      period,
      firstFiringAt: toInstant(reminder.dose),
    })),
  );
}

/** The instant after which a repeating request would outlive its course. Infinity for any other request. */
function getExpiryTime({ repeatingTrigger, period }: PlannedReminder): Instant {
  const lastTime = getScheduleTimes(period.schedule).at(-1);
  if (!repeatingTrigger || period.lastDate === null || lastTime === undefined) return Infinity;
  return toInstant({ date: period.lastDate, time: lastTime });
}

function createDoseRequest(reminder: PlannedReminder, settings: Settings): NotificationRequest {
  const isNameHidden = settings.hideMedicationNames || settings.appLockOn;
  return {
    id: reminder.id,
    ...getDoseContent(isNameHidden ? null : reminder.medicationName, reminder.dose),
    category: DOSE_CATEGORY,
    trigger: reminder.repeatingTrigger ?? { kind: 'date', at: reminder.firstFiringAt },
  };
}

function createRenewalNotice(validUntil: Instant): NotificationRequest {
  const trigger = { kind: 'date', at: validUntil + MS_PER_MINUTE } as const;
  return { id: RENEWAL_NOTICE_ID, ...RENEWAL_NOTICE_CONTENT, trigger };
}

/**
 * Every reminder request that should be pending at `now`: check-ins, then doses, soonest first. A plan
 * that cannot stay correct indefinitely ends with a notice to open the app. The logs of `records` must
 * include every dose that was logged ahead of its time.
 */
export function planReminders(
  records: readonly MedicationRecord[],
  settings: Settings,
  now: Instant,
): NotificationRequest[] {
  const checkInRequests = listCheckInRequests(settings);
  // One request is reserved for the renewal notice.
  const doseBudget = REMINDER_BUDGET - checkInRequests.length - 1;
  const reminders = records
    .filter((record) => record.remind)
    .flatMap((record) => listPlannedReminders(record, now, doseBudget + 1))
    .sort((left, right) => left.firstFiringAt - right.firstFiringAt);

  const budgetedReminders = reminders.slice(0, doseBudget);
  const lastReminder = budgetedReminders.at(-1);
  const truncatedAt = lastReminder && reminders.length > doseBudget ? lastReminder.firstFiringAt : Infinity;
  const validUntil = Math.min(truncatedAt, ...budgetedReminders.map(getExpiryTime));

  const doseRequests = budgetedReminders
    .filter((reminder) => reminder.firstFiringAt <= validUntil)
    .map((reminder) => createDoseRequest(reminder, settings));
  const notices = validUntil === Infinity ? [] : [createRenewalNotice(validUntil)];
  return [...checkInRequests, ...doseRequests, ...notices];
}
