import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../../test/testContext';
import type { AuthenticationResult } from '../../types/deviceLock';
import { disableAppLock, enableAppLock, unlockApp } from './appLock';

async function createLockContext(result: AuthenticationResult, appLockOn: boolean) {
  const context = await createTestContext();
  await context.settings.update({ appLockOn });
  return {
    ...context,
    deviceLock: { authenticate: async () => result, setAppSwitcherProtection: async () => {} },
  };
}

describe('enableAppLock', () => {
  it('turns the lock on after a successful authentication', async () => {
    const context = await createLockContext('authenticated', false);
    await enableAppLock(context);
    expect(context.settings.get().appLockOn).toBe(true);
  });

  it.each(['cancelled', 'failed', 'notEnrolled'] as const)(
    'leaves the lock off when the result is %s',
    async (result) => {
      const context = await createLockContext(result, false);
      expect(await enableAppLock(context)).toBe(result);
      expect(context.settings.get().appLockOn).toBe(false);
    },
  );
});

describe('disableAppLock', () => {
  it.each(['authenticated', 'notEnrolled'] as const)(
    'turns the lock off when the result is %s',
    async (result) => {
      const context = await createLockContext(result, true);
      await disableAppLock(context);
      expect(context.settings.get().appLockOn).toBe(false);
    },
  );

  it.each(['cancelled', 'failed'] as const)('leaves the lock on when the result is %s', async (result) => {
    const context = await createLockContext(result, true);
    await disableAppLock(context);
    expect(context.settings.get().appLockOn).toBe(true);
  });
});

describe('unlockApp', () => {
  it('does not unlock after a failed authentication', async () => {
    expect(await unlockApp(await createLockContext('failed', true))).toBe('failed');
  });

  it('unlocks on a device that no longer has a passcode', async () => {
    expect(await unlockApp(await createLockContext('notEnrolled', true))).toBe('authenticated');
  });
});
