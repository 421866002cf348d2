import { PATTERN_DAY_COUNT } from '../../insights/patterns/pattern';
import { formatDay } from '../../text/formatDate';
import { formatCount, formatNumber } from '../../text/formatNumber';
import { describeMedicationUse, describeMetric, describeScore } from '../describeSummary';
import type { PeriodSummary } from '../periodSummary';
import { renderBodyMap } from './bodyMapSvg';
import { renderChart } from './chartSvg';
import { renderChartLegend, renderSymbolIcon } from './chartSymbols';
import { markup, type Markup } from './markup';
import { LINE_HEIGHT, SHEET_WIDTH } from './pageLayout';
import { describeCourseStatus, type FittedList, type PagePlan } from './pagePlan';
import { estimateLineCount } from './textFit';

function renderHeading(title: string, note: Markup | string | null = null): Markup {
  return markup`<div class="heading row"><h2>${title}</h2><span class="small">${note}</span></div>`;
}

function describeOmitted({ omittedItems }: FittedList<unknown>): string {
  return `and ${formatNumber(omittedItems.length)} more`;
}

/** Includes the names when they fit on one line. */
function describeOmittedMedications(medications: PagePlan['medications']): string {
  const names = medications.omittedItems.map(({ name, isStopped }) =>
    isStopped ? `${name} (stopped)` : name,
  );
  const text = `${describeOmitted(medications)}: ${names.join(', ')}`;
  return estimateLineCount(text, SHEET_WIDTH) === 1 ? text : describeOmitted(medications);
}

/** The line that follows a list that is empty or incomplete. */
function renderListEnd(
  list: FittedList<unknown>,
  emptyText: string,
  omittedText: string = describeOmitted(list),
): Markup | null {
  if (list.omittedItems.length > 0) return markup`<p class="muted">${omittedText}</p>`;
  return list.items.length === 0 ? markup`<p class="muted">${emptyText}</p>` : null;
}

export function renderMeans({ metrics }: PeriodSummary): Markup {
  const columns = metrics.map(describeMetric).map(
    ({ label, value, unit, basis, comparison, trend }) => markup`<div>
      <p><b>${label}</b></p>
      <p class="mean"><span class="value">${value}</span> <span class="muted">${unit}</span></p>
      <p class="small">${basis}</p>
      <p class="small ${trend}">${comparison}</p>
    </div>`,
  );
  return markup`<section class="means">${columns}</section>`;
}

export function renderChartSection(summary: PeriodSummary, { doseChanges, chartHeight }: PagePlan): Markup {
  const items = doseChanges.items.map(
    ({ date, medicationName, description }) => markup`<li>
      ${renderSymbolIcon('doseChange')}${formatDay(date, 'short')} <b><bdi>${medicationName}</bdi></b> · ${description}
    </li>`,
  );
  return markup`<section class="chart">
    ${renderHeading('Daily pain', renderChartLegend())}
    ${renderChart(summary, chartHeight)}
    <ul class="dose-changes">${items}</ul>
    ${renderListEnd(doseChanges, 'No dose changes in this period.', `${describeOmitted(doseChanges)}, marked on the chart`)}
  </section>`;
}

export function renderBodyMapSection(summary: PeriodSummary, { doseChanges, chartHeight }: PagePlan): Markup {
  const { regionDayCount } = summary;
  const note = regionDayCount === 0 ? 'Not marked' : `% of ${formatCount(regionDayCount, 'day')}`;
  return markup`<section class="body-map">
    ${renderHeading('Where it hurt', note)}
    ${renderBodyMap(summary, chartHeight + Math.max(1, doseChanges.lineCount) * LINE_HEIGHT)}
  </section>`;
}

export function renderScores({ scores, range }: PeriodSummary): Markup {
  const items = scores.map((score) => {
    const { label, value, unit, basis, comparison, trend } = describeScore(score, range.end);
    return markup`<li>
      <p class="row"><b>${label}: ${value} ${unit}</b><span class="small">${basis}</span></p>
      <p class="small ${trend}">${comparison ?? 'No earlier score'}${trend && ', a meaningful change'}</p>
    </li>`;
  });
  return markup`<section class="scores">
    ${renderHeading('Questionnaires', 'Latest scores; higher is worse')}
    <ul>${items}</ul>
    ${scores.length === 0 && markup`<p class="muted">None completed yet.</p>`}
  </section>`;
}

export function renderPatterns({ patterns }: PagePlan): Markup {
  const items = patterns.items.map(
    ({ title, means }) => markup`<li><p><b>${title}</b></p><p class="small">${means}</p></li>`,
  );
  return markup`<section class="patterns">
    ${renderHeading('Patterns', `Last ${PATTERN_DAY_COUNT} days; associations only`)}
    <ul>${items}</ul>
    ${renderListEnd(patterns, 'Nothing clear yet.')}
  </section>`;
}

export function renderMedications({ medications }: PagePlan): Markup {
  const items = medications.items.map(
    (medication) => markup`<li class="row">
      <p><b><bdi>${medication.name}</bdi></b> ${describeCourseStatus(medication)}</p>
      <p>${describeMedicationUse(medication)}</p>
    </li>`,
  );
  return markup`<section class="medications">
    ${renderHeading('Medications')}
    <ul>${items}</ul>
    ${renderListEnd(medications, 'None recorded in this period.', describeOmittedMedications(medications))}
  </section>`;
}

export function renderQuestions({ questions }: PagePlan): Markup {
  return markup`<section class="questions">
    ${renderHeading('Questions for this visit')}
    <ol>${questions.items.map((question) => markup`<li><bdi>${question}</bdi></li>`)}</ol>
    ${renderListEnd(questions, 'None written down.')}
  </section>`;
}
