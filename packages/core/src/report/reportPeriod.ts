import { getRangeEndingOn, type Day, type DayRange } from '../calendar/day';

export const REPORT_PERIODS = ['last30Days', 'last90Days', 'sinceLastVisit'] as const;
export type ReportPeriod = (typeof REPORT_PERIODS)[number];

export const DEFAULT_REPORT_PERIOD = 'last30Days' satisfies ReportPeriod;

export const REPORT_PERIOD_LABELS: Record<ReportPeriod, string> = {
  last30Days: '30 days',
  last90Days: '90 days',
  sinceLastVisit: 'Since last visit',
};

const FIXED_DAY_COUNTS = { last30Days: 30, last90Days: 90 };

/** The longest period whose days are still distinguishable in the PDF's chart. */
const MAX_DAY_COUNT = 366;

/**
 * "Since last visit" includes the day of that visit, on which doses are often changed. Without a
 * `lastVisitDate` it is the default period.
 */
export function getReportRange(period: ReportPeriod, today: Day, lastVisitDate: Day | null): DayRange {
  if (period !== 'sinceLastVisit') return getRangeEndingOn(today, FIXED_DAY_COUNTS[period]);
  if (lastVisitDate === null) return getRangeEndingOn(today, FIXED_DAY_COUNTS[DEFAULT_REPORT_PERIOD]);
  const longestRange = getRangeEndingOn(today, MAX_DAY_COUNT);
  return lastVisitDate < longestRange.start ? longestRange : { start: lastVisitDate, end: today };
}
