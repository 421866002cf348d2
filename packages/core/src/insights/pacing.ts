import type { TimeOfDay } from '../calendar/wallClock';
import { listDayEntries, type DiaryDay } from '../diary/diaryDay';
import { isFilled } from '../diary/entry';
import type { Baseline } from '../signals/baseline';
import { dropMissing } from '../statistics/descriptive';
import { formatTime } from '../text/formatDate';
import { formatCount, formatNumber } from '../text/formatNumber';

/** Only the steps taken by this time count towards a warning. */
export const PACING_STEPS_DEADLINE: TimeOfDay = '14:00';
const PACING_STEPS_PCT = 130;
const PACING_FATIGUE_RATING = 7;

type PacingReason =
  | { kind: 'steps'; steps: number; usualSteps: number }
  | { kind: 'fatigue'; rating: number }
  /** The only high fatigue value was filled in by Bad day. */
  | { kind: 'badDay' };

export interface PacingWarning {
  /** Never empty. */
  reasons: PacingReason[];
}

export function exceedsStepLimit(earlySteps: number, baseline: Baseline): boolean {
  return baseline.kind === 'ready' && earlySteps * 100 > baseline.mean * PACING_STEPS_PCT;
}

function findStepsReason(earlySteps: number | null, baseline: Baseline): PacingReason | null {
  if (earlySteps === null || baseline.kind !== 'ready' || !exceedsStepLimit(earlySteps, baseline))
    return null;
  return { kind: 'steps', steps: earlySteps, usualSteps: baseline.mean };
}

function findFatigueReason(diaryDay: DiaryDay): PacingReason | null {
  const entries = listDayEntries(diaryDay).filter(
    ({ fatigue }) => fatigue !== null && fatigue >= PACING_FATIGUE_RATING,
  );
  if (entries.length === 0) return null;
  const ratings = dropMissing(entries.map((entry) => (isFilled(entry, 'fatigue') ? null : entry.fatigue)));
  return ratings.length > 0 ? { kind: 'fatigue', rating: Math.max(...ratings) } : { kind: 'badDay' };
}

/** `earlySteps` is the step count of `diaryDay` up to PACING_STEPS_DEADLINE. */
export function findPacingWarning(
  diaryDay: DiaryDay,
  earlySteps: number | null,
  stepsBaseline: Baseline,
): PacingWarning | null {
  const reasons = dropMissing([findStepsReason(earlySteps, stepsBaseline), findFatigueReason(diaryDay)]);
  return reasons.length > 0 ? { reasons } : null;
}

/** A person who has just pressed Bad day already knows, so that reason alone sends no notification. */
export function shouldNotifyPacing(warning: PacingWarning): boolean {
  return warning.reasons.some((reason) => reason.kind !== 'badDay');
}

function describeReason(reason: PacingReason): string {
  switch (reason.kind) {
    case 'steps':
      return `You reached ${formatCount(reason.steps, 'step')} before ${formatTime(PACING_STEPS_DEADLINE)}. Your usual whole day is ${formatNumber(reason.usualSteps, 0)}.`;
    case 'fatigue':
      return `You rated fatigue ${reason.rating} today.`;
    case 'badDay':
      return 'You marked today as a bad day.';
  }
}

export function describePacingWarning(warning: PacingWarning): {
  title: string;
  body: string;
  reasons: string[];
} {
  return {
    title: 'Time to pace yourself',
    body: 'If you can, take a break and leave something for another day.',
    reasons: warning.reasons.map(describeReason),
  };
}
