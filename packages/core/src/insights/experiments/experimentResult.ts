import { countDays, isInRange, type Day, type DayRange } from '../../calendar/day';
import type { DaySummary } from '../../diary/daySummary';
import { computeMean, dropMissing } from '../../statistics/descriptive';
import { COMPARISON_TOLERANCE } from '../../statistics/rounding';
import { isWorsening } from '../patterns/pattern';
import {
  getExperimentBaselineRange,
  getExperimentStatus,
  getTestRange,
  type Experiment,
  type ExperimentStatus,
} from './experiment';

export const MIN_EXPERIMENT_VALUE_COUNT = 10;

// The verdict goes by size. Consecutive days are correlated, so a t-test on two runs of 14 days would
// call far too many chance differences significant.
const CLEAR_CHANGE_POINTS = 2;
const POSSIBLE_CHANGE_POINTS = 1.5;

export type Verdict =
  'inconclusive' | 'clearlyBetter' | 'possiblyBetter' | 'noClearChange' | 'possiblyWorse' | 'clearlyWorse';

export interface ExperimentResult extends Experiment {
  endDate: Day;
  status: ExperimentStatus;
  /** The test days that have begun, today included. */
  elapsedDayCount: number;
  baselineMean: number | null;
  testMean: number | null;
  nBaseline: number;
  nTest: number;
  /** The test days that have the tag. */
  taggedDates: Day[];
  /** Null unless `status` is `done`. */
  verdict: Verdict | null;
}

type ExperimentMeans = Pick<ExperimentResult, 'metric' | 'baselineMean' | 'testMean' | 'nBaseline' | 'nTest'>;

function decideVerdict({ metric, baselineMean, testMean, nBaseline, nTest }: ExperimentMeans): Verdict {
  const hasEnoughValues = Math.min(nBaseline, nTest) >= MIN_EXPERIMENT_VALUE_COUNT;
  if (!hasEnoughValues || baselineMean === null || testMean === null) return 'inconclusive';
  const isWorse = isWorsening(metric, testMean - baselineMean);
  const size = Math.abs(testMean - baselineMean) + COMPARISON_TOLERANCE;
  if (size >= CLEAR_CHANGE_POINTS) return isWorse ? 'clearlyWorse' : 'clearlyBetter';
  if (size >= POSSIBLE_CHANGE_POINTS) return isWorse ? 'possiblyWorse' : 'possiblyBetter';
  return 'noClearChange';
}

/** The dates that `computeExperimentResult` reads. */
export function getExperimentRange({ startDate }: Experiment): DayRange {
  return { start: getExperimentBaselineRange(startDate).start, end: getTestRange(startDate).end };
}

export function computeExperimentResult(
  experiment: Experiment,
  summaries: readonly DaySummary[],
  today: Day,
): ExperimentResult {
  const { tag, metric, startDate, abandonedOn } = experiment;
  const status = getExperimentStatus(experiment, today);
  const endDate = getTestRange(startDate).end;
  const baselineRange = getExperimentBaselineRange(startDate);
  const elapsedRange = { start: startDate, end: status === 'done' ? endDate : (abandonedOn ?? today) };
  const baselineDays = summaries.filter((day) => isInRange(day.date, baselineRange));
  const testDays = summaries.filter((day) => isInRange(day.date, elapsedRange));
  const baselineValues = dropMissing(baselineDays.map((day) => day[metric]));
  const testValues = dropMissing(testDays.map((day) => day[metric]));
  const result = {
    ...experiment,
    endDate,
    status,
    elapsedDayCount: countDays(elapsedRange),
    baselineMean: computeMean(baselineValues),
    testMean: computeMean(testValues),
    nBaseline: baselineValues.length,
    nTest: testValues.length,
    taggedDates: testDays.filter((day) => day.tags.includes(tag)).map((day) => day.date),
  };
  return { ...result, verdict: status === 'done' ? decideVerdict(result) : null };
}
