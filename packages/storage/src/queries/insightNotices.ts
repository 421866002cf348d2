import type { Day } from '@quiltday/core/calendar/day';
import type { Notice, NoticeKind } from '@quiltday/core/insights/notices';
import { eq } from 'drizzle-orm';
import { earlyStepCounts, insightNotices } from '../schema/insights';
import type { Database } from '../store';

export async function getLatestNotice(db: Database, kind: NoticeKind): Promise<Notice | null> {
  return (await db.select().from(insightNotices).where(eq(insightNotices.kind, kind)).get()) ?? null;
}

export async function saveNotice(db: Database, notice: Notice): Promise<void> {
  await db
    .insert(insightNotices)
    .values(notice)
    .onConflictDoUpdate({ target: insightNotices.kind, set: notice });
}

export async function deleteNotice(db: Database, kind: NoticeKind): Promise<void> {
  await db.delete(insightNotices).where(eq(insightNotices.kind, kind));
}

export async function getEarlyStepCount(db: Database, date: Day): Promise<number | null> {
  const row = await db.select().from(earlyStepCounts).where(eq(earlyStepCounts.date, date)).get();
  return row?.steps ?? null;
}

export async function replaceEarlyStepCount(db: Database, date: Day, steps: number): Promise<void> {
  await db.delete(earlyStepCounts);
  await db.insert(earlyStepCounts).values({ date, steps });
}
