import {
  abandonExperiment,
  deleteExperiment,
  startExperiment,
} from '../actions/experiments/experimentWrites';
import {
  loadBaselineWarnings,
  loadExperimentList,
  loadTestableTags,
} from '../actions/experiments/loadExperiments';
import { createActionHook } from './createActionHook';
import { createReadHook } from './createQueryHook';

export const useExperimentList = createReadHook('experimentList', loadExperimentList);
export const useTestableTags = createReadHook('testableTags', loadTestableTags);
export const useBaselineWarnings = createReadHook('baselineWarnings', loadBaselineWarnings);

export const useStartExperiment = createActionHook(startExperiment);
export const useAbandonExperiment = createActionHook(abandonExperiment);
export const useDeleteExperiment = createActionHook(deleteExperiment);
