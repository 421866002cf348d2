import { readRecords } from '@quiltday/core/test/importFiles';
import { saveDiaryRecords } from '@quiltday/storage/queries/diaryRecords';
import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../../test/testContext';
import { createTestFiles } from '../../../test/testFiles';
import { exportDiaryCsv } from './exportDiary';

async function exportStoredRecords(storedCsv: string) {
  const context = { ...(await createTestContext('2027-01-07T20:00')), files: createTestFiles() };
  await context.store.write((db) => saveDiaryRecords(db, readRecords(storedCsv), context.createId));
  await exportDiaryCsv(context);
  return readRecords(context.files.sharedFiles[0]?.text ?? '');
}

describe('exportDiaryCsv', () => {
  it('exports the whole history on the free tier', async () => {
    const storedCsv = 'date,pain,note,steps\n2019-03-01,4,"=1, 😴",900\n2027-01-07,6,,';
    expect(await exportStoredRecords(storedCsv)).toEqual(readRecords(storedCsv));
  });

  it('omits the pressure forecast', async () => {
    const records = await exportStoredRecords('date,pain,pressure swing\n2027-01-07,,3\n2027-01-08,,9');
    expect(records.pressureSwings).toEqual([{ date: '2027-01-07', swingHpa: 3 }]);
  });
});
