import type { Day } from '@quiltday/core/calendar/day';
import { BUILT_IN_TAGS } from '@quiltday/core/diary/tags';
import { answerDiaryQuestion, getQuestionRange, type Answer } from '@quiltday/core/insights/ask/answers';
import { answerFactorQuestion } from '@quiltday/core/insights/ask/factorAnswer';
import { isQuestionLocked, resolvePeriod, type Question } from '@quiltday/core/insights/ask/question';
import { MEASURED_FACTORS, toTagFactor, type Factor } from '@quiltday/core/insights/patterns/factors';
import type { Tier } from '@quiltday/core/subscription/gate';
import { listDaySummaries } from '@quiltday/storage/queries/diary';
import { listCustomTags } from '@quiltday/storage/queries/entryDetail';
import type { Database } from '@quiltday/storage/store';
import { loadPatternSearch } from './loadPatterns';

/** The factor chips of Ask. */
export async function loadAskFactors(db: Database): Promise<Factor[]> {
  const tags = [...BUILT_IN_TAGS, ...(await listCustomTags(db))];
  return [...MEASURED_FACTORS, ...tags.map(toTagFactor)];
}

export async function loadAnswer(
  db: Database,
  question: Question,
  today: Day,
  tier: Tier,
): Promise<Answer | { kind: 'locked' }> {
  if (isQuestionLocked(question, tier, today)) return { kind: 'locked' };
  const { template } = question;
  if (template === 'factorEffect') return answerFactorQuestion(question, await loadPatternSearch(db, today));

  const diaryQuestion = { ...question, template, period: resolvePeriod(question.period, tier, today) };
  const summaries = await listDaySummaries(db, getQuestionRange(diaryQuestion, today));
  return answerDiaryQuestion(diaryQuestion, summaries, today);
}
