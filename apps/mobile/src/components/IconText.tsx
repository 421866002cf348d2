import type { ColorRole } from '@quiltday/core/appearance/palette';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { getTextStyle, type TextPreset } from '../theme/typography';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface IconTextProps {
  icon: LucideIcon;
  text: string;
  iconColor?: ColorRole;
  color?: ColorRole;
  preset?: TextPreset;
  isAlert?: boolean;
}

/** Text with an icon centered on its first line. */
export function IconText({
  icon,
  text,
  iconColor,
  color,
  preset = 'body',
  isAlert = false,
}: IconTextProps): ReactNode {
  const { textScale } = useTheme();
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <View style={{ height: getTextStyle(preset, textScale).lineHeight, justifyContent: 'center' }}>
        <Icon icon={icon} color={iconColor} size={17} />
      </View>
      <Text role={isAlert ? 'alert' : undefined} preset={preset} color={color}>
        {text}
      </Text>
    </Row>
  );
}
