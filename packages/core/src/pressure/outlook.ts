import { addDays, getRangeStartingOn, isInRange, MS_PER_DAY, type Day, type DayRange } from '../calendar/day';
import { MS_PER_HOUR, MS_PER_MINUTE, toWallClock, type Instant } from '../calendar/wallClock';
import { formatDay } from '../text/formatDate';
import { formatCount, formatNumber } from '../text/formatNumber';
import { OUTLOOK_DAY_COUNT, SMALL_SWING_HPA, type PressureDay } from './pressureDay';
import { toLocationKey, type SavedLocation } from './savedLocation';

const STALE_AGE_MS = MS_PER_DAY;

export interface ReadyOutlook {
  kind: 'ready';
  location: SavedLocation;
  /** The calendar date, which differs from the diary date before 04:00. */
  today: Day;
  /** One to five days, none before `today`, oldest first. */
  days: PressureDay[];
  roughestDay: PressureDay;
  /** Negative when the clock was set back after the fetch. */
  ageMs: number;
  isStale: boolean;
}

export type PressureOutlook =
  { kind: 'noLocation' } | { kind: 'noForecast'; location: SavedLocation } | ReadyOutlook;

export function getOutlookRange(today: Day): DayRange {
  return getRangeStartingOn(today, OUTLOOK_DAY_COUNT);
}

/** `storedDays` must be sorted oldest first. Past days and other locations' forecasts are ignored. */
export function buildOutlook(
  storedDays: readonly PressureDay[],
  location: SavedLocation,
  now: Instant,
): PressureOutlook {
  const today = toWallClock(now).date;
  const range = getOutlookRange(today);
  const locationKey = toLocationKey(location);
  const days = storedDays.filter(
    (day) => day.forecastLocationKey === locationKey && isInRange(day.date, range),
  );
  const fetchedAt = days[0]?.fetchedAt ?? null;
  if (fetchedAt === null) return { kind: 'noForecast', location };

  const roughestDay = days.reduce((roughest, day) => (day.swingHpa > roughest.swingHpa ? day : roughest));
  const ageMs = now - fetchedAt;
  return { kind: 'ready', location, today, days, roughestDay, ageMs, isStale: ageMs > STALE_AGE_MS };
}

function formatUpcomingDay(date: Day, today: Day): string {
  if (date === today) return 'Today';
  return date === addDays(today, 1) ? 'Tomorrow' : formatDay(date, 'weekday');
}

/** "Saturday looks roughest: a swing of 12 hPa." */
export function describeRoughestDay({ roughestDay, today }: ReadyOutlook): string {
  const dayName = formatUpcomingDay(roughestDay.date, today);
  const qualifier = roughestDay.swingHpa < SMALL_SWING_HPA ? ', a small change' : '';
  return `${dayName} looks roughest: a swing of ${formatNumber(roughestDay.swingHpa)} hPa${qualifier}.`;
}

/** The accessibility label of one day: "Saturday, a swing of 12 hPa, the roughest day". */
export function describeOutlookDay({ roughestDay, today }: ReadyOutlook, day: PressureDay): string {
  const suffix = day.date === roughestDay.date ? ', the roughest day' : '';
  return `${formatUpcomingDay(day.date, today)}, a swing of ${formatNumber(day.swingHpa)} hPa${suffix}`;
}

/** "Updated 3 hours ago". */
export function describeOutlookAge({ ageMs }: ReadyOutlook): string {
  if (ageMs < MS_PER_MINUTE) return 'Updated just now';
  if (ageMs < MS_PER_HOUR) return `Updated ${formatCount(Math.floor(ageMs / MS_PER_MINUTE), 'minute')} ago`;
  if (ageMs < MS_PER_DAY) return `Updated ${formatCount(Math.floor(ageMs / MS_PER_HOUR), 'hour')} ago`;
  return `Updated ${formatCount(Math.floor(ageMs / MS_PER_DAY), 'day')} ago`;
}
