import { isInRange, type Day, type DayRange } from '../../calendar/day';
import { addMonths, getMonthRange, toMonth } from '../../calendar/month';
import type { DaySummary } from '../../diary/daySummary';
import { RATING_LABELS, toSeverity, type RatingField } from '../../diary/ratings';
import { getRegionLabel, REGIONS, type Region } from '../../diary/regions';
import { computeMean, dropMissing } from '../../statistics/descriptive';
import { formatPastDay } from '../../text/formatDate';
import { formatCount, formatMean, formatNumber } from '../../text/formatNumber';
import { capitalizeFirst, formatList } from '../../text/formatWords';
import { describePeriod, getPeriodRange, type Question, type QuestionTemplate } from './question';

export interface Answer {
  kind: 'answered' | 'missingData';
  headline: string;
  /** The number of days that the answer rests on, or what is missing. */
  detail: string;
}

/** A question that daily values answer, without the pattern search. */
export type DiaryQuestion = Question & { template: Exclude<QuestionTemplate, 'factorEffect'> };

type AnswerFunction = (question: Question, days: readonly DaySummary[], today: Day) => Answer;

export function createMissingAnswer(detail: string): Answer {
  return { kind: 'missingData', headline: 'Not enough to go on yet', detail };
}

function createUnratedAnswer(symptom: RatingField, periodText: string): Answer {
  return createMissingAnswer(`There is no ${RATING_LABELS[symptom].toLowerCase()} rating ${periodText}.`);
}

function getLastMonthRange(today: Day): DayRange {
  return getMonthRange(addMonths(toMonth(today), -1));
}

function answerAverage({ symptom, period }: Question, days: readonly DaySummary[]): Answer {
  const values = dropMissing(days.map((day) => day[symptom]));
  const mean = computeMean(values);
  if (mean === null) return createUnratedAnswer(symptom, describePeriod(period));
  return {
    kind: 'answered',
    headline: `${RATING_LABELS[symptom]} averaged ${formatMean(mean)}`,
    detail: `From ${formatCount(values.length, 'rated day')} ${describePeriod(period)}.`,
  };
}

function answerExtremeDay(
  { template, symptom, period }: Question,
  days: readonly DaySummary[],
  today: Day,
): Answer {
  const ratedDays = days.flatMap(({ date, [symptom]: value }) =>
    value === null ? [] : [{ date, value, severity: toSeverity(symptom, value) }],
  );
  const severities = ratedDays.map((day) => day.severity);
  const extreme = template === 'worstDay' ? Math.max(...severities) : Math.min(...severities);
  const [latest, ...tiedDays] = ratedDays.filter((day) => day.severity === extreme).reverse();
  if (!latest) return createUnratedAnswer(symptom, describePeriod(period));

  const tie =
    tiedDays.length > 0 ? ` It was the same on ${formatCount(tiedDays.length, 'earlier day')}.` : '';
  return {
    kind: 'answered',
    headline: `${formatPastDay(latest.date, today)}, with ${RATING_LABELS[symptom].toLowerCase()} at ${formatNumber(latest.value)}`,
    detail: `Out of ${formatCount(ratedDays.length, 'rated day')} ${describePeriod(period)}.${tie}`,
  };
}

function answerBadDays({ period }: Question, days: readonly DaySummary[]): Answer {
  const loggedCount = days.filter((day) => day.isLogged).length;
  const tooUnwellCount = days.filter((day) => day.tooUnwell).length;
  if (loggedCount + tooUnwellCount === 0)
    return createMissingAnswer(`Nothing is logged ${describePeriod(period)}.`);

  const tooUnwell =
    tooUnwellCount > 0 ? ` You were too unwell to log on ${formatCount(tooUnwellCount, 'other day')}.` : '';
  return {
    kind: 'answered',
    headline: `You marked ${formatCount(days.filter((day) => day.badDay).length, 'bad day')}`,
    detail: `Out of ${formatCount(loggedCount, 'logged day')} ${describePeriod(period)}.${tooUnwell}`,
  };
}

function answerMonthComparison({ symptom }: Question, days: readonly DaySummary[], today: Day): Answer {
  const listValues = (range: DayRange): number[] =>
    dropMissing(days.filter((day) => isInRange(day.date, range)).map((day) => day[symptom]));
  const currentValues = listValues(getPeriodRange('thisMonth', today));
  const previousValues = listValues(getLastMonthRange(today));
  const currentMean = computeMean(currentValues);
  const previousMean = computeMean(previousValues);
  if (currentMean === null) return createUnratedAnswer(symptom, 'this month');
  if (previousMean === null) return createUnratedAnswer(symptom, 'from last month');
  return {
    kind: 'answered',
    headline: `${RATING_LABELS[symptom]} averaged ${formatMean(currentMean)} this month, against ${formatMean(previousMean)} last month`,
    detail: `From ${formatCount(currentValues.length, 'rated day')} this month and ${formatNumber(previousValues.length)} last month.`,
  };
}

function answerTopRegion({ period }: Question, days: readonly DaySummary[]): Answer {
  const mappedDays = days.filter((day) => day.regions.length > 0);
  if (mappedDays.length === 0) {
    return createMissingAnswer(
      `Nothing is marked on the body map ${describePeriod(period)}. It is under Add detail.`,
    );
  }
  const countMarkedDays = (region: Region): number =>
    mappedDays.filter((day) => day.regions.includes(region)).length;
  const topCount = Math.max(...REGIONS.map(countMarkedDays));
  const topRegions = REGIONS.filter((region) => countMarkedDays(region) === topCount);
  return {
    kind: 'answered',
    headline: capitalizeFirst(formatList(topRegions.map(getRegionLabel))),
    detail: `Marked on ${formatNumber(topCount)} of ${formatCount(mappedDays.length, 'day')} with a body map ${describePeriod(period)}.`,
  };
}

const ANSWER_FUNCTIONS: Record<DiaryQuestion['template'], AnswerFunction> = {
  average: answerAverage,
  worstDay: answerExtremeDay,
  bestDay: answerExtremeDay,
  badDays: answerBadDays,
  monthComparison: answerMonthComparison,
  topRegion: answerTopRegion,
};

/** The dates that `answerDiaryQuestion` reads. */
export function getQuestionRange({ template, period }: DiaryQuestion, today: Day): DayRange {
  if (template === 'monthComparison') return { start: getLastMonthRange(today).start, end: today };
  return getPeriodRange(period, today);
}

/** `summaries` is oldest first. */
export function answerDiaryQuestion(
  question: DiaryQuestion,
  summaries: readonly DaySummary[],
  today: Day,
): Answer {
  const range = getQuestionRange(question, today);
  const days = summaries.filter((summary) => isInRange(summary.date, range));
  return ANSWER_FUNCTIONS[question.template](question, days, today);
}
