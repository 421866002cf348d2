import type { Store } from '@quiltday/storage/store';
import type { Clock } from '../types/clock';
import type { SettingsStore } from './settingsStore';

/** The first parameter of every action. An action that needs another service adds it by intersection. */
export interface ActionContext {
  store: Store;
  settings: SettingsStore;
  clock: Clock;
  createId: () => string;
}
