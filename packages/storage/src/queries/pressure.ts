import type { Day, DayRange } from '@quiltday/core/calendar/day';
import type { PressureDay } from '@quiltday/core/pressure/pressureDay';
import { and, between, getTableColumns, gte, isNotNull, lt } from 'drizzle-orm';
import { splitIntoBatches } from '../batches';
import { pressureDays } from '../schema/pressure';
import type { Database } from '../store';
import { buildUpsertAssignments } from '../upsert';

const { date: _date, ...valueColumns } = getTableColumns(pressureDays);
const pressureAssignments = buildUpsertAssignments(valueColumns);

/** The stored days in `range`, forecasts included, oldest first. */
export function listPressureDays(db: Database, range: DayRange): Promise<PressureDay[]> {
  return db
    .select()
    .from(pressureDays)
    .where(between(pressureDays.date, range.start, range.end))
    .orderBy(pressureDays.date);
}

/** Upserts `days` by date. */
export async function savePressureDays(db: Database, days: readonly PressureDay[]): Promise<void> {
  for (const batch of splitIntoBatches(days)) {
    await db
      .insert(pressureDays)
      .values(batch)
      .onConflictDoUpdate({ target: pressureDays.date, set: pressureAssignments });
  }
}

/** Marks the forecasts dated before `date` as final, keeping their values, and deletes the others. */
export async function clearForecasts(db: Database, date: Day): Promise<void> {
  await db
    .update(pressureDays)
    .set({ forecastLocationKey: null })
    .where(and(lt(pressureDays.date, date), isNotNull(pressureDays.forecastLocationKey)));
  await db
    .delete(pressureDays)
    .where(and(gte(pressureDays.date, date), isNotNull(pressureDays.forecastLocationKey)));
}
