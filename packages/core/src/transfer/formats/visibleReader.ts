import type { EntryKey } from '../../calendar/diaryTime';
import { MAX_RATING } from '../../diary/ratings';
import { PERIOD_TAG } from '../../diary/tags';
import { getCellText, readCell, type CellFormat } from '../csv/csvCell';
import { findColumn, listColumns, toNameKey, type CsvColumn, type CsvRow } from '../csv/csvTable';
import type { DatedRow } from '../csv/dateColumn';
import { createNumberFormat, createRatingFormat, SIGNAL_FORMATS } from '../csv/numberFormats';
import { readNote } from '../csv/textFormats';
import type { FormatReader } from '../importFile';
import { isDefaultTracker } from '../trackerChoices';
import { readTrackerRows, type ContentBuilder } from './trackerRows';

interface VisibleColumns {
  name: CsvColumn;
  category: CsvColumn | undefined;
  value: CsvColumn;
}

interface TagRule {
  tag: string;
  format: CellFormat<number>;
  threshold: number;
}

const SYMPTOM_FORMAT = createRatingFormat(0, 3);

const TAG_RULES = new Map<string, TagRule>([
  ['period', { tag: PERIOD_TAG, format: createNumberFormat(0, 1), threshold: 1 }],
  ['physicallyactive', { tag: 'activity', format: createNumberFormat(0, 3), threshold: 2 }],
  ['emotionallystressful', { tag: 'stress', format: createNumberFormat(0, 3), threshold: 2 }],
]);

// Visible's HRV appears to be a score rather than milliseconds, so it cannot join an HRV baseline.
const OMITTED_NAME_KEYS = [
  'hrv',
  'hrvariability',
  'stabilityscore',
  'mentallydemanding',
  'sociallydemanding',
  'crash',
];
const OMITTED_CATEGORY_PATTERN = /^(measurement|medication|experience)/i;
const FUNCAP_CATEGORY_PATTERN = /^funcap/i;

function readSymptomRow(
  row: DatedRow,
  key: EntryKey,
  columns: VisibleColumns,
  builder: ContentBuilder,
): void {
  const name = getCellText(row, columns.name);
  const valueText = getCellText(row, columns.value);
  // An unknown tracker may use another scale, so only a tracker that is imported by default is validated.
  const isSymptom = isDefaultTracker(name) || valueText === '' || SYMPTOM_FORMAT.parse(valueText) !== null;
  if (isSymptom) builder.addTrackerRating(key, name, readCell(row, columns.value, SYMPTOM_FORMAT));
  else builder.addOmittedName(name);
}

function readVisibleRow(row: DatedRow, columns: VisibleColumns, builder: ContentBuilder): void {
  const key: EntryKey = { date: row.date, slot: 'evening' };
  const name = getCellText(row, columns.name);
  const nameKey = toNameKey(name);
  const category = getCellText(row, columns.category);
  const tagRule = TAG_RULES.get(nameKey);

  if (FUNCAP_CATEGORY_PATTERN.test(category)) {
    builder.addOmittedName('FUNCAP questionnaire');
  } else if (tagRule) {
    const level = readCell(row, columns.value, tagRule.format) ?? 0;
    builder.addValue(key, name, 'tags', level >= tagRule.threshold ? [tagRule.tag] : null);
  } else if (nameKey === 'sleep') {
    // Visible rates sleep like a symptom: higher is worse.
    const severity = readCell(row, columns.value, SYMPTOM_FORMAT);
    builder.addValue(key, name, 'sleepQuality', severity === null ? null : MAX_RATING - severity);
  } else if (nameKey === 'restinghr') {
    builder.addValue(key, name, 'restingHr', readCell(row, columns.value, SIGNAL_FORMATS.restingHr));
  } else if (nameKey === 'note') {
    builder.addValue(key, name, 'note', readNote(row, columns.value)?.trim());
  } else if (OMITTED_NAME_KEYS.includes(nameKey) || OMITTED_CATEGORY_PATTERN.test(category)) {
    builder.addOmittedName(name);
  } else {
    readSymptomRow(row, key, columns, builder);
  }
}

/** Null unless `header` is that of a Visible export. */
export function createVisibleReader(header: CsvRow): FormatReader | null {
  const columns = listColumns(header);
  const dateColumn = findColumn(columns, 'observation_date');
  const name = findColumn(columns, 'tracker_name');
  const category = findColumn(columns, 'tracker_category');
  const value = findColumn(columns, 'observation_value');
  if (!dateColumn || !name || !value) return null;

  const visibleColumns = { name, category, value };
  return {
    format: 'visible',
    dateColumn,
    readRows: (rows) => readTrackerRows(rows, (row, builder) => readVisibleRow(row, visibleColumns, builder)),
  };
}
