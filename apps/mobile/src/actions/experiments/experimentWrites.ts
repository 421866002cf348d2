import type { Day } from '@quiltday/core/calendar/day';
import { getDiaryDate } from '@quiltday/core/calendar/diaryTime';
import {
  canTestTag,
  experimentPlanSchema,
  getExperimentStatus,
  type Experiment,
  type ExperimentPlan,
} from '@quiltday/core/insights/experiments/experiment';
import { canUseFeature, getTier } from '@quiltday/core/subscription/gate';
import {
  deleteExperimentRow,
  insertExperiment,
  listExperiments,
  setExperimentAbandoned,
} from '@quiltday/storage/queries/experiments';
import type { Database } from '@quiltday/storage/store';
import type { ActionContext } from '../actionContext';
import { loadMedicationNames } from './loadExperiments';

const REFUSAL_MESSAGES = {
  needsPlus: 'Experiments are part of Quiltday Plus.',
  alreadyRunning: 'Another experiment is running. One at a time keeps the result clear.',
  notTestable:
    'An experiment cannot leave out a medication or your period. Talk to your clinician before changing a medication.',
};

type RefusalKind = keyof typeof REFUSAL_MESSAGES;

export type StartExperimentOutcome = { kind: 'started' } | { kind: RefusalKind; message: string };

function createRefusal(kind: RefusalKind): StartExperimentOutcome {
  return { kind, message: REFUSAL_MESSAGES[kind] };
}

async function findRunningExperiment(db: Database, today: Day): Promise<Experiment | undefined> {
  return (await listExperiments(db)).find(
    (experiment) => getExperimentStatus(experiment, today) === 'running',
  );
}

/** Today is the first of its days. */
export async function startExperiment(
  { store, settings, clock, createId }: ActionContext,
  plan: ExperimentPlan,
): Promise<StartExperimentOutcome> {
  const { tag, metric } = experimentPlanSchema.parse(plan);
  const now = clock.getTime();
  const today = getDiaryDate(now);
  if (!canUseFeature(getTier(settings.get().subscription, now), 'experiments'))
    return createRefusal('needsPlus');

  return store.write(async (db) => {
    if (await findRunningExperiment(db, today)) return createRefusal('alreadyRunning');
    if (!canTestTag(tag, await loadMedicationNames(db))) return createRefusal('notTestable');
    await insertExperiment(db, { id: createId(), tag, metric, startDate: today, abandonedOn: null });
    return { kind: 'started' };
  });
}

/** Stops the running experiment, if there is one. It stays in the list with no verdict. */
export function abandonExperiment({ store, clock }: ActionContext): Promise<void> {
  const today = getDiaryDate(clock.getTime());
  return store.write(async (db) => {
    const experiment = await findRunningExperiment(db, today);
    if (experiment) await setExperimentAbandoned(db, experiment.id, today);
  });
}

export function deleteExperiment({ store }: ActionContext, experimentId: string): Promise<void> {
  return store.write((db) => deleteExperimentRow(db, experimentId));
}
