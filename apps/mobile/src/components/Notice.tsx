import type { ColorRole } from '@quiltday/core/appearance/palette';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { IconText } from './IconText';

const TONES = {
  info: { icon: Info, color: 'muted' },
  good: { icon: CircleCheck, color: 'good' },
  caution: { icon: TriangleAlert, color: 'caution' },
  danger: { icon: CircleAlert, color: 'danger' },
} satisfies Record<string, { icon: LucideIcon; color: ColorRole }>;

export interface NoticeProps {
  tone?: keyof typeof TONES;
  text: string;
}

export function Notice({ tone = 'info', text }: NoticeProps): ReactNode {
  const { icon, color } = TONES[tone];
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <IconText
      icon={icon}
      iconColor={color}
      color={color}
      preset="caption"
      text={text}
      isAlert={tone === 'danger'}
    />
  );
}
