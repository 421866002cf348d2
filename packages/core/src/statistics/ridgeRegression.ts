import { CholeskyDecomposition, Matrix } from 'ml-matrix';

export interface RegressionSample {
  features: readonly number[];
  target: number;
}

/** A normal prior on one weight. */
export interface WeightPrior {
  mean: number;
  deviation: number;
}

export interface RegressionPrior {
  weights: readonly WeightPrior[];
  residualDeviation: number;
  /** How many samples `residualDeviation` counts as. */
  residualSampleCount: number;
}

export interface RegressionModel {
  weights: number[];
  residualDeviation: number;
}

/** Sums of the pairwise products of `[...features, target]`, as a row-major square matrix. */
interface Moments {
  sampleCount: number;
  products: Float64Array;
}

export function computeDotProduct(left: readonly number[], right: readonly number[]): number {
  return left.reduce((sum, value, index) => sum + value * (right[index] ?? 0), 0);
}

function addSample(moments: Moments, { features, target }: RegressionSample): Moments {
  const values = [...features, target];
  const products = moments.products.slice();
  values.forEach((rowValue, row) => {
    if (rowValue === 0) return;
    for (let column = 0; column < values.length; column++) {
      const index = row * values.length + column;
      products[index] = (products[index] ?? 0) + rowValue * (values[column] ?? 0);
    }
  });
  return { sampleCount: moments.sampleCount + 1, products };
}

function fitMoments({ sampleCount, products }: Moments, prior: RegressionPrior): RegressionModel {
  const featureCount = prior.weights.length;
  const getProduct = (row: number, column: number): number =>
    products[row * (featureCount + 1) + column] ?? 0;
  const featureProducts = prior.weights.map((_, row) =>
    prior.weights.map((_, column) => getProduct(row, column)),
  );
  const targetProducts = prior.weights.map((_, row) => getProduct(row, featureCount));
  const penalties = prior.weights.map(({ deviation }) => (prior.residualDeviation / deviation) ** 2);
  const priorProducts = prior.weights.map(({ mean }, index) => mean * (penalties[index] ?? 0));

  const weights = new CholeskyDecomposition(Matrix.diag(penalties).add(featureProducts))
    .solve(Matrix.columnVector(targetProducts).add(Matrix.columnVector(priorProducts)))
    .to1DArray();

  const fittedProducts = featureProducts.map((row) => computeDotProduct(row, weights));
  const squaredError =
    getProduct(featureCount, featureCount) -
    2 * computeDotProduct(weights, targetProducts) +
    computeDotProduct(weights, fittedProducts);
  const priorSquaredError = prior.residualSampleCount * prior.residualDeviation ** 2;
  const residualVariance = (squaredError + priorSquaredError) / (sampleCount + prior.residualSampleCount);
  return { weights, residualDeviation: Math.sqrt(residualVariance) };
}

/**
 * Returns a function that fits a linear model, shrunk towards `prior`, to `samples` from `start` up to
 * but excluding `end`. Null samples are skipped. Prefix sums make a fit's cost independent of its length.
 */
export function createRidgeFitter(
  samples: readonly (RegressionSample | null)[],
  prior: RegressionPrior,
): (start: number, end: number) => RegressionModel {
  let total: Moments = { sampleCount: 0, products: new Float64Array((prior.weights.length + 1) ** 2) };
  const prefixes = [total];
  for (const sample of samples) {
    if (sample !== null) total = addSample(total, sample);
    prefixes.push(total);
  }

  return (start, end) => {
    const first = prefixes[start];
    const last = prefixes[end];
    if (!first || !last)
      throw new RangeError(`start ${start} and end ${end} must be in 0..${samples.length}`);
    const products = last.products.map((product, index) => product - (first.products[index] ?? 0));
    return fitMoments({ sampleCount: last.sampleCount - first.sampleCount, products }, prior);
  };
}
