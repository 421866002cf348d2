import type { Day } from '@quiltday/core/calendar/day';
import type { DiaryChange } from '@quiltday/core/diary/diaryChange';
import {
  applyDiaryCommand,
  createEmptyDiaryDay,
  getEditedFieldKey,
  type DiaryCommand,
  type DiaryDay,
  type DiaryEdit,
} from '@quiltday/core/diary/diaryDay';
import { getDiaryDay } from '@quiltday/storage/queries/diary';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { saveDiaryCommands, undoDiaryChange } from '../actions/diary/diaryWrites';
import { cancelRetry, offerRetry } from '../components/toasts';
import { useRuntime } from '../contexts/RuntimeContext';
import { createActionHook } from './createActionHook';
import { createReadHook } from './createQueryHook';
import { useAppStateChange } from './useAppStateChange';
import { waitForPaint } from './waitForPaint';

interface PendingSave {
  date: Day;
  commands: DiaryCommand[];
}

type SaveDiaryEdits = (
  date: Day,
  edits: readonly DiaryEdit[],
  onSaved?: (change: DiaryChange) => void,
) => void;

export interface DiaryEditor {
  query: UseQueryResult<DiaryDay>;
  /** The stored day with the pending edits applied. */
  diaryDay: DiaryDay;
  isSaving: boolean;
  /** The latest save, for as long as Undo is offered for it. */
  lastChange: DiaryChange | null;
  saveEdits: SaveDiaryEdits;
  undoChange: (change: DiaryChange) => void;
  clearLastChange: () => void;
}

const QUERY_NAME = 'diaryDay';
const useDiaryDay = createReadHook(QUERY_NAME, getDiaryDay);
const useUndoDiaryChange = createActionHook(undoDiaryChange, { allowsOverlap: true });

/** Shows an edit at once and writes it after the next paint. A failed write is rolled back and offers Retry. */
export function useDiaryEditor(date: Day): DiaryEditor {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const query = useDiaryDay(date);
  const undo = useUndoDiaryChange();
  const [pendingSaves, setPendingSaves] = useState<PendingSave[]>([]);
  const [lastChange, setLastChange] = useState<DiaryChange | null>(null);

  // An Undo offered after an absence would revert a change that the person no longer has in mind.
  useAppStateChange(() => setLastChange(null));
  useFocusEffect(useCallback(() => setLastChange(null), []));

  async function writeEdits(...[targetDate, edits, onSaved]: Parameters<SaveDiaryEdits>): Promise<void> {
    const at = runtime.clock.getTime();
    const save: PendingSave = {
      date: targetDate,
      commands: edits.map((edit) => ({ ...edit, at, source: 'app' })),
    };
    setPendingSaves((saves) => [...saves, save]);
    try {
      await waitForPaint();
      const change = await saveDiaryCommands(runtime, targetDate, save.commands);
      for (const edit of edits) cancelRetry(getEditedFieldKey(targetDate, edit));
      queryClient.setQueryData(['immediate', QUERY_NAME, targetDate], change.after);
      setLastChange(change);
      onSaved?.(change);
    } catch {
      for (const edit of edits)
        offerRetry(getEditedFieldKey(targetDate, edit), () => void writeEdits(targetDate, [edit]));
    } finally {
      setPendingSaves((saves) => saves.filter((pendingSave) => pendingSave !== save));
    }
  }

  const storedDay = query.data;
  const diaryDay = useMemo(
    () =>
      pendingSaves
        .filter((save) => save.date === date)
        .flatMap((save) => save.commands)
        .reduce(applyDiaryCommand, storedDay ?? createEmptyDiaryDay(date)),
    [pendingSaves, storedDay, date],
  );

  return {
    query,
    diaryDay,
    isSaving: pendingSaves.length > 0,
    lastChange: lastChange?.after.date === date ? lastChange : null,
    saveEdits: (...args) => void writeEdits(...args),
    undoChange: (change) => {
      setLastChange(null);
      undo.run(change);
    },
    clearLastChange: () => setLastChange(null),
  };
}
