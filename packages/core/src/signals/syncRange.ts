import { countDays, getRangeEndingOn, type Day, type DayRange } from '../calendar/day';
import { PATTERN_DAY_COUNT } from '../insights/patterns/pattern';

/** Reread on every sync, because wearables upload late and access can be widened to another signal. */
const MIN_SYNC_DAY_COUNT = 30;

/** Enough to fill the range of the pattern search. */
const MAX_SYNC_DAY_COUNT = PATTERN_DAY_COUNT;

/** The dates to read from the health store. It includes `lastStoredDate`, whose steps may be unfinished. */
export function getSyncRange(lastStoredDate: Day | null, today: Day): DayRange {
  if (lastStoredDate === null) return getRangeEndingOn(today, MAX_SYNC_DAY_COUNT);
  const dayCount = Math.max(countDays({ start: lastStoredDate, end: today }), MIN_SYNC_DAY_COUNT);
  return getRangeEndingOn(today, Math.min(dayCount, MAX_SYNC_DAY_COUNT));
}
