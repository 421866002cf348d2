import { getRangeEndingOn, type Day, type DayRange } from '../../calendar/day';
import { getMonthRange, toMonth } from '../../calendar/month';
import { RATING_LABELS, type RatingField } from '../../diary/ratings';
import { isDayLocked, type Tier } from '../../subscription/gate';
import { getFactorName } from '../patterns/describeFactor';
import type { Factor } from '../patterns/factors';

export const ASK_PERIODS = [
  'last7Days',
  'last14Days',
  'last30Days',
  'thisMonth',
  'last90Days',
  'last365Days',
] as const;
export type AskPeriod = (typeof ASK_PERIODS)[number];

export const QUESTION_TEMPLATES = [
  'average',
  'worstDay',
  'bestDay',
  'badDays',
  'monthComparison',
  'topRegion',
  'factorEffect',
] as const;
export type QuestionTemplate = (typeof QUESTION_TEMPLATES)[number];

/** The selected chips. A template ignores the fields that its TEMPLATE_OPTIONS do not list. */
export interface Question {
  template: QuestionTemplate;
  symptom: RatingField;
  period: AskPeriod;
  factor: Factor;
}

export const DEFAULT_QUESTION: Question = {
  template: 'average',
  symptom: 'pain',
  period: 'last14Days',
  factor: 'shortSleep',
};

interface TemplateOptions {
  label: string;
  fields: readonly Exclude<keyof Question, 'template'>[];
}

export const TEMPLATE_OPTIONS: Record<QuestionTemplate, TemplateOptions> = {
  average: { label: 'Average', fields: ['symptom', 'period'] },
  worstDay: { label: 'Worst day', fields: ['symptom', 'period'] },
  bestDay: { label: 'Best day', fields: ['symptom', 'period'] },
  badDays: { label: 'Bad days', fields: ['period'] },
  monthComparison: { label: 'This month against last', fields: ['symptom'] },
  topRegion: { label: 'Most painful region', fields: ['period'] },
  factorEffect: { label: 'Does something affect it?', fields: ['factor', 'symptom'] },
};

const PERIOD_DAY_COUNTS: Record<Exclude<AskPeriod, 'thisMonth'>, number> = {
  last7Days: 7,
  last14Days: 14,
  last30Days: 30,
  last90Days: 90,
  last365Days: 365,
};

export function getPeriodLabel(period: AskPeriod): string {
  return period === 'thisMonth' ? 'This month' : `Last ${PERIOD_DAY_COUNTS[period]} days`;
}

/** "this month", "in the last 14 days" */
export function describePeriod(period: AskPeriod): string {
  return period === 'thisMonth' ? 'this month' : `in the last ${PERIOD_DAY_COUNTS[period]} days`;
}

export function getPeriodRange(period: AskPeriod, today: Day): DayRange {
  if (period === 'thisMonth') return { start: getMonthRange(toMonth(today)).start, end: today };
  return getRangeEndingOn(today, PERIOD_DAY_COUNTS[period]);
}

/** On the 31st, this month is a day longer than the free window, so the free tier gets the window instead. */
export function resolvePeriod(period: AskPeriod, tier: Tier, today: Day): AskPeriod {
  const isMonthTooLong =
    period === 'thisMonth' && isDayLocked(tier, getPeriodRange(period, today).start, today);
  return isMonthTooLong ? 'last30Days' : period;
}

export function isPeriodLocked(period: AskPeriod, tier: Tier, today: Day): boolean {
  return isDayLocked(tier, getPeriodRange(resolvePeriod(period, tier, today), today).start, today);
}

export function isQuestionLocked({ template, period }: Question, tier: Tier, today: Day): boolean {
  const hasPeriod = TEMPLATE_OPTIONS[template].fields.includes('period');
  return hasPeriod && isPeriodLocked(period, tier, today);
}

export function describeQuestion({ template, symptom, period, factor }: Question): string {
  const symptomName = RATING_LABELS[symptom].toLowerCase();
  const periodText = describePeriod(period);
  const questions: Record<QuestionTemplate, string> = {
    average: `What was my average ${symptomName} ${periodText}?`,
    worstDay: `Which was my worst day for ${symptomName} ${periodText}?`,
    bestDay: `Which was my best day for ${symptomName} ${periodText}?`,
    badDays: `How many bad days did I have ${periodText}?`,
    monthComparison: `How is my ${symptomName} this month against last?`,
    topRegion: `Where did it hurt most often ${periodText}?`,
    factorEffect: `Does ${getFactorName(factor)} affect my ${symptomName}?`,
  };
  return questions[template];
}
