import type { ColorRole } from '@quiltday/core/appearance/palette';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

interface IconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

export const Icon = memo(function Icon({ icon: Glyph, color = 'accent', size = 20 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
