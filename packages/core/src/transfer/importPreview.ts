import type { Day } from '../calendar/day';
import { summarizeDays, type DaySummary } from '../diary/daySummary';
import { RATING_FIELDS, SYMPTOMS } from '../diary/ratings';
import { SIGNAL_FIELDS } from '../signals/bodySignal';
import { formatCount } from '../text/formatNumber';
import { formatList } from '../text/formatWords';
import { describeDateSpan, getDateSpan } from './dateSpan';
import { countRecords, type DiaryRecords } from './diaryRecords';
import { FIELD_LABELS } from './formats/fieldLabels';
import type { FieldMapping, ImportFile, ImportFormat } from './importFile';
import type { ImportPlan } from './importPlan';
import { listTrackers, type TrackerChoices } from './trackerChoices';

const FORMAT_LABELS: Record<ImportFormat, string> = {
  quiltday: 'Quiltday export',
  spreadsheet: 'Spreadsheet',
  visible: 'Visible export',
  bearable: 'Bearable export',
};

interface FieldCount {
  label: string;
  dayCount: number;
}

export interface ImportPreview {
  formatLabel: string;
  /** The file's logged days and their dates. */
  contentsText: string;
  /** What importing would add to the diary. */
  changesText: string;
  hasChanges: boolean;
  /** For each field that the file has, the number of dates with a value. */
  fieldCounts: FieldCount[];
  /** The trackers to offer for pain, fatigue and fog. Empty for a diary CSV or spreadsheet. */
  trackers: string[];
  /** The mappings that the user cannot change. */
  mappings: FieldMapping[];
  /** The columns, categories and unchosen trackers that are not imported. */
  omittedNames: string[];
  /** Sentences about rows that are skipped and values that are converted. */
  notices: string[];
}

function listFieldCounts(summaries: readonly DaySummary[], records: DiaryRecords): FieldCount[] {
  const countMatchingDays = (predicate: (summary: DaySummary) => boolean): number =>
    summaries.filter(predicate).length;
  const fieldCounts = [
    ...[...RATING_FIELDS, 'sleepHours' as const].map((field) => ({
      label: FIELD_LABELS[field],
      dayCount: countMatchingDays((summary) => summary[field] !== null),
    })),
    { label: FIELD_LABELS.regions, dayCount: countMatchingDays(({ regions }) => regions.length > 0) },
    { label: FIELD_LABELS.tags, dayCount: countMatchingDays(({ tags }) => tags.length > 0) },
    { label: FIELD_LABELS.note, dayCount: countMatchingDays(({ notes }) => notes.length > 0) },
    { label: FIELD_LABELS.tooUnwell, dayCount: countMatchingDays(({ tooUnwell }) => tooUnwell) },
    ...SIGNAL_FIELDS.map((field) => ({
      label: FIELD_LABELS[field],
      dayCount: records.signals.filter((signal) => signal[field] !== null).length,
    })),
    { label: FIELD_LABELS.swingHpa, dayCount: records.pressureSwings.length },
  ];
  return fieldCounts.filter(({ dayCount }) => dayCount > 0);
}

function describeContents(summaries: readonly DaySummary[]): string {
  const loggedDates = summaries.filter(({ isLogged }) => isLogged).map(({ date }) => date);
  const span = getDateSpan(loggedDates);
  if (!span) return 'No day in this file has a rating to import.';
  return `${formatCount(loggedDates.length, 'logged day')}, ${describeDateSpan(span)}.`;
}

/** "3 logged days and body signals for 2 days". Empty when `plan` changes nothing. */
function describeAdditions({ changes, newDayCount }: ImportPlan): string {
  const detailDayCount = changes.diaryDays.length - newDayCount;
  const additions: string[] = [];
  if (newDayCount > 0) additions.push(formatCount(newDayCount, 'logged day'));
  if (detailDayCount > 0) additions.push(`detail for ${formatCount(detailDayCount, 'day')}`);
  if (changes.signals.length > 0)
    additions.push(`body signals for ${formatCount(changes.signals.length, 'day')}`);
  if (changes.pressureSwings.length > 0) {
    additions.push(`pressure for ${formatCount(changes.pressureSwings.length, 'day')}`);
  }
  return formatList(additions);
}

function listNotices(file: ImportFile, today: Day): string[] {
  const notices = [...file.notices];
  const [firstSkippedRow] = file.skippedRowNumbers;
  if (firstSkippedRow !== undefined) {
    const rowCount = formatCount(file.skippedRowNumbers.length, 'row');
    notices.push(
      `Quiltday leaves out ${rowCount} of headings or totals, starting at row ${firstSkippedRow}.`,
    );
  }
  if (file.lastDate > today) notices.push('Dates after today are left out.');
  return notices;
}

/** `records` is the file's content up to `today` under `choices`, and `plan` is its effect on the diary. */
export function buildImportPreview(input: {
  file: ImportFile;
  choices: TrackerChoices;
  records: DiaryRecords;
  plan: ImportPlan;
  today: Day;
}): ImportPreview {
  const { file, choices, records, plan, today } = input;
  const summaries = summarizeDays(records.diaryDays);
  const trackers = listTrackers(file);
  const chosenTrackers = new Set(SYMPTOMS.flatMap((symptom) => choices[symptom]));
  const hasChanges = countRecords(plan.changes) > 0;
  return {
    formatLabel: FORMAT_LABELS[file.format],
    contentsText: describeContents(summaries),
    changesText: hasChanges
      ? `This adds ${describeAdditions(plan)}. What you have already rated or written stays as it is.`
      : 'There is nothing new to add to your diary.',
    hasChanges,
    fieldCounts: listFieldCounts(summaries, records),
    trackers,
    mappings: file.mappings,
    omittedNames: [...trackers.filter((tracker) => !chosenTrackers.has(tracker)), ...file.omittedNames],
    notices: listNotices(file, today),
  };
}

export function describeImportResult(plan: ImportPlan): string {
  return countRecords(plan.changes) > 0
    ? `Added ${describeAdditions(plan)}.`
    : 'There was nothing new to add.';
}
