import { getDiaryDayStart } from '@quiltday/core/calendar/diaryTime';
import { getEraseCutoff } from '@quiltday/core/surfaces/inboxCommand';
import { buildSnapshot, getSnapshotRange } from '@quiltday/core/surfaces/snapshot';
import { listDiaryDays } from '@quiltday/storage/queries/diary';
import { listDrainedIdsSince } from '@quiltday/storage/queries/drainedCommands';
import { getLastEraseTime } from '@quiltday/storage/queries/erase';
import type { Surfaces } from '../../types/surfaces';
import type { ActionContext } from '../actionContext';

/** Sends the current values to the widgets and the watch. Writes nothing to the database. */
export async function publishSnapshot(context: ActionContext & { surfaces: Surfaces }): Promise<void> {
  const now = context.clock.getTime();
  const range = getSnapshotRange(now);
  const records = await context.store.read(async (db) => ({
    diaryDays: await listDiaryDays(db, range),
    drainedIds: await listDrainedIdsSince(db, getDiaryDayStart(range.start)),
    erasedAt: getEraseCutoff(await getLastEraseTime(db), now),
  }));
  await context.surfaces.writeSnapshot(
    buildSnapshot({ ...records, range, settings: context.settings.get() }),
  );
}
