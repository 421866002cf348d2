import type { DailyPressure } from '@quiltday/core/pressure/pressureDay';
import type { City, Coordinates } from '@quiltday/core/pressure/savedLocation';

type PressureResult = { kind: 'loaded'; days: DailyPressure[] } | { kind: 'unavailable' };

type CitySearchResult = { kind: 'found'; cities: City[] } | { kind: 'noMatch' } | { kind: 'unavailable' };

export interface PressureService {
  /** The `pastDayCount` days before today, then the five-day forecast. */
  fetchDays: (coordinates: Coordinates, pastDayCount: number) => Promise<PressureResult>;
  searchCities: (name: string) => Promise<CitySearchResult>;
}
