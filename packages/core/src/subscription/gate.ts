import { getRangeEndingOn, type Day, type DayRange } from '../calendar/day';
import type { Instant } from '../calendar/wallClock';
import type { StoredSubscription } from './storedSubscription';

export const FREE_DAY_COUNT = 30;
export const FREE_PATTERN_COUNT = 2;

export type Tier = 'free' | 'plus';

/** Everything that needs Plus, in the paywall's order. Whatever is not listed here is free. */
export const PAID_FEATURES = [
  'forecast',
  'pacing',
  'allPatterns',
  'fullHistory',
  'cycleOverlay',
  'appointment',
  'pdf',
  'brief',
  'experiments',
] as const;
export type PaidFeature = (typeof PAID_FEATURES)[number];

const FEATURES_BY_TIER: Record<Tier, readonly PaidFeature[]> = { free: [], plus: PAID_FEATURES };

/** `instant` may be in the future, such as the delivery time of a paid notice. */
export function isPlusActive(subscription: StoredSubscription | null, instant: Instant): boolean {
  return subscription !== null && instant < subscription.proExpires;
}

export function getTier(subscription: StoredSubscription | null, instant: Instant): Tier {
  return isPlusActive(subscription, instant) ? 'plus' : 'free';
}

export function canUseFeature(tier: Tier, feature: PaidFeature): boolean {
  return FEATURES_BY_TIER[tier].includes(feature);
}

function getFirstFreeDay(today: Day): Day {
  return getRangeEndingOn(today, FREE_DAY_COUNT).start;
}

/** Whether charts and lists hide `date`. Calculations use every date. */
export function isDayLocked(tier: Tier, date: Day, today: Day): boolean {
  return !canUseFeature(tier, 'fullHistory') && date < getFirstFreeDay(today);
}

/** The part of `range` that charts and lists may show. Null when all of it is locked. */
export function getVisibleRange(tier: Tier, range: DayRange, today: Day): DayRange | null {
  if (isDayLocked(tier, range.end, today)) return null;
  return isDayLocked(tier, range.start, today) ? { start: getFirstFreeDay(today), end: range.end } : range;
}

export interface GatedList<Item> {
  visibleItems: Item[];
  lockedCount: number;
}

/** Hides the items whose date, as given by `getDate`, is locked. */
export function gateDatedItems<Item>(
  tier: Tier,
  items: readonly Item[],
  getDate: (item: Item) => Day,
  today: Day,
): GatedList<Item> {
  const visibleItems = items.filter((item) => !isDayLocked(tier, getDate(item), today));
  return { visibleItems, lockedCount: items.length - visibleItems.length };
}

/** `rankedPatterns` must be sorted strongest first. */
export function gatePatterns<Pattern>(tier: Tier, rankedPatterns: readonly Pattern[]): GatedList<Pattern> {
  const visibleCount = canUseFeature(tier, 'allPatterns') ? rankedPatterns.length : FREE_PATTERN_COUNT;
  const visibleItems = rankedPatterns.slice(0, visibleCount);
  return { visibleItems, lockedCount: rankedPatterns.length - visibleItems.length };
}
