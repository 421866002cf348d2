import { getDoseLogFormValues } from '@quiltday/core/medications/doseLogForm';
import { parseLocalTime, setTimeZone } from '@quiltday/core/test/time';
import { beforeEach, expect, it } from 'vitest';
import { createMedicationContext, type MedicationContext } from '../../../test/medicationContext';
import {
  addDoseLog,
  correctDose,
  deleteDoseLog,
  logAsNeededDose,
  logDose,
  undoDoseChange,
} from './doseWrites';

let context: MedicationContext;
let medicationId: string;

beforeEach(async () => {
  context = await createMedicationContext('2027-01-04T07:00');
  medicationId = await context.submitAddForm();
});

async function getOldestRow(id: string) {
  return (await context.loadDetail(id)).history.at(-1)!.rows[0]!;
}

it('keeps the first time when Taken is pressed twice', async () => {
  await context.logDoseOnTime(medicationId, '2027-01-04T08:00');
  context.setTime('2027-01-04T08:30');
  await logDose(context, { medicationId, date: '2027-01-04', time: '08:00' }, 'taken');
  expect(await context.listLogs()).toMatchObject([{ takenAt: parseLocalTime('2027-01-04T08:00') }]);
});

it('makes a dose due again when Taken is undone', async () => {
  await undoDoseChange(context, await context.logDoseOnTime(medicationId, '2027-01-04T08:00'));
  expect(await context.listTodayStates()).toEqual(['2027-01-04 08:00 due']);
});

it('restores a skip when the Taken that replaced it is undone', async () => {
  await context.logDoseOnTime(medicationId, '2027-01-04T08:00', 'skipped');
  await undoDoseChange(context, await context.logDoseOnTime(medicationId, '2027-01-04T08:00'));
  expect(await context.listTodayStates()).toEqual(['2027-01-04 08:00 skipped']);
});

it('restores a deleted log on undo', async () => {
  const { after: log } = await context.logDoseOnTime(medicationId, '2027-01-04T08:00');
  const deletion = await deleteDoseLog(context, log!.id);
  expect(await context.listLogs()).toEqual([]);
  await undoDoseChange(context, deletion);
  expect(await context.listLogs()).toEqual([log]);
});

it('does not restore a deleted log over a newer log of the same dose', async () => {
  const { after: log } = await context.logDoseOnTime(medicationId, '2027-01-04T08:00', 'skipped');
  const deletion = await deleteDoseLog(context, log!.id);
  await context.logDoseOnTime(medicationId, '2027-01-04T08:00');
  await undoDoseChange(context, deletion);
  expect(await context.listLogs()).toMatchObject([{ status: 'taken' }]);
});

it('fills in a past dose that was not recorded', async () => {
  context.setTime('2027-01-06T12:00');
  const row = await getOldestRow(medicationId);
  await correctDose(context, row, getDoseLogFormValues(row, context.clock.getTime()));
  expect(await context.listLogs()).toMatchObject([
    { date: '2027-01-04', scheduledTime: '08:00', takenAt: parseLocalTime('2027-01-04T08:00') },
  ]);
});

it('keeps a log on its scheduled dose when its time is corrected to another date', async () => {
  await context.logDoseOnTime(medicationId, '2027-01-04T08:00');
  context.setTime('2027-01-06T12:00');
  const values = { status: 'taken', dose: '12.5 mg', date: '2027-01-05', time: '00:30' } as const;
  await correctDose(context, await getOldestRow(medicationId), values);
  expect(await context.listLogs()).toMatchObject([
    { date: '2027-01-04', dose: '12.5 mg', takenAt: parseLocalTime('2027-01-05T00:30') },
  ]);
});

it('keeps the instant of a log whose dose text is corrected in another time zone', async () => {
  const { after: log } = await context.logDoseOnTime(medicationId, '2027-01-04T08:00');
  setTimeZone('America/Los_Angeles');
  context.setTime('2027-01-05T12:00');
  const row = await getOldestRow(medicationId);
  await correctDose(context, row, { ...getDoseLogFormValues(row, context.clock.getTime()), dose: '50 mg' });
  expect(await context.listLogs()).toEqual([{ ...log, dose: '50 mg' }]);
});

it('moves an as-needed log to its corrected date', async () => {
  const asNeededId = await context.submitAddForm({ scheduleType: 'asNeeded' });
  context.setTime('2027-01-07T12:00');
  const values = { status: 'taken', dose: '1 g', date: '2027-01-06', time: '10:00' } as const;
  await addDoseLog(context, asNeededId, values);
  await correctDose(context, await getOldestRow(asNeededId), { ...values, date: '2027-01-05' });
  expect((await context.loadDetail(asNeededId)).history).toMatchObject([
    { date: '2027-01-05', rows: [{ time: '10:00', dose: '1 g' }] },
  ]);
});

it('records an as-needed dose beyond the gap and the daily limit', async () => {
  const asNeededId = await context.submitAddForm({
    scheduleType: 'asNeeded',
    minGapHours: '4',
    dailyLimit: '1',
  });
  await logAsNeededDose(context, asNeededId);
  expect((await context.loadToday()).asNeeded[0]?.warnings).toHaveLength(2);
  await logAsNeededDose(context, asNeededId);
  expect(await context.listLogs()).toHaveLength(2);
});
