import { getDiaryDay } from '@quiltday/storage/queries/diary';
import { expect, it } from 'vitest';
import { createTestContext } from '../../../test/testContext';
import { saveLinkEdit } from './saveLinkEdit';

it('saves to the Entry that the confirmation named, even if the slot has since changed', async () => {
  const context = await createTestContext('2027-01-07T14:01');
  await saveLinkEdit(context, { kind: 'fatigue', value: 4 }, { date: '2027-01-07', slot: 'morning' });
  const diaryDay = await context.store.read((db) => getDiaryDay(db, '2027-01-07'));
  expect(diaryDay).toMatchObject({ morning: { fatigue: 4, source: 'shortcut' }, evening: null });
});
