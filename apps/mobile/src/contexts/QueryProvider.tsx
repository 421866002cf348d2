import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { subscribeToChanges } from '../actions/subscribeToChanges';
import { useRuntime } from './RuntimeContext';

/** The first element of a local query's key, which decides when a change re-runs it. */
export type QueryPriority = 'immediate' | 'deferred';

const DEFERRED_REFETCH_DELAY_MS = 1000;

function createQueryClient(): QueryClient {
  const client: QueryClient = new QueryClient({
    mutationCache: new MutationCache({
      // The person waits to see an action's effect, which may also lie outside the stores (a permission).
      onSettled: (_result, _error, _args, _context, mutation) => {
        if (mutation.meta?.isAutosave) return;
        void invalidateLocalQueries(client, 'immediate');
        void invalidateLocalQueries(client, 'deferred');
      },
    }),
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
  return client;
}

async function invalidateLocalQueries(client: QueryClient, priority: QueryPriority): Promise<void> {
  // Invalidation alone reuses a first fetch that is in flight, which may predate the change.
  await client.cancelQueries({ queryKey: [priority] });
  await client.invalidateQueries({ queryKey: [priority] });
}

/** Invalidates every local query after any change, so that no screen can show a stale number. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const runtime = useRuntime();
  const [client] = useState(createQueryClient);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribeToChanges(runtime, () => {
      void invalidateLocalQueries(client, 'immediate');
      clearTimeout(timer);
      timer = setTimeout(() => void invalidateLocalQueries(client, 'deferred'), DEFERRED_REFETCH_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [runtime, client]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
