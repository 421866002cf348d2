import { describe, expect, it } from 'vitest';
import { countBackfillDays } from './backfill';
import { createSwingOnlyDay } from './pressureDay';

const TODAY = '2027-01-10';

function createFinalDays(...dates: string[]) {
  return dates.map((date) => createSwingOnlyDay(date, 4));
}

describe('countBackfillDays', () => {
  it('requests only yesterday for an empty diary', () => {
    expect(countBackfillDays([], null, TODAY)).toBe(1);
  });

  it('requests only yesterday when every diary day has a final swing', () => {
    expect(countBackfillDays(createFinalDays('2027-01-08', '2027-01-09'), '2027-01-08', TODAY)).toBe(1);
  });

  it('reaches back to the first diary date', () => {
    expect(countBackfillDays([], '2027-01-03', TODAY)).toBe(7);
  });

  it('reaches back to a gap between final days', () => {
    const storedDays = createFinalDays('2027-01-06', '2027-01-08', '2027-01-09');
    expect(countBackfillDays(storedDays, '2027-01-06', TODAY)).toBe(3);
  });

  it('counts a past forecast as missing', () => {
    const forecast = { ...createSwingOnlyDay('2027-01-08', 4), forecastLocationKey: '53.8,-1.5' };
    expect(countBackfillDays([forecast, ...createFinalDays('2027-01-09')], '2027-01-08', TODAY)).toBe(2);
  });

  it('never exceeds 92 days', () => {
    expect(countBackfillDays([], '2017-01-01', TODAY)).toBe(92);
  });
});
