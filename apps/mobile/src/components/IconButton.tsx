import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: 'soft' | 'plain';
  disabled?: boolean;
}

export function IconButton({ label, icon, onPress, variant = 'soft', disabled }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, variant === 'soft' && { backgroundColor: colors.soft }]}
    >
      <Icon icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
