import type { PropsWithChildren, ReactNode } from 'react';
import { SPACING } from '../theme/metrics';
import { Fill, Row } from './Layout';
import { Screen } from './Screen';
import { Caption, Heading } from './Text';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  overline?: string;
  action?: ReactNode;
}

export function TabScreen({ title, overline, action, children }: TabScreenProps): ReactNode {
  return (
    <Screen hasTabBar>
      <Row gap="none" style={{ paddingTop: SPACING.lg }}>
        <Fill>
          {overline !== undefined && <Caption>{overline}</Caption>}
          <Heading level={1} preset="title">
            {title}
          </Heading>
        </Fill>
        {action}
      </Row>
      {children}
    </Screen>
  );
}
