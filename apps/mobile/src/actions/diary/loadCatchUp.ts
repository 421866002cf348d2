import type { Day } from '@quiltday/core/calendar/day';
import { countMissedDays, getCatchUpRange, listUnloggedDays } from '@quiltday/core/diary/catchUp';
import { getFirstDiaryDate, listDaySummaries } from '@quiltday/storage/queries/diary';
import type { Database } from '@quiltday/storage/store';

export async function loadCatchUp(
  db: Database,
  today: Day,
): Promise<{ unloggedDays: Day[]; missedDayCount: number }> {
  const unloggedDays = listUnloggedDays(await listDaySummaries(db, getCatchUpRange(today)), today);
  return { unloggedDays, missedDayCount: countMissedDays(unloggedDays, await getFirstDiaryDate(db)) };
}
