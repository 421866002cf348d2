import { addDays, daySchema, type Day } from '../../calendar/day';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const MAX_DATE_TEXT_LENGTH = 60;
const MIN_DATE: Day = '1900-01-01';

/** Day 0 of the serial numbers that a spreadsheet writes for a date cell with no date format. */
const SPREADSHEET_EPOCH: Day = '1899-12-30';

/** POSIX strptime's rule: 69 to 99 are in the 1900s, and 00 to 68 in the 2000s. */
const TWO_DIGIT_YEAR_PIVOT = 69;

const TIME_SUFFIX_PATTERN =
  /(t|,? (at )?)\d{1,2}:\d\d(:\d\d([.,]\d+)?)? ?([ap]m)? ?(z|utc|gmt)?([+-]\d\d(:?\d\d)?)?$/;
const WEEKDAY_PATTERN = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b( of\b)?/;

/** The words and numbers of a date, without its weekday, ordinal suffix and time. */
export function splitDateText(text: string): string[] {
  if (text.length > MAX_DATE_TEXT_LENGTH) return [];
  return text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .split(/[ ,./()'–-]+/)
    .filter((token) => token !== '');
}

function parseMonthName(token: string): string | null {
  const index = MONTH_NAMES.findIndex((name) => token.length >= 3 && name.startsWith(token));
  return index === -1 ? null : String(index + 1);
}

function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return Number(year) < TWO_DIGIT_YEAR_PIVOT ? `20${year}` : `19${year}`;
}

function validateDay(text: string): Day | null {
  return daySchema.safeParse(text).success && text >= MIN_DATE ? text : null;
}

function buildDay(year: string, month: string, dayOfMonth: string): Day | null {
  const monthNumber = parseMonthName(month) ?? month;
  return validateDay(`${expandYear(year)}-${monthNumber.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`);
}

function parseDateNumber(digits: string): Day | null {
  if (/^\d{8}$/.test(digits)) return buildDay(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
  // Serial numbers 30000 to 59999 cover 1982 to 2064.
  return /^[3-5]\d{4}$/.test(digits) ? addDays(SPREADSHEET_EPOCH, Number(digits)) : null;
}

/** Parses common spellings of a date. `order` applies only to numeric dates that end with the year. */
export function parseDateText(text: string, order: DateOrder): Day | null {
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return validateDay(text);

  const tokens = splitDateText(text);
  const [first = '', second = '', third = ''] = tokens;
  if (tokens.length === 1) return parseDateNumber(first);
  if (tokens.length !== 3) return null;
  if (/^\d{4}$/.test(first)) return buildDay(first, second, third);

  const isMonthFirst =
    parseMonthName(first) !== null || (order === 'monthFirst' && parseMonthName(second) === null);
  return isMonthFirst ? buildDay(third, first, second) : buildDay(third, second, first);
}
