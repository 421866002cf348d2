import { getUtcOffsetMinutes, toWallClock, type Instant, type WallClock } from '../calendar/wallClock';
import { getDoseTextOn } from './courses';
import type { DoseLog, DoseStatus, MedicationWithCourses } from './medication';

/** Taken or Skip, and when. */
export type DoseOutcome = Pick<DoseLog, 'status' | 'takenAt' | 'utcOffsetMinutes'>;

export function createDoseOutcome(status: DoseStatus, takenAt: Instant): DoseOutcome {
  return { status, takenAt, utcOffsetMinutes: getUtcOffsetMinutes(takenAt) };
}

export function getTakenWallClock({ takenAt, utcOffsetMinutes }: DoseOutcome): WallClock {
  return toWallClock(takenAt, utcOffsetMinutes);
}

/** `scheduledFor` is null for an as-needed or extra dose. */
export function createDoseLog(
  id: string,
  medication: MedicationWithCourses,
  scheduledFor: WallClock | null,
  outcome: DoseOutcome,
): DoseLog {
  const { date } = scheduledFor ?? getTakenWallClock(outcome);
  return {
    id,
    medicationId: medication.id,
    date,
    scheduledTime: scheduledFor?.time ?? null,
    dose: getDoseTextOn(medication.courses, date),
    ...outcome,
  };
}

export function findScheduledLog(logs: readonly DoseLog[], { date, time }: WallClock): DoseLog | undefined {
  return logs.find((log) => log.date === date && log.scheduledTime === time);
}
