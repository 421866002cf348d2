import { isInRange, type Day } from '../../calendar/day';
import type { DaySummary } from '../../diary/daySummary';
import { RATING_LABELS } from '../../diary/ratings';
import { isFlareInRange, type Flare } from '../flares/flare';
import { EXPERIMENT_DAY_COUNT, getExperimentBaselineRange, type ExperimentPlan } from './experiment';
import { MIN_EXPERIMENT_VALUE_COUNT } from './experimentResult';

export interface BaselineWarning {
  kind: 'fewRatings' | 'tagAbsent' | 'flare';
  message: string;
}

/** The reasons why an experiment that starts on `startDate` could mislead. None of them prevents it. */
export function listBaselineWarnings(
  { tag, metric }: ExperimentPlan,
  startDate: Day,
  summaries: readonly DaySummary[],
  flares: readonly Flare[],
): BaselineWarning[] {
  const range = getExperimentBaselineRange(startDate);
  const days = summaries.filter((day) => isInRange(day.date, range));
  const ratedCount = days.filter((day) => day[metric] !== null).length;
  const warnings: BaselineWarning[] = [];
  if (ratedCount < MIN_EXPERIMENT_VALUE_COUNT) {
    warnings.push({
      kind: 'fewRatings',
      message: `${RATING_LABELS[metric]} is rated on ${ratedCount} of the last ${EXPERIMENT_DAY_COUNT} days. With fewer than ${MIN_EXPERIMENT_VALUE_COUNT}, the result will be inconclusive.`,
    });
  }
  if (!days.some((day) => day.tags.includes(tag))) {
    warnings.push({
      kind: 'tagAbsent',
      message: `You have not tagged “${tag}” in the last ${EXPERIMENT_DAY_COUNT} days, so leaving it out may change nothing.`,
    });
  }
  if (flares.some((flare) => isFlareInRange(flare, range))) {
    warnings.push({
      kind: 'flare',
      message: `The last ${EXPERIMENT_DAY_COUNT} days include a flare, so the next ${EXPERIMENT_DAY_COUNT} may look better whatever you do.`,
    });
  }
  return warnings;
}
