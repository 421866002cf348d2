import { MS_PER_HOUR } from '@quiltday/core/calendar/wallClock';
import { createEmptyDiaryDay } from '@quiltday/core/diary/diaryDay';
import { createSwingOnlyDay } from '@quiltday/core/pressure/pressureDay';
import { listDaySummaries, saveDiaryDays } from '@quiltday/storage/queries/diary';
import { savePressureDays } from '@quiltday/storage/queries/pressure';
import { describe, expect, it, vi } from 'vitest';
import { createPressureContext, LEEDS, YORK } from '../../../test/pressureContext';
import { saveDiaryCommands } from '../diary/diaryWrites';
import { refreshPressure } from './refreshPressure';
import { clearLocation, setLocationFromCity, setLocationFromDevice } from './setLocation';

async function createRefreshedContext(source: 'typed' | 'device' = 'typed') {
  const context = await createPressureContext();
  await (source === 'typed' ? setLocationFromCity(context, LEEDS) : setLocationFromDevice(context));
  await refreshPressure(context);
  return context;
}

describe('refreshPressure', () => {
  it('sends nothing without a location', async () => {
    const context = await createPressureContext();
    expect(await refreshPressure(context)).toBe('noLocation');
    expect(context.pressure.fetchDays).not.toHaveBeenCalled();
  });

  it('stores a five-day outlook', async () => {
    const context = await createRefreshedContext();
    expect(await context.loadOutlook()).toMatchObject({ kind: 'ready', ageMs: 0, days: { length: 5 } });
  });

  it.each([
    ['2027-01-07T09:59', 'fresh'],
    ['2027-01-07T10:00', 'updated'],
    ['2027-01-07T08:59', 'updated'],
  ])('after a fetch at 09:00, resolves at %s to %s', async (dateTime, expectedOutcome) => {
    const context = await createRefreshedContext();
    context.setTime(dateTime);
    expect(await refreshPressure(context)).toBe(expectedOutcome);
  });

  it('writes nothing when it runs again', async () => {
    const context = await createRefreshedContext('device');
    const listener = vi.fn();
    context.store.subscribe(listener);
    context.settings.subscribe(listener);
    await refreshPressure(context);
    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps the stored outlook, with its age, when the server is unreachable', async () => {
    const context = await createRefreshedContext();
    context.pressure.fetchDays.mockResolvedValue({ kind: 'unavailable' });
    context.setTime('2027-01-07T12:00');
    expect(await refreshPressure(context)).toBe('unavailable');
    expect(await context.loadOutlook()).toMatchObject({ ageMs: 3 * MS_PER_HOUR, days: { length: 5 } });
  });

  it('does not block logging while the server hangs', async () => {
    const context = await createPressureContext();
    await setLocationFromCity(context, LEEDS);
    context.pressure.fetchDays.mockReturnValue(new Promise(() => {}));
    void refreshPressure(context);
    await vi.waitFor(() => expect(context.pressure.fetchDays).toHaveBeenCalled());

    const date = '2027-01-07';
    await saveDiaryCommands(context, date, [
      { kind: 'pain', value: 6, slot: 'morning', at: context.clock.getTime(), source: 'app' },
    ]);
    const summaries = await context.store.read((db) => listDaySummaries(db, { start: date, end: date }));
    expect(summaries).toMatchObject([{ pain: 6 }]);
  });

  it('discards a response with no day in the outlook range, as when the device date is wrong', async () => {
    const context = await createPressureContext();
    await setLocationFromCity(context, LEEDS);
    const days = [{ date: '2027-03-01', minHpa: 1000, maxHpa: 1005, swingHpa: 5 }];
    context.pressure.fetchDays.mockResolvedValue({ kind: 'loaded', days });
    expect(await refreshPressure(context)).toBe('unavailable');
    expect(await context.listStoredDays()).toEqual([]);
  });

  it('discards a response that arrives after the location was cleared', async () => {
    const context = await createPressureContext();
    await setLocationFromCity(context, LEEDS);
    context.pressure.fetchDays.mockImplementation(async () => {
      await clearLocation(context);
      return { kind: 'loaded', days: [{ date: '2027-01-07', minHpa: 1000, maxHpa: 1005, swingHpa: 5 }] };
    });
    expect(await refreshPressure(context)).toBe('superseded');
    expect(await context.listStoredDays()).toEqual([]);
  });
});

describe('past days', () => {
  it('are back-filled after the app was not opened for three weeks', async () => {
    const context = await createRefreshedContext();
    const diaryDay = { ...createEmptyDiaryDay('2027-01-07'), tooUnwell: true };
    await context.store.write((db) => saveDiaryDays(db, [diaryDay], context.createId));
    context.setTime('2027-01-28T09:00');
    await refreshPressure(context);
    // 6 January to 1 February.
    expect(await context.listStoredDays()).toHaveLength(27);
  });

  it('replace their forecast with the final value', async () => {
    const context = await createRefreshedContext();
    context.setTime('2027-01-08T09:00');
    context.weather.swingHpa = 2;
    await refreshPressure(context);
    expect(await context.readSwingsByDate()).toMatchObject({ '2027-01-07': 2 });
  });

  it('keep an imported swing', async () => {
    const context = await createPressureContext();
    await context.store.write((db) => savePressureDays(db, [createSwingOnlyDay('2027-01-06', 9)]));
    await setLocationFromCity(context, LEEDS);
    await refreshPressure(context);
    expect(await context.readSwingsByDate()).toMatchObject({ '2027-01-06': 9, '2027-01-07': 1 });
  });

  it('hold no location', async () => {
    const context = await createRefreshedContext();
    context.setTime('2027-01-10T09:00');
    await refreshPressure(context);
    const pastDays = (await context.listStoredDays()).filter((day) => day.date < '2027-01-10');
    expect(pastDays.map((day) => day.forecastLocationKey)).toEqual([null, null, null, null]);
  });
});

describe('when the device has moved to York', () => {
  async function createMovedContext(source: 'typed' | 'device') {
    const context = await createRefreshedContext(source);
    context.setTime('2027-01-08T09:00');
    context.weather.swingHpa = 2;
    context.location.getCoordinates.mockResolvedValue(YORK);
    context.location.getCityName.mockResolvedValue('York');
    return context;
  }

  it('a device location follows it', async () => {
    const context = await createMovedContext('device');
    await refreshPressure(context);
    const location = { lat: 54, lon: -1.1, name: 'York' };
    expect(await context.loadOutlook()).toMatchObject({ location, roughestDay: { swingHpa: 2 } });
  });

  it('yesterday keeps the swing of the previous location', async () => {
    const context = await createMovedContext('device');
    await refreshPressure(context);
    expect(await context.readSwingsByDate()).toMatchObject({ '2027-01-07': 1, '2027-01-08': 2 });
  });

  it('a typed city never reads the position', async () => {
    const context = await createMovedContext('typed');
    await refreshPressure(context);
    expect(context.location.getCoordinates).not.toHaveBeenCalled();
  });

  it('a failed request keeps the previous location and its outlook', async () => {
    const context = await createMovedContext('device');
    context.pressure.fetchDays.mockResolvedValue({ kind: 'unavailable' });
    await refreshPressure(context);
    expect(await context.loadOutlook()).toMatchObject({ kind: 'ready', location: { name: 'Leeds' } });
  });

  it('an unavailable position refreshes the previous location', async () => {
    const context = await createMovedContext('device');
    context.location.getCoordinates.mockResolvedValue(null);
    await refreshPressure(context);
    expect(await context.loadOutlook()).toMatchObject({ ageMs: 0, location: { name: 'Leeds' } });
  });
});
