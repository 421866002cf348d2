import type { Day, DayRange } from '../calendar/day';
import { formatDay } from '../text/formatDate';

/** The smallest range that contains `dates`. Null when `dates` is empty. */
export function getDateSpan(dates: readonly Day[]): DayRange | null {
  const sortedDates = [...dates].sort();
  const start = sortedDates[0];
  const end = sortedDates[sortedDates.length - 1];
  return start === undefined || end === undefined ? null : { start, end };
}

/** "on 3 March 2026", or "from 3 March 2026 to 7 January 2027". */
export function describeDateSpan({ start, end }: DayRange): string {
  const startText = formatDay(start, 'dayMonthYear');
  return start === end ? `on ${startText}` : `from ${startText} to ${formatDay(end, 'dayMonthYear')}`;
}
