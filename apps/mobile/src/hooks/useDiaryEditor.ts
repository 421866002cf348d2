import type { Day } from '@quiltday/core/calendar/day';
import type { DiaryChange } from '@quiltday/core/diary/diaryChange';
import {
  applyDiaryCommand,
  createEmptyDiaryDay,
  type DiaryCommand,
  type DiaryDay,
  type DiaryEdit,
} from '@quiltday/core/diary/diaryDay';
import { getDiaryDay } from '@quiltday/storage/queries/diary';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { saveDiaryCommands, undoDiaryChange } from '../actions/diary/diaryWrites';
import { showFailureToast } from '../components/Toast';
import { useRuntime } from '../contexts/RuntimeContext';
import { createActionHook } from './createActionHook';
import { createReadHook } from './createQueryHook';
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
  /** The latest save for this date that has not been undone. */
  lastChange: DiaryChange | undefined;
  saveEdits: SaveDiaryEdits;
  undoChange: (change: DiaryChange) => void;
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
  const [undoStack, setUndoStack] = useState<DiaryChange[]>([]);

  const saveEdits = useCallback<SaveDiaryEdits>(
    (targetDate, edits, onSaved) => {
      const at = runtime.clock.getTime();
      const save: PendingSave = {
        date: targetDate,
        commands: edits.map((edit) => ({ ...edit, at, source: 'app' })),
      };

      async function attemptSave(): Promise<void> {
        setPendingSaves((saves) => [...saves, save]);
        try {
          await waitForPaint();
          const change = await saveDiaryCommands(runtime, targetDate, save.commands);
          queryClient.setQueryData(['immediate', QUERY_NAME, targetDate], change.after);
          setUndoStack((changes) => [...changes, change]);
          onSaved?.(change);
        } catch {
          showFailureToast(() => void attemptSave());
        } finally {
          setPendingSaves((saves) => saves.filter((pendingSave) => pendingSave !== save));
        }
      }
      void attemptSave();
    },
    [runtime, queryClient],
  );

  const storedDay = query.data;
  const diaryDay = useMemo(
    () =>
      pendingSaves
        .filter((save) => save.date === date)
        .flatMap((save) => save.commands)
        .reduce(applyDiaryCommand, storedDay ?? createEmptyDiaryDay(date)),
    [pendingSaves, storedDay, date],
  );

  function undoChange(change: DiaryChange): void {
    setUndoStack((changes) => changes.filter((stackedChange) => stackedChange !== change));
    undo.run(change);
  }

  const lastChange = undoStack.findLast((change) => change.after.date === date);
  return { query, diaryDay, isSaving: pendingSaves.length > 0, lastChange, saveEdits, undoChange };
}
