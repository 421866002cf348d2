import { describe, expect, it } from 'vitest';
import { createHistory, getDate, type DayValues } from '../../../test/histories';
import { describeFlare, describeFlareTotal } from './describeFlare';
import type { Flare } from './flare';
import { countHelpedTags, describeHelpedCount } from './helped';
import { describeLeadUp, listFlareDays } from './leadUp';

const TODAY = getDate(30);

function createFlare(overrides: Partial<Flare> = {}): Flare {
  return {
    startDate: getDate(20),
    endDate: getDate(23),
    peakPain: 8,
    medianPain: 4,
    isStartedManually: false,
    isEndedManually: false,
    helpedTags: [],
    ...overrides,
  };
}

describe('describeFlare', () => {
  it('summarizes duration, peak and what helped', () => {
    const { summary } = describeFlare(createFlare({ helpedTags: ['heat', 'rest'] }), TODAY);
    expect(summary).toBe('4 days · peak 8 · heat and rest helped');
  });

  it('counts an ongoing flare up to today', () => {
    expect(describeFlare(createFlare({ endDate: null }), TODAY).duration).toBe('11 days so far');
  });

  it('states no peak for a flare with no ratings', () => {
    expect(describeFlare(createFlare({ peakPain: null }), TODAY).writeUp).toContain('No pain was rated');
  });
});

it.each([
  [0, 'No flares.'],
  [1, 'One flare, lasting 4 days.'],
  [2, '2 flares, lasting 8 days in all.'],
])('totals %i flares', (flareCount, expected) => {
  const flares = Array.from({ length: flareCount }, () => createFlare());
  expect(describeFlareTotal(flares, TODAY)).toBe(expected);
});

it('reports what helped as counts, most frequent first', () => {
  const flares = [['a bath', 'heat'], ['heat'], ['heat'], []].map((helpedTags) =>
    createFlare({ helpedTags }),
  );
  expect(countHelpedTags(flares).map(describeHelpedCount)).toEqual([
    'heat, in 3 of 4 flares',
    'a bath, in 1 of 4 flares',
  ]);
});

describe('describeLeadUp', () => {
  function describeDays(days: DayValues[]) {
    return describeLeadUp(listFlareDays(createHistory(days), { start: getDate(1), end: getDate(3) }));
  }

  it('gives each known value with its number of days', () => {
    const days = [
      { pain: 4, tags: ['stress'], swingHpa: 9 },
      { signal: { steps: 900 } },
      { pain: 5, sleepHours: 5 },
    ];
    expect(describeDays(days)).toEqual([
      'Pain averaged 4.5 (2 days).',
      'Sleep averaged 5.0 hours (1 day).',
      'Steps averaged 900 (1 day).',
      'The largest pressure swing was 9 hPa.',
      'You tagged stress.',
    ]);
  });

  it('says so when the days hold nothing', () => {
    expect(describeDays([])).toEqual(['There is nothing to show for the three days before.']);
  });
});
