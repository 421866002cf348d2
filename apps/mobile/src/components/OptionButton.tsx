import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Fill } from './Layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface OptionButtonProps {
  label: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A full-width radio button. */
export function OptionButton({ label, detail, isSelected, onPress }: OptionButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isSelected
          ? { backgroundColor: colors.soft, borderColor: colors.accent }
          : { backgroundColor: colors.card, borderColor: colors.line },
      ]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'muted'} size={22} />
      <Fill>
        <Text preset="strong" color={isSelected ? 'accent' : 'ink'}>
          {label}
        </Text>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
});
