import { describe, expect, it } from 'vitest';
import { createLog, createRecord } from '../../test/medications';
import { parseLocalTime, setTimeZone } from '../../test/time';
import type { DoseStatus } from '../medications/medication';
import { resolveDoseResponse } from './doseResponse';
import type { DoseAction } from './notificationRequest';
import { resolveDoseKey } from './requestId';

describe('resolveDoseKey', () => {
  it.each([
    ['on time', 'dose:med-1:daily:23:50', '2027-01-04T23:50'],
    ['after midnight', 'dose:med-1:daily:23:50', '2027-01-05T00:30'],
    ['early after a move west', 'dose:med-1:daily:06:00', '2027-01-03T22:00'],
    ['days after its weekday', 'dose:med-1:weekly-1:08:00', '2027-01-06T08:00'],
    ['weeks after its date', 'dose:med-1:2027-01-04:08:00', '2027-01-20T08:00'],
  ])("dates Monday's request when it is delivered %s", (_name, requestId, dateTime) => {
    expect(resolveDoseKey({ requestId, deliveredAt: parseLocalTime(dateTime) })?.date).toBe('2027-01-04');
  });

  it("uses the tap's UTC offset instead of the current time zone", () => {
    setTimeZone('America/Los_Angeles');
    const deliveredAt = Date.parse('2027-01-04T08:00+11:00');
    expect(resolveDoseKey({ requestId: 'dose:med-1:daily:08:00', deliveredAt }, 660)?.date).toBe(
      '2027-01-04',
    );
  });

  it.each([
    '',
    'insight:forecast',
    'dose:med-1:daily:25:00',
    'dose:med-1:2027-02-30:08:00',
    'dose:med-1:weekly-7:08:00',
  ])('returns null for the request id "%s"', (requestId) => {
    expect(resolveDoseKey({ requestId, deliveredAt: 0 })).toBeNull();
  });
});

describe('resolveDoseResponse for a dose logged at 09:00', () => {
  function resolveTap(status: DoseStatus, action: DoseAction, tapTime: string) {
    const log = createLog('2027-01-04T08:00', { status, takenAt: parseLocalTime('2027-01-04T09:00') });
    const response = {
      requestId: 'dose:med-1:daily:08:00',
      deliveredAt: parseLocalTime('2027-01-04T08:00'),
      action,
      tappedAt: parseLocalTime(`2027-01-04T${tapTime}`),
      utcOffsetMinutes: 0,
    };
    return resolveDoseResponse(createRecord({ logs: [log] }), response, () => 'new-log');
  }

  it('replaces a skip with a later Taken', () => {
    expect(resolveTap('skipped', 'taken', '09:01')?.status).toBe('taken');
  });

  it('keeps a skip that is later than the tap', () => {
    expect(resolveTap('skipped', 'taken', '08:59')).toBeNull();
  });

  it('never replaces Taken with Skip', () => {
    expect(resolveTap('taken', 'skip', '09:01')).toBeNull();
  });
});
