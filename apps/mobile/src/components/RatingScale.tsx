import { getSeverityColor, getSeverityTextRole } from '@quiltday/core/appearance/palette';
import { MAX_RATING } from '@quiltday/core/diary/ratings';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RatingScaleProps {
  label: string;
  value: number | null;
  /** Pass a stable function, so that a tap re-renders only the two cells that change. */
  onSelect: (rating: number) => void;
  /** Whether a higher rating is better. */
  isReversed?: boolean;
  /** Wraps the cells into two rows. */
  isLarge: boolean;
}

interface RatingCellProps extends Pick<RatingScaleProps, 'label' | 'onSelect' | 'isLarge'> {
  rating: number;
  severity: number;
  isSelected: boolean;
}

const RATINGS = Array.from({ length: MAX_RATING + 1 }, (_, rating) => rating);

const RatingCell = memo(function RatingCell({
  label,
  rating,
  severity,
  isSelected,
  isLarge,
  onSelect,
}: RatingCellProps): ReactNode {
  const theme = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={`${label} ${rating} of ${MAX_RATING}`}
      aria-checked={isSelected}
      onPress={() => onSelect(rating)}
      style={[isLarge ? styles.largeCell : styles.cell, isSelected && styles.selectedCell]}
    >
      {isSelected && (
        <View style={[styles.ring, { borderColor: theme.colors.ink, backgroundColor: theme.colors.card }]} />
      )}
      <View style={[styles.patch, { backgroundColor: getSeverityColor(theme, severity) }]}>
        <Text
          preset={isSelected ? 'strong' : 'body'}
          color={getSeverityTextRole(severity)}
          maxScale={isLarge ? 1.7 : 1.1}
        >
          {rating}
        </Text>
      </View>
    </Touchable>
  );
});

export function RatingScale({
  label,
  value,
  onSelect,
  isReversed = false,
  isLarge,
}: RatingScaleProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.scale, isLarge && styles.largeScale]}>
      {RATINGS.map((rating) => (
        <RatingCell
          key={rating}
          label={label}
          rating={rating}
          severity={isReversed ? MAX_RATING - rating : rating}
          isSelected={rating === value}
          isLarge={isLarge}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', marginHorizontal: -3 },
  largeScale: { flexWrap: 'wrap' },
  cell: { flex: 1, height: MIN_TOUCH_SIZE, padding: 1 },
  largeCell: { width: '16.66%', height: 58, padding: 2.5 },
  selectedCell: { zIndex: 1 },
  patch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.cell },
  ring: {
    position: 'absolute',
    inset: -3,
    borderWidth: 2,
    borderRadius: RADIUS.cell + 4,
    pointerEvents: 'none',
  },
});
