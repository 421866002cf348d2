import { suggestRestartDate } from '@quiltday/core/medications/courseChanges';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMedicationContext, type MedicationContext } from '../../../test/medicationContext';
import { loadTodayDoses } from './medicationReads';
import { restartMedication, stopMedication } from './medicationWrites';

let context: MedicationContext;

beforeEach(async () => {
  context = await createMedicationContext('2027-01-01T07:00');
});

async function listTodayStates() {
  const { doses } = await context.store.read((db) => loadTodayDoses(db, context.clock.getTime()));
  return doses.map(({ state }) => state);
}

describe('a Stop at 09:00 and a Restart at 21:00', () => {
  let medicationId: string;

  beforeEach(async () => {
    context.setTime('2027-01-01T21:00');
    medicationId = await context.submitAddForm({ times: ['08:00', '14:00', '20:00'] });
    await context.logDoseOnTime(medicationId, '2027-01-02T08:00');
    context.setTime('2027-01-02T09:00');
    await stopMedication(context, medicationId);
    context.setTime('2027-01-02T21:00');
    await restartMedication(context, medicationId);
  });

  it('count only the dose before the Stop towards adherence', async () => {
    expect((await context.loadDetail(medicationId)).adherence).toMatchObject({ dueCount: 1, takenCount: 1 });
  });

  it('do not show the doses in between as due', async () => {
    expect(await listTodayStates()).toEqual(['taken', 'untracked', 'untracked']);
  });
});

it('restarts a weekly dose a week after the last one by default', async () => {
  const medicationId = await context.submitAddForm({ scheduleType: 'everyNDays', intervalDays: '7' });
  context.setTime('2027-01-02T07:00');
  await stopMedication(context, medicationId);
  const { medication } = await context.loadDetail(medicationId);
  await restartMedication(context, medicationId, suggestRestartDate(medication.course, '2027-01-02'));
  expect(await listTodayStates()).toEqual([]);
  context.setTime('2027-01-08T09:00');
  expect(await listTodayStates()).toEqual(['due']);
});

it('counts a dose taken before a dose change under the old course', async () => {
  const medicationId = await context.submitAddForm();
  await context.logDoseOnTime(medicationId, '2027-01-02T08:00');
  await context.submitEditForm(medicationId, { dose: '150 mg' });
  expect((await context.loadDetail(medicationId)).courses).toMatchObject([
    { dose: '150 mg', adherence: null },
    { adherence: { takenCount: 1 } },
  ]);
});
