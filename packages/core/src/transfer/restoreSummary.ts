import type { Day } from '../calendar/day';
import { toWallClock, type Instant } from '../calendar/wallClock';
import { formatDay, formatTime } from '../text/formatDate';
import { formatCount } from '../text/formatNumber';
import { describeDateSpan, getDateSpan } from './dateSpan';

export interface DiaryContents {
  loggedDates: Day[];
  /** By table name. */
  rowCounts: Record<string, number>;
}

export interface RestoreSummary {
  /** "7 January 2027 at 20:00". */
  createdAtText: string;
  contentsText: string;
  replacementText: string;
  /** Omits the kinds of record that neither side has. */
  counts: { label: string; backupCount: number; currentCount: number }[];
}

const COUNTED_TABLE_LABELS = {
  skipDays: 'Too-unwell days',
  medications: 'Medications',
  doseLogs: 'Doses',
  questionnaireResults: 'Questionnaires',
  measurements: 'Measurements',
  bodySignals: 'Days of body signals',
  goals: 'Goals',
  experiments: 'Experiments',
  visits: 'Visits',
  briefs: 'Visit briefs',
};

function describeContents({ loggedDates }: DiaryContents): string {
  const span = getDateSpan(loggedDates);
  if (!span) return 'It holds no logged days.';
  return `It holds ${formatCount(loggedDates.length, 'logged day')}, ${describeDateSpan(span)}.`;
}

function describeReplacement(backup: DiaryContents, current: DiaryContents): string {
  if (Object.values(current.rowCounts).every((rowCount) => rowCount === 0)) {
    return 'The diary on this phone is empty, so only your settings will be replaced.';
  }
  const backupDates = new Set(backup.loggedDates);
  const removedDayCount = current.loggedDates.filter((date) => !backupDates.has(date)).length;
  const replacement = 'It will replace the diary and settings on this phone';
  if (removedDayCount === 0) return `${replacement}.`;
  return `${replacement}, including ${formatCount(removedDayCount, 'logged day')} that it does not hold.`;
}

export function summarizeRestore(
  createdAt: Instant,
  backup: DiaryContents,
  current: DiaryContents,
): RestoreSummary {
  const { date, time } = toWallClock(createdAt);
  const counts = [
    {
      label: 'Logged days',
      backupCount: backup.loggedDates.length,
      currentCount: current.loggedDates.length,
    },
    ...Object.entries(COUNTED_TABLE_LABELS).map(([tableName, label]) => ({
      label,
      backupCount: backup.rowCounts[tableName] ?? 0,
      currentCount: current.rowCounts[tableName] ?? 0,
    })),
  ];
  return {
    createdAtText: `${formatDay(date, 'dayMonthYear')} at ${formatTime(time)}`,
    contentsText: describeContents(backup),
    replacementText: describeReplacement(backup, current),
    counts: counts.filter(({ backupCount, currentCount }) => backupCount > 0 || currentCount > 0),
  };
}
