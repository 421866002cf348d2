import { setTimeZone } from '@quiltday/core/test/time';
import { expect, it } from 'vitest';
import { parseDoseResponse } from './notificationPayload';

const DELIVERED_AT = Date.parse('2027-01-04T08:00:00.250Z');
const TAPPED_AT = Date.parse('2027-01-04T08:05:00Z');

function createPayload(actionIdentifier: string, date: number) {
  const request = { identifier: 'dose:med-1:daily:08:00', content: { dataString: '{}' } };
  return { actionIdentifier, notification: { date, request } };
}

it('parses an Android task payload, which has dataString instead of data', () => {
  setTimeZone('Asia/Kathmandu');
  expect(parseDoseResponse(createPayload('taken', DELIVERED_AT), 'android', TAPPED_AT)).toEqual({
    requestId: 'dose:med-1:daily:08:00',
    deliveredAt: DELIVERED_AT,
    action: 'taken',
    tappedAt: TAPPED_AT,
    utcOffsetMinutes: 345,
  });
});

it('converts the iOS delivery date from seconds', () => {
  const response = parseDoseResponse(createPayload('skip', DELIVERED_AT / 1000), 'ios', TAPPED_AT);
  expect(response?.deliveredAt).toBe(DELIVERED_AT);
});

it.each([
  ['a tap on the body', createPayload('expo.modules.notifications.actions.DEFAULT', DELIVERED_AT)],
  ['a remote message', { notification: null, data: {} }],
  ['a missing payload', undefined],
])('ignores %s', (_name, payload) => {
  expect(parseDoseResponse(payload, 'android', TAPPED_AT)).toBeNull();
});
