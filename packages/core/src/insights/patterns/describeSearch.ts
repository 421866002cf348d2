import { formatCount, formatNumber } from '../../text/formatNumber';
import { formatList } from '../../text/formatWords';
import { getFactorName } from './describeFactor';
import { isTagFactor, type MeasuredFactor } from './factors';
import type { PatternSearch } from './findPatterns';
import { METRIC_LABELS, MIN_GROUP_DAY_COUNT, MIN_LOGGED_DAY_COUNT } from './pattern';

const HEART_SUGGESTION = 'With heart data from a watch or band, we can check that too.';

const SUGGESTIONS: Record<MeasuredFactor, string> = {
  shortSleep: 'Add your hours of sleep, so that we can compare short nights with longer ones.',
  poorSleep: 'Rate your sleep, so that we can compare poor nights with better ones.',
  steps: 'With steps from your health data, we can compare busy days with quiet ones.',
  pressureSwing: 'With a location set, we can check swings in air pressure.',
  hrv: HEART_SUGGESTION,
  restingHr: HEART_SUGGESTION,
};

export interface NothingClearDescription {
  title: string;
  /** What was checked. */
  body: string;
  /** What logging would help. Never empty. */
  suggestions: string[];
}

export function describePatternProgress(loggedDayCount: number): { title: string; body: string } {
  const remainingDayCount = MIN_LOGGED_DAY_COUNT - loggedDayCount;
  return {
    title: `Needs ${formatCount(MIN_LOGGED_DAY_COUNT, 'day')}`,
    body: `You have logged ${formatNumber(loggedDayCount)} of ${MIN_LOGGED_DAY_COUNT}, with ${formatNumber(remainingDayCount)} to go. Any days in the last year count, in a row or not.`,
  };
}

function listSuggestions({ comparisons, uncheckedFactors }: PatternSearch): string[] {
  const suggestions = ['Keep logging, on good days too. Smaller effects take a few months to show.'];
  const uncheckedTags = uncheckedFactors.filter(isTagFactor);
  if (uncheckedTags.length > 0) {
    suggestions.push(
      `A tag needs ${MIN_GROUP_DAY_COUNT} rated days with it and ${MIN_GROUP_DAY_COUNT} without. Not there yet: ${formatList(uncheckedTags.map(getFactorName))}.`,
    );
  } else if (!comparisons.some(({ factor }) => isTagFactor(factor))) {
    suggestions.push('Tag anything that you suspect under Add detail, each day that it happens.');
  }
  if (!comparisons.some(({ metric }) => metric === 'regionCount')) {
    suggestions.push('Mark the body map, so that we can check how far pain spreads.');
  }
  const measuredSuggestions = uncheckedFactors.flatMap((factor) =>
    isTagFactor(factor) ? [] : SUGGESTIONS[factor],
  );
  return [...suggestions, ...new Set(measuredSuggestions)];
}

export function describeNothingClear(search: PatternSearch): NothingClearDescription {
  const { comparisons, loggedDayCount } = search;
  const factorNames = [...new Set(comparisons.map(({ factor }) => getFactorName(factor)))];
  const metricNames = [...new Set(comparisons.map(({ metric }) => METRIC_LABELS[metric].toLowerCase()))];
  const loggedDays = formatCount(loggedDayCount, 'logged day');
  return {
    title: 'Nothing clear yet',
    body:
      comparisons.length === 0
        ? `You have ${loggedDays}, but nothing to compare yet. That takes ${MIN_GROUP_DAY_COUNT} days with something, such as a tag or a short night, and ${MIN_GROUP_DAY_COUNT} without it.`
        : `We checked ${formatList(factorNames)} against your ${formatList(metricNames)}, over ${loggedDays}. No link was strong enough to rely on.`,
    suggestions: listSuggestions(search),
  };
}
