import { PRODUCT_IDS } from '@quiltday/core/subscription/products';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createNativePurchase, createTestBilling, EXPIRES, NATIVE_OFFERS } from '../../test/testBilling';

const ACTIVE = { kind: 'active', expires: EXPIRES };
const SERVER_DOWN = { status: 503, body: '' };

afterEach(() => {
  vi.useRealTimers();
});

describe('getOffers', () => {
  it("lists monthly with its trial, then yearly, at the store's prices", async () => {
    const { billing } = await createTestBilling();
    expect(await billing.getOffers()).toEqual({
      kind: 'ready',
      offers: [
        { planId: 'monthly', priceText: '£4.99', trial: { count: 1, unit: 'month' } },
        { planId: 'yearly', priceText: '£39.99', trial: null },
      ],
    });
  });

  it('offers no trial to an account that is not eligible', async () => {
    const { billing, nativeBilling } = await createTestBilling();
    nativeBilling.listOffers.mockResolvedValue([NATIVE_OFFERS.monthly]);
    expect(await billing.getOffers()).toMatchObject({ offers: [{ planId: 'monthly', trial: null }] });
  });

  it('does not present a paid introductory price as a trial', async () => {
    const { billing, nativeBilling } = await createTestBilling();
    const discount = { ...NATIVE_OFFERS.trial, introductoryPhases: [{ isFree: false, isoPeriod: 'P1M' }] };
    nativeBilling.listOffers.mockResolvedValue([discount, NATIVE_OFFERS.monthly]);
    expect(await billing.getOffers()).toMatchObject({ offers: [{ trial: null }] });
  });

  it('is unreachable when the store lists no product', async () => {
    const { billing, nativeBilling } = await createTestBilling();
    nativeBilling.listOffers.mockResolvedValue([]);
    expect(await billing.getOffers()).toEqual({ kind: 'unreachable' });
  });
});

describe('getStatus', () => {
  it('is active until the expiry that the server verified', async () => {
    const { billing } = await createTestBilling([createNativePurchase()]);
    expect(await billing.getStatus()).toEqual(ACTIVE);
  });

  it('takes the later expiry of two subscriptions', async () => {
    const { billing, server } = await createTestBilling([
      createNativePurchase(),
      createNativePurchase({ id: 'later' }),
    ]);
    server.expiriesByToken.set('later', EXPIRES + 1);
    expect(await billing.getStatus()).toEqual({ kind: 'active', expires: EXPIRES + 1 });
  });

  it('sends no request for an account with no purchase', async () => {
    const { billing, server } = await createTestBilling();
    expect(await billing.getStatus()).toEqual({ kind: 'inactive' });
    expect(server.requestCount).toBe(0);
  });

  it.each([
    ['a proof that the server rejects', { id: 'refunded' }],
    ['another product', { productId: 'other.product' }],
    ['a past renewal', { state: 'past' }],
  ] as const)('grants nothing for %s', async (_name, overrides) => {
    const { billing } = await createTestBilling([createNativePurchase(overrides)]);
    expect(await billing.getStatus()).toEqual({ kind: 'inactive' });
  });

  it('never grants a pending purchase', async () => {
    const { billing } = await createTestBilling([createNativePurchase({ state: 'pending' })]);
    expect(await billing.getStatus()).toEqual({ kind: 'pending' });
  });

  it.each([
    ['the server is down', SERVER_DOWN],
    ['a captive portal answers', { status: 200, body: '<html>Sign in</html>' }],
  ])('is unreachable when %s', async (_name, failure) => {
    const { billing, server } = await createTestBilling([createNativePurchase()]);
    server.failure = failure;
    expect(await billing.getStatus()).toEqual({ kind: 'unreachable' });
  });

  it('is unreachable when the store does not answer within 20 seconds', async () => {
    const { billing, nativeBilling } = await createTestBilling();
    nativeBilling.listPurchases.mockReturnValue(new Promise(() => {}));
    vi.useFakeTimers();
    const status = billing.getStatus();
    await vi.advanceTimersByTimeAsync(20_000);
    expect(await status).toEqual({ kind: 'unreachable' });
  });
});

