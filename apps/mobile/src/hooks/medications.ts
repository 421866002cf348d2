import type { Day, DayRange } from '@quiltday/core/calendar/day';
import {
  addDoseLog,
  correctDose,
  deleteDoseLog,
  logAsNeededDose,
  logDose,
  undoDoseChange,
} from '../actions/medications/doseWrites';
import {
  loadDayDoses,
  loadMedicationDetail,
  loadMedicationList,
  loadTodayDoses,
} from '../actions/medications/medicationReads';
import {
  addMedication,
  cancelCourse,
  deleteMedication,
  restartMedication,
  stopMedication,
  updateMedication,
} from '../actions/medications/medicationWrites';
import { createActionHook } from './createActionHook';
import { createQueryHook } from './createQueryHook';

export type { AsNeededRow, MedicationDetail } from '../actions/medications/medicationReads';

/** `_today` is part of the query key, so yesterday's rows are never displayed once the day has changed. */
export const useTodayDoses = createQueryHook('todayDoses', ({ store, clock }, _today: Day) =>
  store.read((db) => loadTodayDoses(db, clock.getTime())),
);
export const useDayDoses = createQueryHook('dayDoses', ({ store, clock }, date: Day) =>
  store.read((db) => loadDayDoses(db, date, clock.getTime())),
);
export const useMedicationList = createQueryHook('medicationList', ({ store, clock }) =>
  store.read((db) => loadMedicationList(db, clock.getTime())),
);
export const useMedicationDetail = createQueryHook(
  'medicationDetail',
  async ({ store, clock }, id: string, range: DayRange) => {
    const detail = await store.read((db) => loadMedicationDetail(db, id, range, clock.getTime()));
    return detail && { ...detail, range };
  },
  { keepsPreviousData: true },
);

export const useAddMedication = createActionHook(addMedication);
export const useUpdateMedication = createActionHook(updateMedication);
export const useStopMedication = createActionHook(stopMedication);
export const useRestartMedication = createActionHook(restartMedication);
export const useCancelCourse = createActionHook(cancelCourse);
export const useDeleteMedication = createActionHook(deleteMedication);

export const useLogDose = createActionHook(logDose);
export const useLogAsNeededDose = createActionHook(logAsNeededDose);
export const useAddDoseLog = createActionHook(addDoseLog);
export const useCorrectDose = createActionHook(correctDose);
export const useDeleteDoseLog = createActionHook(deleteDoseLog);
export const useUndoDoseChange = createActionHook(undoDoseChange);
