import { toWallClock, type Instant } from '../calendar/wallClock';
import { formatDay } from '../text/formatDate';
import { FREE_DAY_COUNT, FREE_PATTERN_COUNT, isPlusActive, type PaidFeature } from './gate';
import type { StoredSubscription } from './storedSubscription';

interface Description {
  title: string;
  detail: string;
}

export const LOCKED_HISTORY_MESSAGE = `Everything older than ${FREE_DAY_COUNT} days is kept on this phone. Quiltday Plus shows all of it.`;

export const PAID_FEATURE_DESCRIPTIONS: Record<PaidFeature, Description> = {
  forecast: { title: 'Evening forecast', detail: 'Whether to keep tomorrow light, from your own patterns.' },
  pacing: { title: 'Pacing warnings', detail: 'A gentle word on days when you may be overdoing it.' },
  allPatterns: {
    title: 'All your patterns',
    detail: `Every one found, beyond the top ${FREE_PATTERN_COUNT}.`,
  },
  fullHistory: { title: 'Full history', detail: `Charts and lists beyond the last ${FREE_DAY_COUNT} days.` },
  cycleOverlay: { title: 'Cycle overlay', detail: 'Period days shaded on your charts.' },
  appointment: { title: 'Appointment mode', detail: 'Drafted questions, large numbers and visit notes.' },
  pdf: { title: 'One-page PDF', detail: 'A summary for your clinician, made on your phone.' },
  brief: { title: 'AI visit brief', detail: 'One a month, readable in under a minute.' },
  experiments: { title: 'Experiments', detail: 'Drop one thing for two weeks and compare.' },
};

/** The subscription's summary in Settings. */
export function describeSubscription(subscription: StoredSubscription | null, now: Instant): string {
  if (subscription === null) return `Without Plus, charts and lists show the last ${FREE_DAY_COUNT} days.`;
  const endDate = formatDay(toWallClock(subscription.proExpires).date, 'dayMonthYear');
  return isPlusActive(subscription, now)
    ? `Active until ${endDate}. It renews then, unless you have cancelled.`
    : `Plus ended on ${endDate}. Everything you logged is kept.`;
}
