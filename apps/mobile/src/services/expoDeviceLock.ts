import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceLock } from '../types/deviceLock';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];
const MAX_BLUR_INTENSITY = 1;

export const expoDeviceLock: DeviceLock = {
  authenticate: async (promptMessage) => {
    // Android reports both a missing passcode and a busy sensor as `not_available`, so enrolment is read first.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'notEnrolled';
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'authenticated';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
  setAppSwitcherProtection: async (isEnabled) => {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // Android's FLAG_SECURE blanks the app switcher and also blocks screenshots.
    // A recreated activity loses the flag, and the library skips a repeated call unless it is reset first.
    await allowScreenCaptureAsync();
    if (isEnabled) await preventScreenCaptureAsync();
  },
};
