import { createLog, createRecord } from '@quiltday/core/test/medications';
import { expect, it } from 'vitest';
import { createTestConnection, createTestStore } from '../../test/sqlite';
import { openStore, type Database } from '../store';
import { findFirstDoseLog, findLastTakenLog, listDoseLogs, saveDoseLogs } from './doseLogs';
import { saveMedication } from './medications';

async function getQueryPlan(query: (db: Database) => Promise<unknown>) {
  const { executeSql } = await createTestConnection();
  const planRows: unknown[][] = [];
  const store = await openStore(async (sql, params) => {
    if (sql.startsWith('select')) planRows.push(...(await executeSql(`EXPLAIN QUERY PLAN ${sql}`, params)));
    return executeSql(sql, params);
  });
  await store.read(query);
  return planRows.map((row) => row.at(-1)).join('\n');
}

it('rejects a second log for a scheduled dose', async () => {
  const store = await createTestStore();
  await store.write((db) => saveMedication(db, createRecord()));
  const logs = [createLog('2027-01-04T08:00'), createLog('2027-01-04T08:00', { id: 'duplicate' })];
  await expect(store.write((db) => saveDoseLogs(db, logs))).rejects.toThrow('UNIQUE constraint failed');
});

it('reads a date range through the index', async () => {
  const range = { start: '2027-01-01', end: '2027-01-31' };
  expect(await getQueryPlan((db) => listDoseLogs(db, ['med-1', 'med-2'], range))).toContain(
    'USING INDEX dose_logs_dose (medication_id=? AND date>? AND date<?)',
  );
});

it.each([
  ['first', findFirstDoseLog],
  ['last taken', findLastTakenLog],
])('finds the %s log without sorting the whole history', async (_name, findLog) => {
  const plan = await getQueryPlan((db) => findLog(db, 'med-1'));
  expect(plan).toContain('USING INDEX dose_logs_dose');
  expect(plan).not.toContain('TEMP B-TREE FOR ORDER BY');
});
