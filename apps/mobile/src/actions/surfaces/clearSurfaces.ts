import { deleteAllDrainedIds } from '@quiltday/storage/queries/drainedCommands';
import type { Surfaces } from '../../types/surfaces';
import type { ActionContext } from '../actionContext';
import { publishSnapshot } from './publishSnapshot';

/** Clears the inbox, the widgets and the watch. Call it after the transaction of Erase has committed. */
export async function clearSurfaces(context: ActionContext & { surfaces: Surfaces }): Promise<void> {
  await context.surfaces.clearInbox();
  await context.store.write(deleteAllDrainedIds);
  await publishSnapshot(context);
}
