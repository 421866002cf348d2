import type { EntryKey } from '@quiltday/core/calendar/diaryTime';
import type { DiaryChange } from '@quiltday/core/diary/diaryChange';
import type { SurfaceEdit } from '@quiltday/core/surfaces/surfaceEdit';
import type { ActionContext } from '../actionContext';
import { saveDiaryCommands } from '../diary/diaryWrites';

/** Saves the `edit` of a confirmed link. `entryKey` is the Entry that the confirmation named. */
export function saveLinkEdit(
  context: ActionContext,
  edit: SurfaceEdit,
  entryKey: EntryKey,
): Promise<DiaryChange> {
  return saveDiaryCommands(context, entryKey.date, [
    { ...edit, slot: entryKey.slot, at: context.clock.getTime(), source: 'shortcut' },
  ]);
}
