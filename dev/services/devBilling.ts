import { MS_PER_DAY } from '@quiltday/core/calendar/day';
import type { Instant } from '@quiltday/core/calendar/wallClock';
import type {
  PurchaseResult,
  SubscriptionStatus,
  Unreachable,
} from '@quiltday/core/subscription/billingResult';
import type { Offer, PlanId } from '@quiltday/core/subscription/offer';
import type { Billing, OffersResult, ProofResult } from '@quiltday/mobile/src/types/billing';
import { devClock } from './devClock';
import { createDevProof } from './devProof';
import { createDevState } from './devState';

interface PaidRecord {
  kind: 'paid';
  subscriptionId: string;
  expires: Instant;
}

type StoreRecord = { kind: 'none' } | { kind: 'pending'; planId: PlanId } | PaidRecord;

const PLAN_DAY_COUNTS: Record<PlanId, number> = { monthly: 30, yearly: 365 };

export const PURCHASE_OUTCOMES = ['approve', 'refuse', 'cancel', 'leavePending'] as const;

/** How the store answers a purchase. */
export const purchaseOutcome = createDevState<(typeof PURCHASE_OUTCOMES)[number]>(
  'purchaseOutcome',
  'approve',
);
export const isStoreReachable = createDevState('isStoreReachable', true);

/** The store account's subscription. It is kept apart from the app's settings, so Restore can find it. */
export const storeRecord = createDevState<StoreRecord>('storeRecord', { kind: 'none' });

/** How many times the app has opened the store's management page. */
export const managementOpenCount = createDevState('managementOpenCount', 0);

const isTrialUsed = createDevState('isTrialUsed', false);

/** Starts a subscription as if it were bought on another device. Returns its expiry. */
export function grantSubscription(planId: PlanId = 'yearly'): Instant {
  const expires = devClock.getTime() + PLAN_DAY_COUNTS[planId] * MS_PER_DAY;
  isTrialUsed.set(true);
  // The server caps briefs per subscription, and parallel tests share one server.
  storeRecord.set({ kind: 'paid', subscriptionId: crypto.randomUUID(), expires });
  return expires;
}

/** Ends the subscription now, or drops a pending purchase. */
export function expireSubscription(): void {
  storeRecord.set({ kind: 'none' });
}

export function approvePendingPurchase(): void {
  const record = storeRecord.get();
  if (record.kind === 'pending') grantSubscription(record.planId);
}

function getActiveRecord(): PaidRecord | null {
  const record = storeRecord.get();
  return record.kind === 'paid' && devClock.getTime() < record.expires ? record : null;
}

function getStatus(): SubscriptionStatus {
  const record = getActiveRecord();
  if (record !== null) return { kind: 'active', expires: record.expires };
  return storeRecord.get().kind === 'pending' ? { kind: 'pending' } : { kind: 'inactive' };
}

function getOffers(): OffersResult {
  const offers: Offer[] = [
    { planId: 'monthly', priceText: '£4.99', trial: isTrialUsed.get() ? null : { count: 1, unit: 'month' } },
    { planId: 'yearly', priceText: '£39.99', trial: null },
  ];
  return { kind: 'ready', offers };
}

function getProof(): ProofResult {
  const record = getActiveRecord();
  if (record === null) return { kind: 'none' };
  return { kind: 'found', proof: createDevProof(record.subscriptionId, record.expires) };
}

function purchasePlan(planId: PlanId): PurchaseResult {
  const existingStatus = getStatus();
  if (existingStatus.kind !== 'inactive') return existingStatus;
  switch (purchaseOutcome.get()) {
    case 'approve':
      return { kind: 'active', expires: grantSubscription(planId) };
    case 'refuse':
      return { kind: 'refused' };
    case 'cancel':
      return { kind: 'cancelled' };
    case 'leavePending':
      storeRecord.set({ kind: 'pending', planId });
      return { kind: 'pending' };
  }
}

function callStore<Result>(getResult: () => Result): Promise<Result | Unreachable> {
  return Promise.resolve(isStoreReachable.get() ? getResult() : { kind: 'unreachable' });
}

export const devBilling: Billing = {
  getOffers: () => callStore(getOffers),
  purchase: (planId) => callStore(() => purchasePlan(planId)),
  restore: () => callStore(getStatus),
  getStatus: () => callStore(getStatus),
  getProof: () => callStore(getProof),
  openManagement: () => {
    if (!isStoreReachable.get()) return Promise.reject(new Error('isStoreReachable is false'));
    return Promise.resolve(managementOpenCount.set(managementOpenCount.get() + 1));
  },
  subscribe: storeRecord.subscribe,
};
