import type { Day, Month } from '../../calendar/day';
import { addMonths, getMonthRange, toMonth } from '../../calendar/month';
import { toWallClock, type Instant } from '../../calendar/wallClock';
import { formatDay } from '../../text/formatDate';
import { formatCount } from '../../text/formatNumber';

const BRIEFS_PER_MONTH = 1;

export interface BriefCredit {
  remainingCount: number;
  renewalDate: Day;
}

/** The local calendar month, which starts at midnight and not with the diary day. */
export function getCreditMonth(instant: Instant): Month {
  return toMonth(toWallClock(instant).date);
}

export function computeBriefCredit(month: Month, usedCount: number): BriefCredit {
  return {
    remainingCount: Math.max(0, BRIEFS_PER_MONTH - usedCount),
    renewalDate: getMonthRange(addMonths(month, 1)).start,
  };
}

export function describeBriefCredit({ remainingCount, renewalDate }: BriefCredit): string {
  const remaining = `${formatCount(remainingCount, 'brief')} remaining this month.`;
  return remainingCount > 0
    ? remaining
    : `${remaining} Your next is on ${formatDay(renewalDate, 'dayMonth')}.`;
}
