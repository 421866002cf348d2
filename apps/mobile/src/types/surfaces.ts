import type { Snapshot } from '@quiltday/core/surfaces/snapshot';

export interface InboxFile {
  name: string;
  content: string;
}

/** The files shared with the widgets, the watch and shortcuts, none of which opens the database. */
export interface Surfaces {
  /** In no particular order. */
  listInboxFiles: () => Promise<InboxFile[]>;
  /** Ignores a name that no longer exists. */
  deleteInboxFiles: (names: string[]) => Promise<void>;
  /** Moves files out of the inbox without deleting them. Ignores a name that no longer exists. */
  quarantineInboxFiles: (names: string[]) => Promise<void>;
  /** Deletes every inbox file and every quarantined file. */
  clearInbox: () => Promise<void>;
  /** Stores `snapshot`, redraws the widgets and sends it to the watch. */
  writeSnapshot: (snapshot: Snapshot) => Promise<void>;
  /** Calls `listener` when a file is added while the app runs. Returns the unsubscribe function. */
  subscribeToInbox: (listener: () => void) => () => void;
}
