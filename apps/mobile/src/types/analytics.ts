import type { EventName } from '@quiltday/contracts/events';

export interface Analytics {
  /** Rejects when the event was not delivered. Call `trackEvent`, which checks consent first. */
  sendEvent: (name: EventName) => Promise<void>;
}
