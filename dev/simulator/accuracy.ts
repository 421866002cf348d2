import { addDays, getRangeBefore, getRangeEndingOn, isInRange, type Day } from '@quiltday/core/calendar/day';
import { EXPERIMENT_DAY_COUNT, type Experiment } from '@quiltday/core/insights/experiments/experiment';
import { computeExperimentResult } from '@quiltday/core/insights/experiments/experimentResult';
import { isWarningScore, listPastScores, ROUGH_DAY_MARGIN } from '@quiltday/core/insights/forecast/forecast';
import type { History } from '@quiltday/core/insights/history';
import { PAIN_MEDIAN_DAY_COUNT } from '@quiltday/core/insights/painMedian';
import { findPatterns } from '@quiltday/core/insights/patterns/findPatterns';
import { computeMedian, dropMissing } from '@quiltday/core/statistics/descriptive';
import { drawProfile, type Profile, type Trigger } from './profile';
import type { Random } from './random';
import { simulateHistory } from './simulateHistory';

const LAST_DAY: Day = '2026-12-31';

export interface Cohort {
  personCount: number;
  dayCount: number;
}

export interface ForecastAccuracy {
  auc: number;
  /** The AUC of predicting that tomorrow is like today. */
  persistenceAuc: number;
  /** The share of warnings that a rough day followed. */
  precision: number;
  /** The share of rough days that had a warning. */
  recall: number;
}

interface ForecastOutcome {
  score: number;
  persistenceScore: number;
  isRough: boolean;
}

function simulatePerson(random: Random, dayCount: number, overrides: Partial<Profile>): History {
  const profile = { ...drawProfile(random, dayCount), ...overrides };
  return simulateHistory(random, profile, getRangeEndingOn(LAST_DAY, dayCount));
}

function computeShare(results: readonly boolean[]): number {
  return results.filter(Boolean).length / results.length;
}

/** The share of people with no trigger who are shown any pattern. */
export function measureFalsePatternRate(
  random: Random,
  cohort: Cohort,
  habits: Partial<Profile> = {},
): number {
  return computeShare(
    Array.from({ length: cohort.personCount }, () => {
      const history = simulatePerson(random, cohort.dayCount, habits);
      return findPatterns(history, LAST_DAY).patterns.length > 0;
    }),
  );
}

/** The share of people with `trigger` who are shown it, with its metric and lag. */
export function measureDetectionRate(random: Random, cohort: Cohort, trigger: Trigger): number {
  return computeShare(
    Array.from({ length: cohort.personCount }, () => {
      const history = simulatePerson(random, cohort.dayCount, { triggers: [trigger] });
      return findPatterns(history, LAST_DAY).patterns.some(
        ({ factor, metric, lagDays }) =>
          factor === trigger.factor && metric === trigger.metric && lagDays === trigger.lagDays,
      );
    }),
  );
}

/** The shares of experiments with no real effect that get a "clearly" and a "possibly" verdict. */
export function measureChanceVerdictRates(
  random: Random,
  personCount: number,
): { clearly: number; possibly: number } {
  const startDate = getRangeEndingOn(LAST_DAY, EXPERIMENT_DAY_COUNT).start;
  const experiment: Experiment = {
    id: 'simulated',
    tag: 'caffeine',
    metric: 'pain',
    startDate,
    abandonedOn: null,
  };
  const verdicts = Array.from({ length: personCount }, () => {
    const { summaries } = simulatePerson(random, 2 * EXPERIMENT_DAY_COUNT, { missedDayProbability: 0 });
    return computeExperimentResult(experiment, summaries, addDays(LAST_DAY, 1)).verdict;
  });
  return {
    clearly: computeShare(
      verdicts.map((verdict) => verdict === 'clearlyBetter' || verdict === 'clearlyWorse'),
    ),
    possibly: computeShare(
      verdicts.map((verdict) => verdict === 'possiblyBetter' || verdict === 'possiblyWorse'),
    ),
  };
}

/** Each of three triggers in two people out of five. */
function drawTriggers(random: Random): Trigger[] {
  const triggers: Trigger[] = [
    { factor: 'steps', metric: 'pain', lagDays: 1, points: random.drawUniform(0.8, 1.8) },
    { factor: 'shortSleep', metric: 'pain', lagDays: 1, points: random.drawUniform(0.6, 1.4) },
    { factor: 'pressureSwing', metric: 'pain', lagDays: 0, points: random.drawUniform(0.4, 1.4) },
  ];
  return triggers.filter(() => random.drawBoolean(0.4));
}

/** The forecast days on which both that day and the day before have a pain rating. */
function listForecastOutcomes(history: History): ForecastOutcome[] {
  const painByDate = new Map(history.summaries.map(({ date, pain }) => [date, pain]));
  return listPastScores(history, LAST_DAY).flatMap(({ date, score }) => {
    const priorRange = getRangeBefore(date, PAIN_MEDIAN_DAY_COUNT);
    const priorDays = history.summaries.filter((summary) => isInRange(summary.date, priorRange));
    const median = computeMedian(dropMissing(priorDays.map((summary) => summary.pain)));
    const pain = painByDate.get(date) ?? null;
    const previousPain = painByDate.get(priorRange.end) ?? null;
    if (median === null || pain === null || previousPain === null) return [];
    return [{ score, persistenceScore: previousPain - median, isRough: pain >= median + ROUGH_DAY_MARGIN }];
  });
}

/** The probability that a rough day scores higher than another day. A tie counts as half. */
function computeAuc(outcomes: readonly ForecastOutcome[], field: 'score' | 'persistenceScore'): number {
  const countsByScore = new Map<number, { rough: number; other: number }>();
  for (const outcome of outcomes) {
    const counts = countsByScore.get(outcome[field]) ?? { rough: 0, other: 0 };
    counts[outcome.isRough ? 'rough' : 'other']++;
    countsByScore.set(outcome[field], counts);
  }
  let otherCount = 0;
  let orderedPairCount = 0;
  for (const [, { rough, other }] of [...countsByScore].sort(([left], [right]) => left - right)) {
    orderedPairCount += rough * (otherCount + other / 2);
    otherCount += other;
  }
  return orderedPairCount / (otherCount * (outcomes.length - otherCount));
}

export function measureForecastAccuracy(
  random: Random,
  cohort: Cohort,
  hasSignals: boolean,
): ForecastAccuracy {
  const outcomes = Array.from({ length: cohort.personCount }).flatMap(() => {
    const history = simulatePerson(random, cohort.dayCount, { triggers: drawTriggers(random) });
    return listForecastOutcomes(hasSignals ? history : { ...history, signals: [], pressureSwings: [] });
  });
  const warnings = outcomes.filter((outcome) => isWarningScore(outcome.score));
  const roughDays = outcomes.filter((outcome) => outcome.isRough);
  return {
    auc: computeAuc(outcomes, 'score'),
    persistenceAuc: computeAuc(outcomes, 'persistenceScore'),
    precision: computeShare(warnings.map((outcome) => outcome.isRough)),
    recall: computeShare(roughDays.map((outcome) => isWarningScore(outcome.score))),
  };
}
