import type { EntryKey, LogTimes } from '../../calendar/diaryTime';
import { MAX_TAG_LENGTH, normalizeTag } from '../../diary/tags';
import type { SignalField } from '../../signals/bodySignal';
import { getCellText, readCell } from '../csv/csvCell';
import { findColumn, listColumns, toNameKey, type CsvColumn, type CsvRow } from '../csv/csvTable';
import type { DatedRow } from '../csv/dateColumn';
import { createRatingFormat, SIGNAL_FORMATS, SLEEP_HOURS_FORMAT } from '../csv/numberFormats';
import { readEntryKey } from '../csv/slotColumn';
import { readNote } from '../csv/textFormats';
import type { FormatReader } from '../importFile';
import { readTrackerRows, type ContentBuilder } from './trackerRows';

interface BearableColumns {
  time: CsvColumn | undefined;
  category: CsvColumn;
  amount: CsvColumn;
  detail: CsvColumn;
  notes: CsvColumn | undefined;
}

const SYMPTOM_FORMAT = createRatingFormat(0, 4);
const SLEEP_QUALITY_FORMAT = createRatingFormat(1, 5);

const FACTOR_CATEGORY_KEYS = ['factors', 'lifestyle', 'active', 'work', 'social'];
const ABSENT_FACTOR_PATTERN = /[-–] none$/;

const SIGNAL_FIELDS_BY_KEY = new Map<string, SignalField>([
  ['stepcount', 'steps'],
  ['restingheartrate', 'restingHr'],
  ['heartratevariability', 'hrvMs'],
]);

/** Removes the severity or unit: "Leg (left) pain (Moderate)" becomes "Leg (left) pain". */
function removeLastBracket(detail: string): string {
  return detail.replace(/\([^()]*\)$/, '').trim();
}

/** Truncates to MAX_TAG_LENGTH without splitting a surrogate pair. */
function truncateTag(tag: string): string {
  return tag
    .slice(0, MAX_TAG_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

function parseFactors(detail: string): string[] {
  const factors = detail.split('|').map(normalizeTag);
  return factors.filter((factor) => factor !== '' && !ABSENT_FACTOR_PATTERN.test(factor)).map(truncateTag);
}

function readMeasurementRow(
  row: DatedRow,
  key: EntryKey,
  columns: BearableColumns,
  builder: ContentBuilder,
): void {
  const name = removeLastBracket(getCellText(row, columns.detail));
  const field = SIGNAL_FIELDS_BY_KEY.get(toNameKey(name));
  // The user cannot correct a synced value, so an invalid one is omitted instead of refusing the file.
  const value = field ? SIGNAL_FORMATS[field].parse(getCellText(row, columns.amount)) : null;
  if (field && value !== null) builder.addValue(key, name, field, value);
  else builder.addOmittedName(field ? `${name} (unreadable values)` : name);
}

function readBearableRow(
  row: DatedRow,
  columns: BearableColumns,
  logTimes: LogTimes,
  builder: ContentBuilder,
): void {
  const key = readEntryKey(row, columns.time, logTimes);
  // Sleep and body signals belong to the calendar date, even when their time is before 04:00.
  const calendarKey: EntryKey = { date: row.date, slot: key.slot };
  const category = getCellText(row, columns.category);
  const categoryKey = toNameKey(category);
  const detail = getCellText(row, columns.detail);

  if (categoryKey === 'symptom') {
    builder.addTrackerRating(key, removeLastBracket(detail), readCell(row, columns.amount, SYMPTOM_FORMAT));
  } else if (categoryKey === 'sleepquality') {
    builder.addValue(
      calendarKey,
      category,
      'sleepQuality',
      readCell(row, columns.amount, SLEEP_QUALITY_FORMAT),
    );
  } else if (categoryKey === 'sleep') {
    builder.addValue(calendarKey, category, 'sleepHours', readCell(row, columns.amount, SLEEP_HOURS_FORMAT));
  } else if (FACTOR_CATEGORY_KEYS.includes(categoryKey)) {
    builder.addValue(key, category, 'tags', parseFactors(detail));
  } else if (categoryKey === 'healthmeasurements') {
    readMeasurementRow(row, calendarKey, columns, builder);
  } else {
    builder.addOmittedName(category);
  }
  builder.addValue(key, 'Notes', 'note', readNote(row, columns.notes)?.trim());
}

/** Null unless `header` is that of a Bearable export. */
export function createBearableReader(header: CsvRow): FormatReader | null {
  const columns = listColumns(header);
  const dateColumn = findColumn(columns, 'date formatted') ?? findColumn(columns, 'date');
  const category = findColumn(columns, 'category');
  const amount = findColumn(columns, 'rating/amount');
  const detail = findColumn(columns, 'detail');
  if (!dateColumn || !category || !amount || !detail) return null;

  const time = findColumn(columns, 'time of day');
  const notes = findColumn(columns, 'notes');
  const bearableColumns = { time, category, amount, detail, notes };
  return {
    format: 'bearable',
    dateColumn,
    readRows: (rows, { logTimes }) =>
      readTrackerRows(rows, (row, builder) => readBearableRow(row, bearableColumns, logTimes, builder)),
  };
}
