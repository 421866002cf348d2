import type { LucideIcon } from 'lucide-react-native';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Divider, Row } from './Layout';
import { Heading, Text } from './Text';

interface CardProps extends ViewProps {
  ref?: Ref<View>;
  title?: string;
  /** Removes the bottom padding, which the height of a final text button already provides. */
  endsWithTextButton?: boolean;
}

export function Card({ title, endsWithTextButton = false, style, children, ...props }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.line },
        endsWithTextButton && styles.noBottomPadding,
        style,
      ]}
      {...props}
    >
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
  noBottomPadding: { paddingBottom: 2 },
  list: { paddingVertical: 2, gap: 0 },
  titledList: { paddingTop: 14 },
});
