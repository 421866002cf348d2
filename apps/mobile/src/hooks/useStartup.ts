import { NewerDatabaseError } from '@quiltday/storage/migrate';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { openRuntime, type Runtime } from '../actions/runtime';
import { FONT_SOURCES } from '../theme/typography';
import type { Services } from '../types/services';

type StartupState =
  { kind: 'loading' } | { kind: 'ready'; runtime: Runtime } | { kind: 'openFailed' | 'newerDatabase' };

/** Loads the fonts and opens the stores, then hides the splash screen. */
export function useStartup(services: Services): { state: StartupState; retryStartup: () => void } {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [storeState, setStoreState] = useState<StartupState>({ kind: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    openRuntime(services).then(
      (runtime) => setStoreState({ kind: 'ready', runtime }),
      (error: unknown) =>
        setStoreState({ kind: error instanceof NewerDatabaseError ? 'newerDatabase' : 'openFailed' }),
    );
  }, [services, attemptCount]);

  // A font that fails to load falls back to the system font.
  const state: StartupState = areFontsLoaded || fontError ? storeState : { kind: 'loading' };
  const isLoading = state.kind === 'loading';
  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  return { state, retryStartup: () => setAttemptCount(attemptCount + 1) };
}
