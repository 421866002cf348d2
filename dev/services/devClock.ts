import { systemClock } from '@quiltday/mobile/src/services/systemClock';
import type { Clock } from '@quiltday/mobile/src/types/clock';
import { createDevState } from './devState';

export const clockOffsetMs = createDevState('clockOffsetMs', 0);

/** The system clock, shifted by the offset set in the dev panel. */
export const devClock: Clock = {
  getTime: () => systemClock.getTime() + clockOffsetMs.get(),
  subscribe: (listener) => {
    const unsubscribeFromClock = systemClock.subscribe(listener);
    const unsubscribeFromOffset = clockOffsetMs.subscribe(listener);
    return () => {
      unsubscribeFromClock();
      unsubscribeFromOffset();
    };
  },
};
