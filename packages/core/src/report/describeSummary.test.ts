import { describe, expect, it } from 'vitest';
import { createPeriodRecords, createReportDay, createReportMedication } from '../../test/periodRecords';
import {
  describeCoverage,
  describeHeadline,
  describeMedicationUse,
  describeMetric,
  describeScore,
} from './describeSummary';
import type { PeriodRecords, ReportScore } from './periodRecords';
import { summarizePeriod } from './periodSummary';

const FLARE = { start: '2027-01-04', end: '2027-01-07', startedEarlier: false, isOngoing: true };
const RISING_MEANS = {
  current: { mean: 5, dayCount: 28 },
  previous: { mean: 4.2, dayCount: 26 },
  difference: 0.8,
};

function summarizeRecords(overrides: Partial<PeriodRecords>) {
  return summarizePeriod(createPeriodRecords(overrides));
}

function describeReportScore(overrides: Partial<ReportScore>) {
  const score: ReportScore = {
    type: 'GAD7',
    date: '2027-01-05',
    score: 10,
    criteria: null,
    previous: null,
    ...overrides,
  };
  return describeScore(summarizeRecords({ scores: [score] }).scores[0]!, '2027-01-07');
}

describe('the headline', () => {
  it('makes no claim about flares for an empty diary', () => {
    expect(describeHeadline(summarizeRecords({}))).toBe('No ratings in this period.');
  });

  it.each([
    [6, 'Pain averaged 5.0 of 10, down from 6.0. No flares found.'],
    [4, 'Pain averaged 5.0 of 10, up from 4.0. No flares found.'],
    [5, 'Pain averaged 5.0 of 10, the same as the period before. No flares found.'],
    [null, 'Pain averaged 5.0 of 10. No flares found.'],
  ])('compares pain 5 with a previous mean of %s', (previousPain, expected) => {
    const days = [
      createReportDay('2026-12-01', { pain: previousPain }),
      createReportDay('2027-01-01', { pain: 5 }),
    ];
    expect(describeHeadline(summarizeRecords({ days }))).toBe(expected);
  });

  it('reports an ongoing flare even when nothing was rated', () => {
    expect(describeHeadline(summarizeRecords({ flares: [FLARE] }))).toBe(
      'No pain ratings in this period. One ongoing flare, covering 4 days.',
    );
  });

  it('totals the days of several flares', () => {
    const flares = [{ ...FLARE, start: '2026-12-10', end: '2026-12-11', isOngoing: false }, FLARE];
    expect(describeHeadline(summarizeRecords({ flares }))).toContain(
      'Two flares (one ongoing), covering 6 days.',
    );
  });
});

it('states too-unwell and filled days beside the logged days', () => {
  const days = [
    createReportDay('2027-01-06', { hasFilledValues: true }),
    createReportDay('2027-01-07', { isLogged: false, tooUnwell: true }),
  ];
  expect(describeCoverage(summarizeRecords({ days }))).toBe(
    '1 of 30 days logged. Too unwell to log on 1 day. The Bad day button filled in ratings on 1 day.',
  );
});

describe('a key number', () => {
  it('states the day count of both means', () => {
    expect(describeMetric({ metric: 'pain', ...RISING_MEANS })).toEqual({
      label: 'Pain',
      value: '5.0',
      unit: 'of 10',
      basis: 'Average of 28 days',
      comparison: 'Up 0.8 from 4.2 (26 days)',
      trend: 'worse',
    });
  });

  it.each([
    [-0.4, null],
    [-0.5, 'better'],
  ])('gives a pain difference of %s the trend %s', (difference, trend) => {
    expect(describeMetric({ metric: 'pain', ...RISING_MEANS, difference }).trend).toBe(trend);
  });

  it('treats a rise in sleep quality as better', () => {
    expect(describeMetric({ metric: 'sleepQuality', ...RISING_MEANS }).trend).toBe('better');
  });

  it('shows a dash, not zero, for a metric that was not logged', () => {
    const keyNumber = describeMetric({ metric: 'fog', current: null, previous: null, difference: null });
    expect(keyNumber).toMatchObject({ value: '–', basis: 'Not logged' });
  });

  it.each([
    [7, null],
    [6, 'worse'],
    [14, 'better'],
  ])('gives GAD-7 from %i to 10 the trend %s', (score, trend) => {
    expect(describeReportScore({ previous: { date: '2026-12-01', score } }).trend).toBe(trend);
  });

  it('gives both parts of the 2016 criteria and their result', () => {
    const { basis } = describeReportScore({
      type: 'WPI_SSS',
      score: 14,
      criteria: { wpi: 8, sss: 6, isMet: false },
    });
    expect(basis).toContain('WPI 8, SSS 6: not met');
  });
});

it('reports adherence and as-needed use for a medication that had both schedules', () => {
  expect(describeMedicationUse(createReportMedication({ asNeededUse: { doseCount: 3, dayCount: 2 } }))).toBe(
    'Taken 27 of 30 doses (90%), 1 skipped, 2 not recorded. As needed: 3 doses on 2 days',
  );
});
