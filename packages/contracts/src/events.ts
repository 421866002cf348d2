import { z } from 'zod';

/** Each name identifies a part of the app. None reveals a rating, a bad day, a dose or a diagnosis. */
const eventNameSchema = z.enum([
  'appOpened',
  'onboardingCompleted',
  'todayViewed',
  'trendsViewed',
  'patternsViewed',
  'medicationsViewed',
  'questionnairesViewed',
  'appointmentViewed',
  'settingsViewed',
  'paywallViewed',
]);

export type EventName = z.infer<typeof eventNameSchema>;

/** Request body of `POST /events`. */
export const eventRequestSchema = z.strictObject({ name: eventNameSchema });
