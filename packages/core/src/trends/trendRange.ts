import { getRangeEndingOn, type Day, type DayRange } from '../calendar/day';
import { canUseFeature, FREE_DAY_COUNT, type Tier } from '../subscription/gate';

export const TREND_PERIODS = ['7d', '30d', '90d', '1y', 'All'] as const;
export type TrendPeriod = (typeof TREND_PERIODS)[number];

const DAY_COUNTS = { '7d': 7, '30d': 30, '90d': 90, '1y': 365, All: Infinity } satisfies Record<
  TrendPeriod,
  number
>;

/** 'All' starts on `firstDate`, and is never shorter than 30 days. */
export function getTrendRange(period: TrendPeriod, today: Day, firstDate: Day | null): DayRange {
  if (period !== 'All') return getRangeEndingOn(today, DAY_COUNTS[period]);
  const shortestRange = getRangeEndingOn(today, DAY_COUNTS['30d']);
  return firstDate !== null && firstDate < shortestRange.start
    ? { start: firstDate, end: today }
    : shortestRange;
}

export function isTrendPeriodLocked(tier: Tier, period: TrendPeriod): boolean {
  return DAY_COUNTS[period] > FREE_DAY_COUNT && !canUseFeature(tier, 'fullHistory');
}
