import { addDays, getRangeEndingOn, isInRange, type Day, type DayRange } from '../calendar/day';
import { dropMissing } from '../statistics/descriptive';
import { formatPastDay } from '../text/formatDate';
import { formatNumber } from '../text/formatNumber';
import { capitalizeFirst } from '../text/formatWords';
import {
  computeBaseline,
  getBaselineRange,
  getSignalFlag,
  MIN_BASELINE_VALUE_COUNT,
  type Baseline,
  type SignalFlag,
} from './baseline';
import {
  hasSignalValue,
  SIGNAL_FIELDS,
  SIGNAL_LABELS,
  type BodySignal,
  type SignalField,
} from './bodySignal';

/** Older values are not shown, so that revoked HealthKit access leads to the no-data state. */
export const RECENT_SIGNAL_DAY_COUNT = 7;

type SignalStatus = SignalFlag | 'learning' | 'unfinished' | 'missing';

export interface SignalRow {
  field: SignalField;
  label: string;
  /** Null when the date has no value. */
  valueText: string | null;
  baselineText: string;
  status: SignalStatus;
  statusText: string;
}

export interface SignalDay {
  date: Day;
  /** "Yesterday" */
  label: string;
  /** "Body signals, yesterday" */
  title: string;
  rows: SignalRow[];
}

const UNIT_SUFFIXES: Record<SignalField, string> = { hrvMs: ' ms', restingHr: ' bpm', steps: '' };

const STATUS_TEXTS: Record<SignalStatus, string> = {
  low: 'Lower than usual',
  usual: 'In your range',
  high: 'Higher than usual',
  learning: 'Learning your range',
  unfinished: 'So far today',
  missing: 'No reading',
};

function formatSignalValue(field: SignalField, value: number): string {
  return formatNumber(value, 0) + UNIT_SUFFIXES[field];
}

function describeBaseline(field: SignalField, baseline: Baseline): string {
  return baseline.kind === 'ready'
    ? `Usually ${formatSignalValue(field, baseline.mean)}`
    : `${baseline.valueCount} of ${MIN_BASELINE_VALUE_COUNT} days so far`;
}

function getSignalStatus(value: number | null, baseline: Baseline, isUnfinished: boolean): SignalStatus {
  if (value === null) return 'missing';
  if (baseline.kind === 'learning') return 'learning';
  const flag = getSignalFlag(value, baseline);
  // An unfinished total can only rise, so only `high` is already final.
  return isUnfinished && flag !== 'high' ? 'unfinished' : flag;
}

function describeDate(date: Day, today: Day): string {
  if (date === today) return 'today';
  return date === addDays(today, -1) ? 'yesterday' : formatPastDay(date, today);
}

function describeSignalDay(signals: readonly BodySignal[], signal: BodySignal, today: Day): SignalDay {
  const { date } = signal;
  const rows = SIGNAL_FIELDS.map((field): SignalRow => {
    const value = signal[field];
    const baseline = computeBaseline(signals, field, date);
    const status = getSignalStatus(value, baseline, field === 'steps' && date === today);
    return {
      field,
      label: SIGNAL_LABELS[field],
      valueText: value === null ? null : formatSignalValue(field, value),
      baselineText: describeBaseline(field, baseline),
      status,
      statusText: STATUS_TEXTS[status],
    };
  });
  const dateText = describeDate(date, today);
  return { date, label: capitalizeFirst(dateText), title: `Body signals, ${dateText}`, rows };
}

/** The dates that `listSignalDays` needs. */
export function getSignalPanelRange(today: Day): DayRange {
  const recentRange = getRangeEndingOn(today, RECENT_SIGNAL_DAY_COUNT);
  return { start: getBaselineRange(recentRange.start).start, end: today };
}

/** The latest recent finished day, then today, each if it has a value. `signals` must be sorted oldest first. */
export function listSignalDays(signals: readonly BodySignal[], today: Day): SignalDay[] {
  const recentRange = getRangeEndingOn(today, RECENT_SIGNAL_DAY_COUNT);
  const recentSignals = signals.filter(
    (signal) => isInRange(signal.date, recentRange) && hasSignalValue(signal),
  );
  const shownSignals = dropMissing([
    recentSignals.findLast((signal) => signal.date < today),
    recentSignals.find((signal) => signal.date === today),
  ]);
  return shownSignals.map((signal) => describeSignalDay(signals, signal, today));
}
