import { describe, expect, it } from 'vitest';
import { computeWelchPValue } from './tTest';

describe('computeWelchPValue', () => {
  // Expected values are from SciPy 1.17.1: ttest_ind(left, right, equal_var=False).
  it.each([
    [[6, 7, 5.5, 8, 6.5, 7, 9], [4, 5, 4.5, 6, 3, 5, 5.5, 4, 4.5, 6.5], 0.0019618313022328336],
    [[1, 2], [2, 4, 9], 0.23120073225382642],
    [[5, 5, 5, 5, 5, 5, 5], [3, 4, 6, 2, 5, 4, 3], 0.0656388512825877],
    [[9, 9.5, 10, 9, 9.5, 10, 9], [1, 1.5, 1, 0.5, 1, 2, 1, 1], 3.893376747638993e-14],
  ])('agrees with SciPy for %j against %j', (left, right, expected) => {
    expect(computeWelchPValue(left, right)! / expected).toBeCloseTo(1, 9);
  });

  it('gives 1 for equal constant samples', () => {
    expect(computeWelchPValue([4, 4, 4], [4, 4])).toBe(1);
  });

  it('gives 0 for different constant samples', () => {
    expect(computeWelchPValue([4, 4, 4], [6, 6])).toBe(0);
  });

  it('gives null for a sample of one value', () => {
    expect(computeWelchPValue([4], [5, 6])).toBeNull();
  });
});
