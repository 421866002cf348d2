import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { SPACING } from '../theme/metrics';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
}

interface RowProps extends ColumnProps {
  /** Pushes the first and last child to opposite edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'sm', style, ...props }: ColumnProps): ReactNode {
  return <View style={[{ gap: gap === 'none' ? 0 : SPACING[gap] }, style]} {...props} />;
}

export function Row({ spread = false, wrap = false, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: spread ? 'space-between' : 'flex-start',
          flexWrap: wrap ? 'wrap' : 'nowrap',
          maxWidth: '100%',
        },
        style,
      ]}
      {...props}
    />
  );
}

/** Takes a Row's free width. In a wrapping Row, it wraps when less than `minWidth` (at text scale 1) is free. */
export function Fill({ minWidth = 0, style, ...props }: ViewProps & { minWidth?: number }): ReactNode {
  const { textScale } = useTheme();
  // With flexShrink, Yoga would zero the basis of a row's only flexible child, and the row would never wrap.
  return (
    <View style={[{ flexGrow: 1, flexBasis: minWidth * textScale, maxWidth: '100%' }, style]} {...props} />
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.line }} />;
}
