import type { DayRange } from '@quiltday/core/calendar/day';
import { QUESTIONNAIRE_TYPES, type QuestionnaireType } from '@quiltday/core/questionnaires/instrument';
import type { QuestionnaireResult } from '@quiltday/core/questionnaires/result';
import {
  getLatestResult,
  getPreviousResult,
  getResult,
  hasResultsBefore,
  listResults,
} from '@quiltday/storage/queries/questionnaires';
import type { Database } from '@quiltday/storage/store';

export interface ComparedResult {
  result: QuestionnaireResult;
  previous: QuestionnaireResult | null;
}

export interface ScoreHistory {
  type: QuestionnaireType;
  range: DayRange;
  /** The results in `range`, oldest first. */
  results: QuestionnaireResult[];
  hasOlderResults: boolean;
  /** The latest result of any date, which is always free. */
  latest: ComparedResult | null;
}

async function addPreviousResult(
  db: Database,
  result: QuestionnaireResult | null,
): Promise<ComparedResult | null> {
  return result && { result, previous: await getPreviousResult(db, result) };
}

export async function loadComparedResult(db: Database, id: string): Promise<ComparedResult | null> {
  return addPreviousResult(db, await getResult(db, id));
}

export async function loadScoreHistory(
  db: Database,
  type: QuestionnaireType,
  range: DayRange,
): Promise<ScoreHistory> {
  const latest = await addPreviousResult(db, await getLatestResult(db, type));
  if (!latest) return { type, range, results: [], hasOlderResults: false, latest };
  return {
    type,
    range,
    latest,
    results: await listResults(db, type, range),
    hasOlderResults: await hasResultsBefore(db, type, range),
  };
}

export function loadScoreHistories(db: Database, range: DayRange): Promise<ScoreHistory[]> {
  return Promise.all(QUESTIONNAIRE_TYPES.map((type) => loadScoreHistory(db, type, range)));
}
