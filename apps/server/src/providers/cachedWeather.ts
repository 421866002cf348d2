import { MS_PER_HOUR } from '@quiltday/core/calendar/wallClock';
import { MAX_BACKFILL_DAY_COUNT } from '@quiltday/core/pressure/pressureDay';
import { roundCoordinates, toLocationKey } from '@quiltday/core/pressure/savedLocation';
import { LRUCache } from 'lru-cache';
import type { PressureSeries, WeatherProvider } from './weatherProvider';

const DEFAULT_MAX_SERIES_COUNT = 5000;

// Open-Meteo bills up to 14 days as one call: these 8 and the 6 forecast days.
const SHORT_PAST_DAY_COUNT = 8;

interface CacheOptions {
  getTime: () => number;
  maxSeriesCount?: number;
}

/**
 * Caches pressure for an hour by rounded coordinates. Concurrent requests share one upstream call, and a
 * failure is not cached. Each location has at most two entries: a short history and the longest one.
 */
export function createCachedWeather(
  provider: WeatherProvider,
  { getTime, maxSeriesCount = DEFAULT_MAX_SERIES_COUNT }: CacheOptions,
): WeatherProvider {
  const cache = new LRUCache<string, PressureSeries, () => Promise<PressureSeries>>({
    max: maxSeriesCount,
    ttl: MS_PER_HOUR,
    ttlResolution: 0,
    perf: { now: getTime },
    // An entry that is evicted while in flight still resolves for its waiting requests.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleSeries, { context: fetchSeries }) => fetchSeries(),
  });

  return {
    fetchPressure: (coordinates, pastDayCount) => {
      const cachedDayCount =
        pastDayCount <= SHORT_PAST_DAY_COUNT ? SHORT_PAST_DAY_COUNT : MAX_BACKFILL_DAY_COUNT;
      return cache.forceFetch(`${toLocationKey(coordinates)}/${cachedDayCount}`, {
        context: () => provider.fetchPressure(roundCoordinates(coordinates), cachedDayCount),
      });
    },
    searchCities: provider.searchCities,
  };
}
