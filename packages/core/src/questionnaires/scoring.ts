import { z } from 'zod';
import { MAX_RATING } from '../diary/ratings';
import type { Answer, Answers, Item, QuestionnaireType, RawScore } from './instrument';
import { INSTRUMENTS } from './instruments';
import { WPI_AREAS } from './wpiAreas';

export interface Score extends RawScore {
  band: string;
  /** Null for an instrument with no classification rule. */
  meetsCriteria: boolean | null;
}

export const answersSchema = z.record(
  z.string(),
  z.union([z.number(), z.boolean(), z.array(z.enum(WPI_AREAS))]),
);

function findIntegerError(answer: unknown, maxValue: number): string | null {
  const isValid = typeof answer === 'number' && Number.isInteger(answer) && answer >= 0 && answer <= maxValue;
  return isValid ? null : `must be an integer from 0 to ${maxValue}`;
}

function findItemError(item: Item, answer: unknown): string | null {
  if (answer === undefined || answer === null) return 'is missing';
  switch (item.kind) {
    case 'choice':
      return findIntegerError(answer, item.labels.length - 1);
    case 'scale':
      return findIntegerError(answer, MAX_RATING);
    case 'yesNo':
      return typeof answer === 'boolean' ? null : 'must be true or false';
    case 'areas': {
      if (!Array.isArray(answer)) return 'must be an array of area names';
      const unknownIndex = answer.findIndex((name) => !WPI_AREAS.some((area) => area === name));
      return unknownIndex === -1 ? null : `has the unknown area ${JSON.stringify(answer[unknownIndex])}`;
    }
  }
}

/** Names the first missing or out-of-range answer. Null when `answers` can be scored. */
export function findAnswerError(type: QuestionnaireType, answers: Record<string, unknown>): string | null {
  const { items, abbreviation } = INSTRUMENTS[type];
  for (const [index, item] of items.entries()) {
    const error = findItemError(item, answers[item.key]);
    if (error) return `${abbreviation} item ${index + 1} (${item.key}: "${item.text}") ${error}`;
  }
  return null;
}

function assertScorable(
  type: QuestionnaireType,
  answers: Record<string, unknown>,
): asserts answers is Record<string, Answer> {
  const error = findAnswerError(type, answers);
  if (error) throw new RangeError(error);
}

export function getBand(type: QuestionnaireType, score: number): string {
  const band = INSTRUMENTS[type].bands.find(({ maxScore }) => score <= maxScore);
  if (!band) throw new RangeError(`score exceeds the maximum of ${type}`);
  return band.label;
}

/** Throws a RangeError that names the item if any answer is missing or out of range. */
export function scoreAnswers(type: QuestionnaireType, answers: Record<string, unknown>): Score {
  assertScorable(type, answers);
  const rawScore = INSTRUMENTS[type].computeScore(answers);
  const { conditions, score } = rawScore;
  return {
    ...rawScore,
    band: getBand(type, score),
    meetsCriteria: conditions.length === 0 ? null : conditions.every((condition) => condition.isMet),
  };
}

/** The index of the first unanswered item, or of the last item when all are answered. */
export function findResumeIndex(type: QuestionnaireType, answers: Answers): number {
  const { items } = INSTRUMENTS[type];
  const index = items.findIndex((item) => answers[item.key] === undefined);
  if (index === -1) return items.length - 1;
  // A multiple choice counts as answered from its first tap, so it may be incomplete.
  return items[index - 1]?.kind === 'areas' ? index - 1 : index;
}
