import type { Day } from '@quiltday/core/calendar/day';
import type { Question } from '@quiltday/core/insights/ask/question';
import type { Tier } from '@quiltday/core/subscription/gate';
import { loadAnswer, loadAskFactors } from '../actions/insights/loadAnswer';
import { loadPatternsView } from '../actions/insights/loadPatterns';
import { loadTodayInsights } from '../actions/insights/loadTodayInsights';
import { createReadHook } from './createQueryHook';

export type { PatternCard, PatternsView } from '../actions/insights/loadPatterns';

export const usePatternsView = createReadHook('patternsView', loadPatternsView);
export const useTodayInsights = createReadHook('todayInsights', loadTodayInsights, { priority: 'deferred' });
/** The same read as `useTodayInsights`, without its cached result, which can lag behind a notification. */
export const useCurrentInsights = createReadHook('currentInsights', loadTodayInsights);
export const useAskFactors = createReadHook('askFactors', loadAskFactors);
export const useAnswer = createReadHook(
  'answer',
  async (db, question: Question, today: Day, tier: Tier) => ({
    question,
    answer: await loadAnswer(db, question, today, tier),
  }),
  { keepsPreviousData: true },
);
