import { addDays, countDays, type Day, type DayRange } from '@quiltday/core/calendar/day';
import { summarizeDays } from '@quiltday/core/diary/daySummary';
import type { History } from '@quiltday/core/insights/history';
import type { BodySignal } from '@quiltday/core/signals/bodySignal';
import { logDay } from './logging';
import type { Profile } from './profile';
import type { Random } from './random';
import { simulateTrueDays, type TrueDay } from './trueDays';

export function toBodySignal(date: Day, { hrvMs, restingHr, steps }: TrueDay): BodySignal {
  return { date, hrvMs, hrvMethod: 'sdnn', restingHr, steps };
}

/** What the app would hold for the person of `profile` over `range`. */
export function simulateHistory(random: Random, profile: Profile, range: DayRange): History {
  const days = simulateTrueDays(random, profile, countDays(range)).map((trueDay, index) => ({
    date: addDays(range.start, index),
    trueDay,
  }));
  return {
    summaries: summarizeDays(days.map(({ date, trueDay }) => logDay(random, profile, date, trueDay))),
    signals: days.map(({ date, trueDay }) => toBodySignal(date, trueDay)),
    pressureSwings: days.map(({ date, trueDay }) => ({ date, swingHpa: trueDay.swingHpa })),
  };
}
