import { parseLocalTime, setTimeZone } from '@quiltday/core/test/time';
import { formatTime } from '@quiltday/core/text/formatDate';
import { describe, expect, it } from 'vitest';
import { createMedicationContext } from '../../../test/medicationContext';
import { logAsNeededDose, logDose } from './doseWrites';
import { loadMedicationList } from './medicationReads';
import { stopMedication } from './medicationWrites';

const MONDAY_MORNING = '2027-01-04T07:00';

describe('loadTodayDoses', () => {
  it("lists Monday's 22:00 and Tuesday's 02:30, not Tuesday's 22:00, on Tuesday at 00:20", async () => {
    const context = await createMedicationContext(MONDAY_MORNING);
    await context.submitAddForm({ times: ['22:00', '02:30'] });
    context.setTime('2027-01-05T00:20');
    expect(await context.listTodayStates()).toEqual(['2027-01-04 22:00 due', '2027-01-05 02:30 upcoming']);
  });

  it('ends the diary day with a 03:59 dose and starts it with a 04:00 dose', async () => {
    const context = await createMedicationContext(MONDAY_MORNING);
    await context.submitAddForm({ times: ['03:59', '04:00'] });
    expect(await context.listTodayStates()).toEqual([
      '2027-01-04 04:00 untracked',
      '2027-01-05 03:59 upcoming',
    ]);
  });

  it("leaves Tuesday's dose due when Monday's 22:00 dose is taken on Tuesday at 00:20", async () => {
    const context = await createMedicationContext(MONDAY_MORNING);
    await context.submitAddForm({ times: ['22:00'] });
    context.setTime('2027-01-05T00:20');
    await logDose(context, (await context.loadToday()).doses[0]!, 'taken');
    expect(await context.listTodayStates()).toEqual(['2027-01-04 22:00 taken']);
    context.setTime('2027-01-05T22:00');
    expect(await context.listTodayStates()).toEqual(['2027-01-05 22:00 due']);
  });

  it('keeps a dose taken, at the same displayed time, after a move from London to Los Angeles', async () => {
    const context = await createMedicationContext(MONDAY_MORNING);
    await context.logDoseOnTime(await context.submitAddForm(), '2027-01-04T08:00');
    setTimeZone('America/Los_Angeles');
    context.setTime('2027-01-04T14:00');
    expect((await context.loadToday()).doses).toMatchObject([
      { stateText: `Taken at ${formatTime('08:00')}` },
    ]);
  });

  it('shows an as-needed drug as one row with its 24-hour count', async () => {
    const context = await createMedicationContext(MONDAY_MORNING);
    const medicationId = await context.submitAddForm({ scheduleType: 'asNeeded' });
    for (const dateTime of ['2027-01-04T09:00', '2027-01-04T23:00', '2027-01-05T08:00']) {
      context.setTime(dateTime);
      await logAsNeededDose(context, medicationId);
    }
    context.setTime('2027-01-05T10:00');
    expect(await context.loadToday()).toMatchObject({
      doses: [],
      asNeeded: [
        {
          countText: '2 doses in the last 24 hours',
          lastTakenText: `Last taken today at ${formatTime('08:00')}`,
        },
      ],
    });
  });

  it('finds the last as-needed dose when it is months old', async () => {
    const context = await createMedicationContext(MONDAY_MORNING);
    await logAsNeededDose(context, await context.submitAddForm({ scheduleType: 'asNeeded' }));
    context.setTime('2027-06-01T10:00');
    expect((await context.loadToday()).asNeeded).toMatchObject([
      { lastTakenText: expect.stringContaining('January') },
    ]);
  });
});

describe('loadMedicationList', () => {
  it('lists a planned medication as active, and a finished one as stopped', async () => {
    const context = await createMedicationContext(MONDAY_MORNING);
    await context.submitAddForm({ name: 'planned', startDate: '2027-02-01' });
    await context.submitAddForm({ name: 'Running', endDate: '2027-01-06' });
    await context.submitAddForm({ name: 'Finished', endDate: '2027-01-05' });
    await stopMedication(context, await context.submitAddForm({ name: 'Stopped' }));

    const list = await context.store.read((db) => loadMedicationList(db, parseLocalTime('2027-01-06T12:00')));
    expect(list.active.map(({ name }) => name)).toEqual(['planned', 'Running']);
    expect(list.stopped.map(({ name }) => name)).toEqual(['Finished', 'Stopped']);
  });

  it('does not name a dose that was taken early as the next dose', async () => {
    const context = await createMedicationContext(MONDAY_MORNING);
    const medicationId = await context.submitAddForm();
    await logDose(context, { medicationId, date: '2027-01-04', time: '08:00' }, 'taken');
    const { active } = await context.store.read((db) => loadMedicationList(db, context.clock.getTime()));
    expect(active).toMatchObject([{ statusText: `Next dose tomorrow at ${formatTime('08:00')}` }]);
  });
});

