import { fromDayIndex } from '@quiltday/core/calendar/day';
import { SLOTS } from '@quiltday/core/calendar/diaryTime';
import { fromMinuteOfDay } from '@quiltday/core/calendar/wallClock';
import { ENTRY_SOURCES } from '@quiltday/core/diary/entry';
import { RATING_FIELDS, SYMPTOMS } from '@quiltday/core/diary/ratings';
import { REGIONS } from '@quiltday/core/diary/regions';
import { WPI_AREAS } from '@quiltday/core/questionnaires/wpiAreas';
import fc from 'fast-check';
import type { DiaryTableRows } from '../src/backup/tableFormats';

const id = fc.uuid();
const date = fc.integer({ min: 17_000, max: 20_800 }).map(fromDayIndex);
const time = fc.nat(1439).map(fromMinuteOfDay);
const instant = fc.integer({ min: 0, max: 1_800_000_000_000 });
const decimal = fc.double({ min: 0.1, max: 24, noNaN: true });
const rating = fc.option(fc.nat(10));
const tag = fc.constantFrom('stress', 'café', 'wine, red', '=1+1', '😴');
const text = fc
  .string({ unit: fc.constantFrom(...'aÉ字 \n,"\'\\%?😴'), minLength: 1 })
  .filter((value) => value === value.trim());
const textList = fc.array(text, { maxLength: 3 });

const schedule = fc.oneof(
  fc.record({ type: fc.constant('timesDaily'), times: fc.tuple(time) }),
  fc.record({ type: fc.constant('weekdays'), times: fc.tuple(time), weekdays: fc.tuple(fc.nat(6)) }),
  fc.record({
    type: fc.constant('everyNDays'),
    times: fc.tuple(time),
    intervalDays: fc.constant(3),
    anchorDate: date,
  }),
  fc.record({ type: fc.constant('asNeeded'), minGapHours: fc.option(decimal), dailyLimit: fc.constant(4) }),
);

/** Up to four rows that are unique in each of `uniqueFields`. */
function createRowsArbitrary<Row>(
  uniqueFields: NoInfer<keyof Row>[],
  fields: { [Field in keyof Row]: fc.Arbitrary<Row[Field]> },
) {
  return fc.uniqueArray(fc.record(fields) as fc.Arbitrary<Row>, {
    maxLength: 4,
    comparator: (left, right) => uniqueFields.some((field) => left[field] === right[field]),
  });
}

const MEDICATION_IDS = ['medication-1', 'medication-2'];
const MEASUREMENT_TYPE_ID = 'type-1';
const medicationId = fc.constantFrom(...MEDICATION_IDS);

const tablesArbitrary: fc.Arbitrary<DiaryTableRows> = fc.record({
  entries: createRowsArbitrary(['date'], {
    id,
    date,
    slot: fc.constantFrom(...SLOTS),
    pain: rating,
    fatigue: rating,
    fog: rating,
    sleepQuality: rating,
    sleepHours: fc.option(decimal),
    regions: fc.subarray([...REGIONS]),
    tags: fc.uniqueArray(tag),
    note: fc.option(text),
    badDay: fc.boolean(),
    filled: fc.subarray([...SYMPTOMS]),
    editedAt: fc.record({ pain: instant, badDay: instant }, { requiredKeys: [] }),
    source: fc.constantFrom(...ENTRY_SOURCES),
    createdAt: instant,
  }),
  skipDays: createRowsArbitrary(['date'], { date, reason: fc.constant('tooUnwell') }),
  customTags: createRowsArbitrary(['name'], { name: tag }),
  questionnaireResults: createRowsArbitrary(['id'], {
    id,
    type: fc.constant('GAD7'),
    answers: fc
      .array(fc.nat(3), { minLength: 7, maxLength: 7 })
      .map((values) => Object.fromEntries(values.map((value, index) => [`item${index + 1}`, value]))),
    date,
    takenAt: instant,
  }),
  questionnaireDrafts: createRowsArbitrary(['type'], {
    type: fc.constant('WPI_SSS'),
    answers: fc.subarray([...WPI_AREAS]).map((areas) => ({ areas })),
    updatedAt: instant,
  }),
  medications: fc.tuple(
    ...MEDICATION_IDS.map((value) => fc.record({ id: fc.constant(value), name: text, remind: fc.boolean() })),
  ),
  courses: createRowsArbitrary(['id', 'startDate'], {
    id,
    medicationId,
    dose: text,
    schedule,
    startDate: date,
    endDate: fc.option(date),
    trackedFrom: fc.record({ date, time }),
    stopTime: fc.option(time),
    stopReason: fc.option(text),
  }),
  doseLogs: createRowsArbitrary(['id', 'date'], {
    id,
    medicationId,
    date,
    scheduledTime: fc.option(time),
    status: fc.constantFrom('taken', 'skipped'),
    dose: text,
    takenAt: instant,
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  }),
  goals: createRowsArbitrary(['id'], { id, kind: fc.constant('medTaken'), medicationId }),
  measurementTypes: fc.tuple(
    fc.record({
      id: fc.constant(MEASUREMENT_TYPE_ID),
      name: text,
      unit: text,
      hasSecondValue: fc.boolean(),
      dailyAggregation: fc.constantFrom('sum', 'last'),
    }),
  ),
  measurements: createRowsArbitrary(['id'], {
    id,
    typeId: fc.constant(MEASUREMENT_TYPE_ID),
    date,
    value: decimal,
    value2: fc.option(decimal),
    at: instant,
  }),
  bodySignals: createRowsArbitrary(['date'], {
    date,
    hrvMs: fc.option(decimal),
    hrvMethod: fc.constantFrom('sdnn', 'rmssd', null),
    restingHr: fc.option(decimal),
    steps: fc.option(fc.nat(50_000)),
  }),
  pressureDays: createRowsArbitrary(['date'], {
    date,
    minHpa: fc.option(decimal),
    maxHpa: fc.option(decimal),
    swingHpa: decimal,
    fetchedAt: fc.option(instant),
    forecastLocationKey: fc.constantFrom('53.8,-1.5', null),
  }),
  flareMarks: createRowsArbitrary(['date'], { date, kind: fc.constantFrom('started', 'ended') }),
  flareHelpedTags: createRowsArbitrary(['tag'], { startDate: date, endDate: date, tag }),
  experiments: createRowsArbitrary(['id'], {
    id,
    tag,
    metric: fc.constantFrom(...RATING_FIELDS),
    startDate: date,
    abandonedOn: fc.option(date),
  }),
  insightNotices: createRowsArbitrary(['kind'], {
    kind: fc.constantFrom('forecast', 'pacing'),
    date,
    deliverAt: instant,
  }),
  earlyStepCounts: createRowsArbitrary(['date'], { date, steps: fc.nat(50_000) }),
  visits: createRowsArbitrary(['id'], { id, date, questions: textList, changes: text, createdAt: instant }),
  visitDrafts: createRowsArbitrary(['id'], {
    id: fc.constant(1),
    questions: fc.option(textList),
    changes: text,
  }),
  briefs: createRowsArbitrary(['id'], {
    id,
    startDate: date,
    endDate: date,
    summary: text,
    questions: textList,
    changes: textList,
    createdAt: instant,
  }),
});

/** Valid rows for every diary table. Cloning replaces fast-check's null prototypes, which Drizzle rejects. */
export const diaryTablesArbitrary = tablesArbitrary.map((tables) => structuredClone(tables));
