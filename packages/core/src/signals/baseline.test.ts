import fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';
import { createSignal, createSignalsBefore, repeatValues } from '../../test/signals';
import { computeBaseline, getSignalFlag } from './baseline';

const DATE = '2027-01-31';

// The mean is 60 and the squared deviations sum to 36, so the sample SD is sqrt(36 / 9) = 2.
const TEN_VALUES = [57, 57, 63, 63, 60, 60, 60, 60, 60, 60];

function computeHeartBaseline(values: number[]) {
  const signals = createSignalsBefore(
    DATE,
    values.map((restingHr) => ({ restingHr })),
  );
  return computeBaseline(signals, 'restingHr', DATE);
}

function getFlag(value: number, baselineValues: number[]) {
  const baseline = computeHeartBaseline(baselineValues);
  assert(baseline.kind === 'ready');
  return getSignalFlag(value, baseline);
}

describe('computeBaseline', () => {
  it('is learning with 9 values', () => {
    expect(computeHeartBaseline(TEN_VALUES.slice(1))).toEqual({ kind: 'learning', valueCount: 9 });
  });

  it('is ready with 10 values', () => {
    expect(computeHeartBaseline(TEN_VALUES)).toEqual({
      kind: 'ready',
      mean: 60,
      standardDeviation: 2,
      valueCount: 10,
    });
  });

  it.each([
    ['31 days before', '2026-12-31', 0],
    ['30 days before', '2027-01-01', 1],
    ['the day before', '2027-01-30', 1],
    ['the date itself', DATE, 0],
  ])('counts a value from %s (%s) %i times', (_name, date, valueCount) => {
    expect(computeBaseline([createSignal(date, { steps: 5000 })], 'steps', DATE).valueCount).toBe(valueCount);
  });

  it('does not count a day that has only another signal', () => {
    const signals = createSignalsBefore(DATE, repeatValues({ restingHr: 60 }, 20));
    expect(computeBaseline(signals, 'steps', DATE)).toEqual({ kind: 'learning', valueCount: 0 });
  });

  describe('with three HRV methods', () => {
    const history = createSignalsBefore(DATE, [
      ...repeatValues({ hrvMs: 70, hrvMethod: null }, 10),
      ...repeatValues({ hrvMs: 40, hrvMethod: 'sdnn' }, 10),
      ...repeatValues({ hrvMs: 25, hrvMethod: 'rmssd' }, 10),
    ]);

    it.each([
      [null, 70],
      ['sdnn', 40],
      ['rmssd', 25],
    ] as const)('compares a value of method %s only with that method', (hrvMethod, mean) => {
      const signals = [...history, createSignal(DATE, { hrvMs: 30, hrvMethod })];
      expect(computeBaseline(signals, 'hrvMs', DATE)).toMatchObject({ mean, valueCount: 10 });
    });

    it('uses the latest method when the date has no value', () => {
      expect(computeBaseline(history, 'hrvMs', DATE)).toMatchObject({ mean: 25, valueCount: 10 });
    });
  });
});

describe('getSignalFlag', () => {
  it.each([58, 62])('does not flag %i, at exactly 1 SD', (value) => {
    expect(getFlag(value, TEN_VALUES)).toBe('usual');
  });

  it.each([
    [57.9, 'low'],
    [62.1, 'high'],
  ])('flags %d, just beyond 1 SD, as %s', (value, expected) => {
    expect(getFlag(value, TEN_VALUES)).toBe(expected);
  });

  it('does not flag exactly 1 SD when the values are inexact in binary', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 400 }), (tenths) => {
        const values = TEN_VALUES.map((value) => value + tenths / 10);
        expect(getFlag(62 + tenths / 10, values)).toBe('usual');
      }),
    );
  });

  it('does not flag the value of a constant baseline', () => {
    fc.assert(
      fc.property(fc.integer({ min: 300, max: 1200 }), fc.integer({ min: 10, max: 30 }), (tenths, count) => {
        expect(getFlag(tenths / 10, Array(count).fill(tenths / 10))).toBe('usual');
      }),
    );
  });

  it('flags any other value against a constant baseline', () => {
    expect(getFlag(61, Array(10).fill(60))).toBe('high');
  });
});
