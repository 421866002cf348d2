import { getErasedSettings } from '@quiltday/core/settings/settings';
import { deleteDiaryRows, setLastEraseTime } from '@quiltday/storage/queries/erase';
import type { Services } from '../types/services';
import type { ActionContext } from './actionContext';
import { clearSurfaces } from './surfaces/clearSurfaces';

/** Every step is idempotent, so an erase that fails part-way can be repeated. */
export async function eraseEverything(
  context: ActionContext & Pick<Services, 'files' | 'notifier' | 'surfaces'>,
): Promise<void> {
  const { store, settings, clock, files, notifier } = context;
  // A health or pressure sync in flight discards its result once its setting is off.
  await settings.update({ healthSyncOn: false, lastLocation: null });
  await store.write(async (db) => {
    await deleteDiaryRows(db);
    await setLastEraseTime(db, clock.getTime());
  });
  await settings.update(getErasedSettings(settings.get()));
  await notifier.cancelAll();
  await notifier.dismissAll();
  await files.clearCache();
  await clearSurfaces(context);
  await store.vacuum();
}
