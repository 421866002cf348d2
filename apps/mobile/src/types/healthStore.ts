import type { DayRange } from '@quiltday/core/calendar/day';
import type { BodySignal } from '@quiltday/core/signals/bodySignal';

/**
 * `granted` means that queries are allowed for at least one signal. HealthKit hides a denial, so there it
 * means only that the prompt was answered, and a denied signal has no data.
 */
export type HealthAccess = 'unavailable' | 'notRequested' | 'denied' | 'granted';

export interface HealthStore {
  /** The name that the user knows the store by. */
  displayName: string;
  /** Tells the user where to allow access. */
  accessInstructions: string;
  /** Never prompts. */
  getAccess: () => Promise<HealthAccess>;
  /** Shows the system prompt, if the system still offers it. */
  requestAccess: () => Promise<HealthAccess>;
  /** The calendar dates in `range` that have a value, oldest first. Call only while access is `granted`. */
  readSignals: (range: DayRange) => Promise<BodySignal[]>;
  /** Opens the app in which the user changes access. */
  openSettings: () => Promise<void>;
}
