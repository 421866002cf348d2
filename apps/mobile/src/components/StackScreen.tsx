import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Fill, Row } from './Layout';
import { Screen, type ScreenProps } from './Screen';
import { Caption, Heading } from './Text';

interface StackScreenProps extends Pick<ScreenProps, 'footer' | 'scrollKey' | 'children'> {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  /** 'close' suits a flow that has a Back button of its own. */
  exit?: 'back' | 'close';
}

const HEADER_MAX_SCALE = 1.3;

export function StackScreen({
  title,
  subtitle,
  action,
  exit = 'back',
  ...screenProps
}: StackScreenProps): ReactNode {
  const navigation = useNavigation();
  const isBack = exit === 'back';
  const header = (
    <Row gap="md" style={styles.header}>
      <IconButton
        label={isBack ? 'Back' : 'Close'}
        icon={isBack ? ChevronLeft : X}
        onPress={() => navigation.goBack()}
      />
      <Fill>
        <Heading level={1} preset="headline" maxScale={HEADER_MAX_SCALE}>
          {title}
        </Heading>
        {subtitle !== undefined && <Caption maxScale={HEADER_MAX_SCALE}>{subtitle}</Caption>}
      </Fill>
      {action}
    </Row>
  );
  return <Screen header={header} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: 10 },
});
