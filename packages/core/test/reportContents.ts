import { addDays, getRangeEndingOn, listDays, type DayRange } from '../src/calendar/day';
import { REGIONS } from '../src/diary/regions';
import { MAX_TAG_LENGTH } from '../src/diary/tags';
import { MAX_DOSE_LENGTH, MAX_NAME_LENGTH } from '../src/medications/medication';
import type { ReportContent } from '../src/report/pdf/reportHtml';
import type { PeriodRecords, ReportScore } from '../src/report/periodRecords';
import { getPreviousRange, summarizePeriod } from '../src/report/periodSummary';
import { MAX_REPORT_NAME_LENGTH } from '../src/report/reportName';
import { MAX_QUESTION_COUNT, MAX_QUESTION_LENGTH } from '../src/report/visit';
import { createPeriodRecords, createReportDay, createReportMedication, REPORT_RANGE } from './periodRecords';

const FLARE = { start: '2026-12-19', end: '2026-12-23', startedEarlier: false, isOngoing: false };
const PAIN_CYCLE = [4, 4.5, 3.5, 5, 4.5, 4, 3, 3.5, 5.5, 4.5, 4];

const SCORES: ReportScore[] = [
  {
    type: 'WPI_SSS',
    date: '2026-09-28',
    score: 24,
    criteria: { wpi: 13, sss: 11, isMet: false },
    previous: { date: '2025-09-30', score: 22 },
  },
  {
    type: 'FIQR',
    date: '2027-01-05',
    score: 52.3,
    criteria: null,
    previous: { date: '2026-12-06', score: 61.5 },
  },
  { type: 'GAD7', date: '2026-12-28', score: 7, criteria: null, previous: null },
  { type: 'PHQ8', date: '2026-09-28', score: 16, criteria: null, previous: { date: '2026-08-20', score: 9 } },
];

const PATTERNS = [
  { title: 'Pain +24% after days with over 8,000 steps', means: '5.7 on 31 days, against 4.6 on 74.' },
  {
    title: 'Pain reaches 2 more regions after under 6 hours of sleep',
    means: '5.8 regions on 26 days, against 3.7 on 79.',
  },
  { title: 'Fog +22% on days with the “stress” tag', means: '5.1 on 28 days, against 4.2 on 77.' },
];

function createDays(range: DayRange) {
  const dates = listDays({ start: getPreviousRange(range).start, end: range.end });
  return dates
    .filter((date) => date !== '2026-12-15' && date !== '2026-12-30')
    .map((date, index) => {
      if (date === '2026-12-22') return createReportDay(date, { isLogged: false, tooUnwell: true });
      const pain =
        date >= FLARE.start && date <= FLARE.end ? 7.5 + (index % 2) : PAIN_CYCLE[index % PAIN_CYCLE.length]!;
      return createReportDay(date, {
        hasFilledValues: date === '2026-12-21',
        pain,
        fatigue: pain + (index % 3) / 2,
        fog: pain - (index % 4) / 2,
        sleepQuality: 10 - Math.ceil(pain),
        sleepHours: 6 + (index % 4) / 2,
        regions: REGIONS.filter((_, regionIndex) => index % 11 < (regionIndex * 5 + 1) % 11),
      });
    });
}

export function createReportContent(
  records: Partial<PeriodRecords> = {},
  overrides: Partial<ReportContent> = {},
): ReportContent {
  return {
    summary: summarizePeriod(createPeriodRecords(records)),
    questions: [],
    reportName: '',
    ...overrides,
  };
}

function createFullRecords(range: DayRange): Partial<PeriodRecords> {
  return { range, days: createDays(range), scores: SCORES, flares: [FLARE], patterns: PATTERNS };
}

export function createTypicalReport(): ReportContent {
  return createReportContent(
    {
      ...createFullRecords(REPORT_RANGE),
      medications: [
        createReportMedication(),
        createReportMedication({ name: '<b>A&B</b>', course: '1 capsule, every day at 08:00' }),
        createReportMedication({
          name: 'Paracetamol',
          course: '1 g, as needed',
          adherence: null,
          asNeededUse: { doseCount: 9, dayCount: 6 },
        }),
      ],
      doseChanges: [
        { date: '2026-12-27', medicationName: 'Amitriptyline', description: 'Changed from 10 mg to 25 mg' },
      ],
    },
    {
      reportName: 'Maya Okafor',
      questions: [
        'My pain is worse after days with over 8,000 steps. What could help?',
        'My fog is worse on days with the “stress” tag. What could help?',
        'Could I be referred for hydrotherapy?',
      ],
    },
  );
}

/** 15 long-named medications, each with a dose change, and 20 questions. */
export function createCrowdedReport(range: DayRange = REPORT_RANGE): ReportContent {
  const names = Array.from(
    { length: 15 },
    (_, index) => `Duloxetine hydrochloride gastro-resistant capsules ${index + 1}`,
  );
  return createReportContent(
    {
      ...createFullRecords(range),
      medications: names.map((name) =>
        createReportMedication({ name, course: '60 mg, every day at 08:00, 14:00 and 20:00' }),
      ),
      doseChanges: names.map((medicationName, index) => ({
        date: addDays(range.start, 2 * index),
        medicationName,
        description: 'Changed from 30 mg to 60 mg',
      })),
    },
    {
      reportName: 'Alexandra Featherstonehaugh-Cholmondeley de la Fuente',
      questions: Array.from(
        { length: 20 },
        (_, index) =>
          `I have woken with stiff hands on ${index + 2} mornings since the dose changed. Could that be a side effect?`,
      ),
    },
  );
}

/** The longest period, with every text that a user types filled to its maximum length by repeating `sample`. */
export function createMaximumLengthReport(sample: string): ReportContent {
  const fillText = (length: number) => sample.repeat(Math.floor(length / sample.length));
  const medication = createReportMedication({
    name: fillText(MAX_NAME_LENGTH),
    course: `${fillText(MAX_DOSE_LENGTH)}, every Monday, Wednesday and Saturday at 08:00 and 20:00`,
    isStopped: true,
    adherence: { dueCount: 1464, takenCount: 1100, skippedCount: 200, notRecordedCount: 164 },
    asNeededUse: { doseCount: 1000, dayCount: 300 },
  });
  return createReportContent(
    {
      ...createFullRecords(getRangeEndingOn(REPORT_RANGE.end, 366)),
      flares: [FLARE, { start: '2026-12-27', end: REPORT_RANGE.end, startedEarlier: false, isOngoing: true }],
      patterns: PATTERNS.map(({ means }) => ({
        title: `Pain reaches 2 more regions after days with the “${fillText(MAX_TAG_LENGTH)}” tag`,
        means,
      })),
      medications: Array.from({ length: 15 }, () => medication),
      doseChanges: listDays(FLARE).map((date) => ({
        date,
        medicationName: medication.name,
        description: 'Stopped',
      })),
    },
    {
      reportName: fillText(MAX_REPORT_NAME_LENGTH),
      questions: Array.from({ length: MAX_QUESTION_COUNT }, () => fillText(MAX_QUESTION_LENGTH)),
    },
  );
}
