import type { EntryKey } from '@quiltday/core/calendar/diaryTime';
import type { Region } from '@quiltday/core/diary/regions';
import { BUILT_IN_TAGS } from '@quiltday/core/diary/tags';
import { and, asc, desc, eq, lt, lte, ne, or } from 'drizzle-orm';
import { splitIntoBatches } from '../batches';
import { customTags, entries } from '../schema/diary';
import type { Database } from '../store';

/** The regions of the latest Entry before `key` that has any. */
export async function getPreviousRegions(db: Database, { date, slot }: EntryKey): Promise<Region[]> {
  const isEarlier =
    slot === 'morning'
      ? lt(entries.date, date)
      : and(lte(entries.date, date), or(lt(entries.date, date), eq(entries.slot, 'morning')));
  const row = await db
    .select({ regions: entries.regions })
    .from(entries)
    .where(and(isEarlier, ne(entries.regions, [])))
    // Ascending slot order puts 'evening' before 'morning'.
    .orderBy(desc(entries.date), asc(entries.slot))
    .limit(1)
    .get();
  return row?.regions ?? [];
}

export async function listCustomTags(db: Database): Promise<string[]> {
  const rows = await db.select().from(customTags).orderBy(customTags.name);
  return rows.map((row) => row.name);
}

/** Adds normalized tag `names`, ignoring built-in tags and tags that already exist. */
export async function insertCustomTags(db: Database, names: readonly string[]): Promise<void> {
  const rows = names.filter((name) => !BUILT_IN_TAGS.includes(name)).map((name) => ({ name }));
  for (const batch of splitIntoBatches(rows)) {
    await db.insert(customTags).values(batch).onConflictDoNothing();
  }
}

export async function deleteCustomTag(db: Database, name: string): Promise<void> {
  await db.delete(customTags).where(eq(customTags.name, name));
}
