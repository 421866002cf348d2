import { addDays, getRangeEndingOn, type Day, type DayRange } from '../../calendar/day';
import { BASELINE_DAY_COUNT } from '../../signals/baseline';
import { computeSum } from '../../statistics/descriptive';
import { computeDotProduct, createRidgeFitter } from '../../statistics/ridgeRegression';
import { listEvenings, type Evening, type ForecastHistory } from './evenings';
import {
  FEATURES,
  FORECAST_PRIOR,
  isRatedEvening,
  REASON_KINDS,
  type RatedEvening,
  type ReasonKind,
} from './features';

export const MIN_FORECAST_DAY_COUNT = 28;
export const ROUGH_DAY_MARGIN = 1;
const WARNING_SCORE = 0.6;
const TRAINING_DAY_COUNT = 180;
const RECORD_DAY_COUNT = 90;
const RECORD_FORECAST_COUNT = 10;
/** A reason is given when it adds at least this many points to the predicted pain. */
const MIN_REASON_POINTS = 0.2;
/** Daily pain moves in half points, so a predicted value this far under the margin rounds up to it. */
const CONTINUITY_CORRECTION = 0.25;
/** At this scale the logistic function is within 0.01 of the normal distribution function. */
const LOGISTIC_SCALE = 1.702;

/** The outcomes of the latest earlier forecasts that made the same call, warning or not. */
interface ForecastRecord {
  correctCount: number;
  forecastCount: number;
}

export interface ReadyForecast {
  kind: 'ready';
  /** The probability that tomorrow's pain is at least ROUGH_DAY_MARGIN above `evening.medianPain`. */
  score: number;
  isWarning: boolean;
  /** What raises the score, largest first. */
  reasons: ReasonKind[];
  evening: RatedEvening;
  record: ForecastRecord;
}

export type Forecast = ReadyForecast | { kind: 'learning'; daysLogged: number } | { kind: 'needsRecentPain' };

interface Prediction {
  score: number;
  features: number[];
  weights: number[];
}

/** Every function takes an index into the evenings that the predictor was created from. */
interface Predictor {
  countRatedDays: (index: number) => number;
  /** Uses only what is known on that evening. Null without enough ratings. */
  predictNextDay: (index: number) => Prediction | null;
  /** Null when the next day has no pain rating. */
  isNextDayRough: (index: number) => boolean | null;
}

export function isWarningScore(score: number): boolean {
  return score >= WARNING_SCORE;
}

function createPredictor(evenings: readonly Evening[]): Predictor {
  const rows = evenings.map((evening, index) => {
    const previous = evenings[index - 1];
    if (!previous || !isRatedEvening(evening)) return null;
    const features = FEATURES.map((feature) => feature.getValue(evening, previous));
    const nextPain = evenings[index + 1]?.pain ?? null;
    return {
      features,
      sample: nextPain === null ? null : { features, target: nextPain - evening.medianPain },
    };
  });
  const samples = rows.map((row) => row?.sample ?? null);
  const fitSamples = createRidgeFitter(samples, FORECAST_PRIOR);
  const getTrainingStart = (index: number): number => Math.max(0, index - TRAINING_DAY_COUNT);
  const countRatedDays = (index: number): number =>
    evenings.slice(getTrainingStart(index), index + 1).filter((evening) => evening.pain !== null).length;

  return {
    countRatedDays,
    predictNextDay: (index) => {
      const features = rows[index]?.features;
      if (!features || countRatedDays(index) < MIN_FORECAST_DAY_COUNT) return null;
      // The sample at `index` holds the next day's pain, so training stops before it.
      const { weights, residualDeviation } = fitSamples(getTrainingStart(index), index);
      const excess = computeDotProduct(features, weights) - (ROUGH_DAY_MARGIN - CONTINUITY_CORRECTION);
      return { score: 1 / (1 + Math.exp((-LOGISTIC_SCALE * excess) / residualDeviation)), features, weights };
    },
    isNextDayRough: (index) => {
      const sample = samples[index];
      return sample ? sample.target >= ROUGH_DAY_MARGIN : null;
    },
  };
}

function listReasons({ features, weights }: Prediction): ReasonKind[] {
  const sumPoints = (kind: ReasonKind): number =>
    computeSum(
      FEATURES.map(({ reason }, index) =>
        reason === kind ? (features[index] ?? 0) * (weights[index] ?? 0) : 0,
      ),
    );
  return REASON_KINDS.filter((kind) => sumPoints(kind) >= MIN_REASON_POINTS).sort(
    (left, right) => sumPoints(right) - sumPoints(left),
  );
}

function computeRecord(predictor: Predictor, todayIndex: number, isWarning: boolean): ForecastRecord {
  const record = { correctCount: 0, forecastCount: 0 };
  for (let age = 1; age <= RECORD_DAY_COUNT && record.forecastCount < RECORD_FORECAST_COUNT; age++) {
    const wasRough = predictor.isNextDayRough(todayIndex - age);
    const prediction = wasRough === null ? null : predictor.predictNextDay(todayIndex - age);
    if (prediction === null || isWarningScore(prediction.score) !== isWarning) continue;
    record.forecastCount++;
    if (wasRough === isWarning) record.correctCount++;
  }
  return record;
}

/** The dates that `computeForecast` reads. The last is tomorrow, of which only the pressure swing is used. */
export function getForecastRange(today: Day): DayRange {
  // The oldest training evening also reads the baselines of the evening before it.
  const { start } = getRangeEndingOn(
    today,
    1 + RECORD_DAY_COUNT + TRAINING_DAY_COUNT + 1 + BASELINE_DAY_COUNT,
  );
  return { start, end: addDays(today, 1) };
}

/** The forecast for the day after `today`. */
export function computeForecast(history: ForecastHistory, today: Day): Forecast {
  const evenings = listEvenings(history, { start: getForecastRange(today).start, end: today });
  const todayIndex = evenings.length - 1;
  const predictor = createPredictor(evenings);
  const daysLogged = predictor.countRatedDays(todayIndex);
  if (daysLogged < MIN_FORECAST_DAY_COUNT) return { kind: 'learning', daysLogged };

  const evening = evenings[todayIndex];
  const prediction = predictor.predictNextDay(todayIndex);
  if (!evening || !isRatedEvening(evening) || !prediction) return { kind: 'needsRecentPain' };
  const isWarning = isWarningScore(prediction.score);
  return {
    kind: 'ready',
    score: prediction.score,
    isWarning,
    reasons: listReasons(prediction),
    evening,
    record: computeRecord(predictor, todayIndex, isWarning),
  };
}

/** For each date up to `today`, the score that `computeForecast` gives on the evening before. */
export function listPastScores(history: ForecastHistory, today: Day): { date: Day; score: number }[] {
  const firstDates = [history.summaries[0]?.date ?? today, history.signals[0]?.date ?? today];
  const evenings = listEvenings(history, { start: firstDates.sort()[0] ?? today, end: addDays(today, -1) });
  const predictor = createPredictor(evenings);
  return evenings.flatMap((evening, index) => {
    const prediction = predictor.predictNextDay(index);
    return prediction ? [{ date: addDays(evening.date, 1), score: prediction.score }] : [];
  });
}
