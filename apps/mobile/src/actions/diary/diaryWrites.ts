import type { Day } from '@quiltday/core/calendar/day';
import { toCatchUpEdits, type CatchUpAnswer } from '@quiltday/core/diary/catchUp';
import { revertDiaryChange, type DiaryChange } from '@quiltday/core/diary/diaryChange';
import { applyDiaryCommand, type DiaryCommand, type DiaryDay } from '@quiltday/core/diary/diaryDay';
import { getDiaryDay, saveDiaryDays } from '@quiltday/storage/queries/diary';
import type { Database } from '@quiltday/storage/store';
import type { ActionContext } from '../actionContext';

/** The single write path of the diary. Runs inside the caller's transaction `db`. */
export async function writeDiaryCommands(
  { createId }: ActionContext,
  db: Database,
  date: Day,
  commands: readonly DiaryCommand[],
): Promise<DiaryChange> {
  const before = await getDiaryDay(db, date);
  const after = commands.reduce(applyDiaryCommand, before);
  await saveDiaryDays(db, [after], createId);
  return { before, after };
}

export function saveDiaryCommands(
  context: ActionContext,
  date: Day,
  commands: readonly DiaryCommand[],
): Promise<DiaryChange> {
  return context.store.write((db) => writeDiaryCommands(context, db, date, commands));
}

export function undoDiaryChange({ store, createId }: ActionContext, change: DiaryChange): Promise<DiaryDay> {
  return store.write(async (db) => {
    const reverted = revertDiaryChange(await getDiaryDay(db, change.after.date), change);
    await saveDiaryDays(db, [reverted], createId);
    return reverted;
  });
}

/** Saves every answer in one transaction. */
export function saveCatchUp(context: ActionContext, answers: Record<Day, CatchUpAnswer>): Promise<void> {
  const origin = { at: context.clock.getTime(), source: 'catchup' } as const;
  return context.store.write(async (db) => {
    for (const [date, answer] of Object.entries(answers)) {
      const commands = toCatchUpEdits(answer).map((edit) => ({ ...edit, ...origin }));
      await writeDiaryCommands(context, db, date, commands);
    }
  });
}
