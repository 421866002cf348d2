import { openExpoSqlite } from '@quiltday/mobile/src/services/expoSqlite';
import type { ExecuteSql } from '@quiltday/storage/connection';
import { createDevState } from './devState';

export const DATABASE_FAULTS = ['none', 'open', 'read', 'write'] as const;
export const databaseFault = createDevState<(typeof DATABASE_FAULTS)[number]>('databaseFault', 'none');

const FAILING_STATEMENTS = {
  none: null,
  open: /^PRAGMA/,
  read: /^\s*(select|with)/,
  write: /^(insert|update|delete)/,
};

/** The real SQLite adapter, with the failures selected in the dev panel. */
export async function openDevDatabase(): Promise<ExecuteSql> {
  const executeSql = await openExpoSqlite();
  return (sql, params) =>
    FAILING_STATEMENTS[databaseFault.get()]?.test(sql)
      ? Promise.reject(new Error(`databaseFault is "${databaseFault.get()}"`))
      : executeSql(sql, params);
}
