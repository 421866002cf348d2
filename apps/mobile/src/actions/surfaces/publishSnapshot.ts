import { buildSnapshot, getDiaryDayStart, getSnapshotRange } from '@quiltday/core/surfaces/snapshot';
import { listDiaryDays } from '@quiltday/storage/queries/diary';
import { listDrainedIdsSince } from '@quiltday/storage/queries/drainedCommands';
import { getLastEraseTime } from '@quiltday/storage/queries/erase';
import type { Surfaces } from '../../types/surfaces';
import type { ActionContext } from '../actionContext';

/** Sends the current values to the widgets and the watch. Writes nothing to the database. */
export async function publishSnapshot(context: ActionContext & { surfaces: Surfaces }): Promise<void> {
  const range = getSnapshotRange(context.clock.getTime());
  const records = await context.store.read(async (db) => ({
    diaryDays: await listDiaryDays(db, range),
    drainedIds: await listDrainedIdsSince(db, getDiaryDayStart(range.start)),
    erasedAt: await getLastEraseTime(db),
  }));
  await context.surfaces.writeSnapshot(
    buildSnapshot({ ...records, range, settings: context.settings.get() }),
  );
}
