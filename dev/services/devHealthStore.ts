import { getRangeEndingOn, isInRange, listDays } from '@quiltday/core/calendar/day';
import { toWallClock } from '@quiltday/core/calendar/wallClock';
import type { HealthAccess, HealthStore } from '@quiltday/mobile/src/types/healthStore';
import { createSampleSignal } from '../samples/signals';
import { devClock } from './devClock';
import { createDevState } from './devState';

/** `denyHidden` behaves like HealthKit, which reports a denial as an absence of data. */
export const HEALTH_MODES = ['allow', 'deny', 'denyHidden', 'unavailable'] as const;

export const healthMode = createDevState<(typeof HEALTH_MODES)[number]>('healthMode', 'allow');

/** Today's steps so far, all taken before 14:00. About 7,200 or more triggers the pacing warning. */
export const todaySteps = createDevState('todaySteps', 2100);

/** The number of days with data, including today. Up to 11 leaves yesterday's baseline learning. */
export const healthHistoryDayCount = createDevState('healthHistoryDayCount', 365);

const wasAccessRequested = createDevState('wasHealthAccessRequested', false);

function getAccess(): HealthAccess {
  if (healthMode.get() === 'unavailable') return 'unavailable';
  if (!wasAccessRequested.get()) return 'notRequested';
  return healthMode.get() === 'deny' ? 'denied' : 'granted';
}

function isReadable(): boolean {
  return wasAccessRequested.get() && healthMode.get() === 'allow';
}

export const devHealthStore: HealthStore = {
  displayName: 'Health',
  accessInstructions: 'To allow access, open Health and turn on each category for Quiltday.',
  getAccess: () => Promise.resolve(getAccess()),
  requestAccess: () => {
    wasAccessRequested.set(true);
    return Promise.resolve(getAccess());
  },
  readSignals: (range) => {
    if (!isReadable()) return Promise.resolve([]);
    const today = toWallClock(devClock.getTime()).date;
    const historyRange = getRangeEndingOn(today, healthHistoryDayCount.get());
    const signals = listDays(range)
      .filter((date) => isInRange(date, historyRange))
      .map(createSampleSignal)
      .map((signal) => (signal.date === today ? { ...signal, steps: todaySteps.get() } : signal));
    return Promise.resolve(signals);
  },
  readStepCount: () => Promise.resolve(isReadable() ? todaySteps.get() : null),
  // Simulates the user allowing access in the system settings.
  openSettings: () => Promise.resolve(healthMode.set('allow')),
};
