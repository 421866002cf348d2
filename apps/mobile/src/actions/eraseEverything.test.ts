import { expect, it, vi } from 'vitest';
import { createTestContext } from '../../test/testContext';
import { createTestSurfaces } from '../../test/testSurfaces';
import { saveDiaryCommands } from './diary/diaryWrites';
import { eraseEverything } from './eraseEverything';

async function createEraseContext() {
  return {
    ...(await createTestContext()),
    surfaces: createTestSurfaces(),
    files: { clearCache: vi.fn() },
    notifier: { cancelAll: vi.fn(), dismissAll: vi.fn() },
  };
}

it('leaves no diary text in the database file', async () => {
  const context = await createEraseContext();
  await saveDiaryCommands(context, '2027-01-07', [
    { kind: 'note', value: 'a private note', slot: 'evening', source: 'app', at: 0 },
  ]);
  expect(context.exportFile().includes('a private note')).toBe(true);
  await eraseEverything(context);
  expect(context.exportFile().includes('a private note')).toBe(false);
});

it('resets every setting except the state of the device', async () => {
  const context = await createEraseContext();
  const deviceState = { subscription: { proExpires: 5 }, noticeAccepted: true, onboardingComplete: true };
  const lastLocation = { lat: 53.8, lon: -1.5, name: 'Leeds', source: 'typed' };
  await context.settings.update({ ...deviceState, lastLocation, reportName: 'Name', analyticsOn: true });
  await eraseEverything(context);
  expect(context.settings.get()).toMatchObject({
    ...deviceState,
    lastLocation: null,
    reportName: '',
    analyticsOn: false,
  });
});

it.each([
  ['files', 'clearCache'],
  ['notifier', 'cancelAll'],
  ['notifier', 'dismissAll'],
])('calls %s.%s', async (serviceName, methodName) => {
  const context = await createEraseContext();
  await eraseEverything(context);
  expect(context[serviceName][methodName]).toHaveBeenCalledOnce();
});

it('keeps the app lock on when the diary could not be deleted', async () => {
  const context = await createEraseContext();
  await context.settings.update({ appLockOn: true });
  context.failStatements((sql) => sql.startsWith('delete'));
  await expect(eraseEverything(context)).rejects.toThrow('disk is full');
  expect(context.settings.get().appLockOn).toBe(true);
});
