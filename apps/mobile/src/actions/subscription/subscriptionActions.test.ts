import { getTier, getVisibleRange } from '@quiltday/core/subscription/gate';
import { listDaySummaries } from '@quiltday/storage/queries/diary';
import { assert, describe, expect, it, vi } from 'vitest';
import { createNativePurchase, createTestBilling, EXPIRES } from '../../../test/testBilling';
import { createTestContext } from '../../../test/testContext';
import type { ActionContext } from '../actionContext';
import { saveDiaryCommands } from '../diary/diaryWrites';
import {
  openSubscriptionManagement,
  purchasePlan,
  refreshSubscription,
  restorePurchases,
} from './subscriptionActions';

async function createFreeContext() {
  return { ...(await createTestContext('2027-01-07T20:00')), ...(await createTestBilling()) };
}

async function createPlusContext() {
  const context = await createFreeContext();
  await purchasePlan(context, 'monthly');
  return context;
}

function getCurrentTier({ settings, clock }: ActionContext) {
  return getTier(settings.get().subscription, clock.getTime());
}

async function listVisibleDays(context: ActionContext) {
  const range = getVisibleRange(
    getCurrentTier(context),
    { start: '2026-01-01', end: '2027-01-07' },
    '2027-01-07',
  );
  assert(range !== null);
  return context.store.read((db) => listDaySummaries(db, range));
}

describe('purchasePlan', () => {
  it('stores the verified expiry', async () => {
    const context = await createFreeContext();
    await purchasePlan(context, 'monthly');
    expect(context.settings.get().subscription).toEqual({ proExpires: EXPIRES });
  });

  it.each(['cancelled', 'refused', 'pending', 'unreachable'] as const)(
    'grants nothing when the outcome is %s',
    async (outcome) => {
      const context = await createFreeContext();
      context.nativeBilling.purchase.mockResolvedValue({ outcome, purchases: [] });
      expect(await purchasePlan(context, 'monthly')).toEqual({ kind: outcome });
      expect(context.settings.get().subscription).toBeNull();
    },
  );

  it('shows the locked history again after a lapse and a new purchase', async () => {
    const context = await createPlusContext();
    await saveDiaryCommands(context, '2026-11-01', [
      { kind: 'pain', value: 6, slot: 'evening', at: context.clock.getTime(), source: 'app' },
    ]);
    context.account.purchases = [];
    await refreshSubscription(context);
    expect(await listVisibleDays(context)).toEqual([]);

    await purchasePlan(context, 'yearly');
    expect(await listVisibleDays(context)).toMatchObject([{ date: '2026-11-01', pain: 6 }]);
  });
});

describe('refreshSubscription', () => {
  it('grants a pending purchase once it is approved', async () => {
    const context = await createFreeContext();
    context.account.purchases = [createNativePurchase({ state: 'pending' })];
    await refreshSubscription(context);
    expect(getCurrentTier(context)).toBe('free');

    context.account.purchases = [createNativePurchase()];
    await refreshSubscription(context);
    expect(getCurrentTier(context)).toBe('plus');
  });

  it('grants an unverified purchase once the server is back', async () => {
    const context = await createFreeContext();
    context.server.failure = { status: 503, body: '' };
    expect(await purchasePlan(context, 'monthly')).toEqual({ kind: 'unverified' });

    context.server.failure = null;
    await refreshSubscription(context);
    expect(getCurrentTier(context)).toBe('plus');
  });

  it.each([
    ['2027-02-07T19:59', 'plus'],
    ['2027-02-07T20:00', 'free'],
  ])('holds the last status offline until it expires: at %s the tier is %s', async (dateTime, expected) => {
    const context = await createPlusContext();
    context.nativeBilling.listPurchases.mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));
    context.setTime(dateTime);
    await refreshSubscription(context);
    expect(getCurrentTier(context)).toBe(expected);
  });

  it('extends the expiry after a renewal', async () => {
    const context = await createPlusContext();
    const renewedExpiry = Date.parse('2027-03-07T20:00Z');
    context.server.expiriesByToken.set('valid', renewedExpiry);
    await refreshSubscription(context);
    expect(context.settings.get().subscription).toEqual({ proExpires: renewedExpiry });
  });

  it('ends Plus at once after a refund', async () => {
    const context = await createPlusContext();
    context.server.expiriesByToken.clear();
    await refreshSubscription(context);
    expect(getCurrentTier(context)).toBe('free');
  });

  it.each([
    ['active', [createNativePurchase()]],
    ['lapsed', []],
  ])('writes nothing while the subscription stays %s', async (_name, purchases) => {
    const context = await createPlusContext();
    context.account.purchases = purchases;
    await refreshSubscription(context);
    const onChange = vi.fn();
    context.settings.subscribe(onChange);
    context.setTime('2027-01-08T09:00');
    await refreshSubscription(context);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('does not undo a purchase that completes during the request', async () => {
    const context = await createFreeContext();
    context.nativeBilling.listPurchases.mockImplementationOnce(async () => {
      await purchasePlan(context, 'monthly');
      return [];
    });
    await refreshSubscription(context);
    expect(getCurrentTier(context)).toBe('plus');
  });
});

describe('restorePurchases', () => {
  it("grants the store account's subscription on a fresh install", async () => {
    const context = await createFreeContext();
    context.nativeBilling.syncPurchases.mockImplementation(async () => {
      context.account.purchases = [createNativePurchase({ isFinished: true })];
      return 'completed';
    });
    await restorePurchases(context);
    expect(getCurrentTier(context)).toBe('plus');
  });

  it('is inactive when there is nothing to restore', async () => {
    expect(await restorePurchases(await createFreeContext())).toEqual({ kind: 'inactive' });
  });

  it('keeps Plus when the sign-in prompt is cancelled', async () => {
    const context = await createPlusContext();
    context.nativeBilling.syncPurchases.mockResolvedValue('cancelled');
    expect(await restorePurchases(context)).toEqual({ kind: 'cancelled' });
    expect(getCurrentTier(context)).toBe('plus');
  });

  it('keeps Plus when the store is unreachable', async () => {
    const context = await createPlusContext();
    context.nativeBilling.syncPurchases.mockRejectedValue(new Error('networkError'));
    expect(await restorePurchases(context)).toEqual({ kind: 'unreachable' });
    expect(getCurrentTier(context)).toBe('plus');
  });
});

describe('openSubscriptionManagement', () => {
  it("stores a change of plan made on the store's page", async () => {
    const context = await createPlusContext();
    const yearlyExpiry = Date.parse('2028-01-07T20:00Z');
    context.nativeBilling.openManagement.mockImplementation(async () => {
      context.server.expiriesByToken.set('valid', yearlyExpiry);
    });
    expect(await openSubscriptionManagement(context)).toBe('opened');
    expect(context.settings.get().subscription).toEqual({ proExpires: yearlyExpiry });
  });

  it('is unreachable when the page cannot be opened', async () => {
    const context = await createPlusContext();
    context.nativeBilling.openManagement.mockRejectedValue(new Error('networkError'));
    expect(await openSubscriptionManagement(context)).toBe('unreachable');
  });
});
