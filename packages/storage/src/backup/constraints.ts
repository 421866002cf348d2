import { getTableColumns } from 'drizzle-orm';
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import { DIARY_TABLE_NAMES, DIARY_TABLES, type DiaryTableName } from '../tableClasses';
import { describeRow, TABLE_FORMATS, type DiaryTableRows } from './tableFormats';

type Row = Record<string, unknown>;

/** One comparable key for each row. Null where a column is null, since SQL constraints ignore those rows. */
function listRowKeys(
  table: SQLiteTable,
  columns: readonly unknown[],
  rows: readonly Row[],
): (string | null)[] {
  const fieldNames = Object.entries(getTableColumns(table))
    .filter(([, column]) => columns.includes(column))
    .map(([fieldName]) => fieldName);
  return rows.map((row) => {
    const values = fieldNames.map((fieldName) => row[fieldName]);
    return values.includes(null) ? null : JSON.stringify(values);
  });
}

function listUniqueColumnSets(table: SQLiteTable): (readonly unknown[])[] {
  const { columns, primaryKeys, uniqueConstraints, indexes } = getTableConfig(table);
  return [
    ...columns.filter((column) => column.primary || column.isUnique).map((column) => [column]),
    ...[...primaryKeys, ...uniqueConstraints].map((constraint) => constraint.columns),
    ...indexes.filter(({ config }) => config.unique && !config.where).map(({ config }) => config.columns),
  ];
}

function findDuplicateRow(tables: DiaryTableRows, name: DiaryTableName): string | null {
  const table = DIARY_TABLES[name];
  for (const columns of listUniqueColumnSets(table)) {
    const seenKeys = new Set<string>();
    for (const [rowIndex, key] of listRowKeys(table, columns, tables[name]).entries()) {
      if (key === null) continue;
      if (seenKeys.has(key)) return `${describeRow(name, rowIndex)} repeats an earlier one`;
      seenKeys.add(key);
    }
  }
  return null;
}

function findOrphanRow(tables: DiaryTableRows, name: DiaryTableName): string | null {
  const table = DIARY_TABLES[name];
  for (const foreignKey of getTableConfig(table).foreignKeys) {
    const { columns, foreignTable, foreignColumns } = foreignKey.reference();
    const parentName = DIARY_TABLE_NAMES.find((candidate) => DIARY_TABLES[candidate] === foreignTable);
    if (!parentName) throw new Error(`Diary table ${name} references a table that is not in DIARY_TABLES`);

    const parentKeys = new Set(listRowKeys(foreignTable, foreignColumns, tables[parentName]));
    const childKeys = listRowKeys(table, columns, tables[name]);
    const rowIndex = childKeys.findIndex((key) => key !== null && !parentKeys.has(key));
    if (rowIndex !== -1) {
      return `the ${TABLE_FORMATS[parentName].rowLabel} of ${describeRow(name, rowIndex)} is missing`;
    }
  }
  return null;
}

/**
 * Describes the first row that violates a unique or foreign key. SQLite would reject it too, but only
 * after the user has confirmed, and without identifying the row.
 */
export function findConstraintViolation(tables: DiaryTableRows): string | null {
  for (const name of DIARY_TABLE_NAMES) {
    const violation = findDuplicateRow(tables, name) ?? findOrphanRow(tables, name);
    if (violation !== null) return violation;
  }
  return null;
}
