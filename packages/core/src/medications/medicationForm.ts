import { z } from 'zod';
import { weekdaySchema, type Day } from '../calendar/day';
import { timeOfDaySchema } from '../calendar/wallClock';
import { parseDecimal } from '../text/parseDecimal';
import type { CourseInput } from './courseChanges';
import { getMedicationState } from './courses';
import { MAX_DOSE_LENGTH, MAX_NAME_LENGTH, type MedicationWithCourses } from './medication';
import {
  MAX_DAILY_LIMIT,
  MAX_GAP_HOURS,
  MAX_INTERVAL_DAYS,
  MAX_TIMES_PER_DAY,
  SCHEDULE_TYPES,
  type Schedule,
} from './schedule';

export interface MedicationInput {
  name: string;
  remind: boolean;
  course: CourseInput;
}

export const PAST_START_DATE_MESSAGE = 'A change can start today or later.';

export const doseTextSchema = z
  .string()
  .trim()
  .max(MAX_DOSE_LENGTH, `Use ${MAX_DOSE_LENGTH} characters or fewer.`);

const fieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter the name of the medication.')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
  dose: doseTextSchema,
  scheduleType: z.enum(SCHEDULE_TYPES),
  times: z.array(z.string()),
  weekdays: z.array(weekdaySchema),
  intervalDays: z.string(),
  minGapHours: z.string(),
  dailyLimit: z.string(),
  remind: z.boolean(),
  startDate: z.iso.date('Choose a date.'),
  endDate: z.iso.date('Choose a date.').nullable(),
});

export type MedicationFormValues = z.infer<typeof fieldsSchema>;
type FieldErrors = Partial<Record<keyof MedicationFormValues, string>>;

function isBlank(text: string): boolean {
  return text.trim() === '';
}

function isPositiveNumber(text: string, maximum: number): boolean {
  const value = parseDecimal(text);
  return value !== null && value > 0 && value <= maximum;
}

function isPositiveInteger(text: string, maximum: number): boolean {
  return isPositiveNumber(text, maximum) && Number.isInteger(parseDecimal(text));
}

function validateTimes(times: readonly string[]): FieldErrors {
  if (times.length === 0) return { times: 'Add at least one time.' };
  if (times.length > MAX_TIMES_PER_DAY) return { times: `Use ${MAX_TIMES_PER_DAY} times or fewer.` };
  if (times.some((time) => !timeOfDaySchema.safeParse(time).success)) {
    return { times: 'Choose a time for each dose.' };
  }
  if (new Set(times).size < times.length) return { times: 'Two times are the same. Change or remove one.' };
  return {};
}

/** Fields that `scheduleType` does not use are hidden on the form, so they are not validated. */
function validateSchedule(values: MedicationFormValues): FieldErrors {
  const { scheduleType, weekdays, intervalDays, minGapHours, dailyLimit } = values;
  const isAsNeeded = scheduleType === 'asNeeded';
  const errors = isAsNeeded ? {} : validateTimes(values.times);
  if (scheduleType === 'weekdays' && weekdays.length === 0) errors.weekdays = 'Choose at least one day.';
  if (scheduleType === 'everyNDays' && !isPositiveInteger(intervalDays, MAX_INTERVAL_DAYS)) {
    errors.intervalDays = `Enter a whole number of days from 1 to ${MAX_INTERVAL_DAYS}.`;
  }
  if (isAsNeeded && !isBlank(minGapHours) && !isPositiveNumber(minGapHours, MAX_GAP_HOURS)) {
    errors.minGapHours = `Enter a number of hours above 0 and up to ${MAX_GAP_HOURS}, or leave this empty.`;
  }
  if (isAsNeeded && !isBlank(dailyLimit) && !isPositiveInteger(dailyLimit, MAX_DAILY_LIMIT)) {
    errors.dailyLimit = `Enter a whole number of doses from 1 to ${MAX_DAILY_LIMIT}, or leave this empty.`;
  }
  return errors;
}

function validateDates({ startDate, endDate }: MedicationFormValues, minStartDate: Day | null): FieldErrors {
  const errors: FieldErrors = {};
  if (minStartDate !== null && startDate < minStartDate) errors.startDate = PAST_START_DATE_MESSAGE;
  if (endDate !== null && endDate < startDate) errors.endDate = 'Choose the start date or a later day.';
  return errors;
}

function toSchedule(values: MedicationFormValues): Schedule {
  const type = values.scheduleType;
  const times = [...values.times].sort();
  switch (type) {
    case 'timesDaily':
      return { type, times };
    case 'weekdays':
      return { type, times, weekdays: [...new Set(values.weekdays)].sort((left, right) => left - right) };
    case 'everyNDays': {
      const intervalDays = z.int().parse(parseDecimal(values.intervalDays));
      return { type, times, intervalDays, anchorDate: values.startDate };
    }
    case 'asNeeded':
      return {
        type,
        minGapHours: parseDecimal(values.minGapHours),
        dailyLimit: parseDecimal(values.dailyLimit),
      };
  }
}

/** `minStartDate` is the current calendar date when editing, and null when adding. */
export function createMedicationFormSchema(
  minStartDate: Day | null,
): z.ZodType<MedicationInput, MedicationFormValues> {
  return fieldsSchema
    .superRefine((values, context) => {
      const errors = { ...validateSchedule(values), ...validateDates(values, minStartDate) };
      for (const [field, message] of Object.entries(errors)) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    })
    .transform((values) => {
      const { name, remind, dose, startDate, endDate } = values;
      return { name, remind, course: { dose, schedule: toSchedule(values), startDate, endDate } };
    });
}

function toScheduleFields(schedule: Schedule): Partial<MedicationFormValues> {
  switch (schedule.type) {
    case 'timesDaily':
      return { times: schedule.times };
    case 'weekdays':
      return { times: schedule.times, weekdays: schedule.weekdays };
    case 'everyNDays':
      return { times: schedule.times, intervalDays: String(schedule.intervalDays) };
    case 'asNeeded':
      return {
        minGapHours: String(schedule.minGapHours ?? ''),
        dailyLimit: String(schedule.dailyLimit ?? ''),
      };
  }
}

/** The form's initial values. `medication` is null when adding. `currentDate` is a calendar date. */
export function getMedicationFormValues(
  medication: MedicationWithCourses | null,
  currentDate: Day,
): MedicationFormValues {
  const defaults: MedicationFormValues = {
    name: '',
    dose: '',
    scheduleType: 'timesDaily',
    times: ['08:00'],
    weekdays: [],
    intervalDays: '2',
    minGapHours: '',
    dailyLimit: '',
    remind: true,
    startDate: currentDate,
    endDate: null,
  };
  if (!medication) return defaults;

  const { status, course } = getMedicationState(medication.courses, currentDate);
  return {
    ...defaults,
    ...toScheduleFields(course.schedule),
    name: medication.name,
    dose: course.dose,
    scheduleType: course.schedule.type,
    remind: medication.remind,
    startDate: status === 'upcoming' ? course.startDate : currentDate,
    endDate: status === 'stopped' ? null : course.endDate,
  };
}
