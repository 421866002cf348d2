import { getRangeEndingOn, listDays } from '@quiltday/core/calendar/day';
import { applyDiaryCommand, createEmptyDiaryDay } from '@quiltday/core/diary/diaryDay';
import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { createTestConnection, createTestStore } from '../test/sqlite';
import { NewerDatabaseError } from './migrate';
import migrations from './migrations.json';
import { listDaySummaries, saveDiaryDays } from './queries/diary';
import { insertCustomTags, listCustomTags } from './queries/entryDetail';
import { customTags } from './schema/diary';
import { openStore } from './store';

describe('migrations', () => {
  it('keeps all 400 entries when a migration fails part-way', async () => {
    const { executeSql } = await createTestConnection();
    const range = getRangeEndingOn('2027-01-07', 400);
    const command = { kind: 'pain', value: 4, slot: 'evening', source: 'app', at: 0 };
    const diaryDays = listDays(range).map((date) => applyDiaryCommand(createEmptyDiaryDay(date), command));
    await (await openStore(executeSql)).write((db) => saveDiaryDays(db, diaryDays, randomUUID));

    await expect(
      openStore(executeSql, [...migrations, ['DELETE FROM entries', 'INVALID SQL']]),
    ).rejects.toThrow('syntax error');

    const reopenedStore = await openStore(executeSql);
    expect(await reopenedStore.read((db) => listDaySummaries(db, range))).toHaveLength(400);
  });

  it('refuses a database from a newer version', async () => {
    const { executeSql } = await createTestConnection();
    await openStore(executeSql, [...migrations, ['CREATE TABLE future (id)']]);
    await expect(openStore(executeSql)).rejects.toThrow(NewerDatabaseError);
  });
});

describe('store', () => {
  it('queues overlapping transactions', async () => {
    const store = await createTestStore();
    await Promise.all(['a', 'b', 'c'].map((name) => store.write((db) => insertCustomTags(db, [name]))));
    expect(await store.read(listCustomTags)).toEqual(['a', 'b', 'c']);
  });

  it('leaves bound values out of an error', async () => {
    const store = await createTestStore();
    const row = { name: 'private-tag' };
    const error = await store
      .write((db) => db.insert(customTags).values([row, row]))
      .catch((reason) => reason);
    expect(error.message).toContain('UNIQUE constraint failed');
    expect(inspect(error)).not.toContain('private-tag');
  });

  it('notifies subscribers only of a commit that changed a row', async () => {
    const store = await createTestStore();
    let notificationCount = 0;
    store.subscribe(() => notificationCount++);
    await store.write((db) => insertCustomTags(db, ['coffee']));
    await store.write((db) => insertCustomTags(db, ['coffee']));
    expect(notificationCount).toBe(1);
  });
});
