import type { ColorRole } from '@quiltday/core/appearance/palette';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { Row } from '../Layout';
import { Caption } from '../Text';

export function LegendItem({
  label,
  color,
  shape,
}: {
  label: string;
  color: ColorRole;
  shape: 'band' | 'line';
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs">
      <View style={[styles[shape], { backgroundColor: colors[color] }]} />
      <Caption>{label}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  band: { width: 16, height: 16, borderRadius: 4 },
  line: { width: 16, height: 4, borderRadius: 2 },
});
