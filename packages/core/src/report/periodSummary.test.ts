import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPeriodRecords, createReportDay } from '../../test/periodRecords';
import type { PeriodRecords } from './periodRecords';
import { summarizePeriod } from './periodSummary';

function summarizeRecords(overrides: Partial<PeriodRecords>) {
  return summarizePeriod(createPeriodRecords(overrides));
}

function summarizePain(painByDate: Record<string, number | null>) {
  const days = Object.entries(painByDate).map(([date, pain]) => createReportDay(date, { pain }));
  return summarizeRecords({ days }).metrics.find(({ metric }) => metric === 'pain')!;
}

describe('the summary of 9 December to 7 January', () => {
  it('counts logged, too-unwell and filled days within the period only', () => {
    const days = [
      createReportDay('2026-12-08', { hasFilledValues: true }),
      createReportDay('2026-12-09'),
      createReportDay('2026-12-10', { isLogged: false, tooUnwell: true }),
      createReportDay('2027-01-07', { hasFilledValues: true }),
    ];
    expect(summarizeRecords({ days })).toMatchObject({
      dayCount: 30,
      loggedDayCount: 2,
      tooUnwellDayCount: 1,
      filledDayCount: 1,
    });
  });

  it('excludes a missing value from a mean and includes a zero', () => {
    const { current } = summarizePain({ '2027-01-05': 6, '2027-01-06': null, '2027-01-07': 0 });
    expect(current).toEqual({ mean: 3, dayCount: 2 });
  });

  it('has no mean when nothing was rated', () => {
    expect(summarizePain({})).toMatchObject({ current: null, previous: null, difference: null });
  });

  it('compares with exactly the 30 days before', () => {
    const pain = summarizePain({ '2026-11-08': 10, '2026-11-09': 5, '2026-12-08': 7, '2026-12-09': 4 });
    expect(pain).toMatchObject({ previous: { mean: 6, dayCount: 2 }, difference: -2 });
  });

  it('gives a difference that matches the two printed means', () => {
    const valueArbitrary = fc.double({ min: 0, max: 10, noNaN: true });
    fc.assert(
      fc.property(valueArbitrary, valueArbitrary, (previousPain, currentPain) => {
        const { current, previous, difference } = summarizePain({
          '2026-12-01': previousPain,
          '2027-01-01': currentPain,
        });
        expect((previous!.mean + difference!).toFixed(1)).toBe(current!.mean.toFixed(1));
      }),
    );
  });

  it('ranks regions by their share of the days that have any region marked', () => {
    const days = [
      createReportDay('2027-01-05', { regions: ['chest', 'left leg'] }),
      createReportDay('2027-01-06', { regions: ['left leg'] }),
      createReportDay('2027-01-07'),
    ];
    expect(summarizeRecords({ days }).regions).toEqual([
      { region: 'left leg', dayCount: 2, percent: 100 },
      { region: 'chest', dayCount: 1, percent: 50 },
    ]);
  });

  it('takes the length and peak of a flare from its days within the period', () => {
    const { flares } = summarizeRecords({
      days: [
        createReportDay('2026-12-08', { pain: 10 }),
        createReportDay('2026-12-09', { pain: 7.5, peakPain: 8 }),
      ],
      flares: [{ start: '2026-12-09', end: '2026-12-11', startedEarlier: true, isOngoing: false }],
    });
    expect(flares).toMatchObject([{ dayCount: 3, peakPain: 8 }]);
  });

  it('keeps the three strongest patterns', () => {
    const patterns = ['first', 'second', 'third', 'fourth'].map((title) => ({ title, means: '' }));
    expect(summarizeRecords({ patterns }).patterns).toEqual(patterns.slice(0, 3));
  });
});
