import { listDays, type DayRange } from '@quiltday/core/calendar/day';
import { toInstant } from '@quiltday/core/calendar/wallClock';
import {
  SUGGESTED_MEASUREMENT_TYPES,
  type MeasurementTypeDefinition,
  type Reading,
} from '@quiltday/core/measurements/measurement';
import { insertMeasurements, saveMeasurementType } from '@quiltday/storage/queries/measurements';
import type { Database } from '@quiltday/storage/store';
import { createRandom, type Random } from '../simulator/random';

const SEED = 12;
const MEASURED_DAY_FRACTION = 0.75;

function createReading({ name }: MeasurementTypeDefinition, random: Random): Reading {
  const drawInteger = (min: number, max: number): number => Math.round(random.drawUniform(min, max));
  if (name === 'Water') return { value: drawInteger(4, 9) * 250, value2: null };
  if (name === 'Weight') return { value: drawInteger(712, 728) / 10, value2: null };
  return { value: drawInteger(112, 132), value2: drawInteger(70, 84) };
}

export async function insertSampleMeasurements(
  db: Database,
  range: DayRange,
  createId: () => string,
): Promise<void> {
  const random = createRandom(SEED);
  for (const definition of SUGGESTED_MEASUREMENT_TYPES) {
    const typeId = createId();
    await saveMeasurementType(db, { ...definition, id: typeId });
    const measurements = listDays(range)
      .filter(() => random.drawBoolean(MEASURED_DAY_FRACTION))
      .map((date) => ({
        ...createReading(definition, random),
        id: createId(),
        typeId,
        date,
        at: toInstant({ date, time: '19:00' }),
      }));
    await insertMeasurements(db, measurements);
  }
}
