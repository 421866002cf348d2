import { addDays } from '../calendar/day';
import { getDiaryDate } from '../calendar/diaryTime';
import { MS_PER_HOUR, toInstant, type Instant } from '../calendar/wallClock';
import { listDoses, type Dose } from '../medications/doses';
import type { MedicationRecord } from '../medications/medication';
import {
  getRequestFingerprint,
  type DeliveredNotification,
  type NotificationRequest,
  type ScheduledNotification,
} from './notificationRequest';
import { createDatedDoseId, isReminderId, RENEWAL_NOTICE_ID, resolveDoseKey } from './requestId';

/** How long a dated request stays pending after its time, since Android can deliver an inexact alarm late. */
const MAX_ALARM_DELAY_MS = MS_PER_HOUR;

export interface PlanDiff {
  idsToCancel: string[];
  requestsToSchedule: NotificationRequest[];
}

/** The unlogged doses of the current and the previous diary day. */
function listUnloggedDoses(records: readonly MedicationRecord[], now: Instant): Dose[] {
  const today = getDiaryDate(now);
  return records
    .flatMap((record) => listDoses(record, { start: addDays(today, -1), end: today }))
    .filter((dose) => dose.log === null);
}

/** Ids of dated requests that have left the plan because their time has passed, but may not have fired yet. */
export function listDelayedRequestIds(records: readonly MedicationRecord[], now: Instant): string[] {
  const remindedRecords = records.filter((record) => record.remind);
  return listUnloggedDoses(remindedRecords, now)
    .filter((dose) => {
      const delayMs = now - toInstant(dose);
      return delayMs >= 0 && delayMs <= MAX_ALARM_DELAY_MS;
    })
    .map(createDatedDoseId);
}

/** The calls that turn `scheduled` into `plan`. Other modules' requests and `delayedIds` are left pending. */
export function diffPlan(
  plan: readonly NotificationRequest[],
  scheduled: readonly ScheduledNotification[],
  delayedIds: readonly string[],
): PlanDiff {
  const retainedIds = new Set([...plan.map(({ id }) => id), ...delayedIds]);
  const fingerprints = new Map(scheduled.map(({ id, fingerprint }) => [id, fingerprint]));
  return {
    idsToCancel: scheduled.map(({ id }) => id).filter((id) => isReminderId(id) && !retainedIds.has(id)),
    requestsToSchedule: plan.filter(
      (request) => fingerprints.get(request.id) !== getRequestFingerprint(request),
    ),
  };
}

/**
 * Ids of delivered notifications that ask for nothing any more: the renewal notice, and reminders of doses
 * that were logged, moved or cancelled. So are those from before yesterday, which look like today's.
 */
export function listObsoleteDeliveryIds(
  delivered: readonly DeliveredNotification[],
  records: readonly MedicationRecord[],
  now: Instant,
): string[] {
  const unloggedDoseIds = new Set(listUnloggedDoses(records, now).map(createDatedDoseId));
  const isObsolete = (notification: DeliveredNotification): boolean => {
    const doseKey = resolveDoseKey(notification);
    if (!doseKey) return notification.requestId === RENEWAL_NOTICE_ID;
    return !unloggedDoseIds.has(createDatedDoseId(doseKey));
  };
  return delivered.filter(isObsolete).map(({ requestId }) => requestId);
}
