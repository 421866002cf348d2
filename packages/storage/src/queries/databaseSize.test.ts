import { expect, it } from 'vitest';
import { createTestConnection } from '../../test/sqlite';
import { openStore } from '../store';
import { getDatabaseSizeBytes } from './databaseSize';

it('reports the size of the database file', async () => {
  const { executeSql, exportFile } = await createTestConnection();
  const store = await openStore(executeSql);
  expect(await store.read(getDatabaseSizeBytes)).toBe(exportFile().length);
});
