import { describe, expect, it } from 'vitest';
import { createSignal } from '../../test/signals';
import { summarizeReadings, type SignalReading } from './readings';

describe('summarizeReadings', () => {
  it('averages the readings of each date, oldest first', () => {
    const readings: SignalReading[] = [
      { date: '2027-01-06', field: 'hrvMs', value: 30 },
      { date: '2027-01-05', field: 'restingHr', value: 67 },
      { date: '2027-01-06', field: 'hrvMs', value: 41 },
    ];
    expect(summarizeReadings(readings, 'rmssd')).toEqual([
      createSignal('2027-01-05', { restingHr: 67 }),
      createSignal('2027-01-06', { hrvMs: 35.5, hrvMethod: 'rmssd' }),
    ]);
  });

  it('rounds a fractional step total', () => {
    expect(summarizeReadings([{ date: '2027-01-06', field: 'steps', value: 6119.6 }], 'sdnn')).toMatchObject([
      { steps: 6120 },
    ]);
  });

  it.each([
    ['steps', 0],
    ['hrvMs', Number.NaN],
    ['hrvMs', -3],
    ['hrvMs', 0.01],
    ['restingHr', 300.4],
  ] as const)('drops a %s reading of %d', (field, value) => {
    expect(summarizeReadings([{ date: '2027-01-06', field, value }], 'sdnn')).toEqual([]);
  });
});
