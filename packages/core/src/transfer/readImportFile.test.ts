import { describe, expect, it } from 'vitest';
import { readRecords, readRefusalMessage, readSummaries, readValidFile } from '../../test/importFiles';

const HEADER = 'date,pain,fog,sleep hours,note';
const FIRST_ROW = '2026-11-02,5,3,6.5,"Stiff, then better"';
const SECOND_ROW = '2026-11-23,0,,8,';
const CLEAN_FILE = [HEADER, FIRST_ROW, SECOND_ROW].join('\n');

describe('a spreadsheet as people save it', () => {
  it('reads the clean file', () => {
    expect(readSummaries(CLEAN_FILE)).toMatchObject([
      { date: '2026-11-02', pain: 5, fatigue: null, fog: 3, sleepHours: 6.5, notes: ['Stiff, then better'] },
      { date: '2026-11-23', pain: 0, fatigue: null, fog: null, sleepHours: 8, notes: [] },
    ]);
  });

  it.each(
    Object.entries({
      'semicolons and decimal commas':
        'date;pain;fog;sleep hours;note\n2026-11-02;5,0;3;6,5;Stiff, then better\n2026-11-23;0;;8;',
      tabs: 'date\tpain\tfog\tsleep hours\tnote\n2026-11-02\t5\t3\t6.5\tStiff, then better\n2026-11-23\t0\t\t8\t',
      'reordered columns':
        'note,sleep hours,fog,pain,date\n"Stiff, then better",6.5,3,5,2026-11-02\n,8,,0,2026-11-23',
      'upper-case headings': CLEAN_FILE.replace(HEADER, HEADER.toUpperCase()),
      synonyms: CLEAN_FILE.replace(HEADER, 'Day,Pain (0-10),Brain fog,Hours of sleep,Comments'),
      'explained headings': CLEAN_FILE.replace(
        HEADER,
        'Date,Pain level (10 = worst),fibro_fog,Sleep (hrs),Notes',
      ),
      'a byte order mark': `\uFEFF${CLEAN_FILE}`,
      'CRLF line endings': CLEAN_FILE.replaceAll('\n', '\r\n'),
      'CR line endings': CLEAN_FILE.replaceAll('\n', '\r'),
      'mixed line endings': `${HEADER}\r\n${FIRST_ROW}\n${SECOND_ROW}\r\n`,
      'empty rows': ['', HEADER, ',,,,', FIRST_ROW, '', SECOND_ROW, ',,,,', ''].join('\n'),
      'a title above the header': `My pain diary; November,,,,\nKept since 2026\n\n${CLEAN_FILE}`,
      'a repeated header': [HEADER, FIRST_ROW, HEADER, SECOND_ROW].join('\n'),
      'a subheading and a row of averages': [
        HEADER,
        'November,,,,',
        FIRST_ROW,
        SECOND_ROW,
        'Average,2.5,3,7.25,',
      ].join('\n'),
      'the newest row first': [HEADER, SECOND_ROW, FIRST_ROW].join('\n'),
      'a duplicated row': `${CLEAN_FILE}\n${FIRST_ROW}`,
      'padded cells': CLEAN_FILE.replace(FIRST_ROW, ' 2026-11-02 , 5 , 3 , 6.5 ," Stiff, then better "'),
      'trailing empty columns': CLEAN_FILE.replaceAll('\n', ',,\n'),
      'a placeholder for a missing value': CLEAN_FILE.replace('0,,8', '0,n/a,8'),
      'units in cells': CLEAN_FILE.replace('5,3,6.5', '5/10,3,6h 30m'),
      'dates filled in ahead': `${CLEAN_FILE}\n2026-11-24,,,,`,
    }),
  )('gives the same records with %s', (_variantName, text) => {
    expect(readRecords(text)).toEqual(readRecords(CLEAN_FILE));
  });

  it('reports the rows that it skips', () => {
    expect(readValidFile(`${CLEAN_FILE}\n\nTotal,5,3,14.5,`).skippedRowNumbers).toEqual([5]);
  });

  it('takes the last date from any dated row', () => {
    expect(readValidFile('date,pain\n2026-11-09,\n2026-11-02,4').lastDate).toBe('2026-11-09');
  });
});

describe('a file that cannot be imported', () => {
  it.each([
    ['is empty', ' \n', 'This file is empty.'],
    ['has only a header', HEADER, 'no days below them'],
    ['has no date column', 'pain,fog\n5,3', 'no date column'],
    ['has no rating column', 'date,steps\n2026-11-02,900', 'no column of ratings'],
    ['has no known heading', 'payee,amount\nGrocer,12', 'No column headings such as “date” and “pain”'],
    ['is a backup', '{"format":"quiltday-backup"}', 'choose Restore'],
    [
      'is a Visible export without values',
      'observation_date,tracker_name\n2026-11-02,Sleep',
      'observation_value',
    ],
    [
      'ends inside a quoted cell',
      `${HEADER}\n2026-11-02,5,3,6.5,"Stiff`,
      'Row 2 has an unmatched quotation mark',
    ],
    ['has an unquoted comma', `${HEADER}\n2026-11-02,5,3,6,5,Stiff`, 'Row 2 has more values'],
    ['changes delimiter', `${CLEAN_FILE}\n2026-11-24;5;3;7;Fine`, 'Row 4, column “date”'],
  ])('is refused with the cause when it %s', (_cause, text, expectedMessage) => {
    expect(readRefusalMessage(text)).toContain(expectedMessage);
  });

  it('numbers rows as a spreadsheet does', () => {
    const text = 'My diary\n\nDate,Pain (0-10),Note\n2026-11-02,5,"Two\nlines"\n\n2026-11-03,11,';
    expect(readRefusalMessage(text)).toBe('Row 6, column “Pain (0-10)”: “11” is not a number from 0 to 10.');
  });
});

describe('limits', () => {
  const createWideFile = (columnCount: number) =>
    `date,pain${',other'.repeat(columnCount - 2)}\n2026-11-02,5`;

  it('accepts 200 columns', () => {
    expect(readSummaries(createWideFile(200))).toHaveLength(1);
  });

  it('refuses 201 columns', () => {
    expect(readRefusalMessage(createWideFile(201))).toContain('more than 200 columns');
  });

  it('refuses notes that exceed 5,000 characters once joined', () => {
    const text = `date,pain,note,remarks\n2026-11-02,5,${'a'.repeat(2500)},${'b'.repeat(2500)}`;
    expect(readRefusalMessage(text)).toContain('The notes for 2026-11-02 (evening) add up to more than');
  });

  it('refuses 500,001 rows', () => {
    expect(readRefusalMessage(`date,pain\n${'1,1\n'.repeat(500_001)}`)).toContain('more than 500,000 rows');
  });
});
