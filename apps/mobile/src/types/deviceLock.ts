/** `notEnrolled` means that the device has neither a passcode nor biometrics. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'notEnrolled';

export interface DeviceLock {
  /** Shows the system's biometric prompt, which falls back to the device passcode. */
  authenticate: (promptMessage: string) => Promise<AuthenticationResult>;
  /**
   * Hides the app's content in the app switcher until the app restarts. Call it from the UI, once for
   * each change: Android needs a current Activity, and iOS adds an observer on every call.
   */
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}
