import { formatCount, formatNumber } from '../../text/formatNumber';
import { capitalizeFirst } from '../../text/formatWords';
import { getFactorTag, isTagFactor, type Factor, type MeasuredFactor } from './factors';
import type { Comparison } from './pattern';

const FACTOR_LABELS: Record<MeasuredFactor, { name: string; topic: string }> = {
  shortSleep: { name: 'short sleep', topic: 'Sleep' },
  poorSleep: { name: 'poor sleep', topic: 'Sleep quality' },
  steps: { name: 'a high step count', topic: 'Steps' },
  pressureSwing: { name: 'a large pressure swing', topic: 'Pressure' },
  hrv: { name: 'low heart rate variability', topic: 'Heart rate variability' },
  restingHr: { name: 'a high resting heart rate', topic: 'Resting heart rate' },
};

/** The factor inside a sentence: "short sleep", "“stress”". */
export function getFactorName(factor: Factor): string {
  return isTagFactor(factor) ? `“${getFactorTag(factor)}”` : FACTOR_LABELS[factor].name;
}

/** The factor on a chip or above a card: "Steps", "Stress". */
export function getFactorLabel(factor: Factor): string {
  return isTagFactor(factor) ? capitalizeFirst(getFactorTag(factor)) : FACTOR_LABELS[factor].topic;
}

/** When the first group of a comparison was measured: "after days with over 8,000 steps". */
export function describeCondition(comparison: Pick<Comparison, 'factor' | 'cutoff' | 'lagDays'>): string {
  const { factor, lagDays } = comparison;
  const cutoff = comparison.cutoff ?? 0;
  const days = lagDays === 0 ? 'on days' : 'after days';
  // A day's sleep values describe the night before it.
  const afterNight = lagDays === 0 ? 'after' : 'on the second day after';
  switch (factor) {
    case 'shortSleep':
      return `${afterNight} under ${formatCount(cutoff, 'hour')} of sleep`;
    case 'poorSleep':
      return `${afterNight} sleep rated under ${formatNumber(cutoff)}`;
    case 'steps':
      return `${days} with over ${formatCount(cutoff, 'step')}`;
    case 'pressureSwing':
      return `${days} with a pressure swing over ${formatNumber(cutoff)} hPa`;
    case 'hrv':
    case 'restingHr':
      return `${days} with ${getFactorName(factor)}`;
    default:
      return `${days} with the ${getFactorName(factor)} tag`;
  }
}
