import { isValidRating } from '../../diary/ratings';
import { getCellText, hasCellValue, quoteText } from '../csv/csvCell';
import type { CsvRow } from '../csv/csvTable';
import type { ImportAnswers, ImportQuestion } from '../importFile';
import type { DiaryColumn, DiaryField } from './diaryColumns';

type SleepField = ImportAnswers['sleepField'];

/** Undefined when every value is an integer from 0 to 10, which fits both fields. */
function inferSleepField(
  sleepColumn: DiaryColumn,
  columns: readonly DiaryColumn[],
  rows: readonly CsvRow[],
): SleepField {
  if (columns.some(({ field }) => field === 'sleepHours')) return 'sleepQuality';
  if (columns.some(({ field }) => field === 'sleepQuality')) return 'sleepHours';

  const texts = rows
    .filter((row) => hasCellValue(row, sleepColumn))
    .map((row) => getCellText(row, sleepColumn));
  if (texts.length === 0 || texts.some((text) => text.endsWith('/10'))) return 'sleepQuality';
  return texts.every((text) => isValidRating(Number(text.replace(',', '.')))) ? undefined : 'sleepHours';
}

function createSleepQuestion(sleepColumn: DiaryColumn): ImportQuestion {
  return {
    kind: 'question',
    message: `Does the column ${quoteText(sleepColumn.name)} hold hours of sleep or sleep quality?`,
    options: [
      { label: 'Hours of sleep', answer: { sleepField: 'sleepHours' } },
      { label: 'Sleep quality, where 10 is best', answer: { sleepField: 'sleepQuality' } },
    ],
  };
}

/** Assigns a column headed only "Sleep" to hours or quality. */
export function resolveSleepColumn(
  columns: readonly DiaryColumn[],
  rows: readonly CsvRow[],
  answeredField: SleepField,
): { kind: 'resolved'; columns: DiaryColumn<DiaryField>[] } | ImportQuestion {
  const resolvedColumns: DiaryColumn<DiaryField>[] = [];
  let sleepField = answeredField;
  for (const column of columns) {
    if (column.field === 'sleep') sleepField ??= inferSleepField(column, columns, rows);
    const field = column.field === 'sleep' ? sleepField : column.field;
    if (!field) return createSleepQuestion(column);
    resolvedColumns.push({ ...column, field });
  }
  return { kind: 'resolved', columns: resolvedColumns };
}
