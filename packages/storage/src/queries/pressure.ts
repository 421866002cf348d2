import type { Day, DayRange } from '@quiltday/core/calendar/day';
import type { PressureDay } from '@quiltday/core/pressure/pressureDay';
import { and, between, gte, isNotNull, lt, sql } from 'drizzle-orm';
import { splitIntoBatches } from '../batches';
import { pressureDays } from '../schema/pressure';
import type { Database } from '../store';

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
      .onConflictDoUpdate({
        target: pressureDays.date,
        set: {
          minHpa: sql`excluded.min_hpa`,
          maxHpa: sql`excluded.max_hpa`,
          swingHpa: sql`excluded.swing_hpa`,
          fetchedAt: sql`excluded.fetched_at`,
          forecastLocationKey: sql`excluded.forecast_location_key`,
        },
      });
  }
}

/** Marks the forecasts dated before `date` as final, keeping their values. */
export async function finalizeForecastsBefore(db: Database, date: Day): Promise<void> {
  await db
    .update(pressureDays)
    .set({ forecastLocationKey: null })
    .where(and(lt(pressureDays.date, date), isNotNull(pressureDays.forecastLocationKey)));
}

/** Deletes the forecasts dated `date` or later. */
export async function deleteForecastsFrom(db: Database, date: Day): Promise<void> {
  await db
    .delete(pressureDays)
    .where(and(gte(pressureDays.date, date), isNotNull(pressureDays.forecastLocationKey)));
}
