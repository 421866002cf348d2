import type { ColorRole } from '@quiltday/core/appearance/palette';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  soft: { background: 'soft', foreground: 'accent' },
  danger: { background: 'danger', foreground: 'onAccent' },
  text: { background: null, foreground: 'accent' },
  dangerText: { background: null, foreground: 'danger' },
} satisfies Record<string, { background: ColorRole | null; foreground: ColorRole }>;

interface ButtonProps {
  label: string;
  /** Extends `label` where the screen has several buttons with the same one. */
  accessibleName?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Keeps the button at its content's width inside a Column. */
  alignStart?: boolean;
  disabled?: boolean;
  isBusy?: boolean;
}

export const Button = memo(function Button({
  label,
  accessibleName,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  alignStart = false,
  disabled = false,
  isBusy = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        alignStart && styles.alignStart,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} />}
      <Text preset="strong" color={foreground} align={alignStart ? undefined : 'center'}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={18} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.button,
  },
  filled: { minHeight: 52, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  alignStart: { alignSelf: 'flex-start', justifyContent: 'flex-start' },
});
