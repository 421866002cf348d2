import { PERIOD_TAG } from '@quiltday/core/diary/tags';
import { toTagFactor, type Factor } from '@quiltday/core/insights/patterns/factors';
import type { Metric } from '@quiltday/core/insights/patterns/pattern';
import { computeSum } from '@quiltday/core/statistics/descriptive';
import { roundToTenth } from '@quiltday/core/statistics/rounding';
import type { Episode, Profile } from './profile';
import { createAutoregression, type Random } from './random';

/** What a day exposes the person to. None of it depends on their symptoms. */
interface Exposure {
  steps: number;
  sleepHours: number;
  hrvMs: number;
  restingHr: number;
  swingHpa: number;
  tags: string[];
}

/** A day before rating error, rounding and gaps in logging. */
export type TrueDay = Exposure & Record<Metric, number>;

const PERIOD_DAY_COUNT = 5;
/** The probability that a tag repeats its previous state instead of being drawn again. */
const TAG_PERSISTENCE = 0.2;
const HIGH_STEPS_RATIO = 1.2;
const SHORT_SLEEP_DEFICIT_HOURS = 0.6;
const LARGE_SWING_HPA = 7;

function simulateExposures(random: Random, profile: Profile, dayCount: number): Exposure[] {
  const drawActivity = createAutoregression(random, 0.2, 0.35);
  const drawRecovery = createAutoregression(random, 0.5, 1);
  const drawPressure = createAutoregression(random, 0.75, 8);
  let previousPressure = drawPressure();
  let previousTags: string[] = [];

  return Array.from({ length: dayCount }, (_, index) => {
    const recovery = drawRecovery();
    const pressure = drawPressure();
    const tags = Object.entries(profile.tagProbabilities)
      .filter(([tag, probability]) =>
        random.drawBoolean(TAG_PERSISTENCE) ? previousTags.includes(tag) : random.drawBoolean(probability),
      )
      .map(([tag]) => tag);
    const hasPeriod = profile.cycleDayCount !== null && index % profile.cycleDayCount < PERIOD_DAY_COUNT;
    const exposure = {
      steps: Math.round(profile.usualSteps * Math.exp(drawActivity())),
      sleepHours: Math.round(2 * (profile.usualSleepHours + random.drawNormal(1))) / 2,
      hrvMs: Math.round(38 + 5 * recovery + random.drawNormal(3)),
      restingHr: Math.round(68 - 2 * recovery + random.drawNormal(2)),
      swingHpa: roundToTenth(1.5 + Math.abs(pressure - previousPressure)),
      tags: hasPeriod ? [...tags, PERIOD_TAG] : tags,
    };
    previousPressure = pressure;
    previousTags = tags;
    return exposure;
  });
}

function listActiveFactors(profile: Profile, exposure: Exposure): Factor[] {
  const factors: Factor[] = exposure.tags.map(toTagFactor);
  if (exposure.steps > HIGH_STEPS_RATIO * profile.usualSteps) factors.push('steps');
  if (exposure.sleepHours < profile.usualSleepHours - SHORT_SLEEP_DEFICIT_HOURS) factors.push('shortSleep');
  if (exposure.swingHpa > LARGE_SWING_HPA) factors.push('pressureSwing');
  return factors;
}

/** An episode starts and ends abruptly and peaks in its middle. */
function getEpisodePoints({ startIndex, dayCount, points }: Episode, index: number): number {
  const progress = (index - startIndex + 0.5) / dayCount;
  return progress > 0 && progress < 1 ? points * (0.6 + 0.4 * Math.sin(Math.PI * progress)) : 0;
}

export function simulateTrueDays(random: Random, profile: Profile, dayCount: number): TrueDay[] {
  const exposures = simulateExposures(random, profile, dayCount);
  const activeFactors = exposures.map((exposure) => listActiveFactors(profile, exposure));
  const drawDrift = createAutoregression(random, 0.96, profile.driftDeviation);
  const drawDaily = createAutoregression(random, profile.dailyPersistence, profile.dailyDeviation);
  const drawFatigue = createAutoregression(random, 0.5, 0.8);
  const drawFog = createAutoregression(random, 0.4, 0.8);
  const drawSleepQuality = createAutoregression(random, 0.3, 1.2);

  return exposures.map((exposure, index) => {
    const sumEffects = (metric: Metric): number =>
      computeSum(
        profile.triggers
          .filter((trigger) => trigger.metric === metric)
          .filter((trigger) => activeFactors[index - trigger.lagDays]?.includes(trigger.factor))
          .map((trigger) => trigger.points),
      );
    const episodePoints = computeSum(profile.episodes.map((episode) => getEpisodePoints(episode, index)));
    const severity = drawDrift() + drawDaily() + episodePoints;
    const extraSleepHours = exposure.sleepHours - profile.usualSleepHours;
    return {
      ...exposure,
      pain: profile.usualPain + severity + sumEffects('pain'),
      fatigue: profile.usualPain + 0.5 + 0.6 * severity + drawFatigue() + sumEffects('fatigue'),
      fog: profile.usualPain - 1 + 0.5 * severity + drawFog() + sumEffects('fog'),
      sleepQuality: 5.5 + 0.6 * extraSleepHours + drawSleepQuality() + sumEffects('sleepQuality'),
      regionCount: 3.5 + 0.6 * severity + random.drawNormal(0.9) + sumEffects('regionCount'),
    };
  });
}
