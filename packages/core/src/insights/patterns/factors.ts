import type { DaySummary } from '../../diary/daySummary';
import { BASELINE_DAY_COUNT, computeBaseline, getSignalFlag, type SignalFlag } from '../../signals/baseline';
import type { SignalField } from '../../signals/bodySignal';
import { computeMedian, computeQuantile, dropMissing } from '../../statistics/descriptive';
import type { HistoryDay } from '../history';

export const MEASURED_FACTORS = [
  'shortSleep',
  'poorSleep',
  'steps',
  'pressureSwing',
  'hrv',
  'restingHr',
] as const;
export type MeasuredFactor = (typeof MEASURED_FACTORS)[number];

const TAG_PREFIX = 'tag:';
export type TagFactor = `${typeof TAG_PREFIX}${string}`;

export type Factor = MeasuredFactor | TagFactor;

export interface FactorSeries {
  factor: Factor;
  cutoff: number | null;
  /** Whether the factor was present on each day. Null means unknown. */
  presence: (boolean | null)[];
}

const OUTER_FRACTION = 1 / 3;
const LOW_MEDIAN_STEPS = 4000;

export function toTagFactor(tag: string): TagFactor {
  return `${TAG_PREFIX}${tag}`;
}

export function isTagFactor(factor: Factor): factor is TagFactor {
  return factor.startsWith(TAG_PREFIX);
}

export function getFactorTag(factor: TagFactor): string {
  return factor.slice(TAG_PREFIX.length);
}

/**
 * Null on a day with no detail. People skip detail on their worst days, so reading those days as
 * "tag absent" would make every tag look protective.
 */
function getTagPresence(summary: DaySummary | null, tag: string): boolean | null {
  if (summary === null) return null;
  const hasDetail = summary.tags.length > 0 || summary.regions.length > 0 || summary.sleepHours !== null;
  return hasDetail ? summary.tags.includes(tag) : null;
}

/** Cuts `values` at the multiple of `unit` that leaves closest to a third of them strictly on `side`. */
function splitOuterThird(
  values: readonly (number | null)[],
  side: 'over' | 'under',
  unit: number,
): Omit<FactorSeries, 'factor'> {
  const knownValues = dropMissing(values);
  const quantile = computeQuantile(knownValues, side === 'over' ? 1 - OUTER_FRACTION : OUTER_FRACTION);
  if (quantile === null) return { cutoff: null, presence: values.map(() => null) };

  const isOuter = (value: number, cutoff: number): boolean =>
    side === 'over' ? value > cutoff : value < cutoff;
  const getFractionError = (cutoff: number): number =>
    Math.abs(
      knownValues.filter((value) => isOuter(value, cutoff)).length / knownValues.length - OUTER_FRACTION,
    );
  const nearest = Math.round(quantile / unit) * unit;
  const cutoff = [nearest, nearest - unit, nearest + unit].reduce((best, candidate) =>
    getFractionError(candidate) < getFractionError(best) ? candidate : best,
  );
  return { cutoff, presence: values.map((value) => (value === null ? null : isOuter(value, cutoff))) };
}

/** A unit of 500 steps is too coarse for a person who walks little. */
function getStepsUnit(steps: readonly (number | null)[]): number {
  return (computeMedian(dropMissing(steps)) ?? 0) < LOW_MEDIAN_STEPS ? 100 : 500;
}

function listFlagPresence(
  days: readonly HistoryDay[],
  field: SignalField,
  flag: SignalFlag,
): (boolean | null)[] {
  const signals = days.map((day) => day.signal);
  return days.map(({ date, signal }, index) => {
    const value = signal?.[field] ?? null;
    if (value === null) return null;
    const recentSignals = dropMissing(signals.slice(Math.max(0, index - BASELINE_DAY_COUNT), index + 1));
    const baseline = computeBaseline(recentSignals, field, date);
    return baseline.kind === 'ready' ? getSignalFlag(value, baseline) === flag : null;
  });
}

/** Every measured factor, then every tag used in `days`. The last of `days` is today. */
export function listFactorSeries(days: readonly HistoryDay[]): FactorSeries[] {
  const sleepHours = days.map((day) => day.summary?.sleepHours ?? null);
  const sleepQuality = days.map((day) => day.summary?.sleepQuality ?? null);
  // Today's step count is unfinished.
  const steps = [...days.slice(0, -1).map((day) => day.signal?.steps ?? null), null];
  const swings = days.map((day) => day.swingHpa);
  const tags = [...new Set(days.flatMap((day) => day.summary?.tags ?? []))].sort();
  return [
    { factor: 'shortSleep', ...splitOuterThird(sleepHours, 'under', 0.5) },
    { factor: 'poorSleep', ...splitOuterThird(sleepQuality, 'under', 1) },
    { factor: 'steps', ...splitOuterThird(steps, 'over', getStepsUnit(steps)) },
    { factor: 'pressureSwing', ...splitOuterThird(swings, 'over', 1) },
    { factor: 'hrv', cutoff: null, presence: listFlagPresence(days, 'hrvMs', 'low') },
    { factor: 'restingHr', cutoff: null, presence: listFlagPresence(days, 'restingHr', 'high') },
    ...tags.map((tag) => ({
      factor: toTagFactor(tag),
      cutoff: null,
      presence: days.map((day) => getTagPresence(day.summary, tag)),
    })),
  ];
}
