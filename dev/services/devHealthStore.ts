import { getRangeEndingOn, isInRange, listDays, toDayIndex, type Day } from '@quiltday/core/calendar/day';
import { toWallClock } from '@quiltday/core/calendar/wallClock';
import type { BodySignal } from '@quiltday/core/signals/bodySignal';
import type { HealthAccess, HealthStore } from '@quiltday/mobile/src/types/healthStore';
import { createRandom } from '../simulator/random';
import { devClock } from './devClock';
import { createDevState } from './devState';

/** `denyHidden` behaves like HealthKit, which reports a denial as an absence of data. */
export const HEALTH_MODES = ['allow', 'deny', 'denyHidden', 'unavailable'] as const;

export const healthMode = createDevState<(typeof HEALTH_MODES)[number]>('healthMode', 'allow');

/** Today's steps so far, all taken before 14:00. 12,000 exceeds the pacing threshold. */
export const todaySteps = createDevState('todaySteps', 2100);

/** The number of days with data, including today. Up to 11 leaves yesterday's baseline learning. */
export const healthHistoryDayCount = createDevState('healthHistoryDayCount', 365);

const wasAccessRequested = createDevState('wasHealthAccessRequested', false);

/** A deterministic function of `date`, so a repeated sync finds no change. */
function createSampleSignal(date: Day): BodySignal {
  const random = createRandom(toDayIndex(date));
  return {
    date,
    hrvMs: Math.round(random.drawUniform(28, 48)),
    hrvMethod: 'sdnn',
    restingHr: Math.round(random.drawUniform(63, 73)),
    steps: Math.round(random.drawUniform(2500, 8500)),
  };
}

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
