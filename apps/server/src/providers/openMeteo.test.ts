import { describe, expect, it } from 'vitest';
import { startFakeUpstream, type FakeResponse } from '../../test/fakeUpstream';
import { createOpenMeteo } from './openMeteo';

const LEEDS = { lat: 53.8, lon: -1.5 };

function createReadings(count: number, overrides: Record<number, number | null> = {}) {
  return Array.from({ length: count }, (_, index) => (index in overrides ? overrides[index] : 1010));
}

function createForecastResponse(
  readings: unknown[],
  start = '2027-01-08T00:00Z',
  timezone = 'Europe/London',
) {
  const time = readings.map((_, index) => Date.parse(start) / 1000 + index * 3600);
  return { body: { timezone, hourly: { time, pressure_msl: readings } } };
}

async function startProvider(response: FakeResponse, timeoutMs = 20_000) {
  const { url, requests } = await startFakeUpstream(response);
  const urls = { forecastUrl: `${url}/weather`, geocodingUrl: `${url}/geocoding` };
  return { provider: createOpenMeteo({ apiKey: 'test-key', ...urls, timeoutMs }), requests };
}

async function fetchDays(response: FakeResponse) {
  const { provider } = await startProvider(response);
  return (await provider.fetchPressure(LEEDS, 0)).days;
}

describe('Open-Meteo pressure', () => {
  it('requests hourly sea-level pressure in Unix time, with the key', async () => {
    const { provider, requests } = await startProvider(createForecastResponse(createReadings(24)));
    await provider.fetchPressure(LEEDS, 8);
    expect(requests[0]?.url.pathname).toBe('/weather/v1/forecast');
    expect(Object.fromEntries(requests[0]?.url.searchParams ?? [])).toEqual({
      latitude: '53.8',
      longitude: '-1.5',
      hourly: 'pressure_msl',
      timezone: 'auto',
      timeformat: 'unixtime',
      past_days: '8',
      forecast_days: '6',
      apikey: 'test-key',
    });
  });

  it('computes the swing as the highest minus the lowest reading', async () => {
    const days = await fetchDays(createForecastResponse(createReadings(24, { 3: 1004.1, 20: 1016.3 })));
    expect(days).toEqual([{ date: '2027-01-08', minHpa: 1004.1, maxHpa: 1016.3, swingHpa: 12.2 }]);
  });

  it('ignores null readings in a day that still has 20', async () => {
    const readings = createReadings(24, { 0: null, 1: null, 2: null, 3: null });
    expect(await fetchDays(createForecastResponse(readings))).toMatchObject([{ minHpa: 1010, swingHpa: 0 }]);
  });

  it('omits a day with 19 readings', async () => {
    const readings = createReadings(48, { 0: null, 1: null, 2: null, 3: null, 4: null });
    expect(await fetchDays(createForecastResponse(readings))).toMatchObject([{ date: '2027-01-09' }]);
  });

  it('gives 23 hours to the day when the clocks go forward', async () => {
    const readings = createReadings(47, { 22: 1000, 23: 1030 });
    expect(await fetchDays(createForecastResponse(readings, '2027-03-28T00:00Z'))).toMatchObject([
      { date: '2027-03-28', minHpa: 1000, maxHpa: 1010 },
      { date: '2027-03-29', minHpa: 1010, maxHpa: 1030 },
    ]);
  });

  it('gives 25 hours to the day when the clocks go back', async () => {
    const readings = createReadings(49, { 24: 1000, 25: 1030 });
    expect(
      await fetchDays(createForecastResponse(readings, '2027-11-07T04:00Z', 'America/New_York')),
    ).toMatchObject([
      { date: '2027-11-07', minHpa: 1000, maxHpa: 1010 },
      { date: '2027-11-08', minHpa: 1010, maxHpa: 1030 },
    ]);
  });

  it('reports a 429 as unavailable, with its status', async () => {
    const response = { status: 429, body: { error: true, reason: 'Limit exceeded' } };
    await expect(fetchDays(response)).rejects.toMatchObject({
      code: 'upstreamUnavailable',
      upstreamStatus: 429,
    });
  });

  it.each<[string, FakeResponse]>([
    ['a rejected key', { status: 400, body: { error: true, reason: 'Invalid key' } }],
    ['an HTML body', { body: '<h1>Maintenance</h1>' }],
    ['a series of only nulls', createForecastResponse(Array(24).fill(null))],
    ['a reset connection', 'reset'],
  ])('reports %s as unavailable', async (_description, response) => {
    await expect(fetchDays(response)).rejects.toMatchObject({ code: 'upstreamUnavailable' });
  });

  it('times out when the API hangs', async () => {
    const { provider } = await startProvider('hang', 100);
    await expect(provider.fetchPressure(LEEDS, 0)).rejects.toMatchObject({ code: 'upstreamTimeout' });
  });
});

describe('Open-Meteo city search', () => {
  const RESULT = { id: 7, name: 'Leeds', latitude: 53.79648, longitude: -1.54785 };

  it('returns each match with its region and country', async () => {
    const results = [{ ...RESULT, admin1: 'England', country: 'United Kingdom' }];
    const { provider } = await startProvider({ body: { results } });
    expect(await provider.searchCities('Leeds')).toEqual([
      { id: 7, name: 'Leeds', lat: 53.79648, lon: -1.54785, region: 'England', country: 'United Kingdom' },
    ]);
  });

  it('accepts a match whose empty fields are omitted', async () => {
    const { provider } = await startProvider({ body: { results: [{ ...RESULT, longitude: undefined }] } });
    expect(await provider.searchCities('Leeds')).toMatchObject([{ lon: 0, region: null, country: null }]);
  });

  it('returns no cities when the response has no results key', async () => {
    const { provider } = await startProvider({ body: { generationtime_ms: 0.4 } });
    expect(await provider.searchCities('Xyzzy')).toEqual([]);
  });

  it('sends the typed name as one parameter', async () => {
    const { provider, requests } = await startProvider({ body: {} });
    await provider.searchCities('São Paulo&count=100#');
    expect(requests[0]?.url.pathname).toBe('/geocoding/v1/search');
    expect([...(requests[0]?.url.searchParams ?? [])]).toEqual([
      ['name', 'São Paulo&count=100#'],
      ['count', '8'],
      ['apikey', 'test-key'],
    ]);
  });
});
