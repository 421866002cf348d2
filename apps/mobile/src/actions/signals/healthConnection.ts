import type { HealthConnection } from '@quiltday/core/signals/healthConnection';
import type { HealthAccess } from '../../types/healthStore';
import type { ActionContext } from '../actionContext';
import { syncBodySignalHistory, type HealthContext } from './syncSignals';

function toHealthConnection(access: HealthAccess, healthSyncOn: boolean): HealthConnection {
  if (access === 'unavailable') return 'unavailable';
  // An OS backup can bring `healthSyncOn` to a phone on which access was never requested.
  if (!healthSyncOn || access === 'notRequested') return 'disconnected';
  return access === 'granted' ? 'connected' : 'denied';
}

export async function getHealthConnection({
  healthStore,
  settings,
}: HealthContext): Promise<HealthConnection> {
  // Health Connect rejects calls while it is being updated.
  const access = await healthStore.getAccess().catch((): HealthAccess => 'unavailable');
  return toHealthConnection(access, settings.get().healthSyncOn);
}

/**
 * Prompts for access and reads the history. Sync stays on after a denial, so that it starts as soon as the
 * user allows access in the system settings.
 */
export async function connectHealthStore(context: HealthContext): Promise<HealthConnection> {
  const access = await context.healthStore.requestAccess();
  if (access === 'granted' || access === 'denied') {
    await context.settings.update({ healthSyncOn: true });
    await syncBodySignalHistory(context);
  }
  return toHealthConnection(access, context.settings.get().healthSyncOn);
}

/** Stops reading. Stored signals are kept, and the system's permission is unchanged. */
export function disconnectHealthStore({ settings }: ActionContext): Promise<void> {
  return settings.update({ healthSyncOn: false });
}
