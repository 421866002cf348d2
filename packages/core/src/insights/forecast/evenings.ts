import { addDays, listDays, type Day, type DayRange } from '../../calendar/day';
import type { DaySummary } from '../../diary/daySummary';
import { BASELINE_DAY_COUNT, MIN_BASELINE_VALUE_COUNT } from '../../signals/baseline';
import type { BodySignal } from '../../signals/bodySignal';
import { listPrecedingMeans } from '../../statistics/rolling';
import { alignToDates, type History } from '../history';
import { listPainMedians } from '../painMedian';

const RECENT_PAIN_DAY_COUNT = 5;

/** The part of a History that the forecast reads. */
export interface ForecastHistory {
  summaries: readonly Pick<DaySummary, 'date' | 'pain' | 'sleepHours' | 'sleepQuality' | 'tooUnwell'>[];
  signals: readonly Pick<BodySignal, 'date' | 'steps'>[];
  pressureSwings: History['pressureSwings'];
}

/** A day's value, with the mean of the 30 days before that day. */
interface Reading {
  value: number;
  usual: number;
}

/** What is known on the evening of `date`. */
export interface Evening {
  date: Day;
  pain: number | null;
  /** The mean of the RECENT_PAIN_DAY_COUNT days that end on `date`. */
  recentPain: number | null;
  /** The median of the 30 days that end on `date`, against which the next day is judged. */
  medianPain: number | null;
  tooUnwell: boolean;
  steps: Reading | null;
  sleepHours: Reading | null;
  sleepQuality: Reading | null;
  swingHpa: number | null;
  nextSwingHpa: number | null;
}

function listReadings(values: readonly (number | null)[]): (Reading | null)[] {
  const means = listPrecedingMeans(values, BASELINE_DAY_COUNT, MIN_BASELINE_VALUE_COUNT);
  return values.map((value, index) => {
    const usual = means[index] ?? null;
    return value === null || usual === null ? null : { value, usual };
  });
}

/** One item for every date of `range`. */
export function listEvenings(history: ForecastHistory, range: DayRange): Evening[] {
  const dates = listDays({ start: range.start, end: addDays(range.end, 1) });
  const summaries = alignToDates(history.summaries, dates);
  const swings = alignToDates(history.pressureSwings, dates);
  const dailyPain = summaries.map((summary) => summary?.pain ?? null);
  const precedingMeans = listPrecedingMeans(dailyPain, RECENT_PAIN_DAY_COUNT, 1);
  const precedingMedians = listPainMedians(dailyPain);
  const steps = listReadings(alignToDates(history.signals, dates).map((signal) => signal?.steps ?? null));
  const sleepHours = listReadings(summaries.map((summary) => summary?.sleepHours ?? null));
  const sleepQuality = listReadings(summaries.map((summary) => summary?.sleepQuality ?? null));

  return dates.slice(0, -1).map((date, index) => ({
    date,
    pain: dailyPain[index] ?? null,
    recentPain: precedingMeans[index + 1] ?? null,
    medianPain: precedingMedians[index + 1] ?? null,
    tooUnwell: summaries[index]?.tooUnwell ?? false,
    steps: steps[index] ?? null,
    sleepHours: sleepHours[index] ?? null,
    sleepQuality: sleepQuality[index] ?? null,
    swingHpa: swings[index]?.swingHpa ?? null,
    nextSwingHpa: swings[index + 1]?.swingHpa ?? null,
  }));
}
