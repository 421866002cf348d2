import { addDays, countDays, type Day, type DayRange } from '@quiltday/core/calendar/day';
import type { DiaryDay } from '@quiltday/core/diary/diaryDay';
import type { HelpedRecord } from '@quiltday/core/insights/flares/flare';
import { MIN_LOGGED_DAY_COUNT } from '@quiltday/core/insights/patterns/pattern';
import { createSwingOnlyDay } from '@quiltday/core/pressure/pressureDay';
import { dropMissing } from '@quiltday/core/statistics/descriptive';
import { saveDiaryDays } from '@quiltday/storage/queries/diary';
import { insertCustomTags } from '@quiltday/storage/queries/entryDetail';
import { insertHelpedRecords } from '@quiltday/storage/queries/flares';
import { savePressureDays } from '@quiltday/storage/queries/pressure';
import { saveBodySignals } from '@quiltday/storage/queries/signals';
import type { Database } from '@quiltday/storage/store';
import { logBadDay, logFullDay, logTooUnwell } from '../simulator/logging';
import type { Episode, Profile } from '../simulator/profile';
import { createRandom, type Random } from '../simulator/random';
import { toBodySignal } from '../simulator/simulateHistory';
import { simulateTrueDays, type TrueDay } from '../simulator/trueDays';

const SEED = 7;

// Scripted events are placed by age, the number of days before the last day of the range, so that
// diaries of every length have them on the same recent dates.
const FLARE_INTERVAL_DAYS = 53;
const FLARE_DAY_COUNT = 5;
const FLARE_START_AGE = 19;
const BAD_DAY_AGE = FLARE_START_AGE - 2;
const TOO_UNWELL_AGE = FLARE_START_AGE - 3;
const MISSED_DAY_AGES = [3, 8, 9, 27, 36, 44];

const NOTE_PROBABILITY = 0.1;
const NOTES = [
  'Stiff for the first hour, then it eased.',
  'Walked to the shops and back.',
  'Long day at my desk. Shoulders tight.',
  'Lost my words twice in a meeting.',
  'Lay down for half an hour after lunch.',
  'Lunch with Sam. Worth it.',
];
const HELPED_TAGS_BY_FLARE = [['heat', 'rest'], ['heat', 'gentle movement'], [], ['a bath', 'heat', 'rest']];

const PROFILE: Profile = {
  usualPain: 3.8,
  usualSteps: 6000,
  usualSleepHours: 6.7,
  driftDeviation: 0.35,
  dailyDeviation: 0.55,
  dailyPersistence: 0.4,
  tagProbabilities: {
    activity: 0.25,
    stress: 0.25,
    'weather-sensitive': 0.08,
    caffeine: 0.45,
    alcohol: 0.15,
  },
  cycleDayCount: 29,
  missedDayProbability: 0,
  morningEntryProbability: 0.75,
  badDayMargin: Infinity,
  triggers: [
    { factor: 'steps', metric: 'pain', lagDays: 1, points: 1.2 },
    { factor: 'shortSleep', metric: 'regionCount', lagDays: 0, points: 2 },
    { factor: 'tag:stress', metric: 'fog', lagDays: 0, points: 1.1 },
    { factor: 'tag:caffeine', metric: 'sleepQuality', lagDays: 1, points: -1.3 },
  ],
  episodes: [],
};

/** Newest first. */
function listEpisodes(dayCount: number): Episode[] {
  const episodes = [];
  for (let age = FLARE_START_AGE; age < dayCount; age += FLARE_INTERVAL_DAYS) {
    episodes.push({ startIndex: dayCount - 1 - age, dayCount: FLARE_DAY_COUNT, points: 4.2 });
  }
  return episodes;
}

function listHelpedRecords(episodes: readonly Episode[], range: DayRange): HelpedRecord[] {
  return episodes.flatMap(({ startIndex, dayCount }, index) => {
    const startDate = addDays(range.start, startIndex);
    const tags = HELPED_TAGS_BY_FLARE[index % HELPED_TAGS_BY_FLARE.length] ?? [];
    return tags.map((tag) => ({ startDate, endDate: addDays(startDate, dayCount - 1), tag }));
  });
}

function logDayWithNote(random: Random, date: Day, trueDay: TrueDay): DiaryDay {
  const diaryDay = logFullDay(random, PROFILE, date, trueDay);
  if (!diaryDay.evening || !random.drawBoolean(NOTE_PROBABILITY)) return diaryDay;
  const note = NOTES[Math.floor(random.drawUniform(0, NOTES.length))] ?? null;
  return { ...diaryDay, evening: { ...diaryDay.evening, note } };
}

/** Null for a missed day. */
function applyScriptedGaps(diaryDay: DiaryDay, age: number): DiaryDay | null {
  const cycleAge = age % FLARE_INTERVAL_DAYS;
  if (cycleAge === BAD_DAY_AGE) return logBadDay(diaryDay.date);
  if (cycleAge === TOO_UNWELL_AGE) return logTooUnwell(diaryDay.date);
  return MISSED_DAY_AGES.includes(cycleAge) ? null : diaryDay;
}

/**
 * Inserts entries, tags, body signals, pressure and what helped. A range too short for patterns has no
 * gaps or flares, so that its logged day count is its length.
 */
export async function insertSampleDiary(
  db: Database,
  range: DayRange,
  createId: () => string,
): Promise<void> {
  const random = createRandom(SEED);
  const dayCount = countDays(range);
  const isScripted = dayCount >= MIN_LOGGED_DAY_COUNT;
  const episodes = isScripted ? listEpisodes(dayCount) : [];
  const days = simulateTrueDays(random, { ...PROFILE, episodes }, dayCount).map((trueDay, index) => {
    const date = addDays(range.start, index);
    const diaryDay = logDayWithNote(random, date, trueDay);
    return {
      diaryDay: isScripted ? applyScriptedGaps(diaryDay, dayCount - 1 - index) : diaryDay,
      signal: toBodySignal(date, trueDay),
      pressureDay: createSwingOnlyDay(date, trueDay.swingHpa),
    };
  });
  const signals = days.map((day) => day.signal);
  const pressureDays = days.map((day) => day.pressureDay);

  await saveDiaryDays(db, dropMissing(days.map((day) => day.diaryDay)), createId);
  await insertCustomTags(db, Object.keys(PROFILE.tagProbabilities));
  await saveBodySignals(db, signals);
  await savePressureDays(db, pressureDays);
  await insertHelpedRecords(db, listHelpedRecords(episodes, range));
}
