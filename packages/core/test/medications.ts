import { createDoseOutcome } from '../src/medications/doseLog';
import type { Course, DoseLog, MedicationRecord } from '../src/medications/medication';
import type { Schedule } from '../src/medications/schedule';
import { parseLocalTime } from './time';

export function createDailySchedule(...times: string[]): Schedule {
  return { type: 'timesDaily', times };
}

/** Defaults to 25 mg daily at 08:00 from Monday 2027-01-04, tracked from its start. */
export function createCourse(overrides: Partial<Course> = {}): Course {
  const { startDate = '2027-01-04', medicationId = 'med-1' } = overrides;
  return {
    id: `course-${medicationId}-${startDate}`,
    medicationId,
    dose: '25 mg',
    schedule: createDailySchedule('08:00'),
    startDate,
    endDate: null,
    trackedFrom: { date: startDate, time: '00:00' },
    stopTime: null,
    stopReason: null,
    ...overrides,
  };
}

/** A log of the dose scheduled at the local `dateTime` (`YYYY-MM-DDTHH:mm`), taken on time. */
export function createLog(dateTime: string, overrides: Partial<DoseLog> = {}): DoseLog {
  const { medicationId = 'med-1' } = overrides;
  return {
    id: `log-${medicationId}-${dateTime.replace(':', '')}`,
    medicationId,
    date: dateTime.slice(0, 10),
    scheduledTime: dateTime.slice(11),
    dose: '25 mg',
    ...createDoseOutcome('taken', parseLocalTime(dateTime)),
    ...overrides,
  };
}

export function createRecord(overrides: Partial<MedicationRecord> = {}): MedicationRecord {
  const { id = 'med-1' } = overrides;
  return {
    id,
    name: 'Pregabalin',
    remind: true,
    courses: [createCourse({ medicationId: id })],
    logs: [],
    ...overrides,
  };
}
