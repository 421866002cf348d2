import { getRangeEndingOn, listDays } from '@quiltday/core/calendar/day';
import { createEmptyBodySignal } from '@quiltday/core/signals/bodySignal';
import { parseLocalTime } from '@quiltday/core/test/time';
import { parseBackup } from '@quiltday/storage/backup/backupFile';
import { saveBodySignals } from '@quiltday/storage/queries/signals';
import { describe, expect, it, vi } from 'vitest';
import { createTestInsightsContext, repeatRating } from '../../../test/testInsightsContext';
import { createTestNotifier } from '../../../test/testNotifier';
import { createBackupText } from '../backup/createBackup';
import { loadTodayInsights } from './loadTodayInsights';
import { refreshInsightNotices } from './refreshInsightNotices';

const TODAY = '2027-01-07';

/** A subscriber at `time` on TODAY, whose usual day has pain 4 and 5,000 steps. */
async function createScenario(time: string) {
  const context = await createTestInsightsContext(`${TODAY}T${time}`);
  const notifier = createTestNotifier(context.clock);
  const schedule = vi.spyOn(notifier, 'schedule');
  const walks: { at: number; steps: number }[] = [];
  const healthStore = {
    readStepCount: async (start: number, end: number) =>
      walks.filter(({ at }) => start <= at && at <= end).reduce((sum, { steps }) => sum + steps, 0),
  };
  const signals = listDays(getRangeEndingOn('2027-01-06', 30)).map((date) => ({
    ...createEmptyBodySignal(date),
    steps: 5000,
  }));
  await context.settings.update({ healthSyncOn: true });
  await context.store.write((db) => saveBodySignals(db, signals));
  await context.ratePainUntilToday(repeatRating(4, 30));

  const refreshNotices = () => refreshInsightNotices({ ...context, notifier, healthStore });
  return {
    ...context,
    notifier,
    schedule,
    refreshNotices,
    addWalk: (walkTime: string, steps: number) =>
      walks.push({ at: parseLocalTime(`${TODAY}T${walkTime}`), steps }),
    rateAndRefresh: async (kind: 'pain' | 'fatigue', value: number) => {
      await context.saveEdit({ kind, value, slot: 'evening' });
      await refreshNotices();
    },
    loadPacingCard: async () =>
      (await context.store.read((db) => loadTodayInsights(db, context.getToday(), 'plus'))).pacingWarning,
  };
}

describe('the forecast notice', () => {
  it('is scheduled for 20:00 when the score is high earlier', async () => {
    const scenario = await createScenario('15:00');
    await scenario.rateAndRefresh('pain', 9);
    expect(scenario.notifier.getPending()).toMatchObject([
      {
        id: 'insight:forecast',
        title: 'Keep tomorrow light',
        trigger: { at: parseLocalTime(`${TODAY}T20:00`) },
      },
    ]);
  });

  it('is cancelled when the score falls', async () => {
    const scenario = await createScenario('15:00');
    await scenario.rateAndRefresh('pain', 9);
    await scenario.rateAndRefresh('pain', 4);
    expect(scenario.notifier.getPending()).toEqual([]);
  });

  it('is cancelled when its setting is turned off', async () => {
    const scenario = await createScenario('15:00');
    await scenario.rateAndRefresh('pain', 9);
    await scenario.settings.update({ forecastNoticeOn: false });
    await scenario.refreshNotices();
    expect(scenario.notifier.getPending()).toEqual([]);
  });

  it.each([
    ['20:00', 1],
    ['21:59', 1],
    ['22:00', 0],
    ['01:00', 0],
  ])('when the score is first high at %s, is sent %i times', async (time, expectedCount) => {
    const scenario = await createScenario(time);
    await scenario.rateAndRefresh('pain', 9);
    expect(scenario.schedule).toHaveBeenCalledTimes(expectedCount);
    expect(scenario.notifier.getDelivered()).toHaveLength(expectedCount);
  });

  it('is not sent again after its 20:00 delivery', async () => {
    const scenario = await createScenario('15:00');
    await scenario.rateAndRefresh('pain', 9);
    scenario.setTime(`${TODAY}T20:30`);
    await scenario.rateAndRefresh('pain', 4);
    await scenario.rateAndRefresh('pain', 10);
    expect(scenario.schedule).toHaveBeenCalledOnce();
  });

  it('is still sent in the evening after an earlier one was cancelled', async () => {
    const scenario = await createScenario('15:00');
    await scenario.rateAndRefresh('pain', 9);
    await scenario.rateAndRefresh('pain', 4);
    scenario.setTime(`${TODAY}T20:30`);
    await scenario.rateAndRefresh('pain', 9);
    expect(scenario.notifier.getDelivered()).toHaveLength(1);
  });

  it('is scheduled again when the system has dropped it', async () => {
    const scenario = await createScenario('15:00');
    await scenario.rateAndRefresh('pain', 9);
    await scenario.notifier.cancelAll();
    await scenario.refreshNotices();
    expect(scenario.notifier.getPending()).toHaveLength(1);
  });

  it.each([
    ['20:00', 0],
    ['20:01', 1],
  ])('with a subscription that ends at %s, is scheduled %i times', async (expiryTime, expectedCount) => {
    const scenario = await createScenario('15:00');
    await scenario.settings.update({
      subscription: { proExpires: parseLocalTime(`${TODAY}T${expiryTime}`) },
    });
    await scenario.rateAndRefresh('pain', 9);
    expect(scenario.notifier.getPending()).toHaveLength(expectedCount);
  });
});

