import computeTCdf from '@stdlib/stats-base-dists-t-cdf';
import { computeSum } from './descriptive';

export interface Observation {
  /** Strictly increasing. Differences above 1 are gaps. */
  dayIndex: number;
  predictor: number;
  response: number;
}

/** Errors of unit variance: an AR(1) process that holds `serialShare` of it, plus independent noise. */
interface ErrorModel {
  persistence: number;
  serialShare: number;
}

interface Fit {
  slope: number;
  standardError: number;
  /** The restricted (REML) log-likelihood, up to a constant. */
  logLikelihood: number;
}

const PERSISTENCE_GRID = [0.35, 0.55, 0.7, 0.85, 0.96];
const SERIAL_SHARE_GRID = [0.35, 0.6, 0.8, 0.95];
const ERROR_MODELS: readonly ErrorModel[] = [
  { persistence: 0, serialShare: 0 },
  ...PERSISTENCE_GRID.flatMap((persistence) =>
    SERIAL_SHARE_GRID.map((serialShare) => ({ persistence, serialShare })),
  ),
];

/** The intercept, the slope and the two parameters of the error model. */
const PARAMETER_COUNT = 4;
/** Keeps the likelihood of a perfect fit finite. */
const MIN_RESIDUAL_VARIANCE = 1e-9;

/**
 * Generalized least squares. A Kalman filter replaces the constant (c), the predictor (x) and the
 * response (y) by their one-step prediction errors, which are uncorrelated under `model`.
 */
function fitModel(observations: readonly Observation[], { persistence, serialShare }: ErrorModel): Fit {
  let [stateC, stateX, stateY] = [0, 0, 0];
  let [sumCC, sumCX, sumCY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  let stateVariance = serialShare;
  let logDeterminant = 0;
  let previousDayIndex = observations[0]?.dayIndex ?? 0;

  for (const { dayIndex, predictor, response } of observations) {
    const decay = persistence ** (dayIndex - previousDayIndex);
    const predictedVariance = serialShare + decay * decay * (stateVariance - serialShare);
    const errorVariance = predictedVariance + 1 - serialShare;
    const gain = predictedVariance / errorVariance;
    const errorC = 1 - decay * stateC;
    const errorX = predictor - decay * stateX;
    const errorY = response - decay * stateY;

    sumCC += (errorC * errorC) / errorVariance;
    sumCX += (errorC * errorX) / errorVariance;
    sumCY += (errorC * errorY) / errorVariance;
    sumXX += (errorX * errorX) / errorVariance;
    sumXY += (errorX * errorY) / errorVariance;
    sumYY += (errorY * errorY) / errorVariance;
    logDeterminant += Math.log(errorVariance);

    stateC = decay * stateC + gain * errorC;
    stateX = decay * stateX + gain * errorX;
    stateY = decay * stateY + gain * errorY;
    stateVariance = predictedVariance * (1 - gain);
    previousDayIndex = dayIndex;
  }

  const centeredXX = sumXX - (sumCX * sumCX) / sumCC;
  const centeredXY = sumXY - (sumCX * sumCY) / sumCC;
  const centeredYY = sumYY - (sumCY * sumCY) / sumCC;
  const slope = centeredXY / centeredXX;
  const residualCount = observations.length - 2;
  const residualVariance = Math.max(MIN_RESIDUAL_VARIANCE, (centeredYY - slope * centeredXY) / residualCount);
  return {
    slope,
    standardError: Math.sqrt(residualVariance / centeredXX),
    logLikelihood:
      -(residualCount * Math.log(residualVariance) + logDeterminant + Math.log(sumCC * centeredXX)) / 2,
  };
}

/**
 * A predictor that seldom changes cannot be told apart from a trend, so at most the two observations
 * around each change count.
 */
function countDegreesOfFreedom(observations: readonly Observation[]): number {
  const changeCount = observations.filter(
    ({ predictor }, index) => index > 0 && predictor !== observations[index - 1]?.predictor,
  ).length;
  return Math.min(observations.length - PARAMETER_COUNT, 2 * changeCount);
}

/**
 * Regresses the response on the predictor with serially correlated errors, and tests the slope against
 * zero (two-sided). A short series cannot identify its error model, so results are averaged over
 * ERROR_MODELS by likelihood. `observations` needs more than four items and a predictor that varies.
 */
export function fitSerialRegression(observations: readonly Observation[]): { slope: number; pValue: number } {
  const fits = ERROR_MODELS.map((model) => fitModel(observations, model));
  const maxLogLikelihood = Math.max(...fits.map((fit) => fit.logLikelihood));
  const getWeight = (fit: Fit): number => Math.exp(fit.logLikelihood - maxLogLikelihood);
  const averageFits = (getValue: (fit: Fit) => number): number =>
    computeSum(fits.map((fit) => getWeight(fit) * getValue(fit))) / computeSum(fits.map(getWeight));

  const slope = averageFits((fit) => fit.slope);
  const degreesOfFreedom = countDegreesOfFreedom(observations);
  const tailProbability = averageFits((fit) =>
    computeTCdf((-Math.sign(slope) * fit.slope) / fit.standardError, degreesOfFreedom),
  );
  return { slope, pValue: Math.min(1, 2 * tailProbability) };
}
