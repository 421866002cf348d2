import type { AuthenticationResult, DeviceLock } from '@quiltday/mobile/src/types/deviceLock';
import { createDevState } from './devState';

/** The result of every authentication, as set in the dev panel. */
export const authenticationResult = createDevState<AuthenticationResult>(
  'authenticationResult',
  'authenticated',
);

/** Whether a phone would hide the app's content in the app switcher. */
export const isAppSwitcherProtected = createDevState('isAppSwitcherProtected', false);

export const devDeviceLock: DeviceLock = {
  authenticate: () => Promise.resolve(authenticationResult.get()),
  setAppSwitcherProtection: (isEnabled) => {
    isAppSwitcherProtected.set(isEnabled);
    return Promise.resolve();
  },
};
