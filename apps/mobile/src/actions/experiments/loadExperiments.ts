import type { Day } from '@quiltday/core/calendar/day';
import { BUILT_IN_TAGS } from '@quiltday/core/diary/tags';
import {
  listBaselineWarnings,
  type BaselineWarning,
} from '@quiltday/core/insights/experiments/baselineWarnings';
import {
  canTestTag,
  getExperimentBaselineRange,
  getTestRange,
  type ExperimentPlan,
} from '@quiltday/core/insights/experiments/experiment';
import {
  computeExperimentResult,
  getExperimentRange,
  type ExperimentResult,
} from '@quiltday/core/insights/experiments/experimentResult';
import { gateDatedItems, type Tier } from '@quiltday/core/subscription/gate';
import { listDaySummaries } from '@quiltday/storage/queries/diary';
import { listCustomTags } from '@quiltday/storage/queries/entryDetail';
import { listExperiments } from '@quiltday/storage/queries/experiments';
import { listMedications } from '@quiltday/storage/queries/medications';
import type { Database } from '@quiltday/storage/store';
import { loadFlaresInRange } from '../flares/loadFlares';

export interface ExperimentList {
  running: ExperimentResult | null;
  /** Done or abandoned, newest first. */
  past: ExperimentResult[];
  lockedCount: number;
}

/** After a lapse, a running experiment finishes and its result shows for the length of the free window. */
export async function loadExperimentList(db: Database, today: Day, tier: Tier): Promise<ExperimentList> {
  const { visibleItems, lockedCount } = gateDatedItems(
    tier,
    await listExperiments(db),
    (experiment) => getTestRange(experiment.startDate).end,
    today,
  );
  const results = await Promise.all(
    visibleItems.map(async (experiment) =>
      computeExperimentResult(experiment, await listDaySummaries(db, getExperimentRange(experiment)), today),
    ),
  );
  return {
    running: results.find((result) => result.status === 'running') ?? null,
    past: results.filter((result) => result.status !== 'running'),
    lockedCount,
  };
}

export async function loadMedicationNames(db: Database): Promise<string[]> {
  return (await listMedications(db)).map((medication) => medication.name);
}

/** The tags that a new experiment can leave out. */
export async function loadTestableTags(db: Database): Promise<string[]> {
  const [customTags, medicationNames] = await Promise.all([listCustomTags(db), loadMedicationNames(db)]);
  return [...customTags, ...BUILT_IN_TAGS].filter((tag) => canTestTag(tag, medicationNames));
}

/** What to show before starting `plan` today. */
export async function loadBaselineWarnings(
  db: Database,
  plan: ExperimentPlan,
  today: Day,
): Promise<BaselineWarning[]> {
  const range = getExperimentBaselineRange(today);
  const [summaries, flares] = await Promise.all([
    listDaySummaries(db, range),
    loadFlaresInRange(db, range, today),
  ]);
  return listBaselineWarnings(plan, today, summaries, flares);
}
