import computeTCdf from '@stdlib/stats-base-dists-t-cdf';
import { computeMean, computeStandardDeviation } from './descriptive';

/** The two-sided p-value of Welch's t-test. Null when either sample has fewer than two values. */
export function computeWelchPValue(left: readonly number[], right: readonly number[]): number | null {
  const leftMean = computeMean(left);
  const rightMean = computeMean(right);
  const leftDeviation = computeStandardDeviation(left);
  const rightDeviation = computeStandardDeviation(right);
  if (leftMean === null || rightMean === null || leftDeviation === null || rightDeviation === null)
    return null;

  const leftVariance = leftDeviation ** 2 / left.length;
  const rightVariance = rightDeviation ** 2 / right.length;
  const variance = leftVariance + rightVariance;
  if (variance === 0) return leftMean === rightMean ? 1 : 0;
  // Welch-Satterthwaite equation.
  const degreesOfFreedom =
    variance ** 2 / (leftVariance ** 2 / (left.length - 1) + rightVariance ** 2 / (right.length - 1));
  return 2 * computeTCdf(-Math.abs(leftMean - rightMean) / Math.sqrt(variance), degreesOfFreedom);
}
