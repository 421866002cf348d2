export const REGIONS = [
  'head/neck',
  'chest',
  'abdomen',
  'upper back',
  'lower back',
  'left arm',
  'right arm',
  'left hip',
  'right hip',
  'left leg',
  'right leg',
] as const;
export type Region = (typeof REGIONS)[number];

/** Removes duplicates and sorts into the order of REGIONS. */
export function normalizeRegions(regions: readonly Region[]): Region[] {
  return REGIONS.filter((region) => regions.includes(region));
}

export function getRegionLabel(region: Region): string {
  return region === 'head/neck' ? 'head and neck' : region;
}

/** "2 of 11: head and neck, left hip". */
export function describeRegions(regions: readonly Region[]): string {
  return `${regions.length} of ${REGIONS.length}: ${regions.map(getRegionLabel).join(', ')}`;
}
