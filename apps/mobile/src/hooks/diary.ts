import { getFirstDiaryDate, listDaySummaries } from '@quiltday/storage/queries/diary';
import {
  deleteCustomTag,
  getPreviousRegions,
  insertCustomTags,
  listCustomTags,
} from '@quiltday/storage/queries/entryDetail';
import { saveCatchUp } from '../actions/diary/diaryWrites';
import { loadCatchUp } from '../actions/diary/loadCatchUp';
import { createActionHook, createWriteHook } from './createActionHook';
import { createReadHook } from './createQueryHook';

export const useDaySummaries = createReadHook('daySummaries', listDaySummaries);
export const useFirstDiaryDate = createReadHook('firstDiaryDate', getFirstDiaryDate);
export const useCatchUp = createReadHook('catchUp', loadCatchUp);
export const usePreviousRegions = createReadHook('previousRegions', getPreviousRegions);
export const useCustomTags = createReadHook('customTags', listCustomTags);

export const useSaveCatchUp = createActionHook(saveCatchUp);
export const useAddCustomTags = createWriteHook(insertCustomTags);
export const useDeleteCustomTag = createWriteHook(deleteCustomTag);
