import type {
  DeliveredNotification,
  DoseResponse,
  NotificationRequest,
  ScheduledNotification,
} from '@quiltday/core/reminders/notificationRequest';

/** `undetermined`: the system prompt can be shown. `denied`: only the system settings can grant it. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** Local notifications. */
export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openNotificationSettings: () => Promise<void>;
  /** When false, Android may deliver late. Always true on iOS. */
  canScheduleExactAlarms: () => Promise<boolean>;
  openExactAlarmSettings: () => Promise<void>;

  /**
   * Replaces any pending request with the same id. A `date` trigger in the past is delivered immediately.
   * Call it only while permission is granted.
   */
  schedule: (request: NotificationRequest) => Promise<void>;
  /** Does nothing when `requestId` is not pending. */
  cancel: (requestId: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  listScheduled: () => Promise<ScheduledNotification[]>;

  /** The notifications that are still in the notification centre. */
  listDelivered: () => Promise<DeliveredNotification[]>;
  dismiss: (requestId: string) => Promise<void>;
  dismissAll: () => Promise<void>;

  /** Reports presses of Taken and Skip, possibly more than once each. Returns the unsubscribe function. */
  onAction: (listener: (response: DoseResponse) => void) => () => void;
  /** Reports taps on a notification's body, including one that launched the app. Returns the unsubscribe function. */
  onOpen: (listener: (requestId: string) => void) => () => void;
}
