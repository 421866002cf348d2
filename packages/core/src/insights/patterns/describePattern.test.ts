import { describe, expect, it } from 'vitest';
import { createDays, createHistory, type DayValues } from '../../../test/histories';
import { describeEvidence, describePattern } from './describePattern';
import { describeNothingClear } from './describeSearch';
import { findPatterns } from './findPatterns';
import type { Pattern } from './pattern';

const PATTERN: Pattern = {
  factor: 'steps',
  cutoff: 8000,
  metric: 'pain',
  lagDays: 1,
  meanWith: 5.7,
  meanWithout: 4.6,
  nWith: 31,
  nWithout: 74,
  effectPct: 23.9,
  pValue: 0.0001,
  adjustedPValue: 0.01,
};

describe('describePattern', () => {
  it.each<[string, Partial<Pattern>]>([
    ['Pain +24% after days with over 8,000 steps', {}],
    [
      'Pain reaches 2 more regions after under 6 hours of sleep',
      { factor: 'shortSleep', cutoff: 6, metric: 'regionCount', lagDays: 0, meanWith: 5.8, meanWithout: 3.7 },
    ],
    [
      'Fog −20% on days with the “yoga” tag',
      { factor: 'tag:yoga', metric: 'fog', lagDays: 0, meanWith: 4, meanWithout: 5, effectPct: -20 },
    ],
    ['Pain up from 0 to 5.7 after days with over 8,000 steps', { meanWithout: 0, effectPct: null }],
  ])('writes the title "%s"', (expected, overrides) => {
    expect(describePattern({ ...PATTERN, ...overrides }).title).toBe(expected);
  });

  it('gives both means and both counts', () => {
    expect(describePattern(PATTERN)).toMatchObject({
      summary: 'Averaged 5.7 on 31 days, against 4.6 on 74 others.',
      groupWith: { label: 'After those days (31)', meanText: '5.7' },
      groupWithout: { label: 'After other days (74)', meanText: '4.6' },
    });
  });

  it('never rounds a p-value to zero', () => {
    expect(describeEvidence(PATTERN, 96).join(' ')).toContain('p < 0.001');
  });
});

describe('describeNothingClear', () => {
  function describeDays(getValues: (index: number) => DayValues) {
    const history = createHistory(createDays(40, getValues));
    return describeNothingClear(findPatterns(history, history.today));
  }

  it('names what was checked', () => {
    const { body } = describeDays((index) => ({ pain: 4, sleepHours: index % 3 === 0 ? 5 : 8 }));
    expect(body).toContain('We checked short sleep against your pain, over 40 logged days.');
  });

  it('says when there was nothing to compare', () => {
    expect(describeDays(() => ({ pain: 4 })).body).toContain('nothing to compare yet');
  });

  it('suggests only the logging that is missing', () => {
    const { suggestions } = describeDays((index) => ({ pain: 4, sleepHours: index % 3 === 0 ? 5 : 8 }));
    expect(suggestions.filter((suggestion) => suggestion.includes('sleep'))).toEqual([
      'Rate your sleep, so that we can compare poor nights with better ones.',
    ]);
  });
});
