import { RECENT_SIGNAL_DAY_COUNT, type SignalDay } from './signalPanel';

export type HealthConnection = 'unavailable' | 'disconnected' | 'denied' | 'connected';

export interface HealthStoreText {
  /** The name that the user knows the store by. */
  displayName: string;
  /** Tells the user where to allow access. */
  accessInstructions: string;
}

export interface HealthNotice {
  message: string;
  action: { kind: 'connect' | 'openSettings'; label: string } | null;
}

/** The panel's notice about the health store. Null when it is connected and `days` is not empty. */
export function describeHealthConnection(
  connection: HealthConnection,
  days: readonly SignalDay[],
  { displayName, accessInstructions }: HealthStoreText,
): HealthNotice | null {
  const settingsAction = { kind: 'openSettings', label: `Open ${displayName}` } as const;
  switch (connection) {
    case 'unavailable':
      return {
        message: `${displayName} is not available on this phone. It may need installing or updating.`,
        action: null,
      };
    case 'disconnected':
      return {
        message:
          'See your heart rate variability, resting heart rate and steps beside what is usual for you.',
        action: { kind: 'connect', label: `Connect to ${displayName}` },
      };
    case 'denied':
      return {
        message: `Quiltday does not have access to your health data. ${accessInstructions}`,
        action: settingsAction,
      };
    case 'connected':
      if (days.length > 0) return null;
      // HealthKit reports a denial as an absence of data.
      return {
        message: `No readings from the last ${RECENT_SIGNAL_DAY_COUNT} days. ${accessInstructions}`,
        action: settingsAction,
      };
  }
}
