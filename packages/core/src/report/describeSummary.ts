import type { Day, DayRange } from '../calendar/day';
import { MAX_RATING, RATING_LABELS } from '../diary/ratings';
import { describeAdherence, describeAsNeededUse } from '../medications/describeMedication';
import { getInstrumentName, INSTRUMENTS } from '../questionnaires/instruments';
import { formatDay, formatPastDay } from '../text/formatDate';
import { formatCount, formatMean, formatNumber } from '../text/formatNumber';
import { capitalizeFirst } from '../text/formatWords';
import type { ReportMedication } from './periodRecords';
import type { MetricSummary, PeriodSummary, ReportMetric, ScoreSummary } from './periodSummary';

const METRIC_LABELS: Record<ReportMetric, string> = { ...RATING_LABELS, sleepHours: 'Sleep' };
const HIGHER_IS_BETTER_METRICS: readonly ReportMetric[] = ['sleepQuality', 'sleepHours'];
/** A smaller difference of means is stated but not highlighted. This is not a clinical threshold. */
const MIN_TREND_DIFFERENCE = 0.5;
/** The flare count follows a number in the headline, so it is spelled out. */
const COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

/** One figure for large type. */
export interface KeyNumber {
  /** "Pain", "Impact (FIQR)". Unique within a summary. */
  label: string;
  /** "4.8". A dash when nothing was logged. */
  value: string;
  /** "of 10", "hours". Empty when nothing was logged. */
  unit: string;
  /** "Average of 28 days", "Moderate, 5 January" */
  basis: string;
  /** "Down 0.4 from 5.2 (26 days)". Null when there is nothing to compare with. */
  comparison: string | null;
  /** Null when a mean has barely moved, or when a score's change is not meaningful. */
  trend: 'better' | 'worse' | null;
}

/** "9 December 2026 to 7 January 2027", "2 March to 31 March 2027". */
export function describeRange({ start, end }: DayRange): string {
  return `${formatPastDay(start, end)} to ${formatDay(end, 'dayMonthYear')}`;
}

/** "27 of 30 days logged. Too unwell to log on 1 day." */
export function describeCoverage(summary: PeriodSummary): string {
  const { dayCount, loggedDayCount, tooUnwellDayCount, filledDayCount } = summary;
  const sentences = [`${formatNumber(loggedDayCount)} of ${formatCount(dayCount, 'day')} logged.`];
  if (tooUnwellDayCount > 0) sentences.push(`Too unwell to log on ${formatCount(tooUnwellDayCount, 'day')}.`);
  if (filledDayCount > 0) {
    sentences.push(`The Bad day button filled in ratings on ${formatCount(filledDayCount, 'day')}.`);
  }
  return sentences.join(' ');
}

function describePain({ metrics }: PeriodSummary): string {
  const pain = metrics.find(({ metric }) => metric === 'pain');
  if (!pain?.current) return 'No pain ratings in this period.';
  const average = `Pain averaged ${formatMean(pain.current.mean)} of ${MAX_RATING}`;
  if (!pain.previous || pain.difference === null) return `${average}.`;
  if (pain.difference === 0) return `${average}, the same as the period before.`;
  return `${average}, ${pain.difference > 0 ? 'up' : 'down'} from ${formatMean(pain.previous.mean)}.`;
}

function describeFlares({ flares, flareDayCount }: PeriodSummary): string {
  if (flares.length === 0) return 'No flares found.';
  const isOngoing = flares.some((flare) => flare.isOngoing);
  const days = `covering ${formatCount(flareDayCount, 'day')}`;
  if (flares.length === 1) return `One ${isOngoing ? 'ongoing flare' : 'flare'}, ${days}.`;
  const count = COUNT_WORDS[flares.length - 1] ?? formatNumber(flares.length);
  return `${count} flares${isOngoing ? ' (one ongoing)' : ''}, ${days}.`;
}

/** "Pain averaged 4.8 of 10, down from 5.2. One flare, covering 4 days." */
export function describeHeadline(summary: PeriodSummary): string {
  const isEmpty = summary.loggedDayCount === 0 && summary.flares.length === 0;
  return isEmpty ? 'No ratings in this period.' : `${describePain(summary)} ${describeFlares(summary)}`;
}

function describeDifference(
  difference: number,
  previousValue: number,
  formatValue: (value: number) => string,
): string {
  if (difference === 0) return `No change from ${formatValue(previousValue)}`;
  return `${difference > 0 ? 'Up' : 'Down'} ${formatValue(Math.abs(difference))} from ${formatValue(previousValue)}`;
}

function getTrend(worsening: number): KeyNumber['trend'] {
  return worsening > 0 ? 'worse' : 'better';
}

export function describeMetric({ metric, current, previous, difference }: MetricSummary): KeyNumber {
  const uncompared = { label: METRIC_LABELS[metric], comparison: null, trend: null };
  if (!current) return { ...uncompared, value: '–', unit: '', basis: 'Not logged' };

  const keyNumber = {
    ...uncompared,
    value: formatMean(current.mean),
    unit: metric === 'sleepHours' ? 'hours' : `of ${MAX_RATING}`,
    basis: `Average of ${formatCount(current.dayCount, 'day')}`,
  };
  if (!previous || difference === null) return keyNumber;
  const worsening = HIGHER_IS_BETTER_METRICS.includes(metric) ? -difference : difference;
  return {
    ...keyNumber,
    comparison: `${describeDifference(difference, previous.mean, formatMean)} (${formatCount(previous.dayCount, 'day')})`,
    trend: Math.abs(difference) >= MIN_TREND_DIFFERENCE ? getTrend(worsening) : null,
  };
}

export function describeScore(scoreSummary: ScoreSummary, today: Day): KeyNumber {
  const { type, date, score, band, criteria, previous, change } = scoreSummary;
  const result = criteria
    ? `WPI ${criteria.wpi}, SSS ${criteria.sss}: ${criteria.isMet ? 'met' : 'not met'}`
    : capitalizeFirst(band);
  return {
    label: criteria ? '2016 criteria' : getInstrumentName(type),
    value: formatNumber(score),
    unit: `of ${INSTRUMENTS[type].maxScore}`,
    basis: `${result}, ${formatPastDay(date, today)}`,
    comparison:
      previous &&
      change &&
      `${describeDifference(change.difference, previous.score, formatNumber)} (${formatPastDay(previous.date, today)})`,
    trend: change?.isMeaningful ? getTrend(change.difference) : null,
  };
}

/** "Taken 27 of 30 doses (90%), 3 not recorded", "9 doses on 6 days". */
export function describeMedicationUse({ adherence, asNeededUse }: ReportMedication): string {
  if (adherence && asNeededUse) {
    return `${describeAdherence(adherence)}. As needed: ${describeAsNeededUse(asNeededUse).toLowerCase()}`;
  }
  if (adherence) return describeAdherence(adherence);
  return asNeededUse ? describeAsNeededUse(asNeededUse) : 'No doses due';
}
