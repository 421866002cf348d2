import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Column } from './Layout';
import { QuiltMark } from './QuiltMark';
import { Text } from './Text';

/** `children` is the one button that leads on from the empty state. */
export function EmptyState({ message, children }: PropsWithChildren<{ message: string }>): ReactNode {
  return (
    <Column gap="lg" style={styles.container}>
      <QuiltMark />
      <Text align="center">{message}</Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: SPACING.xl, paddingHorizontal: SPACING.sm },
});
