import { toWallClock } from '@quiltday/core/calendar/wallClock';
import {
  roundCoordinates,
  toLocationKey,
  type City,
  type SavedLocation,
} from '@quiltday/core/pressure/savedLocation';
import { clearForecasts } from '@quiltday/storage/queries/pressure';
import type { LocationService } from '../../types/locationService';
import type { ActionContext } from '../actionContext';

async function saveLocation(
  { store, settings, clock }: ActionContext,
  location: SavedLocation | null,
): Promise<void> {
  const previousLocation = settings.get().lastLocation;
  // The setting changes first, so that a refresh in flight for `previousLocation` discards its response.
  await settings.update({ lastLocation: location });
  if (previousLocation && location && toLocationKey(previousLocation) === toLocationKey(location)) return;

  const today = toWallClock(clock.getTime()).date;
  await store.write((db) => clearForecasts(db, today));
}

/** Requests permission and saves the device's rounded position. On failure the saved location is kept. */
export async function setLocationFromDevice(
  context: ActionContext & { location: LocationService },
): Promise<'saved' | 'denied' | 'unavailable'> {
  if (!(await context.location.requestPermission())) return 'denied';
  const deviceCoordinates = await context.location.getCoordinates();
  if (deviceCoordinates === null) return 'unavailable';

  const coordinates = roundCoordinates(deviceCoordinates);
  const name = await context.location.getCityName(coordinates);
  await saveLocation(context, { ...coordinates, name, source: 'device' });
  return 'saved';
}

export function setLocationFromCity(context: ActionContext, city: City): Promise<void> {
  return saveLocation(context, { ...roundCoordinates(city), name: city.name, source: 'typed' });
}

/** Removes the location and its forecast. Past days' swings are kept. */
export function clearLocation(context: ActionContext): Promise<void> {
  return saveLocation(context, null);
}
