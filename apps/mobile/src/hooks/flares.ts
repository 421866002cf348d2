import {
  endFlare,
  removeFlareStart,
  reopenFlare,
  setFlareHelped,
  startFlare,
} from '../actions/flares/flareWrites';
import { loadFlareDetail, loadFlareList } from '../actions/flares/loadFlares';
import { createActionHook } from './createActionHook';
import { createReadHook } from './createQueryHook';

export const useFlareList = createReadHook('flareList', loadFlareList);
export const useFlareDetail = createReadHook('flareDetail', loadFlareDetail);

export const useStartFlare = createActionHook(startFlare);
export const useEndFlare = createActionHook(endFlare);
export const useReopenFlare = createActionHook(reopenFlare);
export const useRemoveFlareStart = createActionHook(removeFlareStart);
export const useSetFlareHelped = createActionHook(setFlareHelped, { allowsOverlap: true });
