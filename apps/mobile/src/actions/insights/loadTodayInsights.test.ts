import { expect, it } from 'vitest';
import { createTestInsightsContext, repeatRating } from '../../../test/testInsightsContext';
import { loadTodayInsights } from './loadTodayInsights';

it('gives the free tier its ongoing flare but no forecast or pacing warning', async () => {
  const context = await createTestInsightsContext();
  await context.ratePainUntilToday([...repeatRating(4, 30), 8, 8]);
  await context.saveEdit({ kind: 'fatigue', value: 9, slot: 'morning' });

  expect(await context.store.read((db) => loadTodayInsights(db, context.getToday(), 'free'))).toMatchObject({
    ongoingFlare: { startDate: '2027-01-06' },
    forecast: null,
    pacingWarning: null,
  });
});
