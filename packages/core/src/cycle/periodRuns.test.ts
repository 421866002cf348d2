import { describe, expect, it } from 'vitest';
import { listPeriodRuns } from './periodRuns';

const JANUARY = { start: '2027-01-01', end: '2027-01-31' };

function listJanuaryRuns(...periodDates: string[]) {
  return listPeriodRuns(
    periodDates.map((date) => ({ date, tags: ['period'] })),
    JANUARY,
  );
}

describe('listPeriodRuns', () => {
  it('bridges one missing day', () => {
    expect(listJanuaryRuns('2027-01-03', '2027-01-04', '2027-01-06')).toEqual([
      { start: '2027-01-03', end: '2027-01-06' },
    ]);
  });

  it('does not bridge two missing days', () => {
    expect(listJanuaryRuns('2027-01-03', '2027-01-06')).toEqual([
      { start: '2027-01-03', end: '2027-01-03' },
      { start: '2027-01-06', end: '2027-01-06' },
    ]);
  });

  it('ignores other tags', () => {
    expect(listPeriodRuns([{ date: '2027-01-03', tags: ['stress'] }], JANUARY)).toEqual([]);
  });

  it('clips runs to both ends of the range', () => {
    expect(listJanuaryRuns('2026-12-31', '2027-01-02', '2027-01-31', '2027-02-01')).toEqual([
      { start: '2027-01-01', end: '2027-01-02' },
      { start: '2027-01-31', end: '2027-01-31' },
    ]);
  });

  it('omits a run outside the range', () => {
    expect(listJanuaryRuns('2026-12-30', '2026-12-31')).toEqual([]);
  });
});
