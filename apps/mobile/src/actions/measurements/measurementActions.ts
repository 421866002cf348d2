import type { DayRange } from '@quiltday/core/calendar/day';
import type {
  DailyReading,
  Measurement,
  MeasurementType,
  MeasurementTypeDefinition,
} from '@quiltday/core/measurements/measurement';
import {
  hasMeasurementsBefore,
  insertMeasurements,
  listDailyReadings,
  listMeasurements,
  listMeasurementTypes,
  saveMeasurementType,
  updateMeasurement,
} from '@quiltday/storage/queries/measurements';
import type { Database } from '@quiltday/storage/store';
import type { ActionContext } from '../actionContext';

export interface MeasurementHistory {
  type: MeasurementType;
  /** Newest first. */
  measurements: Measurement[];
  /** The daily value of the latest date in the range that has one. */
  latestReading: DailyReading | undefined;
  hasOlderMeasurements: boolean;
}

export async function loadMeasurementHistories(db: Database, range: DayRange): Promise<MeasurementHistory[]> {
  const types = await listMeasurementTypes(db);
  return Promise.all(
    types.map(async (type) => ({
      type,
      measurements: (await listMeasurements(db, type.id, range)).reverse(),
      latestReading: (await listDailyReadings(db, type, range)).at(-1),
      hasOlderMeasurements: await hasMeasurementsBefore(db, type.id, range),
    })),
  );
}

/** Updates the type with `id`, or creates one if `id` is undefined. */
export function saveTypeDefinition(
  { store, createId }: ActionContext,
  definition: MeasurementTypeDefinition,
  id: string | undefined,
): Promise<void> {
  return store.write((db) => saveMeasurementType(db, { ...definition, id: id ?? createId() }));
}

/** Corrects the measurement with `id`, or adds one if `id` is undefined. */
export function saveReading(
  { store, clock, createId }: ActionContext,
  typeId: string,
  reading: DailyReading,
  id: string | undefined,
): Promise<void> {
  return store.write((db) =>
    id === undefined
      ? insertMeasurements(db, [{ ...reading, id: createId(), typeId, at: clock.getTime() }])
      : updateMeasurement(db, id, reading),
  );
}
