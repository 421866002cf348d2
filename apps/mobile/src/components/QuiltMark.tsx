import { getSeverityColor } from '@quiltday/core/appearance/palette';
import { QUILT_MARK_SEVERITIES } from '@quiltday/core/appearance/quiltMark';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

export function QuiltMark({ size = 72 }: { size?: number }): ReactNode {
  const theme = useTheme();
  const gap = size * 0.05;
  const patchStyle = { width: size * 0.3, height: size * 0.3, borderRadius: size * 0.08 };
  return (
    <View aria-hidden style={{ gap }}>
      {QUILT_MARK_SEVERITIES.map((row, rowIndex) => (
        <View key={rowIndex} style={{ flexDirection: 'row', gap }}>
          {row.map((severity) => (
            <View
              key={severity}
              style={[patchStyle, { backgroundColor: getSeverityColor(theme, severity) }]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
