import { describe, expect, it } from 'vitest';
import { createPressureContext, LEEDS, YORK } from '../../../test/pressureContext';
import { refreshPressure } from './refreshPressure';
import { clearLocation, setLocationFromCity, setLocationFromDevice } from './setLocation';

describe('setLocationFromDevice', () => {
  it('saves the rounded position with its name', async () => {
    const context = await createPressureContext();
    expect(await setLocationFromDevice(context)).toBe('saved');
    expect(context.settings.get().lastLocation).toEqual({
      lat: 53.8,
      lon: -1.5,
      name: 'Leeds',
      source: 'device',
    });
  });

  it('gives the geocoder only the rounded position', async () => {
    const context = await createPressureContext();
    await setLocationFromDevice(context);
    expect(context.location.getCityName.mock.calls).toEqual([[{ lat: 53.8, lon: -1.5 }]]);
  });

  it('keeps the saved city when permission is denied', async () => {
    const context = await createPressureContext();
    await setLocationFromCity(context, YORK);
    context.location.requestPermission.mockResolvedValue(false);
    expect(await setLocationFromDevice(context)).toBe('denied');
    expect(context.settings.get().lastLocation?.name).toBe('York');
  });

  it('reports a missing position as unavailable', async () => {
    const context = await createPressureContext();
    context.location.getCoordinates.mockResolvedValue(null);
    expect(await setLocationFromDevice(context)).toBe('unavailable');
  });
});

describe('two days after a forecast for Leeds', () => {
  const PAST_SWINGS = { '2027-01-06': 1, '2027-01-07': 1, '2027-01-08': 1 };

  async function createLeedsContext() {
    const context = await createPressureContext();
    await setLocationFromCity(context, LEEDS);
    await refreshPressure(context);
    context.setTime('2027-01-09T09:00');
    return context;
  }

  it('choosing York shows no forecast until one is fetched', async () => {
    const context = await createLeedsContext();
    await setLocationFromCity(context, YORK);
    expect(await context.loadOutlook()).toMatchObject({ kind: 'noForecast', location: { name: 'York' } });
  });

  it('fetching for York leaves past swings unchanged', async () => {
    const context = await createLeedsContext();
    context.weather.swingHpa = 2;
    await setLocationFromCity(context, YORK);
    await refreshPressure(context);
    expect(await context.readSwingsByDate()).toMatchObject({ ...PAST_SWINGS, '2027-01-09': 2 });
  });

  it('choosing Leeds again keeps the forecast', async () => {
    const context = await createLeedsContext();
    await setLocationFromCity(context, LEEDS);
    expect((await context.loadOutlook()).kind).toBe('ready');
  });

  it('clearing the location hides the outlook', async () => {
    const context = await createLeedsContext();
    await clearLocation(context);
    expect(await context.loadOutlook()).toEqual({ kind: 'noLocation' });
  });

  it('clearing the location keeps only the past swings', async () => {
    const context = await createLeedsContext();
    await clearLocation(context);
    expect(await context.readSwingsByDate()).toEqual(PAST_SWINGS);
  });
});
