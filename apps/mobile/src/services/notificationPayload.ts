import { getUtcOffsetMinutes, type Instant } from '@quiltday/core/calendar/wallClock';
import {
  DOSE_ACTIONS,
  type DeliveredNotification,
  type DoseResponse,
} from '@quiltday/core/reminders/notificationRequest';
import type { PlatformOSType } from 'react-native';
import { z } from 'zod';

const notificationSchema = z.object({ date: z.number(), request: z.object({ identifier: z.string() }) });
const responseSchema = z.object({ actionIdentifier: z.enum(DOSE_ACTIONS), notification: notificationSchema });

/** expo-notifications reports `date` in seconds on iOS and in milliseconds on Android. */
export function toDeliveredNotification(
  { date, request }: z.infer<typeof notificationSchema>,
  platform: PlatformOSType,
): DeliveredNotification {
  return { requestId: request.identifier, deliveredAt: platform === 'ios' ? Math.round(date * 1000) : date };
}

/** Parses a listener event or a background task payload. Null unless it is a press of Taken or Skip. */
export function parseDoseResponse(
  payload: unknown,
  platform: PlatformOSType,
  tappedAt: Instant,
): DoseResponse | null {
  const { data } = responseSchema.safeParse(payload);
  if (!data) return null;
  return {
    ...toDeliveredNotification(data.notification, platform),
    action: data.actionIdentifier,
    tappedAt,
    utcOffsetMinutes: getUtcOffsetMinutes(tappedAt),
  };
}
