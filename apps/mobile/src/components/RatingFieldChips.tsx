import { RATING_FIELDS, RATING_LABELS, type RatingField } from '@quiltday/core/diary/ratings';
import type { ReactNode } from 'react';
import { RadioChips } from './Chip';

const CHOICES = RATING_FIELDS.map((field) => ({
  value: field,
  label: field === 'sleepQuality' ? 'Sleep' : RATING_LABELS[field],
}));

export function RatingFieldChips(props: {
  value: RatingField;
  onChange: (field: RatingField) => void;
}): ReactNode {
  return <RadioChips label="Symptom" choices={CHOICES} {...props} />;
}
