import type { DoseResponse } from '@quiltday/core/reminders/notificationRequest';
import { SAVE_FAILURE_CONTENT } from '@quiltday/core/reminders/reminderContent';
import { SAVE_FAILURE_NOTICE_ID } from '@quiltday/core/reminders/requestId';
import type { Notifier } from '../../types/notifier';
import type { ActionContext } from '../actionContext';
import { refreshReminders } from './refreshReminders';
import { writeDoseResponse } from './writeDoseResponse';

/**
 * Handles Taken or Skip on a notification. No screen may be open, so a failure of `getContext` (which
 * opens the database) or of the write is reported with a notification instead of a rejection.
 */
export async function handleDoseResponse(
  notifier: Notifier,
  getContext: () => Promise<ActionContext>,
  response: DoseResponse,
): Promise<'saved' | 'failed'> {
  const saveResponse = async (): Promise<ActionContext> => {
    const context = await getContext();
    await context.store.write((db) => writeDoseResponse(context, db, response));
    return context;
  };

  const context = await saveResponse().catch(() => null);
  if (!context) {
    const trigger = { kind: 'immediate' } as const;
    await notifier.schedule({ id: SAVE_FAILURE_NOTICE_ID, ...SAVE_FAILURE_CONTENT, trigger });
    return 'failed';
  }
  // Android leaves a notification on screen after a button press.
  await notifier.dismiss(response.requestId);
  await refreshReminders({ ...context, notifier });
  return 'saved';
}
