import { describe, expect, it } from 'vitest';
import {
  canUseFeature,
  gateDatedItems,
  gatePatterns,
  getTier,
  getVisibleRange,
  isDayLocked,
  PAID_FEATURES,
} from './gate';

const TODAY = '2027-01-30';
const NINETY_DAYS = { start: '2026-11-02', end: TODAY };

describe('getTier', () => {
  it('is free without a subscription', () => {
    expect(getTier(null, 0)).toBe('free');
  });

  it('is plus until the last millisecond before expiry', () => {
    expect(getTier({ proExpires: 1000 }, 999)).toBe('plus');
  });

  it('is free at the instant of expiry', () => {
    expect(getTier({ proExpires: 1000 }, 1000)).toBe('free');
  });
});

describe('canUseFeature', () => {
  it('allows no paid feature on the free tier', () => {
    expect(PAID_FEATURES.filter((feature) => canUseFeature('free', feature))).toEqual([]);
  });

  it('allows every paid feature with Plus', () => {
    expect(PAID_FEATURES.filter((feature) => !canUseFeature('plus', feature))).toEqual([]);
  });
});

describe('the free window', () => {
  it('includes the 29th day before today', () => {
    expect(isDayLocked('free', '2027-01-01', TODAY)).toBe(false);
  });

  it('excludes the 30th day before today', () => {
    expect(isDayLocked('free', '2026-12-31', TODAY)).toBe(true);
  });

  it('clips a 90-day range to 30 days', () => {
    expect(getVisibleRange('free', NINETY_DAYS, TODAY)).toEqual({ start: '2027-01-01', end: TODAY });
  });

  it('leaves nothing of a range that ended before it', () => {
    expect(getVisibleRange('free', { start: '2026-12-01', end: '2026-12-31' }, TODAY)).toBeNull();
  });

  it('does not apply to Plus', () => {
    expect(getVisibleRange('plus', NINETY_DAYS, TODAY)).toEqual(NINETY_DAYS);
  });

  it('counts the list items that it hides', () => {
    const dates = [TODAY, '2027-01-01', '2026-12-31'];
    expect(gateDatedItems('free', dates, (date) => date, TODAY)).toEqual({
      visibleItems: [TODAY, '2027-01-01'],
      lockedCount: 1,
    });
  });
});

describe('gatePatterns', () => {
  it('shows the top two on the free tier', () => {
    expect(gatePatterns('free', ['a', 'b', 'c'])).toEqual({ visibleItems: ['a', 'b'], lockedCount: 1 });
  });

  it('locks none when there are only two', () => {
    expect(gatePatterns('free', ['a', 'b']).lockedCount).toBe(0);
  });

  it('shows all with Plus', () => {
    expect(gatePatterns('plus', ['a', 'b', 'c'])).toEqual({ visibleItems: ['a', 'b', 'c'], lockedCount: 0 });
  });
});
