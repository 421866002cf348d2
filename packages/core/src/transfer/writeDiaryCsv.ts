import Papa from 'papaparse';
import { listDayEntries } from '../diary/diaryDay';
import { isEntryEmpty, type Entry } from '../diary/entry';
import { FORMULA_PATTERN } from './csv/formulaEscape';
import { LIST_SEPARATOR } from './csv/textFormats';
import { listRecordDates, type DiaryRecords } from './diaryRecords';
import { DIARY_HEADINGS, type DiaryField } from './formats/diaryColumns';

/** Without it, Excel decodes a CSV file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const DIARY_FIELDS = Object.keys(DIARY_HEADINGS) as DiaryField[];

type RowValues = Partial<Record<DiaryField, string | number | null>>;

function formatBoolean(value: boolean): string | null {
  return value ? 'yes' : null;
}

function getEntryValues(entry: Entry): RowValues {
  return {
    ...entry,
    regions: entry.regions.join(LIST_SEPARATOR),
    tags: entry.tags.join(LIST_SEPARATOR),
    badDay: formatBoolean(entry.badDay),
    filled: entry.filled.join(LIST_SEPARATOR),
  };
}

/** The values of a date go on its first row only, so that a spreadsheet's sum of steps is correct. */
function listRows(records: DiaryRecords): RowValues[] {
  const daysByDate = new Map(records.diaryDays.map((diaryDay) => [diaryDay.date, diaryDay]));
  const signalsByDate = new Map(records.signals.map((signal) => [signal.date, signal]));
  const swingsByDate = new Map(records.pressureSwings.map(({ date, swingHpa }) => [date, swingHpa]));

  return listRecordDates(records).flatMap((date) => {
    const diaryDay = daysByDate.get(date);
    const entries = diaryDay ? listDayEntries(diaryDay).filter((entry) => !isEntryEmpty(entry)) : [];
    const tooUnwell = diaryDay?.tooUnwell ?? false;
    if (entries.length === 0 && !tooUnwell && !signalsByDate.has(date) && !swingsByDate.has(date)) return [];

    const [firstRow, ...otherRows] = entries.map(getEntryValues);
    const dateValues = {
      ...signalsByDate.get(date),
      date,
      tooUnwell: formatBoolean(tooUnwell),
      swingHpa: swingsByDate.get(date),
    };
    return [{ ...firstRow, ...dateValues }, ...otherRows];
  });
}

export function writeDiaryCsv(records: DiaryRecords): string {
  const rows = listRows(records).map((values) => DIARY_FIELDS.map((field) => values[field]));
  const csv = Papa.unparse([Object.values(DIARY_HEADINGS), ...rows], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
