export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Null when `values` is empty. */
export function computeMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : computeSum(values) / values.length;
}

/** Null when `values` is empty. */
export function computeMax(values: readonly number[]): number | null {
  return values.length === 0 ? null : Math.max(...values);
}

/** Sample standard deviation (n - 1). Null for fewer than two values. */
export function computeStandardDeviation(values: readonly number[]): number | null {
  const mean = computeMean(values);
  if (mean === null || values.length < 2) return null;
  return Math.sqrt(computeSum(values.map((value) => (value - mean) ** 2)) / (values.length - 1));
}

/** Linearly interpolated quantile for `fraction` in [0, 1]. Null when `values` is empty. */
export function computeQuantile(values: readonly number[], fraction: number): number | null {
  const sorted = [...values].sort((left, right) => left - right);
  const position = fraction * (sorted.length - 1);
  const lower = sorted[Math.floor(position)];
  const upper = sorted[Math.ceil(position)];
  if (lower === undefined || upper === undefined) return null;
  return lower + (upper - lower) * (position - Math.floor(position));
}

export function computeMedian(values: readonly number[]): number | null {
  return computeQuantile(values, 0.5);
}

export function dropMissing<Value>(values: readonly (Value | null | undefined)[]): Value[] {
  return values.filter((value): value is Value => value !== null && value !== undefined);
}
