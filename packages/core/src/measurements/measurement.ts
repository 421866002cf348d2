import type { Day } from '../calendar/day';
import type { Instant } from '../calendar/wallClock';
import { formatNumber } from '../text/formatNumber';

export const DAILY_AGGREGATIONS = ['sum', 'last'] as const;

export interface MeasurementTypeDefinition {
  name: string;
  unit: string;
  /** Whether a reading is a pair, such as systolic and diastolic pressure. */
  hasSecondValue: boolean;
  dailyAggregation: (typeof DAILY_AGGREGATIONS)[number];
}

export interface MeasurementType extends MeasurementTypeDefinition {
  id: string;
}

export interface Reading {
  value: number;
  value2: number | null;
}

export interface DailyReading extends Reading {
  date: Day;
}

export interface Measurement extends DailyReading {
  id: string;
  typeId: string;
  /** When it was entered, which orders the measurements of one date. */
  at: Instant;
}

export const SUGGESTED_MEASUREMENT_TYPES: readonly MeasurementTypeDefinition[] = [
  { name: 'Water', unit: 'ml', hasSecondValue: false, dailyAggregation: 'sum' },
  { name: 'Weight', unit: 'kg', hasSecondValue: false, dailyAggregation: 'last' },
  { name: 'Blood pressure', unit: 'mmHg', hasSecondValue: true, dailyAggregation: 'last' },
];

/** "72.5 kg", "120/80 mmHg". */
export function formatReading({ value, value2 }: Reading, unit: string, fractionDigits: number = 3): string {
  const values = value2 === null ? [value] : [value, value2];
  return `${values.map((number) => formatNumber(number, fractionDigits)).join('/')} ${unit}`.trim();
}
