import { beforeEach, expect, it } from 'vitest';
import { createMedicationContext, type MedicationContext } from '../../../test/medicationContext';
import { saveCatchUp } from '../diary/diaryWrites';
import { deleteMedication, stopMedication } from '../medications/medicationWrites';
import { createGoal, deleteGoal, loadGoals } from './goals';

const LOG_DAILY = { kind: 'logDaily', medicationId: null } as const;
const RATED = { kind: 'rated', ratings: { pain: 4 } } as const;

let context: MedicationContext;

beforeEach(async () => {
  context = await createMedicationContext('2027-01-04T07:00');
});

function loadView() {
  return context.store.read((db) => loadGoals(db, context.clock.getTime()));
}

it('continues the logging streak after a catch-up of two rated days and one too-unwell day', async () => {
  await createGoal(context, LOG_DAILY);
  await saveCatchUp(context, { '2027-01-02': RATED, '2027-01-03': RATED });
  context.setTime('2027-01-07T12:00');
  await saveCatchUp(context, {
    '2027-01-04': RATED,
    '2027-01-05': { kind: 'tooUnwell' },
    '2027-01-06': RATED,
  });
  expect((await loadView()).goals).toMatchObject([{ title: 'Log every day', streak: 4, bestStreak: 4 }]);
});

it('gives a streak of 2 on Friday for a Monday and Thursday drug with both doses taken', async () => {
  const medicationId = await context.submitAddForm({ scheduleType: 'weekdays', weekdays: [1, 4] });
  await createGoal(context, { kind: 'medTaken', medicationId });
  await context.logDoseOnTime(medicationId, '2027-01-04T08:00');
  await context.logDoseOnTime(medicationId, '2027-01-07T08:00');
  context.setTime('2027-01-08T12:00');
  expect((await loadView()).goals).toMatchObject([{ title: 'Take Pregabalin', streak: 2 }]);
});

it('breaks a medication streak on a past day with a skipped dose', async () => {
  const medicationId = await context.submitAddForm();
  await createGoal(context, { kind: 'medTaken', medicationId });
  await context.logDoseOnTime(medicationId, '2027-01-04T08:00');
  await context.logDoseOnTime(medicationId, '2027-01-05T08:00', 'skipped');
  context.setTime('2027-01-06T07:00');
  expect((await loadView()).goals).toMatchObject([{ streak: 0, bestStreak: 1 }]);
});

it('offers only goals that do not exist, and none for as-needed or stopped drugs', async () => {
  await context.submitAddForm();
  await context.submitAddForm({ name: 'Paracetamol', scheduleType: 'asNeeded' });
  await stopMedication(context, await context.submitAddForm({ name: 'Duloxetine' }));
  await createGoal(context, LOG_DAILY);
  expect((await loadView()).options.map(({ title }) => title)).toEqual(['Take Pregabalin']);
});

it('creates one goal when the same target is submitted twice', async () => {
  await Promise.all([createGoal(context, LOG_DAILY), createGoal(context, LOG_DAILY)]);
  expect((await loadView()).goals).toHaveLength(1);
});

it('deletes a goal', async () => {
  await createGoal(context, LOG_DAILY);
  await deleteGoal(context, (await loadView()).goals[0]!.id);
  expect((await loadView()).goals).toEqual([]);
});

it('deletes a goal with its medication', async () => {
  const medicationId = await context.submitAddForm();
  await createGoal(context, { kind: 'medTaken', medicationId });
  await deleteMedication(context, medicationId);
  expect((await loadView()).goals).toEqual([]);
});
