import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DisclosureProps extends PropsWithChildren {
  title: string;
  isInitiallyOpen?: boolean;
}

export function Disclosure({ title, isInitiallyOpen = false, children }: DisclosureProps): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <Column style={isOpen && { paddingBottom: SPACING.md }}>
      <Touchable role="button" aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Row spread style={{ minHeight: MIN_TOUCH_SIZE }}>
          <Text preset="strong">{title}</Text>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} color="ink" />
        </Row>
      </Touchable>
      {isOpen && children}
    </Column>
  );
}
