import type { DayRange } from '@quiltday/core/calendar/day';
import type { DailyReading, Measurement, MeasurementType } from '@quiltday/core/measurements/measurement';
import { and, between, eq, lt, max, sql, type SQL } from 'drizzle-orm';
import { splitIntoBatches } from '../batches';
import { measurements, measurementTypes } from '../schema/measurements';
import type { Database } from '../store';

function buildRangeCondition(typeId: string, range: DayRange): SQL | undefined {
  return and(eq(measurements.typeId, typeId), between(measurements.date, range.start, range.end));
}

export function listMeasurementTypes(db: Database): Promise<MeasurementType[]> {
  return db
    .select()
    .from(measurementTypes)
    .orderBy(sql`${measurementTypes.name} collate nocase`);
}

export async function saveMeasurementType(db: Database, type: MeasurementType): Promise<void> {
  await db
    .insert(measurementTypes)
    .values(type)
    .onConflictDoUpdate({ target: measurementTypes.id, set: type });
}

/** Also deletes the type's measurements, by cascade. */
export async function deleteMeasurementType(db: Database, id: string): Promise<void> {
  await db.delete(measurementTypes).where(eq(measurementTypes.id, id));
}

/** In chronological order. */
export function listMeasurements(db: Database, typeId: string, range: DayRange): Promise<Measurement[]> {
  return db
    .select()
    .from(measurements)
    .where(buildRangeCondition(typeId, range))
    .orderBy(measurements.date, measurements.at);
}

/** One reading for each date, oldest first: the sum or the last of its measurements, as `type` specifies. */
export async function listDailyReadings(
  db: Database,
  type: MeasurementType,
  range: DayRange,
): Promise<DailyReading[]> {
  const { date, value, value2, at } = measurements;
  const isSum = type.dailyAggregation === 'sum';
  const rows = await db
    .select({
      date,
      value: isSum ? sql<number>`sum(${value})` : value,
      value2: isSum ? sql<number | null>`sum(${value2})` : value2,
      // With max() in the select list, SQLite takes unaggregated columns from the row that has the maximum.
      lastAt: max(at),
    })
    .from(measurements)
    .where(buildRangeCondition(type.id, range))
    .groupBy(date)
    .orderBy(date);
  return rows.map(({ lastAt, ...reading }) => reading);
}

export async function hasMeasurementsBefore(db: Database, typeId: string, range: DayRange): Promise<boolean> {
  const row = await db
    .select({ id: measurements.id })
    .from(measurements)
    .where(and(eq(measurements.typeId, typeId), lt(measurements.date, range.start)))
    .limit(1)
    .get();
  return row !== undefined;
}

export async function insertMeasurements(db: Database, rows: readonly Measurement[]): Promise<void> {
  for (const batch of splitIntoBatches(rows)) await db.insert(measurements).values(batch);
}

export async function updateMeasurement(db: Database, id: string, reading: DailyReading): Promise<void> {
  await db.update(measurements).set(reading).where(eq(measurements.id, id));
}

export async function deleteMeasurement(db: Database, id: string): Promise<void> {
  await db.delete(measurements).where(eq(measurements.id, id));
}
