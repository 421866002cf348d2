import { PAPER_DIMENSIONS, type PaperSize } from './paperSize';

// Every length is in CSS pixels.

/** WebKit (iOS) prints 1.25 pixels per point and Chromium (Android) 1.33, so WebKit's page is the smaller. */
const WEBKIT_PIXELS_PER_POINT = 1.25;

/** Part of the document, because iOS ignores `@page` margins and Android ignores expo-print's option. */
export const PAGE_MARGIN = 30;
export const SHEET_WIDTH = 680;
const COLUMN_GAP = 20;
export const CHART_WIDTH = 490;
export const BODY_MAP_WIDTH = SHEET_WIDTH - COLUMN_GAP - CHART_WIDTH;
export const SCORES_WIDTH = 350;
export const PATTERNS_WIDTH = SHEET_WIDTH - COLUMN_GAP - SCORES_WIDTH;
export const MEDICATION_NAME_WIDTH = 364;
export const MEDICATION_USE_WIDTH = 300;
export const LIST_INDENT = 20;

export const FONT_SIZE = 11;
/** Android's WebView enlarges any text under 8 pixels. */
export const SMALL_FONT_SIZE = 9.5;
export const LINE_HEIGHT = 14;

export function getSheetHeight(paperSize: PaperSize): number {
  return Math.floor(PAPER_DIMENSIONS[paperSize].height * WEBKIT_PIXELS_PER_POINT) - 2 * PAGE_MARGIN;
}
