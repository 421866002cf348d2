import type { DayRange } from '@quiltday/core/calendar/day';
import type { QuestionnaireType } from '@quiltday/core/questionnaires/instrument';
import {
  toResult,
  type QuestionnaireRecord,
  type QuestionnaireResult,
} from '@quiltday/core/questionnaires/result';
import { and, between, desc, eq, lt, lte, type SQL } from 'drizzle-orm';
import { questionnaireDrafts as drafts, questionnaireResults as results } from '../schema/questionnaires';
import type { Database } from '../store';

type QuestionnaireDraft = typeof drafts.$inferSelect;

async function findNewestResult(
  db: Database,
  condition: SQL | undefined,
): Promise<QuestionnaireResult | null> {
  const row = await db
    .select()
    .from(results)
    .where(condition)
    .orderBy(desc(results.date), desc(results.takenAt))
    .limit(1)
    .get();
  return row ? toResult(row) : null;
}

export function getResult(db: Database, id: string): Promise<QuestionnaireResult | null> {
  return findNewestResult(db, eq(results.id, id));
}

export function getLatestResult(db: Database, type: QuestionnaireType): Promise<QuestionnaireResult | null> {
  return findNewestResult(db, eq(results.type, type));
}

/** The result of the same type that precedes `result`. */
export function getPreviousResult(
  db: Database,
  result: QuestionnaireRecord,
): Promise<QuestionnaireResult | null> {
  return findNewestResult(
    db,
    and(eq(results.type, result.type), lte(results.date, result.date), lt(results.takenAt, result.takenAt)),
  );
}

/** Oldest first. */
export async function listResults(
  db: Database,
  type: QuestionnaireType,
  range: DayRange,
): Promise<QuestionnaireResult[]> {
  const rows = await db
    .select()
    .from(results)
    .where(and(eq(results.type, type), between(results.date, range.start, range.end)))
    .orderBy(results.date, results.takenAt);
  return rows.map(toResult);
}

export async function hasResultsBefore(
  db: Database,
  type: QuestionnaireType,
  range: DayRange,
): Promise<boolean> {
  return (await findNewestResult(db, and(eq(results.type, type), lt(results.date, range.start)))) !== null;
}

export async function insertResult(db: Database, record: QuestionnaireRecord): Promise<void> {
  await db.insert(results).values(record);
}

export async function deleteResult(db: Database, id: string): Promise<void> {
  await db.delete(results).where(eq(results.id, id));
}

export async function getDraft(db: Database, type: QuestionnaireType): Promise<QuestionnaireDraft | null> {
  return (await db.select().from(drafts).where(eq(drafts.type, type)).get()) ?? null;
}

export async function saveDraft(db: Database, draft: QuestionnaireDraft): Promise<void> {
  await db.insert(drafts).values(draft).onConflictDoUpdate({ target: drafts.type, set: draft });
}

export async function deleteDraft(db: Database, type: QuestionnaireType): Promise<void> {
  await db.delete(drafts).where(eq(drafts.type, type));
}
