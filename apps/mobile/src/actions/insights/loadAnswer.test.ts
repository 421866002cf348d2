import { DEFAULT_QUESTION, type Question } from '@quiltday/core/insights/ask/question';
import type { Tier } from '@quiltday/core/subscription/gate';
import { describe, expect, it } from 'vitest';
import { createTestInsightsContext, repeatRating } from '../../../test/testInsightsContext';
import { loadAnswer } from './loadAnswer';

/** On 31 January, with pain 9 up to 1 January and pain 3 in the free window. */
async function askQuestion(question: Partial<Question>, tier: Tier) {
  const context = await createTestInsightsContext('2027-01-31T12:00');
  await context.ratePainUntilToday([9, 9, ...repeatRating(3, 30)]);
  return context.store.read((db) =>
    loadAnswer(db, { ...DEFAULT_QUESTION, ...question }, context.getToday(), tier),
  );
}

describe('loadAnswer', () => {
  const paidQuestions: Partial<Question>[] = [{ period: 'last90Days' }, { period: 'last365Days' }];

  it.each(paidQuestions)('locks %j on the free tier', async (question) => {
    expect(await askQuestion(question, 'free')).toEqual({ kind: 'locked' });
  });

  it.each(paidQuestions)('answers %j with Plus', async (question) => {
    expect(await askQuestion(question, 'plus')).toMatchObject({ kind: 'answered' });
  });

  it.each([
    ['free', 'From 30 rated days in the last 30 days.'],
    ['plus', 'From 31 rated days this month.'],
  ] as const)('on the 31st answers "this month" within the %s window', async (tier, detail) => {
    expect(await askQuestion({ period: 'thisMonth' }, tier)).toMatchObject({ detail });
  });

  it('ignores a locked period that the template does not use', async () => {
    const answer = await askQuestion({ template: 'factorEffect', period: 'last90Days' }, 'free');
    expect(answer.kind).toBe('missingData');
  });
});
