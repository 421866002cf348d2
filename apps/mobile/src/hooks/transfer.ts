import type { ImportAnswers, ImportFile } from '@quiltday/core/transfer/importFile';
import type { ImportPreview } from '@quiltday/core/transfer/importPreview';
import { readImportFile } from '@quiltday/core/transfer/readImportFile';
import type { TrackerChoices } from '@quiltday/core/transfer/trackerChoices';
import { getDatabaseSizeBytes } from '@quiltday/storage/queries/databaseSize';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { shareBackup } from '../actions/backup/createBackup';
import {
  canUndoRestore,
  previewRestore,
  previewUndoRestore,
  restoreBackup,
} from '../actions/backup/restoreBackup';
import { eraseEverything } from '../actions/eraseEverything';
import { exportDiaryCsv } from '../actions/transfer/exportDiary';
import { importDiary, previewImport } from '../actions/transfer/importDiary';
import { pickTextFile } from '../actions/transfer/pickTextFile';
import { useRuntime } from '../contexts/RuntimeContext';
import { createActionHook } from './createActionHook';
import { createQueryHook, createReadHook } from './createQueryHook';
import { waitForPaint } from './waitForPaint';

export type { RestorePreview, RestoreResult } from '../actions/backup/restoreBackup';

const READ_OPTIONS = { failureMessage: 'The file could not be read.' };
const WRITE_OPTIONS = { failureMessage: 'That did not work, and your diary is unchanged.' };

export const useDatabaseSizeBytes = createReadHook('databaseSize', getDatabaseSizeBytes);
export const useCanUndoRestore = createQueryHook('canUndoRestore', canUndoRestore);

/** `file` is too large for a query key, so it must stay the same while the calling component is mounted. */
export function useImportPreview(file: ImportFile, choices: TrackerChoices): UseQueryResult<ImportPreview> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['importPreview', useId(), choices],
    queryFn: () => previewImport(runtime, file, choices),
    placeholderData: keepPreviousData,
  });
}

export const usePickTextFile = createActionHook(pickTextFile, READ_OPTIONS);
export const useReadImportFile = createActionHook(
  async ({ settings }, text: string, answers: ImportAnswers) => {
    // Parsing blocks the thread, so the busy state is painted first.
    await waitForPaint();
    return { text, answers, outcome: readImportFile(text, { ...answers, logTimes: settings.get() }) };
  },
  READ_OPTIONS,
);
export const useImportDiary = createActionHook(importDiary, WRITE_OPTIONS);
export const useExportDiaryCsv = createActionHook(exportDiaryCsv, {
  failureMessage: 'The spreadsheet could not be made.',
});

export const useShareBackup = createActionHook(shareBackup, {
  failureMessage: 'The backup could not be made.',
});
export const usePreviewRestore = createActionHook(previewRestore, READ_OPTIONS);
export const usePreviewUndoRestore = createActionHook(previewUndoRestore, READ_OPTIONS);
export const useRestoreBackup = createActionHook(restoreBackup, WRITE_OPTIONS);
export const useEraseEverything = createActionHook(eraseEverything, {
  failureMessage: 'Erasing did not finish.',
});
