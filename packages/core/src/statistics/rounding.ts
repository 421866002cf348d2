/** Absorbs floating-point error, so that a value exactly at a threshold compares as equal to it. */
export const COMPARISON_TOLERANCE = 1e-9;

export function roundToTenth(value: number): number {
  // Adding 0 normalizes -0.
  return Math.round(value * 10) / 10 + 0;
}
