import { MS_PER_HOUR } from '@quiltday/core/calendar/wallClock';
import { describe, expect, it, vi } from 'vitest';
import { createCachedWeather } from './cachedWeather';
import type { WeatherProvider } from './weatherProvider';

const LEEDS = { lat: 53.8, lon: -1.5 };
const YORK = { lat: 54, lon: -1.1 };
const SERIES = { timeZone: 'Europe/London', days: [] };

function createTestCache(maxSeriesCount?: number) {
  const clock = { time: Date.parse('2027-01-08T12:00Z') };
  const fetchUpstream = vi.fn<WeatherProvider['fetchPressure']>().mockResolvedValue(SERIES);
  const provider = { fetchPressure: fetchUpstream, searchCities: async () => [] };
  const cache = createCachedWeather(provider, { getTime: () => clock.time, maxSeriesCount });
  return { cache, clock, fetchUpstream };
}

describe('the pressure cache', () => {
  it('makes one upstream call for 100 concurrent requests', async () => {
    const { cache, fetchUpstream } = createTestCache();
    await Promise.all(Array.from({ length: 100 }, () => cache.fetchPressure(LEEDS, 1)));
    expect(fetchUpstream).toHaveBeenCalledTimes(1);
  });

  it('shares one rounded upstream call between nearby coordinates', async () => {
    const { cache, fetchUpstream } = createTestCache();
    await cache.fetchPressure({ lat: 53.79648, lon: -1.54785 }, 1);
    await cache.fetchPressure({ lat: 53.82, lon: -1.47 }, 1);
    expect(fetchUpstream.mock.calls).toEqual([[LEEDS, 8]]);
  });

  it('fetches the long history only for more than 8 past days', async () => {
    const { cache, fetchUpstream } = createTestCache();
    for (const pastDayCount of [8, 0, 9, 92]) await cache.fetchPressure(LEEDS, pastDayCount);
    expect(fetchUpstream.mock.calls.map(([, pastDayCount]) => pastDayCount)).toEqual([8, 92]);
  });

  it.each([
    [MS_PER_HOUR, 1],
    [MS_PER_HOUR + 1, 2],
  ])('after %i ms has made %i upstream calls', async (elapsedMs, expectedCallCount) => {
    const { cache, clock, fetchUpstream } = createTestCache();
    await cache.fetchPressure(LEEDS, 1);
    clock.time += elapsedMs;
    await cache.fetchPressure(LEEDS, 1);
    expect(fetchUpstream).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('does not cache a failure', async () => {
    const { cache, fetchUpstream } = createTestCache();
    fetchUpstream.mockRejectedValueOnce(new Error('upstream failed'));
    await expect(cache.fetchPressure(LEEDS, 1)).rejects.toThrow('upstream failed');
    expect(await cache.fetchPressure(LEEDS, 1)).toBe(SERIES);
  });

  it('evicts the least recently used series when full', async () => {
    const { cache, fetchUpstream } = createTestCache(1);
    for (const coordinates of [LEEDS, YORK, LEEDS]) await cache.fetchPressure(coordinates, 1);
    expect(fetchUpstream).toHaveBeenCalledTimes(3);
  });

  it('resolves a request whose entry is evicted in flight', async () => {
    const { cache } = createTestCache(1);
    const results = await Promise.all([cache.fetchPressure(LEEDS, 1), cache.fetchPressure(YORK, 1)]);
    expect(results).toEqual([SERIES, SERIES]);
  });
});
