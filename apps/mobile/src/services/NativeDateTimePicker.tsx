import { toInstant, toWallClock } from '@quiltday/core/calendar/wallClock';
import { useEffect, useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../types/dateTimePicker';

// The picker works on Date objects. Noon in mid-January avoids DST transitions in the unused half.
const NEUTRAL_WALL_CLOCK = { date: '2027-01-15', time: '12:00' };

function toPickerDate(mode: DateTimePickerProps['mode'], value: string): Date {
  return new Date(toInstant({ ...NEUTRAL_WALL_CLOCK, [mode]: value }));
}

export function NativeDateTimePicker({
  mode,
  value,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const date = useMemo(() => toPickerDate(mode, value), [mode, value]);
  // The picker is a native modal, which would stay usable above the lock screen.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && onCancel());
    return () => subscription.remove();
  }, [onCancel]);

  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={date}
      minimumDate={minDate ? toPickerDate('date', minDate) : undefined}
      maximumDate={maxDate ? toPickerDate('date', maxDate) : undefined}
      onConfirm={(selectedDate) => onConfirm(toWallClock(selectedDate.getTime())[mode])}
      onCancel={onCancel}
    />
  );
}
