import { countDays } from '../calendar/day';
import { formatCount, formatMean, formatNumber } from '../text/formatNumber';
import type { TrendSeries } from './trendSeries';

/** "Pain averaged 4.8". */
export function describeTrendMean(label: string, { mean }: TrendSeries): string {
  return mean === null
    ? `No ${label.toLowerCase()} logged in this period`
    : `${label} averaged ${formatMean(mean)}`;
}

/** "28 of 30 days logged." */
export function describeTrendCoverage({ valueCount, range }: TrendSeries): string {
  return `${formatNumber(valueCount)} of ${formatCount(countDays(range), 'day')} logged.`;
}
