import type { Day } from '../calendar/day';
import { toWallClock, type Instant } from '../calendar/wallClock';
import { formatPastDay } from '../text/formatDate';
import { getMedicationState, type MedicationState } from './courses';
import { describeSchedule, formatRelativeTime } from './describeMedication';
import { findNextDose } from './doses';
import type { MedicationRecord, MedicationWithCourses } from './medication';

export interface MedicationOverview extends MedicationWithCourses, MedicationState {
  scheduleText: string;
  /** "Next dose today at 20:00", "Starts on 14 January" or "Stopped on 7 January". */
  statusText: string | null;
}

function describeInactiveState({ status, course }: MedicationState, currentDate: Day): string | null {
  if (status === 'upcoming') return `Starts on ${formatPastDay(course.startDate, currentDate)}`;
  if (course.endDate === null) return null;
  const verb = course.stopTime === null ? 'Finished' : 'Stopped';
  return `${verb} on ${formatPastDay(course.endDate, currentDate)}`;
}

function describeNextDose(record: MedicationRecord, now: Instant): string | null {
  const nextDose = findNextDose(record, now);
  return nextDose && `Next dose ${formatRelativeTime(nextDose, toWallClock(now).date)}`;
}

/** `record.logs` must cover the diary day at `now`. */
export function getMedicationOverview(record: MedicationRecord, now: Instant): MedicationOverview {
  const { logs, ...medication } = record;
  const currentDate = toWallClock(now).date;
  const state = getMedicationState(record.courses, currentDate);
  return {
    ...medication,
    ...state,
    scheduleText: describeSchedule(state.course.schedule),
    statusText:
      state.status === 'active' ? describeNextDose(record, now) : describeInactiveState(state, currentDate),
  };
}
