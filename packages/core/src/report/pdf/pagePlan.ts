import { computeSum } from '../../statistics/descriptive';
import { formatDay } from '../../text/formatDate';
import { describeMedicationUse } from '../describeSummary';
import type { ReportDoseChange, ReportMedication, ReportPattern } from '../periodRecords';
import type { PeriodSummary } from '../periodSummary';
import {
  CHART_WIDTH,
  getSheetHeight,
  LINE_HEIGHT,
  LIST_INDENT,
  MEDICATION_NAME_WIDTH,
  MEDICATION_USE_WIDTH,
  PATTERNS_WIDTH,
  SHEET_WIDTH,
} from './pageLayout';
import type { PaperSize } from './paperSize';
import { estimateLineCount } from './textFit';

/** The lines reserved for each list. Together with MIN_CHART_HEIGHT they fill a Letter sheet. */
const RESERVED_LINE_COUNTS = { medications: 13, doseChanges: 3, questions: 12, scoresAndPatterns: 8 };
const LINES_PER_SCORE = 2;
const MIN_CHART_HEIGHT = 124;
const MAX_CHART_HEIGHT = 220;
const MAX_ITEM_PADDING = 3;
/** The shares of the spare height. The remainder widens the gaps between sections. */
const SPARE_HEIGHT_SHARES = { chart: 0.45, itemPadding: 0.3 };

export interface FittedList<Item> {
  items: Item[];
  omittedItems: Item[];
  /** Includes the "and N more" line. */
  lineCount: number;
}

export interface PagePlan {
  medications: FittedList<ReportMedication>;
  /** Newest first. */
  doseChanges: FittedList<ReportDoseChange>;
  questions: FittedList<string>;
  patterns: FittedList<ReportPattern>;
  chartHeight: number;
  /** Above and below each list item. */
  itemPadding: number;
}

/** Keeps, in order, each item that fits in what remains of `maxLineCount`. No item is shortened. */
function fitList<Item>(
  items: readonly Item[],
  countLines: (item: Item) => number,
  maxLineCount: number,
): FittedList<Item> {
  const totalLineCount = computeSum(items.map(countLines));
  if (totalLineCount <= maxLineCount)
    return { items: [...items], omittedItems: [], lineCount: totalLineCount };

  const list: FittedList<Item> = { items: [], omittedItems: [], lineCount: 1 };
  for (const item of items) {
    const lineCount = list.lineCount + countLines(item);
    if (lineCount <= maxLineCount) {
      list.items.push(item);
      list.lineCount = lineCount;
    } else {
      list.omittedItems.push(item);
    }
  }
  return list;
}

export function describeCourseStatus({ course, isStopped }: ReportMedication): string {
  return isStopped ? `(stopped) ${course}` : course;
}

function countMedicationLines(medication: ReportMedication): number {
  return Math.max(
    estimateLineCount(`${medication.name} ${describeCourseStatus(medication)}`, MEDICATION_NAME_WIDTH),
    estimateLineCount(describeMedicationUse(medication), MEDICATION_USE_WIDTH),
  );
}

function countDoseChangeLines({ date, medicationName, description }: ReportDoseChange): number {
  return estimateLineCount(
    `${formatDay(date, 'short')} ${medicationName} · ${description}`,
    CHART_WIDTH - LIST_INDENT,
  );
}

function countQuestionLines(question: string): number {
  return estimateLineCount(question, SHEET_WIDTH - LIST_INDENT);
}

function countPatternLines({ title, means }: ReportPattern): number {
  return estimateLineCount(title, PATTERNS_WIDTH) + estimateLineCount(means, PATTERNS_WIDTH);
}

/**
 * Decides what fits on the page. Lines that one list leaves unused go to medications, then to questions,
 * then to dose changes and last to the chart and spacing. Both paper sizes list the same items.
 */
export function planPage(
  summary: PeriodSummary,
  questions: readonly string[],
  paperSize: PaperSize,
): PagePlan {
  const doseChanges = [...summary.doseChanges].reverse();
  const lists = {
    medications: fitList(summary.medications, countMedicationLines, RESERVED_LINE_COUNTS.medications),
    questions: fitList(questions, countQuestionLines, RESERVED_LINE_COUNTS.questions),
    doseChanges: fitList(doseChanges, countDoseChangeLines, RESERVED_LINE_COUNTS.doseChanges),
  };
  const patterns = fitList(summary.patterns, countPatternLines, RESERVED_LINE_COUNTS.scoresAndPatterns);

  function countSpareLines(): number {
    const usedLineCounts = [
      ...Object.values(lists).map((list) => list.lineCount),
      Math.max(patterns.lineCount, summary.scores.length * LINES_PER_SCORE),
    ];
    // An empty list takes one line to say so.
    const usedLineCount = computeSum(usedLineCounts.map((lineCount) => Math.max(1, lineCount)));
    return computeSum(Object.values(RESERVED_LINE_COUNTS)) - usedLineCount;
  }

  lists.medications = fitList(
    summary.medications,
    countMedicationLines,
    lists.medications.lineCount + countSpareLines(),
  );
  lists.questions = fitList(questions, countQuestionLines, lists.questions.lineCount + countSpareLines());
  lists.doseChanges = fitList(
    doseChanges,
    countDoseChangeLines,
    lists.doseChanges.lineCount + countSpareLines(),
  );

  const spareHeight = countSpareLines() * LINE_HEIGHT + getSheetHeight(paperSize) - getSheetHeight('Letter');
  const itemCount =
    computeSum(Object.values(lists).map((list) => list.items.length)) +
    Math.max(patterns.items.length, summary.scores.length, 1);
  const chartHeight = MIN_CHART_HEIGHT + Math.floor(spareHeight * SPARE_HEIGHT_SHARES.chart);
  const itemPadding = Math.floor((spareHeight * SPARE_HEIGHT_SHARES.itemPadding) / (2 * itemCount));
  return {
    ...lists,
    patterns,
    chartHeight: Math.min(MAX_CHART_HEIGHT, chartHeight),
    itemPadding: Math.min(MAX_ITEM_PADDING, itemPadding),
  };
}
