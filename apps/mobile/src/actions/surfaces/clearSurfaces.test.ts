import { createTap } from '@quiltday/core/test/inboxCommands';
import { listDrainedIdsSince } from '@quiltday/storage/queries/drainedCommands';
import { deleteDiaryRows, setLastEraseTime } from '@quiltday/storage/queries/erase';
import { expect, it } from 'vitest';
import { createTestContext } from '../../../test/testContext';
import { createTestSurfaces } from '../../../test/testSurfaces';
import { clearSurfaces } from './clearSurfaces';
import { drainInbox } from './drainInbox';

/** Erases a diary that had a drained tap, an undrained tap and a quarantined file. */
async function createErasedContext() {
  const context = { ...(await createTestContext('2027-01-07T20:00')), surfaces: createTestSurfaces() };
  context.surfaces.addCommands(createTap('2027-01-07T18:00'));
  context.surfaces.inbox.set('corrupt.json', '{');
  await drainInbox(context);
  context.surfaces.addCommands(createTap('2027-01-07T19:00'));

  await context.store.write(async (db) => {
    await deleteDiaryRows(db);
    await setLastEraseTime(db, context.clock.getTime());
  });
  await clearSurfaces(context);
  return context;
}

it('deletes undrained and quarantined files', async () => {
  const { surfaces } = await createErasedContext();
  expect([...surfaces.inbox, ...surfaces.quarantine]).toEqual([]);
});

it('deletes the record of drained commands', async () => {
  const { store } = await createErasedContext();
  expect(await store.read((db) => listDrainedIdsSince(db, 0))).toEqual([]);
});

it('publishes a snapshot with no ratings', async () => {
  const { surfaces } = await createErasedContext();
  expect(surfaces.snapshots[0]?.slots.flatMap((slot) => Object.keys(slot.ratings))).toEqual([]);
});

it('sends the time of the Erase to the watch', async () => {
  const { surfaces, clock } = await createErasedContext();
  expect(surfaces.snapshots[0]?.erasedAt).toBe(clock.getTime());
});
