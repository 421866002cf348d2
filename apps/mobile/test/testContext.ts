import { parseLocalTime } from '@quiltday/core/test/time';
import type { ExecuteSql } from '@quiltday/storage/connection';
import { openStore } from '@quiltday/storage/store';
import { createTestConnection } from '@quiltday/storage/test/sqlite';
import { randomUUID } from 'node:crypto';
import { openSettingsStore } from '../src/actions/settingsStore';

/** An ActionContext over real SQLite, with a clock fixed at the local `dateTime` (`YYYY-MM-DDTHH:mm`). */
export async function createTestContext(dateTime = '2027-01-07T20:00') {
  const connection = await createTestConnection();
  const storedValues = new Map<string, string>();
  let currentTime = parseLocalTime(dateTime);
  let shouldFailStatement = (_sql: string, _params: unknown[]) => false;

  const executeSql: ExecuteSql = async (sql, params) => {
    if (shouldFailStatement(sql, params)) throw new Error('database or disk is full');
    return connection.executeSql(sql, params);
  };

  return {
    store: await openStore(executeSql),
    settings: await openSettingsStore({
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
    }),
    clock: { getTime: () => currentTime, subscribe: () => () => {} },
    createId: () => randomUUID(),
    exportFile: connection.exportFile,
    setTime: (nextDateTime: string) => {
      currentTime = parseLocalTime(nextDateTime);
    },
    failStatements: (predicate: typeof shouldFailStatement) => {
      shouldFailStatement = predicate;
    },
  };
}
