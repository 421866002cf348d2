import type { DayRange } from '@quiltday/core/calendar/day';
import { toCalendarRange } from '@quiltday/core/medications/doses';
import type { MedicationRecord, MedicationWithCourses } from '@quiltday/core/medications/medication';
import { eq, sql, type SQL } from 'drizzle-orm';
import { courses, medications } from '../schema/medications';
import type { Database } from '../store';
import { listDoseLogs } from './doseLogs';

async function selectMedications(db: Database, condition?: SQL): Promise<MedicationWithCourses[]> {
  const rows = await db
    .select({ medication: medications, course: courses })
    .from(medications)
    .innerJoin(courses, eq(courses.medicationId, medications.id))
    .where(condition)
    .orderBy(sql`${medications.name} COLLATE NOCASE`, medications.id, courses.startDate);

  const medicationsById = new Map<string, MedicationWithCourses>();
  for (const row of rows) {
    const medication = medicationsById.get(row.medication.id) ?? { ...row.medication, courses: [] };
    medication.courses.push(row.course);
    medicationsById.set(medication.id, medication);
  }
  return [...medicationsById.values()];
}

/** Every medication, active or stopped, sorted by name. */
export function listMedications(db: Database): Promise<MedicationWithCourses[]> {
  return selectMedications(db);
}

async function findMedication(db: Database, medicationId: string): Promise<MedicationWithCourses | null> {
  const [medication] = await selectMedications(db, eq(medications.id, medicationId));
  return medication ?? null;
}

/** Throws when `medicationId` does not exist. */
export async function getMedication(db: Database, medicationId: string): Promise<MedicationWithCourses> {
  const medication = await findMedication(db, medicationId);
  if (!medication) throw new RangeError(`medicationId ${medicationId} does not exist`);
  return medication;
}

/** Every medication, sorted by name, with logs that cover the diary days of `range`. */
export async function listMedicationRecords(db: Database, range: DayRange): Promise<MedicationRecord[]> {
  const allMedications = await listMedications(db);
  const medicationIds = allMedications.map((medication) => medication.id);
  const logs = await listDoseLogs(db, medicationIds, toCalendarRange(range));
  return allMedications.map((medication) => ({
    ...medication,
    logs: logs.filter((log) => log.medicationId === medication.id),
  }));
}

/** One medication with logs that cover the diary days of `range`. */
export async function findMedicationRecord(
  db: Database,
  medicationId: string,
  range: DayRange,
): Promise<MedicationRecord | null> {
  const medication = await findMedication(db, medicationId);
  if (!medication) return null;
  return { ...medication, logs: await listDoseLogs(db, [medicationId], toCalendarRange(range)) };
}

/** Upserts `medication` and replaces its courses. */
export async function saveMedication(db: Database, medication: MedicationWithCourses): Promise<void> {
  const { id, name, remind } = medication;
  await db
    .insert(medications)
    .values({ id, name, remind })
    .onConflictDoUpdate({ target: medications.id, set: { name, remind } });
  await db.delete(courses).where(eq(courses.medicationId, id));
  await db.insert(courses).values(medication.courses);
}

/** Cascades to the medication's courses, logs and goal. */
export async function deleteMedicationRow(db: Database, medicationId: string): Promise<void> {
  await db.delete(medications).where(eq(medications.id, medicationId));
}
