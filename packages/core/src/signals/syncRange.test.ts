import { describe, expect, it } from 'vitest';
import { getSyncRange } from './syncRange';

describe('getSyncRange', () => {
  it.each([
    ['a year when nothing is stored', null, '2026-01-31'],
    ['30 days when today is stored', '2027-01-30', '2027-01-01'],
    ['30 days when a future date is stored', '2027-06-01', '2027-01-01'],
    ['from the last stored date after a longer gap', '2026-11-15', '2026-11-15'],
    ['at most a year', '2020-01-01', '2026-01-31'],
  ])('reads %s', (_name, lastStoredDate, start) => {
    expect(getSyncRange(lastStoredDate, '2027-01-30')).toEqual({ start, end: '2027-01-30' });
  });
});
