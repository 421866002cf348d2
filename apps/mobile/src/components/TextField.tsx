import type { ReactNode, Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { getTextStyle } from '../theme/typography';
import { Field, useInputStyle, type FieldProps, type FormBinding } from './Field';

type TextFieldProps = FieldProps & Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, multiline, ...props }: TextFieldProps): ReactNode {
  const { colors, textScale, isDark } = useTheme();
  const inputStyle = useInputStyle(error !== undefined) as TextStyle;
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        allowFontScaling={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        multiline={multiline}
        style={[
          inputStyle,
          getTextStyle('body', textScale),
          { color: colors.ink },
          multiline && [styles.multiline, { minHeight: 104 * textScale }],
        ]}
        {...props}
      />
    </Field>
  );
}

/** A TextField bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: TextFieldProps & FormBinding<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({ multiline: { textAlignVertical: 'top' } });
