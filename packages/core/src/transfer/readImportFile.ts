import { getCellText } from './csv/csvCell';
import {
  findColumn,
  listColumns,
  listHeaderCandidates,
  normalizeLineEndings,
  readCsvRows,
  type CsvColumn,
  type CsvHeader,
  type CsvRow,
} from './csv/csvTable';
import { readDateColumn } from './csv/dateColumn';
import { parseDateText } from './csv/dateText';
import { createBearableReader } from './formats/bearableReader';
import { matchDiaryColumns } from './formats/diaryColumns';
import { createDiaryReader, isRatingColumn } from './formats/diaryReader';
import { createVisibleReader } from './formats/visibleReader';
import type { FormatReader, ImportFile, ImportOptions, ImportQuestion } from './importFile';
import { assertJoinedNotesFit } from './joinedNotes';
import { catchRefusal, RefusalError, type Refusal } from './refusal';

const SUMMARY_LABEL_PATTERN = /^((grand|sub|weekly|monthly) ?)?(totals?|sum|averages?|avg|mean|median):?$/i;

function describeMissingHeader(text: string, candidates: readonly CsvHeader[]): string {
  if (text.trim() === '') return 'This file is empty.';
  if (text.trimStart().startsWith('{')) {
    return 'This is not a CSV file. If it is a Quiltday backup, choose Restore instead.';
  }
  const hasHeading = (name: string): boolean => candidates.some((row) => findColumn(listColumns(row), name));
  if (hasHeading('observation_date') || hasHeading('tracker_name')) {
    return 'This Visible export is missing a column. It needs observation_date, tracker_name and observation_value.';
  }
  if (hasHeading('rating/amount')) {
    return 'This Bearable export is missing a column. It needs date, category, rating/amount and detail.';
  }
  const columns = candidates.flatMap((row) => matchDiaryColumns(listColumns(row)));
  if (columns.some(({ field }) => field === 'date')) {
    return 'This file has no column of ratings. Beside the date, it needs one headed pain, fatigue, fog or sleep quality.';
  }
  if (columns.some(isRatingColumn)) return 'This file has no date column. It needs one headed “date”.';
  return 'No column headings such as “date” and “pain” were found in this file. Choose an export from Quiltday, Visible or Bearable, or save your spreadsheet as “CSV UTF-8”.';
}

function findHeader(text: string): { header: CsvHeader; reader: FormatReader } {
  const candidates = listHeaderCandidates(text);
  for (const header of candidates) {
    const reader = createVisibleReader(header) ?? createBearableReader(header) ?? createDiaryReader(header);
    if (reader) return { header, reader };
  }
  throw new RefusalError(describeMissingHeader(text, candidates));
}

/** Whether `row` is a total, or a subheading or footnote that stands alone in the first column. */
function isAnnotationRow(row: CsvRow, dateColumn: CsvColumn): boolean {
  const dateText = getCellText(row, dateColumn);
  const firstText = row.cells[0]?.trim() ?? '';
  if (SUMMARY_LABEL_PATTERN.test(dateText === '' ? firstText : dateText)) return true;

  const isLoneText =
    /^\D/.test(firstText) && row.cells.every((cell, index) => index === 0 || cell.trim() === '');
  return isLoneText && parseDateText(dateText, 'dayFirst') === null;
}

function parseImportFile(text: string, options: ImportOptions): ImportFile | ImportQuestion {
  const { header, reader } = findHeader(text);
  const rows = readCsvRows(text, header);
  const annotationRows = new Set(rows.filter((row) => isAnnotationRow(row, reader.dateColumn)));
  const dataRows = rows.filter((row) => !annotationRows.has(row));
  if (dataRows.length === 0) throw new RefusalError('This file has column headings but no days below them.');

  const dated = readDateColumn(dataRows, reader.dateColumn, options.dateOrder);
  if (dated.kind === 'question') return dated;
  const content = reader.readRows(dated.rows, options);
  if (content.kind === 'question') return content;
  assertJoinedNotesFit(content.observations);

  return {
    ...content,
    format: reader.format,
    lastDate: dated.rows.reduce((lastDate, { date }) => (date > lastDate ? date : lastDate), ''),
    skippedRowNumbers: [...annotationRows].map(({ rowNumber }) => rowNumber),
  };
}

/** Reads a diary CSV, a spreadsheet, or a Visible or Bearable export, recognized by its header. */
export function readImportFile(text: string, options: ImportOptions): ImportFile | ImportQuestion | Refusal {
  return catchRefusal(() => parseImportFile(normalizeLineEndings(text), options));
}
