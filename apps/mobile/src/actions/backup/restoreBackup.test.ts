import { readDiaryTables } from '@quiltday/storage/backup/diaryTables';
import { getLastEraseTime, setLastEraseTime } from '@quiltday/storage/queries/erase';
import { briefUsage } from '@quiltday/storage/schema/briefs';
import { createVersion1Json } from '@quiltday/storage/test/backupFixtures';
import { assert, describe, expect, it, vi } from 'vitest';
import { createTestContext } from '../../../test/testContext';
import { createTestFiles } from '../../../test/testFiles';
import { createTestNotifier } from '../../../test/testNotifier';
import { saveDiaryCommands } from '../diary/diaryWrites';
import { refreshReminders } from '../reminders/refreshReminders';
import type { FileContext } from '../transfer/pickTextFile';
import { canUndoRestore, previewRestore, previewUndoRestore, restoreBackup } from './restoreBackup';

const BACKUP_TEXT = JSON.stringify(createVersion1Json());

/** A diary with one logged day that the backup does not hold. */
async function createUsedContext() {
  const context = { ...(await createTestContext('2027-01-07T20:00')), files: createTestFiles() };
  await saveDiaryCommands(context, '2027-01-07', [
    { kind: 'pain', value: 2, slot: 'evening', at: context.clock.getTime(), source: 'app' },
  ]);
  return context;
}

async function readState({ store, settings }: FileContext) {
  return { tables: await store.read(readDiaryTables), settings: settings.get() };
}

async function restoreText(context: FileContext, text: string, onProgress?: (fraction: number) => void) {
  const preview = await previewRestore(context, text);
  assert(preview.kind === 'preview');
  return restoreBackup(context, preview.backup, onProgress);
}

async function undoLatestRestore(context: FileContext) {
  const preview = await previewUndoRestore(context);
  assert(preview.kind === 'preview');
  return restoreBackup(context, preview.backup);
}

describe('previewRestore', () => {
  it('shows what the file holds and what it replaces', async () => {
    expect(await previewRestore(await createUsedContext(), BACKUP_TEXT)).toMatchObject({
      summary: {
        contentsText: expect.stringContaining('It holds 2 logged days, from'),
        replacementText: expect.stringContaining('including 1 logged day that it does not hold'),
        counts: expect.arrayContaining([
          { label: 'Logged days', backupCount: 2, currentCount: 1 },
          { label: 'Medications', backupCount: 3, currentCount: 0 },
        ]),
      },
    });
  });

  it('says that an empty diary loses nothing', async () => {
    expect(await previewRestore(await createTestContext(), BACKUP_TEXT)).toMatchObject({
      summary: { replacementText: expect.stringContaining('The diary on this phone is empty') },
    });
  });

  it.each([
    ['truncated', BACKUP_TEXT.slice(0, -10)],
    ['foreign', '{"entries":[]}'],
    ['newer', BACKUP_TEXT.replace('"version":1', '"version":2')],
    ['invalid in its third medication', BACKUP_TEXT.replace('"Paracetamol"', 'null')],
  ])('changes nothing for a file that is %s', async (_cause, text) => {
    const context = await createUsedContext();
    const stateBefore = await readState(context);
    expect((await previewRestore(context, text)).kind).toBe('refused');
    expect(await readState(context)).toEqual(stateBefore);
  });
});

