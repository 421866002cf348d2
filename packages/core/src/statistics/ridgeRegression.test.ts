import { describe, expect, it } from 'vitest';
import { createRidgeFitter } from './ridgeRegression';

const PRIOR = {
  weights: [
    { mean: 0, deviation: 1 },
    { mean: 1, deviation: 0.5 },
  ],
  residualDeviation: 2,
  residualSampleCount: 3,
};
const SAMPLES = [
  { features: [1, 0], target: 1 },
  { features: [1, 1], target: 2.5 },
  null,
  { features: [1, 2], target: 5 },
  { features: [1, 4], target: 8 },
];
// From NumPy, by solving the penalized normal equations.
const EXPECTED_MODEL = {
  weights: [expect.closeTo(0.7570850202429151, 9), expect.closeTo(1.491902834008097, 9)],
  residualDeviation: expect.closeTo(1.4800468345540385, 9),
};

describe('createRidgeFitter', () => {
  it('agrees with the closed-form solution', () => {
    expect(createRidgeFitter(SAMPLES, PRIOR)(0, 5)).toEqual(EXPECTED_MODEL);
  });

  it('ignores samples outside the window', () => {
    const outlier = { features: [1, 9], target: -50 };
    expect(createRidgeFitter([outlier, ...SAMPLES, outlier], PRIOR)(1, 6)).toEqual(EXPECTED_MODEL);
  });

  it('gives the prior for an empty window', () => {
    expect(createRidgeFitter(SAMPLES, PRIOR)(2, 2)).toEqual({ weights: [0, 1], residualDeviation: 2 });
  });

  it('rejects a window past the last sample', () => {
    expect(() => createRidgeFitter(SAMPLES, PRIOR)(0, 6)).toThrow(RangeError);
  });
});
