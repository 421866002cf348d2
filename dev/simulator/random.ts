export interface Random {
  /** Uniform in [min, max). */
  drawUniform: (min: number, max: number) => number;
  /** Normal with mean 0. */
  drawNormal: (standardDeviation: number) => number;
  drawBoolean: (probability: number) => boolean;
}

/** A seeded SplitMix32 generator. */
export function createRandom(seed: number): Random {
  let state = seed;

  function drawUnit(): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }

  return {
    drawUniform: (min, max) => min + (max - min) * drawUnit(),
    // Box-Muller transform.
    drawNormal: (standardDeviation) =>
      standardDeviation * Math.sqrt(-2 * Math.log(1 - drawUnit())) * Math.cos(2 * Math.PI * drawUnit()),
    drawBoolean: (probability) => drawUnit() < probability,
  };
}

/** Returns a function that draws successive values of a stationary AR(1) process with mean 0. */
export function createAutoregression(
  random: Random,
  persistence: number,
  standardDeviation: number,
): () => number {
  const innovationDeviation = standardDeviation * Math.sqrt(1 - persistence ** 2);
  let value = random.drawNormal(standardDeviation);
  return () => {
    value = persistence * value + random.drawNormal(innovationDeviation);
    return value;
  };
}
