import { addDays, MS_PER_DAY, type Day } from '../calendar/day';
import type { Instant } from '../calendar/wallClock';
import { formatPastDay } from '../text/formatDate';
import { formatNumber } from '../text/formatNumber';
import type { Answers, QuestionnaireType } from './instrument';
import { INSTRUMENTS } from './instruments';
import { scoreAnswers, type Score } from './scoring';

const FIQR_INTERVAL_DAYS = 30;
const DRAFT_LIFETIME_MS = MS_PER_DAY;

/** What is stored. Scores are derived from the answers. */
export interface QuestionnaireRecord {
  id: string;
  type: QuestionnaireType;
  answers: Answers;
  /** The diary date at `takenAt`, fixed when written. */
  date: Day;
  takenAt: Instant;
}

export type QuestionnaireResult = QuestionnaireRecord & Score;

export interface ScoreChange {
  /** Current minus previous. A higher score is worse on every instrument. */
  difference: number;
  /** Null where the instrument has no published threshold. */
  isMeaningful: boolean | null;
}

export function toResult(record: QuestionnaireRecord): QuestionnaireResult {
  return { ...record, ...scoreAnswers(record.type, record.answers) };
}

function getFiqrDueDate(lastDate: Day): Day {
  return addDays(lastDate, FIQR_INTERVAL_DAYS);
}

export function isFiqrDue(lastDate: Day | null, today: Day): boolean {
  return lastDate === null || today >= getFiqrDueDate(lastDate);
}

export function isDraftResumable(updatedAt: Instant, now: Instant): boolean {
  return now - updatedAt <= DRAFT_LIFETIME_MS;
}

export function compareScores(
  type: QuestionnaireType,
  previousScore: number,
  currentScore: number,
): ScoreChange {
  // Scores have one decimal place. Integer tenths keep a change of exactly the threshold from rounding below it.
  const previousTenths = Math.round(previousScore * 10);
  const differenceTenths = Math.round(currentScore * 10) - previousTenths;
  const difference = differenceTenths / 10;
  const threshold = INSTRUMENTS[type].meaningfulChange;
  if (threshold === null) return { difference, isMeaningful: null };

  const thresholdTenths =
    threshold.unit === 'points' ? threshold.amount * 10 : (previousTenths * threshold.amount) / 100;
  return {
    difference,
    isMeaningful: differenceTenths !== 0 && Math.abs(differenceTenths) >= thresholdTenths,
  };
}

/** "Down 9 since 6 December". */
export function describeScoreDifference(previous: QuestionnaireResult, current: QuestionnaireResult): string {
  const { difference } = compareScores(current.type, previous.score, current.score);
  const since = `since ${formatPastDay(previous.date, current.date)}`;
  if (difference === 0) return `Unchanged ${since}`;
  return `${difference > 0 ? 'Up' : 'Down'} ${formatNumber(Math.abs(difference))} ${since}`;
}

export function describeChangeMeaning(previous: QuestionnaireResult, current: QuestionnaireResult): string {
  const threshold = INSTRUMENTS[current.type].meaningfulChange;
  if (threshold === null) return 'There is no agreed size for a meaningful change in this score.';
  const { difference, isMeaningful } = compareScores(current.type, previous.score, current.score);
  const size = threshold.unit === 'points' ? `${threshold.amount} points` : `${threshold.amount}%`;
  if (!isMeaningful) return `That is less than the ${size} that counts as a meaningful change.`;
  return `That is a meaningful change for the ${difference < 0 ? 'better' : 'worse'} (${size} or more).`;
}

export function describeBand({ type, band }: Pick<QuestionnaireResult, 'type' | 'band'>): string {
  return `Your answers suggest ${band === 'none' ? 'few or no' : band} ${INSTRUMENTS[type].bandSubject}.`;
}

export function shouldSuggestClinician({
  type,
  score,
}: Pick<QuestionnaireResult, 'type' | 'score'>): boolean {
  const { referralScore } = INSTRUMENTS[type];
  return referralScore !== null && score >= referralScore;
}
