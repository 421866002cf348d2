import { z } from 'zod';
import { getRangeBefore, getRangeStartingOn, type Day, type DayRange } from '../../calendar/day';
import { RATING_FIELDS, type RatingField } from '../../diary/ratings';
import { createTagSchema, isPeriodRelatedTag, normalizeTag } from '../../diary/tags';
import { getFactorTag, isTagFactor } from '../patterns/factors';
import { isWorsening, type Comparison } from '../patterns/pattern';

export const EXPERIMENT_DAY_COUNT = 14;

/** Words that mark a tag as a medication even when no such medication is stored. */
const MEDICATION_WORD_PATTERN = /^(med|medication|medicine|pill|tablet|painkiller|dose|drug|prescription)s?$/;
const MIN_KEYWORD_LENGTH = 4;

/** What the person chooses: a tag to leave out and a rating to watch. */
export interface ExperimentPlan {
  tag: string;
  metric: RatingField;
}

export interface Experiment extends ExperimentPlan {
  id: string;
  startDate: Day;
  abandonedOn: Day | null;
}

export type ExperimentStatus = 'running' | 'done' | 'abandoned';

export function getTestRange(startDate: Day): DayRange {
  return getRangeStartingOn(startDate, EXPERIMENT_DAY_COUNT);
}

export function getExperimentBaselineRange(startDate: Day): DayRange {
  return getRangeBefore(startDate, EXPERIMENT_DAY_COUNT);
}

export function getExperimentStatus({ startDate, abandonedOn }: Experiment, today: Day): ExperimentStatus {
  if (abandonedOn !== null) return 'abandoned';
  return today > getTestRange(startDate).end ? 'done' : 'running';
}

function splitWords(text: string): string[] {
  return normalizeTag(text)
    .split(/[\s,.()/+-]+/)
    .filter((word) => word !== '');
}

/** The words by which a tag can refer to a medication. Short later words, as in "Vitamin A", are too common. */
function listNameKeywords(medicationName: string): string[] {
  return splitWords(medicationName).filter((word, index) => index === 0 || word.length >= MIN_KEYWORD_LENGTH);
}

/** Stopping a medication can be dangerous and a period is not a choice, so neither can be left out. */
export function canTestTag(tag: string, medicationNames: readonly string[]): boolean {
  const keywords = medicationNames.flatMap(listNameKeywords);
  const isMedication = splitWords(tag).some(
    (word) => keywords.includes(word) || MEDICATION_WORD_PATTERN.test(word),
  );
  return !isPeriodRelatedTag(tag) && !isMedication;
}

export const experimentPlanSchema = z.object({
  tag: createTagSchema('Choose something to leave out.'),
  metric: z.enum(RATING_FIELDS, 'Choose a symptom to watch.'),
});

/** The experiment that tests `pattern`. Null unless its factor is a testable tag that goes with worse days. */
export function suggestExperiment(
  pattern: Comparison,
  medicationNames: readonly string[],
): ExperimentPlan | null {
  const { factor, metric, meanWith, meanWithout } = pattern;
  if (!isTagFactor(factor) || !isWorsening(metric, meanWith - meanWithout)) return null;
  const tag = getFactorTag(factor);
  return canTestTag(tag, medicationNames)
    ? { tag, metric: metric === 'regionCount' ? 'pain' : metric }
    : null;
}
