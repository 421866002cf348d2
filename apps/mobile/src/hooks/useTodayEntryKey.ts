import { isSameEntryKey, type EntryKey, type Slot } from '@quiltday/core/calendar/diaryTime';
import { useState } from 'react';
import { getCurrentEntryKey } from '../actions/diary/currentEntryKey';
import { useCurrentEntryKey } from '../contexts/CurrentDayContext';
import { useRuntime } from '../contexts/RuntimeContext';
import { useAppStateChange } from './useAppStateChange';

export interface EntrySelection {
  /** The Entry on screen. */
  entryKey: EntryKey;
  /** The Entry that a tap made now belongs to. It differs from `entryKey` only until a stale screen re-renders. */
  getTargetKey: () => EntryKey;
  selectSlot: (slot: Slot) => void;
}

/** Today's Entry: the clock's slot, or the one chosen since the slot began and the app came to the foreground. */
export function useTodayEntryKey(): EntrySelection {
  const runtime = useRuntime();
  const clockKey = useCurrentEntryKey();
  const [override, setOverride] = useState<{ clockKey: EntryKey; slot: Slot } | null>(null);

  useAppStateChange(() => setOverride(null));

  const applyOverride = (key: EntryKey): EntryKey =>
    override && isSameEntryKey(override.clockKey, key) ? { date: key.date, slot: override.slot } : key;

  return {
    entryKey: applyOverride(clockKey),
    getTargetKey: () => applyOverride(getCurrentEntryKey(runtime)),
    selectSlot: (slot) => setOverride({ clockKey, slot }),
  };
}
