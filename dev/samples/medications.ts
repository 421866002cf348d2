import { addDays, listDays, type DayRange } from '@quiltday/core/calendar/day';
import { MS_PER_MINUTE, toInstant, type TimeOfDay } from '@quiltday/core/calendar/wallClock';
import { createCourse, stopCourses, type CourseInput } from '@quiltday/core/medications/courseChanges';
import { createDoseLog, createDoseOutcome } from '@quiltday/core/medications/doseLog';
import { listScheduledDoses } from '@quiltday/core/medications/doses';
import type { DoseLog, MedicationWithCourses } from '@quiltday/core/medications/medication';
import type { Schedule } from '@quiltday/core/medications/schedule';
import { saveDoseLogs } from '@quiltday/storage/queries/doseLogs';
import { insertGoal, listGoals } from '@quiltday/storage/queries/goals';
import { saveMedication } from '@quiltday/storage/queries/medications';
import type { Database } from '@quiltday/storage/store';
import { createRandom, type Random } from '../simulator/random';

const SEED = 4;
const NOT_RECORDED_PROBABILITY = 0.03;
const SKIP_PROBABILITY = 0.02;
const MAX_DELAY_MINUTES = 40;
const AS_NEEDED_TIMES = ['11:00', '17:00'];
const AS_NEEDED_PROBABILITY = 0.33;

function drawDelayMs(random: Random): number {
  return Math.floor(random.drawUniform(0, MAX_DELAY_MINUTES)) * MS_PER_MINUTE;
}

function createScheduledLogs(
  medication: MedicationWithCourses,
  range: DayRange,
  random: Random,
  createId: () => string,
): DoseLog[] {
  return listScheduledDoses(medication.courses, range, () => false)
    .filter(() => !random.drawBoolean(NOT_RECORDED_PROBABILITY))
    .map((dose) => {
      const status = random.drawBoolean(SKIP_PROBABILITY) ? 'skipped' : 'taken';
      const outcome = createDoseOutcome(status, toInstant(dose) + drawDelayMs(random));
      return createDoseLog(createId(), medication, dose, outcome);
    });
}

function createAsNeededLogs(
  medication: MedicationWithCourses,
  range: DayRange,
  random: Random,
  createId: () => string,
): DoseLog[] {
  return listDays(range)
    .flatMap((date) => AS_NEEDED_TIMES.map((time) => ({ date, time })))
    .filter(() => random.drawBoolean(AS_NEEDED_PROBABILITY))
    .map((wallClock) => createDoseOutcome('taken', toInstant(wallClock) + drawDelayMs(random)))
    .map((outcome) => createDoseLog(createId(), medication, null, outcome));
}

function createDailySchedule(...times: TimeOfDay[]): Schedule {
  return { type: 'timesDaily', times };
}

/**
 * Inserts seven medications, two goals and about 8.2 dose logs a day. The dose change and the stop fall in
 * the last two weeks of `range`, which must span at least 14 days.
 */
export async function insertSampleMedications(
  db: Database,
  range: DayRange,
  createId: () => string,
): Promise<void> {
  const createInput = (dose: string, schedule: Schedule, startDate = range.start): CourseInput => ({
    dose,
    schedule,
    startDate,
    endDate: null,
  });
  const createMedication = (name: string, ...inputs: CourseInput[]): MedicationWithCourses => {
    const id = createId();
    const addedAt = { date: range.start, time: '00:00' };
    const courses = inputs.map((input) => createCourse(createId(), id, input, addedAt));
    return { id, name, remind: true, courses };
  };

  const threeTimesDaily = createDailySchedule('08:00', '14:00', '20:00');
  const duloxetine = createMedication('Duloxetine', createInput('60 mg', createDailySchedule('08:00')));
  const amitriptyline = createMedication('Amitriptyline', createInput('10 mg', createDailySchedule('21:30')));
  const stoppedAt = { date: addDays(range.end, -8), time: '09:00' };
  const scheduledMedications = [
    duloxetine,
    {
      ...amitriptyline,
      courses: stopCourses(amitriptyline.courses, stoppedAt, 'Too drowsy in the mornings'),
    },
    createMedication(
      'Pregabalin',
      createInput('50 mg', threeTimesDaily),
      createInput('75 mg', threeTimesDaily, addDays(range.end, -12)),
    ),
    createMedication('Magnesium', createInput('1 tablet', createDailySchedule('08:00', '20:00'))),
    createMedication(
      'Vitamin D',
      createInput('1 capsule', { type: 'weekdays', times: ['08:00'], weekdays: [1, 4] }),
    ),
    createMedication(
      'Ferrous sulfate',
      createInput('200 mg', {
        type: 'everyNDays',
        times: ['12:00'],
        intervalDays: 2,
        anchorDate: range.start,
      }),
    ),
  ];
  const paracetamol = createMedication(
    'Paracetamol',
    createInput('500 mg', { type: 'asNeeded', minGapHours: 4, dailyLimit: 4 }),
  );

  const random = createRandom(SEED);
  for (const medication of scheduledMedications) {
    await saveMedication(db, medication);
    await saveDoseLogs(db, createScheduledLogs(medication, range, random, createId));
  }
  await saveMedication(db, paracetamol);
  await saveDoseLogs(db, createAsNeededLogs(paracetamol, range, random, createId));

  const hasLoggingGoal = (await listGoals(db)).some(({ kind }) => kind === 'logDaily');
  if (!hasLoggingGoal) await insertGoal(db, { id: createId(), kind: 'logDaily', medicationId: null });
  await insertGoal(db, { id: createId(), kind: 'medTaken', medicationId: duloxetine.id });
}
