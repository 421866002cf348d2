import { getTableName } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { describe, expect, it } from 'vitest';
import { createTestConnection } from '../test/sqlite';
import { openStore } from './store';
import { DEVICE_TABLES, DIARY_TABLES } from './tableClasses';

describe('table classes', () => {
  it('classes every table in the database exactly once, as diary or device', async () => {
    const { executeSql } = await createTestConnection();
    await openStore(executeSql);
    const rows = await executeSql(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
      [],
    );

    const classedTables = [...Object.values(DIARY_TABLES), ...Object.values(DEVICE_TABLES)];
    expect(classedTables.map(getTableName).sort()).toEqual(rows.flat().sort());
  });

  it('lists each diary table after the tables that it references', () => {
    const tableNames = Object.values(DIARY_TABLES).map(getTableName);
    for (const [index, table] of Object.values(DIARY_TABLES).entries()) {
      for (const foreignKey of getTableConfig(table).foreignKeys) {
        expect(tableNames.slice(0, index)).toContain(getTableName(foreignKey.reference().foreignTable));
      }
    }
  });
});
