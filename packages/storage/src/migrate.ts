import { readInteger, runTransaction, type ExecuteSql } from './connection';

/** The statements of each migration, oldest first. Migration N sets `user_version` to N + 1. */
export type Migrations = readonly (readonly string[])[];

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds the supported version ${supportedVersion}`);
  }
}

export async function applyMigrations(executeSql: ExecuteSql, migrations: Migrations): Promise<void> {
  const storedVersion = await readInteger(executeSql, 'PRAGMA user_version');
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);

  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(executeSql, async () => {
      for (const statement of statements) await executeSql(statement, []);
      await executeSql(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
}
