import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createDebouncedTask } from '../actions/refresh/debouncedTask';
import { refreshDerivedState, syncExternalSources } from '../actions/refresh/refreshApp';
import { handleDoseResponse } from '../actions/reminders/handleDoseResponse';
import type { Runtime } from '../actions/runtime';
import { showErrorToast } from '../components/toasts';
import { useRuntime } from '../contexts/RuntimeContext';

const REFRESH_DELAY_MS = 700;

function startRefreshLoop(runtime: Runtime): () => void {
  let hasLastRunSucceeded = true;
  const refresh = createDebouncedTask(async () => {
    const hasSucceeded = await refreshDerivedState(runtime);
    if (hasLastRunSucceeded && !hasSucceeded)
      showErrorToast('Reminders and widgets may be out of date. Quiltday will keep trying.');
    hasLastRunSucceeded = hasSucceeded;
  }, REFRESH_DELAY_MS);

  // Timers are suspended in the background, so a change made there cannot wait for the debounce.
  const handleChange = (): void =>
    AppState.currentState === 'active' ? refresh.requestRun() : refresh.runNow();

  function handleForeground(): void {
    refresh.runNow();
    void syncExternalSources(runtime);
  }

  const appStateSubscription = AppState.addEventListener('change', (state) =>
    state === 'active' ? handleForeground() : refresh.flushRequest(),
  );
  const unsubscribeFunctions = [
    runtime.store.subscribe(handleChange),
    runtime.settings.subscribe(handleChange),
    runtime.surfaces.subscribeToInbox(refresh.runNow),
    runtime.notifier.onAction(
      (response) => void handleDoseResponse(runtime.notifier, () => Promise.resolve(runtime), response),
    ),
  ];
  handleForeground();

  return () => {
    appStateSubscription.remove();
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    refresh.flushRequest();
  };
}

/** Refreshes at launch, after each change, on each return to the foreground and before suspension. */
export function useRefreshLoop(): void {
  const runtime = useRuntime();
  useEffect(() => startRefreshLoop(runtime), [runtime]);
}
