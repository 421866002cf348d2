import type { Day } from '@quiltday/core/calendar/day';
import type { Visit, VisitDraft } from '@quiltday/core/report/visit';
import { desc, eq, lt } from 'drizzle-orm';
import { splitIntoBatches } from '../batches';
import { VISIT_DRAFT_ID, visitDrafts, visits } from '../schema/visits';
import type { Database } from '../store';

/** The newest `limit` visits, newest first. */
export function listVisits(db: Database, limit: number): Promise<Visit[]> {
  return db.select().from(visits).orderBy(desc(visits.date), desc(visits.createdAt)).limit(limit).all();
}

export async function findVisit(db: Database, id: string): Promise<Visit | null> {
  return (await db.select().from(visits).where(eq(visits.id, id)).get()) ?? null;
}

/** Excludes `today`, so that saving today's visit does not shrink "since last visit" to one day. */
export async function getLastVisitDate(db: Database, today: Day): Promise<Day | null> {
  const row = await db
    .select({ date: visits.date })
    .from(visits)
    .where(lt(visits.date, today))
    .orderBy(desc(visits.date))
    .limit(1)
    .get();
  return row?.date ?? null;
}

export async function insertVisits(db: Database, rows: readonly Visit[]): Promise<void> {
  for (const batch of splitIntoBatches(rows)) await db.insert(visits).values(batch);
}

export async function updateVisitChanges(db: Database, id: string, changes: string): Promise<void> {
  await db.update(visits).set({ changes }).where(eq(visits.id, id));
}

export async function deleteVisitRow(db: Database, id: string): Promise<void> {
  await db.delete(visits).where(eq(visits.id, id));
}

export async function getVisitDraft(db: Database): Promise<VisitDraft> {
  const { questions, changes } = visitDrafts;
  return (
    (await db.select({ questions, changes }).from(visitDrafts).get()) ?? { questions: null, changes: '' }
  );
}

export async function setVisitDraft(db: Database, draft: VisitDraft): Promise<void> {
  await db
    .insert(visitDrafts)
    .values({ id: VISIT_DRAFT_ID, ...draft })
    .onConflictDoUpdate({ target: visitDrafts.id, set: draft });
}

export async function deleteVisitDraft(db: Database): Promise<void> {
  await db.delete(visitDrafts);
}