describe('the pacing warning', () => {
  it.each([
    [6, 0],
    [7, 1],
  ])('at fatigue %i is sent %i times', async (fatigue, expectedCount) => {
    const scenario = await createScenario('12:00');
    await scenario.rateAndRefresh('fatigue', fatigue);
    expect(scenario.notifier.getDelivered()).toHaveLength(expectedCount);
  });

  it.each([
    [6500, '13:00', 0],
    [6501, '13:00', 1],
    [9000, '14:01', 0],
  ])('after %i steps at %s is sent %i times', async (steps, walkTime, expectedCount) => {
    const scenario = await createScenario('16:00');
    scenario.addWalk(walkTime, steps);
    await scenario.refreshNotices();
    expect(scenario.notifier.getDelivered()).toHaveLength(expectedCount);
  });

  it('is sent once a day although both rules hold', async () => {
    const scenario = await createScenario('12:00');
    await scenario.rateAndRefresh('fatigue', 8);
    scenario.addWalk('11:00', 9000);
    await scenario.refreshNotices();
    expect((await scenario.loadPacingCard())?.reasons).toEqual([
      { kind: 'steps', steps: 9000, usualSteps: 5000 },
      { kind: 'fatigue', rating: 8 },
    ]);
    expect(scenario.schedule).toHaveBeenCalledOnce();
  });

  it('is sent once by two concurrent refreshes', async () => {
    const scenario = await createScenario('12:00');
    scenario.addWalk('11:00', 9000);
    await Promise.all([scenario.refreshNotices(), scenario.refreshNotices()]);
    expect(scenario.schedule).toHaveBeenCalledOnce();
  });

  it('is sent again on the next day', async () => {
    const scenario = await createScenario('12:00');
    await scenario.rateAndRefresh('fatigue', 8);
    scenario.setTime('2027-01-08T12:00');
    await scenario.rateAndRefresh('fatigue', 8);
    expect(scenario.schedule).toHaveBeenCalledTimes(2);
  });

  it.each(['22:00', '03:00', '07:59'])('shows its card but sends nothing at %s', async (time) => {
    const scenario = await createScenario(time);
    await scenario.rateAndRefresh('fatigue', 8);
    expect(await scenario.loadPacingCard()).not.toBeNull();
    expect(scenario.notifier.getDelivered()).toEqual([]);
  });

  it('is held until 08:00 after an early rating', async () => {
    const scenario = await createScenario('06:30');
    await scenario.rateAndRefresh('fatigue', 8);
    scenario.setTime(`${TODAY}T08:00`);
    expect(scenario.notifier.getDelivered()).toMatchObject([{ id: 'insight:pacing' }]);
  });

  it('shows its card but sends nothing for fatigue that Bad day filled in', async () => {
    const scenario = await createScenario('12:00');
    await scenario.saveEdit({ kind: 'badDay', value: true, slot: 'evening' });
    await scenario.refreshNotices();
    expect(await scenario.loadPacingCard()).toEqual({ reasons: [{ kind: 'badDay' }] });
    expect(scenario.schedule).not.toHaveBeenCalled();
  });

  it.each([{ pacingNoticeOn: false }, { subscription: null }])('is not sent with %j', async (patch) => {
    const scenario = await createScenario('12:00');
    await scenario.settings.update(patch);
    await scenario.rateAndRefresh('fatigue', 8);
    expect(scenario.schedule).not.toHaveBeenCalled();
  });

  it('reads no steps while health data is disconnected', async () => {
    const scenario = await createScenario('12:00');
    await scenario.settings.update({ healthSyncOn: false });
    scenario.addWalk('11:00', 9000);
    await scenario.refreshNotices();
    expect(await scenario.loadPacingCard()).toBeNull();
  });
});

describe('refreshInsightNotices', () => {
  it.each([1_000_000, 1_000_001])('leaves a restorable diary after a count of %i steps', async (steps) => {
    const scenario = await createScenario('12:00');
    scenario.addWalk('11:00', steps);
    await scenario.refreshNotices();
    const backupText = await scenario.store.read((db) => createBackupText(scenario, db));
    expect(parseBackup(backupText).kind).toBe('backup');
  });

  it('schedules nothing without permission', async () => {
    const scenario = await createScenario('12:00');
    scenario.notifier.setPermission('denied');
    await scenario.rateAndRefresh('fatigue', 8);
    expect(scenario.schedule).not.toHaveBeenCalled();
  });

  it('retries a notice that the notifier rejected', async () => {
    const scenario = await createScenario('12:00');
    scenario.schedule.mockRejectedValueOnce(new Error('scheduling failed'));
    await expect(scenario.rateAndRefresh('fatigue', 8)).rejects.toThrow('scheduling failed');
    await scenario.refreshNotices();
    expect(scenario.notifier.getDelivered()).toHaveLength(1);
  });

  it.each([4, 9])('changes no row when repeated with pain %i', async (pain) => {
    const scenario = await createScenario('12:00');
    scenario.addWalk('11:00', 9000);
    await scenario.rateAndRefresh('pain', pain);
    const onCommit = vi.fn();
    scenario.store.subscribe(onCommit);
    scenario.setTime(`${TODAY}T12:05`);
    await scenario.refreshNotices();
    expect(onCommit).not.toHaveBeenCalled();
  });
});
