import type { Day, DayRange } from '@quiltday/core/calendar/day';
import type { DaySummary } from '@quiltday/core/diary/daySummary';
import type { PainDay } from '@quiltday/core/insights/flares/flare';
import type { History } from '@quiltday/core/insights/history';
import { sql } from 'drizzle-orm';
import { entries, skipDays } from '../schema/diary';
import { pressureDays } from '../schema/pressure';
import { bodySignals } from '../schema/signals';
import type { Database } from '../store';
import { listDaySummaries } from './diary';
import { listBodySignals } from './signals';

// The narrow queries here run after every tap. They aggregate in SQLite and read rows as arrays, which
// skips JSON parsing and Drizzle's mapping of each column.

export type DailyValues = PainDay & Pick<DaySummary, 'sleepHours' | 'sleepQuality'>;

type DailyValuesRow = [
  date: Day,
  pain: number | null,
  peakPain: number | null,
  sleepHours: number | null,
  sleepQuality: number | null,
  badDay: number,
  tooUnwell: number,
];

/** The fields of `listDaySummaries` that flares and the forecast read, oldest first. */
export async function listDailyValues(db: Database, { start, end }: DayRange): Promise<DailyValues[]> {
  const rows = await db.values<DailyValuesRow>(sql`
    with slots (date, pain, sleep_hours, sleep_quality, bad_day, too_unwell) as (
      select ${entries.date}, ${entries.pain}, ${entries.sleepHours}, ${entries.sleepQuality}, ${entries.badDay}, 0
      from ${entries} where ${entries.date} between ${start} and ${end}
      union all
      select ${skipDays.date}, null, null, null, 0, 1
      from ${skipDays} where ${skipDays.date} between ${start} and ${end}
    )
    select date, avg(pain), max(pain), max(sleep_hours), max(sleep_quality), max(bad_day), max(too_unwell)
    from slots group by date order by date`);
  return rows.map(([date, pain, peakPain, sleepHours, sleepQuality, badDay, tooUnwell]) => ({
    date,
    pain,
    peakPain,
    sleepHours,
    sleepQuality,
    badDay: badDay === 1,
    tooUnwell: tooUnwell === 1,
  }));
}

/** The dates in `range` that have a step count, oldest first. */
export async function listStepCounts(
  db: Database,
  { start, end }: DayRange,
): Promise<{ date: Day; steps: number }[]> {
  const rows = await db.values<[date: Day, steps: number]>(sql`
    select ${bodySignals.date}, ${bodySignals.steps} from ${bodySignals}
    where ${bodySignals.date} between ${start} and ${end} and ${bodySignals.steps} is not null
    order by ${bodySignals.date}`);
  return rows.map(([date, steps]) => ({ date, steps }));
}

export async function listPressureSwings(
  db: Database,
  { start, end }: DayRange,
): Promise<History['pressureSwings']> {
  const rows = await db.values<[date: Day, swingHpa: number]>(sql`
    select ${pressureDays.date}, ${pressureDays.swingHpa} from ${pressureDays}
    where ${pressureDays.date} between ${start} and ${end} order by ${pressureDays.date}`);
  return rows.map(([date, swingHpa]) => ({ date, swingHpa }));
}

export async function getHistory(db: Database, range: DayRange): Promise<History> {
  const [summaries, signals, pressureSwings] = await Promise.all([
    listDaySummaries(db, range),
    listBodySignals(db, range),
    listPressureSwings(db, range),
  ]);
  return { summaries, signals, pressureSwings };
}
