import { describe, expect, it } from 'vitest';
import { getReportRange } from './reportPeriod';

describe('the range of a report on 7 January 2027', () => {
  it.each([
    ['last30Days', '2026-06-01', '2026-12-09'],
    ['last90Days', '2026-06-01', '2026-10-10'],
    ['sinceLastVisit', '2026-06-01', '2026-06-01'],
    ['sinceLastVisit', null, '2026-12-09'],
    ['sinceLastVisit', '2026-01-07', '2026-01-07'],
    ['sinceLastVisit', '2026-01-06', '2026-01-07'],
  ] as const)('for %s with the last visit on %s starts on %s', (period, lastVisitDate, start) => {
    expect(getReportRange(period, '2027-01-07', lastVisitDate)).toEqual({ start, end: '2027-01-07' });
  });
});
