import { LIGHT_PALETTE } from '../../appearance/palette';
import { markup, type Markup } from './markup';
import {
  BODY_MAP_WIDTH,
  CHART_WIDTH,
  FONT_SIZE,
  getSheetHeight,
  LINE_HEIGHT,
  LIST_INDENT,
  MEDICATION_NAME_WIDTH,
  MEDICATION_USE_WIDTH,
  PAGE_MARGIN,
  PATTERNS_WIDTH,
  SCORES_WIDTH,
  SHEET_WIDTH,
  SMALL_FONT_SIZE,
} from './pageLayout';
import type { PaperSize } from './paperSize';

const { colors } = LIGHT_PALETTE;

/** If text is wider than estimated, the gaps shrink first and then the sheet clips: no second page is added. */
export function renderStylesheet(paperSize: PaperSize, itemPadding: number): Markup {
  return markup`<style>
    @page { margin: 0; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { padding-top: ${PAGE_MARGIN}px; color: ${colors.ink}; overflow-wrap: break-word;
      font: ${FONT_SIZE}px/${LINE_HEIGHT}px Helvetica, Arial, sans-serif; }
    main { display: flex; flex-direction: column; width: ${SHEET_WIDTH}px; height: ${getSheetHeight(paperSize)}px;
      margin: 0 auto; overflow: hidden; }
    main > * { flex: none; }
    .gap { flex: 1 1 8px; max-height: 26px; }
    .row { display: flex; justify-content: space-between; }
    .muted { color: ${colors.muted}; }
    .small { font-size: ${SMALL_FONT_SIZE}px; color: ${colors.muted}; }
    .better { color: ${colors.good}; }
    .worse { color: ${colors.caution}; }

    h1, h2, .headline, .value { font-family: Palatino, Georgia, serif; font-weight: 700; }
    header { height: 42px; align-items: center; }
    header > div { flex: 1; margin-left: 10px; }
    h1 { font-size: 20px; line-height: 24px; color: ${colors.accent}; }
    .name { width: 330px; text-align: right; font-size: 13px; font-weight: 700; }
    .headline { font-size: 16px; line-height: 22px; }
    .heading { height: 16px; margin-bottom: 2px; border-bottom: 1px solid ${colors.line}; white-space: nowrap; }
    h2 { font-size: 12.5px; color: ${colors.accent}; }

    .means { display: flex; padding: ${2 * itemPadding + 4}px 6px ${2 * itemPadding + 4}px 12px;
      border-radius: 10px; background: ${colors.background}; white-space: nowrap; }
    .means > div { flex: 1; }
    .means .small { line-height: 12px; }
    .mean { height: 24px; }
    .value { font-size: 23px; line-height: 24px; }

    svg { display: block; flex: none; }
    svg text { font-size: ${SMALL_FONT_SIZE}px; fill: ${colors.muted}; }
    .legend { display: flex; align-items: center; }
    .legend svg { margin: 0 3px 0 10px; }
    .chart { width: ${CHART_WIDTH}px; }
    .body-map { width: ${BODY_MAP_WIDTH}px; }
    .scores { width: ${SCORES_WIDTH}px; white-space: nowrap; }
    .scores p { height: ${LINE_HEIGHT}px; align-items: baseline; }
    .patterns { width: ${PATTERNS_WIDTH}px; }

    ul { list-style: none; }
    li { padding: ${itemPadding}px 0; }
    ol { padding-left: ${LIST_INDENT}px; }
    .dose-changes li { position: relative; padding-left: ${LIST_INDENT}px; }
    .dose-changes svg { position: absolute; top: ${itemPadding + 2}px; left: 4px; }
    .medications li { padding: ${itemPadding}px 4px; }
    .medications li:nth-child(even) { background: ${colors.background}; }
    .medications li > :first-child { width: ${MEDICATION_NAME_WIDTH}px; }
    .medications li > :last-child { width: ${MEDICATION_USE_WIDTH}px; }
    footer { margin-top: auto; padding-top: 3px; border-top: 1px solid ${colors.line}; line-height: 12px; }
    footer b { color: ${colors.ink}; }
  </style>`;
}
