import { getUtcOffsetMinutes } from '@quiltday/core/calendar/wallClock';
import { INBOX_VERSION, type TapCommand } from '@quiltday/core/surfaces/inboxCommand';
import type { Snapshot } from '@quiltday/core/surfaces/snapshot';
import type { SurfaceEdit } from '@quiltday/core/surfaces/surfaceEdit';
import type { InboxFile, Surfaces } from '@quiltday/mobile/src/types/surfaces';
import { devClock } from './devClock';
import { createDevState } from './devState';

export const inboxFiles = createDevState<InboxFile[]>('inboxFiles', []);
export const quarantinedFiles = createDevState<InboxFile[]>('quarantinedFiles', []);
export const surfaceSnapshot = createDevState<Snapshot | null>('surfaceSnapshot', null);

const inboxListeners = new Set<() => void>();

function addInboxFile(file: InboxFile): void {
  inboxFiles.set([...inboxFiles.get(), file]);
  for (const listener of inboxListeners) listener();
}

function removeInboxFiles(names: string[]): void {
  inboxFiles.set(inboxFiles.get().filter((file) => !names.includes(file.name)));
}

/** Writes the file that a tap on `source` would. An earlier `at` simulates a watch that was out of range. */
export function sendSurfaceTap(
  source: TapCommand['source'],
  edit: SurfaceEdit,
  at = devClock.getTime(),
): void {
  const command: TapCommand = {
    version: INBOX_VERSION,
    id: crypto.randomUUID(),
    at,
    utcOffsetMinutes: getUtcOffsetMinutes(at),
    source,
    ...edit,
  };
  addInboxFile({ name: `${command.id}.json`, content: JSON.stringify(command) });
}

export function sendCorruptFile(): void {
  addInboxFile({ name: `${crypto.randomUUID()}.json`, content: '{"version":1,"kind":"pa' });
}

/** Keeps the inbox and the snapshot in localStorage. */
export const devSurfaces: Surfaces = {
  listInboxFiles: () => Promise.resolve(inboxFiles.get()),
  deleteInboxFiles: (names) => {
    removeInboxFiles(names);
    return Promise.resolve();
  },
  quarantineInboxFiles: (names) => {
    const files = inboxFiles.get().filter((file) => names.includes(file.name));
    quarantinedFiles.set([...quarantinedFiles.get(), ...files]);
    removeInboxFiles(names);
    return Promise.resolve();
  },
  clearInbox: () => {
    inboxFiles.set([]);
    quarantinedFiles.set([]);
    return Promise.resolve();
  },
  writeSnapshot: (snapshot) => {
    surfaceSnapshot.set(snapshot);
    return Promise.resolve();
  },
  subscribeToInbox: (listener) => {
    inboxListeners.add(listener);
    return () => inboxListeners.delete(listener);
  },
};
