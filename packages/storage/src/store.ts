import { createTaskQueue } from '@quiltday/core/async/taskQueue';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { readInteger, runTransaction, type ExecuteSql, type SqlValue } from './connection';
import { applyMigrations, type Migrations } from './migrate';
import bundledMigrations from './migrations.json';

export type Database = SqliteRemoteDatabase;

/**
 * Serializes all access to the connection. Pass the callback's `db` down: calling `read` or `write`
 * from inside a callback deadlocks the queue.
 */
export interface Store {
  read: <Result>(query: (db: Database) => Promise<Result>) => Promise<Result>;
  /** Runs `operation` in one transaction. */
  write: <Result>(operation: (db: Database) => Promise<Result>) => Promise<Result>;
  /** Rebuilds the database file, which removes deleted content from its free pages. */
  vacuum: () => Promise<void>;
  /** Calls `listener` after each commit that changed a row. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

/** Holds a ten-year diary. With the default 2 MB, a restore writes the same pages out many times. */
const MAX_PAGE_CACHE_KIB = 32_768;

class StorageError extends Error {
  override name = 'StorageError';
}

/** Drizzle's message lists the bound parameters, which are health data. Only SQLite's message is kept. */
function rethrowWithoutParams(error: unknown): never {
  if (error instanceof DrizzleQueryError) {
    throw new StorageError(`SQL statement failed: ${error.cause?.message ?? 'unknown cause'}`);
  }
  throw error;
}

export async function openStore(
  executeSql: ExecuteSql,
  migrations: Migrations = bundledMigrations,
): Promise<Store> {
  // Foreign keys are off during migrations, so that rebuilding a table does not cascade deletes.
  await executeSql('PRAGMA foreign_keys = OFF', []);
  await applyMigrations(executeSql, migrations);
  await executeSql('PRAGMA foreign_keys = ON', []);
  await executeSql('PRAGMA secure_delete = ON', []);
  await executeSql(`PRAGMA cache_size = -${MAX_PAGE_CACHE_KIB}`, []);
  await executeSql('PRAGMA temp_store = MEMORY', []);

  const db = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await executeSql(sql, params);
    // For `get`, the proxy driver expects the single row, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const enqueueTask = createTaskQueue();
  const listeners = new Set<() => void>();
  let lastChangeCount = 0;

  return {
    read: (query) => enqueueTask(() => query(db)).catch(rethrowWithoutParams),
    write: (operation) =>
      enqueueTask(async () => {
        const { result, changeCount } = await runTransaction(executeSql, async () => ({
          result: await operation(db),
          changeCount: await readInteger(executeSql, 'SELECT total_changes()'),
        }));
        if (changeCount !== lastChangeCount) {
          lastChangeCount = changeCount;
          for (const listener of listeners) listener();
        }
        return result;
      }).catch(rethrowWithoutParams),
    vacuum: async () => {
      await enqueueTask(() => executeSql('VACUUM', []));
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
