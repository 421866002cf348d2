import type { TimeOfDay } from '../calendar/wallClock';
import { listTimesOn } from './courses';
import type { Course, DoseLog } from './medication';

/**
 * Maps each old time to its new time, in order. When a time was added or removed, unchanged times map
 * to themselves first: adding 08:00 to a 20:00 schedule must not make a taken 20:00 dose due again.
 */
export function pairTimes(
  oldTimes: readonly TimeOfDay[],
  newTimes: readonly TimeOfDay[],
): Map<TimeOfDay, TimeOfDay> {
  const fixedTimes =
    oldTimes.length === newTimes.length ? [] : oldTimes.filter((time) => newTimes.includes(time));
  const availableTimes = newTimes.filter((time) => !fixedTimes.includes(time));
  const pairs = new Map<TimeOfDay, TimeOfDay>();
  for (const oldTime of oldTimes) {
    const newTime = fixedTimes.includes(oldTime) ? oldTime : availableTimes.shift();
    if (newTime !== undefined) pairs.set(oldTime, newTime);
  }
  return pairs;
}

/** The logs whose `scheduledTime` changes when `newCourses` replace `oldCourses`, with the new value. */
export function listMovedLogs(
  logs: readonly DoseLog[],
  oldCourses: readonly Course[],
  newCourses: readonly Course[],
): DoseLog[] {
  return logs.flatMap((log): DoseLog[] => {
    if (log.scheduledTime === null) return [];
    const pairs = pairTimes(listTimesOn(oldCourses, log.date), listTimesOn(newCourses, log.date));
    const pairedTime = pairs.get(log.scheduledTime);
    if (pairedTime === log.scheduledTime) return [];
    if (pairedTime !== undefined) return [{ ...log, scheduledTime: pairedTime }];
    // An unpaired log keeps its time, so that it matches again if the edit is reverted, unless another
    // dose has moved to that time.
    const isTimeReassigned = [...pairs.values()].includes(log.scheduledTime);
    return isTimeReassigned ? [{ ...log, scheduledTime: null }] : [];
  });
}
