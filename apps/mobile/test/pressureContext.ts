import { addDays, listDays } from '@quiltday/core/calendar/day';
import { toWallClock } from '@quiltday/core/calendar/wallClock';
import { listPressureDays } from '@quiltday/storage/queries/pressure';
import { vi } from 'vitest';
import { loadPressureOutlook } from '../src/actions/pressure/loadPressureOutlook';
import type { LocationService } from '../src/types/locationService';
import type { PressureService } from '../src/types/pressureService';
import { createTestContext } from './testContext';

export const LEEDS = { id: 1, name: 'Leeds', region: null, country: null, lat: 53.79648, lon: -1.54785 };
export const YORK = { id: 2, name: 'York', region: null, country: null, lat: 53.95763, lon: -1.08271 };

/** A context at 09:00 on 7 January 2027. The device is in Leeds, and each fetched day has `weather.swingHpa`. */
export async function createPressureContext() {
  const context = await createTestContext('2027-01-07T09:00');
  const { store, settings, clock } = context;
  const weather = { swingHpa: 1 };

  const fetchDays = vi.fn<PressureService['fetchDays']>(async (_coordinates, pastDayCount) => {
    const today = toWallClock(clock.getTime()).date;
    const dates = listDays({ start: addDays(today, -pastDayCount), end: addDays(today, 4) });
    const { swingHpa } = weather;
    return {
      kind: 'loaded',
      days: dates.map((date) => ({ date, minHpa: 1000, maxHpa: 1000 + swingHpa, swingHpa })),
    };
  });
  const listStoredDays = () =>
    store.read((db) => listPressureDays(db, { start: '2026-01-01', end: '2028-01-01' }));

  return {
    ...context,
    weather,
    pressure: { fetchDays, searchCities: vi.fn<PressureService['searchCities']>() },
    location: {
      requestPermission: vi.fn<LocationService['requestPermission']>(async () => true),
      getCoordinates: vi.fn<LocationService['getCoordinates']>(async () => LEEDS),
      getCityName: vi.fn<LocationService['getCityName']>(async () => 'Leeds'),
    },
    listStoredDays,
    readSwingsByDate: async () =>
      Object.fromEntries((await listStoredDays()).map((day) => [day.date, day.swingHpa])),
    loadOutlook: () =>
      store.read((db) => loadPressureOutlook(db, settings.get().lastLocation, clock.getTime())),
  };
}
