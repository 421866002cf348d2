import type { DayRange } from '@quiltday/core/calendar/day';
import type { Instant } from '@quiltday/core/calendar/wallClock';
import type { BodySignal } from '@quiltday/core/signals/bodySignal';
import type { HealthStoreText } from '@quiltday/core/signals/healthConnection';

/**
 * `granted` means that queries are allowed for at least one signal. HealthKit hides a denial, so there it
 * means only that the prompt was answered. Health Connect reports `notRequested` as `denied`.
 */
export type HealthAccess = 'unavailable' | 'notRequested' | 'denied' | 'granted';

export interface HealthStore extends HealthStoreText {
  /** Never prompts. */
  getAccess: () => Promise<HealthAccess>;
  /** Shows the system prompt, if the system still offers it. */
  requestAccess: () => Promise<HealthAccess>;
  /** The calendar dates in `range` that have a value, oldest first. Call only while access is `granted`. */
  readSignals: (range: DayRange) => Promise<BodySignal[]>;
  /** The steps from `start` to `end`. Null without access or data, and when the store rejects the read. */
  readStepCount: (start: Instant, end: Instant) => Promise<number | null>;
  /** Opens the app in which the user changes access. */
  openSettings: () => Promise<void>;
}
