import { tzOffset } from '@date-fns/tz';
import type { Day } from '@quiltday/core/calendar/day';
import { toWallClock, type Instant } from '@quiltday/core/calendar/wallClock';
import type { DailyPressure } from '@quiltday/core/pressure/pressureDay';
import type { City, Coordinates } from '@quiltday/core/pressure/savedLocation';

export interface PressureSeries {
  /** The IANA time zone that defines the dates of `days`. */
  timeZone: string;
  /** Oldest first. */
  days: DailyPressure[];
}

export interface WeatherProvider {
  /** Covers at least `pastDayCount` days before today, today and the next five days. */
  fetchPressure: (coordinates: Coordinates, pastDayCount: number) => Promise<PressureSeries>;
  searchCities: (name: string) => Promise<City[]>;
}

export function getDateInZone(instant: Instant, timeZone: string): Day {
  return toWallClock(instant, tzOffset(timeZone, new Date(instant))).date;
}
