import type { ActionContext } from './actionContext';

/** Calls `listener` when an input of any derived value changes: the database, the settings or the minute. */
export function subscribeToChanges(
  { store, settings, clock }: ActionContext,
  listener: () => void,
): () => void {
  const unsubscribeFunctions = [store, settings, clock].map((source) => source.subscribe(listener));
  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
