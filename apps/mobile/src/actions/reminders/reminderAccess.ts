import { toWallClock } from '@quiltday/core/calendar/wallClock';
import { listCoursePeriods } from '@quiltday/core/medications/courses';
import { listMedications } from '@quiltday/storage/queries/medications';
import type { NotificationPermission } from '../../types/notifier';
import { refreshReminders, type ReminderContext } from './refreshReminders';

/** A system setting that blocks or delays reminders. */
export interface ReminderProblem {
  kind: 'undetermined' | 'denied' | 'inexactAlarms';
  message: string;
  actionLabel: string;
}

const PROBLEM_TEXT: Record<ReminderProblem['kind'], Omit<ReminderProblem, 'kind'>> = {
  undetermined: {
    message: 'Quiltday needs your permission to send reminders.',
    actionLabel: 'Allow notifications',
  },
  denied: {
    message: 'Notifications are off, so reminders cannot reach you. Your doses are still listed on Today.',
    actionLabel: 'Open notification settings',
  },
  inexactAlarms: {
    message: 'Reminders may arrive late. Allow “Alarms and reminders” to get them on time.',
    actionLabel: 'Open alarm settings',
  },
};

async function hasEnabledReminders({ store, settings, clock }: ReminderContext): Promise<boolean> {
  if (settings.get().checkInRemindersOn) return true;
  const currentDate = toWallClock(clock.getTime()).date;
  const medications = await store.read(listMedications);
  return medications
    .filter(({ remind }) => remind)
    .flatMap(({ courses }) => listCoursePeriods(courses))
    .some(
      ({ schedule, stopTime, lastDate }) =>
        schedule.type !== 'asNeeded' && stopTime === null && (lastDate === null || lastDate >= currentDate),
    );
}

/** Null when reminders can be delivered on time, or when none is enabled. */
export async function getReminderProblem(context: ReminderContext): Promise<ReminderProblem | null> {
  if (!(await hasEnabledReminders(context))) return null;
  const permission = await context.notifier.getPermission();
  if (permission !== 'granted') return { kind: permission, ...PROBLEM_TEXT[permission] };
  if (await context.notifier.canScheduleExactAlarms()) return null;
  return { kind: 'inexactAlarms', ...PROBLEM_TEXT.inexactAlarms };
}

/** Shows the system prompt if it can be shown, then schedules the reminders if permission is granted. */
export async function requestNotificationPermission(
  context: ReminderContext,
): Promise<NotificationPermission> {
  const permission = await context.notifier.requestPermission();
  await refreshReminders(context);
  return permission;
}

/** Performs the action that `problem.actionLabel` names. */
export async function resolveReminderProblem(
  context: ReminderContext,
  problem: ReminderProblem,
): Promise<void> {
  if (problem.kind === 'undetermined') await requestNotificationPermission(context);
  else if (problem.kind === 'denied') await context.notifier.openNotificationSettings();
  else await context.notifier.openExactAlarmSettings();
}
