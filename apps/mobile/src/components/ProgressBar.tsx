import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { RADIUS } from '../theme/metrics';

/** A horizontal bar filled to `fraction`, from 0 to 1. */
export function Bar({
  fraction,
  color,
  ...props
}: ViewProps & { fraction: number; color: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.line }]} {...props}>
      <View style={[styles.fill, { width: `${Math.min(1, fraction) * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

export function ProgressBar({ label, value, max }: { label: string; value: number; max: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * value) / max)}
      fraction={value / max}
      color={colors.accent}
    />
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: RADIUS.pill, alignSelf: 'stretch' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
