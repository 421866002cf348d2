import { getEntryKey, type EntryKey, type LogTimes } from '../../calendar/diaryTime';
import { timeOfDaySchema, type TimeOfDay } from '../../calendar/wallClock';
import { createCellError, getCellText, hasCellValue } from './csvCell';
import { toNameKey, type CsvColumn } from './csvTable';
import type { DatedRow } from './dateColumn';

// "pre", "mid" and "all day" are Bearable's names.
const MORNING_KEYS = ['morning', 'am', 'pre'];
const EVENING_KEYS = ['evening', 'pm', 'afternoon', 'night', 'bedtime', 'midday', 'mid', 'allday'];

const CLOCK_TIME_PATTERN = /^(\d{1,2})(?:[:.](\d\d)(?::\d\d)?)?\s?(?:([ap])\.?m\.?)?$/;

function parseClockTime(text: string): TimeOfDay | null {
  const [, hourText, minuteText, meridiem] = CLOCK_TIME_PATTERN.exec(text.toLowerCase()) ?? [];
  if (minuteText === undefined && meridiem === undefined) return null;
  const hourOffset = meridiem === 'p' ? 12 : 0;
  const hour = meridiem === undefined ? Number(hourText) : (Number(hourText) % 12) + hourOffset;
  return timeOfDaySchema.safeParse(`${String(hour).padStart(2, '0')}:${minuteText ?? '00'}`).data ?? null;
}

/** The Entry that `row` belongs to. No value means evening, and a clock time is treated like a tap. */
export function readEntryKey(row: DatedRow, column: CsvColumn | undefined, logTimes: LogTimes): EntryKey {
  const { date } = row;
  if (!column || !hasCellValue(row, column)) return { date, slot: 'evening' };

  const text = getCellText(row, column);
  const nameKey = toNameKey(text);
  if (MORNING_KEYS.includes(nameKey)) return { date, slot: 'morning' };
  if (EVENING_KEYS.includes(nameKey)) return { date, slot: 'evening' };

  const time = parseClockTime(text);
  if (time === null) throw createCellError(row, column, 'morning, evening or a time such as 08:30');
  return getEntryKey({ date, time }, logTimes);
}
