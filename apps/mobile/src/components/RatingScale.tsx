import { getSeverityColor, getSeverityTextRole } from '@quiltday/core/appearance/palette';
import { MAX_RATING } from '@quiltday/core/diary/ratings';
import { memo, startTransition, useOptimistic, useState, type ReactNode } from 'react';
import { StyleSheet, TouchableWithoutFeedback, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { useStableCallback } from '../hooks/useStableCallback';
import { waitForPaint } from '../hooks/waitForPaint';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, RADIUS } from '../theme/metrics';
import { Text } from './Text';

interface RatingScaleProps {
  label: string;
  value: number | null;
  onSelect: (rating: number, wasSelected: boolean) => void;
  /** Whether a higher rating is better. */
  isReversed?: boolean;
  /** Wraps the cells into two rows. */
  isLarge: boolean;
}

interface RatingCellProps extends Pick<RatingScaleProps, 'label' | 'isLarge'> {
  onSelect: (rating: number) => void;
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
  const [isPressed, setIsPressed] = useState(false);
  // Pressable also re-renders on hover and focus, which delays the paint of the selection.
  return (
    <TouchableWithoutFeedback
      onPress={() => onSelect(rating)}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    >
      <View
        role="radio"
        aria-label={`${label} ${rating} of ${MAX_RATING}`}
        aria-checked={isSelected}
        style={[isLarge ? styles.largeCell : styles.cell, isSelected && styles.selectedCell]}
      >
        {isSelected && (
          <View
            style={[styles.ring, { borderColor: theme.colors.ink, backgroundColor: theme.colors.card }]}
          />
        )}
        <View
          style={[
            styles.patch,
            { backgroundColor: getSeverityColor(theme, severity) },
            isPressed && styles.pressedPatch,
          ]}
        >
          <Text
            preset={isSelected ? 'strong' : 'body'}
            color={getSeverityTextRole(severity)}
            maxScale={isLarge ? 1.7 : 1.1}
          >
            {rating}
          </Text>
        </View>
      </View>
    </TouchableWithoutFeedback>
  );
});

export function RatingScale({
  label,
  value,
  onSelect,
  isReversed = false,
  isLarge,
}: RatingScaleProps): ReactNode {
  const [selectedRating, setSelectedRating] = useOptimistic(value);
  // Only the two cells that change render at once. State set by `onSelect` renders after they have painted.
  const selectRating = useStableCallback((rating: number) =>
    startTransition(async () => {
      setSelectedRating(rating);
      onSelect(rating, rating === selectedRating);
      await waitForPaint();
    }),
  );
  return (
    <View role="radiogroup" aria-label={label} style={[styles.scale, isLarge && styles.largeScale]}>
      {RATINGS.map((rating) => (
        <RatingCell
          key={rating}
          label={label}
          rating={rating}
          severity={isReversed ? MAX_RATING - rating : rating}
          isSelected={rating === selectedRating}
          isLarge={isLarge}
          onSelect={selectRating}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', marginHorizontal: -3, userSelect: 'none' },
  largeScale: { flexWrap: 'wrap' },
  cell: { flex: 1, height: MIN_TOUCH_SIZE, padding: 1 },
  largeCell: { width: '16.66%', height: 58, padding: 2.5 },
  selectedCell: { zIndex: 1 },
  patch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.cell },
  pressedPatch: { opacity: PRESSED_OPACITY },
  ring: {
    position: 'absolute',
    inset: -3,
    borderWidth: 2,
    borderRadius: RADIUS.cell + 4,
    pointerEvents: 'none',
  },
});
