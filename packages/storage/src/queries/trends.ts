import type { Day, DayRange } from '@quiltday/core/calendar/day';
import type { RatingField } from '@quiltday/core/diary/ratings';
import type { DatedValue } from '@quiltday/core/trends/trendSeries';
import { and, between, isNotNull, sql } from 'drizzle-orm';
import { entries } from '../schema/diary';
import type { Database } from '../store';

/** One field of `listDaySummaries`, aggregated in SQLite so that a long range stays fast. Oldest first. */
export async function listDailyRatings(
  db: Database,
  field: RatingField,
  range: DayRange,
): Promise<DatedValue[]> {
  const query = db
    .select({ date: entries.date, value: sql`avg(${entries[field]})` })
    .from(entries)
    .where(and(between(entries.date, range.start, range.end), isNotNull(entries[field])))
    .groupBy(entries.date)
    .orderBy(entries.date);
  const rows = await db.values<[Day, number]>(query);
  return rows.map(([date, value]) => ({ date, value }));
}

/** Oldest first. */
export async function listTaggedDates(db: Database, tag: string, range: DayRange): Promise<Day[]> {
  const rows = await db
    .selectDistinct({ date: entries.date })
    .from(entries)
    .where(
      and(
        between(entries.date, range.start, range.end),
        sql`${tag} in (select value from json_each(${entries.tags}))`,
      ),
    )
    .orderBy(entries.date);
  return rows.map((row) => row.date);
}
