import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

/**
 * Hermes caches the time zone, and React Native never resets that cache. Without a reload, entries and
 * doses would follow the old zone after travel.
 */
export function reloadOnTimeZoneChange(): void {
  const initialTimeZone = getCalendars()[0].timeZone;
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && getCalendars()[0].timeZone !== initialTimeZone)
      void reloadAppAsync('Time zone changed');
  });
}
