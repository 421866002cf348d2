import { computeSum } from '../../statistics/descriptive';
import { FONT_SIZE } from './pageLayout';

// The print WebView on Android runs no script, so text cannot be measured and its size is estimated.

/** Advance widths in em, at least those of Helvetica Bold. The first match applies. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[ ijlI.,'’/|]/, 0.28],
  [/[ftr:;!()[\]-]/, 0.39],
  [/[aceksvxyz\d]/, 0.57],
  [/[mwMW@%]/, 0.98],
  [/[A-Z&]/, 0.78],
  [/[!-~“”]/, 0.62],
  [/[\u00A0-\u04FF\u3000-\u9FFF]/, 1.05],
];
/** Emoji and the remaining scripts. */
const DEFAULT_CHARACTER_WIDTH = 1.4;

function estimateWidth(text: string): number {
  return computeSum(
    [...text].map(
      (character) =>
        CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH,
    ),
  );
}

/** An upper estimate of the lines that `text` takes in a column of `columnWidth` pixels. */
export function estimateLineCount(text: string, columnWidth: number): number {
  const maxWidth = columnWidth / FONT_SIZE;
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(/[ \t\r\n]+/)) {
    if (lineWidth > 0 && lineWidth + estimateWidth(word) > maxWidth) {
      lineCount++;
      lineWidth = 0;
    }
    // A word wider than the column breaks between characters.
    for (const characterWidth of [...word].map(estimateWidth)) {
      if (lineWidth + characterWidth > maxWidth) {
        lineCount++;
        lineWidth = 0;
      }
      lineWidth += characterWidth;
    }
    lineWidth += estimateWidth(' ');
  }
  return lineCount;
}