describe('restoreBackup', () => {
  it('replaces every diary table and the preferences', async () => {
    const context = await createUsedContext();
    const { tables, preferences } = createVersion1Json();
    expect(await restoreText(context, BACKUP_TEXT)).toEqual({ kind: 'restored' });
    expect(await readState(context)).toMatchObject({ tables, settings: preferences });
  });

  it('never grants a subscription or consent from the file', async () => {
    const context = await createUsedContext();
    const json = createVersion1Json();
    Object.assign(json.preferences, { subscription: { proExpires: Date.UTC(2099, 0) }, analyticsOn: true });
    await restoreText(context, JSON.stringify(json));
    expect(context.settings.get()).toMatchObject({ subscription: null, analyticsOn: false });
  });

  it('keeps the subscription, the lock and the analytics choice of this device', async () => {
    const context = await createUsedContext();
    const deviceSettings = {
      subscription: { proExpires: Date.UTC(2028, 0) },
      appLockOn: true,
      analyticsOn: true,
    };
    await context.settings.update(deviceSettings);
    await restoreText(context, BACKUP_TEXT);
    expect(context.settings.get()).toMatchObject(deviceSettings);
  });

  it('keeps the device tables', async () => {
    const context = await createUsedContext();
    await context.store.write(async (db) => {
      await db.insert(briefUsage).values({ month: '2027-01', used: 1 });
      await setLastEraseTime(db, 1000);
    });
    await restoreText(context, BACKUP_TEXT);
    expect(await context.store.read((db) => db.select().from(briefUsage))).toEqual([
      { month: '2027-01', used: 1 },
    ]);
    expect(await context.store.read(getLastEraseTime)).toBe(1000);
  });

  it('changes nothing when the last insert fails', async () => {
    const context = await createUsedContext();
    const stateBefore = await readState(context);
    context.failStatements((sql) => sql.startsWith('insert into "briefs"'));

    await expect(restoreText(context, BACKUP_TEXT)).rejects.toThrow('disk is full');
    expect(await readState(context)).toEqual(stateBefore);
    expect(await canUndoRestore(context)).toBe(false);
  });

  it('applies no settings when the commit fails', async () => {
    const context = await createUsedContext();
    const stateBefore = await readState(context);
    context.failStatements((sql) => sql === 'COMMIT');

    await expect(restoreText(context, BACKUP_TEXT)).rejects.toThrow('disk is full');
    expect(await readState(context)).toEqual(stateBefore);
  });

  it('changes nothing when the undo file cannot be written', async () => {
    const context = await createUsedContext();
    const stateBefore = await readState(context);
    context.files.writeCachedText = () => Promise.reject(new Error('No space left on device'));

    await expect(restoreText(context, BACKUP_TEXT)).rejects.toThrow('No space left');
    expect(await readState(context)).toEqual(stateBefore);
  });

  it('reports settings that could not be saved after the commit', async () => {
    const context = await createUsedContext();
    context.settings.update = () => Promise.reject(new Error('No space left on device'));
    expect(await restoreText(context, BACKUP_TEXT)).toEqual({ kind: 'restoredWithoutSettings' });
  });

  it('triggers a refresh that schedules the restored reminders', async () => {
    const context = await createUsedContext();
    const notifier = createTestNotifier(context.clock);
    const refreshes: Promise<void>[] = [];
    context.store.subscribe(() => refreshes.push(refreshReminders({ ...context, notifier })));

    await restoreText(context, BACKUP_TEXT);
    await Promise.all(refreshes);
    expect(JSON.stringify(notifier.getPending())).toContain('Amitriptyline');
  });

  it('reports progress up to 1', async () => {
    const onProgress = vi.fn();
    await restoreText(await createUsedContext(), BACKUP_TEXT, onProgress);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});

describe('undoing a restore', () => {
  it('returns the earlier diary and settings', async () => {
    const context = await createUsedContext();
    const stateBefore = await readState(context);
    await restoreText(context, BACKUP_TEXT);
    await undoLatestRestore(context);
    expect(await readState(context)).toEqual(stateBefore);
  });

  it('needs only the cached file, so it survives a restart', async () => {
    const context = await createUsedContext();
    const stateBefore = await readState(context);
    await restoreText(context, BACKUP_TEXT);

    const restartedContext = { ...(await createTestContext()), files: context.files };
    await undoLatestRestore(restartedContext);
    expect(await readState(restartedContext)).toEqual(stateBefore);
  });

  it('can itself be undone', async () => {
    const context = await createUsedContext();
    await restoreText(context, BACKUP_TEXT);
    const restoredState = await readState(context);
    await undoLatestRestore(context);
    await undoLatestRestore(context);
    expect(await readState(context)).toEqual(restoredState);
  });

  it('is still offered after a failed attempt', async () => {
    const context = await createUsedContext();
    await restoreText(context, BACKUP_TEXT);
    context.failStatements((sql) => sql.startsWith('insert'));
    await expect(undoLatestRestore(context)).rejects.toThrow('disk is full');
    expect(await canUndoRestore(context)).toBe(true);
  });

  it('is refused once the cache has been cleared', async () => {
    const context = await createUsedContext();
    await restoreText(context, BACKUP_TEXT);
    await context.files.clearCache();
    expect(await previewUndoRestore(context)).toMatchObject({ kind: 'refused' });
  });
});
