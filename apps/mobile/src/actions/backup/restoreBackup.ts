import type { ProgressListener } from '@quiltday/core/transfer/progress';
import { createRefusal, type Refusal } from '@quiltday/core/transfer/refusal';
import { summarizeRestore, type RestoreSummary } from '@quiltday/core/transfer/restoreSummary';
import { parseBackup, type Backup } from '@quiltday/storage/backup/backupFile';
import { getBackupContents, getStoredContents } from '@quiltday/storage/backup/diaryContents';
import { replaceDiaryTables } from '@quiltday/storage/backup/diaryTables';
import type { ActionContext } from '../actionContext';
import type { FileContext } from '../transfer/pickTextFile';
import { createBackupText } from './createBackup';

/** A backup of the diary as it was before the latest restore. */
const UNDO_FILE_NAME = 'before-restore.json';

export interface RestorePreview {
  kind: 'preview';
  backup: Backup;
  summary: RestoreSummary;
}

/** The diary has been replaced in both cases. A rejected promise means that nothing has changed. */
export interface RestoreResult {
  kind: 'restored' | 'restoredWithoutSettings';
}

/** Validates `text` and compares it with the stored diary. Writes nothing. */
export async function previewRestore(
  { store }: ActionContext,
  text: string,
): Promise<RestorePreview | Refusal> {
  const result = parseBackup(text);
  if (result.kind === 'refused') return result;
  const { backup } = result;
  const storedContents = await store.read(getStoredContents);
  const summary = summarizeRestore(backup.createdAt, getBackupContents(backup.tables), storedContents);
  return { kind: 'preview', backup, summary };
}

/** Settings are stored outside SQLite, so they cannot join the transaction and are applied after it. */
async function applyPreferences({ settings }: ActionContext, backup: Backup): Promise<RestoreResult> {
  try {
    await settings.update(backup.preferences);
    return { kind: 'restored' };
  } catch {
    return { kind: 'restoredWithoutSettings' };
  }
}

/** Replaces every diary table and the preferences. The commit triggers the refresh that re-plans reminders. */
export async function restoreBackup(
  context: FileContext,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  await context.store.write(async (db) => {
    const undoText = await createBackupText(context, db);
    await replaceDiaryTables(db, backup.tables, onProgress);
    // Last in the transaction: a failed insert keeps the previous undo file, and a failed write rolls back.
    await context.files.writeCachedText(UNDO_FILE_NAME, undoText);
  });
  return applyPreferences(context, backup);
}

export function canUndoRestore({ files }: FileContext): Promise<boolean> {
  return files.hasCachedFile(UNDO_FILE_NAME);
}

/** An undo is a restore of the cached copy, so it has the same preview and can itself be undone. */
export async function previewUndoRestore(context: FileContext): Promise<RestorePreview | Refusal> {
  const text = await context.files.readCachedText(UNDO_FILE_NAME);
  if (text === null) return createRefusal('The copy of your earlier diary is no longer on this phone.');
  return previewRestore(context, text);
}
