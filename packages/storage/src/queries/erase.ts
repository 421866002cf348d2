import type { Instant } from '@quiltday/core/calendar/wallClock';
import { erasures } from '../schema/erasures';
import type { Database } from '../store';
import { DIARY_TABLES } from '../tableClasses';

/** Deletes every row of every diary table, children before parents. */
export async function deleteDiaryRows(db: Database): Promise<void> {
  for (const table of Object.values(DIARY_TABLES).reverse()) await db.delete(table);
}

export async function setLastEraseTime(db: Database, erasedAt: Instant): Promise<void> {
  await db.delete(erasures);
  await db.insert(erasures).values({ erasedAt });
}

export async function getLastEraseTime(db: Database): Promise<Instant | null> {
  const row = await db.select().from(erasures).get();
  return row?.erasedAt ?? null;
}
