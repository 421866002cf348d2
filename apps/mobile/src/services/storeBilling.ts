import {
  verifySubscriptionResponseSchema,
  type StoreProof,
  type VerifySubscriptionResponse,
} from '@quiltday/contracts/subscription';
import { dropMissing } from '@quiltday/core/statistics/descriptive';
import type {
  PurchaseResult,
  RestoreResult,
  SubscriptionStatus,
  Unreachable,
} from '@quiltday/core/subscription/billingResult';
import { PLAN_IDS, type PlanId } from '@quiltday/core/subscription/offer';
import { PRODUCT_IDS } from '@quiltday/core/subscription/products';
import type { AxiosInstance } from 'axios';
import type { NativeBilling, NativePurchase } from '../../modules/quiltday-billing';
import type { Billing, OffersResult, ProofResult } from '../types/billing';
import { selectOffer } from './storeOffers';

/** Applies to store calls that show no UI. */
const STORE_TIMEOUT_MS = 20_000;

const PLUS_PRODUCT_IDS = Object.values(PRODUCT_IDS);
const UNREACHABLE: Unreachable = { kind: 'unreachable' };

function applyTimeout<Result>(storeCall: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Store call exceeded ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
  });
  return Promise.race([storeCall, timeout]).finally(() => clearTimeout(timer));
}

/** Billing over StoreKit 2 or Play Billing. Only the server's verification of a proof grants Plus. */
export function createStoreBilling(nativeBilling: NativeBilling, apiClient: AxiosInstance): Billing {
  async function listPlusPurchases(): Promise<NativePurchase[]> {
    const purchases = await applyTimeout(nativeBilling.listPurchases());
    return purchases.filter((purchase) => PLUS_PRODUCT_IDS.includes(purchase.productId));
  }

  // Google refunds a purchase that is unacknowledged after three days, so this does not depend on the
  // server. A purchase that fails to finish is listed as unfinished again, and the next refresh retries it.
  async function finishPaidPurchases(purchases: readonly NativePurchase[]): Promise<void> {
    const unfinished = purchases.filter((purchase) => purchase.state !== 'pending' && !purchase.isFinished);
    await Promise.allSettled(unfinished.map(({ id }) => applyTimeout(nativeBilling.finishPurchase(id))));
  }

  async function verifyProof(proof: StoreProof): Promise<VerifySubscriptionResponse> {
    const response = await apiClient.post<unknown>('/subscription/verify', { proof });
    return verifySubscriptionResponseSchema.parse(response.data);
  }

  async function verifyPurchases(purchases: readonly NativePurchase[]): Promise<SubscriptionStatus> {
    const currentPurchases = purchases.filter((purchase) => purchase.state === 'current');
    const responses = await Promise.all(currentPurchases.map(({ proof }) => verifyProof(proof)));
    const expiries = dropMissing(responses.map((response) => response.expires));
    if (expiries.length > 0) return { kind: 'active', expires: Math.max(...expiries) };
    return purchases.some((purchase) => purchase.state === 'pending')
      ? { kind: 'pending' }
      : { kind: 'inactive' };
  }

  async function processPurchases(purchases: readonly NativePurchase[]): Promise<SubscriptionStatus> {
    await finishPaidPurchases(purchases);
    return verifyPurchases(purchases).catch(() => UNREACHABLE);
  }

  async function getStatus(): Promise<SubscriptionStatus> {
    return processPurchases(await listPlusPurchases());
  }

  async function getOffers(): Promise<OffersResult> {
    const nativeOffers = await applyTimeout(nativeBilling.listOffers(PLUS_PRODUCT_IDS));
    const offers = dropMissing(PLAN_IDS.map((planId) => selectOffer(nativeOffers, planId)?.offer));
    return offers.length > 0 ? { kind: 'ready', offers } : UNREACHABLE;
  }

  async function purchasePlan(planId: PlanId): Promise<PurchaseResult> {
    // Play sells the two plans as independent products, and would charge for both.
    const existingStatus = await getStatus();
    if (existingStatus.kind === 'unreachable') return { kind: 'unverified' };
    if (existingStatus.kind !== 'inactive') return existingStatus;

    const selection = selectOffer(await applyTimeout(nativeBilling.listOffers(PLUS_PRODUCT_IDS)), planId);
    if (selection === null) return UNREACHABLE;
    const { outcome, purchases } = await nativeBilling.purchase(PRODUCT_IDS[planId], selection.offerToken);
    if (outcome !== 'completed' && outcome !== 'alreadyOwned') return { kind: outcome };

    const status = outcome === 'completed' ? await processPurchases(purchases) : await getStatus();
    return status.kind === 'active' || status.kind === 'pending' ? status : { kind: 'unverified' };
  }

  async function restorePurchases(): Promise<RestoreResult> {
    const outcome = await nativeBilling.syncPurchases();
    return outcome === 'cancelled' ? { kind: 'cancelled' } : getStatus();
  }

  async function getProof(): Promise<ProofResult> {
    const purchase = (await listPlusPurchases()).find(({ state }) => state === 'current');
    return purchase === undefined ? { kind: 'none' } : { kind: 'found', proof: purchase.proof };
  }

  return {
    getOffers: () => getOffers().catch(() => UNREACHABLE),
    purchase: (planId) => purchasePlan(planId).catch(() => UNREACHABLE),
    restore: () => restorePurchases().catch(() => UNREACHABLE),
    getStatus: () => getStatus().catch(() => UNREACHABLE),
    getProof: () => getProof().catch(() => UNREACHABLE),
    openManagement: () => nativeBilling.openManagement(),
    subscribe: (listener) => {
      const subscription = nativeBilling.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
