import { deleteResult, getLatestResult } from '@quiltday/storage/queries/questionnaires';
import {
  loadComparedResult,
  loadScoreHistories,
  loadScoreHistory,
} from '../actions/questionnaires/loadResults';
import {
  loadDraftAnswers,
  saveDraftAnswers,
  submitQuestionnaire,
} from '../actions/questionnaires/questionnaireActions';
import { createActionHook, createWriteHook } from './createActionHook';
import { createQueryHook, createReadHook } from './createQueryHook';

export type { ComparedResult, ScoreHistory } from '../actions/questionnaires/loadResults';

export const useLatestResult = createReadHook('latestResult', getLatestResult);
export const useComparedResult = createReadHook('comparedResult', loadComparedResult);
export const useScoreHistory = createReadHook('scoreHistory', loadScoreHistory);
export const useScoreHistories = createReadHook('scoreHistories', loadScoreHistories, {
  keepsPreviousData: true,
});
export const useDraftAnswers = createQueryHook('draftAnswers', loadDraftAnswers);

export const useSaveDraftAnswers = createActionHook(saveDraftAnswers, { allowsOverlap: true });
export const useSubmitQuestionnaire = createActionHook(submitQuestionnaire);
export const useDeleteResult = createWriteHook(deleteResult);
