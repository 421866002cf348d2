import { getSeverityColor, LIGHT_PALETTE } from '../../appearance/palette';
import { QUILT_MARK_SEVERITIES } from '../../appearance/quiltMark';
import { BAD_DAY_RATING } from '../../diary/ratings';
import { formatCount } from '../../text/formatNumber';
import { describeCoverage, describeHeadline, describeRange } from '../describeSummary';
import type { PeriodSummary } from '../periodSummary';
import { normalizeQuestions } from '../visit';
import { markup, type Markup } from './markup';
import { planPage } from './pagePlan';
import type { PaperSize } from './paperSize';
import {
  renderBodyMapSection,
  renderChartSection,
  renderMeans,
  renderMedications,
  renderPatterns,
  renderQuestions,
  renderScores,
} from './sections';
import { renderStylesheet } from './stylesheet';

const TITLE = 'Symptom diary summary';

export interface ReportContent {
  summary: PeriodSummary;
  questions: readonly string[];
  /** Empty for an anonymous report. */
  reportName: string;
}

function renderLogo(): Markup {
  const patches = QUILT_MARK_SEVERITIES.map((severities, rowIndex) =>
    severities.map(
      (
        severity,
        columnIndex,
      ) => markup`<rect x="${columnIndex * 12}" y="${rowIndex * 12}" width="10.5" height="10.5"
        rx="3" fill="${getSeverityColor(LIGHT_PALETTE, severity)}"/>`,
    ),
  );
  return markup`<svg width="35" height="35" aria-hidden="true">${patches}</svg>`;
}

function renderHeader({ range }: PeriodSummary, reportName: string): Markup {
  return markup`<header class="row">
    ${renderLogo()}
    <div><h1>${TITLE}</h1><p class="muted">${describeRange(range)}</p></div>
    ${reportName !== '' && markup`<p class="name">${reportName}</p>`}
  </header>`;
}

function renderFooter({ dayCount }: PeriodSummary): Markup {
  return markup`<footer class="small">
    <p>Averages are compared with the ${formatCount(dayCount, 'day')} before. Higher is worse, except for sleep.
      Darker patches are worse; gaps are days with no rating.</p>
    <p>The Bad day button enters ${BAD_DAY_RATING} for unrated symptoms.
      <b>Self-reported in Quiltday, a wellness diary. This is not a diagnosis.</b></p>
  </footer>`;
}

/** A self-contained document of exactly one page. It has no script and loads no resource. */
export function buildReportHtml(
  { summary, questions, reportName }: ReportContent,
  paperSize: PaperSize,
): string {
  const plan = planPage(summary, normalizeQuestions(questions), paperSize);
  const blocks = [
    renderHeader(summary, reportName),
    markup`<section><p class="headline">${describeHeadline(summary)}</p><p>${describeCoverage(summary)}</p></section>`,
    renderMeans(summary),
    markup`<div class="row">${renderChartSection(summary, plan)}${renderBodyMapSection(summary, plan)}</div>`,
    markup`<div class="row">${renderScores(summary)}${renderPatterns(plan)}</div>`,
    renderMedications(plan),
    renderQuestions(plan),
  ];
  return markup`<!DOCTYPE html>
    <html lang="en-GB">
      <head><meta charset="utf-8"><title>${TITLE}</title>${renderStylesheet(paperSize, plan.itemPadding)}</head>
      <body><main>${blocks.map((block) => markup`${block}<div class="gap"></div>`)}${renderFooter(summary)}</main></body>
    </html>`.source;
}
