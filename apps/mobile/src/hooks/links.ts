import { undoDiaryChange } from '../actions/diary/diaryWrites';
import { saveLinkEdit } from '../actions/surfaces/saveLinkEdit';
import { createActionHook } from './createActionHook';

export const useSaveLinkEdit = createActionHook(saveLinkEdit);
export const useUndoLinkEdit = createActionHook(undoDiaryChange);
