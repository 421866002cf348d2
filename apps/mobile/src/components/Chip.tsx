import { capitalizeFirst } from '@quiltday/core/text/formatWords';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibleName?: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: LucideIcon;
}

export interface Choice<Value> {
  value: Value;
  label: string;
  accessibleName?: string;
  icon?: LucideIcon;
}

export interface SingleChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface MultipleChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  /** Rendered after the last chip. */
  children?: ReactNode;
}

/** One choice for each distinct text, labelled with its first letter in upper case. */
export function toTextChoices<Value extends string>(texts: readonly Value[]): Choice<Value>[] {
  return [...new Set(texts)].map((text) => ({ value: text, label: capitalizeFirst(text) }));
}

export function toLockableChoice<Value>(value: Value, label: string, isLocked: boolean): Choice<Value> {
  return isLocked ? { value, label, accessibleName: `${label}, locked`, icon: Lock } : { value, label };
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function Chip({
  label,
  accessibleName,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const leadingIcon = isSelected ? Check : icon;
  const color = isSelected ? 'accent' : 'ink';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.soft, borderColor: colors.accent }
          : { borderColor: colors.line },
      ]}
    >
      {leadingIcon && <Icon icon={leadingIcon} color={color} size={15} />}
      <Text preset={isSelected ? 'captionStrong' : 'caption'} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function RadioChips<Value>({ label, choices, value, onChange }: SingleChoiceProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(({ value: choiceValue, ...choice }, index) => (
        <Chip
          key={index}
          {...choice}
          role="radio"
          isSelected={choiceValue === value}
          onPress={() => onChange(choiceValue)}
        />
      ))}
    </Row>
  );
}

export function CheckboxChips<Value>({
  label,
  choices,
  values,
  onChange,
  children,
}: MultipleChoiceProps<Value>): ReactNode {
  return (
    <Row wrap role="group" aria-label={label} style={styles.group}>
      {choices.map(({ value, ...choice }) => (
        <Chip
          key={choice.label}
          {...choice}
          role="checkbox"
          isSelected={values.includes(value)}
          onPress={() => onChange(toggleValue(values, value))}
        />
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 11,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
