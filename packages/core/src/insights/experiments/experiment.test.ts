import { describe, expect, it } from 'vitest';
import { createDays, createHistory, getDate, type DayValues } from '../../../test/histories';
import { findFlares } from '../flares/findFlares';
import type { Comparison } from '../patterns/pattern';
import { listBaselineWarnings } from './baselineWarnings';
import { describeExperiment } from './describeExperiment';
import { canTestTag, suggestExperiment, type Experiment } from './experiment';
import { computeExperimentResult } from './experimentResult';

const EXPERIMENT: Experiment = {
  id: '1',
  tag: 'caffeine',
  metric: 'pain',
  startDate: getDate(15),
  abandonedOn: null,
};

/** 14 days, of which the first `ratedCount` have `values`. */
function createPeriod(values: DayValues, ratedCount = 14) {
  return createDays(14, (index) => (index < ratedCount ? values : {}));
}

function computeResult(days: DayValues[], todayNumber = 29, overrides: Partial<Experiment> = {}) {
  return computeExperimentResult(
    { ...EXPERIMENT, ...overrides },
    createHistory(days).summaries,
    getDate(todayNumber),
  );
}

describe('computeExperimentResult', () => {
  it.each([
    [3, 'clearlyBetter'],
    [3.1, 'possiblyBetter'],
    [3.5, 'possiblyBetter'],
    [3.6, 'noClearChange'],
    [6.4, 'noClearChange'],
    [6.5, 'possiblyWorse'],
    [7, 'clearlyWorse'],
  ])('calls pain of %f after a baseline of 5 %s', (pain, expected) => {
    expect(computeResult([...createPeriod({ pain: 5 }), ...createPeriod({ pain })]).verdict).toBe(expected);
  });

  it('calls higher sleep quality better', () => {
    const days = [...createPeriod({ sleepQuality: 4 }), ...createPeriod({ sleepQuality: 7 })];
    expect(computeResult(days, 29, { metric: 'sleepQuality' }).verdict).toBe('clearlyBetter');
  });

  it.each([
    [9, 14, 'inconclusive'],
    [14, 9, 'inconclusive'],
    [10, 10, 'clearlyBetter'],
  ])('with %i baseline and %i test days is %s', (nBaseline, nTest, verdict) => {
    const days = [...createPeriod({ pain: 7 }, nBaseline), ...createPeriod({ pain: 2 }, nTest)];
    expect(computeResult(days)).toMatchObject({ nBaseline, nTest, verdict });
  });

  it('has no verdict until its fourteenth day is over', () => {
    const result = computeResult([...createPeriod({ pain: 7 }), ...createPeriod({ pain: 2 })], 28);
    expect(describeExperiment(result, getDate(28))).toMatchObject({
      progress: 'Day 14 of 14',
      verdict: null,
    });
  });

  it('lists only the test days that have the tag', () => {
    const days = [...createPeriod({ tags: ['caffeine'] }), ...createPeriod({ tags: ['caffeine'] }, 2)];
    expect(computeResult(days).taggedDates).toEqual([getDate(15), getDate(16)]);
  });

  it('stops counting on the day that it was abandoned', () => {
    const days = [...createPeriod({ pain: 7 }), ...createPeriod({ pain: 2 })];
    expect(computeResult(days, 29, { abandonedOn: getDate(17) })).toMatchObject({ nTest: 3, verdict: null });
  });

  it('describes a period with no ratings without a mean', () => {
    expect(describeExperiment(computeResult([]), getDate(29)).baseline).toEqual({
      label: 'Before (0 days)',
      mean: null,
      meanText: 'Not rated',
    });
  });
});

describe('listBaselineWarnings', () => {
  const usualDay = { pain: 4, tags: ['caffeine'] };

  it.each<[string[], DayValues[]]>([
    [[], createPeriod(usualDay, 10)],
    [['fewRatings'], createPeriod(usualDay, 9)],
    [['tagAbsent'], createPeriod({ pain: 4 })],
    [['flare'], createDays(14, (index) => (index === 10 || index === 11 ? { pain: 8 } : usualDay))],
  ])('gives %j', (expected, days) => {
    const { summaries } = createHistory(days);
    const warnings = listBaselineWarnings(
      EXPERIMENT,
      getDate(15),
      summaries,
      findFlares(summaries, getDate(15)),
    );
    expect(warnings.map((warning) => warning.kind)).toEqual(expected);
  });
});

describe('canTestTag', () => {
  it.each(['period', 'naproxen', 'extra naproxen', 'evening meds', 'painkillers', 'lyrica', 'took lyrica'])(
    'refuses "%s"',
    (tag) => {
      expect(canTestTag(tag, ['Naproxen sodium', 'Pregabalin (Lyrica)'])).toBe(false);
    },
  );

  it.each(['caffeine', 'nap', 'meditation', 'a walk'])('accepts "%s"', (tag) => {
    expect(canTestTag(tag, ['Naproxen sodium', 'Vitamin A'])).toBe(true);
  });
});

describe('suggestExperiment', () => {
  const pattern: Comparison = {
    factor: 'tag:caffeine',
    cutoff: null,
    metric: 'fog',
    lagDays: 0,
    meanWith: 6,
    meanWithout: 4,
    nWith: 10,
    nWithout: 30,
    effectPct: 50,
  };

  it('suggests leaving out a tag that goes with worse days', () => {
    expect(suggestExperiment(pattern, [])).toEqual({ tag: 'caffeine', metric: 'fog' });
  });

  it.each<[string, Partial<Comparison>]>([
    ['a tag that goes with better days', { meanWith: 2 }],
    ['a measured factor', { factor: 'pressureSwing' }],
    ['the period', { factor: 'tag:period' }],
  ])('suggests nothing for %s', (_name, overrides) => {
    expect(suggestExperiment({ ...pattern, ...overrides }, [])).toBeNull();
  });
});
