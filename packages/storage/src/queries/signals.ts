import type { Day, DayRange } from '@quiltday/core/calendar/day';
import type { BodySignal } from '@quiltday/core/signals/bodySignal';
import { between, getTableColumns, max } from 'drizzle-orm';
import { splitIntoBatches } from '../batches';
import { bodySignals } from '../schema/signals';
import type { Database } from '../store';
import { buildUpsertAssignments } from '../upsert';

const { date: _date, ...valueColumns } = getTableColumns(bodySignals);
const signalAssignments = buildUpsertAssignments(valueColumns);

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
      .onConflictDoUpdate({ target: bodySignals.date, set: signalAssignments });
  }
}
