import type { Day, DayRange } from '@quiltday/core/calendar/day';
import type { BodySignal } from '@quiltday/core/signals/bodySignal';
import { between, max, sql } from 'drizzle-orm';
import { splitIntoBatches } from '../batches';
import { bodySignals } from '../schema/signals';
import type { Database } from '../store';

/** The dates in `range` that have a stored row, oldest first. */
export function listBodySignals(db: Database, range: DayRange): Promise<BodySignal[]> {
  return db
    .select()
    .from(bodySignals)
    .where(between(bodySignals.date, range.start, range.end))
    .orderBy(bodySignals.date);
}

export async function getLastBodySignalDate(db: Database): Promise<Day | null> {
  const row = await db
    .select({ date: max(bodySignals.date) })
    .from(bodySignals)
    .get();
  return row?.date ?? null;
}

/** Upserts whole rows, so a null in `signals` overwrites a stored value. See `listChangedSignals`. */
export async function saveBodySignals(db: Database, signals: readonly BodySignal[]): Promise<void> {
  for (const batch of splitIntoBatches(signals)) {
    await db
      .insert(bodySignals)
      .values(batch)
      .onConflictDoUpdate({
        target: bodySignals.date,
        set: {
          hrvMs: sql`excluded.hrv_ms`,
          hrvMethod: sql`excluded.hrv_method`,
          restingHr: sql`excluded.resting_hr`,
          steps: sql`excluded.steps`,
        },
      });
  }
}
