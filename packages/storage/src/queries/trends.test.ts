import { addDays } from '@quiltday/core/calendar/day';
import { applyDiaryCommand, createEmptyDiaryDay } from '@quiltday/core/diary/diaryDay';
import { RATING_FIELDS } from '@quiltday/core/diary/ratings';
import { toDatedValues } from '@quiltday/core/trends/trendSeries';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestStore } from '../../test/sqlite';
import { listDaySummaries, saveDiaryDays } from './diary';
import { listDailyRatings, listTaggedDates } from './trends';

const RANGE = { start: '2027-01-01', end: '2027-01-31' };

async function createStoreWithEdits(editsByDay) {
  const store = await createTestStore();
  const diaryDays = editsByDay.map((edits, dayIndex) =>
    edits
      .map((edit) => ({ slot: 'evening', source: 'app', at: 0, ...edit }))
      .reduce(applyDiaryCommand, createEmptyDiaryDay(addDays(RANGE.start, dayIndex))),
  );
  await store.write((db) => saveDiaryDays(db, diaryDays, randomUUID));
  return store;
}

it('aggregates the same daily values as core', async () => {
  const fieldArbitrary = fc.constantFrom(...RATING_FIELDS);
  const editArbitrary = fc.record({
    kind: fieldArbitrary,
    slot: fc.constantFrom('morning', 'evening'),
    value: fc.option(fc.integer({ min: 0, max: 10 })),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(editArbitrary)), fieldArbitrary, async (editsByDay, field) => {
      const store = await createStoreWithEdits(editsByDay);
      const summaries = await store.read((db) => listDaySummaries(db, RANGE));
      expect(await store.read((db) => listDailyRatings(db, field, RANGE))).toEqual(
        toDatedValues(summaries, (summary) => summary[field]),
      );
    }),
    { numRuns: 40 },
  );
});

it('matches a tag exactly, not as a substring', async () => {
  const store = await createStoreWithEdits([
    [{ kind: 'tags', value: ['rest period'] }],
    [{ kind: 'tags', value: ['stress', 'period'] }],
  ]);
  expect(await store.read((db) => listTaggedDates(db, 'period', RANGE))).toEqual(['2027-01-02']);
});
