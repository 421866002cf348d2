import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import type { SingleChoiceProps } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.soft }]}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'onAccent' : 'muted';
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-label={choice.accessibleName}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.segment}
          >
            <View style={[styles.content, isSelected && { backgroundColor: colors.accent }]}>
              {choice.icon && <Icon icon={choice.icon} color={color} size={12} />}
              <Text preset={isSelected ? 'strong' : 'body'} color={color} maxScale={1.6}>
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.button },
  segment: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, padding: 3 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    padding: SPACING.xs,
    borderRadius: RADIUS.button - 3,
  },
});
