import {
  areLogTimesOrdered,
  DIARY_DAY_START,
  getEveningStart,
  type LogTimes,
} from '@quiltday/core/calendar/diaryTime';
import { formatTime } from '@quiltday/core/text/formatDate';
import { useState, type ReactNode } from 'react';
import { useSettings } from '../../contexts/SettingsContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { DateTimeField } from '../DateTimeField';
import { Caption } from '../Text';

const FIELDS = [
  {
    name: 'morningTime',
    label: 'Morning check-in',
    orderError: 'Choose a time before your evening check-in.',
  },
  {
    name: 'eveningTime',
    label: 'Evening check-in',
    orderError: 'Choose a time after your morning check-in.',
  },
] as const;

export function LogTimeFields(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [rejectedField, setRejectedField] = useState<keyof LogTimes | null>(null);

  function saveTime(name: keyof LogTimes, time: string): void {
    const isValid = areLogTimesOrdered({ ...settings, [name]: time });
    setRejectedField(isValid ? null : name);
    if (isValid) updateSettings.run({ [name]: time });
  }

  return (
    <>
      {FIELDS.map(({ name, label, orderError }) => (
        <DateTimeField
          key={name}
          mode="time"
          label={label}
          value={settings[name]}
          error={rejectedField === name ? orderError : undefined}
          onChange={(time) => saveTime(name, time)}
        />
      ))}
      <Caption>
        From {formatTime(getEveningStart(settings))}, what you log counts as evening. Anything before{' '}
        {formatTime(DIARY_DAY_START)} counts for the evening before.
      </Caption>
    </>
  );
}
