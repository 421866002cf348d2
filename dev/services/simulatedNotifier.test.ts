import { parseLocalTime } from '@quiltday/core/test/time';
import { beforeEach, expect, it } from 'vitest';
import { createSimulatedNotifier, INITIAL_NOTIFIER_STATE } from './simulatedNotifier';

const DAILY_REQUEST = {
  id: 'daily',
  title: 'Title',
  body: 'Body',
  trigger: { kind: 'daily', time: '08:00' },
} as const;

let storedJson: string;

/** A new notifier over the persisted state, as after a page reload at `dateTime`. */
function reloadNotifier(dateTime: string) {
  const clock = { getTime: () => parseLocalTime(dateTime), subscribe: () => () => {} };
  return createSimulatedNotifier(clock, {
    get: () => JSON.parse(storedJson),
    set: (state) => {
      storedJson = JSON.stringify(state);
    },
  });
}

beforeEach(async () => {
  storedJson = JSON.stringify({ ...INITIAL_NOTIFIER_STATE, permission: 'granted' });
  await reloadNotifier('2027-01-04T07:00').schedule(DAILY_REQUEST);
});

it('shows the latest firing of a repeating request after a reload days later', async () => {
  expect(await reloadNotifier('2027-01-09T07:59').listDelivered()).toEqual([
    { requestId: 'daily', deliveredAt: parseLocalTime('2027-01-08T08:00') },
  ]);
});

it('delivers a request that was due before it was cancelled', async () => {
  await reloadNotifier('2027-01-04T08:00').cancel('daily');
  expect(await reloadNotifier('2027-01-06T12:00').listDelivered()).toEqual([
    { requestId: 'daily', deliveredAt: parseLocalTime('2027-01-04T08:00') },
  ]);
});

it('delivers nothing while permission is denied', async () => {
  storedJson = JSON.stringify({ ...JSON.parse(storedJson), permission: 'denied' });
  expect(await reloadNotifier('2027-01-04T08:00').listDelivered()).toEqual([]);
});
