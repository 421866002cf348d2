import { RATING_LABELS } from '../../diary/ratings';
import { SIGNAL_LABELS } from '../../signals/bodySignal';
import type { ObservedValues } from '../importFile';

export const FIELD_LABELS: Record<keyof ObservedValues, string> = {
  ...RATING_LABELS,
  ...SIGNAL_LABELS,
  sleepHours: 'Hours of sleep',
  regions: 'Body map',
  tags: 'Tags',
  note: 'Notes',
  badDay: 'Bad day',
  filled: 'Filled in by Bad day',
  tooUnwell: 'Too unwell to log',
  hrvMethod: 'Heart rate variability method',
  swingHpa: 'Pressure swing',
};
