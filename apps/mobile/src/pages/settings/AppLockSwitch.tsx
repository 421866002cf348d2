import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/ListRow';
import { showToast } from '../../components/toasts';
import { useSettings } from '../../contexts/SettingsContext';
import { useDisableAppLock, useEnableAppLock } from '../../hooks/appLock';
import type { AuthenticationResult } from '../../types/deviceLock';

function reportResult(result: AuthenticationResult): void {
  if (result === 'notEnrolled') showToast('Set a passcode in your phone’s settings first.');
  if (result === 'failed') showToast('Your phone could not confirm it is you, so the lock is unchanged.');
}

export function AppLockSwitch(): ReactNode {
  const { appLockOn } = useSettings();
  const enable = useEnableAppLock(reportResult);
  const disable = useDisableAppLock(reportResult);
  return (
    <SwitchRow
      title="App lock"
      detail="Face, fingerprint or passcode. Widgets then show no values."
      value={appLockOn}
      onChange={(isOn) => (isOn ? enable.run() : disable.run())}
    />
  );
}
