import { createSignal } from '@quiltday/core/test/signals';
import { saveBodySignals } from '@quiltday/storage/queries/signals';
import { describe, expect, it, vi } from 'vitest';
import { createTestHealthContext } from '../../../test/testHealthContext';
import { connectHealthStore, disconnectHealthStore } from './healthConnection';
import { syncBodySignals } from './syncSignals';

const SIGNAL = createSignal('2027-01-07', { hrvMs: 38.4, hrvMethod: 'sdnn', restingHr: 67, steps: 900 });

async function createConnectedContext() {
  const context = await createTestHealthContext([SIGNAL]);
  await connectHealthStore(context);
  context.healthStore.readSignals.mockClear();
  return context;
}

describe('connectHealthStore', () => {
  it('stores the history once access is granted', async () => {
    const context = await createTestHealthContext([SIGNAL]);
    expect(await connectHealthStore(context)).toBe('connected');
    expect(await context.listStoredSignals()).toEqual([SIGNAL]);
  });

  it('reads the whole year even when an import holds recent signals', async () => {
    const oldSignal = createSignal('2026-02-01', { steps: 4000 });
    const context = await createTestHealthContext([oldSignal]);
    await context.store.write((db) => saveBodySignals(db, [SIGNAL]));
    await connectHealthStore(context);
    expect(await context.listStoredSignals()).toEqual([oldSignal, SIGNAL]);
  });

  it('starts syncing when access is allowed after a denial', async () => {
    const context = await createTestHealthContext([SIGNAL]);
    context.device.promptResult = 'denied';
    expect(await connectHealthStore(context)).toBe('denied');
    context.device.access = 'granted';
    await syncBodySignals(context);
    expect(await context.listStoredSignals()).toEqual([SIGNAL]);
  });

  it('leaves sync off when the phone has no health store', async () => {
    const context = await createTestHealthContext();
    context.device.promptResult = 'unavailable';
    expect(await connectHealthStore(context)).toBe('unavailable');
    expect(context.settings.get().healthSyncOn).toBe(false);
  });
});

describe('syncBodySignals', () => {
  it.each(['notRequested', 'denied', 'unavailable'] as const)(
    'never queries while access is %s',
    async (access) => {
      const context = await createConnectedContext();
      context.device.access = access;
      expect(await syncBodySignals(context)).toBe('unreadable');
      expect(context.healthStore.readSignals).not.toHaveBeenCalled();
    },
  );

  it('never queries after a disconnect', async () => {
    const context = await createConnectedContext();
    await disconnectHealthStore(context);
    expect(await syncBodySignals(context)).toBe('disconnected');
    expect(context.healthStore.readSignals).not.toHaveBeenCalled();
  });

  it('writes nothing when no value changed', async () => {
    const context = await createConnectedContext();
    const onChange = vi.fn();
    context.store.subscribe(onChange);
    context.settings.subscribe(onChange);
    expect(await syncBodySignals(context)).toBe('synced');
    expect(onChange).not.toHaveBeenCalled();
  });

  it('updates a changed value without replacing the others with missing ones', async () => {
    const context = await createConnectedContext();
    context.device.signals = [createSignal(SIGNAL.date, { steps: 6120 })];
    await syncBodySignals(context);
    expect(await context.listStoredSignals()).toEqual([{ ...SIGNAL, steps: 6120 }]);
  });

  it('completes the last synced day after two months away', async () => {
    const context = await createConnectedContext();
    context.device.signals = [{ ...SIGNAL, steps: 6120 }];
    context.setTime('2027-03-07T09:00');
    await syncBodySignals(context);
    expect(await context.listStoredSignals()).toMatchObject([{ steps: 6120 }]);
  });

  it('reads the new calendar date before the diary day starts at 04:00', async () => {
    const context = await createConnectedContext();
    context.setTime('2027-01-08T01:30');
    await syncBodySignals(context);
    expect(context.healthStore.readSignals).toHaveBeenCalledWith({ start: '2026-12-10', end: '2027-01-08' });
  });

  it('keeps stored values when the health store rejects the read', async () => {
    const context = await createConnectedContext();
    context.healthStore.readSignals.mockRejectedValue(new Error('Protected health data is inaccessible'));
    expect(await syncBodySignals(context)).toBe('unreadable');
    expect(await context.listStoredSignals()).toEqual([SIGNAL]);
  });

  it('discards a read that finishes after a disconnect', async () => {
    const context = await createConnectedContext();
    context.healthStore.readSignals.mockImplementation(async () => {
      await disconnectHealthStore(context);
      return [{ ...SIGNAL, steps: 6120 }];
    });
    await syncBodySignals(context);
    expect(await context.listStoredSignals()).toEqual([SIGNAL]);
  });

  it('rejects when the write fails', async () => {
    const context = await createConnectedContext();
    context.device.signals = [{ ...SIGNAL, steps: 6120 }];
    context.failStatements((sql) => sql.startsWith('insert'));
    await expect(syncBodySignals(context)).rejects.toThrow('disk is full');
  });
});
