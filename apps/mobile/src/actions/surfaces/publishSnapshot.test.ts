import { createTap } from '@quiltday/core/test/inboxCommands';
import { expect, it } from 'vitest';
import { createTestContext } from '../../../test/testContext';
import { createTestSurfaces } from '../../../test/testSurfaces';
import { drainInbox } from './drainInbox';
import { publishSnapshot } from './publishSnapshot';

const TAP = createTap('2027-01-07T19:00');

async function createContextWithDrainedTap() {
  const context = { ...(await createTestContext('2027-01-07T20:00')), surfaces: createTestSurfaces() };
  context.surfaces.addCommands(TAP);
  await drainInbox(context);
  return context;
}

it('publishes the stored ratings', async () => {
  const context = await createContextWithDrainedTap();
  await publishSnapshot(context);
  expect(context.surfaces.snapshots[0]?.slots[1]).toMatchObject({
    title: 'Thursday evening',
    ratings: { pain: 6 },
  });
});

it('publishes no ratings while the app lock is on', async () => {
  const context = await createContextWithDrainedTap();
  await context.settings.update({ appLockOn: true });
  await publishSnapshot(context);
  expect(context.surfaces.snapshots[0]?.slots[1]?.ratings).toEqual({});
});

it.each([
  ['2027-01-08T03:59', [TAP.id]],
  ['2027-01-08T04:00', []],
])('lists only the ids drained in the diary day of %s', async (dateTime, expectedIds) => {
  const context = await createContextWithDrainedTap();
  context.setTime(dateTime);
  await publishSnapshot(context);
  expect(context.surfaces.snapshots[0]?.drainedIds).toEqual(expectedIds);
});
