import type { Day } from '@quiltday/core/calendar/day';
import type { EntryKey } from '@quiltday/core/calendar/diaryTime';
import {
  createContext,
  useCallback,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { getCurrentEntryKey } from '../actions/diary/currentEntryKey';
import { subscribeToChanges } from '../actions/subscribeToChanges';
import { useRuntime } from './RuntimeContext';
import { useRequiredContext } from './useRequiredContext';

const CurrentDayContext = createContext<EntryKey | null>(null);

export function CurrentDayProvider({ children }: PropsWithChildren): ReactNode {
  const runtime = useRuntime();
  const subscribe = useCallback((listener: () => void) => subscribeToChanges(runtime, listener), [runtime]);
  const date = useSyncExternalStore(subscribe, () => getCurrentEntryKey(runtime).date);
  const slot = useSyncExternalStore(subscribe, () => getCurrentEntryKey(runtime).slot);
  const entryKey = useMemo(() => ({ date, slot }), [date, slot]);
  return <CurrentDayContext value={entryKey}>{children}</CurrentDayContext>;
}

/** The diary date and slot that the clock selects. */
export function useCurrentEntryKey(): EntryKey {
  return useRequiredContext(CurrentDayContext, 'CurrentDayProvider');
}

export function useToday(): Day {
  return useCurrentEntryKey().date;
}
