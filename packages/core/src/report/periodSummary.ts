import { countDays, getRangeBefore, isInRange, type DayRange } from '../calendar/day';
import { RATING_FIELDS } from '../diary/ratings';
import { REGIONS, type Region } from '../diary/regions';
import { compareScores, type ScoreChange } from '../questionnaires/result';
import { getBand } from '../questionnaires/scoring';
import { computeMax, computeMean, computeSum, dropMissing } from '../statistics/descriptive';
import { roundToTenth } from '../statistics/rounding';
import type {
  PeriodRecords,
  ReportDay,
  ReportDoseChange,
  ReportFlare,
  ReportMedication,
  ReportPattern,
  ReportScore,
} from './periodRecords';

export const TOP_PATTERN_COUNT = 3;

const REPORT_METRICS = [...RATING_FIELDS, 'sleepHours'] as const;
export type ReportMetric = (typeof REPORT_METRICS)[number];

interface PeriodMean {
  mean: number;
  dayCount: number;
}

export interface MetricSummary {
  metric: ReportMetric;
  current: PeriodMean | null;
  previous: PeriodMean | null;
  /** The difference of the two rounded means, so the printed numbers add up. */
  difference: number | null;
}

interface RegionFrequency {
  region: Region;
  dayCount: number;
  /** Relative to `regionDayCount`, because a day with no region marked is unknown. */
  percent: number;
}

type FlareSummary = ReportFlare & { dayCount: number; peakPain: number | null };

export type ScoreSummary = ReportScore & { band: string; change: ScoreChange | null };

/** Every number of the appointment screen, the PDF and the brief's prompt, already rounded for display. */
export interface PeriodSummary {
  range: DayRange;
  dayCount: number;
  loggedDayCount: number;
  tooUnwellDayCount: number;
  /** Days that hold a value filled in by Bad day. */
  filledDayCount: number;
  /** The days of `range` that have a record, oldest first. */
  days: ReportDay[];
  metrics: MetricSummary[];
  flares: FlareSummary[];
  flareDayCount: number;
  /** Days with at least one region marked. */
  regionDayCount: number;
  /** The regions that were marked, most frequent first. */
  regions: RegionFrequency[];
  scores: ScoreSummary[];
  medications: ReportMedication[];
  doseChanges: ReportDoseChange[];
  patterns: ReportPattern[];
}

/** The range of equal length that ends on the day before `range`. */
export function getPreviousRange(range: DayRange): DayRange {
  return getRangeBefore(range.start, countDays(range));
}

function filterDays(days: readonly ReportDay[], range: DayRange): ReportDay[] {
  return days.filter((day) => isInRange(day.date, range));
}

function computePeriodMean(days: readonly ReportDay[], metric: ReportMetric): PeriodMean | null {
  const values = dropMissing(days.map((day) => day[metric]));
  const mean = computeMean(values);
  return mean === null ? null : { mean: roundToTenth(mean), dayCount: values.length };
}

/** The mean of each metric over `range` and over the range before it. */
export function summarizeMetrics(days: readonly ReportDay[], range: DayRange): MetricSummary[] {
  const currentDays = filterDays(days, range);
  const previousDays = filterDays(days, getPreviousRange(range));
  return REPORT_METRICS.map((metric) => {
    const current = computePeriodMean(currentDays, metric);
    const previous = computePeriodMean(previousDays, metric);
    const difference = current && previous ? roundToTenth(current.mean - previous.mean) : null;
    return { metric, current, previous, difference };
  });
}

function summarizeFlare(flare: ReportFlare, days: readonly ReportDay[]): FlareSummary {
  const painRatings = dropMissing(filterDays(days, flare).map((day) => day.peakPain));
  return {
    ...flare,
    dayCount: countDays(flare),
    peakPain: computeMax(painRatings),
  };
}

function summarizeRegions(regionDays: readonly ReportDay[]): RegionFrequency[] {
  return REGIONS.map((region) => ({
    region,
    dayCount: regionDays.filter((day) => day.regions.includes(region)).length,
  }))
    .filter(({ dayCount }) => dayCount > 0)
    .map((frequency) => ({
      ...frequency,
      percent: Math.round((100 * frequency.dayCount) / regionDays.length),
    }))
    .sort((left, right) => right.dayCount - left.dayCount);
}

function summarizeScore(reportScore: ReportScore): ScoreSummary {
  const { type, score, previous } = reportScore;
  return {
    ...reportScore,
    band: getBand(type, score),
    change: previous && compareScores(type, previous.score, score),
  };
}

export function summarizePeriod(records: PeriodRecords): PeriodSummary {
  const { range } = records;
  const days = filterDays(records.days, range);
  const regionDays = days.filter((day) => day.regions.length > 0);
  const flares = records.flares.map((flare) => summarizeFlare(flare, days));
  return {
    range,
    dayCount: countDays(range),
    loggedDayCount: days.filter((day) => day.isLogged).length,
    tooUnwellDayCount: days.filter((day) => day.tooUnwell).length,
    filledDayCount: days.filter((day) => day.hasFilledValues).length,
    days,
    metrics: summarizeMetrics(records.days, range),
    flares,
    flareDayCount: computeSum(flares.map((flare) => flare.dayCount)),
    regionDayCount: regionDays.length,
    regions: summarizeRegions(regionDays),
    scores: records.scores.map(summarizeScore),
    medications: records.medications,
    doseChanges: records.doseChanges,
    patterns: records.patterns.slice(0, TOP_PATTERN_COUNT),
  };
}
