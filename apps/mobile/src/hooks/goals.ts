import { createGoal, deleteGoal, loadGoals } from '../actions/goals/goals';
import { createActionHook } from './createActionHook';
import { createQueryHook } from './createQueryHook';

export const useGoals = createQueryHook('goals', ({ store, clock }) =>
  store.read((db) => loadGoals(db, clock.getTime())),
);

export const useCreateGoal = createActionHook(createGoal);
export const useDeleteGoal = createActionHook(deleteGoal);
