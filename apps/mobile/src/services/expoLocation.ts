import { MS_PER_HOUR } from '@quiltday/core/calendar/wallClock';
import * as Location from 'expo-location';
import type { LocationService } from '../types/locationService';

const POSITION_TIMEOUT_MS = 10_000;

// getCurrentPositionAsync has no timeout option, and can stay pending indoors.
function requestPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function getPosition(): Promise<Location.LocationObject | null> {
  const permission = await Location.getForegroundPermissionsAsync();
  if (!permission.granted) return null;
  return (await Location.getLastKnownPositionAsync({ maxAge: MS_PER_HOUR })) ?? requestPosition();
}

export const expoLocation: LocationService = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  getCoordinates: async () => {
    // expo-location rejects when location services are off.
    const position = await getPosition().catch(() => null);
    return position === null ? null : { lat: position.coords.latitude, lon: position.coords.longitude };
  },
  getCityName: async ({ lat, lon }) => {
    // The geocoder rejects when offline or rate limited, and on Android devices that have none.
    const [address] = await Location.reverseGeocodeAsync({ latitude: lat, longitude: lon }).catch(() => []);
    return address?.city || address?.subregion || address?.region || null;
  },
};
