import type { Day } from '../calendar/day';
import type { TimeOfDay } from '../calendar/wallClock';

const FORMAT_OPTIONS = {
  /** Thursday 7 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 7 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 7 January 2027 */
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 7 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Thursday */
  weekday: { weekday: 'long' },
  /** Thu */
  shortWeekday: { weekday: 'short' },
  /** T */
  narrowWeekday: { weekday: 'narrow' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan 2027 */
  shortMonthYear: { month: 'short', year: 'numeric' },
  /** 20:00 */
  time: { timeStyle: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

const formatters = new Map<FormatName, Intl.DateTimeFormat>();

// An Intl formatter captures its time zone when constructed. Formatting zone-free values as UTC keeps
// the cached formatters correct after the device changes zone.
function getFormatter(name: FormatName): Intl.DateTimeFormat {
  const formatter =
    formatters.get(name) ?? new Intl.DateTimeFormat(undefined, { ...FORMAT_OPTIONS[name], timeZone: 'UTC' });
  formatters.set(name, formatter);
  return formatter;
}

/** Formats `day` in the device's locale. */
export function formatDay(day: Day, format: Exclude<FormatName, 'time'>): string {
  return getFormatter(format).format(new Date(day));
}

/** Formats `time` in the device's locale. */
export function formatTime(time: TimeOfDay): string {
  return getFormatter('time').format(new Date(`2000-01-01T${time}:00Z`));
}

/** "7 January", with the year appended when it differs from the year of `today`. */
export function formatPastDay(day: Day, today: Day): string {
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
}
