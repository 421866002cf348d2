import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createDebouncedTask, type DebouncedTask } from '../actions/refresh/debouncedTask';
import type { Runtime } from '../actions/runtime';
import { subscribeToChanges } from '../actions/subscribeToChanges';
import { useRuntime } from './RuntimeContext';

/** The first element of a local query's key, which decides when a change re-runs it. */
export type QueryPriority = 'immediate' | 'deferred';

const REFETCH_DELAYS_MS: Record<QueryPriority, number> = { immediate: 0, deferred: 1000 };

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With gcTime 0 a screen never opens on data cached by an earlier visit.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches in rounds that never overlap, so that a burst of changes cannot build a backlog of reads. */
function createRefetchTask(client: QueryClient, priority: QueryPriority): DebouncedTask {
  const queryKey = [priority];
  return createDebouncedTask(async () => {
    // A fetch in flight may predate the change, and invalidation would reuse it, so it is awaited first.
    await client.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
    await client.cancelQueries({ queryKey });
    await client.invalidateQueries({ queryKey });
  }, REFETCH_DELAYS_MS[priority]);
}

function refetchOnChange(client: QueryClient, runtime: Runtime): () => void {
  const immediate = createRefetchTask(client, 'immediate');
  const deferred = createRefetchTask(client, 'deferred');
  const unsubscribeFromChanges = subscribeToChanges(runtime, () => {
    immediate.requestRun();
    deferred.requestRun();
  });
  // The person waits to see an action's effect, which may also lie outside the stores (a permission).
  const unsubscribeFromActions = client.getMutationCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || event.mutation.meta?.isAutosave)
      return;
    immediate.runNow();
    deferred.runNow();
  });
  return () => {
    unsubscribeFromChanges();
    unsubscribeFromActions();
  };
}

/** Invalidates every local query after any change, so that no screen can show a stale number. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const runtime = useRuntime();
  const [client] = useState(createQueryClient);
  useEffect(() => refetchOnChange(client, runtime), [client, runtime]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
