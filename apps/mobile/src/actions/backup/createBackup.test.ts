import { readDiaryTables, replaceDiaryTables } from '@quiltday/storage/backup/diaryTables';
import { deleteDiaryRows } from '@quiltday/storage/queries/erase';
import { diaryTablesArbitrary } from '@quiltday/storage/test/diaryTablesArbitrary';
import fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';
import { createTestContext } from '../../../test/testContext';
import { createTestFiles } from '../../../test/testFiles';
import { shareBackup } from './createBackup';
import { previewRestore, restoreBackup } from './restoreBackup';

async function createFileContext() {
  return { ...(await createTestContext('2027-01-07T20:00')), files: createTestFiles() };
}

describe('shareBackup', () => {
  it('gives the same records in every diary table after back up, erase and restore', async () => {
    const context = await createFileContext();
    await fc.assert(
      fc.asyncProperty(diaryTablesArbitrary, async (tables) => {
        await context.store.write((db) => replaceDiaryTables(db, tables));
        await shareBackup(context);
        await context.store.write(deleteDiaryRows);
        expect(Object.values(await context.store.read(readDiaryTables)).flat()).toEqual([]);

        const preview = await previewRestore(context, context.files.sharedFiles.pop()?.text ?? '');
        assert(preview.kind === 'preview', JSON.stringify(preview));
        await restoreBackup(context, preview.backup);
        expect(await context.store.read(readDiaryTables)).toEqual(tables);
      }),
      { numRuns: 30 },
    );
  });

  it('names the file after the date', async () => {
    const context = await createFileContext();
    await shareBackup(context);
    expect(context.files.sharedFiles).toMatchObject([
      { baseName: 'quiltday-backup-2027-01-07', type: 'json' },
    ]);
  });

  it('includes preferences but no device state', async () => {
    const context = await createFileContext();
    await context.settings.update({ theme: 'dark', appLockOn: true, subscription: { proExpires: 1 } });
    await shareBackup(context);

    const text = context.files.sharedFiles[0]?.text;
    expect(text).toContain('"theme":"dark"');
    expect(text).not.toMatch(/subscription|appLockOn|analyticsOn|briefUsage|erasures/);
  });

  it('refuses to create a file that Restore would reject as too large', async () => {
    const context = await createFileContext();
    // Three bytes a character: 51 MB in total, but far fewer than 50 million characters.
    await context.settings.update({ reportName: '字'.repeat(17_000_000) });
    expect(await shareBackup(context)).toEqual({
      kind: 'refused',
      message: expect.stringContaining('50 MB'),
    });
    expect(context.files.sharedFiles).toHaveLength(0);
  });
});
