import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Column } from './Layout';
import { QuiltMark } from './QuiltMark';
import { Screen } from './Screen';
import { Heading, Text } from './Text';

/** A full-screen message that needs neither navigation nor stored data. */
export function MessageScreen({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  return (
    <Screen>
      <Column gap="lg" style={styles.container}>
        <QuiltMark size={96} />
        <Heading level={1} preset="headline" align="center">
          {title}
        </Heading>
        <Text align="center">{message}</Text>
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
});
