import { getEntryKey, type EntryKey } from '@quiltday/core/calendar/diaryTime';
import { toWallClock } from '@quiltday/core/calendar/wallClock';
import type { ActionContext } from '../actionContext';

export function getCurrentEntryKey({ clock, settings }: ActionContext): EntryKey {
  return getEntryKey(toWallClock(clock.getTime()), settings.get());
}
