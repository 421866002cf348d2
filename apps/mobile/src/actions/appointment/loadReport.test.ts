import { listDays } from '@quiltday/core/calendar/day';
import type { ReportPeriod } from '@quiltday/core/report/reportPeriod';
import { createCourse, createLog, createRecord } from '@quiltday/core/test/medications';
import { createGad7Record } from '@quiltday/core/test/reportSources';
import { saveDoseLogs } from '@quiltday/storage/queries/doseLogs';
import { saveMedication } from '@quiltday/storage/queries/medications';
import { insertResult } from '@quiltday/storage/queries/questionnaires';
import { describe, expect, it } from 'vitest';
import { createTestReportContext } from '../../../test/testReportContext';
import type { ActionContext } from '../actionContext';
import { loadReport } from './loadReport';
import { saveVisit } from './visitWrites';

function readReport({ store, clock }: ActionContext, period: ReportPeriod = 'last30Days') {
  return store.read((db) => loadReport(db, period, clock.getTime()));
}

describe('a report', () => {
  it.each([
    ['03:59', '2027-01-07'],
    ['04:00', '2027-01-08'],
  ])('loaded at %s on 8 January ends on %s', async (time, expectedEnd) => {
    const context = await createTestReportContext();
    context.setTime(`2027-01-08T${time}`);
    expect((await readReport(context)).summary.range.end).toBe(expectedEnd);
  });

  it('of 90 days compares with the 90 days before', async () => {
    const context = await createTestReportContext();
    await context.saveEdits('2026-07-11', { kind: 'pain', value: 10, slot: 'evening' });
    await context.saveEdits('2026-07-12', { kind: 'pain', value: 2, slot: 'evening' });
    const { summary } = await readReport(context, 'last90Days');
    expect(summary.metrics[0]).toMatchObject({
      metric: 'pain',
      previous: { mean: 2, dayCount: 1 },
      difference: 3,
    });
  });

  it('since the last visit ignores a visit saved today', async () => {
    const context = await createTestReportContext();
    for (const date of ['2026-09-01', '2026-11-20', '2027-01-07']) {
      context.setTime(`${date}T12:00`);
      await saveVisit(context, { questions: [], changes: 'No change.' });
    }
    const { summary } = await readReport(context, 'sinceLastVisit');
    expect(summary.range).toEqual({ start: '2026-11-20', end: '2027-01-07' });
  });

  it('clips a flare that began before the period', async () => {
    const context = await createTestReportContext();
    for (const date of listDays({ start: '2026-11-20', end: '2026-12-12' })) {
      const value = date >= '2026-12-07' && date <= '2026-12-10' ? 8 : 4;
      await context.saveEdits(date, { kind: 'pain', value, slot: 'evening' });
    }
    expect((await readReport(context)).summary.flares).toEqual([
      {
        start: '2026-12-09',
        end: '2026-12-10',
        startedEarlier: true,
        isOngoing: false,
        dayCount: 2,
        peakPain: 8,
      },
    ]);
  });

  it('drafts a question from the last two scores', async () => {
    const context = await createTestReportContext();
    await context.store.write(async (db) => {
      await insertResult(db, createGad7Record('2026-05-01', 3));
      await insertResult(db, createGad7Record('2026-08-01', 1));
      await insertResult(db, createGad7Record('2027-01-05', 2));
    });
    expect((await readReport(context)).draftedQuestions).toEqual([
      expect.stringContaining('risen from 7 to 14'),
    ]);
  });

  it("gives a medication's latest dose, its adherence and its change", async () => {
    const context = await createTestReportContext();
    const courses = [
      createCourse({ startDate: '2026-11-01' }),
      createCourse({ startDate: '2027-01-04', dose: '50 mg' }),
    ];
    await context.store.write(async (db) => {
      await saveMedication(db, createRecord({ courses }));
      await saveDoseLogs(db, [
        createLog('2027-01-05T08:00'),
        createLog('2027-01-06T08:00', { status: 'skipped' }),
      ]);
    });
    expect((await readReport(context)).summary).toMatchObject({
      medications: [
        {
          course: expect.stringMatching(/^50 mg/),
          adherence: { dueCount: 30, takenCount: 1, skippedCount: 1, notRecordedCount: 28 },
        },
      ],
      doseChanges: [
        { date: '2027-01-04', medicationName: 'Pregabalin', description: 'Changed from 25 mg to 50 mg' },
      ],
    });
  });

  it('lists a stopped medication after the current ones', async () => {
    const context = await createTestReportContext();
    await context.store.write(async (db) => {
      await saveMedication(
        db,
        createRecord({ name: 'Amitriptyline', courses: [createCourse({ endDate: '2027-01-05' })] }),
      );
      await saveMedication(db, createRecord({ id: 'med-2', name: 'Zopiclone' }));
    });
    expect((await readReport(context)).summary.medications).toMatchObject([
      { name: 'Zopiclone', isStopped: false },
      { name: 'Amitriptyline', isStopped: true },
    ]);
  });
});
