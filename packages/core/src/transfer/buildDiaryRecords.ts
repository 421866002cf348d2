import { compareDays, type Day } from '../calendar/day';
import type { EntryKey, Slot } from '../calendar/diaryTime';
import type { Instant } from '../calendar/wallClock';
import { groupByKey } from '../collections/groupByKey';
import { listDayEntries, setTooUnwell, type DiaryDay } from '../diary/diaryDay';
import { createEmptyEntry, isEntryEmpty, type Entry } from '../diary/entry';
import { SYMPTOMS, type RatingField } from '../diary/ratings';
import { normalizeRegions } from '../diary/regions';
import { hasSignalValue, type BodySignal, type SignalField } from '../signals/bodySignal';
import type { DiaryRecords } from './diaryRecords';
import type { ImportFile, Observation } from './importFile';
import { joinNotes } from './joinedNotes';
import { listChosenObservations, type TrackerChoices } from './trackerChoices';

type NumberField = RatingField | SignalField | 'sleepHours' | 'swingHpa';

function findMaximum(observations: readonly Observation[], field: NumberField): number | null {
  let maximum: number | null = null;
  for (const { values } of observations) {
    const value = values[field] ?? null;
    if (value !== null && (maximum === null || value > maximum)) maximum = value;
  }
  return maximum;
}

function buildEntry(key: EntryKey, observations: readonly Observation[], importedAt: Instant): Entry {
  const entry = createEmptyEntry(key, 'import', importedAt);
  for (const symptom of SYMPTOMS) {
    const ratedObservations = observations.filter(({ values }) => !values.filled?.includes(symptom));
    const rating = findMaximum(ratedObservations, symptom);
    entry[symptom] = rating ?? findMaximum(observations, symptom);
    if (rating === null && entry[symptom] !== null) entry.filled.push(symptom);
  }
  entry.sleepQuality = findMaximum(observations, 'sleepQuality');
  entry.sleepHours = findMaximum(observations, 'sleepHours');
  entry.regions = normalizeRegions(observations.flatMap(({ values }) => values.regions ?? []));
  entry.tags = [...new Set(observations.flatMap(({ values }) => values.tags ?? []))];
  entry.note = joinNotes(observations);
  entry.badDay = observations.some(({ values }) => values.badDay);
  return entry;
}

function buildDiaryDay(date: Day, observations: readonly Observation[], importedAt: Instant): DiaryDay {
  const buildSlotEntry = (slot: Slot): Entry => {
    const slotObservations = observations.filter((observation) => observation.slot === slot);
    return buildEntry({ date, slot }, slotObservations, importedAt);
  };
  const morning = buildSlotEntry('morning');
  const evening = buildSlotEntry('evening');
  // A date has one value of each sleep field, and the morning's is the closer to that night.
  if (morning.sleepQuality !== null) evening.sleepQuality = null;
  if (morning.sleepHours !== null) evening.sleepHours = null;

  const diaryDay = {
    date,
    morning: isEntryEmpty(morning) ? null : morning,
    evening: isEntryEmpty(evening) ? null : evening,
    tooUnwell: false,
  };
  const tooUnwell = observations.some(({ values }) => values.tooUnwell);
  return setTooUnwell(diaryDay, tooUnwell);
}

function buildSignal(date: Day, observations: readonly Observation[]): BodySignal {
  const hrvMs = findMaximum(observations, 'hrvMs');
  const hrvObservation =
    hrvMs === null ? undefined : observations.find(({ values }) => values.hrvMs === hrvMs);
  return {
    date,
    hrvMs,
    hrvMethod: hrvObservation?.values.hrvMethod ?? null,
    restingHr: findMaximum(observations, 'restingHr'),
    steps: findMaximum(observations, 'steps'),
  };
}

function groupByDate(observations: readonly Observation[]): [Day, Observation[]][] {
  const groups = groupByKey(observations, ({ date }) => date);
  return [...groups].sort(([leftDate], [rightDate]) => compareDays(leftDate, rightDate));
}

/** Combines the rows of `file`. Within a slot the highest number counts, and lists and notes are joined. */
export function buildDiaryRecords(
  file: ImportFile,
  choices: TrackerChoices,
  importedAt: Instant,
): DiaryRecords {
  const records: DiaryRecords = { diaryDays: [], signals: [], pressureSwings: [] };
  const allObservations = file.observations.concat(listChosenObservations(file, choices));

  for (const [date, observations] of groupByDate(allObservations)) {
    const diaryDay = buildDiaryDay(date, observations, importedAt);
    if (diaryDay.tooUnwell || listDayEntries(diaryDay).length > 0) records.diaryDays.push(diaryDay);

    const signal = buildSignal(date, observations);
    if (hasSignalValue(signal)) records.signals.push(signal);

    const swingHpa = findMaximum(observations, 'swingHpa');
    if (swingHpa !== null) records.pressureSwings.push({ date, swingHpa });
  }
  return records;
}
