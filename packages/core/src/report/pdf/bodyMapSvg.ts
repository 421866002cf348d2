import {
  BODY_FIGURE_HEIGHT,
  BODY_FIGURE_WIDTH,
  BODY_SIDES,
  BODY_VIEWS,
  listBodyShapes,
  type BodyView,
} from '../../appearance/bodyFigure';
import { LIGHT_PALETTE } from '../../appearance/palette';
import { getRegionLabel } from '../../diary/regions';
import type { PeriodSummary } from '../periodSummary';
import { markup, type Markup } from './markup';
import { BODY_MAP_WIDTH, LINE_HEIGHT } from './pageLayout';

const { colors } = LIGHT_PALETTE;

const VIEW_WIDTH = BODY_MAP_WIDTH / BODY_VIEWS.length;
const FIGURE_TOP = 4;
const SIDE_LABEL_OFFSET = 22;
const LEGEND_PERCENTS = [0, 25, 50, 100];
const LEGEND_ITEM_WIDTH = BODY_MAP_WIDTH / LEGEND_PERCENTS.length;

function renderShadeAttributes(percent: number): Markup {
  return markup`fill="${colors.accent}" fill-opacity="${percent / 100}" stroke="${colors.muted}"`;
}

function renderView({ regions }: PeriodSummary, view: BodyView, centerX: number, scale: number): Markup {
  const shapes = listBodyShapes(view).map(({ region, path, transform }) => {
    const percent = regions.find((frequency) => frequency.region === region)?.percent ?? 0;
    return markup`<path d="${path}" transform="${transform ?? ''}" ${renderShadeAttributes(percent)}/>`;
  });
  const sideLabels = BODY_SIDES[view].map(
    (side, index) => markup`<text x="${centerX + (index === 0 ? -SIDE_LABEL_OFFSET : SIDE_LABEL_OFFSET)}"
      y="${FIGURE_TOP + 10}" text-anchor="middle">${side === 'left' ? 'L' : 'R'}</text>`,
  );
  const left = centerX - (BODY_FIGURE_WIDTH * scale) / 2;
  const captionY = FIGURE_TOP + BODY_FIGURE_HEIGHT * scale + 11;
  return markup`<g transform="translate(${left} ${FIGURE_TOP}) scale(${scale})">${shapes}</g>${sideLabels}
    <text x="${centerX}" y="${captionY}" text-anchor="middle">${view === 'front' ? 'Front' : 'Back'}</text>`;
}

function renderLegend(height: number): Markup[] {
  return LEGEND_PERCENTS.map((percent, index) => {
    const x = index * LEGEND_ITEM_WIDTH + 3;
    return markup`<rect x="${x}" y="${height - 12}" width="9" height="9" rx="2" stroke-width="0.4" ${renderShadeAttributes(percent)}/>
      <text x="${x + 12}" y="${height - 4}">${percent}%</text>`;
  });
}

/** The front and back figures, with each region shaded by the share of days on which it hurt. */
export function renderBodyMap(summary: PeriodSummary, height: number): Markup {
  const figureHeight = height - FIGURE_TOP - 2 * LINE_HEIGHT;
  const scale = Math.min(figureHeight / BODY_FIGURE_HEIGHT, VIEW_WIDTH / BODY_FIGURE_WIDTH);
  const label = summary.regions
    .map(({ region, percent }) => `${getRegionLabel(region)} ${percent}%`)
    .join(', ');
  return markup`<svg width="${BODY_MAP_WIDTH}" height="${height}" role="img" aria-label="${label || 'No regions marked'}">
    ${BODY_VIEWS.map((view, index) => renderView(summary, view, (index + 0.5) * VIEW_WIDTH, scale))}
    ${renderLegend(height)}
  </svg>`;
}
