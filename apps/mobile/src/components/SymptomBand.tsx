import { describeRating, RATING_LABELS, type RatingField } from '@quiltday/core/diary/ratings';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { Column, Row } from './Layout';
import { RatingScale } from './RatingScale';
import { Caption, Text } from './Text';

interface SymptomBandProps {
  field: RatingField;
  value: number | null;
  /** Whether Bad day filled in the value. */
  isFilled?: boolean;
  onSelect: (field: RatingField, rating: number, wasSelected: boolean) => void;
}

export const SymptomBand = memo(function SymptomBand({
  field,
  value,
  isFilled = false,
  onSelect,
}: SymptomBandProps): ReactNode {
  const { hasLargeButtons, hasLargeText } = useTheme();
  const isSleep = field === 'sleepQuality';
  return (
    <Column gap="xs">
      <Row spread wrap gap="none" style={hasLargeText && styles.stackedHeader}>
        <Text preset="strong">{RATING_LABELS[field]}</Text>
        {value === null ? (
          <Caption>{isSleep ? '0 awful · 10 refreshing' : '0 none · 10 worst'}</Caption>
        ) : (
          <Text>
            <Text preset="strong">{value}</Text> · {isFilled ? 'From Bad day' : describeRating(field, value)}
          </Text>
        )}
      </Row>
      <RatingScale
        label={RATING_LABELS[field]}
        value={value}
        onSelect={(rating, wasSelected) => onSelect(field, rating, wasSelected)}
        isReversed={isSleep}
        isLarge={hasLargeButtons}
      />
    </Column>
  );
});

// Large text always takes two lines. Wrapping only when needed would move the cells after a tap.
const styles = StyleSheet.create({
  stackedHeader: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
});
