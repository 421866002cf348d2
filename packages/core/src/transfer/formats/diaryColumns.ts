import type { Slot } from '../../calendar/diaryTime';
import { MAX_RATING } from '../../diary/ratings';
import { dropMissing } from '../../statistics/descriptive';
import { quoteText } from '../csv/csvCell';
import { toNameKey, type CsvColumn } from '../csv/csvTable';
import { RefusalError } from '../refusal';

/** The headings that Export writes, in column order. */
export const DIARY_HEADINGS = {
  date: 'date',
  slot: 'slot',
  pain: 'pain',
  fatigue: 'fatigue',
  fog: 'fog',
  sleepQuality: 'sleep quality',
  sleepHours: 'sleep hours',
  regions: 'regions',
  tags: 'tags',
  note: 'note',
  badDay: 'bad day',
  filled: 'filled',
  tooUnwell: 'too unwell',
  steps: 'steps',
  hrvMs: 'hrv ms',
  hrvMethod: 'hrv method',
  restingHr: 'resting hr',
  swingHpa: 'pressure swing hpa',
} as const;

export type DiaryField = keyof typeof DIARY_HEADINGS;

/** A column headed only "Sleep" holds either hours or quality. */
type ColumnField = DiaryField | 'sleep';

export interface DiaryColumn<Field = ColumnField> extends CsvColumn {
  field: Field;
  /** The slot that a heading such as "Pain AM" names. */
  slot: Slot | null;
  /** The top of the scale that a heading such as "Pain (0-5)" names. Defaults to 10. */
  scaleMaximum: number;
}

/** Headings after FILLER_WORDS, a slot and a scale have been removed. */
const FIELD_NAMES: [ColumnField, string[]][] = [
  ['date', ['date', 'entry date', 'log date', 'date time']],
  ['slot', ['slot', 'time slot', 'time day', 'part day', 'am pm', 'morning evening']],
  ['pain', ['pain']],
  ['fatigue', ['fatigue', 'tiredness', 'tired', 'exhaustion']],
  ['fog', ['fog', 'brain fog', 'fibro fog', 'mental fog', 'cognitive fog']],
  ['sleep', ['sleep']],
  ['sleepQuality', ['sleep quality', 'quality sleep']],
  [
    'sleepHours',
    [
      'sleep hours',
      'sleep hrs',
      'sleep h',
      'sleep duration',
      'hours sleep',
      'hrs sleep',
      'hours slept',
      'hrs slept',
      'time asleep',
    ],
  ],
  ['regions', ['regions', 'region', 'body regions', 'areas', 'body areas', 'pain areas', 'pain regions']],
  ['tags', ['tags', 'tag', 'factors', 'triggers', 'trigger']],
  ['note', ['note', 'notes', 'comment', 'comments', 'remarks', 'journal']],
  ['badDay', ['bad day']],
  ['filled', ['filled']],
  ['tooUnwell', ['too unwell', 'too unwell to log']],
  ['steps', ['steps', 'step count']],
  ['hrvMs', ['hrv ms', 'hrv', 'heart rate variability']],
  ['hrvMethod', ['hrv method']],
  ['restingHr', ['resting hr', 'resting heart rate', 'resting pulse', 'rhr']],
  ['swingHpa', ['pressure swing hpa', 'pressure swing', 'pressure change']],
];

/** Used only when no other column has the field, since "Day" beside "Date" holds a weekday. */
const SECONDARY_FIELD_NAMES: [ColumnField, string][] = [
  ['date', 'timestamp'],
  ['date', 'day'],
  ['slot', 'time'],
];

const FIELDS_BY_KEY = new Map(
  FIELD_NAMES.flatMap(([field, names]) => names.map((name) => [toNameKey(name), field] as const)),
);
const SLOTS_BY_WORD = new Map<string, Slot>([
  ['morning', 'morning'],
  ['am', 'morning'],
  ['evening', 'evening'],
  ['pm', 'evening'],
]);
const RATING_WORDS = ['level', 'levels', 'score', 'rating', 'scale', 'intensity', 'severity'];
const FILLER_WORDS = [...RATING_WORDS, 'daily', 'overall', 'average', 'avg', 'total', 'today', 'my', 'of'];

const MAX_HEADING_LENGTH = 100;
const SCALE_PATTERN = /(?:\b[01] ?(?:-|–|to) ?|\/ ?|out of )([1-9]\d{0,2})\b/;
const BRACKETED_TEXT_PATTERN = /\(.*\)|\[.*\]/;

function splitWords(heading: string): string[] {
  return heading.replace(SCALE_PATTERN, ' ').split(/[^a-z0-9]+/);
}

function findField(heading: string): ColumnField | undefined {
  const words = splitWords(heading).filter((word) => !FILLER_WORDS.includes(word));
  const wordsWithoutSlot = words.filter((word) => !SLOTS_BY_WORD.has(word));
  return FIELDS_BY_KEY.get(words.join('')) ?? FIELDS_BY_KEY.get(wordsWithoutSlot.join(''));
}

function parseHeading(column: CsvColumn): DiaryColumn | null {
  if (column.name.length > MAX_HEADING_LENGTH) return null;
  const heading = column.name.toLowerCase();
  const field = findField(heading) ?? findField(heading.replace(BRACKETED_TEXT_PATTERN, ''));
  if (!field) return null;

  const words = splitWords(heading);
  const [slot = null] = dropMissing(words.map((word) => SLOTS_BY_WORD.get(word)));
  const scaleText = SCALE_PATTERN.exec(heading)?.[1];
  const isRating = scaleText !== undefined || words.some((word) => RATING_WORDS.includes(word));
  return {
    ...column,
    field: field === 'sleep' && isRating ? 'sleepQuality' : field,
    slot,
    scaleMaximum: Number(scaleText ?? MAX_RATING),
  };
}

/** The recognized columns among `columns`. */
export function matchDiaryColumns(columns: readonly CsvColumn[]): DiaryColumn[] {
  const diaryColumns = dropMissing(columns.map(parseHeading));
  for (const [field, name] of SECONDARY_FIELD_NAMES) {
    const column = columns.find((candidate) => toNameKey(candidate.name) === name);
    if (column && !diaryColumns.some((diaryColumn) => diaryColumn.field === field)) {
      diaryColumns.push({ ...column, field, slot: null, scaleMaximum: MAX_RATING });
    }
  }
  return diaryColumns;
}

/** Several columns of notes or tags are joined. Any other field has one column for each slot. */
export function isRepeatableColumn({ field }: DiaryColumn): boolean {
  return field === 'note' || field === 'tags';
}

export function assertDistinctFields(columns: readonly DiaryColumn<DiaryField>[]): void {
  for (const column of columns) {
    if (isRepeatableColumn(column)) continue;
    const first = columns.find(({ field, slot }) => field === column.field && slot === column.slot);
    if (first && first !== column) {
      throw new RefusalError(
        `The columns ${quoteText(first.name)} and ${quoteText(column.name)} both look like ${DIARY_HEADINGS[column.field]}. Rename or remove one and retry.`,
      );
    }
  }
}
