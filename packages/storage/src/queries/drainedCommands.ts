import type { Instant } from '@quiltday/core/calendar/wallClock';
import { gte, lt } from 'drizzle-orm';
import { drainedCommands } from '../schema/drainedCommands';
import type { Database } from '../store';

/** Returns false, and changes no row, when `id` is already recorded. */
export async function insertDrainedId(db: Database, id: string, drainedAt: Instant): Promise<boolean> {
  const insertedRows = await db
    .insert(drainedCommands)
    .values({ id, drainedAt })
    .onConflictDoNothing()
    .returning({ id: drainedCommands.id });
  return insertedRows.length > 0;
}

export async function listDrainedIdsSince(db: Database, startTime: Instant): Promise<string[]> {
  const rows = await db
    .select({ id: drainedCommands.id })
    .from(drainedCommands)
    .where(gte(drainedCommands.drainedAt, startTime))
    .orderBy(drainedCommands.drainedAt);
  return rows.map((row) => row.id);
}

export async function deleteDrainedIdsBefore(db: Database, cutoffTime: Instant): Promise<void> {
  await db.delete(drainedCommands).where(lt(drainedCommands.drainedAt, cutoffTime));
}

export async function deleteAllDrainedIds(db: Database): Promise<void> {
  await db.delete(drainedCommands);
}
