import type { Day, DayRange } from '../calendar/day';
import { getDiaryDate, toDiaryDate } from '../calendar/diaryTime';
import { compareWallClocks, toDateTimeKey, type Instant } from '../calendar/wallClock';
import { formatDay, formatTime } from '../text/formatDate';
import { getTakenWallClock } from './doseLog';
import { createDuePredicate, listDoses, type Dose } from './doses';
import type { DoseLog, DoseStatus, MedicationRecord } from './medication';

type UnloggedState = 'upcoming' | 'due' | 'notRecorded' | 'untracked';

/** A dose as Today and the dose history display it. */
export interface DoseRow extends Dose {
  /** Unique, and unchanged when a scheduled dose is logged. */
  key: string;
  medicationName: string;
  state: DoseStatus | UnloggedState;
  stateText: string;
}

export interface DoseHistoryDay {
  /** A diary date. */
  date: Day;
  rows: DoseRow[];
}

const UNLOGGED_STATE_LABELS: Record<UnloggedState, string> = {
  upcoming: 'Later',
  due: 'Due',
  notRecorded: 'Not recorded',
  untracked: 'Before tracking began',
};

function describeLog(log: DoseLog, dose: Dose): string {
  if (log.status === 'skipped') return 'Skipped';
  const taken = getTakenWallClock(log);
  const isSameDiaryDay = toDiaryDate(taken) === toDiaryDate(dose);
  const dateSuffix = isSameDiaryDay ? '' : ` on ${formatDay(taken.date, 'dayMonth')}`;
  return `Taken at ${formatTime(taken.time)}${dateSuffix}`;
}

function listDoseRows(record: MedicationRecord, range: DayRange, now: Instant): DoseRow[] {
  const today = getDiaryDate(now);
  const isDue = createDuePredicate(now);
  const getUnloggedState = (dose: Dose): UnloggedState => {
    if (!isDue(dose)) return 'upcoming';
    // Calling these due would invite the person to take several doses at once.
    if (!dose.isTracked) return 'untracked';
    return toDiaryDate(dose) < today ? 'notRecorded' : 'due';
  };

  return listDoses(record, range).map((dose) => {
    const { log } = dose;
    const key = log && dose.kind !== 'scheduled' ? log.id : `${record.id}:${toDateTimeKey(dose)}`;
    const row = { ...dose, key, medicationName: record.name };
    if (log) return { ...row, state: log.status, stateText: describeLog(log, dose) };
    const state = getUnloggedState(dose);
    return { ...row, state, stateText: UNLOGGED_STATE_LABELS[state] };
  });
}

/** The doses of the diary day `date`, in time order. As-needed doses have their own summary row. */
export function listDayDoseRows(records: readonly MedicationRecord[], date: Day, now: Instant): DoseRow[] {
  return records
    .flatMap((record) => listDoseRows(record, { start: date, end: date }, now))
    .filter((row) => row.kind !== 'asNeeded')
    .sort(
      (left, right) =>
        compareWallClocks(left, right) || left.medicationName.localeCompare(right.medicationName),
    );
}

/** Logged doses and tracked doses that have fallen due, grouped by diary day. Newest day first. */
export function listDoseHistory(record: MedicationRecord, range: DayRange, now: Instant): DoseHistoryDay[] {
  const history: DoseHistoryDay[] = [];
  for (const row of listDoseRows(record, range, now)) {
    if (row.state === 'upcoming' || row.state === 'untracked') continue;
    const date = toDiaryDate(row);
    const lastDay = history.at(-1);
    if (lastDay?.date === date) lastDay.rows.push(row);
    else history.push({ date, rows: [row] });
  }
  return history.reverse();
}
