import { RATING_FIELDS, RATING_LABELS } from '../../diary/ratings';
import type { Factor } from './factors';

export const PATTERN_DAY_COUNT = 365;
export const MIN_LOGGED_DAY_COUNT = 28;
export const MIN_GROUP_DAY_COUNT = 7;
export const MAX_WELCH_P_VALUE = 0.05;
export const MIN_EFFECT_PCT = 15;

export const METRICS = [...RATING_FIELDS, 'regionCount'] as const;
export type Metric = (typeof METRICS)[number];

export const METRIC_LABELS: Record<Metric, string> = { ...RATING_LABELS, regionCount: 'Pain spread' };

export const LAG_DAYS = [0, 1] as const;
export type LagDays = (typeof LAG_DAYS)[number];

/** `metric` on the days `lagDays` after `factor` was present, against the days after it was absent. */
export interface Comparison {
  factor: Factor;
  /** The value that a measured factor is over or under. Null for tags and baseline flags. */
  cutoff: number | null;
  metric: Metric;
  lagDays: LagDays;
  meanWith: number;
  meanWithout: number;
  nWith: number;
  nWithout: number;
  /** Null when `meanWithout` is zero. */
  effectPct: number | null;
}

export interface Pattern extends Comparison {
  /** Welch's t-test. */
  pValue: number;
  /** Allows for serial correlation and for the number of comparisons. Patterns are ranked by it. */
  adjustedPValue: number;
}

/** Whether a `change` of `metric` is for the worse. Sleep quality is the only metric where higher is better. */
export function isWorsening(metric: Metric, change: number): boolean {
  return metric === 'sleepQuality' ? change < 0 : change > 0;
}
