import type { ReactNode } from 'react';
import { useSettings } from '../../contexts/SettingsContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { SwitchRow } from '../ListRow';

const SWITCH_TEXTS = {
  largeButtons: { title: 'Large buttons', detail: 'Easier to tap with sore hands' },
  hapticsOn: { title: 'Haptics', detail: 'A light buzz with each tap you log' },
  checkInRemindersOn: { title: 'Check-in reminders', detail: 'At your morning and evening times' },
  hideMedicationNames: {
    title: 'Hide drug names',
    detail: 'Reminders leave out the name. The app lock does this too.',
  },
  forecastNoticeOn: { title: 'Evening forecast', detail: 'Only when tomorrow looks rough' },
  pacingNoticeOn: { title: 'Pacing warnings', detail: 'One a day at most, and never at night' },
  analyticsOn: {
    title: 'Share usage',
    detail: 'Anonymous counts of which screens are opened. Never anything you log.',
  },
};

export function SettingSwitch({ name }: { name: keyof typeof SWITCH_TEXTS }): ReactNode {
  const settings = useSettings();
  const { hasLargeButtons } = useTheme();
  const updateSettings = useUpdateSettings();
  const isOn = name === 'largeButtons' ? hasLargeButtons : settings[name];
  return (
    <SwitchRow
      {...SWITCH_TEXTS[name]}
      value={isOn}
      onChange={(value) => updateSettings.run({ [name]: value })}
    />
  );
}
