import { listPrecedingMedians } from '../statistics/rolling';

export const PAIN_MEDIAN_DAY_COUNT = 30;
const MIN_PAIN_VALUE_COUNT = 10;

/** For each of consecutive days, the median pain of the 30 days before it, or null with under 10 values. */
export function listPainMedians(dailyPain: readonly (number | null)[]): (number | null)[] {
  return listPrecedingMedians(dailyPain, PAIN_MEDIAN_DAY_COUNT, MIN_PAIN_VALUE_COUNT);
}
