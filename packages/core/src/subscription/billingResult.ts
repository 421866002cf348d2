import type { Instant } from '../calendar/wallClock';

/** The store or the server gave no answer. It never means "not subscribed". */
export interface Unreachable {
  kind: 'unreachable';
}

export type SubscriptionStatus =
  | { kind: 'active'; expires: Instant }
  /** A purchase awaits approval or payment, and grants nothing yet. */
  | { kind: 'pending' }
  | { kind: 'inactive' }
  | Unreachable;

export type RestoreResult = SubscriptionStatus | { kind: 'cancelled' };

export type PurchaseResult =
  | Exclude<RestoreResult, { kind: 'inactive' }>
  /** The store declined the purchase. */
  | { kind: 'refused' }
  /** The store reports a purchase that the server has not verified. Each status refresh retries it. */
  | { kind: 'unverified' };

export type BillingResult = PurchaseResult | RestoreResult;

const RESULT_MESSAGES: Record<BillingResult['kind'], string | null> = {
  active: 'Quiltday Plus is on. Thank you.',
  pending: 'Your purchase is waiting for approval or payment. Plus will turn on once it goes through.',
  inactive: 'We found no current Quiltday Plus subscription for this store account.',
  unreachable: 'We could not reach the store. Check your connection and try again.',
  cancelled: null,
  refused: 'The store did not accept the purchase. Check the payment details in your store account.',
  unverified:
    'The store has your purchase, but we could not confirm it yet. There is no need to buy again: try Restore in a little while.',
};

/** Null when the user cancelled, which needs no message. */
export function describeBillingResult(result: BillingResult): string | null {
  return RESULT_MESSAGES[result.kind];
}
