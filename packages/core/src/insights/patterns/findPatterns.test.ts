import { describe, expect, it } from 'vitest';
import { createDays, createHistory, getNoise, type DayValues } from '../../../test/histories';
import { computeWelchPValue } from '../../statistics/tTest';
import { findPatterns } from './findPatterns';

function searchDays(days: DayValues[]) {
  const history = createHistory(days);
  return findPatterns(history, history.today);
}

function isExposed(index: number) {
  return getNoise(index) < 1 / 3;
}

function getUsualRating(index: number) {
  return 3 + Math.round(2 * getNoise(index, 1));
}

function createStressDay(isTagged: boolean, pain: number): DayValues {
  return { pain, sleepHours: 7, tags: isTagged ? ['stress'] : [] };
}

/** Every fourth day has the tag, until there are `taggedCount` of them. */
function createStressDays(dayCount: number, taggedCount: number, painWith = 8, painWithout = 4) {
  return createDays(dayCount, (index) => {
    const isTagged = index % 4 === 0 && index < 4 * taggedCount;
    return createStressDay(isTagged, isTagged ? painWith : painWithout);
  });
}

describe('minimum thresholds', () => {
  it.each([
    [27, 0],
    [28, 1],
  ])('with %i logged days finds %i patterns', (dayCount, expectedCount) => {
    expect(searchDays(createStressDays(dayCount, 7)).patterns).toHaveLength(expectedCount);
  });

  it.each([
    [6, 0],
    [7, 1],
  ])('with %i days in a group finds %i patterns', (taggedCount, expectedCount) => {
    expect(searchDays(createStressDays(40, taggedCount)).patterns).toHaveLength(expectedCount);
  });

  it.each([
    [4.59, 0],
    [4.6, 1],
    [3.41, 0],
    [3.4, 1],
  ])('with a mean of %f against 4 finds %i patterns', (painWith, expectedCount) => {
    expect(searchDays(createStressDays(40, 10, painWith)).patterns).toHaveLength(expectedCount);
  });

  it('reports both means, both counts and the effect', () => {
    expect(searchDays(createStressDays(40, 10, 6)).patterns).toMatchObject([
      {
        factor: 'tag:stress',
        lagDays: 0,
        meanWith: 6,
        meanWithout: 4,
        nWith: 10,
        nWithout: 30,
        effectPct: 50,
      },
    ]);
  });

  it('has no percentage against a mean of zero', () => {
    expect(searchDays(createStressDays(40, 10, 3, 0)).patterns).toMatchObject([
      { effectPct: null, pValue: 0 },
    ]);
  });
});

describe('false triggers', () => {
  it('rejects a tag that coincides with one slow rise, although Welch’s test accepts it', () => {
    const pain = Array.from({ length: 60 }, (_, index) => Math.round(3 + index / 15 + getNoise(index)));
    const days = pain.map((value, index) => createStressDay(index >= 30, value));

    expect(computeWelchPValue(pain.slice(0, 30), pain.slice(30))).toBeLessThan(1e-6);
    expect(searchDays(days).patterns).toEqual([]);
  });

  it('treats a tag as unknown on a day with no detail', () => {
    const days = [...createStressDays(40, 10, 4), ...createDays(20, () => ({ pain: 8 }))];
    expect(searchDays(days).comparisons[0]).toMatchObject({ nWithout: 30, meanWithout: 4 });
  });

  it('does not test sleep against sleep', () => {
    const days = createDays(60, (index) =>
      isExposed(index) ? { sleepHours: 4, sleepQuality: 2 } : { sleepHours: 8, sleepQuality: 8 },
    );
    expect(searchDays(days).comparisons).toEqual([]);
  });

  it('counts only the last 365 days', () => {
    expect(searchDays([...createStressDays(40, 10), ...createDays(340, () => ({}))]).loggedDayCount).toBe(25);
  });

  it('leaves out the unfinished steps of today', () => {
    const days = createDays(30, (index) => ({ pain: 4, signal: { steps: index < 10 ? 9000 : 5000 } }));
    expect(searchDays(days).comparisons[0]).toMatchObject({ lagDays: 0, nWith: 10, nWithout: 19 });
  });

  it('does not read a change of HRV method as low HRV', () => {
    const days = createDays(80, (index) => ({
      pain: 4,
      signal: index < 40 ? { hrvMs: 60, hrvMethod: 'sdnn' } : { hrvMs: 30, hrvMethod: 'rmssd' },
    }));
    expect(searchDays(days).uncheckedFactors).toContain('hrv');
  });
});

describe('real triggers', () => {
  it.each<[string, DayValues, DayValues]>([
    ['steps', { signal: { steps: 9000 } }, { signal: { steps: 5000 } }],
    ['shortSleep', { sleepHours: 5 }, { sleepHours: 8 }],
    ['poorSleep', { sleepQuality: 2 }, { sleepQuality: 7 }],
    ['pressureSwing', { swingHpa: 12 }, { swingHpa: 3 }],
    ['hrv', { signal: { hrvMs: 20 } }, { signal: { hrvMs: 45 } }],
    ['restingHr', { signal: { restingHr: 80 } }, { signal: { restingHr: 62 } }],
    ['tag:activity', { tags: ['activity'] }, { regions: ['chest'] }],
  ])('finds that %s raises the next day’s pain', (factor, exposedValues, otherValues) => {
    const days = createDays(120, (index) => ({
      ...(isExposed(index) ? exposedValues : otherValues),
      pain: getUsualRating(index) + (isExposed(index - 1) ? 2 : 0),
    }));
    expect(searchDays(days).patterns).toMatchObject([{ factor, metric: 'pain', lagDays: 1 }]);
  });

  it('keeps only the stronger lag of a factor and metric', () => {
    const days = createDays(200, (index) =>
      createStressDay(isExposed(index), 2 + (isExposed(index) ? 2 : 0) + (isExposed(index - 1) ? 4 : 0)),
    );
    expect(searchDays(days).patterns).toMatchObject([{ lagDays: 1 }]);
  });

  it('ranks stronger evidence first', () => {
    const days = createDays(120, (index) => ({
      ...createStressDay(isExposed(index), getUsualRating(index) + (isExposed(index) ? 1 : 0)),
      regionCount: getUsualRating(index) + (isExposed(index) ? 4 : 0),
    }));
    expect(searchDays(days).patterns.map((pattern) => pattern.metric)).toEqual(['regionCount', 'pain']);
  });

  it.each([
    [100, 8000],
    [10, 800],
  ])('cuts steps that rise by %i a day at their top third, %i', (dailyIncrease, expectedCutoff) => {
    const days = createDays(120, (index) => ({ pain: 4, signal: { steps: index * dailyIncrease + 7 } }));
    expect(searchDays(days).comparisons[0]?.cutoff).toBe(expectedCutoff);
  });
});
