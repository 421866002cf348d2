import { describe, expect, it } from 'vitest';
import { fitSerialRegression } from './serialRegression';

describe('fitSerialRegression', () => {
  // Expected values are from NumPy, by inverting the full covariance matrix of each error model.
  it('agrees with dense generalized least squares on a series with gaps', () => {
    const dayIndexes = [0, 1, 2, 3, 5, 6, 7, 11, 12, 13, 14, 15, 17, 18];
    const predictors = [0, 1, 0, 0, 1, 0, 1, 0, 0, 1, 1, 0, 0, 1];
    const responses = [3, 5, 4, 4.5, 7, 6, 7.5, 3, 2.5, 4, 4.5, 3.5, 5, 6];

    const { slope, pValue } = fitSerialRegression(
      dayIndexes.map((dayIndex, index) => ({
        dayIndex,
        predictor: predictors[index]!,
        response: responses[index]!,
      })),
    );

    expect(slope).toBeCloseTo(1.5305417472916072, 9);
    expect(pValue).toBeCloseTo(0.002075825580719201, 9);
  });

  it('gives a finite result for a perfect fit', () => {
    const observations = Array.from({ length: 20 }, (_, dayIndex) => ({
      dayIndex,
      predictor: dayIndex % 2,
      response: 3 * (dayIndex % 2),
    }));

    expect(fitSerialRegression(observations)).toEqual({
      slope: expect.closeTo(3, 9),
      pValue: expect.closeTo(0, 9),
    });
  });
});
