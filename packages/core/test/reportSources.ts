import type { Pattern } from '../src/insights/patterns/pattern';
import { toResult, type QuestionnaireRecord } from '../src/questionnaires/result';
import type { LatestResults, ReportSources } from '../src/report/reportSources';
import { REPORT_RANGE } from './periodRecords';
import { parseLocalTime } from './time';

/** Defaults to pain 25% higher after days with over 8,000 steps. */
export function createReportPattern(overrides: Partial<Pattern> = {}): Pattern {
  return {
    factor: 'steps',
    cutoff: 8000,
    metric: 'pain',
    lagDays: 1,
    meanWith: 5,
    meanWithout: 4,
    nWith: 31,
    nWithout: 74,
    effectPct: 25,
    pValue: 0.0001,
    adjustedPValue: 0.01,
    ...overrides,
  };
}

/** A GAD-7 with `answer` for each of its seven items. */
export function createGad7Record(date: string, answer: number): QuestionnaireRecord {
  const answers = Object.fromEntries(Array.from({ length: 7 }, (_, index) => [`item${index + 1}`, answer]));
  return { id: `gad7-${date}`, type: 'GAD7', answers, date, takenAt: parseLocalTime(`${date}T12:00`) };
}

/** A GAD-7 score of 14 that follows a score of 7. */
export function createGad7Results(previousDate: string, latestDate: string): LatestResults {
  return {
    previous: toResult(createGad7Record(previousDate, 1)),
    latest: toResult(createGad7Record(latestDate, 2)),
  };
}

/** Sources of REPORT_RANGE that hold only `overrides`. */
export function createReportSources(overrides: Partial<ReportSources> = {}): ReportSources {
  return {
    range: REPORT_RANGE,
    days: [],
    results: [],
    flares: [],
    patterns: [],
    medications: [],
    ...overrides,
  };
}
