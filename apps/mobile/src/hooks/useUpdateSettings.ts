import type { Settings } from '@quiltday/core/settings/settings';
import { createActionHook } from './createActionHook';

export const useUpdateSettings = createActionHook(
  ({ settings }, patch: Partial<Settings>) => settings.update(patch),
  {
    allowsOverlap: true,
  },
);
