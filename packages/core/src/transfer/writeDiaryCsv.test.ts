import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { IMPORTED_AT, readRecords } from '../../test/importFiles';
import { createEmptyEntry, type Entry } from '../diary/entry';
import { writeDiaryCsv } from './writeDiaryCsv';

const HEADER =
  'date,slot,pain,fatigue,fog,sleep quality,sleep hours,regions,tags,note,bad day,filled,too unwell,steps,hrv ms,hrv method,resting hr,pressure swing hpa';

function createRecords(values: Partial<Entry>) {
  const date = '2026-11-02';
  const evening = { ...createEmptyEntry({ date, slot: 'evening' }, 'import', IMPORTED_AT), ...values };
  return { diaryDays: [{ date, morning: null, evening, tooUnwell: false }], signals: [], pressureSwings: [] };
}

function readExportedRow(values: Partial<Entry>) {
  return Papa.parse<Record<string, string>>(writeDiaryCsv(createRecords(values)), {
    header: true,
    delimiter: ',',
  }).data[0];
}

describe('writeDiaryCsv', () => {
  it('writes back every column that the reader reads', () => {
    const text = [
      `\uFEFF${HEADER}`,
      '2026-10-05,morning,3,8,8,2,5.25,chest|left hip,activity|long drive,Woke early,yes,fatigue|fog,,4310,41.5,rmssd,70,2.6',
      '2026-10-05,evening,0,1,2,,,,,,,,,,,,,',
      '2026-10-06,,,,,,,,,,,,yes,0,29,,,',
      '2026-10-08,,,,,,,,,,,,,,,,,9.1',
      '',
    ].join('\r\n');
    expect(writeDiaryCsv(readRecords(text))).toBe(text);
  });

  it('omits an entry whose values were all cleared', () => {
    expect(writeDiaryCsv(createRecords({ editedAt: { pain: IMPORTED_AT } }))).toBe(`\uFEFF${HEADER}\r\n`);
  });

  it.each(['=1+1', '+1', '-1', '@home', '\tindented', '\rreturn', '=A1\nsecond line'])(
    'prefixes the note %j with an apostrophe',
    (note) => {
      expect(readExportedRow({ note })?.note).toBe(`'${note}`);
    },
  );

  it('prefixes a tag that looks like a formula', () => {
    expect(readExportedRow({ tags: ['=a1', 'stress'] })?.tags).toBe("'=a1|stress");
  });
});

describe('the CSV round trip', () => {
  it.each([
    'a, b; c',
    'said "ouch"',
    'one\ntwo\r\nthree',
    'tired 😴',
    '=SUM(A1)',
    "'=quoted",
    "'tis",
    ' padded ',
    'n/a',
  ])('keeps the note %j', (note) => {
    const records = createRecords({ pain: 5, note });
    expect(readRecords(writeDiaryCsv(records))).toEqual(records);
  });

  it('keeps any note', () => {
    const unit = fc.constantFrom(...'a,;|"\'=+-@ \t\r\n', '😴');
    const noteArbitrary = fc.string({ unit }).filter((note) => note.trim() !== '');
    fc.assert(
      fc.property(noteArbitrary, (note) => {
        const records = createRecords({ pain: 5, note });
        expect(readRecords(writeDiaryCsv(records))).toEqual(records);
      }),
      { numRuns: 500 },
    );
  });

  it.each(['wine, red', '-ve mood', 'n/a'])('keeps the tag %j', (tag) => {
    const records = createRecords({ pain: 5, tags: [tag] });
    expect(readRecords(writeDiaryCsv(records))).toEqual(records);
  });
});
