import { MS_PER_DAY } from '../calendar/day';
import { MS_PER_HOUR, MS_PER_MINUTE, toWallClock, type Instant } from '../calendar/wallClock';
import { computeMax } from '../statistics/descriptive';
import { formatCount, formatNumber } from '../text/formatNumber';
import { formatDuration, formatRelativeTime } from './describeMedication';
import type { DoseLog } from './medication';
import type { AsNeededSchedule } from './schedule';

export interface AsNeededStatus {
  lastTakenText: string;
  countText: string;
  /** The entered limits that another dose now would break. An empty list does not mean that it is safe. */
  warnings: string[];
}

function describeGapWarning(elapsedMs: number, minGapHours: number): string {
  const elapsedMinutes = Math.floor(elapsedMs / MS_PER_MINUTE);
  const elapsed = elapsedMinutes < 1 ? 'less than a minute' : formatDuration(elapsedMinutes);
  const gap = formatDuration(Math.round(minGapHours * 60));
  return `Your last dose was ${elapsed} ago. The gap you entered is ${gap}.`;
}

/** `logs` must include the last 24 hours and the last taken dose, without duplicates. */
export function getAsNeededStatus(
  { minGapHours, dailyLimit }: AsNeededSchedule,
  logs: readonly DoseLog[],
  now: Instant,
): AsNeededStatus {
  const takenTimes = logs.filter((log) => log.status === 'taken').map((log) => log.takenAt);
  const lastTakenAt = computeMax(takenTimes);
  const countIn24Hours = takenTimes.filter((takenAt) => now - takenAt < MS_PER_DAY).length;
  const countText = `${countIn24Hours === 0 ? 'None' : formatCount(countIn24Hours, 'dose')} in the last 24 hours`;

  const warnings: string[] = [];
  if (lastTakenAt !== null && minGapHours !== null && now - lastTakenAt < minGapHours * MS_PER_HOUR) {
    warnings.push(describeGapWarning(now - lastTakenAt, minGapHours));
  }
  if (dailyLimit !== null && countIn24Hours >= dailyLimit) {
    warnings.push(`You have logged ${countText}. The limit you entered is ${formatNumber(dailyLimit)}.`);
  }

  // The current zone is used, not the log's, so that the time since the dose reads correctly after travel.
  const lastTakenText =
    lastTakenAt === null
      ? 'No doses logged yet'
      : `Last taken ${formatRelativeTime(toWallClock(lastTakenAt), toWallClock(now).date)}`;
  return { lastTakenText, countText, warnings };
}
