import { formatDay, formatTime } from '@quiltday/core/text/formatDate';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useRuntime } from '../contexts/RuntimeContext';
import type { DateTimePickerProps } from '../types/dateTimePicker';
import { Field, useInputStyle, type FieldProps, type FormBinding } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateTimeFieldProps
  extends FieldProps, Pick<DateTimePickerProps, 'mode' | 'value' | 'minDate' | 'maxDate'> {
  onChange: (value: string) => void;
}

export function DateTimeField({
  label,
  hint,
  error,
  onChange,
  ...pickerProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const inputStyle = useInputStyle(error !== undefined);
  const { mode, value } = pickerProps;
  const valueText = mode === 'time' ? formatTime(value) : formatDay(value, 'dayMonthYear');

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable role="button" aria-label={`${label}, ${valueText}`} onPress={() => setIsOpen(true)}>
        <Row spread style={inputStyle}>
          <Text>{valueText}</Text>
          <Icon icon={mode === 'time' ? Clock : CalendarDays} />
        </Row>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          onCancel={() => setIsOpen(false)}
          onConfirm={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      )}
    </Field>
  );
}

/** A DateTimeField bound to a string field of a react-hook-form form. */
export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Omit<DateTimeFieldProps, 'value' | 'onChange'> & FormBinding<Values, Output>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return <DateTimeField {...props} value={value} onChange={onChange} error={fieldState.error?.message} />;
}
