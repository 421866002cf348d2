import { listScheduledDoses } from '@quiltday/core/medications/doses';
import { getMedication, listMedications } from '@quiltday/storage/queries/medications';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMedicationContext, type MedicationContext } from '../../../test/medicationContext';
import { logDose } from './doseWrites';
import { cancelCourse, deleteMedication, restartMedication, stopMedication } from './medicationWrites';

let context: MedicationContext;

beforeEach(async () => {
  context = await createMedicationContext('2027-01-01T07:00');
});

/** The days of January 2027 on which a dose is scheduled. */
async function listDoseDays(medicationId: string) {
  const { courses } = await context.store.read((db) => getMedication(db, medicationId));
  const doses = listScheduledDoses(courses, { start: '2027-01-01', end: '2027-01-31' }, () => false);
  return doses.map(({ date }) => Number(date.slice(8)));
}

describe('changing times on the day of a log', () => {
  it('does not make a taken 08:00 dose due again when it moves to 10:00', async () => {
    const medicationId = await context.submitAddForm();
    await context.logDoseOnTime(medicationId, '2027-01-02T08:00');
    context.setTime('2027-01-02T09:00');
    await context.submitEditForm(medicationId, { times: ['10:00'] });
    expect(await context.listTodayStates()).toEqual(['2027-01-02 10:00 taken']);
  });

  it('moves a log onto a time that another log vacates', async () => {
    const medicationId = await context.submitAddForm({ times: ['08:00', '14:00'] });
    await context.logDoseOnTime(medicationId, '2027-01-02T08:00');
    await context.logDoseOnTime(medicationId, '2027-01-02T14:00', 'skipped');
    await context.submitEditForm(medicationId, { times: ['14:00', '20:00'] });
    expect(await context.listTodayStates()).toEqual(['2027-01-02 14:00 taken', '2027-01-02 20:00 skipped']);
  });

  it('keeps a taken 20:00 dose taken when an 08:00 dose is added', async () => {
    const medicationId = await context.submitAddForm({ times: ['20:00'] });
    await context.logDoseOnTime(medicationId, '2027-01-02T20:00');
    await context.submitEditForm(medicationId, { times: ['08:00', '20:00'] });
    expect(await context.listTodayStates()).toContain('2027-01-02 20:00 taken');
  });

  it('keeps the log of a removed time as an extra dose', async () => {
    const medicationId = await context.submitAddForm({ times: ['08:00', '20:00'] });
    await context.logDoseOnTime(medicationId, '2027-01-02T08:00');
    await context.logDoseOnTime(medicationId, '2027-01-02T20:00');
    await context.submitEditForm(medicationId, { times: ['08:00'] });
    expect((await context.loadToday()).doses).toMatchObject([
      { time: '08:00', kind: 'scheduled', state: 'taken' },
      { time: '20:00', kind: 'extra', state: 'taken' },
    ]);
  });

  it("moves the log of tomorrow's 02:30 dose when it was taken before midnight", async () => {
    const medicationId = await context.submitAddForm({ times: ['02:30'] });
    context.setTime('2027-01-02T23:30');
    await logDose(context, { medicationId, date: '2027-01-03', time: '02:30' }, 'taken');
    await context.submitEditForm(medicationId, { times: ['01:00'] });
    expect(await context.listTodayStates()).toEqual(['2027-01-03 01:00 taken']);
  });

  it('keeps the dose text of a log when the dose changes later that day', async () => {
    const medicationId = await context.submitAddForm({ times: ['08:00', '20:00'] });
    await context.logDoseOnTime(medicationId, '2027-01-02T08:00');
    await context.submitEditForm(medicationId, { dose: '50 mg' });
    expect((await context.loadToday()).doses.map(({ dose }) => dose)).toEqual(['25 mg', '50 mg']);
  });
});

