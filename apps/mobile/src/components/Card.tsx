import type { LucideIcon } from 'lucide-react-native';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Divider, Row } from './Layout';
import { Heading, Text } from './Text';

export function Card({ title, style, children, ...props }: ViewProps & { title?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.card, borderColor: colors.line }, style]} {...props}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

/** A Card of rows, with a divider between each pair. */
export function ListCard({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <Card title={title} style={[styles.list, title !== undefined && styles.titledList]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

/** The small label above a card's headline. */
export function CardLabel({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <Row>
      <Icon icon={icon} size={16} />
      <Text preset="captionStrong" color="accent">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: 14, gap: SPACING.sm },
  list: { paddingVertical: 2, gap: 0 },
  titledList: { paddingTop: 14 },
});
