import { isInRange, type DayRange } from '@quiltday/core/calendar/day';
import type { BodySignal } from '@quiltday/core/signals/bodySignal';
import { listBodySignals } from '@quiltday/storage/queries/signals';
import { vi } from 'vitest';
import type { HealthAccess, HealthStore } from '../src/types/healthStore';
import { createTestContext } from './testContext';

/** An ActionContext on 7 January 2027 whose health store holds `signals` and has not prompted yet. */
export async function createTestHealthContext(signals: BodySignal[] = []) {
  const context = await createTestContext('2027-01-07T20:00');
  const device = { signals, access: 'notRequested' as HealthAccess, promptResult: 'granted' as HealthAccess };
  const healthStore = {
    displayName: 'Health',
    accessInstructions: 'Allow access in Health.',
    getAccess: vi.fn(async () => device.access),
    requestAccess: async () => {
      device.access = device.promptResult;
      return device.access;
    },
    readSignals: vi.fn(async (range: DayRange) =>
      device.signals.filter(({ date }) => isInRange(date, range)),
    ),
    readStepCount: async () => null,
    openSettings: async () => {},
  } satisfies HealthStore;

  return {
    ...context,
    healthStore,
    device,
    listStoredSignals: () =>
      context.store.read((db) => listBodySignals(db, { start: '2000-01-01', end: '2099-12-31' })),
  };
}
