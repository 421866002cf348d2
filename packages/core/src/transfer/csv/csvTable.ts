import Papa from 'papaparse';
import { formatNumber } from '../../text/formatNumber';
import { RefusalError } from '../refusal';

const MAX_ROW_COUNT = 500_000;
const MAX_COLUMN_COUNT = 200;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 32_768;

export interface CsvRow {
  /** 1-based and counting empty rows, as a spreadsheet numbers them. */
  rowNumber: number;
  cells: string[];
}

export interface CsvHeader extends CsvRow {
  delimiter: string;
}

export interface CsvColumn {
  index: number;
  /** The heading as written in the file. */
  name: string;
}

/** Reduces `text` to lower-case letters and digits, so "Sleep_Quality " equals "sleep quality". */
export function toNameKey(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

export function listColumns(header: CsvRow): CsvColumn[] {
  return header.cells.map((cell, index) => ({ index, name: cell.trim() }));
}

export function findColumn(columns: readonly CsvColumn[], name: string): CsvColumn | undefined {
  return columns.find((column) => toNameKey(column.name) === toNameKey(name));
}

/** Papa accepts one kind of line ending in a file. Line breaks inside quotes are content and are kept. */
export function normalizeLineEndings(text: string): string {
  return text.replace(/"[^"]*"|\r\n?/g, (match) => (match.startsWith('"') ? match : '\n'));
}

/**
 * The first rows of `text`, split by each supported delimiter. Papa's own delimiter detection compares
 * field counts between rows, which fails with a title row or decimal commas.
 */
export function listHeaderCandidates(text: string): CsvHeader[] {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  return DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(prefix, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return data.map((cells, index) => ({ rowNumber: index + 1, cells, delimiter }));
  });
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

function isRepeatedHeader(cells: readonly string[], header: CsvHeader): boolean {
  return header.cells.every((heading, index) => cells[index]?.trim() === heading.trim());
}

/** The non-empty rows below `header`. */
export function readCsvRows(text: string, header: CsvHeader): CsvRow[] {
  if (header.cells.filter((heading) => !isBlank(heading)).length > MAX_COLUMN_COUNT) {
    throw new RefusalError(
      `This file has more than ${MAX_COLUMN_COUNT} columns. Remove those you do not need.`,
    );
  }
  const rows: CsvRow[] = [];
  let rowNumber = 0;

  // Papa rejects a space after a closing quote only at the very end of the input.
  Papa.parse<string[]>(text.trimEnd(), {
    delimiter: header.delimiter,
    newline: '\n',
    // Fast mode splits the whole input into lines before the row limit can apply.
    fastMode: false,
    step: ({ data: cells, errors }) => {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new RefusalError(
          `Row ${rowNumber} has an unmatched quotation mark. The file may have been cut short, so save it again and retry.`,
        );
      }
      if (rowNumber <= header.rowNumber || cells.every(isBlank) || isRepeatedHeader(cells, header)) return;
      if (!cells.slice(header.cells.length).every(isBlank)) {
        throw new RefusalError(
          `Row ${rowNumber} has more values than there are column headings. Give every column a heading, and put quotation marks around text that holds a comma.`,
        );
      }
      if (rows.length === MAX_ROW_COUNT) {
        throw new RefusalError(
          `This file has more than ${formatNumber(MAX_ROW_COUNT)} rows. Split it and import one part at a time.`,
        );
      }
      rows.push({ rowNumber, cells });
    },
  });
  return rows;
}
