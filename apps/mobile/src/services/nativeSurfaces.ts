import { surfacesModule } from '../../modules/quiltday-surfaces';
import type { Surfaces } from '../types/surfaces';

export const nativeSurfaces: Surfaces = {
  listInboxFiles: () => surfacesModule.listInboxFiles(),
  deleteInboxFiles: (names) => surfacesModule.deleteInboxFiles(names),
  quarantineInboxFiles: (names) => surfacesModule.quarantineInboxFiles(names),
  clearInbox: () => surfacesModule.clearInbox(),
  writeSnapshot: (snapshot) => surfacesModule.writeSnapshot(JSON.stringify(snapshot)),
  subscribeToInbox: (listener) => {
    const subscription = surfacesModule.addListener('onInboxChange', listener);
    return () => subscription.remove();
  },
};
