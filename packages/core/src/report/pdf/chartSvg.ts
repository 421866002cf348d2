import { getSeverityColor, LIGHT_PALETTE } from '../../appearance/palette';
import { addDays, countDaysBetween, listDays, type Day } from '../../calendar/day';
import { DAYS_PER_WEEK } from '../../calendar/month';
import { MAX_RATING, toSeverity } from '../../diary/ratings';
import { formatDay } from '../../text/formatDate';
import { describeHeadline } from '../describeSummary';
import type { PeriodSummary } from '../periodSummary';
import { CHART_SYMBOLS } from './chartSymbols';
import { markup, type Markup } from './markup';
import { CHART_WIDTH } from './pageLayout';

const { colors } = LIGHT_PALETTE;

const PLOT_LEFT = 40;
const PLOT_WIDTH = CHART_WIDTH - PLOT_LEFT - 4;
const PLOT_TOP = 11;
const LABEL_RIGHT = PLOT_LEFT - 5;
const PATCH_ROW_HEIGHT = 10;
const DATE_AXIS_HEIGHT = 16;
const MAX_DATE_LABEL_COUNT = 7;
const DATE_LABEL_HALF_WIDTH = 20;
/** Narrower days are drawn without a dot each and without gaps between patches. */
const MIN_DETAILED_DAY_WIDTH = 4;

const PATCH_ROWS = [
  { field: 'fatigue', label: 'Fatigue' },
  { field: 'fog', label: 'Fog' },
  { field: 'sleepQuality', label: 'Sleep' },
] as const;

interface ChartScale {
  dayWidth: number;
  plotBottom: number;
  /** The center of the column of `date`. */
  getX: (date: Day) => number;
  getY: (rating: number) => number;
}

function createScale({ range, dayCount }: PeriodSummary, height: number): ChartScale {
  const dayWidth = PLOT_WIDTH / dayCount;
  const plotBottom = height - DATE_AXIS_HEIGHT - (PATCH_ROWS.length + 0.5) * PATCH_ROW_HEIGHT;
  return {
    dayWidth,
    plotBottom,
    getX: (date) => PLOT_LEFT + (countDaysBetween(range.start, date) + 0.5) * dayWidth,
    getY: (rating) => plotBottom - (rating / MAX_RATING) * (plotBottom - PLOT_TOP),
  };
}

function renderAt(x: number, y: number, symbol: Markup): Markup {
  return markup`<g transform="translate(${x} ${y})">${symbol}</g>`;
}

function renderFlares({ flares }: PeriodSummary, { dayWidth, plotBottom, getX }: ChartScale): Markup[] {
  return flares.map(
    (flare) => markup`<rect class="flare" x="${getX(flare.start) - dayWidth / 2}" y="${PLOT_TOP}"
      width="${flare.dayCount * dayWidth}" height="${plotBottom - PLOT_TOP}" fill="${colors.soft}"/>`,
  );
}

function renderGrid({ getY }: ChartScale): Markup[] {
  return [0, MAX_RATING / 2, MAX_RATING].map(
    (rating) => markup`<path d="M${PLOT_LEFT} ${getY(rating)}h${PLOT_WIDTH}" stroke="${colors.line}"/>
      <text x="${LABEL_RIGHT}" y="${getY(rating) + 3}" text-anchor="end">${rating}</text>`,
  );
}

function renderDoseChanges({ doseChanges }: PeriodSummary, { plotBottom, getX }: ChartScale): Markup[] {
  return [...new Set(doseChanges.map((change) => change.date))].map(
    (date) => markup`<path class="dose-change" d="M${getX(date)} ${PLOT_TOP}V${plotBottom}"
      stroke="${colors.caution}" stroke-width="0.8" stroke-dasharray="2 2"/>
      ${renderAt(getX(date), PLOT_TOP / 2, CHART_SYMBOLS.doseChange)}`,
  );
}

