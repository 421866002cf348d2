import { openStore } from '@quiltday/storage/store';
import type { Services } from '../types/services';
import type { ActionContext } from './actionContext';
import { openSettingsStore } from './settingsStore';

/** The services together with the opened stores. Satisfies the context of every action. */
export type Runtime = Services & ActionContext;

const runtimes = new WeakMap<Services, Promise<Runtime>>();

async function createRuntime(services: Services): Promise<Runtime> {
  const [store, settings] = await Promise.all([
    services.openDatabase().then((executeSql) => openStore(executeSql)),
    openSettingsStore(services.keyValueStorage),
  ]);
  return { ...services, store, settings };
}

/** Opens the stores once, so that screens and background tasks share one queue. A failed open is not cached. */
export function openRuntime(services: Services): Promise<Runtime> {
  const cachedRuntime = runtimes.get(services);
  if (cachedRuntime) return cachedRuntime;

  const runtime = createRuntime(services);
  runtimes.set(services, runtime);
  runtime.catch(() => runtimes.delete(services));
  return runtime;
}
