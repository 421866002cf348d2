import type { Database } from '@quiltday/storage/store';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Runtime } from '../actions/runtime';
import type { QueryPriority } from '../contexts/QueryProvider';
import { useRuntime } from '../contexts/RuntimeContext';

interface QueryHookOptions {
  /** 'deferred' re-runs only once changes pause, which keeps an expensive read out of a burst of taps. */
  priority?: QueryPriority;
  /** Shows the previous result while new arguments load. The result must describe its own arguments. */
  keepsPreviousData?: boolean;
}

type QueryHook<Args extends unknown[], Data> = (...args: Args) => UseQueryResult<Data>;

/** Creates a hook that runs `load` while its screen is focused, and again after each change. */
export function createQueryHook<Args extends unknown[], Data>(
  name: string,
  load: (runtime: Runtime, ...args: Args) => Promise<Data>,
  { priority = 'immediate', keepsPreviousData = false }: QueryHookOptions = {},
): QueryHook<Args, Data> {
  return function useLocalQuery(...args) {
    const runtime = useRuntime();
    return useQuery<Data>({
      queryKey: [priority, name, ...args],
      queryFn: () => load(runtime, ...args),
      enabled: useIsFocused(),
      placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    });
  };
}

/** `createQueryHook` for a read that needs only the database. */
export function createReadHook<Args extends unknown[], Data>(
  name: string,
  read: (db: Database, ...args: Args) => Promise<Data>,
  options?: QueryHookOptions,
): QueryHook<Args, Data> {
  return createQueryHook(name, ({ store }, ...args: Args) => store.read((db) => read(db, ...args)), options);
}
