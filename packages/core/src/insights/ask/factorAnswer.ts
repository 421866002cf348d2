import { RATING_LABELS } from '../../diary/ratings';
import { formatNumber } from '../../text/formatNumber';
import { getFactorName } from '../patterns/describeFactor';
import { describeComparison, describePattern } from '../patterns/describePattern';
import { canCompare, type PatternSearch } from '../patterns/findPatterns';
import { MIN_GROUP_DAY_COUNT, MIN_LOGGED_DAY_COUNT, type Comparison } from '../patterns/pattern';
import { createMissingAnswer, type Answer } from './answers';
import type { Question } from './question';

/** Calls a difference a pattern only when `search` holds it as one. */
export function answerFactorQuestion(
  { factor, symptom }: Pick<Question, 'factor' | 'symptom'>,
  search: PatternSearch,
): Answer {
  if (!canCompare(factor, symptom)) {
    return {
      kind: 'missingData',
      headline: 'Choose another symptom',
      detail: 'We do not compare sleep with itself. Try pain, fatigue or fog.',
    };
  }
  const isAsked = (comparison: Comparison): boolean =>
    comparison.factor === factor && comparison.metric === symptom;
  const pattern = search.patterns.find(isAsked);
  if (pattern) {
    return {
      kind: 'answered',
      headline: `There is a pattern: ${describePattern(pattern).title}`,
      detail: describeComparison(pattern),
    };
  }

  const comparisons = search.comparisons.filter(isAsked);
  if (comparisons.length === 0) {
    return createMissingAnswer(
      `This needs a ${RATING_LABELS[symptom].toLowerCase()} rating on ${MIN_GROUP_DAY_COUNT} days with ${getFactorName(factor)} and ${MIN_GROUP_DAY_COUNT} days without.`,
    );
  }
  const caveat =
    search.loggedDayCount < MIN_LOGGED_DAY_COUNT
      ? `A pattern needs ${MIN_LOGGED_DAY_COUNT} logged days, and you have ${formatNumber(search.loggedDayCount)}.`
      : 'That is not strong enough to call a pattern.';
  return {
    kind: 'answered',
    headline: 'No clear pattern so far',
    detail: [...comparisons.map(describeComparison), caveat].join(' '),
  };
}