describe('the every-N-days count', () => {
  const EVERY_7_DAYS = { scheduleType: 'everyNDays', intervalDays: '7' } as const;

  it('stays on day 8 when the dose changes on day 3', async () => {
    const medicationId = await context.submitAddForm(EVERY_7_DAYS);
    context.setTime('2027-01-03T12:00');
    await context.submitEditForm(medicationId, { dose: '50 mg' });
    expect(await listDoseDays(medicationId)).toEqual([1, 8, 15, 22, 29]);
  });

  it('resets with a new interval', async () => {
    const medicationId = await context.submitAddForm(EVERY_7_DAYS);
    context.setTime('2027-01-03T07:00');
    await context.submitEditForm(medicationId, { intervalDays: '10' });
    expect(await listDoseDays(medicationId)).toEqual([1, 3, 13, 23]);
  });

  it('is restored when a new interval is reverted on the same day', async () => {
    const medicationId = await context.submitAddForm(EVERY_7_DAYS);
    context.setTime('2027-01-03T07:00');
    await context.submitEditForm(medicationId, { intervalDays: '10' });
    await context.submitEditForm(medicationId, { intervalDays: '7' });
    expect(await listDoseDays(medicationId)).toEqual([1, 8, 15, 22, 29]);
  });

  it('resets on Restart', async () => {
    const medicationId = await context.submitAddForm(EVERY_7_DAYS);
    context.setTime('2027-01-03T07:00');
    await stopMedication(context, medicationId);
    context.setTime('2027-01-05T07:00');
    await restartMedication(context, medicationId);
    expect(await listDoseDays(medicationId)).toEqual([1, 5, 12, 19, 26]);
  });
});

describe('updateMedication', () => {
  it('opens no course when only the name changes', async () => {
    const medicationId = await context.submitAddForm();
    context.setTime('2027-01-03T12:00');
    await context.submitEditForm(medicationId, { name: 'Lyrica' });
    expect(await context.loadDetail(medicationId)).toMatchObject({
      medication: { name: 'Lyrica' },
      courses: [{ startDate: '2027-01-01' }],
    });
  });

  it('plans a taper as future courses', async () => {
    const medicationId = await context.submitAddForm({ dose: '75 mg', startDate: '2027-01-04' });
    await context.submitEditForm(medicationId, { dose: '50 mg', startDate: '2027-01-11' });
    await context.submitEditForm(medicationId, {
      dose: '25 mg',
      startDate: '2027-01-18',
      endDate: '2027-01-24',
    });
    expect((await context.loadDetail(medicationId)).courses).toMatchObject([
      { dose: '25 mg', startDate: '2027-01-18', lastDate: '2027-01-24' },
      { dose: '50 mg', startDate: '2027-01-11', lastDate: '2027-01-17' },
      { dose: '75 mg', startDate: '2027-01-04', lastDate: '2027-01-10' },
    ]);
  });

  it('keeps a planned course when the current one is edited', async () => {
    const medicationId = await context.submitAddForm();
    await context.submitEditForm(medicationId, { dose: '50 mg', startDate: '2027-01-11' });
    await context.submitEditForm(medicationId, { dose: '30 mg' });
    const { courses } = await context.loadDetail(medicationId);
    expect(courses.map(({ dose }) => dose)).toEqual(['50 mg', '30 mg']);
  });

  it.each(['2027-01-05', '2027-01-20'])(
    'moves the start of a planned medication to %s',
    async (startDate) => {
      const medicationId = await context.submitAddForm({ startDate: '2027-01-10' });
      await context.submitEditForm(medicationId, { startDate });
      expect((await context.loadDetail(medicationId)).courses).toMatchObject([{ startDate }]);
    },
  );

  it('saves nothing when the start date has passed', async () => {
    const medicationId = await context.submitAddForm();
    context.setTime('2027-01-03T00:01');
    const result = await context.submitEditForm(medicationId, { dose: '50 mg', startDate: '2027-01-02' });
    expect(result.kind).toBe('startDatePassed');
    expect((await context.loadDetail(medicationId)).courses).toMatchObject([{ dose: '25 mg' }]);
  });

  it('rolls back the course when moving a log fails', async () => {
    const medicationId = await context.submitAddForm();
    await context.logDoseOnTime(medicationId, '2027-01-02T08:00');
    context.failStatements((sql) => sql.startsWith('insert into "dose_logs"'));
    await expect(context.submitEditForm(medicationId, { times: ['10:00'] })).rejects.toThrow('disk is full');
    expect(await context.listTodayStates()).toEqual(['2027-01-02 08:00 taken']);
  });
});

