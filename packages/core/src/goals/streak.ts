import { listDays, type Day } from '../calendar/day';
import { toDiaryDate } from '../calendar/diaryTime';
import { toDateTimeKey, type WallClock } from '../calendar/wallClock';
import { listScheduledDoses, toCalendarRange } from '../medications/doses';
import type { Course } from '../medications/medication';

export interface Streak {
  streak: number;
  bestStreak: number;
}

export interface StreakCalendar {
  /** The current diary date. */
  today: Day;
  skipDates: ReadonlySet<Day>;
}

/** `results` holds each date on which the goal applied and whether it was met, oldest first. */
function computeStreak(results: Iterable<[Day, boolean]>, { today, skipDates }: StreakCalendar): Streak {
  let streak = 0;
  let bestStreak = 0;
  for (const [date, isMet] of results) {
    if (date > today || skipDates.has(date)) continue;
    if (isMet) streak += 1;
    else if (date < today) streak = 0;
    bestStreak = Math.max(bestStreak, streak);
  }
  return { streak, bestStreak };
}

export function computeLoggingStreak(loggedDates: ReadonlySet<Day>, calendar: StreakCalendar): Streak {
  const start = [...loggedDates].reduce((first, date) => (date < first ? date : first), calendar.today);
  const dates = listDays({ start, end: calendar.today });
  const results = dates.map((date): [Day, boolean] => [date, loggedDates.has(date)]);
  return computeStreak(results, calendar);
}

/**
 * A diary day is a success when every dose due on it was taken. `takenDoseKeys` holds the `toDateTimeKey`
 * of each scheduled dose that was taken.
 */
export function computeMedicationStreak(
  courses: readonly Course[],
  takenDoseKeys: ReadonlySet<string>,
  calendar: StreakCalendar,
): Streak {
  const range = toCalendarRange({ start: courses[0]?.startDate ?? calendar.today, end: calendar.today });
  const isTaken = (wallClock: WallClock): boolean => takenDoseKeys.has(toDateTimeKey(wallClock));
  const results = new Map<Day, boolean>();
  for (const dose of listScheduledDoses(courses, range, isTaken)) {
    const wasTaken = isTaken(dose);
    if (!dose.isTracked && !wasTaken) continue;
    const date = toDiaryDate(dose);
    results.set(date, wasTaken && (results.get(date) ?? true));
  }
  return computeStreak(results, calendar);
}
