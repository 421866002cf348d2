import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { SPACING } from '../theme/metrics';
import { Button } from './Button';
import { Card } from './Card';
import { Notice } from './Notice';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** Omits the spinner, for a card that may turn out to have nothing to show. */
  isOptional?: boolean;
  children: (data: Data) => ReactNode;
}

// Most reads finish sooner, and a spinner shown for one frame would flicker.
const SPINNER_DELAY_MS = 400;

function DelayedSpinner(): ReactNode {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isVisible && (
      <ActivityIndicator aria-label="Loading" color={colors.accent} style={{ padding: SPACING.xl }} />
    )
  );
}

/** Renders a query's data, or its loading or error state. */
export function QueryView<Data>({ query, isOptional = false, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) {
    return (
      <Card>
        <Notice tone="danger" text="This could not be loaded. Your diary has not been changed." />
        <Button variant="soft" label="Retry" onPress={() => void query.refetch()} />
      </Card>
    );
  }
  if (query.data === undefined) return !isOptional && <DelayedSpinner />;
  return children(query.data);
}