describe('cancelCourse', () => {
  async function planChange() {
    const medicationId = await context.submitAddForm();
    await context.submitEditForm(medicationId, { dose: '50 mg', startDate: '2027-01-11' });
    return { medicationId, courseId: (await context.loadDetail(medicationId)).courses[0]!.id };
  }

  it('lets the previous course continue', async () => {
    const { medicationId, courseId } = await planChange();
    context.setTime('2027-01-10T23:59');
    await cancelCourse(context, medicationId, courseId);
    expect((await context.loadDetail(medicationId)).courses).toMatchObject([
      { dose: '25 mg', lastDate: null },
    ]);
  });

  it('rejects a course that has started', async () => {
    const { medicationId, courseId } = await planChange();
    context.setTime('2027-01-11T00:00');
    await expect(cancelCourse(context, medicationId, courseId)).rejects.toThrow('must be a future course');
  });
});

describe('Stop and Restart', () => {
  it('keeps five dose logs in the history', async () => {
    const medicationId = await context.submitAddForm();
    for (const day of [1, 2, 3, 4, 5]) await context.logDoseOnTime(medicationId, `2027-01-0${day}T08:00`);
    await stopMedication(context, medicationId);
    await restartMedication(context, medicationId);
    const { history } = await context.loadDetail(medicationId);
    expect(history.flatMap(({ rows }) => rows).map(({ state }) => state)).toEqual(Array(5).fill('taken'));
  });

  it("cancels only the day's remaining doses", async () => {
    const medicationId = await context.submitAddForm({ times: ['08:00', '20:00'] });
    context.setTime('2027-01-02T15:00');
    await stopMedication(context, medicationId);
    expect(await context.listTodayStates()).toEqual(['2027-01-02 08:00 due']);
  });

  it('keeps the stop reason after Restart', async () => {
    const medicationId = await context.submitAddForm();
    await stopMedication(context, medicationId, ' Dizziness ');
    context.setTime('2027-01-09T15:00');
    await restartMedication(context, medicationId);
    const { courses } = await context.loadDetail(medicationId);
    expect(courses.map(({ stopReason }) => stopReason)).toEqual([null, 'Dizziness']);
  });

  it('counts no dose as due while stopped', async () => {
    const medicationId = await context.submitAddForm();
    await context.logDoseOnTime(medicationId, '2027-01-01T08:00');
    await stopMedication(context, medicationId);
    context.setTime('2027-01-09T15:00');
    await restartMedication(context, medicationId);
    expect((await context.loadDetail(medicationId)).adherence).toMatchObject({ dueCount: 1, takenCount: 1 });
  });

  it('removes planned courses', async () => {
    const medicationId = await context.submitAddForm();
    await context.submitEditForm(medicationId, { dose: '50 mg', startDate: '2027-01-11' });
    context.setTime('2027-01-02T15:00');
    await stopMedication(context, medicationId);
    expect(await listDoseDays(medicationId)).toEqual([1, 2]);
  });

  it('stops a medication that has not started', async () => {
    const medicationId = await context.submitAddForm({ startDate: '2027-01-11', times: ['06:00'] });
    await stopMedication(context, medicationId);
    expect(await listDoseDays(medicationId)).toEqual([]);
  });
});

it('deletes a medication with its logs and leaves other medications unchanged', async () => {
  const deletedId = await context.submitAddForm();
  const retainedId = await context.submitAddForm({ name: 'Duloxetine' });
  await context.logDoseOnTime(deletedId, '2027-01-01T08:00');
  await context.logDoseOnTime(retainedId, '2027-01-01T08:00');
  await deleteMedication(context, deletedId);
  expect(await context.store.read(listMedications)).toMatchObject([{ id: retainedId }]);
  expect(await context.listLogs()).toMatchObject([{ medicationId: retainedId }]);
});
