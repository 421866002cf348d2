import { expect, it } from 'vitest';
import { openSettingsStore } from './settingsStore';

function openWithValues(storedValues, setItem = async () => {}) {
  return openSettingsStore({ getItem: async () => JSON.stringify(storedValues), setItem });
}

it('replaces an invalid setting with its default and keeps the others', async () => {
  const settings = await openWithValues({ theme: 'sepia', morningTime: '09:30' });
  expect(settings.get()).toMatchObject({ theme: 'system', morningTime: '09:30' });
});

it('keeps the app locked when the lock setting is invalid', async () => {
  expect((await openWithValues({ appLockOn: 'yes' })).get().appLockOn).toBe(true);
});

it('leaves the settings unchanged when they cannot be stored', async () => {
  const settings = await openWithValues({}, () => Promise.reject(new Error('disk is full')));
  await expect(settings.update({ theme: 'dark' })).rejects.toThrow('disk is full');
  expect(settings.get().theme).toBe('system');
});
