import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import bundledMigrations from './migrations.json';
import { DEVICE_TABLES, DIARY_TABLES } from './tableClasses';

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../drizzle');

it('has a migration for every change of the schema', async () => {
  const metaDirectory = join(MIGRATIONS_DIRECTORY, 'meta');
  const latestSnapshotName = readdirSync(metaDirectory)
    .sort()
    .findLast((name) => name.endsWith('_snapshot.json'));
  const latestSnapshot = JSON.parse(readFileSync(join(metaDirectory, latestSnapshotName), 'utf8'));
  const schemaSnapshot = await generateSQLiteDrizzleJson({ ...DIARY_TABLES, ...DEVICE_TABLES });
  expect(await generateSQLiteMigration(latestSnapshot, schemaSnapshot)).toEqual([]);
});

it('bundles every generated migration', () => {
  const generatedMigrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  expect(bundledMigrations).toEqual(
    generatedMigrations.map(({ sql }) => sql.map((statement) => statement.trim())),
  );
});
