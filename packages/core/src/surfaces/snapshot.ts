import { addDays, getRangeStartingOn, listDays, type DayRange } from '../calendar/day';
import {
  DIARY_DAY_START,
  getDiaryDate,
  getDiaryDayStart,
  getEveningStart,
  SLOTS,
  type Slot,
} from '../calendar/diaryTime';
import { toInstant, type Instant, type TimeOfDay } from '../calendar/wallClock';
import { createEmptyDiaryDay, listSlotRatings, type DiaryDay } from '../diary/diaryDay';
import { BAD_DAY_RATING, SYMPTOMS, type RatingField } from '../diary/ratings';
import type { Settings } from '../settings/settings';
import { describeEntryKey } from './surfaceEdit';

/** How many days of slot changes a surface can follow without the app running. */
const SNAPSHOT_DAY_COUNT = 30;

type Ratings = Partial<Record<RatingField, number>>;

interface SnapshotSlot {
  title: string;
  /** The start of the slot's diary day. A sleep quality tap from then on applies to this slot too. */
  dayStartsAt: Instant;
  startsAt: Instant;
  /** Exclusive. */
  endsAt: Instant;
  ratings: Ratings;
  badDay: boolean;
}

/** What the widgets and the watch draw. Snapshot.swift and Snapshot.kt decode it. */
export interface Snapshot {
  /** When true, `slots` holds no values and a surface must not show those of undrained commands. */
  valuesHidden: boolean;
  /** The values that an undrained Bad day command shows for unrated symptoms. */
  badDayRatings: Ratings;
  /** Commands that `slots` already reflects. A surface must not overlay them. */
  drainedIds: string[];
  /** A surface ignores commands up to this time, and the watch deletes them. */
  erasedAt: Instant | null;
  slots: SnapshotSlot[];
}

interface SnapshotInput {
  range: DayRange;
  diaryDays: readonly DiaryDay[];
  settings: Pick<Settings, 'morningTime' | 'eveningTime' | 'appLockOn'>;
  drainedIds: string[];
  erasedAt: Instant | null;
}

export function getSnapshotRange(now: Instant): DayRange {
  const today = getDiaryDate(now);
  return getRangeStartingOn(today, SNAPSHOT_DAY_COUNT);
}

function getSlotRatings(diaryDay: DiaryDay, slot: Slot): Ratings {
  return Object.fromEntries(listSlotRatings(diaryDay, slot).map(({ field, value }) => [field, value]));
}

function buildDaySlots(diaryDay: DiaryDay, eveningStart: TimeOfDay): SnapshotSlot[] {
  const { date } = diaryDay;
  const nextDate = addDays(date, 1);
  const dayStartsAt = getDiaryDayStart(date);
  // Late log times can put the start of the evening after midnight.
  const eveningDate = eveningStart < DIARY_DAY_START ? nextDate : date;
  const eveningStartsAt = toInstant({ date: eveningDate, time: eveningStart });
  const intervals = {
    morning: { startsAt: dayStartsAt, endsAt: eveningStartsAt },
    evening: { startsAt: eveningStartsAt, endsAt: getDiaryDayStart(nextDate) },
  };
  return SLOTS.map((slot) => ({
    title: describeEntryKey({ date, slot }),
    dayStartsAt,
    ...intervals[slot],
    ratings: getSlotRatings(diaryDay, slot),
    badDay: diaryDay[slot]?.badDay ?? false,
  }));
}

export function buildSnapshot({ range, diaryDays, settings, drainedIds, erasedAt }: SnapshotInput): Snapshot {
  const visibleDays = settings.appLockOn ? [] : diaryDays;
  const eveningStart = getEveningStart(settings);
  return {
    valuesHidden: settings.appLockOn,
    badDayRatings: Object.fromEntries(SYMPTOMS.map((symptom) => [symptom, BAD_DAY_RATING])),
    drainedIds,
    erasedAt,
    slots: listDays(range).flatMap((date) => {
      const diaryDay = visibleDays.find((day) => day.date === date) ?? createEmptyDiaryDay(date);
      return buildDaySlots(diaryDay, eveningStart);
    }),
  };
}
