import { addDays } from '@quiltday/core/calendar/day';
import { getDiaryDate } from '@quiltday/core/calendar/diaryTime';
import type { DiaryEdit } from '@quiltday/core/diary/diaryDay';
import { parseLocalTime } from '@quiltday/core/test/time';
import { saveDiaryCommands } from '../src/actions/diary/diaryWrites';
import { createTestContext } from './testContext';

/** A subscriber's ActionContext, with helpers that write to the diary. */
export async function createTestInsightsContext(dateTime = '2027-01-07T12:00') {
  const context = await createTestContext(dateTime);
  await context.settings.update({ subscription: { proExpires: parseLocalTime('2030-01-01T00:00') } });

  const getToday = () => getDiaryDate(context.clock.getTime());
  const saveEdit = (edit: DiaryEdit, date = getToday()) =>
    saveDiaryCommands(context, date, [{ ...edit, at: context.clock.getTime(), source: 'app' }]);

  /** Rates the evenings of consecutive days, of which the last is today. */
  async function ratePainUntilToday(ratings: readonly number[]) {
    for (const [index, value] of ratings.entries()) {
      await saveEdit(
        { kind: 'pain', value, slot: 'evening' },
        addDays(getToday(), index + 1 - ratings.length),
      );
    }
  }

  return { ...context, getToday, saveEdit, ratePainUntilToday };
}

export type TestInsightsContext = Awaited<ReturnType<typeof createTestInsightsContext>>;

export function repeatRating(rating: number, dayCount: number) {
  return new Array<number>(dayCount).fill(rating);
}
