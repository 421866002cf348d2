import type { StoreProof } from '@quiltday/contracts/subscription';
import type {
  PurchaseResult,
  RestoreResult,
  SubscriptionStatus,
  Unreachable,
} from '@quiltday/core/subscription/billingResult';
import type { Offer, PlanId } from '@quiltday/core/subscription/offer';

export type OffersResult = { kind: 'ready'; offers: Offer[] } | Unreachable;

export type ProofResult = { kind: 'found'; proof: StoreProof } | { kind: 'none' } | Unreachable;

/** The app store's billing. Store and network failures resolve as values; only `openManagement` rejects. */
export interface Billing {
  /** The plans on sale, monthly first. */
  getOffers: () => Promise<OffersResult>;
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  /** May prompt for the store account's password, so call it only from a tap. */
  restore: () => Promise<RestoreResult>;
  /** Never prompts. */
  getStatus: () => Promise<SubscriptionStatus>;
  /** The store's proof of the current paid purchase, for a request that the server gates. */
  getProof: () => Promise<ProofResult>;
  /** Opens the store's page for changing or cancelling the subscription. */
  openManagement: () => Promise<void>;
  /** Calls `listener` when the store reports a change outside `purchase`. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
