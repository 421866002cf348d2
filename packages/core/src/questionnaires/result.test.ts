import { expect, it } from 'vitest';
import { compareScores, isDraftResumable, isFiqrDue, shouldSuggestClinician } from './result';

it.each([
  ['FIQR', 50, 43, true],
  ['FIQR', 50, 43.2, false],
  ['FIQR', 50, 57, true],
  ['FIQR', 0, 0, false],
  ['GAD7', 10, 6, true],
  ['GAD7', 10, 7, false],
  ['PHQ8', 10, 15, true],
  ['PHQ8', 10, 14, false],
  ['WPI_SSS', 5, 25, null],
])('treats a %s change from %s to %s as meaningful: %s', (type, previousScore, currentScore, expected) => {
  expect(compareScores(type, previousScore, currentScore).isMeaningful).toBe(expected);
});

it.each([
  [null, true],
  ['2027-01-01', true],
  ['2027-01-02', false],
])('on 31 January, a FIQR last taken on %s is due: %s', (lastDate, expected) => {
  expect(isFiqrDue(lastDate, '2027-01-31')).toBe(expected);
});

it.each([
  [86_400_000, true],
  [86_400_001, false],
])('a draft aged %s ms is resumable: %s', (ageMs, expected) => {
  expect(isDraftResumable(0, ageMs)).toBe(expected);
});

it.each([
  ['GAD7', 9, false],
  ['GAD7', 10, true],
  ['PHQ8', 10, true],
  ['FIQR', 90, false],
])('a %s score of %s suggests a clinician: %s', (type, score, expected) => {
  expect(shouldSuggestClinician({ type, score })).toBe(expected);
});
