import { compareWallClocks, toInstant } from '@quiltday/core/calendar/wallClock';
import {
  createDoseLog,
  createDoseOutcome,
  findScheduledLog,
  getTakenWallClock,
} from '@quiltday/core/medications/doseLog';
import type { DoseLogFormValues } from '@quiltday/core/medications/doseLogForm';
import type { Dose, DoseKey } from '@quiltday/core/medications/doses';
import { doseLogSchema, type DoseLog, type DoseStatus } from '@quiltday/core/medications/medication';
import { deleteDoseLogs, findDoseLog, listDoseLogs, saveDoseLogs } from '@quiltday/storage/queries/doseLogs';
import { getMedication } from '@quiltday/storage/queries/medications';
import type { Database } from '@quiltday/storage/store';
import type { ActionContext } from '../actionContext';

/** One log on either side of a write. Pass it to `undoDoseChange`. */
export interface DoseChange {
  before: DoseLog | null;
  after: DoseLog | null;
}

async function findLogByKey(db: Database, key: DoseKey): Promise<DoseLog | null> {
  const logs = await listDoseLogs(db, [key.medicationId], { start: key.date, end: key.date });
  return findScheduledLog(logs, key) ?? null;
}

async function writeDoseChange(db: Database, change: DoseChange): Promise<DoseChange> {
  if (change.after) await saveDoseLogs(db, [doseLogSchema.parse(change.after)]);
  else if (change.before) await deleteDoseLogs(db, [change.before.id]);
  return change;
}

/** Taken or Skip on a scheduled dose, at the current time. Repeating the same status changes nothing. */
export function logDose(
  { store, clock, createId }: ActionContext,
  key: DoseKey,
  status: DoseStatus,
): Promise<DoseChange> {
  const outcome = createDoseOutcome(status, clock.getTime());
  return store.write(async (db) => {
    const before = await findLogByKey(db, key);
    if (before?.status === status) return { before, after: before };
    const medication = await getMedication(db, key.medicationId);
    const after = createDoseLog(before?.id ?? createId(), medication, key, outcome);
    return writeDoseChange(db, { before, after });
  });
}

/** Records a dose taken now, whether or not it breaks the gap or the daily limit. */
export function logAsNeededDose(
  { store, clock, createId }: ActionContext,
  medicationId: string,
): Promise<DoseChange> {
  const outcome = createDoseOutcome('taken', clock.getTime());
  return store.write(async (db) => {
    const after = createDoseLog(createId(), await getMedication(db, medicationId), null, outcome);
    return writeDoseChange(db, { before: null, after });
  });
}

/** Adds an as-needed or extra dose to the history. Use `correctDose` to fill in a scheduled dose. */
export function addDoseLog(
  { store, createId }: ActionContext,
  medicationId: string,
  values: DoseLogFormValues,
): Promise<DoseChange> {
  const outcome = createDoseOutcome(values.status, toInstant(values));
  return store.write(async (db) => {
    const log = createDoseLog(createId(), await getMedication(db, medicationId), null, outcome);
    return writeDoseChange(db, { before: null, after: { ...log, dose: values.dose } });
  });
}

/** Sets the status, time and dose text of `dose`, whether or not it has a log. */
export function correctDose(
  { store, createId }: ActionContext,
  dose: Dose,
  values: DoseLogFormValues,
): Promise<DoseChange> {
  return store.write(async (db) => {
    const isScheduled = dose.kind === 'scheduled';
    const before =
      isScheduled || !dose.log ? await findLogByKey(db, dose) : await findDoseLog(db, dose.log.id);

    // An unchanged time keeps its instant, which may have been recorded in another time zone.
    if (before && compareWallClocks(getTakenWallClock(before), values) === 0) {
      return writeDoseChange(db, { before, after: { ...before, status: values.status, dose: values.dose } });
    }
    const medication = await getMedication(db, dose.medicationId);
    const outcome = createDoseOutcome(values.status, toInstant(values));
    const log = createDoseLog(before?.id ?? createId(), medication, isScheduled ? dose : null, outcome);
    return writeDoseChange(db, { before, after: { ...log, dose: values.dose } });
  });
}

/** A scheduled dose becomes due or not recorded again. */
export function deleteDoseLog({ store }: ActionContext, logId: string): Promise<DoseChange> {
  return store.write(async (db) =>
    writeDoseChange(db, { before: await findDoseLog(db, logId), after: null }),
  );
}

/** Restores `change.before`. A deleted log is not restored over a newer log of the same dose. */
export function undoDoseChange({ store }: ActionContext, { before, after }: DoseChange): Promise<void> {
  return store.write(async (db) => {
    if (before?.scheduledTime) {
      const currentLog = await findLogByKey(db, { ...before, time: before.scheduledTime });
      if (currentLog && currentLog.id !== before.id) return;
    }
    await writeDoseChange(db, { before: after, after: before });
  });
}
