import { toWallClock } from '@quiltday/core/calendar/wallClock';
import {
  createRefusal,
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
  type Refusal,
} from '@quiltday/core/transfer/refusal';
import { serializeBackup } from '@quiltday/storage/backup/backupFile';
import { readDiaryTables } from '@quiltday/storage/backup/diaryTables';
import type { Database } from '@quiltday/storage/store';
import type { ActionContext } from '../actionContext';
import type { FileContext } from '../transfer/pickTextFile';

export async function createBackupText({ clock, settings }: ActionContext, db: Database): Promise<string> {
  const tables = await readDiaryTables(db);
  return serializeBackup({ createdAt: clock.getTime(), preferences: settings.get(), tables });
}

/** Opens the share sheet with a backup file. Refuses to create one that Restore would reject as too large. */
export async function shareBackup(context: FileContext): Promise<{ kind: 'shared' } | Refusal> {
  const text = await context.store.read((db) => createBackupText(context, db));
  if (new TextEncoder().encode(text).length > MAX_FILE_BYTES) {
    return createRefusal(
      `Your diary is over the ${MAX_FILE_MEGABYTES} MB that a backup file can hold. You can still export it as a spreadsheet.`,
    );
  }
  const today = toWallClock(context.clock.getTime()).date;
  await context.files.shareText({ baseName: `quiltday-backup-${today}`, type: 'json', text });
  return { kind: 'shared' };
}
