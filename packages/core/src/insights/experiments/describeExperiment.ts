import type { Day } from '../../calendar/day';
import { RATING_LABELS } from '../../diary/ratings';
import { formatPastDay } from '../../text/formatDate';
import { formatCount, formatMean } from '../../text/formatNumber';
import { formatList } from '../../text/formatWords';
import { EXPERIMENT_DAY_COUNT } from './experiment';
import { MIN_EXPERIMENT_VALUE_COUNT, type ExperimentResult, type Verdict } from './experimentResult';

interface VerdictDescription {
  label: string;
  explanation: string;
}

interface ExperimentPeriod {
  /** Includes the number of rated days: "Before (12 days)". */
  label: string;
  mean: number | null;
  meanText: string;
}

export interface ExperimentDescription {
  /** "Pain without “caffeine”" */
  title: string;
  /** "Day 3 of 14", "Finished on 20 January" */
  progress: string;
  baseline: ExperimentPeriod;
  test: ExperimentPeriod;
  /** The days on which the tag slipped in. Null when there are none. */
  taggedDays: string | null;
  verdict: VerdictDescription | null;
}

const CLEAR_EXPLANATION =
  'A change this large rarely comes by chance, though something else in these weeks could have played a part.';
const POSSIBLE_EXPLANATION =
  'A change this size sometimes comes by chance. Running it again would tell you more.';

const VERDICT_DESCRIPTIONS: Record<Verdict, VerdictDescription> = {
  inconclusive: {
    label: 'Inconclusive',
    explanation: `It takes ${MIN_EXPERIMENT_VALUE_COUNT} rated days before and ${MIN_EXPERIMENT_VALUE_COUNT} during to compare them.`,
  },
  clearlyBetter: { label: 'Clearly better', explanation: CLEAR_EXPLANATION },
  possiblyBetter: { label: 'Possibly better', explanation: POSSIBLE_EXPLANATION },
  noClearChange: {
    label: 'No clear change',
    explanation: 'Any difference is within the usual ups and downs from one fortnight to the next.',
  },
  possiblyWorse: { label: 'Possibly worse', explanation: POSSIBLE_EXPLANATION },
  clearlyWorse: { label: 'Clearly worse', explanation: CLEAR_EXPLANATION },
};

function describePeriod(name: string, mean: number | null, dayCount: number): ExperimentPeriod {
  return {
    label: `${name} (${formatCount(dayCount, 'day')})`,
    mean,
    meanText: mean === null ? 'Not rated' : formatMean(mean),
  };
}

function describeProgress(
  { status, abandonedOn, endDate, elapsedDayCount }: ExperimentResult,
  today: Day,
): string {
  if (abandonedOn !== null) return `Stopped on ${formatPastDay(abandonedOn, today)}`;
  if (status === 'done') return `Finished on ${formatPastDay(endDate, today)}`;
  return `Day ${elapsedDayCount} of ${EXPERIMENT_DAY_COUNT}`;
}

export function describeExperiment(result: ExperimentResult, today: Day): ExperimentDescription {
  const { tag, metric, verdict } = result;
  const taggedDates = result.taggedDates.map((date) => formatPastDay(date, today));
  return {
    title: `${RATING_LABELS[metric]} without “${tag}”`,
    progress: describeProgress(result, today),
    baseline: describePeriod('Before', result.baselineMean, result.nBaseline),
    test: describePeriod('During', result.testMean, result.nTest),
    taggedDays: taggedDates.length === 0 ? null : `The tag slipped in on ${formatList(taggedDates)}.`,
    verdict: verdict === null ? null : VERDICT_DESCRIPTIONS[verdict],
  };
}
