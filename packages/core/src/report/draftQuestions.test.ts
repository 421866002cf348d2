import { describe, expect, it } from 'vitest';
import { createPeriodRecords } from '../../test/periodRecords';
import { createReportPattern } from '../../test/reportSources';
import { MAX_TAG_LENGTH } from '../diary/tags';
import type { Pattern } from '../insights/patterns/pattern';
import { draftQuestions } from './draftQuestions';
import { summarizePeriod } from './periodSummary';
import { visitFormSchema } from './visit';

function draftForPatterns(...patterns: Partial<Pattern>[]) {
  return draftQuestions(summarizePeriod(createPeriodRecords()), patterns.map(createReportPattern));
}

function draftForFiqr(previousScore: number, score: number, date = '2027-01-05') {
  const previous = { date: '2026-11-01', score: previousScore };
  const records = createPeriodRecords({ scores: [{ type: 'FIQR', date, score, criteria: null, previous }] });
  return draftQuestions(summarizePeriod(records), []);
}

describe('drafted questions', () => {
  it('ask about an FIQR rise of 14%', () => {
    expect(draftForFiqr(50, 57)).toEqual([
      expect.stringContaining('My impact score (FIQR) has risen from 50 to 57'),
    ]);
  });

  it('ask about an FIQR fall of 14%', () => {
    expect(draftForFiqr(50, 43)).toEqual([expect.stringContaining('has fallen from 50 to 43')]);
  });

  it('ignore a change just under the meaningful size', () => {
    expect(draftForFiqr(50, 56.9)).toEqual([]);
  });

  it('ignore a score from before the period', () => {
    expect(draftForFiqr(50, 70, '2026-12-08')).toEqual([]);
  });

  it.each<[Partial<Pattern>, string]>([
    [{}, 'My pain is worse after days with over 8,000 steps. What could help?'],
    [
      { metric: 'regionCount' },
      'My pain is more widespread after days with over 8,000 steps. What could help?',
    ],
    [
      { metric: 'sleepQuality' },
      'My sleep quality is better after days with over 8,000 steps. Could I build on that?',
    ],
  ])('state the direction of the pattern %o', (pattern, expected) => {
    expect(draftForPatterns(pattern)).toEqual([expected]);
  });

  it('cover only the top three factors', () => {
    expect(draftForPatterns({}, { factor: 'tag:a' }, { factor: 'tag:b' }, { factor: 'tag:c' })).toHaveLength(
      3,
    );
  });

  it('ask once about each factor', () => {
    expect(draftForPatterns({}, { metric: 'fog' })).toHaveLength(1);
  });

  it('pass the form with the longest tag', () => {
    const questions = draftForPatterns({
      factor: `tag:${'a'.repeat(MAX_TAG_LENGTH)}`,
      metric: 'sleepQuality',
    });
    expect(visitFormSchema.safeParse({ questions, changes: '' }).success).toBe(true);
  });
});
