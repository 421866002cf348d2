import { getRangeEndingOn } from '@quiltday/core/calendar/day';
import { loadFlareList } from '@quiltday/mobile/src/actions/flares/loadFlares';
import { loadPatternSearch, loadPatternsView } from '@quiltday/mobile/src/actions/insights/loadPatterns';
import { loadTodayInsights } from '@quiltday/mobile/src/actions/insights/loadTodayInsights';
import { listDaySummaries } from '@quiltday/storage/queries/diary';
import { openStore, type Database } from '@quiltday/storage/store';
import { createTestConnection } from '@quiltday/storage/test/sqlite';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertSampleDiary } from './diary';

const TODAY = '2027-01-08';
const YESTERDAY = '2027-01-07';

async function createSample(dayCount: number) {
  const { executeSql } = await createTestConnection();
  let rowCount = 0;
  const store = await openStore(async (sql, params) => {
    const rows = await executeSql(sql, params);
    rowCount += rows.length;
    return rows;
  });
  await store.write((db) => insertSampleDiary(db, getRangeEndingOn(YESTERDAY, dayCount), randomUUID));

  async function countRowsRead(query: (db: Database) => Promise<unknown>) {
    rowCount = 0;
    await store.read(query);
    return rowCount;
  }
  return { store, countRowsRead };
}

const oneYear = await createSample(365);
const tenYears = await createSample(3650);

it('needs 28 days and shows no cards with the 20-day diary', async () => {
  const { store } = await createSample(20);
  expect(await store.read((db) => loadPatternsView(db, TODAY, 'plus'))).toMatchObject({
    kind: 'needsDays',
    title: 'Needs 28 days',
    loggedDayCount: 20,
  });
});

it('leaves days to catch up on in the 60-day diary', async () => {
  const { store } = await createSample(60);
  expect(await store.read((db) => listDaySummaries(db, getRangeEndingOn(YESTERDAY, 14)))).toHaveLength(11);
});

describe.each([
  ['one-year', oneYear],
  ['ten-year', tenYears],
])('the %s diary', (_name, { store }) => {
  it('shows its four triggers', async () => {
    const { patterns } = await store.read((db) => loadPatternSearch(db, TODAY));
    expect(patterns.map(({ factor, metric }) => `${factor} ${metric}`)).toEqual(
      expect.arrayContaining([
        'shortSleep regionCount',
        'steps pain',
        'tag:caffeine sleepQuality',
        'tag:stress fog',
      ]),
    );
  });

  it('shows the free tier two cards and locks the rest', async () => {
    const { patterns } = await store.read((db) => loadPatternSearch(db, TODAY));
    expect(await store.read((db) => loadPatternsView(db, TODAY, 'free'))).toMatchObject({
      cards: [{ pattern: patterns[0] }, { pattern: patterns[1] }],
      lockedCount: patterns.length - 2,
    });
  });

  it('has a recent flare with what helped', async () => {
    const { visibleItems } = await store.read((db) => loadFlareList(db, TODAY, 'free'));
    expect(visibleItems).toContainEqual(expect.objectContaining({ helpedTags: ['heat', 'rest'] }));
  });

  it('has several older flares', async () => {
    expect((await store.read((db) => loadFlareList(db, TODAY, 'free'))).lockedCount).toBeGreaterThan(3);
  });

  it('has no ongoing flare', async () => {
    expect((await store.read((db) => loadTodayInsights(db, TODAY, 'plus'))).ongoingFlare).toBeNull();
  });
});

it.each([
  ['Patterns', loadPatternsView],
  ['Today', loadTodayInsights],
])('%s reads about as many rows with ten years as with one', async (_name, loadScreen) => {
  const query = (db: Database) => loadScreen(db, TODAY, 'plus');
  expect(await tenYears.countRowsRead(query)).toBeLessThan(1.1 * (await oneYear.countRowsRead(query)));
});
