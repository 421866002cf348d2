import { LIGHT_PALETTE } from '../../appearance/palette';
import { markup, type Markup } from './markup';

const { colors } = LIGHT_PALETTE;

/** Centered on the origin. Each differs in shape, so the chart reads in grayscale. */
export const CHART_SYMBOLS = {
  flare: markup`<rect x="-5" y="-5" width="10" height="10" rx="2" fill="${colors.soft}"/>`,
  doseChange: markup`<path d="M-4 -3.5H4L0 3.5Z" fill="${colors.caution}"/>`,
  tooUnwell: markup`<path d="M-2.5 -2.5L2.5 2.5M2.5 -2.5L-2.5 2.5" stroke="${colors.ink}" stroke-width="1.3"/>`,
  filledDay: markup`<circle r="2.8" fill="white" stroke="${colors.accent}" stroke-width="1.3"/>`,
};

export function renderSymbolIcon(name: keyof typeof CHART_SYMBOLS): Markup {
  return markup`<svg width="10" height="10" viewBox="-5 -5 10 10" aria-hidden="true">${CHART_SYMBOLS[name]}</svg>`;
}

export function renderChartLegend(): Markup {
  return markup`<span class="legend">
    ${renderSymbolIcon('flare')}Flare
    ${renderSymbolIcon('doseChange')}Dose change
    ${renderSymbolIcon('tooUnwell')}Too unwell
    ${renderSymbolIcon('filledDay')}Filled in
  </span>`;
}
