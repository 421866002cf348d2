import type { InboxCommand } from '@quiltday/core/surfaces/inboxCommand';
import type { Snapshot } from '@quiltday/core/surfaces/snapshot';
import type { Surfaces } from '../src/types/surfaces';

/** In-memory Surfaces. `inbox` and `quarantine` map file names to their content. */
export function createTestSurfaces() {
  const inbox = new Map<string, string>();
  const quarantine = new Map<string, string>();
  const snapshots: Snapshot[] = [];
  let shouldFailDeletion = () => false;

  const surfaces: Surfaces = {
    listInboxFiles: async () => [...inbox].map(([name, content]) => ({ name, content })),
    deleteInboxFiles: async (names) => {
      for (const name of names) {
        if (shouldFailDeletion()) throw new Error('Failed to delete an inbox file');
        inbox.delete(name);
      }
    },
    quarantineInboxFiles: async (names) => {
      for (const [name, content] of inbox) {
        if (!names.includes(name)) continue;
        quarantine.set(name, content);
        inbox.delete(name);
      }
    },
    clearInbox: async () => {
      inbox.clear();
      quarantine.clear();
    },
    writeSnapshot: async (snapshot) => void snapshots.push(snapshot),
    subscribeToInbox: () => () => {},
  };

  return {
    ...surfaces,
    inbox,
    quarantine,
    snapshots,
    addCommands: (...commands: InboxCommand[]) => {
      for (const command of commands) inbox.set(`${command.id}.json`, JSON.stringify(command));
    },
    failDeletions: (predicate: () => boolean) => {
      shouldFailDeletion = predicate;
    },
  };
}
