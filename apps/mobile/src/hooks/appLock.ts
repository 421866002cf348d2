import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { disableAppLock, enableAppLock, unlockApp } from '../actions/lock/appLock';
import { useSettings } from '../contexts/SettingsContext';
import { createActionHook } from './createActionHook';
import { useAppStateChange } from './useAppStateChange';

interface AppLock {
  isLocked: boolean;
  hasFailed: boolean;
  requestUnlock: () => void;
}

const OPTIONS = { failureMessage: 'Your phone’s lock did not answer.' };

export const useEnableAppLock = createActionHook(enableAppLock, OPTIONS);
export const useDisableAppLock = createActionHook(disableAppLock, OPTIONS);
const useUnlockApp = createActionHook(unlockApp, OPTIONS);
const useSetAppSwitcherProtection = createActionHook(
  ({ deviceLock }, isEnabled: boolean) => deviceLock.setAppSwitcherProtection(isEnabled),
  {
    ...OPTIONS,
    allowsOverlap: true,
  },
);

/** Locks at launch and whenever the app enters the background, and prompts once for each lock. */
export function useAppLock(): AppLock {
  const { appLockOn } = useSettings();
  const [needsAuthentication, setNeedsAuthentication] = useState(appLockOn);
  const shouldPrompt = useRef(appLockOn);
  const unlock = useUnlockApp((result) => setNeedsAuthentication(result !== 'authenticated'));
  const setProtection = useEffectEvent(useSetAppSwitcherProtection().run);
  const isLocked = appLockOn && needsAuthentication;

  function promptOnce(): void {
    if (!isLocked || !shouldPrompt.current || AppState.currentState !== 'active') return;
    shouldPrompt.current = false;
    unlock.run();
  }
  const promptAtLaunch = useEffectEvent(promptOnce);

  useEffect(() => promptAtLaunch(), []);
  useEffect(() => setProtection(appLockOn), [appLockOn]);
  useAppStateChange((state) => {
    if (state === 'active') promptOnce();
    // Android's passcode prompt is another activity, so it backgrounds the app while it is already locked.
    if (state !== 'background' || isLocked) return;
    shouldPrompt.current = appLockOn;
    setNeedsAuthentication(appLockOn);
    if (appLockOn) Keyboard.dismiss();
  });

  return { isLocked, hasFailed: unlock.hasFailed || unlock.result === 'failed', requestUnlock: unlock.run };
}
