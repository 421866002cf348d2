import type { Day } from '../../calendar/day';
import { computeSum, dropMissing } from '../../statistics/descriptive';
import { formatPastDay } from '../../text/formatDate';
import { formatCount, formatNumber } from '../../text/formatNumber';
import { formatList } from '../../text/formatWords';
import { countFlareDays, type Flare } from './flare';

export interface FlareDescription {
  /** "Flare, 20 December to 23 December" */
  title: string;
  /** "4 days · peak 8 · heat and rest helped" */
  summary: string;
  /** "4 days", "4 days so far" */
  duration: string;
  writeUp: string;
}

function describeDates({ startDate, endDate }: Flare, today: Day): string {
  const start = formatPastDay(startDate, today);
  if (endDate === null) return `since ${start}`;
  if (endDate === startDate) return start;
  // The start shows its year only when that differs from the end's.
  return `${formatPastDay(startDate, endDate)} to ${formatPastDay(endDate, today)}`;
}

function describePeak({ peakPain, medianPain }: Flare): string {
  if (peakPain === null) return 'No pain was rated during it.';
  const usual = medianPain === null ? '' : `, against your usual ${formatNumber(medianPain)}`;
  return `Pain peaked at ${formatNumber(peakPain)}${usual}.`;
}

export function describeFlare(flare: Flare, today: Day): FlareDescription {
  const isOngoing = flare.endDate === null;
  const duration = `${formatCount(countFlareDays(flare, today), 'day')}${isOngoing ? ' so far' : ''}`;
  const peak = flare.peakPain === null ? null : `peak ${formatNumber(flare.peakPain)}`;
  const helped = flare.helpedTags.length === 0 ? null : `${formatList(flare.helpedTags)} helped`;
  return {
    title: `Flare, ${describeDates(flare, today)}`,
    summary: dropMissing([duration, peak, helped]).join(' · '),
    duration,
    writeUp: dropMissing([
      `This flare began on ${formatPastDay(flare.startDate, today)} and ${isOngoing ? 'has lasted' : 'lasted'} ${duration}.`,
      describePeak(flare),
      helped === null ? null : `You noted that ${helped}.`,
    ]).join(' '),
  };
}

/** "No flares.", "One flare, lasting 4 days.", "3 flares, lasting 11 days in all." */
export function describeFlareTotal(flares: readonly Flare[], today: Day): string {
  if (flares.length === 0) return 'No flares.';
  const days = formatCount(computeSum(flares.map((flare) => countFlareDays(flare, today))), 'day');
  if (flares.length > 1) return `${formatNumber(flares.length)} flares, lasting ${days} in all.`;
  return `One flare, lasting ${days}${flares[0]?.endDate === null ? ' so far' : ''}.`;
}
