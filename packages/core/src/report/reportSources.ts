import { compareDays, type DayRange } from '../calendar/day';
import type { DaySummary } from '../diary/daySummary';
import { getFlareRange, type Flare } from '../insights/flares/flare';
import { describePattern } from '../insights/patterns/describePattern';
import type { Pattern } from '../insights/patterns/pattern';
import { describeCourse, describeMedicationChange } from '../medications/describeMedication';
import type { MedicationSummary } from '../medications/medicationSummary';
import type { QuestionnaireResult } from '../questionnaires/result';
import type {
  PeriodRecords,
  ReportDay,
  ReportDoseChange,
  ReportFlare,
  ReportMedication,
  ReportScore,
} from './periodRecords';

export interface LatestResults {
  latest: QuestionnaireResult;
  previous: QuestionnaireResult | null;
}

/** What the other topics compute for a period that ends today. */
export interface ReportSources {
  range: DayRange;
  /** The days of `range` and of the period before it. */
  days: readonly DaySummary[];
  results: readonly LatestResults[];
  /** The flares that share a day with `range`, oldest first. */
  flares: readonly Flare[];
  /** Strongest first. */
  patterns: readonly Pattern[];
  medications: readonly MedicationSummary[];
}

// An allowlist, so that a field added to DaySummary does not reach the server by default.
function toReportDay(day: DaySummary): ReportDay {
  return {
    date: day.date,
    isLogged: day.isLogged,
    tooUnwell: day.tooUnwell,
    hasFilledValues: day.hasFilledValues,
    pain: day.pain,
    peakPain: day.peakPain,
    fatigue: day.fatigue,
    fog: day.fog,
    sleepQuality: day.sleepQuality,
    sleepHours: day.sleepHours,
    regions: day.regions,
  };
}

function toReportScore({ latest, previous }: LatestResults): ReportScore {
  const { type, date, score, subscores, meetsCriteria } = latest;
  const { wpi, sss } = subscores;
  const hasCriteria = meetsCriteria !== null && wpi !== undefined && sss !== undefined;
  return {
    type,
    date,
    score,
    criteria: hasCriteria ? { wpi, sss, isMet: meetsCriteria } : null,
    previous: previous && { date: previous.date, score: previous.score },
  };
}

function toReportFlare(flare: Flare, range: DayRange): ReportFlare {
  const { start, end } = getFlareRange(flare, range.end);
  const startedEarlier = start < range.start;
  return {
    start: startedEarlier ? range.start : start,
    end,
    startedEarlier,
    isOngoing: flare.endDate === null,
  };
}

function toReportMedication({
  name,
  courses,
  changes,
  adherence,
  asNeededUse,
}: MedicationSummary): ReportMedication {
  const latestCourse = courses.at(-1);
  if (!latestCourse) throw new RangeError('courses must not be empty');
  const isStopped = changes.at(-1)?.kind === 'stopped';
  return { name, course: describeCourse(latestCourse), isStopped, adherence, asNeededUse };
}

function listDoseChanges({ name, changes }: MedicationSummary): ReportDoseChange[] {
  return changes.map((change) => ({
    date: change.date,
    medicationName: name,
    description: describeMedicationChange(change),
  }));
}

export function buildPeriodRecords(sources: ReportSources): PeriodRecords {
  return {
    range: sources.range,
    days: sources.days.map(toReportDay),
    scores: sources.results.map(toReportScore),
    flares: sources.flares.map((flare) => toReportFlare(flare, sources.range)),
    patterns: sources.patterns.map(describePattern).map(({ title, summary }) => ({ title, means: summary })),
    medications: sources.medications
      .map(toReportMedication)
      .sort((left, right) => Number(left.isStopped) - Number(right.isStopped)),
    doseChanges: sources.medications
      .flatMap(listDoseChanges)
      .sort((left, right) => compareDays(left.date, right.date)),
  };
}
