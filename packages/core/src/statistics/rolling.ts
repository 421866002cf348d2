/** Binary search for the first index of `sorted` whose value is at least `value`. */
function findLowerBound(sorted: readonly number[], value: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] ?? value) < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

function getSortedMedian(sorted: readonly number[]): number | null {
  const lower = sorted[(sorted.length - 1) >> 1];
  const upper = sorted[sorted.length >> 1];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/**
 * For each index, the median of the `windowSize` values before it, or null when fewer than `minCount`
 * of them are known. The window is kept sorted, so no step sorts it again.
 */
export function listPrecedingMedians(
  values: readonly (number | null)[],
  windowSize: number,
  minCount: number,
): (number | null)[] {
  const sorted: number[] = [];
  return values.map((value, index) => {
    const median = sorted.length >= minCount ? getSortedMedian(sorted) : null;
    const expired = index >= windowSize ? (values[index - windowSize] ?? null) : null;
    if (expired !== null) sorted.splice(findLowerBound(sorted, expired), 1);
    if (value !== null) sorted.splice(findLowerBound(sorted, value), 0, value);
    return median;
  });
}

/** As `listPrecedingMedians`, for the mean. */
export function listPrecedingMeans(
  values: readonly (number | null)[],
  windowSize: number,
  minCount: number,
): (number | null)[] {
  let sum = 0;
  let count = 0;
  return values.map((value, index) => {
    const mean = count >= minCount ? sum / count : null;
    const expired = index >= windowSize ? (values[index - windowSize] ?? null) : null;
    sum += (value ?? 0) - (expired ?? 0);
    count += Number(value !== null) - Number(expired !== null);
    return mean;
  });
}
