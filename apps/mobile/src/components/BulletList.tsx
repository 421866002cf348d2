import Dot from 'lucide-react-native/icons/dot';
import type { ReactNode } from 'react';
import { IconText } from './IconText';

export function BulletList({ items }: { items: readonly string[] }): ReactNode {
  return items.map((text, index) => <IconText key={index} icon={Dot} text={text} />);
}
