import type { Day } from '@quiltday/core/calendar/day';
import type { Goal } from '@quiltday/core/goals/goal';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { entries, skipDays } from '../schema/diary';
import { goals } from '../schema/goals';
import { doseLogs } from '../schema/medications';
import type { Database } from '../store';
import { hasRatingCondition } from './diary';

// A best streak needs the whole history. Aggregating in SQLite returns one row instead of thousands.
function joinValues(expression: SQLWrapper): SQL<string | null> {
  return sql<string | null>`group_concat(${expression})`;
}

function splitValues(rows: readonly { values: string | null }[]): Set<string> {
  return new Set(rows[0]?.values?.split(','));
}

/** In creation order. */
export async function listGoals(db: Database): Promise<Goal[]> {
  return db
    .select()
    .from(goals)
    .orderBy(sql`rowid`);
}

export async function insertGoal(db: Database, goal: Goal): Promise<void> {
  await db.insert(goals).values(goal);
}

export async function deleteGoalRow(db: Database, goalId: string): Promise<void> {
  await db.delete(goals).where(eq(goals.id, goalId));
}

export async function getLoggedDates(db: Database): Promise<Set<Day>> {
  const values = joinValues(entries.date);
  return splitValues(await db.select({ values }).from(entries).where(hasRatingCondition));
}

export async function getSkipDates(db: Database): Promise<Set<Day>> {
  return splitValues(await db.select({ values: joinValues(skipDays.date) }).from(skipDays));
}

/** The `toDateTimeKey` of each scheduled dose that was taken. An unscheduled log yields NULL and is omitted. */
export async function getTakenDoseKeys(db: Database, medicationId: string): Promise<Set<string>> {
  const rows = await db
    .select({ values: joinValues(sql`${doseLogs.date} || 'T' || ${doseLogs.scheduledTime}`) })
    .from(doseLogs)
    .where(and(eq(doseLogs.medicationId, medicationId), eq(doseLogs.status, 'taken')));
  return splitValues(rows);
}
