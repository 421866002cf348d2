import { pressureResponseSchema } from '@quiltday/contracts/pressure';
import { describe, expect, it } from 'vitest';
import { CITY, createTestApp, PRESSURE_DAYS, PRESSURE_PATH, readError } from '../../test/testApp';

async function readDates(response: Response) {
  const { days, pastDays } = pressureResponseSchema.parse(await response.json());
  return { dates: days.map((day) => day.date), pastDates: pastDays.map((day) => day.date) };
}

describe('GET /pressure', () => {
  it('returns today and the next four days', async () => {
    expect(await readDates(await createTestApp().sendGet(PRESSURE_PATH))).toEqual({
      dates: ['2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11', '2027-01-12'],
      pastDates: [],
    });
  });

  it('returns the requested number of past days', async () => {
    const { pastDates } = await readDates(await createTestApp().sendGet(`${PRESSURE_PATH}&pastDayCount=2`));
    expect(pastDates).toEqual(['2027-01-06', '2027-01-07']);
  });

  it('takes today from the time zone of the location', async () => {
    const { sendGet, fetchPressure } = createTestApp();
    fetchPressure.mockResolvedValue({ timeZone: 'Pacific/Auckland', days: PRESSURE_DAYS });
    const { dates } = await readDates(await sendGet(PRESSURE_PATH));
    expect(dates[0]).toBe('2027-01-09');
  });

  it.each(['lat=90&lon=180', 'lat=-90&lon=-180', 'lat=0&lon=0&pastDayCount=92'])(
    'accepts ?%s',
    async (query) => {
      expect((await createTestApp().sendGet(`/pressure?${query}`)).status).toBe(200);
    },
  );

  it.each([
    'lat=1',
    'lat=&lon=',
    'lat=90.1&lon=0',
    'lat=0&lon=-180.1',
    'lat=NaN&lon=0',
    'lat=0x10&lon=0',
    'lat=1&lat=2&lon=0',
    'lat=0&lon=0&pastDayCount=93',
    'lat=0&lon=0&pastDayCount=-1',
    'lat=0&lon=0&pastDayCount=1.5',
  ])('rejects ?%s without an upstream call', async (query) => {
    const { sendGet, fetchPressure } = createTestApp();
    expect(await readError(await sendGet(`/pressure?${query}`))).toEqual([400, 'invalidRequest']);
    expect(fetchPressure).not.toHaveBeenCalled();
  });
});

describe('GET /cities', () => {
  it('returns the matches for the trimmed name', async () => {
    const { sendGet, searchCities } = createTestApp();
    const response = await sendGet('/cities?name=%20Leeds%20');
    expect(await response.json()).toEqual({ cities: [CITY] });
    expect(searchCities).toHaveBeenCalledWith('Leeds');
  });

  it.each([
    [1, 400],
    [2, 200],
    [80, 200],
    [81, 400],
  ])('answers a name of %i characters with status %i', async (length, expectedStatus) => {
    expect((await createTestApp().sendGet(`/cities?name=${'a'.repeat(length)}`)).status).toBe(expectedStatus);
  });
});
