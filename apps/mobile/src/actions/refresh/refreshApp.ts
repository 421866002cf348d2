import { refreshInsightNotices } from '../insights/refreshInsightNotices';
import { refreshReminders } from '../reminders/refreshReminders';
import type { Runtime } from '../runtime';
import { syncBodySignals } from '../signals/syncSignals';
import { refreshSubscription } from '../subscription/subscriptionActions';
import { drainInbox } from '../surfaces/drainInbox';
import { publishSnapshot } from '../surfaces/publishSnapshot';

const REFRESH_STEPS = [drainInbox, refreshReminders, refreshInsightNotices, publishSnapshot];

/**
 * Drains the inbox, then plans reminders, notices and the widget snapshot from stored facts.
 * A failed step does not stop later ones. Resolves to whether every step succeeded.
 */
export async function refreshDerivedState(runtime: Runtime): Promise<boolean> {
  let hasSucceeded = true;
  for (const runStep of REFRESH_STEPS) {
    try {
      await runStep(runtime);
    } catch {
      hasSucceeded = false;
    }
  }
  return hasSucceeded;
}

/** Reads the health store and the app store. After a failure the stored values stay until the next call. */
export async function syncExternalSources(runtime: Runtime): Promise<void> {
  await Promise.allSettled([syncBodySignals(runtime), refreshSubscription(runtime)]);
}
