import type { DayRange } from '@quiltday/core/calendar/day';
import type { FlareAnnotations, FlareMark, HelpedRecord } from '@quiltday/core/insights/flares/flare';
import { and, between, eq, gte, lte } from 'drizzle-orm';
import { splitIntoBatches } from '../batches';
import { flareHelpedTags, flareMarks } from '../schema/insights';
import type { Database } from '../store';

/** The marks in `range` and the helped records that overlap it. */
export async function getFlareAnnotations(db: Database, range: DayRange): Promise<FlareAnnotations> {
  const [marks, helpedRecords] = await Promise.all([
    db
      .select()
      .from(flareMarks)
      .where(between(flareMarks.date, range.start, range.end)),
    db
      .select()
      .from(flareHelpedTags)
      .where(and(lte(flareHelpedTags.startDate, range.end), gte(flareHelpedTags.endDate, range.start))),
  ]);
  return { marks, helpedRecords };
}

export async function insertFlareMark(db: Database, mark: FlareMark): Promise<void> {
  await db.insert(flareMarks).values(mark).onConflictDoNothing();
}

export async function deleteFlareMark(db: Database, { date, kind }: FlareMark): Promise<void> {
  await db.delete(flareMarks).where(and(eq(flareMarks.date, date), eq(flareMarks.kind, kind)));
}

export async function insertHelpedRecords(db: Database, records: readonly HelpedRecord[]): Promise<void> {
  for (const batch of splitIntoBatches(records)) {
    await db.insert(flareHelpedTags).values(batch).onConflictDoNothing();
  }
}

/** Deletes the records of `tag` that overlap `range`. */
export async function deleteHelpedRecords(db: Database, tag: string, range: DayRange): Promise<void> {
  await db
    .delete(flareHelpedTags)
    .where(
      and(
        eq(flareHelpedTags.tag, tag),
        lte(flareHelpedTags.startDate, range.end),
        gte(flareHelpedTags.endDate, range.start),
      ),
    );
}
