import { fromDayIndex, toDayIndex, type Day } from '../../calendar/day';
import { computeMax, dropMissing } from '../../statistics/descriptive';
import { listPainMedians } from '../painMedian';
import {
  getFlareRange,
  isFlareInRange,
  type Flare,
  type FlareAnnotations,
  type FlareMark,
  type PainDay,
} from './flare';

const HIGH_MARGIN = 2;
const CALM_MARGIN = 1;
const CLOSING_CALM_DAY_COUNT = 2;
const CLOSING_MISSING_DAY_COUNT = 7;

const NO_ANNOTATIONS: FlareAnnotations = { marks: [], helpedRecords: [] };

/** Every collection is indexed by days since `firstDayIndex`. The last index is today. */
interface Timeline {
  firstDayIndex: number;
  days: (PainDay | null)[];
  medians: (number | null)[];
  startIndexes: Set<number>;
  endIndexes: Set<number>;
}

interface FlareEnd {
  index: number;
  isManual: boolean;
}

function buildTimeline(painDays: readonly PainDay[], marks: readonly FlareMark[], today: Day): Timeline {
  const firstDates = [today, painDays[0]?.date ?? today, ...marks.map((mark) => mark.date)];
  const firstDayIndex = Math.min(...firstDates.map(toDayIndex));
  const days = new Array<PainDay | null>(toDayIndex(today) - firstDayIndex + 1).fill(null);
  for (const day of painDays) {
    if (day.date <= today) days[toDayIndex(day.date) - firstDayIndex] = day;
  }
  const getMarkIndexes = (kind: FlareMark['kind']): Set<number> =>
    new Set(marks.filter((mark) => mark.kind === kind).map((mark) => toDayIndex(mark.date) - firstDayIndex));
  return {
    firstDayIndex,
    days,
    medians: listPainMedians(days.map((day) => day?.pain ?? null)),
    startIndexes: getMarkIndexes('started'),
    endIndexes: getMarkIndexes('ended'),
  };
}

function isHighDay({ days }: Timeline, index: number, median: number | null): boolean {
  const pain = days[index]?.pain ?? null;
  return pain !== null && median !== null && pain >= median + HIGH_MARGIN;
}

function classifyDay(day: PainDay | null, calmLimit: number | null): 'active' | 'calm' | 'missing' {
  if (day === null) return 'missing';
  if (day.tooUnwell || day.badDay) return 'active';
  if (day.pain === null) return 'missing';
  return calmLimit !== null && day.pain <= calmLimit ? 'calm' : 'active';
}

/** Null when the flare that starts at `startIndex` is ongoing. */
function findFlareEnd(timeline: Timeline, startIndex: number): FlareEnd | null {
  const median = timeline.medians[startIndex] ?? null;
  // No day is calm before the first high day. Otherwise a manually started flare whose ratings stay
  // near the median, as they must above a median of 8, would close on its second day.
  let calmLimit: number | null = null;
  let lastActiveIndex = startIndex;
  let calmCount = 0;
  let missingCount = 0;

  for (let index = startIndex; index < timeline.days.length; index++) {
    if (median !== null && isHighDay(timeline, index, median)) calmLimit = median + CALM_MARGIN;
    const state = classifyDay(timeline.days[index] ?? null, calmLimit);
    missingCount = state === 'missing' ? missingCount + 1 : 0;
    if (state === 'calm') calmCount++;
    if (state === 'active') {
      lastActiveIndex = index;
      calmCount = 0;
    }
    if (calmCount === CLOSING_CALM_DAY_COUNT || missingCount === CLOSING_MISSING_DAY_COUNT) {
      return { index: lastActiveIndex, isManual: false };
    }
    if (timeline.endIndexes.has(index)) return { index, isManual: true };
  }
  return null;
}

function createFlare(
  timeline: Timeline,
  startIndex: number,
  end: FlareEnd | null,
): Omit<Flare, 'helpedTags'> {
  const flareDays = timeline.days.slice(startIndex, end ? end.index + 1 : undefined);
  const peaks = dropMissing(flareDays.map((day) => day?.peakPain));
  return {
    startDate: fromDayIndex(timeline.firstDayIndex + startIndex),
    endDate: end ? fromDayIndex(timeline.firstDayIndex + end.index) : null,
    peakPain: computeMax(peaks),
    medianPain: timeline.medians[startIndex] ?? null,
    isStartedManually: timeline.startIndexes.has(startIndex),
    isEndedManually: end?.isManual ?? false,
  };
}

function scanTimeline(timeline: Timeline): Omit<Flare, 'helpedTags'>[] {
  const flares = [];
  // After a manual end, detection waits for a rated day that is not high. Otherwise the run of high days
  // that the person has just closed would open another flare.
  let isDetectionPaused = false;

  for (let index = 0; index < timeline.days.length; index++) {
    const median = timeline.medians[index] ?? null;
    const isHigh = isHighDay(timeline, index, median);
    if (!isHigh && typeof timeline.days[index]?.pain === 'number') isDetectionPaused = false;
    const isDetected = isHigh && !isDetectionPaused && isHighDay(timeline, index + 1, median);
    if (!isDetected && !timeline.startIndexes.has(index)) continue;

    const end = findFlareEnd(timeline, index);
    flares.push(createFlare(timeline, index, end));
    if (end === null) break;
    isDetectionPaused = end.isManual;
    index = end.index;
  }
  return flares;
}

/** The flares up to `today`, oldest first. `painDays` is oldest first and may omit dates. */
export function findFlares(
  painDays: readonly PainDay[],
  today: Day,
  { marks, helpedRecords }: FlareAnnotations = NO_ANNOTATIONS,
): Flare[] {
  return scanTimeline(buildTimeline(painDays, marks, today)).map((flare) => {
    const range = getFlareRange(flare, today);
    const tags = helpedRecords.filter((record) => isFlareInRange(record, range)).map((record) => record.tag);
    return { ...flare, helpedTags: [...new Set(tags)].sort() };
  });
}
