import { countDays, type Day, type DayRange } from '../../calendar/day';
import type { DaySummary } from '../../diary/daySummary';

/** The daily values that the flare rule reads. */
export type PainDay = Pick<DaySummary, 'date' | 'pain' | 'peakPain' | 'badDay' | 'tooUnwell'>;

export const FLARE_MARK_KINDS = ['started', 'ended'] as const;

/** The person's statement that a flare started or ended on `date`. */
export interface FlareMark {
  date: Day;
  kind: (typeof FLARE_MARK_KINDS)[number];
}

/** One thing that helped, with the dates that its flare had when it was recorded. */
export interface HelpedRecord {
  startDate: Day;
  endDate: Day;
  tag: string;
}

/** The stored part of flares. Everything else is derived from the diary. */
export interface FlareAnnotations {
  marks: readonly FlareMark[];
  helpedRecords: readonly HelpedRecord[];
}

export interface Flare {
  startDate: Day;
  /** Null while the flare is ongoing. */
  endDate: Day | null;
  /** The highest single rating. Null when the person started the flare and rated no pain during it. */
  peakPain: number | null;
  /** The median of the 30 days before `startDate`. Null when they hold too few values. */
  medianPain: number | null;
  isStartedManually: boolean;
  isEndedManually: boolean;
  helpedTags: string[];
}

type FlareDates = Pick<Flare, 'startDate' | 'endDate'>;

/** An ongoing flare runs to `today`. */
export function getFlareRange(flare: FlareDates, today: Day): DayRange {
  return { start: flare.startDate, end: flare.endDate ?? today };
}

export function countFlareDays(flare: FlareDates, today: Day): number {
  return countDays(getFlareRange(flare, today));
}

/** Whether `flare` shares at least one day with `range`. */
export function isFlareInRange(flare: FlareDates, range: DayRange): boolean {
  return flare.startDate <= range.end && (flare.endDate === null || flare.endDate >= range.start);
}
