import { describe, expect, it } from 'vitest';
import { describeOffer, parseTrialPeriod } from './offer';

describe('parseTrialPeriod', () => {
  it.each([
    ['P1M', { count: 1, unit: 'month' }],
    ['P2W', { count: 2, unit: 'week' }],
    ['P30D', { count: 30, unit: 'day' }],
    ['P4W2D', { count: 30, unit: 'day' }],
  ])('parses %s', (isoPeriod, expected) => {
    expect(parseTrialPeriod(isoPeriod)).toEqual(expected);
  });

  it.each(['', 'P0D', 'P1M3D', '1 month'])('rejects "%s"', (isoPeriod) => {
    expect(parseTrialPeriod(isoPeriod)).toBeNull();
  });
});

describe('describeOffer', () => {
  it("states the trial's length and the price that follows it", () => {
    const description = describeOffer({
      planId: 'monthly',
      priceText: '5,99 €',
      trial: { count: 1, unit: 'month' },
    });
    expect(description.price).toBe('1 month free, then 5,99 € a month');
  });

  it('mentions no trial to an account that is not eligible', () => {
    const description = describeOffer({ planId: 'monthly', priceText: '£4.99', trial: null });
    expect(Object.values(description).join(' ')).not.toMatch(/free|trial/);
  });

  it("states the renewal terms with the store's price", () => {
    const { terms } = describeOffer({ planId: 'yearly', priceText: '¥6,000', trial: null });
    expect(terms).toContain('renews automatically at ¥6,000 a year until you cancel');
  });
});
