import {
  getReminderProblem,
  requestNotificationPermission,
  resolveReminderProblem,
} from '../actions/reminders/reminderAccess';
import { createActionHook } from './createActionHook';
import { createQueryHook } from './createQueryHook';

const OPTIONS = { failureMessage: 'The notification settings did not open.' };

export const useReminderProblem = createQueryHook('reminderProblem', getReminderProblem);
export const useNotificationPermission = createQueryHook('notificationPermission', ({ notifier }) =>
  notifier.getPermission(),
);

export const useRequestNotificationPermission = createActionHook(requestNotificationPermission, OPTIONS);
export const useResolveReminderProblem = createActionHook(resolveReminderProblem, OPTIONS);
export const useOpenNotificationSettings = createActionHook(
  ({ notifier }) => notifier.openNotificationSettings(),
  OPTIONS,
);
