import { RefusalError } from '../refusal';
import type { CsvColumn, CsvRow } from './csvTable';

const MAX_QUOTED_LENGTH = 40;
const MISSING_VALUE_PATTERN = /^(|[-–—?]|--|#?n\/?a|nan|null)$/i;

export interface CellFormat<Value> {
  /** Receives trimmed text. Returns null when it is invalid. */
  parse: (text: string) => Value | null;
  /** Completes the user-facing sentence "... is not". */
  expected: string;
}

export function getCellText(row: CsvRow, column: CsvColumn | undefined): string {
  return column ? (row.cells[column.index] ?? '').trim() : '';
}

/** Whether the cell holds more than a placeholder such as "-" or "n/a". */
export function hasCellValue(row: CsvRow, column: CsvColumn | undefined): boolean {
  return !MISSING_VALUE_PATTERN.test(getCellText(row, column));
}

export function quoteText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}

export function createCellError(row: CsvRow, column: CsvColumn, expected: string): RefusalError {
  const text = getCellText(row, column);
  const problem =
    text === '' ? `the cell is empty. It needs ${expected}` : `${quoteText(text)} is not ${expected}`;
  return new RefusalError(`Row ${row.rowNumber}, column ${quoteText(column.name)}: ${problem}.`);
}

/** Throws a RefusalError for an invalid value. */
export function parseCell<Value>(row: CsvRow, column: CsvColumn, format: CellFormat<Value>): Value {
  const value = format.parse(getCellText(row, column));
  if (value === null) throw createCellError(row, column, format.expected);
  return value;
}

/** Like `parseCell`, but null when the column is absent or the cell has no value. */
export function readCell<Value>(
  row: CsvRow,
  column: CsvColumn | undefined,
  format: CellFormat<Value>,
): Value | null {
  if (!column || !hasCellValue(row, column)) return null;
  return parseCell(row, column, format);
}
