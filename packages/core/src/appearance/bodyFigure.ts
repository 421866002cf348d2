import type { Region } from '../diary/regions';

export const BODY_FIGURE_WIDTH = 160;
export const BODY_FIGURE_HEIGHT = 380;

export const BODY_VIEWS = ['front', 'back'] as const;
export type BodyView = (typeof BODY_VIEWS)[number];

interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface BodyShape {
  region: Region;
  /** Larger than the shape, so that a tap just outside a limb still selects it. */
  touchArea: Rectangle;
  /** SVG path data in a BODY_FIGURE_WIDTH by BODY_FIGURE_HEIGHT view box. */
  path: string;
  /** SVG transform attribute. */
  transform?: string;
}

const HEAD_PATH =
  'M80 3C92 3 100 12 100 26C100 36 96 45 90 50L90 57C90 60 92 62 95 63.5L65 63.5C68 62 70 60 70 57L70 50C64 45 60 36 60 26C60 12 68 3 80 3Z';
const UPPER_TORSO_PATH =
  'M62 66L98 66C104 68 110 69 114 72C113 84 113 96 112 106C111 116 109 124 108 132L52 132C51 124 49 116 48 106C47 96 47 84 46 72C50 69 56 68 62 66Z';
const LOWER_TORSO_PATH =
  'M52 135L108 135C106 146 107 158 110 172C100 176 90 178 80 178C70 178 60 176 50 172C53 158 54 146 52 135Z';

/** Paths on the viewer's left. The viewer's right uses the same paths, mirrored. */
const LIMB_PATHS = {
  arm: 'M43 73C44 86 44 98 45 110C43 122 41 134 38 146C37 162 31 180 26 196C27 204 27 212 23 220C20 226 12 226 9 221C6 215 8 204 12 194C13 178 14 160 18 144C20 128 21 112 23 98C24 84 32 75 43 73Z',
  hip: 'M49 175C59 179 69 181 78.5 181L78.5 214C70 222 54 224 43 220C42 204 45 188 49 175Z',
  leg: 'M43 223C55 227 70 225 78 218C78 238 75 258 73 278C72 288 74 300 73 314C72 330 69 344 69 356C69 362 72 368 71 373C70 377 52 378 48 375C45 371 54 364 55 356C55 342 48 326 48 308C48 296 51 288 50 278C47 260 43 242 43 223Z',
};
const TOUCH_AREAS = {
  head: { x: 44, y: 0, width: 72, height: 65 },
  upperTorso: { x: 46, y: 65, width: 68, height: 68 },
  lowerTorso: { x: 46, y: 133, width: 68, height: 44 },
  arm: { x: 0, y: 65, width: 46, height: 165 },
  hip: { x: 36, y: 177, width: 44, height: 46 },
  leg: { x: 30, y: 223, width: 50, height: 157 },
} satisfies Record<string, Rectangle>;
const LIMBS = ['arm', 'hip', 'leg'] as const;
const MIRROR_TRANSFORM = `translate(${BODY_FIGURE_WIDTH} 0) scale(-1 1)`;

/** The person's side that appears on the viewer's left, then on the viewer's right. */
export const BODY_SIDES = {
  front: ['right', 'left'],
  back: ['left', 'right'],
} as const;

function mirrorRectangle(rectangle: Rectangle): Rectangle {
  return { ...rectangle, x: BODY_FIGURE_WIDTH - rectangle.x - rectangle.width };
}

export function listBodyShapes(view: BodyView): BodyShape[] {
  const [viewerLeft, viewerRight] = BODY_SIDES[view];
  return [
    { region: 'head/neck', path: HEAD_PATH, touchArea: TOUCH_AREAS.head },
    {
      region: view === 'front' ? 'chest' : 'upper back',
      path: UPPER_TORSO_PATH,
      touchArea: TOUCH_AREAS.upperTorso,
    },
    {
      region: view === 'front' ? 'abdomen' : 'lower back',
      path: LOWER_TORSO_PATH,
      touchArea: TOUCH_AREAS.lowerTorso,
    },
    ...LIMBS.flatMap((limb): BodyShape[] => [
      { region: `${viewerLeft} ${limb}`, path: LIMB_PATHS[limb], touchArea: TOUCH_AREAS[limb] },
      {
        region: `${viewerRight} ${limb}`,
        path: LIMB_PATHS[limb],
        transform: MIRROR_TRANSFORM,
        touchArea: mirrorRectangle(TOUCH_AREAS[limb]),
      },
    ]),
  ];
}
