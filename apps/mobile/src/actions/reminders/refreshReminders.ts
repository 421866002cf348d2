import { createTaskQueue } from '@quiltday/core/async/taskQueue';
import { addDays } from '@quiltday/core/calendar/day';
import { getDiaryDate } from '@quiltday/core/calendar/diaryTime';
import { planReminders } from '@quiltday/core/reminders/planReminders';
import {
  diffPlan,
  listDelayedRequestIds,
  listObsoleteDeliveryIds,
} from '@quiltday/core/reminders/reminderChanges';
import { listMedicationRecords } from '@quiltday/storage/queries/medications';
import type { Notifier } from '../../types/notifier';
import type { ActionContext } from '../actionContext';

export type ReminderContext = ActionContext & { notifier: Notifier };

// The notification task and the app's refresh can overlap, and an older plan must not be applied last.
const enqueueRefresh = createTaskQueue();

async function applyCurrentPlan({ store, settings, clock, notifier }: ReminderContext): Promise<void> {
  const [permission, scheduled, delivered] = await Promise.all([
    notifier.getPermission(),
    notifier.listScheduled(),
    notifier.listDelivered(),
  ]);
  const now = clock.getTime();
  const today = getDiaryDate(now);
  const range = { start: addDays(today, -1), end: addDays(today, 1) };
  const records = await store.read((db) => listMedicationRecords(db, range));

  const plan = planReminders(records, settings.get(), now);
  const { idsToCancel, requestsToSchedule } = diffPlan(plan, scheduled, listDelayedRequestIds(records, now));
  // Cancelling first keeps the pending count within the iOS limit throughout.
  for (const requestId of idsToCancel) await notifier.cancel(requestId);
  for (const request of requestsToSchedule) {
    if (permission === 'granted') await notifier.schedule(request);
    // An outdated request would be delivered if permission were granted again outside the app.
    else if (scheduled.some(({ id }) => id === request.id)) await notifier.cancel(request.id);
  }
  for (const requestId of listObsoleteDeliveryIds(delivered, records, now)) await notifier.dismiss(requestId);
}

/** Makes the pending and delivered reminders match the stored facts. Idempotent, and writes no record. */
export function refreshReminders(context: ReminderContext): Promise<void> {
  return enqueueRefresh(() => applyCurrentPlan(context));
}
