import { SMALL_SWING_HPA } from '../../pressure/pressureDay';
import type { RegressionPrior, WeightPrior } from '../../statistics/ridgeRegression';
import type { Evening } from './evenings';

export const REASON_KINDS = [
  'pain',
  'tooUnwell',
  'steps',
  'shortSleep',
  'poorSleep',
  'pressureSwing',
] as const;
export type ReasonKind = (typeof REASON_KINDS)[number];

/** An evening with enough recent pain ratings for a forecast. */
export type RatedEvening = Evening & { recentPain: number; medianPain: number };

interface Feature {
  /** The reason that a card gives when the feature raises the score. */
  reason: ReasonKind | null;
  /** The default weight in points of pain, and how far a person's own weight is expected to be from it. */
  prior: WeightPrior;
  getValue: (evening: RatedEvening, previous: Evening) => number;
}

// Each exposure rises from 0 at the person's usual level to 1 at these distances from it. Unknown is 0.
const FULL_STEPS_EXCESS_RATIO = 0.3;
const FULL_SLEEP_DEFICIT_HOURS = 1;
const FULL_SLEEP_QUALITY_DEFICIT = 3;
const FULL_SWING_EXCESS_HPA = 5;

function toExposure(excess: number, fullExcess: number): number {
  return excess > 0 ? Math.min(1, excess / fullExcess) : 0;
}

function getStepsExposure({ steps }: Evening): number {
  return steps ? toExposure(steps.value - steps.usual, steps.usual * FULL_STEPS_EXCESS_RATIO) : 0;
}

function getShortSleepExposure({ sleepHours }: Evening): number {
  return sleepHours ? toExposure(sleepHours.usual - sleepHours.value, FULL_SLEEP_DEFICIT_HOURS) : 0;
}

function getPoorSleepExposure({ sleepQuality }: Evening): number {
  return sleepQuality ? toExposure(sleepQuality.usual - sleepQuality.value, FULL_SLEEP_QUALITY_DEFICIT) : 0;
}

function getSwingExposure(swingHpa: number | null): number {
  return swingHpa === null ? 0 : toExposure(swingHpa - SMALL_SWING_HPA, FULL_SWING_EXCESS_HPA);
}

/** The predictors of the next day's pain minus `medianPain`. */
export const FEATURES: readonly Feature[] = [
  { reason: null, prior: { mean: -0.15, deviation: 0.3 }, getValue: () => 1 },
  {
    reason: 'pain',
    prior: { mean: 0.4, deviation: 0.15 },
    getValue: ({ pain, recentPain, medianPain }) => (pain ?? recentPain) - medianPain,
  },
  {
    reason: 'pain',
    prior: { mean: 0.15, deviation: 0.12 },
    getValue: ({ recentPain, medianPain }) => recentPain - medianPain,
  },
  { reason: 'tooUnwell', prior: { mean: 1, deviation: 0.5 }, getValue: ({ tooUnwell }) => Number(tooUnwell) },
  { reason: 'steps', prior: { mean: 0.5, deviation: 0.6 }, getValue: getStepsExposure },
  { reason: 'shortSleep', prior: { mean: 0.3, deviation: 0.5 }, getValue: getShortSleepExposure },
  { reason: 'poorSleep', prior: { mean: 0.15, deviation: 0.3 }, getValue: getPoorSleepExposure },
  {
    reason: 'pressureSwing',
    prior: { mean: 0.25, deviation: 0.45 },
    getValue: ({ nextSwingHpa }) => getSwingExposure(nextSwingHpa),
  },
  // Pain that a passing trigger explains is less likely to last, so today's triggers have negative weights.
  {
    reason: null,
    prior: { mean: -0.2, deviation: 0.3 },
    getValue: (_, previous) => getStepsExposure(previous),
  },
  {
    reason: null,
    prior: { mean: -0.1, deviation: 0.2 },
    getValue: (_, previous) => getShortSleepExposure(previous),
  },
  {
    reason: null,
    prior: { mean: -0.1, deviation: 0.2 },
    getValue: ({ swingHpa }) => getSwingExposure(swingHpa),
  },
];

export const FORECAST_PRIOR: RegressionPrior = {
  weights: FEATURES.map((feature) => feature.prior),
  residualDeviation: 1.2,
  residualSampleCount: 10,
};

export function isRatedEvening(evening: Evening): evening is RatedEvening {
  return evening.recentPain !== null && evening.medianPain !== null;
}
