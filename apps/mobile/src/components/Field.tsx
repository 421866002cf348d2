import type { PropsWithChildren, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { ViewStyle } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../theme/metrics';
import { Column } from './Layout';
import { Caption, Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A control's visible label, with its hint and error. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text preset="captionStrong">{label}</Text>
      {children}
      {error !== undefined && (
        <Text role="alert" preset="captionStrong" color="danger">
          {error}
        </Text>
      )}
      {hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}

/** The outline shared by text inputs and picker fields. */
export function useInputStyle(hasError: boolean): ViewStyle {
  const { colors } = useTheme();
  return {
    minHeight: 52,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: SPACING.md,
    borderColor: hasError ? colors.danger : colors.muted,
    backgroundColor: colors.card,
  };
}
