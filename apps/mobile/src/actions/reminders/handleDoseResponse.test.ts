import type { DoseAction } from '@quiltday/core/reminders/notificationRequest';
import { parseLocalTime } from '@quiltday/core/test/time';
import { beforeEach, expect, it } from 'vitest';
import { createMedicationContext, type MedicationContext } from '../../../test/medicationContext';
import { deleteMedication } from '../medications/medicationWrites';
import { handleDoseResponse } from './handleDoseResponse';
import { refreshReminders } from './refreshReminders';

let context: MedicationContext;
let medicationId: string;

beforeEach(async () => {
  context = await createMedicationContext('2027-01-03T21:00');
  medicationId = await context.submitAddForm({ times: ['08:00', '14:00', '20:00'] });
  await refreshReminders(context);
  context.setTime('2027-01-04T08:00');
});

/** Presses a button of the latest delivered notification and resolves with the handler's result. */
function pressButton(action: DoseAction, getContext = async () => context) {
  const { notifier } = context;
  return new Promise((resolve) => {
    const unsubscribe = notifier.onAction((response) =>
      resolve(handleDoseResponse(notifier, getContext, response)),
    );
    notifier.pressButton(notifier.getState().delivered.at(-1)!, action);
    unsubscribe();
  });
}

it('names the drug in the 08:00 notification', () => {
  expect(context.notifier.getDelivered()).toMatchObject([{ title: 'Time for Pregabalin', category: 'dose' }]);
});

it.each([
  ['taken', 'taken'],
  ['skip', 'skipped'],
] as const)('writes a DoseLog for the %s action', async (action, status) => {
  await pressButton(action);
  expect(await context.listLogs()).toMatchObject([
    { medicationId, date: '2027-01-04', scheduledTime: '08:00', status, dose: '25 mg' },
  ]);
});

it('dismisses the notification', async () => {
  await pressButton('taken');
  expect(context.notifier.getDelivered()).toEqual([]);
});

it("logs Monday's dose when its notification is answered on Tuesday at 00:20", async () => {
  context.setTime('2027-01-05T00:20');
  await pressButton('taken');
  expect(await context.listLogs()).toMatchObject([
    { date: '2027-01-04', scheduledTime: '20:00', takenAt: parseLocalTime('2027-01-05T00:20') },
  ]);
});

it('writes one log for Taken in the app and on the notification', async () => {
  await context.logDoseOnTime(medicationId, '2027-01-04T08:00');
  expect(await pressButton('taken')).toBe('saved');
  expect(await context.listLogs()).toHaveLength(1);
});

it('writes one log when the task and the listener both report a tap', async () => {
  expect(await Promise.all([pressButton('taken'), pressButton('taken')])).toEqual(['saved', 'saved']);
  expect(await context.listLogs()).toHaveLength(1);
});

it('logs the paired dose when the time was edited after delivery', async () => {
  await context.submitEditForm(medicationId, { times: ['10:00', '14:00', '20:00'] });
  await pressButton('taken');
  expect(await context.listLogs()).toMatchObject([{ scheduledTime: '10:00' }]);
});

it('writes nothing for a deleted medication', async () => {
  await deleteMedication(context, medicationId);
  expect(await pressButton('taken')).not.toBe('failed');
  expect(await context.listLogs()).toEqual([]);
});

it('keeps the reminder and posts a notice when the write fails', async () => {
  context.failStatements((sql) => sql.startsWith('insert'));
  expect(await pressButton('taken')).toBe('failed');
  expect(context.notifier.getDelivered().map(({ title }) => title)).toEqual([
    'Time for Pregabalin',
    'That dose was not saved',
  ]);
});

it('posts a notice when the database cannot be opened', async () => {
  await pressButton('taken', () => Promise.reject(new Error('unable to open database file')));
  expect(context.notifier.getDelivered().at(-1)?.title).toBe('That dose was not saved');
});
