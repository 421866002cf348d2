import { RATING_LABELS } from '../../diary/ratings';
import type { ObservedValues } from '../importFile';

export const FIELD_LABELS: Record<keyof ObservedValues, string> = {
  ...RATING_LABELS,
  sleepHours: 'Hours of sleep',
  regions: 'Body map',
  tags: 'Tags',
  note: 'Notes',
  badDay: 'Bad day',
  filled: 'Filled in by Bad day',
  tooUnwell: 'Too unwell to log',
  steps: 'Steps',
  hrvMs: 'Heart rate variability',
  hrvMethod: 'Heart rate variability method',
  restingHr: 'Resting heart rate',
  swingHpa: 'Pressure swing',
};
