import { MS_PER_MINUTE } from '@quiltday/core/calendar/wallClock';
import { AppState } from 'react-native';
import type { Clock } from '../types/clock';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  subscribe: (listener) => {
    let timer: ReturnType<typeof setTimeout>;
    const scheduleNextMinute = (): void => {
      timer = setTimeout(
        () => {
          scheduleNextMinute();
          listener();
        },
        MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
      );
    };
    scheduleNextMinute();

    // Timers are suspended in the background, so the minute boundary is recomputed on each state change.
    const subscription = AppState.addEventListener('change', () => {
      clearTimeout(timer);
      scheduleNextMinute();
      listener();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
