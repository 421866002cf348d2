import { getRangeBefore, type Day, type DayRange } from '../../calendar/day';
import { computeMean, dropMissing } from '../../statistics/descriptive';
import { formatCount, formatMean, formatNumber } from '../../text/formatNumber';
import { formatList } from '../../text/formatWords';
import { listHistoryDays, type History } from '../history';
import type { Flare } from './flare';

const LEAD_UP_DAY_COUNT = 3;

/** A day before or during a flare. Null means unknown. */
export interface FlareDay {
  date: Day;
  pain: number | null;
  fatigue: number | null;
  fog: number | null;
  sleepQuality: number | null;
  sleepHours: number | null;
  tooUnwell: boolean;
  tags: string[];
  steps: number | null;
  swingHpa: number | null;
}

export function getLeadUpRange(flare: Flare): DayRange {
  return getRangeBefore(flare.startDate, LEAD_UP_DAY_COUNT);
}

/** One item for every date of `range`. */
export function listFlareDays(history: History, range: DayRange): FlareDay[] {
  return listHistoryDays(history, range).map(({ date, summary, signal, swingHpa }) => ({
    date,
    pain: summary?.pain ?? null,
    fatigue: summary?.fatigue ?? null,
    fog: summary?.fog ?? null,
    sleepQuality: summary?.sleepQuality ?? null,
    sleepHours: summary?.sleepHours ?? null,
    tooUnwell: summary?.tooUnwell ?? false,
    tags: summary?.tags ?? [],
    steps: signal?.steps ?? null,
    swingHpa,
  }));
}

/** One sentence for each kind of value that `leadUpDays` hold. Never empty. */
export function describeLeadUp(leadUpDays: readonly FlareDay[]): string[] {
  const describeMean = (
    field: 'pain' | 'sleepHours' | 'sleepQuality' | 'steps',
    describe: (mean: number) => string,
  ): string | null => {
    const values = dropMissing(leadUpDays.map((day) => day[field]));
    const mean = computeMean(values);
    return mean === null ? null : `${describe(mean)} (${formatCount(values.length, 'day')}).`;
  };
  const swings = dropMissing(leadUpDays.map((day) => day.swingHpa));
  const tags = [...new Set(leadUpDays.flatMap((day) => day.tags))];
  const sentences = dropMissing([
    describeMean('pain', (mean) => `Pain averaged ${formatMean(mean)}`),
    describeMean('sleepHours', (mean) => `Sleep averaged ${formatMean(mean)} hours`),
    describeMean('sleepQuality', (mean) => `Sleep quality averaged ${formatMean(mean)}`),
    describeMean('steps', (mean) => `Steps averaged ${formatNumber(mean, 0)}`),
    swings.length > 0 ? `The largest pressure swing was ${formatNumber(Math.max(...swings))} hPa.` : null,
    tags.length > 0 ? `You tagged ${formatList(tags)}.` : null,
  ]);
  return sentences.length > 0 ? sentences : ['There is nothing to show for the three days before.'];
}
