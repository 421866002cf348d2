import { getRangeBefore, isInRange, type Day, type DayRange } from '../calendar/day';
import { computeMean, computeStandardDeviation, dropMissing } from '../statistics/descriptive';
import { COMPARISON_TOLERANCE } from '../statistics/rounding';
import type { BodySignal, SignalField } from './bodySignal';

export const BASELINE_DAY_COUNT = 30;
export const MIN_BASELINE_VALUE_COUNT = 10;

export interface ReadyBaseline {
  kind: 'ready';
  mean: number;
  standardDeviation: number;
  valueCount: number;
}

export type Baseline = ReadyBaseline | { kind: 'learning'; valueCount: number };

export type SignalFlag = 'low' | 'usual' | 'high';

/** The days before `date` that form its baseline. */
export function getBaselineRange(date: Day): DayRange {
  return getRangeBefore(date, BASELINE_DAY_COUNT);
}

function listBaselineValues(signals: readonly BodySignal[], field: SignalField, date: Day): number[] {
  const range = getBaselineRange(date);
  const priorSignals = signals.filter((signal) => isInRange(signal.date, range));
  if (field !== 'hrvMs') return dropMissing(priorSignals.map((signal) => signal[field]));

  const latestHrvSignal = signals.findLast((signal) => signal.date <= date && signal.hrvMs !== null);
  const sameMethodSignals = priorSignals.filter((signal) => signal.hrvMethod === latestHrvSignal?.hrvMethod);
  return dropMissing(sameMethodSignals.map((signal) => signal.hrvMs));
}

/**
 * The baseline of `field` for `date`. `signals` must be sorted oldest first. For HRV, only values with
 * the method of the latest value on or before `date` count.
 */
export function computeBaseline(signals: readonly BodySignal[], field: SignalField, date: Day): Baseline {
  const values = listBaselineValues(signals, field, date);
  const valueCount = values.length;
  const mean = computeMean(values);
  const standardDeviation = computeStandardDeviation(values);
  if (valueCount < MIN_BASELINE_VALUE_COUNT || mean === null || standardDeviation === null) {
    return { kind: 'learning', valueCount };
  }
  return { kind: 'ready', mean, standardDeviation, valueCount };
}

/** Flags `value` when it is more than one standard deviation from the baseline's mean. */
export function getSignalFlag(value: number, { mean, standardDeviation }: ReadyBaseline): SignalFlag {
  if (Math.abs(value - mean) <= standardDeviation + COMPARISON_TOLERANCE) return 'usual';
  return value > mean ? 'high' : 'low';
}
