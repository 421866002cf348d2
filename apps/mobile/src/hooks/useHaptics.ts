import { selectionAsync } from 'expo-haptics';
import { useCallback } from 'react';
import { useSettings } from '../contexts/SettingsContext';

/** Returns a function that plays the selection haptic, unless haptics are off. */
export function useHaptics(): () => void {
  const { hapticsOn } = useSettings();
  return useCallback(() => {
    // A device with no vibrator rejects the call, which must not affect the save.
    if (hapticsOn) selectionAsync().catch(() => undefined);
  }, [hapticsOn]);
}