describe('loadMedicationDetail', () => {
  it('counts skipped and not recorded doses separately', async () => {
    const context = await createMedicationContext(MONDAY_MORNING);
    const medicationId = await context.submitAddForm();
    await context.logDoseOnTime(medicationId, '2027-01-04T08:00');
    await context.logDoseOnTime(medicationId, '2027-01-05T08:00', 'skipped');
    context.setTime('2027-01-08T07:59');
    expect((await context.loadDetail(medicationId)).adherence).toEqual({
      dueCount: 4,
      takenCount: 1,
      skippedCount: 1,
      notRecordedCount: 2,
    });
  });

  it('excludes doses that were due before the medication was added', async () => {
    const context = await createMedicationContext('2027-01-04T12:00');
    const medicationId = await context.submitAddForm({ startDate: '2026-12-20', times: ['08:00', '20:00'] });
    await context.logDoseOnTime(medicationId, '2027-01-04T20:00');
    expect((await context.loadDetail(medicationId)).adherence).toMatchObject({ dueCount: 1, takenCount: 1 });
  });

  it('keeps the first week at 25 mg with its own adherence after a change to 50 mg twice a day', async () => {
    const context = await createMedicationContext(MONDAY_MORNING);
    const medicationId = await context.submitAddForm();
    for (const day of ['04', '05', '06', '07', '08', '09']) {
      await context.logDoseOnTime(medicationId, `2027-01-${day}T08:00`);
    }
    context.setTime('2027-01-11T07:00');
    await context.submitEditForm(medicationId, { dose: '50 mg', times: ['08:00', '20:00'] });
    await context.logDoseOnTime(medicationId, '2027-01-11T20:00');

    const { courses, history } = await context.loadDetail(medicationId);
    expect(courses).toMatchObject([
      { dose: '50 mg', adherence: { dueCount: 2, takenCount: 1 } },
      { dose: '25 mg', lastDate: '2027-01-10', adherence: { dueCount: 7, takenCount: 6 } },
    ]);
    const firstWeekRows = history.filter(({ date }) => date <= '2027-01-10').flatMap(({ rows }) => rows);
    expect(firstWeekRows.map(({ dose }) => dose)).toEqual(Array(7).fill('25 mg'));
  });

  it('shows use instead of adherence for an as-needed drug', async () => {
    const context = await createMedicationContext(MONDAY_MORNING);
    const medicationId = await context.submitAddForm({ scheduleType: 'asNeeded' });
    for (const dateTime of ['2027-01-04T09:00', '2027-01-05T01:00', '2027-01-07T09:00']) {
      context.setTime(dateTime);
      await logAsNeededDose(context, medicationId);
    }
    expect(await context.loadDetail(medicationId)).toMatchObject({
      adherence: null,
      asNeededUse: { doseCount: 3, dayCount: 2 },
    });
  });

  it('lists history newest first, without doses that are not due yet', async () => {
    const context = await createMedicationContext(MONDAY_MORNING);
    const medicationId = await context.submitAddForm({ times: ['08:00', '20:00'] });
    await context.logDoseOnTime(medicationId, '2027-01-04T08:00');
    context.setTime('2027-01-05T09:00');
    expect((await context.loadDetail(medicationId)).history).toMatchObject([
      { date: '2027-01-05', rows: [{ state: 'due' }] },
      { date: '2027-01-04', rows: [{ state: 'taken' }, { state: 'notRecorded' }] },
    ]);
  });

  it.each([
    [6, true],
    [7, false],
  ])('with %i of 7 days loaded, reports hasEarlierHistory %s', async (dayCount, expected) => {
    const context = await createMedicationContext(MONDAY_MORNING);
    const medicationId = await context.submitAddForm();
    context.setTime('2027-01-10T12:00');
    expect((await context.loadDetail(medicationId, dayCount)).hasEarlierHistory).toBe(expected);
  });
});
