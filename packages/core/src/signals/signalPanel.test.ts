import { describe, expect, it } from 'vitest';
import { createSignal, createSignalsBefore, repeatValues } from '../../test/signals';
import type { BodySignal, SignalField } from './bodySignal';
import { listSignalDays } from './signalPanel';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';

const HISTORY = createSignalsBefore(YESTERDAY, [
  ...repeatValues({ hrvMs: 35, restingHr: 66, steps: 500 }, 10),
  ...repeatValues({ hrvMs: 41, restingHr: 70, steps: 700 }, 10),
]);

function getRow(history: BodySignal[], signal: BodySignal, field: SignalField) {
  const day = listSignalDays([...history, signal], TODAY).find(({ date }) => date === signal.date);
  return day?.rows.find((row) => row.field === field);
}

describe('listSignalDays', () => {
  it('describes each value against its baseline', () => {
    const yesterday = createSignal(YESTERDAY, { hrvMs: 29, restingHr: 69, steps: 914 });
    const [day] = listSignalDays([...HISTORY, yesterday], TODAY);
    expect(day?.rows.map((row) => [row.label, row.valueText, row.baselineText, row.statusText])).toEqual([
      ['Heart rate variability', '29 ms', 'Usually 38 ms', 'Lower than usual'],
      ['Resting heart rate', '69 bpm', 'Usually 68 bpm', 'In your range'],
      ['Steps', '914', 'Usually 600', 'Higher than usual'],
    ]);
  });

  it('lists yesterday before today', () => {
    const signals = [createSignal(YESTERDAY, { steps: 900 }), createSignal(TODAY, { steps: 10 })];
    expect(listSignalDays(signals, TODAY).map((day) => day.title)).toEqual([
      'Body signals, yesterday',
      'Body signals, today',
    ]);
  });

  it('falls back to a finished day 6 days ago', () => {
    expect(listSignalDays([createSignal('2027-01-01', { steps: 900 })], TODAY)).toMatchObject([
      { date: '2027-01-01' },
    ]);
  });

  it('omits a day 7 days ago', () => {
    expect(listSignalDays([createSignal('2026-12-31', { steps: 900 })], TODAY)).toEqual([]);
  });

  it('shows the value and the progress while learning', () => {
    expect(getRow(HISTORY.slice(-9), createSignal(YESTERDAY, { hrvMs: 29 }), 'hrvMs')).toMatchObject({
      valueText: '29 ms',
      baselineText: '9 of 10 days so far',
      status: 'learning',
    });
  });

  it('shows a missing value as missing, never as zero', () => {
    expect(getRow(HISTORY, createSignal(YESTERDAY, { hrvMs: 29 }), 'steps')).toMatchObject({
      valueText: null,
      status: 'missing',
    });
  });

  it("does not flag today's unfinished steps as low", () => {
    expect(getRow(HISTORY, createSignal(TODAY, { steps: 10 }), 'steps')?.status).toBe('unfinished');
  });

  it("flags yesterday's steps as low", () => {
    expect(getRow(HISTORY, createSignal(YESTERDAY, { steps: 10 }), 'steps')?.status).toBe('low');
  });

  it("flags today's steps once they are high", () => {
    expect(getRow(HISTORY, createSignal(TODAY, { steps: 914 }), 'steps')?.status).toBe('high');
  });

  it("flags today's HRV as low", () => {
    expect(getRow(HISTORY, createSignal(TODAY, { hrvMs: 20 }), 'hrvMs')?.status).toBe('low');
  });
});
