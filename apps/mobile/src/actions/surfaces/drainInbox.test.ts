import type { InboxCommand } from '@quiltday/core/surfaces/inboxCommand';
import { createTap } from '@quiltday/core/test/inboxCommands';
import { createRecord } from '@quiltday/core/test/medications';
import { parseLocalTime } from '@quiltday/core/test/time';
import { getDiaryDay } from '@quiltday/storage/queries/diary';
import { listDrainedIdsSince } from '@quiltday/storage/queries/drainedCommands';
import { setLastEraseTime } from '@quiltday/storage/queries/erase';
import { findMedicationRecord, saveMedication } from '@quiltday/storage/queries/medications';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestContext } from '../../../test/testContext';
import { createTestSurfaces } from '../../../test/testSurfaces';
import { saveDiaryCommands } from '../diary/diaryWrites';
import { drainInbox } from './drainInbox';

const TODAY = '2027-01-07';

async function createContext() {
  return { ...(await createTestContext('2027-01-07T20:00')), surfaces: createTestSurfaces() };
}

let context: Awaited<ReturnType<typeof createContext>>;

beforeEach(async () => {
  context = await createContext();
});

async function drainCommands(...commands: InboxCommand[]) {
  context.surfaces.addCommands(...commands);
  await drainInbox(context);
}

function readDay(date = TODAY) {
  return context.store.read((db) => getDiaryDay(db, date));
}

function savePainInApp(dateTime: string, value: number | null) {
  const at = parseLocalTime(dateTime);
  return saveDiaryCommands(context, TODAY, [{ kind: 'pain', value, slot: 'evening', at, source: 'app' }]);
}

describe('a tap', () => {
  it.each(['widget', 'watch', 'shortcut'])('creates an Entry whose source is %s', async (source) => {
    await drainCommands(createTap('2027-01-07T19:00', { source }));
    expect((await readDay()).evening).toMatchObject({ pain: 6, source });
  });

  it('goes to the day and slot in which it was made', async () => {
    await drainCommands(createTap('2027-01-05T01:30'));
    expect((await readDay('2027-01-04')).evening?.pain).toBe(6);
  });

  it('on Bad day fills only the unrated symptoms', async () => {
    await savePainInApp('2027-01-07T18:00', 3);
    await drainCommands(createTap('2027-01-07T19:00', { kind: 'badDay', value: true }));
    expect((await readDay()).evening).toMatchObject({ badDay: true, pain: 3, fatigue: 8, fog: 8 });
  });

  it('overwrites an earlier edit', async () => {
    await savePainInApp('2027-01-07T18:59', 3);
    await drainCommands(createTap('2027-01-07T19:00'));
    expect((await readDay()).evening?.pain).toBe(6);
  });

  it.each([3, null])('does not overwrite a later edit to %s', async (value) => {
    await savePainInApp('2027-01-07T19:01', value);
    await drainCommands(createTap('2027-01-07T19:00'));
    expect((await readDay()).evening?.pain).toBe(value);
  });

  it('is not applied again when it is redelivered after the log times change', async () => {
    const tap = createTap('2027-01-07T13:00');
    await drainCommands(tap);
    await context.settings.update({ morningTime: '06:00', eveningTime: '16:00' });
    await drainCommands(tap);
    expect(await readDay()).toMatchObject({ morning: { pain: 6 }, evening: null });
  });
});

