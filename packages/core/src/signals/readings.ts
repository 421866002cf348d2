import { compareDays, type Day } from '../calendar/day';
import { groupByKey } from '../collections/groupByKey';
import { computeMean } from '../statistics/descriptive';
import { SIGNAL_VALUE_SCHEMAS, type BodySignal, type HrvMethod, type SignalField } from './bodySignal';

/** One value from a health store. A `steps` reading is the store's own total for the date. */
export interface SignalReading {
  date: Day;
  field: SignalField;
  value: number;
}

/** A value below 1 is missing: Health Connect reports a day without step records as 0. */
function isValidReading({ field, value }: SignalReading): boolean {
  return value >= 1 && SIGNAL_VALUE_SCHEMAS[field].safeParse(Math.ceil(value)).success;
}

// Rounding keeps a value stable between syncs, and HealthKit's step totals can be fractional.
function computeDailyValue(
  readings: readonly SignalReading[],
  field: SignalField,
  fractionDigits: number,
): number | null {
  const mean = computeMean(readings.filter((reading) => reading.field === field).map(({ value }) => value));
  return mean === null ? null : Number(mean.toFixed(fractionDigits));
}

/** Averages the valid readings of each date, oldest first. Dates with no valid reading are omitted. */
export function summarizeReadings(readings: readonly SignalReading[], hrvMethod: HrvMethod): BodySignal[] {
  const readingsByDate = groupByKey(readings.filter(isValidReading), ({ date }) => date);

  const signals = [...readingsByDate].map(([date, dateReadings]): BodySignal => {
    const hrvMs = computeDailyValue(dateReadings, 'hrvMs', 1);
    return {
      date,
      hrvMs,
      hrvMethod: hrvMs === null ? null : hrvMethod,
      restingHr: computeDailyValue(dateReadings, 'restingHr', 1),
      steps: computeDailyValue(dateReadings, 'steps', 0),
    };
  });
  return signals.sort((left, right) => compareDays(left.date, right.date));
}