describe('finishing purchases', () => {
  it.each(['current', 'past'] as const)('finishes a %s purchase once', async (state) => {
    const { billing, nativeBilling } = await createTestBilling([createNativePurchase({ state })]);
    await billing.getStatus();
    await billing.getStatus();
    expect(nativeBilling.finishPurchase.mock.calls).toEqual([['valid']]);
  });

  it('never finishes a pending purchase', async () => {
    const { billing, nativeBilling } = await createTestBilling([createNativePurchase({ state: 'pending' })]);
    await billing.getStatus();
    expect(nativeBilling.finishPurchase).not.toHaveBeenCalled();
  });

  it('finishes a new purchase even when the server is down', async () => {
    const { billing, account, server } = await createTestBilling();
    server.failure = SERVER_DOWN;
    await billing.purchase('monthly');
    expect(account.purchases).toMatchObject([{ isFinished: true }]);
  });

  it('grants a purchase that failed to finish', async () => {
    const { billing, nativeBilling } = await createTestBilling();
    nativeBilling.finishPurchase.mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));
    expect(await billing.purchase('monthly')).toEqual(ACTIVE);
  });

  it('retries a failed finish on the next status check', async () => {
    const { billing, nativeBilling, account } = await createTestBilling();
    nativeBilling.finishPurchase.mockRejectedValueOnce(new Error('SERVICE_UNAVAILABLE'));
    await billing.purchase('monthly');
    await billing.getStatus();
    expect(account.purchases).toMatchObject([{ isFinished: true }]);
  });
});

describe('purchase', () => {
  it('buys the trial offer when the account is eligible', async () => {
    const { billing, nativeBilling } = await createTestBilling();
    expect(await billing.purchase('monthly')).toEqual(ACTIVE);
    expect(nativeBilling.purchase).toHaveBeenCalledWith(PRODUCT_IDS.monthly, 'trial');
  });

  it("is pending when Play's flow completes with an unpaid purchase", async () => {
    const { billing, nativeBilling } = await createTestBilling();
    nativeBilling.purchase.mockResolvedValue({
      outcome: 'completed',
      purchases: [createNativePurchase({ state: 'pending' })],
    });
    expect(await billing.purchase('monthly')).toEqual({ kind: 'pending' });
  });

  it.each(['current', 'pending'] as const)('does not sell a second plan beside a %s one', async (state) => {
    const { billing, nativeBilling } = await createTestBilling([createNativePurchase({ state })]);
    await billing.purchase('yearly');
    expect(nativeBilling.purchase).not.toHaveBeenCalled();
  });

  it('does not sell a second plan while the first cannot be verified', async () => {
    const { billing, nativeBilling, server } = await createTestBilling([createNativePurchase()]);
    server.failure = SERVER_DOWN;
    expect(await billing.purchase('yearly')).toEqual({ kind: 'unverified' });
    expect(nativeBilling.purchase).not.toHaveBeenCalled();
  });

  it('grants the existing subscription when Play reports that it is already owned', async () => {
    const { billing, nativeBilling } = await createTestBilling([createNativePurchase()]);
    nativeBilling.listPurchases.mockResolvedValueOnce([]);
    nativeBilling.purchase.mockResolvedValue({ outcome: 'alreadyOwned', purchases: [] });
    expect(await billing.purchase('monthly')).toEqual(ACTIVE);
  });
});

describe('getProof', () => {
  it("returns the current purchase's proof", async () => {
    const proof = { store: 'apple', signedTransaction: 'header.payload.signature' } as const;
    const { billing } = await createTestBilling([
      createNativePurchase({ state: 'past' }),
      createNativePurchase({ proof }),
    ]);
    expect(await billing.getProof()).toEqual({ kind: 'found', proof });
  });

  it('has none for a pending purchase', async () => {
    const { billing } = await createTestBilling([createNativePurchase({ state: 'pending' })]);
    expect(await billing.getProof()).toEqual({ kind: 'none' });
  });

  it('is unreachable when the store fails', async () => {
    const { billing, nativeBilling } = await createTestBilling();
    nativeBilling.listPurchases.mockRejectedValue(new Error('SERVICE_DISCONNECTED'));
    expect(await billing.getProof()).toEqual({ kind: 'unreachable' });
  });
});

describe('subscribe', () => {
  it("forwards the store's updates until unsubscribed", async () => {
    const { billing, emitPurchasesChanged } = await createTestBilling();
    const listener = vi.fn();
    const unsubscribe = billing.subscribe(listener);
    emitPurchasesChanged();
    unsubscribe();
    emitPurchasesChanged();
    expect(listener).toHaveBeenCalledOnce();
  });
});
