import { listDays } from '../src/calendar/day';
import type { PeriodRecords, ReportDay, ReportMedication } from '../src/report/periodRecords';

export const REPORT_RANGE = { start: '2026-12-09', end: '2027-01-07' };

export function createReportDay(date: string, overrides: Partial<ReportDay> = {}): ReportDay {
  return {
    date,
    isLogged: true,
    tooUnwell: false,
    hasFilledValues: false,
    pain: null,
    peakPain: overrides.pain ?? null,
    fatigue: null,
    fog: null,
    sleepQuality: null,
    sleepHours: null,
    regions: [],
    ...overrides,
  };
}

export function createReportMedication(overrides: Partial<ReportMedication> = {}): ReportMedication {
  return {
    name: 'Amitriptyline',
    course: '25 mg, every day at 22:00',
    isStopped: false,
    adherence: { dueCount: 30, takenCount: 27, skippedCount: 1, notRecordedCount: 2 },
    asNeededUse: null,
    ...overrides,
  };
}

/** Records of REPORT_RANGE that hold only `overrides`. */
export function createPeriodRecords(overrides: Partial<PeriodRecords> = {}): PeriodRecords {
  return {
    range: REPORT_RANGE,
    days: [],
    scores: [],
    flares: [],
    patterns: [],
    medications: [],
    doseChanges: [],
    ...overrides,
  };
}

/** The `records` of a valid brief request: pain 4.5 on 28 of 30 days, one score, pattern and medication. */
export function createBriefRecords(overrides: Partial<PeriodRecords> = {}): PeriodRecords {
  return createPeriodRecords({
    days: listDays(REPORT_RANGE)
      .slice(2)
      .map((date) => createReportDay(date, { pain: 4.5, peakPain: 5, fatigue: 6, regions: ['lower back'] })),
    scores: [{ type: 'FIQR', date: '2027-01-05', score: 52, criteria: null, previous: null }],
    patterns: [
      {
        title: 'Pain +24% after days with over 8,000 steps',
        means: '5.7 on 31 days, against 4.6 on 74.',
      },
    ],
    medications: [createReportMedication()],
    ...overrides,
  });
}
