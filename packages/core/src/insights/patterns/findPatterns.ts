import { getRangeEndingOn, type Day, type DayRange } from '../../calendar/day';
import { computeSum, dropMissing } from '../../statistics/descriptive';
import { COMPARISON_TOLERANCE } from '../../statistics/rounding';
import { fitSerialRegression, type Observation } from '../../statistics/serialRegression';
import { computeWelchPValue } from '../../statistics/tTest';
import { listHistoryDays, type History, type HistoryDay } from '../history';
import { listFactorSeries, type Factor, type FactorSeries } from './factors';
import {
  isWorsening,
  LAG_DAYS,
  MAX_WELCH_P_VALUE,
  METRICS,
  MIN_EFFECT_PCT,
  MIN_GROUP_DAY_COUNT,
  MIN_LOGGED_DAY_COUNT,
  PATTERN_DAY_COUNT,
  type Comparison,
  type LagDays,
  type Metric,
  type Pattern,
} from './pattern';

/** The highest accepted probability of showing any pattern to a person who has none. */
const ERROR_BUDGET = 0.05;
/** The relative share of ERROR_BUDGET that each comparison of a metric receives. */
const METRIC_WEIGHTS: Record<Metric, number> = {
  pain: 16,
  fatigue: 1,
  fog: 1,
  sleepQuality: 1,
  regionCount: 1,
};
/** The part of a comparison's share that tests for a worsening. The rest tests for an improvement. */
const WORSENING_SHARE = 0.8;

export interface PatternSearch {
  loggedDayCount: number;
  /** Every comparison with enough days in both groups. */
  comparisons: Comparison[];
  /** Strongest evidence first, one for each factor and metric. Empty below MIN_LOGGED_DAY_COUNT. */
  patterns: Pattern[];
  /** The factors with too few days for any comparison. */
  uncheckedFactors: Factor[];
}

interface Candidate {
  comparison: Comparison;
  observations: Observation[];
  valuesWith: number[];
  valuesWithout: number[];
}

export function getPatternRange(today: Day): DayRange {
  return getRangeEndingOn(today, PATTERN_DAY_COUNT);
}

export function canCompare(factor: Factor, metric: Metric): boolean {
  return !(metric === 'sleepQuality' && (factor === 'shortSleep' || factor === 'poorSleep'));
}

/** Null when either group has too few days. */
function createCandidate(
  { factor, cutoff, presence }: FactorSeries,
  metric: Metric,
  values: readonly (number | null)[],
  lagDays: LagDays,
): Candidate | null {
  const observations: Observation[] = [];
  const valuesWith: number[] = [];
  const valuesWithout: number[] = [];
  for (let dayIndex: number = lagDays; dayIndex < values.length; dayIndex++) {
    const isPresent = presence[dayIndex - lagDays] ?? null;
    const response = values[dayIndex] ?? null;
    if (isPresent === null || response === null) continue;
    observations.push({ dayIndex, predictor: isPresent ? 1 : 0, response });
    (isPresent ? valuesWith : valuesWithout).push(response);
  }

  const nWith = valuesWith.length;
  const nWithout = valuesWithout.length;
  if (nWith < MIN_GROUP_DAY_COUNT || nWithout < MIN_GROUP_DAY_COUNT) return null;
  const meanWith = computeSum(valuesWith) / nWith;
  const meanWithout = computeSum(valuesWithout) / nWithout;
  const effectPct = meanWithout === 0 ? null : ((meanWith - meanWithout) / meanWithout) * 100;
  const comparison = { factor, cutoff, metric, lagDays, meanWith, meanWithout, nWith, nWithout, effectPct };
  return { comparison, observations, valuesWith, valuesWithout };
}

function listCandidates(days: readonly HistoryDay[], factorSeries: readonly FactorSeries[]): Candidate[] {
  return METRICS.flatMap((metric) => {
    const values = days.map((day) => day.summary?.[metric] ?? null);
    const candidates = factorSeries
      .filter((series) => canCompare(series.factor, metric))
      .flatMap((series) => LAG_DAYS.map((lagDays) => createCandidate(series, metric, values, lagDays)));
    return dropMissing(candidates);
  });
}

/** Null unless `candidate` passes the minimum thresholds and a weighted Bonferroni test. */
function testCandidate(candidate: Candidate, totalWeight: number): Pattern | null {
  const { comparison } = candidate;
  const { metric, effectPct, meanWith, meanWithout } = comparison;
  if (effectPct !== null && Math.abs(effectPct) < MIN_EFFECT_PCT - COMPARISON_TOLERANCE) return null;
  const pValue = computeWelchPValue(candidate.valuesWith, candidate.valuesWithout);
  if (pValue === null || pValue >= MAX_WELCH_P_VALUE) return null;

  const regression = fitSerialRegression(candidate.observations);
  if (Math.sign(regression.slope) !== Math.sign(meanWith - meanWithout)) return null;
  const directionShare = isWorsening(metric, regression.slope) ? WORSENING_SHARE : 1 - WORSENING_SHARE;
  const budgetShare = (directionShare * METRIC_WEIGHTS[metric]) / totalWeight;
  const oneSidedPValue = regression.pValue / 2;
  const adjustedPValue = oneSidedPValue / budgetShare;
  return adjustedPValue < ERROR_BUDGET ? { ...comparison, pValue, adjustedPValue } : null;
}

function selectPatterns(candidates: readonly Candidate[]): Pattern[] {
  const totalWeight = computeSum(candidates.map(({ comparison }) => METRIC_WEIGHTS[comparison.metric]));
  const ranked = dropMissing(candidates.map((candidate) => testCandidate(candidate, totalWeight))).sort(
    (left, right) => left.adjustedPValue - right.adjustedPValue,
  );
  return ranked.filter(
    (pattern) =>
      pattern === ranked.find(({ factor, metric }) => factor === pattern.factor && metric === pattern.metric),
  );
}

/** Compares every factor with every metric over the PATTERN_DAY_COUNT days that end on `today`. */
export function findPatterns(history: History, today: Day): PatternSearch {
  const days = listHistoryDays(history, getPatternRange(today));
  const loggedDayCount = days.filter((day) => day.summary?.isLogged).length;
  const factorSeries = listFactorSeries(days);
  const candidates = listCandidates(days, factorSeries);
  const comparisons = candidates.map((candidate) => candidate.comparison);
  const checkedFactors = new Set(comparisons.map((comparison) => comparison.factor));
  return {
    loggedDayCount,
    comparisons,
    patterns: loggedDayCount >= MIN_LOGGED_DAY_COUNT ? selectPatterns(candidates) : [],
    uncheckedFactors: factorSeries
      .map((series) => series.factor)
      .filter((factor) => !checkedFactors.has(factor)),
  };
}
