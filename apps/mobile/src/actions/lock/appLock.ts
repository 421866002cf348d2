import type { AuthenticationResult, DeviceLock } from '../../types/deviceLock';
import type { ActionContext } from '../actionContext';

type LockContext = ActionContext & { deviceLock: DeviceLock };

export type UnlockResult = Exclude<AuthenticationResult, 'notEnrolled'>;

/**
 * A device with no passcode cannot authenticate anyone, and would otherwise lock the user out.
 * That happens when the passcode is removed, or when the OS backup restores `appLockOn` to a new device.
 */
async function authenticateIfEnrolled(deviceLock: DeviceLock, promptMessage: string): Promise<UnlockResult> {
  const result = await deviceLock.authenticate(promptMessage);
  return result === 'notEnrolled' ? 'authenticated' : result;
}

export function unlockApp({ deviceLock }: LockContext): Promise<UnlockResult> {
  return authenticateIfEnrolled(deviceLock, 'Unlock Quiltday');
}

/** Sets `appLockOn` only when the result is `authenticated`. */
export async function enableAppLock({ deviceLock, settings }: LockContext): Promise<AuthenticationResult> {
  const result = await deviceLock.authenticate('Turn on the app lock');
  if (result === 'authenticated') await settings.update({ appLockOn: true });
  return result;
}

/** Clears `appLockOn` only when the result is `authenticated`. */
export async function disableAppLock({ deviceLock, settings }: LockContext): Promise<UnlockResult> {
  const result = await authenticateIfEnrolled(deviceLock, 'Turn off the app lock');
  if (result === 'authenticated') await settings.update({ appLockOn: false });
  return result;
}
