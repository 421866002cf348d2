import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { QueryView } from './QueryView';
import { StackScreen } from './StackScreen';

interface PendingScreenProps {
  title: string;
  query: UseQueryResult;
  /** Shown if the query succeeds without finding the screen's record. */
  missingMessage?: string;
}

/** Replaces a screen whose record is loading, failed to load or does not exist. */
export function PendingScreen({ title, query, missingMessage }: PendingScreenProps): ReactNode {
  return (
    <StackScreen title={title}>
      <QueryView query={query}>
        {() => missingMessage !== undefined && <EmptyState message={missingMessage} />}
      </QueryView>
    </StackScreen>
  );
}
