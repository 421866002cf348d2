import type { Day } from '@quiltday/core/calendar/day';
import { OUTLOOK_DAY_COUNT, type DailyPressure } from '@quiltday/core/pressure/pressureDay';
import { roundToTenth } from '@quiltday/core/statistics/rounding';
import { z } from 'zod';
import { UpstreamError } from '../errors';
import { runWithTimeout } from '../timeout';
import { getDateInZone, type WeatherProvider } from './weatherProvider';

const SERVICE_NAME = 'Open-Meteo';
const CITY_MATCH_COUNT = 8;

// The extra day keeps a cached series five days long after local midnight.
const FORECAST_DAY_COUNT = OUTLOOK_DAY_COUNT + 1;

// Fewer hourly readings would understate the day's swing.
const MIN_READING_COUNT = 20;

const forecastSchema = z.object({
  timezone: z.string(),
  hourly: z.object({ time: z.array(z.number()), pressure_msl: z.array(z.number().positive().nullable()) }),
});

const searchSchema = z.object({
  results: z
    .array(
      z.object({
        id: z.int(),
        name: z.string(),
        // The API omits every empty field, and a coordinate of exactly 0 counts as empty.
        latitude: z.number().default(0),
        longitude: z.number().default(0),
        admin1: z.string().optional(),
        country: z.string().optional(),
      }),
    )
    .default([]),
});

interface OpenMeteoOptions {
  apiKey: string;
  forecastUrl: string;
  geocodingUrl: string;
  timeoutMs: number;
}

function summarizeReadings(date: Day, readings: readonly number[]): DailyPressure {
  const minHpa = Math.min(...readings);
  const maxHpa = Math.max(...readings);
  return { date, minHpa, maxHpa, swingHpa: roundToTenth(maxHpa - minHpa) };
}

// Open-Meteo applies a single UTC offset to the whole series, so dates are derived from the zone here.
function groupReadingsByDay({ timezone, hourly }: z.infer<typeof forecastSchema>): DailyPressure[] {
  const readingsByDate = new Map<Day, number[]>();
  for (const [index, unixSeconds] of hourly.time.entries()) {
    const reading = hourly.pressure_msl[index] ?? null;
    if (reading === null) continue;
    const date = getDateInZone(unixSeconds * 1000, timezone);
    readingsByDate.set(date, [...(readingsByDate.get(date) ?? []), reading]);
  }
  return [...readingsByDate]
    .filter(([, readings]) => readings.length >= MIN_READING_COUNT)
    .map(([date, readings]) => summarizeReadings(date, readings));
}

export function createOpenMeteo(options: OpenMeteoOptions): WeatherProvider {
  function fetchBody<Body>(
    url: string,
    params: Record<string, string>,
    schema: z.ZodType<Body>,
  ): Promise<Body> {
    const query = new URLSearchParams({ ...params, apikey: options.apiKey });
    return runWithTimeout(options.timeoutMs, async (signal) => {
      const response = await fetch(`${url}?${query.toString()}`, { signal }).catch(() => null);
      if (response === null) throw new UpstreamError(SERVICE_NAME);
      const body = schema.safeParse(await response.json().catch(() => null));
      if (!response.ok || !body.success) throw new UpstreamError(SERVICE_NAME, response.status);
      return body.data;
    });
  }

  return {
    fetchPressure: async ({ lat, lon }, pastDayCount) => {
      const params = {
        latitude: String(lat),
        longitude: String(lon),
        hourly: 'pressure_msl',
        timezone: 'auto',
        timeformat: 'unixtime',
        past_days: String(pastDayCount),
        forecast_days: String(FORECAST_DAY_COUNT),
      };
      const forecast = await fetchBody(`${options.forecastUrl}/v1/forecast`, params, forecastSchema);
      const days = groupReadingsByDay(forecast);
      // An empty series would be cached, and would replace the forecast stored on each phone.
      if (days.length === 0) throw new UpstreamError(SERVICE_NAME);
      return { timeZone: forecast.timezone, days };
    },
    searchCities: async (name) => {
      const params = { name, count: String(CITY_MATCH_COUNT) };
      const { results } = await fetchBody(`${options.geocodingUrl}/v1/search`, params, searchSchema);
      return results.map((result) => ({
        id: result.id,
        name: result.name,
        lat: result.latitude,
        lon: result.longitude,
        region: result.admin1 ?? null,
        country: result.country ?? null,
      }));
    },
  };
}
