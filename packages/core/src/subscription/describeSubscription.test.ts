import { describe, expect, it } from 'vitest';
import { setTimeZone } from '../../test/time';
import { describeSubscription } from './describeSubscription';

const proExpires = Date.parse('2027-02-08T03:00Z');

describe('describeSubscription', () => {
  it('states the free window to someone who never subscribed', () => {
    expect(describeSubscription(null, 0)).toBe('Without Plus, charts and lists show the last 30 days.');
  });

  it('states the expiry as a local date', () => {
    setTimeZone('America/New_York');
    expect(describeSubscription({ proExpires }, proExpires - 1)).toMatch(
      /^Active until (7 February|February 7,) 2027/,
    );
  });

  it('says that the diary is kept after a lapse', () => {
    expect(describeSubscription({ proExpires }, proExpires)).toMatch(/^Plus ended .* is kept\.$/);
  });
});