/** A day without a pain value breaks the line. */
function renderPain({ days }: PeriodSummary, { dayWidth, getX, getY }: ChartScale): Markup {
  const points = days.flatMap((day) =>
    day.pain === null ? [] : { ...day, x: getX(day.date), y: getY(day.pain) },
  );
  // With round line caps, the zero-length segment `h0` keeps an isolated day visible.
  const segments = points.map(({ date, x, y }, index) =>
    points[index - 1]?.date === addDays(date, -1) ? markup`L${x} ${y}` : markup`M${x} ${y}h0`,
  );
  const isDetailed = dayWidth >= MIN_DETAILED_DAY_WIDTH;
  const dots = points.map(({ x, y, hasFilledValues }) =>
    hasFilledValues
      ? renderAt(x, y, CHART_SYMBOLS.filledDay)
      : isDetailed && markup`<circle cx="${x}" cy="${y}" r="1.7" fill="${colors.accent}"/>`,
  );
  return markup`<path class="pain" d="${segments}" fill="none" stroke="${colors.accent}"
    stroke-width="${isDetailed ? 1.6 : 1}" stroke-linecap="round" stroke-linejoin="round"/>${dots}`;
}

/** Drawn in the rows of patches, so that the mark is not read as a pain value. */
function renderTooUnwellMarks({ days }: PeriodSummary, { plotBottom, getX }: ChartScale): Markup[] {
  const y = plotBottom + ((PATCH_ROWS.length + 1) / 2) * PATCH_ROW_HEIGHT;
  return days
    .filter((day) => day.tooUnwell)
    .map((day) => renderAt(getX(day.date), y, CHART_SYMBOLS.tooUnwell));
}

function renderPatchRows({ days }: PeriodSummary, { dayWidth, plotBottom, getX }: ChartScale): Markup[] {
  const gap = dayWidth >= MIN_DETAILED_DAY_WIDTH ? 1 : 0;
  const width = dayWidth - gap;
  return PATCH_ROWS.map(({ field, label }, rowIndex) => {
    const y = plotBottom + (rowIndex + 0.5) * PATCH_ROW_HEIGHT;
    const patches = days.map((day) => {
      const value = day[field];
      if (value === null) return null;
      return markup`<rect x="${getX(day.date) - width / 2}" y="${y}" width="${width}" height="${PATCH_ROW_HEIGHT - 1}"
        rx="${2 * gap}" fill="${getSeverityColor(LIGHT_PALETTE, toSeverity(field, value))}"/>`;
    });
    return markup`<text x="${LABEL_RIGHT}" y="${y + 8}" text-anchor="end">${label}</text>${patches}`;
  });
}

function renderDateAxis({ range, dayCount }: PeriodSummary, { getX }: ChartScale, height: number): Markup[] {
  const minStep = Math.ceil(dayCount / MAX_DATE_LABEL_COUNT);
  const step = minStep <= 3 ? minStep : Math.ceil(minStep / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  return listDays(range)
    .filter((date, index) => index % step === 0 && getX(date) + DATE_LABEL_HALF_WIDTH <= CHART_WIDTH)
    .map(
      (
        date,
      ) => markup`<path d="M${getX(date)} ${height - DATE_AXIS_HEIGHT}v3" stroke="${colors.muted}" stroke-width="0.6"/>
        <text x="${getX(date)}" y="${height - 4}" text-anchor="middle">${formatDay(date, 'short')}</text>`,
    );
}

/** Daily pain with flares and dose changes, above one row of patches for each other rating. */
export function renderChart(summary: PeriodSummary, height: number): Markup {
  const scale = createScale(summary, height);
  return markup`<svg width="${CHART_WIDTH}" height="${height}" role="img" aria-label="${describeHeadline(summary)}">
    ${renderFlares(summary, scale)}
    ${renderGrid(scale)}
    ${renderDoseChanges(summary, scale)}
    ${renderPain(summary, scale)}
    ${renderPatchRows(summary, scale)}
    ${renderTooUnwellMarks(summary, scale)}
    ${renderDateAxis(summary, scale, height)}
  </svg>`;
}
