import type { WallClock } from '../calendar/wallClock';
import { listTimesOn } from '../medications/courses';
import { createDoseLog, findScheduledLog, type DoseOutcome } from '../medications/doseLog';
import type { Course, DoseLog, MedicationRecord } from '../medications/medication';
import { pairTimes } from '../medications/timePairing';
import type { DoseResponse } from './notificationRequest';
import { resolveDoseKey } from './requestId';

/** Maps the time of a reminder that was delivered before a same-day edit to its paired time. */
function resolveEditedTime(courses: readonly Course[], { date, time }: WallClock): WallClock {
  const currentTimes = listTimesOn(courses, date);
  if (currentTimes.includes(time)) return { date, time };
  const earlierCourses = courses.filter((course) => course.startDate < date);
  return { date, time: pairTimes(listTimesOn(earlierCourses, date), currentTimes).get(time) ?? time };
}

/**
 * The log to upsert for `response`, or null when nothing changes. `record.logs` must cover the dose's date.
 *
 * One tap can be reported twice or late, so an existing log is replaced only by Taken after a skip. Skip
 * never replaces Taken: people also press it to clear the reminder of a dose that they already took.
 */
export function resolveDoseResponse(
  record: MedicationRecord,
  response: DoseResponse,
  createId: () => string,
): DoseLog | null {
  const doseKey = resolveDoseKey(response, response.utcOffsetMinutes);
  if (doseKey?.medicationId !== record.id) return null;

  const scheduledFor = resolveEditedTime(record.courses, doseKey);
  const outcome: DoseOutcome = {
    status: response.action === 'taken' ? 'taken' : 'skipped',
    takenAt: response.tappedAt,
    utcOffsetMinutes: response.utcOffsetMinutes,
  };
  const existingLog = findScheduledLog(record.logs, scheduledFor);
  if (!existingLog) return createDoseLog(createId(), record, scheduledFor, outcome);

  const isTakenAfterSkip =
    existingLog.status === 'skipped' && outcome.status === 'taken' && outcome.takenAt >= existingLog.takenAt;
  return isTakenAfterSkip ? { ...existingLog, ...outcome } : null;
}
