import { SLOTS } from '@quiltday/core/calendar/diaryTime';
import { summarizeDay } from '@quiltday/core/diary/daySummary';
import { applyDiaryCommand, createEmptyDiaryDay, type DiaryEdit } from '@quiltday/core/diary/diaryDay';
import { RATING_FIELDS } from '@quiltday/core/diary/ratings';
import { getDate } from '@quiltday/core/test/histories';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestStore } from '../../test/sqlite';
import { listDiaryDays, saveDiaryDays } from './diary';
import { listDailyValues } from './history';

const slot = fc.constantFrom(...SLOTS);
const editArbitrary: fc.Arbitrary<DiaryEdit> = fc.oneof(
  fc.record({ kind: fc.constantFrom(...RATING_FIELDS), value: fc.option(fc.nat(10)), slot }),
  fc.record({ kind: fc.constantFrom('pain', 'sleepHours'), value: fc.option(fc.nat(10)), slot }),
  fc.record({ kind: fc.constantFrom('badDay', 'tooUnwell'), value: fc.boolean(), slot }),
);

it('aggregates daily values in SQL exactly as summarizeDay does', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(editArbitrary), { minLength: 6, maxLength: 6 }),
      async (editsByDay) => {
        const store = await createTestStore();
        const diaryDays = editsByDay.map((edits, index) =>
          edits
            .map((edit, at) => ({ ...edit, at, source: 'app' as const }))
            .reduce(applyDiaryCommand, createEmptyDiaryDay(getDate(index + 1))),
        );
        await store.write((db) => saveDiaryDays(db, diaryDays, randomUUID));
        const range = { start: getDate(2), end: getDate(5) };

        const summaries = (await store.read((db) => listDiaryDays(db, range))).map(summarizeDay);
        expect(summaries).toMatchObject(await store.read((db) => listDailyValues(db, range)));
      },
    ),
    { numRuns: 40 },
  );
});
