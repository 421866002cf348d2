import { setTimeZone } from '@quiltday/core/test/time';
import { listDiaryDays } from '@quiltday/storage/queries/diary';
import { getPreviousRegions } from '@quiltday/storage/queries/entryDetail';
import { expect, it } from 'vitest';
import { createTestContext } from '../../../test/testContext';
import { getCurrentEntryKey } from './currentEntryKey';
import { saveCatchUp, saveDiaryCommands } from './diaryWrites';

function readJanuary({ store }) {
  return store.read((db) => listDiaryDays(db, { start: '2027-01-01', end: '2027-01-31' }));
}

function saveEditAt(context, dateTime, edit) {
  context.setTime(dateTime);
  const { date, slot } = getCurrentEntryKey(context);
  return saveDiaryCommands(context, date, [{ ...edit, slot, source: 'app', at: context.clock.getTime() }]);
}

it('keeps the dates and slots of a week logged in London after a move to Los Angeles', async () => {
  const context = await createTestContext();
  const dates = [1, 2, 3, 4, 5, 6, 7].map((dayOfMonth) => `2027-01-0${dayOfMonth}`);
  for (const date of dates) await saveEditAt(context, `${date}T08:00`, { kind: 'pain', value: 4 });
  setTimeZone('America/Los_Angeles');
  expect(await readJanuary(context)).toMatchObject(
    dates.map((date) => ({ date, morning: { pain: 4 }, evening: null })),
  );
});

it('saves no catch-up row when one of them fails', async () => {
  const context = await createTestContext();
  context.failStatements((sql) => sql.startsWith('insert into "skip_days"'));
  const answers = {
    '2027-01-05': { kind: 'rated', ratings: { pain: 5 } },
    '2027-01-06': { kind: 'tooUnwell' },
  };
  await expect(saveCatchUp(context, answers)).rejects.toThrow('disk is full');
  expect(await readJanuary(context)).toEqual([]);
});

it.each([
  ['morning', ['abdomen']],
  ['evening', ['left leg']],
])('finds the regions that precede the %s entry', async (slot, expectedRegions) => {
  const context = await createTestContext();
  await saveEditAt(context, '2027-01-06T08:00', { kind: 'regions', value: ['chest'] });
  await saveEditAt(context, '2027-01-06T20:00', { kind: 'regions', value: ['abdomen'] });
  await saveEditAt(context, '2027-01-07T08:00', { kind: 'regions', value: ['left leg'] });
  expect(await context.store.read((db) => getPreviousRegions(db, { date: '2027-01-07', slot }))).toEqual(
    expectedRegions,
  );
});
