import { parseLocalTime, setTimeZone } from '@quiltday/core/test/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMedicationContext, type MedicationContext } from '../../../test/medicationContext';
import { logDose } from '../medications/doseWrites';
import { restartMedication, stopMedication } from '../medications/medicationWrites';
import { refreshReminders } from './refreshReminders';
import { getReminderProblem, resolveReminderProblem } from './reminderAccess';

let context: MedicationContext;

beforeEach(async () => {
  context = await createMedicationContext('2027-01-04T07:00');
});

function listDeliveryTimes() {
  return context.notifier.getState().delivered.map(({ deliveredAt }) => deliveredAt);
}

describe('refreshReminders', () => {
  it('changes nothing when it runs a second time', async () => {
    await context.submitAddForm();
    await context.submitAddForm({ scheduleType: 'everyNDays' });
    await refreshReminders(context);
    const stateAfterFirstRun = context.notifier.getState();
    await refreshReminders(context);
    expect(context.notifier.getState()).toBe(stateAfterFirstRun);
  });

  it.each([
    ['2027-01-05T20:00', 1],
    ['2027-01-06T07:00', 0],
  ])('at %s, leaves %s unanswered reminders of Monday in the tray', async (dateTime, expectedCount) => {
    await context.submitAddForm({ scheduleType: 'weekdays', weekdays: [1] });
    await refreshReminders(context);
    context.setTime(dateTime);
    await refreshReminders(context);
    expect(listDeliveryTimes()).toHaveLength(expectedCount);
  });

  it('sends one reminder, at 17:50, when 16:00 is moved to 17:50 at 15:00', async () => {
    const medicationId = await context.submitAddForm({ times: ['16:00'] });
    await refreshReminders(context);
    context.setTime('2027-01-04T15:00');
    await context.submitEditForm(medicationId, { times: ['17:50'] });
    await refreshReminders(context);
    context.setTime('2027-01-04T23:59');
    expect(listDeliveryTimes()).toEqual([parseLocalTime('2027-01-04T17:50')]);
  });

  it("skips the reminder of a dose taken early, but not the next day's", async () => {
    const medicationId = await context.submitAddForm();
    await refreshReminders(context);
    await logDose(context, { medicationId, date: '2027-01-04', time: '08:00' }, 'taken');
    await refreshReminders(context);
    context.setTime('2027-01-05T07:59');
    expect(listDeliveryTimes()).toEqual([]);
    context.setTime('2027-01-05T08:00');
    expect(listDeliveryTimes()).toEqual([parseLocalTime('2027-01-05T08:00')]);
  });

  it('cancels reminders on Stop and resumes them on Restart', async () => {
    const medicationId = await context.submitAddForm();
    await refreshReminders(context);
    await stopMedication(context, medicationId);
    await refreshReminders(context);
    expect(context.notifier.getPending()).toEqual([]);
    await restartMedication(context, medicationId);
    await refreshReminders(context);
    expect(context.notifier.getPending()).toMatchObject([{ trigger: { kind: 'daily', time: '08:00' } }]);
  });

  it('replaces a pending request whose text has changed', async () => {
    await context.submitAddForm();
    await refreshReminders(context);
    await context.settings.update({ hideMedicationNames: true });
    await refreshReminders(context);
    expect(context.notifier.getPending()).toMatchObject([{ title: 'Time for your medication' }]);
  });

  it('moves dated requests to the wall clock of a new time zone', async () => {
    await context.submitAddForm({ scheduleType: 'everyNDays' });
    await refreshReminders(context);
    setTimeZone('America/New_York');
    await refreshReminders(context);
    context.setTime('2027-01-04T12:00');
    expect(listDeliveryTimes()).toEqual([Date.parse('2027-01-04T08:00-05:00')]);
  });

  it('leaves insight notices pending', async () => {
    const trigger = { kind: 'date', at: parseLocalTime('2027-01-04T20:00') } as const;
    await context.notifier.schedule({ id: 'insight:forecast', title: 'Forecast', body: '', trigger });
    await refreshReminders(context);
    expect(context.notifier.getPending()).toMatchObject([{ id: 'insight:forecast' }]);
  });

  it('dismisses the delivered reminder of a dose logged in the app, and no other', async () => {
    const medicationId = await context.submitAddForm();
    await context.submitAddForm({ name: 'Duloxetine' });
    await refreshReminders(context);
    await context.logDoseOnTime(medicationId, '2027-01-04T08:00');
    await refreshReminders(context);
    expect(context.notifier.getDelivered()).toMatchObject([{ title: 'Time for Duloxetine' }]);
  });

  it.each([
    ['09:00', 1],
    ['09:01', 0],
  ])('at %s, leaves %i delayed alarms from 08:00 pending', async (time, expectedCount) => {
    await context.submitAddForm({ endDate: '2027-01-04' });
    await refreshReminders(context);
    const nextFiringAt = parseLocalTime('2027-01-04T10:00');
    context.notifier.setState({ pending: [{ request: context.notifier.getPending()[0]!, nextFiringAt }] });
    context.setTime(`2027-01-04T${time}`);
    await refreshReminders(context);
    expect(context.notifier.getPending()).toHaveLength(expectedCount);
  });
});

describe('reminder problems', () => {
  it('reports denied notifications and opens their setting', async () => {
    context.notifier.setPermission('denied');
    await context.submitAddForm();
    const problem = await getReminderProblem(context);
    expect(problem?.message).toContain('Notifications are off');
    await resolveReminderProblem(context, problem!);
    expect(context.notifier.getState().lastOpenedSettings).toBe('notifications');
  });

  it('still lists the dose on Today when notifications are denied', async () => {
    context.notifier.setPermission('denied');
    await context.submitAddForm();
    await refreshReminders(context);
    context.setTime('2027-01-04T08:00');
    expect(await context.listTodayStates()).toEqual(['2027-01-04 08:00 due']);
  });

  it('schedules reminders as soon as the prompt grants permission', async () => {
    context.notifier.setPermission('undetermined');
    await context.submitAddForm();
    await refreshReminders(context);
    expect(context.notifier.getPending()).toHaveLength(0);
    await resolveReminderProblem(context, (await getReminderProblem(context))!);
    expect(context.notifier.getPending()).toHaveLength(1);
  });

  it('opens the alarm setting when exact alarms are not allowed', async () => {
    context.notifier.setState({ exactAlarmsAllowed: false });
    await context.submitAddForm();
    await resolveReminderProblem(context, (await getReminderProblem(context))!);
    expect(context.notifier.getState().lastOpenedSettings).toBe('exactAlarms');
  });

  it('reports no problem when no reminder is enabled', async () => {
    context.notifier.setPermission('denied');
    await context.submitAddForm({ remind: false });
    await context.submitAddForm({ scheduleType: 'asNeeded' });
    expect(await getReminderProblem(context)).toBeNull();
  });
});
