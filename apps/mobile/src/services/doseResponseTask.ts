import type { DoseResponse } from '@quiltday/core/reminders/notificationRequest';
import { registerTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { parseDoseResponse } from './notificationPayload';

const TASK_NAME = 'quiltday-dose-response';

/**
 * Runs `handleResponse` when Taken or Skip is pressed while the Android app is in the background or
 * terminated. Call it at module scope of the entry point: a headless launch mounts no component.
 * iOS runs no task for a notification action, so there it does nothing.
 */
export async function registerDoseResponseTask(
  handleResponse: (response: DoseResponse) => Promise<unknown>,
): Promise<void> {
  if (Platform.OS !== 'android') return;
  defineTask(TASK_NAME, async ({ data }) => {
    const response = parseDoseResponse(data, Platform.OS, Date.now());
    if (response) await handleResponse(response);
  });
  await registerTaskAsync(TASK_NAME);
}