describe('a reminder action', () => {
  function createReminderAction(actionId: string, requestId = 'dose:med-1:daily:08:00') {
    const value = { requestId, actionId, deliveredAt: parseLocalTime('2027-01-05T08:00') };
    return createTap('2027-01-05T08:10', { kind: 'reminderAction', source: 'notification', value });
  }

  async function readDoseLogs() {
    const range = { start: '2027-01-04', end: TODAY };
    return (await context.store.read((db) => findMedicationRecord(db, 'med-1', range)))?.logs;
  }

  beforeEach(() => context.store.write((db) => saveMedication(db, createRecord())));

  it('logs Taken at the time of the tap, for the dose of that reminder', async () => {
    await drainCommands(createReminderAction('taken'));
    expect(await readDoseLogs()).toMatchObject([
      {
        date: '2027-01-05',
        scheduledTime: '08:00',
        status: 'taken',
        takenAt: parseLocalTime('2027-01-05T08:10'),
      },
    ]);
  });

  it('logs Skip as a skipped dose', async () => {
    await drainCommands(createReminderAction('skip'));
    expect(await readDoseLogs()).toMatchObject([{ status: 'skipped' }]);
  });

  it('for a deleted medication does not block a later tap', async () => {
    await drainCommands(
      createReminderAction('taken', 'dose:deleted:daily:08:00'),
      createTap('2027-01-07T19:00'),
    );
    expect((await readDay()).evening?.pain).toBe(6);
  });
});

describe('inbox files', () => {
  it('deletes a file once its command is saved', async () => {
    await drainCommands(createTap('2027-01-07T19:00'));
    expect(context.surfaces.inbox.size).toBe(0);
  });

  it('keeps the file and rejects when the transaction fails', async () => {
    context.failStatements((sql) => sql.startsWith('insert into "entries"'));
    await expect(drainCommands(createTap('2027-01-07T19:00'))).rejects.toThrow('disk is full');
    expect(context.surfaces.inbox.size).toBe(1);
  });

  it('quarantines a corrupt file with its content intact', async () => {
    context.surfaces.inbox.set('corrupt.json', '{"version":1,');
    await drainInbox(context);
    expect([...context.surfaces.quarantine]).toEqual([['corrupt.json', '{"version":1,']]);
  });

  it('changes no row for a redelivered command, so that a refresh cannot loop', async () => {
    const tap = createTap('2027-01-07T19:00');
    await drainCommands(tap);
    const commitListener = vi.fn();
    context.store.subscribe(commitListener);
    await drainCommands(tap);
    expect(commitListener).not.toHaveBeenCalled();
  });

  it('commits once when two drains overlap', async () => {
    const commitListener = vi.fn();
    context.store.subscribe(commitListener);
    context.surfaces.addCommands(createTap('2027-01-07T19:00'));
    await Promise.all([drainInbox(context), drainInbox(context)]);
    expect(commitListener).toHaveBeenCalledOnce();
  });

  it.each([
    ['keeps', '2027-04-07T21:00', true],
    ['deletes', '2027-04-07T21:01', false],
  ])('%s a drained id at %s, given 90 days of retention', async (_verb, dateTime, isExpected) => {
    const oldTap = createTap('2027-01-07T19:00');
    await drainCommands(oldTap);
    context.setTime(dateTime);
    await drainCommands(createTap(dateTime));
    const drainedIds = await context.store.read((db) => listDrainedIdsSince(db, 0));
    expect(drainedIds.includes(oldTap.id)).toBe(isExpected);
  });
});

describe('after Erase', () => {
  function recordErase(dateTime: string) {
    return context.store.write((db) => setLastEraseTime(db, parseLocalTime(dateTime)));
  }

  it('drops a tap made at the time of the Erase', async () => {
    await recordErase('2027-01-07T19:00');
    await drainCommands(createTap('2027-01-07T19:00'));
    expect((await readDay()).evening).toBeNull();
  });

  it('saves a tap made one millisecond later', async () => {
    await recordErase('2027-01-07T19:00');
    await drainCommands(createTap('2027-01-07T19:00:00.001'));
    expect((await readDay()).evening?.pain).toBe(6);
  });

  it('saves a new tap when the clock has been set back to before the Erase', async () => {
    await recordErase('2027-06-01T12:00');
    await drainCommands(createTap('2027-01-07T19:00'));
    expect((await readDay()).evening?.pain).toBe(6);
  });
});
