import { getRangeEndingOn, listDays } from '@quiltday/core/calendar/day';
import { readValidFile } from '@quiltday/core/test/importFiles';
import { getDefaultChoices } from '@quiltday/core/transfer/trackerChoices';
import { readDiaryTables } from '@quiltday/storage/backup/diaryTables';
import { getDiaryDay } from '@quiltday/storage/queries/diary';
import { listCustomTags } from '@quiltday/storage/queries/entryDetail';
import { describe, expect, it, vi } from 'vitest';
import { createTestContext } from '../../../test/testContext';
import type { ActionContext } from '../actionContext';
import { saveDiaryCommands } from '../diary/diaryWrites';
import { importDiary, previewImport } from './importDiary';

const SPREADSHEET = [
  'Date,Pain,Tiredness,Tags,Steps,Pressure swing,Mood',
  '2027-01-05,7,6,stress|Coffee,4000,3.5,ok',
  '2027-01-06,4,,,,,low',
].join('\n');

function importText(context: ActionContext, text: string, onProgress?: (fraction: number) => void) {
  const file = readValidFile(text);
  return importDiary(context, file, getDefaultChoices(file), onProgress);
}

function previewText(context: ActionContext, text: string) {
  const file = readValidFile(text);
  return previewImport(context, file, getDefaultChoices(file));
}

describe('importDiary', () => {
  it('stores entries, body signals and pressure', async () => {
    const context = await createTestContext();
    const { message } = await importText(context, SPREADSHEET);

    expect(message).toBe('Added 2 logged days, body signals for 1 day and pressure for 1 day.');
    expect(await context.store.read(readDiaryTables)).toMatchObject({
      entries: [
        { date: '2027-01-05', pain: 7, fatigue: 6, source: 'import' },
        { date: '2027-01-06', pain: 4, fatigue: null, source: 'import' },
      ],
      bodySignals: [{ date: '2027-01-05', steps: 4000 }],
      pressureDays: [{ date: '2027-01-05', swingHpa: 3.5 }],
    });
  });

  it('keeps a value logged in the app and fills the rest of its entry', async () => {
    const context = await createTestContext();
    await saveDiaryCommands(context, '2027-01-05', [
      { kind: 'pain', value: 2, slot: 'evening', at: context.clock.getTime(), source: 'app' },
    ]);
    await importText(context, SPREADSHEET);

    const { evening } = await context.store.read((db) => getDiaryDay(db, '2027-01-05'));
    expect(evening).toMatchObject({ pain: 2, fatigue: 6, source: 'app' });
  });

  it('writes no row when the same file is imported again', async () => {
    const context = await createTestContext();
    await importText(context, SPREADSHEET);
    const onChange = vi.fn();
    context.store.subscribe(onChange);

    context.setTime('2027-01-08T09:00');
    await importText(context, SPREADSHEET);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('adds imported tags that are not built in to the custom tags', async () => {
    const context = await createTestContext();
    await importText(context, SPREADSHEET);
    expect(await context.store.read(listCustomTags)).toEqual(['coffee']);
  });

  it('imports today but not tomorrow', async () => {
    const context = await createTestContext('2027-01-05T20:00');
    await importText(context, SPREADSHEET);
    expect((await context.store.read(readDiaryTables)).entries).toMatchObject([{ date: '2027-01-05' }]);
  });

  it('stores nothing when its last statement fails', async () => {
    const context = await createTestContext();
    const tablesBefore = await context.store.read(readDiaryTables);
    context.failStatements((sql) => sql.startsWith('insert into "custom_tags"'));

    await expect(importText(context, SPREADSHEET)).rejects.toThrow('disk is full');
    expect(await context.store.read(readDiaryTables)).toEqual(tablesBefore);
  });

  it('reports progress after each batch', async () => {
    const rows = listDays(getRangeEndingOn('2027-01-06', 1000)).map((date) => `${date},5`);
    const fractions: number[] = [];
    await importText(await createTestContext(), ['date,pain', ...rows].join('\n'), (fraction) =>
      fractions.push(fraction),
    );
    expect(fractions).toEqual([0.5, 1]);
  });
});

describe('previewImport', () => {
  it('shows dates, counts, mappings and omissions', async () => {
    expect(await previewText(await createTestContext(), SPREADSHEET)).toMatchObject({
      formatLabel: 'Spreadsheet',
      contentsText: expect.stringMatching(/^2 logged days, from .*5.* to .*6.*2027\.$/),
      hasChanges: true,
      fieldCounts: expect.arrayContaining([
        { label: 'Pain', dayCount: 2 },
        { label: 'Fatigue', dayCount: 1 },
      ]),
      mappings: expect.arrayContaining([{ source: 'Tiredness', target: 'Fatigue' }]),
      omittedNames: ['Mood'],
    });
  });

  it('writes nothing', async () => {
    const context = await createTestContext();
    await previewText(context, SPREADSHEET);
    expect((await context.store.read(readDiaryTables)).entries).toEqual([]);
  });

  it('has no changes for a file that is already imported', async () => {
    const context = await createTestContext();
    await importText(context, SPREADSHEET);
    expect(await previewText(context, SPREADSHEET)).toMatchObject({
      hasChanges: false,
      changesText: 'There is nothing new to add to your diary.',
    });
  });

  it('lists an unchosen tracker as omitted', async () => {
    const text = [
      'observation_date,tracker_name,tracker_category,observation_value',
      '2027-01-05,Nausea,Gastrointestinal,1',
      '2027-01-05,Fatigue,General,2',
    ].join('\n');
    expect(await previewText(await createTestContext(), text)).toMatchObject({
      trackers: ['Fatigue', 'Nausea'],
      omittedNames: ['Nausea'],
    });
  });

  it('says when future dates are omitted', async () => {
    const { notices } = await previewText(await createTestContext('2027-01-05T20:00'), SPREADSHEET);
    expect(notices).toEqual(['Dates after today are left out.']);
  });
});
