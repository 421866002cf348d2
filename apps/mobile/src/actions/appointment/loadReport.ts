import type { Day, DayRange } from '@quiltday/core/calendar/day';
import { getDiaryDate } from '@quiltday/core/calendar/diaryTime';
import type { Instant } from '@quiltday/core/calendar/wallClock';
import { summarizeMedications } from '@quiltday/core/medications/medicationSummary';
import { QUESTIONNAIRE_TYPES } from '@quiltday/core/questionnaires/instrument';
import { draftQuestions } from '@quiltday/core/report/draftQuestions';
import { getPreviousRange, summarizePeriod, type PeriodSummary } from '@quiltday/core/report/periodSummary';
import { getReportRange, type ReportPeriod } from '@quiltday/core/report/reportPeriod';
import {
  buildPeriodRecords,
  type LatestResults,
  type ReportSources,
} from '@quiltday/core/report/reportSources';
import { listDaySummaries } from '@quiltday/storage/queries/diary';
import { listMedicationRecords } from '@quiltday/storage/queries/medications';
import { getLatestResult, getPreviousResult } from '@quiltday/storage/queries/questionnaires';
import { getLastVisitDate } from '@quiltday/storage/queries/visits';
import type { Database } from '@quiltday/storage/store';
import { loadFlaresInRange } from '../flares/loadFlares';
import { loadPatternSearch } from '../insights/loadPatterns';

export interface Report {
  summary: PeriodSummary;
  draftedQuestions: string[];
  /** Null when no visit precedes today, in which case "since last visit" is not offered. */
  lastVisitDate: Day | null;
}

async function listLatestResults(db: Database): Promise<LatestResults[]> {
  const results: LatestResults[] = [];
  for (const type of QUESTIONNAIRE_TYPES) {
    const latest = await getLatestResult(db, type);
    if (latest) results.push({ latest, previous: await getPreviousResult(db, latest) });
  }
  return results;
}

/** `range` must end on the diary date of `now`. */
export async function loadReportSources(db: Database, range: DayRange, now: Instant): Promise<ReportSources> {
  const today = range.end;
  return {
    range,
    days: await listDaySummaries(db, { start: getPreviousRange(range).start, end: today }),
    results: await listLatestResults(db),
    flares: await loadFlaresInRange(db, range, today),
    patterns: (await loadPatternSearch(db, today)).patterns,
    medications: summarizeMedications(await listMedicationRecords(db, range), range, now),
  };
}

export async function loadReport(db: Database, period: ReportPeriod, now: Instant): Promise<Report> {
  const today = getDiaryDate(now);
  const lastVisitDate = await getLastVisitDate(db, today);
  const sources = await loadReportSources(db, getReportRange(period, today, lastVisitDate), now);
  const summary = summarizePeriod(buildPeriodRecords(sources));
  return { summary, draftedQuestions: draftQuestions(summary, sources.patterns), lastVisitDate };
}
