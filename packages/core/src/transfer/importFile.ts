import type { Day } from '../calendar/day';
import type { EntryKey, LogTimes } from '../calendar/diaryTime';
import type { Entry } from '../diary/entry';
import type { RatingField } from '../diary/ratings';
import type { BodySignal } from '../signals/bodySignal';
import type { CsvColumn } from './csv/csvTable';
import type { DatedRow } from './csv/dateColumn';
import type { DateOrder } from './csv/dateText';

export type ImportFormat = 'quiltday' | 'spreadsheet' | 'visible' | 'bearable';

type ObservedFields = Pick<
  Entry,
  RatingField | 'sleepHours' | 'regions' | 'tags' | 'note' | 'badDay' | 'filled'
> &
  Omit<BodySignal, 'date'> & { tooUnwell: boolean; swingHpa: number };

/** An absent or null field is unknown. */
export type ObservedValues = { [Field in keyof ObservedFields]?: ObservedFields[Field] | null };

/** The values that one row of a file gives for one date and slot. */
export interface Observation extends EntryKey {
  values: ObservedValues;
}

/** One rating of another app's symptom tracker, converted to 0-10. */
export interface TrackerRating extends EntryKey {
  tracker: string;
  rating: number;
}

/** The user-facing names of a column or tracker and of the field that it fills. */
export interface FieldMapping {
  source: string;
  target: string;
}

export interface ImportContent {
  kind: 'content';
  observations: Observation[];
  trackerRatings: TrackerRating[];
  mappings: FieldMapping[];
  /** The names of the columns, trackers or categories that are not imported. */
  omittedNames: string[];
  /** User-facing sentences about values that are converted. */
  notices: string[];
}

/** A parsed file, before tracker choices are applied. */
export interface ImportFile extends ImportContent {
  format: ImportFormat;
  lastDate: Day;
  /** Subheadings, totals and other rows below the header that describe no date. */
  skippedRowNumbers: number[];
}

export interface ImportAnswers {
  dateOrder?: DateOrder;
  sleepField?: 'sleepHours' | 'sleepQuality';
}

/** An ambiguity that only the user can resolve. Read the file again with the chosen `answer` added. */
export interface ImportQuestion {
  kind: 'question';
  message: string;
  options: { label: string; answer: ImportAnswers }[];
}

export interface ImportOptions extends ImportAnswers {
  logTimes: LogTimes;
}

/** Reads the rows below a header that it has recognized. */
export interface FormatReader {
  format: ImportFormat;
  dateColumn: CsvColumn;
  readRows: (rows: readonly DatedRow[], options: ImportOptions) => ImportContent | ImportQuestion;
}
