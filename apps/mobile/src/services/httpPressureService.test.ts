import { describe, expect, it } from 'vitest';
import { startFakeUpstream, type FakeResponse } from '../../../server/test/fakeUpstream';
import { CITY, createTestApp, serveTestApp } from '../../../server/test/testApp';
import { createTestApiClient } from '../../test/testApiClient';
import { createHttpPressureService } from './httpPressureService';

const COORDINATES = { lat: 53.79648, lon: -1.54785 };

async function connectToServer() {
  const server = createTestApp();
  return { server, service: createHttpPressureService(createTestApiClient(await serveTestApp(server.app))) };
}

describe('the pressure service, against the real server', () => {
  it('loads the past days and then the forecast', async () => {
    const { service } = await connectToServer();
    const expectedDates = [
      '2027-01-07',
      '2027-01-08',
      '2027-01-09',
      '2027-01-10',
      '2027-01-11',
      '2027-01-12',
    ];
    expect(await service.fetchDays(COORDINATES, 1)).toMatchObject({
      days: expectedDates.map((date) => ({ date })),
    });
  });

  it('sends only rounded coordinates', async () => {
    const { service, server } = await connectToServer();
    await service.fetchDays(COORDINATES, 1);
    expect(server.fetchPressure).toHaveBeenCalledWith({ lat: 53.8, lon: -1.5 }, 1);
  });

  it('returns the matching cities', async () => {
    const { service } = await connectToServer();
    expect(await service.searchCities('Leeds')).toEqual({ kind: 'found', cities: [CITY] });
  });

  it('delivers a typed name unchanged', async () => {
    const { service, server } = await connectToServer();
    await service.searchCities('São Paulo & Co+#1');
    expect(server.searchCities).toHaveBeenCalledWith('São Paulo & Co+#1');
  });

  it('reports an empty search as no match', async () => {
    const { service, server } = await connectToServer();
    server.searchCities.mockResolvedValue([]);
    expect(await service.searchCities('Xyzzy')).toEqual({ kind: 'noMatch' });
  });
});

describe('the pressure service', () => {
  it.each<[string, FakeResponse]>([
    ['a reset connection', 'reset'],
    ['a captive portal', { body: '<h1>Sign in to Wi-Fi</h1>' }],
  ])('reports %s as unavailable', async (_description, response) => {
    const { url } = await startFakeUpstream(response);
    const service = createHttpPressureService(createTestApiClient(url));
    expect(await service.fetchDays(COORDINATES, 1)).toEqual({ kind: 'unavailable' });
  });
});
