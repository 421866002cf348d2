import type { Day } from '@quiltday/core/calendar/day';
import type { Experiment } from '@quiltday/core/insights/experiments/experiment';
import { desc, eq, sql } from 'drizzle-orm';
import { experiments } from '../schema/insights';
import type { Database } from '../store';

/** Newest first. */
export function listExperiments(db: Database): Promise<Experiment[]> {
  return db
    .select()
    .from(experiments)
    .orderBy(desc(experiments.startDate), desc(sql`rowid`));
}

export async function insertExperiment(db: Database, experiment: Experiment): Promise<void> {
  await db.insert(experiments).values(experiment);
}

export async function setExperimentAbandoned(
  db: Database,
  experimentId: string,
  abandonedOn: Day,
): Promise<void> {
  await db.update(experiments).set({ abandonedOn }).where(eq(experiments.id, experimentId));
}

export async function deleteExperimentRow(db: Database, experimentId: string): Promise<void> {
  await db.delete(experiments).where(eq(experiments.id, experimentId));
}
