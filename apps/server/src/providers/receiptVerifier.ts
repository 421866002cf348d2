import type { StoreProof } from '@quiltday/contracts/subscription';
import type { Instant } from '@quiltday/core/calendar/wallClock';

export interface ActiveSubscription {
  /** Constant across renewals, and unique across both stores. */
  id: string;
  expires: Instant;
}

/** Resolves to null only on a definite refusal. Rejects with an ApiError when the store gives no answer. */
export type VerifyReceipt<Proof = StoreProof> = (proof: Proof) => Promise<ActiveSubscription | null>;

export function combineStoreVerifiers(
  verifyAppleReceipt: VerifyReceipt<string>,
  verifyGoogleReceipt: VerifyReceipt<string>,
): VerifyReceipt {
  return (proof) =>
    proof.store === 'apple'
      ? verifyAppleReceipt(proof.signedTransaction)
      : verifyGoogleReceipt(proof.purchaseToken);
}

/** Null unless one of `expiryTimes` is after `now`. */
export function toActiveSubscription(
  id: string,
  expiryTimes: readonly Instant[],
  now: Instant,
): ActiveSubscription | null {
  const futureTimes = expiryTimes.filter((expiryTime) => expiryTime > now);
  return futureTimes.length === 0 ? null : { id, expires: Math.max(...futureTimes) };
}
