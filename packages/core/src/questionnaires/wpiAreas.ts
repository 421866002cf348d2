/** The 19 areas of the Widespread Pain Index, grouped by the five regions of the 2016 criteria. */
export const WPI_REGIONS = [
  { label: 'Left upper body', areas: ['leftJaw', 'leftShoulder', 'leftUpperArm', 'leftLowerArm'] },
  { label: 'Right upper body', areas: ['rightJaw', 'rightShoulder', 'rightUpperArm', 'rightLowerArm'] },
  { label: 'Left lower body', areas: ['leftHip', 'leftUpperLeg', 'leftLowerLeg'] },
  { label: 'Right lower body', areas: ['rightHip', 'rightUpperLeg', 'rightLowerLeg'] },
  { label: 'Neck and trunk', areas: ['neck', 'upperBack', 'lowerBack', 'chest', 'abdomen'] },
] as const;

export type WpiArea = (typeof WPI_REGIONS)[number]['areas'][number];

export const WPI_AREAS: readonly WpiArea[] = WPI_REGIONS.flatMap((region) => region.areas);

export const WPI_AREA_LABELS: Record<WpiArea, string> = {
  leftJaw: 'Left jaw',
  leftShoulder: 'Left shoulder',
  leftUpperArm: 'Left upper arm',
  leftLowerArm: 'Left lower arm',
  rightJaw: 'Right jaw',
  rightShoulder: 'Right shoulder',
  rightUpperArm: 'Right upper arm',
  rightLowerArm: 'Right lower arm',
  leftHip: 'Left hip or buttock',
  leftUpperLeg: 'Left upper leg',
  leftLowerLeg: 'Left lower leg',
  rightHip: 'Right hip or buttock',
  rightUpperLeg: 'Right upper leg',
  rightLowerLeg: 'Right lower leg',
  neck: 'Neck',
  upperBack: 'Upper back',
  lowerBack: 'Lower back',
  chest: 'Chest',
  abdomen: 'Abdomen',
};

/** These count towards the WPI but not towards generalized pain (Wolfe et al., 2016). */
const AREAS_EXCLUDED_FROM_REGIONS: readonly WpiArea[] = ['leftJaw', 'rightJaw', 'chest', 'abdomen'];

export function countPainfulRegions(painfulAreas: readonly WpiArea[]): number {
  const countedAreas = painfulAreas.filter((area) => !AREAS_EXCLUDED_FROM_REGIONS.includes(area));
  return WPI_REGIONS.filter((region) => region.areas.some((area) => countedAreas.includes(area))).length;
}
