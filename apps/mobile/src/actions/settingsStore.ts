import { createTaskQueue } from '@quiltday/core/async/taskQueue';
import { settingsSchema, type Settings } from '@quiltday/core/settings/settings';
import { z } from 'zod';
import type { KeyValueStorage } from '../types/keyValueStorage';

const SETTINGS_KEY = 'quiltday.settings';

export interface SettingsStore {
  get: () => Settings;
  /** Persists `patch`, then notifies subscribers. If persisting fails, the settings are unchanged. */
  update: (patch: Partial<Settings>) => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

/** An invalid value falls back to its default, so that it cannot keep the diary from opening. */
function parseStoredSettings(storedJson: string): Settings {
  const storedValues = z.record(z.string(), z.unknown()).parse(JSON.parse(storedJson));
  const invalidKeys = settingsSchema.safeParse(storedValues).error?.issues.map(({ path }) => path[0]) ?? [];
  const validEntries = Object.entries(storedValues).filter(([key]) => !invalidKeys.includes(key));
  const settings = settingsSchema.parse(Object.fromEntries(validEntries));
  return invalidKeys.includes('appLockOn') ? { ...settings, appLockOn: true } : settings;
}

export async function openSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  const storedJson = await storage.getItem(SETTINGS_KEY);
  let settings = parseStoredSettings(storedJson ?? '{}');
  const enqueueTask = createTaskQueue();
  const listeners = new Set<() => void>();

  return {
    get: () => settings,
    update: (patch) =>
      enqueueTask(async () => {
        const updatedSettings = { ...settings, ...patch };
        await storage.setItem(SETTINGS_KEY, JSON.stringify(settingsSchema.parse(updatedSettings)));
        settings = updatedSettings;
        for (const listener of listeners) listener();
      }),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
