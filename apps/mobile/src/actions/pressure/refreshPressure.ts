import { isInRange } from '@quiltday/core/calendar/day';
import { MS_PER_HOUR, toWallClock } from '@quiltday/core/calendar/wallClock';
import { countBackfillDays, getBackfillRange, selectDaysToSave } from '@quiltday/core/pressure/backfill';
import { getOutlookRange } from '@quiltday/core/pressure/outlook';
import type { DailyPressure } from '@quiltday/core/pressure/pressureDay';
import { roundCoordinates, toLocationKey, type SavedLocation } from '@quiltday/core/pressure/savedLocation';
import { getFirstDiaryDate } from '@quiltday/storage/queries/diary';
import { clearForecasts, listPressureDays, savePressureDays } from '@quiltday/storage/queries/pressure';
import type { Database } from '@quiltday/storage/store';
import type { LocationService } from '../../types/locationService';
import type { PressureService } from '../../types/pressureService';
import type { ActionContext } from '../actionContext';
import { loadPressureOutlook } from './loadPressureOutlook';

const REFRESH_INTERVAL_MS = MS_PER_HOUR;

/** `superseded`: the location was changed or erased during the request, so the response was discarded. */
type RefreshOutcome = 'noLocation' | 'fresh' | 'updated' | 'unavailable' | 'superseded';

async function hasFreshForecast({ store, clock }: ActionContext, location: SavedLocation): Promise<boolean> {
  const outlook = await store.read((db) => loadPressureOutlook(db, location, clock.getTime()));
  return outlook.kind === 'ready' && outlook.ageMs >= 0 && outlook.ageMs < REFRESH_INTERVAL_MS;
}

/** Returns `savedLocation` itself unless it came from the device and the device has moved. */
async function getCurrentLocation(
  locationService: LocationService,
  savedLocation: SavedLocation,
): Promise<SavedLocation> {
  if (savedLocation.source === 'typed') return savedLocation;
  const coordinates = roundCoordinates((await locationService.getCoordinates()) ?? savedLocation);
  if (toLocationKey(coordinates) === toLocationKey(savedLocation)) return savedLocation;
  return { ...coordinates, name: await locationService.getCityName(coordinates), source: 'device' };
}

function readBackfillDayCount({ store, clock }: ActionContext): Promise<number> {
  const today = toWallClock(clock.getTime()).date;
  return store.read(async (db) => {
    const storedDays = await listPressureDays(db, getBackfillRange(today));
    return countBackfillDays(storedDays, await getFirstDiaryDate(db), today);
  });
}

// False when the device's date is wrong. Saving such days would not make the forecast fresh, so each
// commit would trigger another refresh.
function overlapsOutlook({ clock }: ActionContext, days: readonly DailyPressure[]): boolean {
  const outlookRange = getOutlookRange(toWallClock(clock.getTime()).date);
  return days.some((day) => isInRange(day.date, outlookRange));
}

async function writeFetchedDays(
  { clock }: ActionContext,
  db: Database,
  location: SavedLocation,
  days: readonly DailyPressure[],
): Promise<void> {
  const fetchedAt = clock.getTime();
  const today = toWallClock(fetchedAt).date;
  const locationKey = toLocationKey(location);
  const storedDays = await listPressureDays(db, getBackfillRange(today));
  await clearForecasts(db, today);
  await savePressureDays(db, selectDaysToSave(storedDays, { days, locationKey, fetchedAt }, today));
}

/**
 * Fetches and stores the forecast and any missing past days. It neither sends nor writes anything while the
 * stored forecast is under an hour old, and a failed request leaves the stored days unchanged.
 */
export async function refreshPressure(
  context: ActionContext & { pressure: PressureService; location: LocationService },
): Promise<RefreshOutcome> {
  const { store, settings, pressure } = context;
  const savedLocation = settings.get().lastLocation;
  if (savedLocation === null) return 'noLocation';
  if (await hasFreshForecast(context, savedLocation)) return 'fresh';

  const isSuperseded = (): boolean => settings.get().lastLocation !== savedLocation;
  const pastDayCount = await readBackfillDayCount(context);
  const location = await getCurrentLocation(context.location, savedLocation);
  if (isSuperseded()) return 'superseded';

  const result = await pressure.fetchDays(location, pastDayCount);
  if (result.kind === 'unavailable' || !overlapsOutlook(context, result.days)) return 'unavailable';

  await store.write(async (db) => {
    if (!isSuperseded()) await writeFetchedDays(context, db, location, result.days);
  });
  if (isSuperseded()) return 'superseded';
  if (location !== savedLocation) await settings.update({ lastLocation: location });
  return 'updated';
}
