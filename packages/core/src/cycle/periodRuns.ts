import { countDaysBetween, type DayRange } from '../calendar/day';
import type { DaySummary } from '../diary/daySummary';
import { PERIOD_TAG } from '../diary/tags';

const MAX_BRIDGED_DAY_COUNT = 1;

/**
 * The runs of the period tag, clipped to `range`, oldest first. One untagged or unlogged day between two
 * tagged days is part of the run. `days` must be sorted oldest first, and may extend beyond `range`.
 */
export function listPeriodRuns(
  days: readonly Pick<DaySummary, 'date' | 'tags'>[],
  range: DayRange,
): DayRange[] {
  const runs: DayRange[] = [];
  for (const { date } of days.filter((day) => day.tags.includes(PERIOD_TAG))) {
    const lastRun = runs.at(-1);
    if (lastRun !== undefined && countDaysBetween(lastRun.end, date) - 1 <= MAX_BRIDGED_DAY_COUNT) {
      lastRun.end = date;
    } else {
      runs.push({ start: date, end: date });
    }
  }
  return runs
    .filter((run) => run.end >= range.start && run.start <= range.end)
    .map((run) => ({
      start: run.start < range.start ? range.start : run.start,
      end: run.end > range.end ? range.end : run.end,
    }));
}
