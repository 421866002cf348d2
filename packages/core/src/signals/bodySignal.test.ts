import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSignal } from '../../test/signals';
import { listChangedSignals, mergeBodySignal } from './bodySignal';

const DATE = '2027-01-06';

const signalArbitrary = fc.record({
  date: fc.constant(DATE),
  hrvMs: fc.option(fc.integer({ min: 1, max: 200 })),
  hrvMethod: fc.constantFrom('sdnn', 'rmssd', null),
  restingHr: fc.option(fc.integer({ min: 40, max: 120 })),
  steps: fc.option(fc.nat(30_000)),
});

describe('mergeBodySignal', () => {
  const stored = createSignal(DATE, { hrvMs: 38, hrvMethod: 'sdnn', restingHr: 67, steps: 900 });

  it('keeps each stored value that the incoming signal lacks', () => {
    expect(mergeBodySignal(stored, createSignal(DATE, { steps: 6120 }))).toEqual({ ...stored, steps: 6120 });
  });

  it('does not give the stored method to an incoming HRV value with a blank method', () => {
    expect(mergeBodySignal(stored, createSignal(DATE, { hrvMs: 55 }))).toMatchObject({
      hrvMs: 55,
      hrvMethod: null,
    });
  });
});

describe('listChangedSignals', () => {
  it('omits a new date that has no value', () => {
    expect(listChangedSignals([], [createSignal(DATE, {})])).toEqual([]);
  });

  it('finds no change in a signal that was already merged', () => {
    fc.assert(
      fc.property(signalArbitrary, signalArbitrary, (stored, incoming) => {
        expect(listChangedSignals([mergeBodySignal(stored, incoming)], [incoming])).toEqual([]);
      }),
    );
  });
});
