import type { ExecuteSql } from '@quiltday/storage/connection';
import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'quiltday.db';

/** The default rollback journal is kept: with WAL, an OS backup of the main file would miss rows. */
export async function openExpoSqlite(): Promise<ExecuteSql> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return async (sql, params) => {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      return await result.getAllAsync();
    } finally {
      // After a failed step, finalize rejects too, and its error would replace the original one.
      await statement.finalizeAsync().catch(() => undefined);
    }
  };
}
