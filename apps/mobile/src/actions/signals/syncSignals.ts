import type { Day, DayRange } from '@quiltday/core/calendar/day';
import { toWallClock } from '@quiltday/core/calendar/wallClock';
import { listChangedSignals, type BodySignal } from '@quiltday/core/signals/bodySignal';
import { getSyncRange } from '@quiltday/core/signals/syncRange';
import { getLastBodySignalDate, listBodySignals, saveBodySignals } from '@quiltday/storage/queries/signals';
import type { HealthStore } from '../../types/healthStore';
import type { ActionContext } from '../actionContext';

export type HealthContext = ActionContext & { healthStore: HealthStore };

export type SyncOutcome = 'synced' | 'disconnected' | 'unreadable';

/** Null without access, or when the store rejects the read, as HealthKit does while the phone is locked. */
async function readSignalsIfAllowed(healthStore: HealthStore, range: DayRange): Promise<BodySignal[] | null> {
  try {
    return (await healthStore.getAccess()) === 'granted' ? await healthStore.readSignals(range) : null;
  } catch {
    return null;
  }
}

async function syncSignalsSince(
  { store, settings, clock, healthStore }: HealthContext,
  lastStoredDate: Day | null,
): Promise<SyncOutcome> {
  if (!settings.get().healthSyncOn) return 'disconnected';
  const range = getSyncRange(lastStoredDate, toWallClock(clock.getTime()).date);
  const incomingSignals = await readSignalsIfAllowed(healthStore, range);
  if (incomingSignals === null) return 'unreadable';

  return store.write(async (db) => {
    // Disconnect or Erase may have run during the read.
    if (!settings.get().healthSyncOn) return 'disconnected';
    await saveBodySignals(db, listChangedSignals(await listBodySignals(db, range), incomingSignals));
    return 'synced';
  });
}

/** Copies new and changed values from the health store. Never prompts, and writes nothing if none changed. */
export async function syncBodySignals(context: HealthContext): Promise<SyncOutcome> {
  return syncSignalsSince(context, await context.store.read(getLastBodySignalDate));
}

/** Like `syncBodySignals`, but reads the longest range regardless of what is stored. */
export function syncBodySignalHistory(context: HealthContext): Promise<SyncOutcome> {
  return syncSignalsSince(context, null);
}
