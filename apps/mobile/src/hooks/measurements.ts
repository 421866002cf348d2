import {
  deleteMeasurement,
  deleteMeasurementType,
  insertMeasurements,
  listMeasurementTypes,
} from '@quiltday/storage/queries/measurements';
import {
  loadMeasurementHistories,
  saveReading,
  saveTypeDefinition,
} from '../actions/measurements/measurementActions';
import { createActionHook, createWriteHook } from './createActionHook';
import { createReadHook } from './createQueryHook';

export const useMeasurementTypes = createReadHook('measurementTypes', listMeasurementTypes);
export const useMeasurementHistories = createReadHook('measurementHistories', loadMeasurementHistories, {
  keepsPreviousData: true,
});

export const useSaveMeasurementType = createActionHook(saveTypeDefinition);
export const useSaveReading = createActionHook(saveReading);
export const useInsertMeasurements = createWriteHook(insertMeasurements);
export const useDeleteMeasurement = createWriteHook(deleteMeasurement);
export const useDeleteMeasurementType = createWriteHook(deleteMeasurementType);
