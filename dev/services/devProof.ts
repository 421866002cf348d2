import type { StoreProof } from '@quiltday/contracts/subscription';
import type { Instant } from '@quiltday/core/calendar/wallClock';

const DEV_TOKEN_PATTERN = /^dev:(\d+):(.+)$/;

/** The billing stand-in's proof. Only the dev API accepts it. */
export function createDevProof(subscriptionId: string, expires: Instant): StoreProof {
  return { store: 'google', purchaseToken: `dev:${expires}:${subscriptionId}` };
}

/** Null when `proof` was not made by `createDevProof`. */
export function parseDevProof(proof: StoreProof): { subscriptionId: string; expires: Instant } | null {
  if (proof.store !== 'google') return null;
  const [, expires, subscriptionId] = DEV_TOKEN_PATTERN.exec(proof.purchaseToken) ?? [];
  return subscriptionId === undefined ? null : { subscriptionId, expires: Number(expires) };
}
