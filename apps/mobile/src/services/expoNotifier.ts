import { toMinuteOfDay, type TimeOfDay } from '@quiltday/core/calendar/wallClock';
import {
  DOSE_ACTION_LABELS,
  DOSE_ACTIONS,
  DOSE_CATEGORY,
  getRequestFingerprint,
  type NotificationRequest,
  type ScheduledNotification,
} from '@quiltday/core/reminders/notificationRequest';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { z } from 'zod';
import { canScheduleExactAlarms, openExactAlarmSettings } from '../../modules/quiltday-surfaces';
import type { NotificationPermission, Notifier } from '../types/notifier';
import { parseDoseResponse, toDeliveredNotification } from './notificationPayload';

const CHANNEL_NAMES = { doses: 'Medication reminders', general: 'Check-ins and notices' };

/** iOS truncates a date trigger to whole seconds and rejects it unless it is still in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;

const requestDataSchema = z.object({ fingerprint: z.string(), alarmConditions: z.string() });

/** Android computes an alarm from these when it is scheduled, and does not update it when they change. */
function getAlarmConditions(): string {
  if (Platform.OS !== 'android') return '';
  return JSON.stringify([new Date().getTimezoneOffset(), canScheduleExactAlarms()]);
}

function toPermission(response: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (response.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports the status "denied" before the first prompt, so `canAskAgain` decides.
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

function toHourAndMinute(time: TimeOfDay): { hour: number; minute: number } {
  const minuteOfDay = toMinuteOfDay(time);
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}

function toTriggerInput({ trigger, category }: NotificationRequest): Notifications.NotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const channelId: keyof typeof CHANNEL_NAMES = category === DOSE_CATEGORY ? 'doses' : 'general';
  switch (trigger.kind) {
    case 'immediate':
      return { channelId };
    case 'date':
      if (trigger.at - Date.now() < MIN_TRIGGER_DELAY_MS) return { channelId };
      return { type: DATE, channelId, date: trigger.at };
    case 'daily':
      return { type: DAILY, channelId, ...toHourAndMinute(trigger.time) };
    case 'weekly':
      // The library numbers weekdays from 1 for Sunday.
      return { type: WEEKLY, channelId, weekday: trigger.weekday + 1, ...toHourAndMinute(trigger.time) };
  }
}

async function registerChannelsAndCategory(): Promise<void> {
  if (Platform.OS === 'android') {
    for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
      await Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance[channelId === 'doses' ? 'HIGH' : 'DEFAULT'],
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
      });
    }
  }
  const actions = DOSE_ACTIONS.map((action) => ({
    identifier: action,
    buttonTitle: DOSE_ACTION_LABELS[action],
    options: { opensAppToForeground: false },
  }));
  await Notifications.setNotificationCategoryAsync(DOSE_CATEGORY, actions, {
    previewPlaceholder: 'Reminder',
    showTitle: false,
  });
}

function subscribeToOpens(listener: (requestId: string) => void): () => void {
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  // The tap that launched the app was emitted before any listener existed.
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createExpoNotifier(): Notifier {
  // Without a handler, a notification that arrives while the app is in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  const idsScheduledSinceLaunch = new Set<string>();
  let isRegistered = false;

  async function ensureRegistered(): Promise<void> {
    if (isRegistered) return;
    await registerChannelsAndCategory();
    isRegistered = true;
  }

  async function listScheduled(): Promise<ScheduledNotification[]> {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    const alarmConditions = getAlarmConditions();
    // A force stop cancels Android's alarms but not the library's list of them, so each launch schedules
    // them again. A headless launch does not, since that would discard an inexact alarm that is running late.
    const isAndroidForeground = Platform.OS === 'android' && AppState.currentState === 'active';
    return requests.map(({ identifier: id, content }) => {
      const { data } = requestDataSchema.safeParse(content.data);
      const isUnverified = isAndroidForeground && !idsScheduledSinceLaunch.has(id);
      const isCurrent = data?.alarmConditions === alarmConditions && !isUnverified;
      return { id, fingerprint: isCurrent ? data.fingerprint : null };
    });
  }

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      // On Android even a request that needs no prompt pauses the activity, which would trigger the app lock.
      const permission = toPermission(await Notifications.getPermissionsAsync());
      if (permission !== 'undetermined') return permission;
      // Android 13 shows the prompt only after a channel exists.
      await ensureRegistered();
      const options = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await Notifications.requestPermissionsAsync(options));
    },
    openNotificationSettings: openSettings,
    canScheduleExactAlarms: () => Promise.resolve(canScheduleExactAlarms()),
    openExactAlarmSettings: () => Promise.resolve(openExactAlarmSettings()),

    schedule: async (request) => {
      await ensureRegistered();
      const { id, title, body, category } = request;
      const data = { fingerprint: getRequestFingerprint(request), alarmConditions: getAlarmConditions() };
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true, ...(category && { categoryIdentifier: category }) },
        trigger: toTriggerInput(request),
      });
      idsScheduledSinceLaunch.add(id);
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    listScheduled,

    listDelivered: async () => {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map((notification) => toDeliveredNotification(notification, Platform.OS));
    },
    dismiss: Notifications.dismissNotificationAsync,
    dismissAll: Notifications.dismissAllNotificationsAsync,

    onAction: (listener) => {
      const subscription = Notifications.addNotificationResponseReceivedListener((payload) => {
        const response = parseDoseResponse(payload, Platform.OS, Date.now());
        if (response) listener(response);
      });
      return () => subscription.remove();
    },
    onOpen: subscribeToOpens,
  };
}
