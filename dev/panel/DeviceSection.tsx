import type { ReactNode } from 'react';
import { simulateAppSwitch } from '../services/devAppState';
import { shouldPickerCrash } from '../services/DevDateTimePicker';
import { authenticationResult, isAppSwitcherProtected } from '../services/devDeviceLock';
import { devTextScale } from '../services/devServices';
import { PanelButton, Section, StateSelect, useDevState } from './controls';

export function DeviceSection(): ReactNode {
  const isProtected = useDevState(isAppSwitcherProtected);
  return (
    <Section title="Device">
      <StateSelect label="Text scale" state={devTextScale} options={[1, 1.3, 1.5, 2]} />
      <StateSelect
        label="Unlock result"
        state={authenticationResult}
        options={['authenticated', 'cancelled', 'failed', 'notEnrolled']}
      />
      <StateSelect label="Pickers crash" state={shouldPickerCrash} options={[false, true]} />
      <PanelButton label="Leave the app and return" onClick={simulateAppSwitch} />
      <p>App switcher picture: {isProtected ? 'hidden' : 'visible'}.</p>
    </Section>
  );
}
