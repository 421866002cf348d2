import type { EntryKey } from '../../calendar/diaryTime';
import type { DatedRow } from '../csv/dateColumn';
import type { ImportContent, Observation, ObservedValues, TrackerRating } from '../importFile';
import { FIELD_LABELS } from './fieldLabels';

/** Accumulates the content of a file that has one row for each reading. Null values are ignored. */
export interface ContentBuilder {
  addValue: <Field extends keyof ObservedValues>(
    key: EntryKey,
    sourceName: string,
    field: Field,
    value: ObservedValues[Field],
  ) => void;
  addTrackerRating: (key: EntryKey, tracker: string, rating: number | null) => void;
  addOmittedName: (name: string) => void;
}

export function readTrackerRows(
  rows: readonly DatedRow[],
  readRow: (row: DatedRow, builder: ContentBuilder) => void,
): ImportContent {
  const observations: Observation[] = [];
  const trackerRatings: TrackerRating[] = [];
  const targetsBySource = new Map<string, string>();
  const omittedNames = new Set<string>();

  const builder: ContentBuilder = {
    addValue: ({ date, slot }, sourceName, field, value) => {
      if (value === null || value === undefined) return;
      observations.push({ date, slot, values: { [field]: value } });
      targetsBySource.set(sourceName, FIELD_LABELS[field]);
    },
    addTrackerRating: ({ date, slot }, tracker, rating) => {
      if (rating !== null) trackerRatings.push({ date, slot, tracker, rating });
    },
    addOmittedName: (name) => {
      if (name !== '') omittedNames.add(name);
    },
  };
  for (const row of rows) readRow(row, builder);

  return {
    kind: 'content',
    observations,
    trackerRatings,
    mappings: [...targetsBySource].map(([source, target]) => ({ source, target })),
    omittedNames: [...omittedNames],
    notices: ['Ratings are converted to Quiltday’s scale of 0 to 10.'],
  };
}
