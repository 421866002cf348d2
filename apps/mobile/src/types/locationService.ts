import type { Coordinates } from '@quiltday/core/pressure/savedLocation';

export interface LocationService {
  /** Shows the system prompt if the OS still allows it. Resolves to whether permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Never prompts. Null without permission, with location services off, or with no position fix. */
  getCoordinates: () => Promise<Coordinates | null>;
  /** Sends `coordinates` to the OS geocoder. Null when it has no name for them or is unreachable. */
  getCityName: (coordinates: Coordinates) => Promise<string | null>;
}
