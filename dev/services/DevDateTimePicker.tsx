import { Button } from '@quiltday/mobile/src/components/Button';
import { Sheet } from '@quiltday/mobile/src/components/Sheet';
import { useTheme } from '@quiltday/mobile/src/contexts/ThemeContext';
import type { DateTimePickerProps } from '@quiltday/mobile/src/types/dateTimePicker';
import { useState, type ReactNode } from 'react';
import { createDevState } from './devState';

/** Makes the picker throw while rendering, which shows the crash screen. */
export const shouldPickerCrash = createDevState('shouldPickerCrash', false);

export function DevDateTimePicker({
  title,
  mode,
  value,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [input, setInput] = useState({ value, isValid: true });
  if (shouldPickerCrash.get()) throw new Error('shouldPickerCrash is true');
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        required
        className="picker-input"
        aria-label={title}
        type={mode}
        min={minDate}
        max={maxDate}
        defaultValue={value}
        onChange={({ target }) => setInput({ value: target.value, isValid: target.validity.valid })}
        style={{ color: colors.ink, borderColor: colors.muted, colorScheme: isDark ? 'dark' : 'light' }}
      />
      <Button label="Set" disabled={!input.isValid} onPress={() => onConfirm(input.value)} />
    </Sheet>
  );
}
