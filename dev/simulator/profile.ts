import type { Factor } from '@quiltday/core/insights/patterns/factors';
import type { LagDays, Metric } from '@quiltday/core/insights/patterns/pattern';
import type { Random } from './random';

/** A true causal effect: `factor` moves `metric` by `points`, `lagDays` later. */
export interface Trigger {
  factor: Factor;
  metric: Metric;
  lagDays: LagDays;
  points: number;
}

/** A spontaneous rise in symptoms that no factor causes. */
export interface Episode {
  startIndex: number;
  dayCount: number;
  points: number;
}

export interface Profile {
  usualPain: number;
  usualSteps: number;
  usualSleepHours: number;
  /** Standard deviation of the component of severity that lasts for weeks. */
  driftDeviation: number;
  /** Standard deviation and lag-1 autocorrelation of the component that lasts for days. */
  dailyDeviation: number;
  dailyPersistence: number;
  /** The probability of each tag on a day. The period tag follows `cycleDayCount` instead. */
  tagProbabilities: Record<string, number>;
  cycleDayCount: number | null;
  missedDayProbability: number;
  morningEntryProbability: number;
  /** Pain this far above `usualPain` is logged with Bad day and no detail, or as too unwell. */
  badDayMargin: number;
  triggers: Trigger[];
  episodes: Episode[];
}

const EPISODE_PROBABILITY = 1 / 70;

export function drawProfile(random: Random, dayCount: number): Profile {
  const episodes = Array.from({ length: dayCount }, (_, index) => index)
    .filter(() => random.drawBoolean(EPISODE_PROBABILITY))
    .map((startIndex) => ({
      startIndex,
      dayCount: Math.round(random.drawUniform(3, 8)),
      points: random.drawUniform(2, 3.5),
    }));
  return {
    usualPain: random.drawUniform(3, 6.5),
    usualSteps: random.drawUniform(2500, 8000),
    usualSleepHours: random.drawUniform(6, 8),
    driftDeviation: random.drawUniform(0.3, 0.8),
    dailyDeviation: random.drawUniform(0.7, 1.3),
    dailyPersistence: random.drawUniform(0.2, 0.7),
    tagProbabilities: {
      activity: random.drawUniform(0.15, 0.4),
      stress: random.drawUniform(0.1, 0.35),
      'weather-sensitive': random.drawUniform(0.05, 0.2),
      caffeine: random.drawUniform(0.2, 0.7),
      alcohol: random.drawUniform(0, 0.2),
    },
    cycleDayCount: random.drawBoolean(0.6) ? Math.round(random.drawUniform(25, 32)) : null,
    missedDayProbability: random.drawUniform(0.03, 0.2),
    morningEntryProbability: random.drawUniform(0.2, 0.95),
    badDayMargin: 4.5,
    triggers: [],
    episodes,
  };
}
