export type SqlValue = string | number | null;

/** Runs one statement on a single SQLite connection and returns its rows as arrays of column values. */
export type ExecuteSql = (sql: string, params: SqlValue[]) => Promise<unknown[][]>;

export async function readInteger(executeSql: ExecuteSql, sql: string): Promise<number> {
  const rows = await executeSql(sql, []);
  return Number(rows[0]?.[0]);
}

export async function runTransaction<Result>(
  executeSql: ExecuteSql,
  operation: () => Promise<Result>,
): Promise<Result> {
  await executeSql('BEGIN IMMEDIATE', []);
  try {
    const result = await operation();
    await executeSql('COMMIT', []);
    return result;
  } catch (error) {
    // SQLite rolls back by itself after errors such as SQLITE_FULL. ROLLBACK then fails, and its
    // error must not replace the original one.
    await executeSql('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
