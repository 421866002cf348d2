import type { Instant } from '@quiltday/core/calendar/wallClock';

export interface Clock {
  getTime: () => Instant;
  /** Calls `listener` whenever the current minute may have changed. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
