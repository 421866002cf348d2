import type { LogTimes } from '../../calendar/diaryTime';
import { groupByKey } from '../../collections/groupByKey';
import { MAX_RATING, RATING_FIELDS } from '../../diary/ratings';
import { dropMissing } from '../../statistics/descriptive';
import { getCellText, parseCell, quoteText, readCell, type CellFormat } from '../csv/csvCell';
import { listColumns, type CsvRow } from '../csv/csvTable';
import type { DatedRow } from '../csv/dateColumn';
import {
  createRatingFormat,
  PRESSURE_SWING_FORMAT,
  SIGNAL_FORMATS,
  SLEEP_HOURS_FORMAT,
} from '../csv/numberFormats';
import { readEntryKey } from '../csv/slotColumn';
import {
  BOOLEAN_FORMAT,
  EXPORTED_TAGS_FORMAT,
  HRV_METHOD_FORMAT,
  readNote,
  REGIONS_FORMAT,
  SYMPTOMS_FORMAT,
  TYPED_TAGS_FORMAT,
} from '../csv/textFormats';
import type { FormatReader, Observation, ObservedValues } from '../importFile';
import { RefusalError } from '../refusal';
import {
  assertDistinctFields,
  DIARY_HEADINGS,
  isRepeatableColumn,
  matchDiaryColumns,
  type DiaryColumn,
  type DiaryField,
} from './diaryColumns';
import { FIELD_LABELS } from './fieldLabels';
import { resolveSleepColumn } from './sleepColumn';

type ValueField = keyof ObservedValues;
type ValueColumn = DiaryColumn<ValueField>;
type CellValue = ObservedValues[ValueField];
type CellReader = (row: CsvRow) => CellValue;

const RATING_COLUMN_FIELDS: readonly string[] = [...RATING_FIELDS, 'sleep'];

const FIXED_FORMATS = {
  ...SIGNAL_FORMATS,
  sleepHours: SLEEP_HOURS_FORMAT,
  regions: REGIONS_FORMAT,
  badDay: BOOLEAN_FORMAT,
  filled: SYMPTOMS_FORMAT,
  tooUnwell: BOOLEAN_FORMAT,
  hrvMethod: HRV_METHOD_FORMAT,
  swingHpa: PRESSURE_SWING_FORMAT,
};

export function isRatingColumn(column: DiaryColumn): boolean {
  return RATING_COLUMN_FIELDS.includes(column.field);
}

function isValueColumn(column: DiaryColumn<DiaryField>): column is ValueColumn {
  return column.field !== 'date' && column.field !== 'slot';
}

/** Text under Export's exact header is kept verbatim. Typed text is trimmed and its lists are lenient. */
function createCellReader(column: ValueColumn, isExport: boolean): CellReader {
  const bindFormat =
    (format: CellFormat<CellValue>): CellReader =>
    (row) =>
      readCell(row, column, format);
  switch (column.field) {
    case 'pain':
    case 'fatigue':
    case 'fog':
    case 'sleepQuality':
      return bindFormat(createRatingFormat(0, column.scaleMaximum));
    case 'tags':
      return isExport ? (row) => parseCell(row, column, EXPORTED_TAGS_FORMAT) : bindFormat(TYPED_TAGS_FORMAT);
    case 'note':
      return (row) => (isExport ? readNote(row, column) : readNote(row, column)?.trim());
    default:
      return bindFormat(FIXED_FORMATS[column.field]);
  }
}

/** Two rows with the same date and time but different numbers usually mean a mistyped date. */
function assertNoConflictingRows(
  rows: readonly DatedRow[],
  columns: readonly DiaryColumn<DiaryField>[],
): void {
  const keyColumns = columns.filter((column) => !isValueColumn(column));
  const rowsByKey = groupByKey(rows, (row) =>
    keyColumns.map((column) => getCellText(row, column).toLowerCase()).join('\n'),
  );

  const duplicateGroups = [...rowsByKey.values()].filter((group) => group.length > 1);
  for (const column of columns.filter(isValueColumn)) {
    const readValue = createCellReader(column, false);
    for (const group of duplicateGroups) {
      const [first, ...others] = group.filter((row) => typeof readValue(row) === 'number');
      const conflicting = first && others.find((row) => readValue(row) !== readValue(first));
      if (!conflicting) continue;
      throw new RefusalError(
        `Row ${first.rowNumber} and row ${conflicting.rowNumber} have the same date (${first.date}) but differ in column ${quoteText(column.name)}. Correct the date, or mark one morning and one evening in a column headed “slot”.`,
      );
    }
  }
}

function readObservations(
  rows: readonly DatedRow[],
  columns: readonly DiaryColumn<DiaryField>[],
  logTimes: LogTimes,
  isExport: boolean,
): Observation[] {
  const slotColumn = columns.find(({ field }) => field === 'slot');
  const cellReaders = columns
    .filter(isValueColumn)
    .map((column) => ({ column, readValue: createCellReader(column, isExport) }));

  const observations: Observation[] = [];
  for (const row of rows) {
    const { date, slot } = readEntryKey(row, slotColumn, logTimes);
    const values: Record<string, CellValue> = {};
    for (const { column, readValue } of cellReaders) {
      const value = readValue(row) ?? null;
      if (value === null) continue;
      if (column.slot === null && !isRepeatableColumn(column)) values[column.field] = value;
      else observations.push({ date, slot: column.slot ?? slot, values: { [column.field]: value } });
    }
    observations.push({ date, slot, values });
  }
  return observations;
}

function describeConversion(rows: readonly CsvRow[], ratingColumn: DiaryColumn): string | null {
  const subject = `Ratings in ${quoteText(ratingColumn.name)}`;
  if (ratingColumn.scaleMaximum !== MAX_RATING) return `${subject} are converted to a scale of 0 to 10.`;
  const hasFraction = rows.some((row) => /[.,]0*[1-9]/.test(getCellText(row, ratingColumn)));
  return hasFraction ? `${subject} are rounded to whole numbers.` : null;
}

/** Null unless `header` has a date and a rating. */
export function createDiaryReader(header: CsvRow): FormatReader | null {
  const columns = listColumns(header);
  const diaryColumns = matchDiaryColumns(columns);
  const dateColumn = diaryColumns.find(({ field }) => field === 'date');
  if (!dateColumn || !diaryColumns.some(isRatingColumn)) return null;

  const isExport = Object.values(DIARY_HEADINGS).every((heading, index) => header.cells[index] === heading);
  const matchedIndexes = new Set(diaryColumns.map(({ index }) => index));
  const unmatchedColumns = columns.filter(({ index, name }) => name !== '' && !matchedIndexes.has(index));

  return {
    format: isExport ? 'quiltday' : 'spreadsheet',
    dateColumn,
    readRows: (rows, { logTimes, sleepField }) => {
      const resolved = resolveSleepColumn(diaryColumns, rows, sleepField);
      if (resolved.kind === 'question') return resolved;
      assertDistinctFields(resolved.columns);
      const observations = readObservations(rows, resolved.columns, logTimes, isExport);
      assertNoConflictingRows(rows, resolved.columns);
      return {
        kind: 'content',
        observations,
        trackerRatings: [],
        mappings: resolved.columns
          .filter(isValueColumn)
          .map(({ name, field }) => ({ source: name, target: FIELD_LABELS[field] })),
        omittedNames: unmatchedColumns.map(({ name }) => name),
        notices: dropMissing(
          resolved.columns.filter(isRatingColumn).map((column) => describeConversion(rows, column)),
        ),
      };
    },
  };
}
