import type { Day } from '../../calendar/day';
import { formatDay } from '../../text/formatDate';
import type { ImportQuestion } from '../importFile';
import { RefusalError } from '../refusal';
import { createCellError, getCellText, quoteText } from './csvCell';
import type { CsvColumn, CsvRow } from './csvTable';
import { parseDateText, splitDateText, type DateOrder } from './dateText';

const EXPECTED_DATE = 'a date with a day, month and year, such as 2026-11-23';

export interface DatedRow extends CsvRow {
  date: Day;
}

/** One distinct date text, the first row that holds it, and its value under each order. */
interface DateCandidate extends Record<DateOrder, Day | null> {
  text: string;
  rowNumber: number;
}

function parseDistinctDates(rows: readonly CsvRow[], column: CsvColumn): Map<string, DateCandidate> {
  const candidates = new Map<string, DateCandidate>();
  for (const row of rows) {
    const text = getCellText(row, column);
    if (candidates.has(text)) continue;
    const dayFirst = parseDateText(text, 'dayFirst');
    const monthFirst = parseDateText(text, 'monthFirst');
    if (dayFirst === null && monthFirst === null) throw createCellError(row, column, EXPECTED_DATE);
    candidates.set(text, { text, rowNumber: row.rowNumber, dayFirst, monthFirst });
  }
  return candidates;
}

/** "26-11-02" is read with the year last. If that number varies the most, it is more likely the day. */
function assertYearIsLast(candidates: readonly DateCandidate[]): void {
  const shortDates = candidates.filter(({ text }) => /^\d\d[./-]\d\d?[./-]\d\d\b/.test(text));
  const countDistinctTokens = (index: number): number =>
    new Set(shortDates.map(({ text }) => splitDateText(text)[index])).size;
  const [example] = shortDates;
  if (example && countDistinctTokens(2) > Math.max(countDistinctTokens(0), countDistinctTokens(1))) {
    throw new RefusalError(
      `It is not clear which number is the year in ${quoteText(example.text)} (row ${example.rowNumber}). Write the years with four digits and retry.`,
    );
  }
}

/** Null when no date in the file is valid under only one order. */
function inferDateOrder(candidates: readonly DateCandidate[]): DateOrder | null {
  const dayFirstOnly = candidates.find((candidate) => candidate.monthFirst === null);
  const monthFirstOnly = candidates.find((candidate) => candidate.dayFirst === null);
  if (dayFirstOnly && monthFirstOnly) {
    throw new RefusalError(
      `Row ${dayFirstOnly.rowNumber} puts the day first (${quoteText(dayFirstOnly.text)}), but row ${monthFirstOnly.rowNumber} puts the month first (${quoteText(monthFirstOnly.text)}). Write every date the same way and retry.`,
    );
  }
  if (dayFirstOnly) return 'dayFirst';
  return monthFirstOnly ? 'monthFirst' : null;
}

function findDateOrderQuestion(candidates: readonly DateCandidate[]): ImportQuestion | null {
  for (const { text, rowNumber, dayFirst, monthFirst } of candidates) {
    if (dayFirst === null || monthFirst === null || dayFirst === monthFirst) continue;
    return {
      kind: 'question',
      message: `The dates in this file could have the day or the month first. Which date is ${quoteText(text)} in row ${rowNumber}?`,
      options: [
        { label: formatDay(dayFirst, 'dayMonthYear'), answer: { dateOrder: 'dayFirst' } },
        { label: formatDay(monthFirst, 'dayMonthYear'), answer: { dateOrder: 'monthFirst' } },
      ],
    };
  }
  return null;
}

/** Dates every row, with one day and month order for the whole file. */
export function readDateColumn(
  rows: readonly CsvRow[],
  column: CsvColumn,
  answeredOrder: DateOrder | undefined,
): { kind: 'dated'; rows: DatedRow[] } | ImportQuestion {
  const candidatesByText = parseDistinctDates(rows, column);
  const candidates = [...candidatesByText.values()];
  assertYearIsLast(candidates);

  const order = inferDateOrder(candidates) ?? answeredOrder;
  const question = order ? null : findDateOrderQuestion(candidates);
  if (question) return question;

  const datedRows = rows.map((row) => {
    const date = candidatesByText.get(getCellText(row, column))?.[order ?? 'dayFirst'];
    if (!date) throw createCellError(row, column, EXPECTED_DATE);
    return { rowNumber: row.rowNumber, cells: row.cells, date };
  });
  return { kind: 'dated', rows: datedRows };
}
