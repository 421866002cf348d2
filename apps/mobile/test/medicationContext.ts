import { getRangeEndingOn } from '@quiltday/core/calendar/day';
import { getDiaryDate } from '@quiltday/core/calendar/diaryTime';
import { toWallClock } from '@quiltday/core/calendar/wallClock';
import type { DoseStatus } from '@quiltday/core/medications/medication';
import {
  createMedicationFormSchema,
  getMedicationFormValues,
  type MedicationFormValues,
} from '@quiltday/core/medications/medicationForm';
import { getMedication } from '@quiltday/storage/queries/medications';
import { doseLogs } from '@quiltday/storage/schema/medications';
import assert from 'node:assert';
import { logDose } from '../src/actions/medications/doseWrites';
import { loadMedicationDetail, loadTodayDoses } from '../src/actions/medications/medicationReads';
import { addMedication, updateMedication } from '../src/actions/medications/medicationWrites';
import { createTestContext } from './testContext';
import { createTestNotifier } from './testNotifier';

/** A test context with a notifier, and shorthands for the calls that the medication screens make. */
export async function createMedicationContext(dateTime: string) {
  const context = await createTestContext(dateTime);
  const { store, clock } = context;
  const getCurrentDate = () => toWallClock(clock.getTime()).date;
  const loadToday = () => store.read((db) => loadTodayDoses(db, clock.getTime()));

  return {
    ...context,
    notifier: createTestNotifier(clock),
    loadToday,

    /** Defaults to Pregabalin 25 mg, daily at 08:00. */
    submitAddForm: (fields: Partial<MedicationFormValues> = {}) => {
      const defaults = {
        ...getMedicationFormValues(null, getCurrentDate()),
        name: 'Pregabalin',
        dose: '25 mg',
      };
      return addMedication(context, createMedicationFormSchema(null).parse({ ...defaults, ...fields }));
    },
    submitEditForm: async (medicationId: string, fields: Partial<MedicationFormValues>) => {
      const medication = await store.read((db) => getMedication(db, medicationId));
      const values = { ...getMedicationFormValues(medication, getCurrentDate()), ...fields };
      return updateMedication(context, medicationId, createMedicationFormSchema(null).parse(values));
    },
    /** Sets the clock to `scheduledFor` and logs the dose scheduled at that time. */
    logDoseOnTime: (medicationId: string, scheduledFor: string, status: DoseStatus = 'taken') => {
      context.setTime(scheduledFor);
      return logDose(context, { medicationId, ...toWallClock(clock.getTime()) }, status);
    },
    /** Today's rows as `YYYY-MM-DD HH:mm state`. */
    listTodayStates: async () =>
      (await loadToday()).doses.map(({ date, time, state }) => `${date} ${time} ${state}`),
    loadDetail: async (medicationId: string, dayCount = 30) => {
      const range = getRangeEndingOn(getDiaryDate(clock.getTime()), dayCount);
      const detail = await store.read((db) => loadMedicationDetail(db, medicationId, range, clock.getTime()));
      assert(detail, `medicationId ${medicationId} does not exist`);
      return detail;
    },
    listLogs: () => store.read(async (db) => db.select().from(doseLogs).orderBy(doseLogs.takenAt)),
  };
}

export type MedicationContext = Awaited<ReturnType<typeof createMedicationContext>>;
