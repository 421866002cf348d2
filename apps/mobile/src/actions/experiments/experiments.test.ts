import type { Tier } from '@quiltday/core/subscription/gate';
import { createRecord } from '@quiltday/core/test/medications';
import { insertCustomTags } from '@quiltday/storage/queries/entryDetail';
import { saveMedication } from '@quiltday/storage/queries/medications';
import { describe, expect, it } from 'vitest';
import {
  createTestInsightsContext,
  repeatRating,
  type TestInsightsContext,
} from '../../../test/testInsightsContext';
import { abandonExperiment, deleteExperiment, startExperiment } from './experimentWrites';
import { loadBaselineWarnings, loadExperimentList, loadTestableTags } from './loadExperiments';

const PLAN = { tag: 'caffeine', metric: 'pain' } as const;

function loadList(context: TestInsightsContext, tier: Tier = 'plus') {
  return context.store.read((db) => loadExperimentList(db, context.getToday(), tier));
}

describe('starting an experiment', () => {
  it('makes today its first of 14 days', async () => {
    const context = await createTestInsightsContext();
    await startExperiment(context, PLAN);
    expect((await loadList(context)).running).toMatchObject({
      startDate: '2027-01-07',
      endDate: '2027-01-20',
      elapsedDayCount: 1,
    });
  });

  it('needs Plus', async () => {
    const context = await createTestInsightsContext();
    await context.settings.update({ subscription: null });
    expect(await startExperiment(context, PLAN)).toMatchObject({ kind: 'needsPlus' });
  });

  it('is refused while another runs', async () => {
    const context = await createTestInsightsContext();
    const outcomes = await Promise.all([startExperiment(context, PLAN), startExperiment(context, PLAN)]);
    expect(outcomes.map((outcome) => outcome.kind)).toEqual(['started', 'alreadyRunning']);
  });

  it('is allowed after the running one is abandoned', async () => {
    const context = await createTestInsightsContext();
    await startExperiment(context, PLAN);
    await abandonExperiment(context);
    await startExperiment(context, { ...PLAN, tag: 'stress' });
    expect(await loadList(context)).toMatchObject({
      running: { tag: 'stress' },
      past: [{ status: 'abandoned' }],
    });
  });

  it('is refused for a stored medication', async () => {
    const context = await createTestInsightsContext();
    await context.store.write((db) => saveMedication(db, createRecord({ name: 'Pregabalin' })));
    expect(await startExperiment(context, { ...PLAN, tag: 'Pregabalin' })).toMatchObject({
      kind: 'notTestable',
    });
  });

  it('offers neither a medication nor the period', async () => {
    const context = await createTestInsightsContext();
    await context.store.write(async (db) => {
      await saveMedication(db, createRecord({ name: 'Pregabalin' }));
      await insertCustomTags(db, ['caffeine', 'pregabalin']);
    });
    expect(await context.store.read(loadTestableTags)).toEqual([
      'caffeine',
      'activity',
      'stress',
      'weather-sensitive',
    ]);
  });

  it('warns from the stored baseline', async () => {
    const context = await createTestInsightsContext();
    await context.ratePainUntilToday([...repeatRating(4, 20), 8, 8, 4, 4]);
    const warnings = await context.store.read((db) => loadBaselineWarnings(db, PLAN, context.getToday()));
    expect(warnings.map((warning) => warning.kind)).toEqual(['tagAbsent', 'flare']);
  });
});

it('finishes a running experiment after the subscription lapses', async () => {
  const context = await createTestInsightsContext();
  await startExperiment(context, PLAN);
  context.setTime('2027-01-21T12:00');
  await context.ratePainUntilToday([...repeatRating(6, 14), ...repeatRating(3, 14), 10]);

  expect(await loadList(context, 'free')).toMatchObject({
    running: null,
    past: [{ baselineMean: 6, testMean: 3, nBaseline: 14, nTest: 14, verdict: 'clearlyBetter' }],
  });
});

it('deletes an experiment', async () => {
  const context = await createTestInsightsContext();
  await startExperiment(context, PLAN);
  await deleteExperiment(context, (await loadList(context)).running!.id);
  expect(await loadList(context)).toEqual({ running: null, past: [], lockedCount: 0 });
});
