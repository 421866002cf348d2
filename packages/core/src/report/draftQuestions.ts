import { isInRange, type Day } from '../calendar/day';
import { describeCondition } from '../insights/patterns/describeFactor';
import { isWorsening, METRIC_LABELS, type Pattern } from '../insights/patterns/pattern';
import { INSTRUMENTS } from '../questionnaires/instruments';
import { dropMissing } from '../statistics/descriptive';
import { formatPastDay } from '../text/formatDate';
import { formatNumber } from '../text/formatNumber';
import { TOP_PATTERN_COUNT, type PeriodSummary, type ScoreSummary } from './periodSummary';

function draftScoreQuestion({ type, score, previous, change }: ScoreSummary, today: Day): string | null {
  if (!previous || !change?.isMeaningful) return null;
  const { title, abbreviation } = INSTRUMENTS[type];
  const subject = `My ${title.toLowerCase()} score (${abbreviation})`;
  const values = `from ${formatNumber(previous.score)} to ${formatNumber(score)} since ${formatPastDay(previous.date, today)}`;
  return change.difference > 0
    ? `${subject} has risen ${values}. Should we change anything?`
    : `${subject} has fallen ${values}. What should I keep doing?`;
}

function draftPatternQuestion(pattern: Pattern): string {
  const isWorse = isWorsening(pattern.metric, pattern.meanWith - pattern.meanWithout);
  const observation =
    pattern.metric === 'regionCount'
      ? `My pain is ${isWorse ? 'more' : 'less'} widespread`
      : `My ${METRIC_LABELS[pattern.metric].toLowerCase()} is ${isWorse ? 'worse' : 'better'}`;
  return `${observation} ${describeCondition(pattern)}. ${isWorse ? 'What could help?' : 'Could I build on that?'}`;
}

/** One question for each meaningful score change within the period, then one for each top factor. */
export function draftQuestions(summary: PeriodSummary, rankedPatterns: readonly Pattern[]): string[] {
  const scoreQuestions = summary.scores
    .filter((score) => isInRange(score.date, summary.range))
    .map((score) => draftScoreQuestion(score, summary.range.end));
  const strongestPerFactor = rankedPatterns.filter(
    (pattern) => rankedPatterns.find(({ factor }) => factor === pattern.factor) === pattern,
  );
  return [
    ...dropMissing(scoreQuestions),
    ...strongestPerFactor.slice(0, TOP_PATTERN_COUNT).map(draftPatternQuestion),
  ];
}
