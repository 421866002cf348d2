import type { Day } from '@quiltday/core/calendar/day';
import type { Slot } from '@quiltday/core/calendar/diaryTime';
import { toInstant } from '@quiltday/core/calendar/wallClock';
import { createEmptyDiaryDay, type DiaryDay } from '@quiltday/core/diary/diaryDay';
import { createEmptyEntry, type Entry } from '@quiltday/core/diary/entry';
import { BAD_DAY_RATING, MAX_RATING, SYMPTOMS } from '@quiltday/core/diary/ratings';
import { normalizeRegions, type Region } from '@quiltday/core/diary/regions';
import type { Profile } from './profile';
import type { Random } from './random';
import type { TrueDay } from './trueDays';

const RATING_ERROR_DEVIATION = 0.6;
/** The share of the worst days that are marked too unwell instead of logged with Bad day. */
const TOO_UNWELL_PROBABILITY = 0.3;

const REGIONS_BY_FREQUENCY: readonly Region[] = [
  'lower back',
  'head/neck',
  'upper back',
  'left hip',
  'right hip',
  'left leg',
  'right leg',
  'right arm',
  'left arm',
  'chest',
  'abdomen',
];

function createEntry(date: Day, slot: Slot): Entry {
  const createdAt = toInstant({ date, time: slot === 'morning' ? '08:00' : '20:00' });
  return createEmptyEntry({ date, slot }, 'app', createdAt);
}

function drawRating(random: Random, trueValue: number): number {
  const rating = Math.round(trueValue + random.drawNormal(RATING_ERROR_DEVIATION));
  return Math.min(MAX_RATING, Math.max(0, rating));
}

function drawRegions(random: Random, regionCount: number): Region[] {
  const regions = REGIONS_BY_FREQUENCY.map((region, index) => ({
    region,
    rank: index + random.drawNormal(2),
  }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ region }) => region);
  return normalizeRegions(regions.slice(0, Math.max(1, Math.round(regionCount))));
}

export function logTooUnwell(date: Day): DiaryDay {
  return { ...createEmptyDiaryDay(date), tooUnwell: true };
}

export function logBadDay(date: Day): DiaryDay {
  const evening: Entry = {
    ...createEntry(date, 'evening'),
    pain: BAD_DAY_RATING,
    fatigue: BAD_DAY_RATING,
    fog: BAD_DAY_RATING,
    badDay: true,
    filled: [...SYMPTOMS],
  };
  return { ...createEmptyDiaryDay(date), evening };
}

/** An evening entry with ratings and detail, and sometimes a morning entry too. */
export function logFullDay(random: Random, profile: Profile, date: Day, trueDay: TrueDay): DiaryDay {
  const rateSlot = (slot: Slot): Entry => ({
    ...createEntry(date, slot),
    pain: drawRating(random, trueDay.pain),
    fatigue: drawRating(random, trueDay.fatigue),
    fog: drawRating(random, trueDay.fog),
  });
  const sleep = { sleepQuality: drawRating(random, trueDay.sleepQuality), sleepHours: trueDay.sleepHours };
  const regions = drawRegions(random, trueDay.regionCount);
  const evening = { ...rateSlot('evening'), regions, tags: trueDay.tags };
  return random.drawBoolean(profile.morningEntryProbability)
    ? { ...createEmptyDiaryDay(date), morning: { ...rateSlot('morning'), ...sleep }, evening }
    : { ...createEmptyDiaryDay(date), evening: { ...evening, ...sleep } };
}

/** Logs `trueDay` with the habits of `profile`: some days are missed and the worst have no detail. */
export function logDay(random: Random, profile: Profile, date: Day, trueDay: TrueDay): DiaryDay {
  if (random.drawBoolean(profile.missedDayProbability)) return createEmptyDiaryDay(date);
  if (trueDay.pain < profile.usualPain + profile.badDayMargin)
    return logFullDay(random, profile, date, trueDay);
  return random.drawBoolean(TOO_UNWELL_PROBABILITY) ? logTooUnwell(date) : logBadDay(date);
}
