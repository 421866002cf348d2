import { z } from 'zod';
import { timeOfDaySchema, toInstant, toWallClock, type Instant } from '../calendar/wallClock';
import { getTakenWallClock } from './doseLog';
import type { Dose } from './doses';
import { DOSE_STATUSES } from './medication';
import { doseTextSchema } from './medicationForm';

const fieldsSchema = z.object({
  status: z.enum(DOSE_STATUSES),
  dose: doseTextSchema,
  date: z.iso.date('Choose a date.').refine((date) => date > '1970-01-01', 'Choose a more recent date.'),
  time: z.string().refine((time) => timeOfDaySchema.safeParse(time).success, 'Choose a time.'),
});

/** `date` and `time` are the calendar date and time at which the dose was taken or skipped. */
export type DoseLogFormValues = z.infer<typeof fieldsSchema>;

export function createDoseLogFormSchema(now: Instant): z.ZodType<DoseLogFormValues, DoseLogFormValues> {
  return fieldsSchema.superRefine((values, context) => {
    if (values.date > toWallClock(now).date) {
      context.addIssue({ code: 'custom', path: ['date'], message: 'Choose today or an earlier day.' });
    } else if (toInstant(values) > now) {
      context.addIssue({ code: 'custom', path: ['time'], message: 'Choose a time that has already passed.' });
    }
  });
}

/** Initial values for correcting `dose`: its log, or else taken at its scheduled time. */
export function getDoseLogFormValues(dose: Dose, now: Instant): DoseLogFormValues {
  if (dose.log) return { status: dose.log.status, dose: dose.dose, ...getTakenWallClock(dose.log) };
  return { status: 'taken', dose: dose.dose, ...toWallClock(Math.min(toInstant(dose), now)) };
}

/** Initial values for adding an as-needed or extra dose. */
export function getNewDoseLogFormValues(doseText: string, now: Instant): DoseLogFormValues {
  return { status: 'taken', dose: doseText, ...toWallClock(now) };
}
