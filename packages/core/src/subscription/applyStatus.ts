import type { Instant } from '../calendar/wallClock';
import type { SubscriptionStatus } from './billingResult';
import { isPlusActive } from './gate';
import type { StoredSubscription } from './storedSubscription';

/** The subscription to store after the store reports `status`. */
export function applySubscriptionStatus(
  stored: StoredSubscription | null,
  status: SubscriptionStatus,
  now: Instant,
): StoredSubscription | null {
  switch (status.kind) {
    case 'active':
      return { proExpires: status.expires };
    case 'unreachable':
      return stored;
    case 'inactive':
    case 'pending':
      return isPlusActive(stored, now) ? { proExpires: now } : stored;
  }
}
