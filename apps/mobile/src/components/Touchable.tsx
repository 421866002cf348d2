import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY } from '../theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  role: NonNullable<PressableProps['role']>;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a role, and shows its pressed and disabled states. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.45 },
});
