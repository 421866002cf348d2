import { createSignal, createSignalsBefore, repeatValues } from '@quiltday/core/test/signals';
import { describe, expect, it } from 'vitest';
import { createTestHealthContext } from '../../../test/testHealthContext';
import { connectHealthStore, disconnectHealthStore } from './healthConnection';
import { loadSignalPanel } from './loadSignalPanel';

const SIGNALS = [createSignal('2027-01-06', { steps: 900 })];
const ACCESS_NOTICE = {
  message: expect.stringContaining('Allow access in Health.'),
  action: { kind: 'openSettings' },
};

describe('loadSignalPanel', () => {
  it('offers to connect on a fresh install', async () => {
    const context = await createTestHealthContext(SIGNALS);
    expect(await loadSignalPanel(context)).toMatchObject({
      days: [],
      notice: { action: { kind: 'connect' } },
    });
  });

  it('offers to connect when the setting came from the backup of another phone', async () => {
    const context = await createTestHealthContext(SIGNALS);
    await context.settings.update({ healthSyncOn: true });
    expect((await loadSignalPanel(context)).notice?.action?.kind).toBe('connect');
  });

  it('shows values with no notice once connected', async () => {
    const context = await createTestHealthContext(SIGNALS);
    await connectHealthStore(context);
    expect(await loadSignalPanel(context)).toMatchObject({ days: [{ label: 'Yesterday' }], notice: null });
  });

  it('loads all 30 baseline days of the oldest day that it shows', async () => {
    const baselineSignals = createSignalsBefore('2027-01-01', [
      { steps: 400 },
      ...repeatValues({ steps: 100 }, 29),
    ]);
    const context = await createTestHealthContext([
      ...baselineSignals,
      createSignal('2027-01-01', { steps: 100 }),
    ]);
    await connectHealthStore(context);
    const { days } = await loadSignalPanel(context);
    expect(days[0]?.rows.at(-1)?.baselineText).toBe('Usually 110');
  });

  it('explains how to allow access after a denial', async () => {
    const context = await createTestHealthContext(SIGNALS);
    context.device.promptResult = 'denied';
    await connectHealthStore(context);
    expect(await loadSignalPanel(context)).toMatchObject({ connection: 'denied', notice: ACCESS_NOTICE });
  });

  it('explains how to allow access when there is no data, since HealthKit hides a denial', async () => {
    const context = await createTestHealthContext([]);
    await connectHealthStore(context);
    expect(await loadSignalPanel(context)).toMatchObject({ connection: 'connected', notice: ACCESS_NOTICE });
  });

  it('still shows stored values after a disconnect', async () => {
    const context = await createTestHealthContext(SIGNALS);
    await connectHealthStore(context);
    await disconnectHealthStore(context);
    expect(await loadSignalPanel(context)).toMatchObject({
      connection: 'disconnected',
      days: [{ label: 'Yesterday' }],
    });
  });

  it('reports a health store that rejects the access check as unavailable', async () => {
    const context = await createTestHealthContext();
    context.healthStore.getAccess.mockRejectedValue(new Error('Service not available'));
    expect(await loadSignalPanel(context)).toMatchObject({
      connection: 'unavailable',
      notice: { action: null },
    });
  });
});
