import { z } from 'zod';
import { timeOfDaySchema } from '../calendar/wallClock';
import { savedLocationSchema } from '../pressure/savedLocation';
import { storedSubscriptionSchema } from '../subscription/storedSubscription';

/** Settings that belong to the diary: included in a backup, replaced by Restore and reset by Erase. */
export const preferencesSchema = z.object({
  morningTime: timeOfDaySchema.default('08:00'),
  eveningTime: timeOfDaySchema.default('20:00'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  /** Null selects the default for the screen width and text scale. */
  largeButtons: z.boolean().nullable().default(null),
  hapticsOn: z.boolean().default(true),
  checkInRemindersOn: z.boolean().default(false),
  hideMedicationNames: z.boolean().default(false),
  forecastNoticeOn: z.boolean().default(true),
  pacingNoticeOn: z.boolean().default(true),
  cycleOverlayOn: z.boolean().default(false),
  lastLocation: savedLocationSchema.nullable().default(null),
  reportName: z.string().default(''),
});

/** Settings that apply to this device only: left unchanged by Restore and reset by Erase. */
const consentSettingsSchema = z.object({
  analyticsOn: z.boolean().default(false),
  appLockOn: z.boolean().default(false),
  healthSyncOn: z.boolean().default(false),
});

/** This device's state: left unchanged by both Restore and Erase. */
const deviceSettingsSchema = z.object({
  noticeAccepted: z.boolean().default(false),
  onboardingComplete: z.boolean().default(false),
  subscription: storedSubscriptionSchema.nullable().default(null),
});

export const settingsSchema = z.object({
  ...preferencesSchema.shape,
  ...consentSettingsSchema.shape,
  ...deviceSettingsSchema.shape,
});

export type Settings = z.infer<typeof settingsSchema>;

/** The defaults, with this device's state carried over from `settings`. */
export function getErasedSettings(settings: Settings): Settings {
  return settingsSchema.parse(deviceSettingsSchema.parse(settings));
}
