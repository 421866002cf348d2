import type { Month } from '@quiltday/core/calendar/day';
import type { Brief } from '@quiltday/core/report/brief/brief';
import { computeBriefCredit, type BriefCredit } from '@quiltday/core/report/brief/briefCredit';
import { desc, eq, sql } from 'drizzle-orm';
import { briefs, briefUsage } from '../schema/briefs';
import type { Database } from '../store';

/** The newest `limit` briefs, newest first. */
export function listBriefs(db: Database, limit: number): Promise<Brief[]> {
  return db.select().from(briefs).orderBy(desc(briefs.createdAt)).limit(limit).all();
}

export async function findBrief(db: Database, id: string): Promise<Brief | null> {
  return (await db.select().from(briefs).where(eq(briefs.id, id)).get()) ?? null;
}

export async function insertBrief(db: Database, brief: Brief): Promise<void> {
  await db.insert(briefs).values(brief);
}

export async function deleteBriefRow(db: Database, id: string): Promise<void> {
  await db.delete(briefs).where(eq(briefs.id, id));
}

export async function getBriefCredit(db: Database, month: Month): Promise<BriefCredit> {
  const row = await db.select().from(briefUsage).where(eq(briefUsage.month, month)).get();
  return computeBriefCredit(month, row?.used ?? 0);
}

export async function incrementBriefUsage(db: Database, month: Month): Promise<void> {
  await db
    .insert(briefUsage)
    .values({ month, used: 1 })
    .onConflictDoUpdate({ target: briefUsage.month, set: { used: sql`${briefUsage.used} + 1` } });
}
