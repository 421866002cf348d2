import { dropMissing } from '../../statistics/descriptive';
import { formatCount, formatMean, formatNumber } from '../../text/formatNumber';
import type { RatedEvening, ReasonKind } from './features';
import { MIN_FORECAST_DAY_COUNT, ROUGH_DAY_MARGIN, type Forecast, type ReadyForecast } from './forecast';

export interface ForecastDescription {
  title: string;
  body: string;
  reasons: string[];
  /** Null until an earlier forecast can be checked. */
  record: string | null;
}

function describeReason(kind: ReasonKind, evening: RatedEvening): string | null {
  const { pain, recentPain, medianPain, steps, sleepHours, sleepQuality, nextSwingHpa } = evening;
  switch (kind) {
    case 'pain':
      return pain !== null && pain >= recentPain
        ? `Pain is ${formatNumber(pain)} today, against your usual ${formatNumber(medianPain)}.`
        : `Pain has been around ${formatMean(recentPain)} lately, against your usual ${formatNumber(medianPain)}.`;
    case 'tooUnwell':
      return 'You were too unwell to log today.';
    case 'steps':
      return (
        steps &&
        `You took ${formatCount(steps.value, 'step')} today, against your usual ${formatNumber(steps.usual, 0)}.`
      );
    case 'shortSleep':
      return (
        sleepHours &&
        `You slept ${formatCount(sleepHours.value, 'hour')}, against your usual ${formatNumber(sleepHours.usual)}.`
      );
    case 'poorSleep':
      return (
        sleepQuality &&
        `You rated your sleep ${formatNumber(sleepQuality.value)}, against your usual ${formatNumber(sleepQuality.usual)}.`
      );
    case 'pressureSwing':
      return nextSwingHpa === null
        ? null
        : `Pressure is due to swing by ${formatNumber(nextSwingHpa)} hPa tomorrow.`;
  }
}

function describeRecord({ isWarning, record }: ReadyForecast): string | null {
  const subject = isWarning ? 'This warning' : 'This forecast';
  const { correctCount, forecastCount } = record;
  if (forecastCount === 0) return null;
  if (forecastCount === 1) return `${subject} was ${correctCount === 1 ? 'right' : 'wrong'} last time.`;
  return `${subject} was right ${correctCount} of the last ${forecastCount} times.`;
}

/** Tenths, because the score is an estimate that is never certain either way. */
function describeChance(score: number): string {
  const tenths = Math.round(score * 10);
  if (tenths === 0) return 'less than 1 in 10';
  return tenths === 10 ? 'more than 9 in 10' : `about ${tenths} in 10`;
}

/** The lowest score that reads as "5 in 10". */
const EVEN_CHANCE_SCORE = 0.45;

function getForecastTitle({ isWarning, score }: ReadyForecast): string {
  if (isWarning) return 'Keep tomorrow light';
  return score >= EVEN_CHANCE_SCORE ? 'Tomorrow could go either way' : 'No warning for tomorrow';
}

export function describeForecast(forecast: Forecast): ForecastDescription {
  switch (forecast.kind) {
    case 'learning':
      return {
        title: 'Your forecast is still learning',
        body: `It needs ${MIN_FORECAST_DAY_COUNT} days with a pain rating, and has ${forecast.daysLogged} so far.`,
        reasons: [],
        record: null,
      };
    case 'needsRecentPain':
      return {
        title: 'No forecast for tomorrow yet',
        body: 'It needs more recent pain ratings, and will come back as you log.',
        reasons: [],
        record: null,
      };
    case 'ready':
      return {
        title: getForecastTitle(forecast),
        body: `The chance of a rough day is ${describeChance(forecast.score)}. Rough means pain at least ${formatCount(ROUGH_DAY_MARGIN, 'point')} above your usual ${formatNumber(forecast.evening.medianPain)}.`,
        reasons: dropMissing(forecast.reasons.map((kind) => describeReason(kind, forecast.evening))),
        record: describeRecord(forecast),
      };
  }
}
