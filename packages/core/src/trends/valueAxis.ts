import { MAX_RATING } from '../diary/ratings';

export interface ValueAxis {
  min: number;
  max: number;
}

export const RATING_AXIS: ValueAxis = { min: 0, max: MAX_RATING };

/** An axis with round bounds that contains all of `values`, which must not be empty. */
export function fitValueAxis(values: readonly number[]): ValueAxis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const step = 10 ** Math.floor(Math.log10(Math.max(1, (highest - lowest) / 2)));
  const min = Math.floor(lowest / step) * step;
  const max = Math.ceil(highest / step) * step;
  return { min, max: max === min ? min + step : max };
}
