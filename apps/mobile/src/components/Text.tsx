import type { ColorRole } from '@quiltday/core/appearance/palette';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { getTextStyle, type TextPreset } from '../theme/typography';

interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorRole;
  align?: 'center' | 'right';
  /** Limits the text scale inside a control of fixed width. */
  maxScale?: number;
}

export function Text({
  preset = 'body',
  color = 'ink',
  align,
  maxScale = Infinity,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, textScale } = useTheme();
  return (
    <NativeText
      // The theme's text scale already includes the system font scale.
      allowFontScaling={false}
      style={[
        getTextStyle(preset, Math.min(textScale, maxScale)),
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Heading({
  level = 2,
  preset = 'strong',
  ...props
}: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} preset={preset} {...props} />;
}

export function Caption(props: TextProps): ReactNode {
  return <Text preset="caption" color="muted" {...props} />;
}
