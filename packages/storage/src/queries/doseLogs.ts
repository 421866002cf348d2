import type { DayRange } from '@quiltday/core/calendar/day';
import type { DoseLog } from '@quiltday/core/medications/medication';
import { and, between, desc, eq, inArray } from 'drizzle-orm';
import { splitIntoBatches } from '../batches';
import { doseLogs } from '../schema/medications';
import type { Database } from '../store';

export async function listDoseLogs(
  db: Database,
  medicationIds: readonly string[],
  calendarRange: DayRange,
): Promise<DoseLog[]> {
  return db
    .select()
    .from(doseLogs)
    .where(
      and(
        inArray(doseLogs.medicationId, medicationIds),
        between(doseLogs.date, calendarRange.start, calendarRange.end),
      ),
    );
}

export async function findDoseLog(db: Database, logId: string): Promise<DoseLog | null> {
  return (await db.select().from(doseLogs).where(eq(doseLogs.id, logId)).get()) ?? null;
}

export async function findFirstDoseLog(db: Database, medicationId: string): Promise<DoseLog | null> {
  const [log] = await db
    .select()
    .from(doseLogs)
    .where(eq(doseLogs.medicationId, medicationId))
    .orderBy(doseLogs.date)
    .limit(1);
  return log ?? null;
}

/** The latest taken log of the last date that has one. */
export async function findLastTakenLog(db: Database, medicationId: string): Promise<DoseLog | null> {
  const [log] = await db
    .select()
    .from(doseLogs)
    .where(and(eq(doseLogs.medicationId, medicationId), eq(doseLogs.status, 'taken')))
    .orderBy(desc(doseLogs.date), desc(doseLogs.takenAt))
    .limit(1);
  return log ?? null;
}

export async function deleteDoseLogs(db: Database, logIds: readonly string[]): Promise<void> {
  for (const batch of splitIntoBatches(logIds)) await db.delete(doseLogs).where(inArray(doseLogs.id, batch));
}

/** Inserts or replaces by id. Deleting first lets one log move to a time that another one vacates. */
export async function saveDoseLogs(db: Database, logs: readonly DoseLog[]): Promise<void> {
  const logIds = logs.map((log) => log.id);
  await deleteDoseLogs(db, logIds);
  for (const batch of splitIntoBatches(logs)) await db.insert(doseLogs).values(batch);
}
