/** The severity of each patch of the 3 x 3 logo, row by row. */
export const QUILT_MARK_SEVERITIES = [
  [0, 3, 5],
  [2, 6, 8],
  [4, 7, 10],
] as const;
