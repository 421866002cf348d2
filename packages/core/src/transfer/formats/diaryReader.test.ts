import { describe, expect, it } from 'vitest';
import {
  readImportResult,
  readRecords,
  readRefusalMessage,
  readSummaries,
  readValidFile,
} from '../../../test/importFiles';

function createFile(heading: string, cell: string) {
  return `date,fatigue,${heading}\n2026-11-02,5,"${cell}"`;
}

describe('rows', () => {
  it('puts a row with no slot in the evening, marked as imported', () => {
    expect(readRecords('date,pain\n2026-11-02,5').diaryDays).toMatchObject([
      { morning: null, evening: { pain: 5, source: 'import' } },
    ]);
  });

  it.each([
    ['Morning', '2026-11-02', 'morning'],
    ['PM', '2026-11-02', 'evening'],
    ['13:59', '2026-11-02', 'morning'],
    ['2:00 pm', '2026-11-02', 'evening'],
    ['04:00', '2026-11-02', 'morning'],
    ['03:59', '2026-11-01', 'evening'],
  ])('puts the slot "%s" in the %s %s', (slotText, date, slot) => {
    expect(readRecords(createFile('slot', slotText)).diaryDays).toMatchObject([
      { date, [slot]: { fatigue: 5 } },
    ]);
  });

  it('keeps the signals of a row with no rating without logging the day', () => {
    expect(
      readRecords('date,pain,steps,hrv ms,resting hr,pressure swing hpa\n2026-11-03,,900,31,72,11.8'),
    ).toEqual({
      diaryDays: [],
      signals: [{ date: '2026-11-03', steps: 900, hrvMs: 31, hrvMethod: null, restingHr: 72 }],
      pressureSwings: [{ date: '2026-11-03', swingHpa: 11.8 }],
    });
  });

  it('marks a day too unwell only when it has no rating', () => {
    expect(readSummaries('date,pain,too unwell\n2026-11-02,,yes\n2026-11-03,4,yes')).toMatchObject([
      { tooUnwell: true, isLogged: false },
      { tooUnwell: false, isLogged: true },
    ]);
  });

  it('keeps one sleep value for a date, preferring the morning', () => {
    const text = 'date,slot,pain,sleep quality\n2026-11-02,evening,5,7\n2026-11-02,morning,4,3';
    expect(readRecords(text).diaryDays).toMatchObject([
      { morning: { sleepQuality: 3 }, evening: { sleepQuality: null } },
    ]);
  });

  it('takes the highest of several times within a slot', () => {
    const text = 'date,time,pain\n2026-11-02,15:00,7\n2026-11-02,21:00,4';
    expect(readSummaries(text)).toMatchObject([{ pain: 7 }]);
  });

  it('refuses two rows that disagree about the same date and slot', () => {
    expect(readRefusalMessage('date,pain\n2026-11-02,7\n2026-11-02,4')).toContain(
      'Row 2 and row 3 have the same date (2026-11-02) but differ in column “pain”',
    );
  });
});

describe('columns', () => {
  it('reads a slot from a heading', () => {
    expect(readRecords('Date,Pain AM,Evening pain\n2026-11-02,3,6').diaryDays).toMatchObject([
      { morning: { pain: 3 }, evening: { pain: 6 } },
    ]);
  });

  it('converts the scale that a heading names', () => {
    expect(readSummaries(createFile('Pain (0-5)', '4'))).toMatchObject([{ pain: 8 }]);
  });

  it('reports the columns that it does not import', () => {
    expect(readValidFile('Day,Date,Pain,Energy\nMon,2026-11-02,5,2').omittedNames).toEqual(['Day', 'Energy']);
  });

  it('joins several note columns', () => {
    expect(readSummaries('date,pain,note,remarks\n2026-11-02,5,Stiff,Rain')).toMatchObject([
      { notes: ['Stiff\nRain'] },
    ]);
  });

  it('refuses two columns for one rating', () => {
    expect(readRefusalMessage(createFile('Tiredness', '4'))).toContain(
      '“fatigue” and “Tiredness” both look like',
    );
  });
});

describe('a column headed only "Sleep"', () => {
  it('holds hours when a value is fractional', () => {
    expect(readSummaries(createFile('Sleep', '6.5'))).toMatchObject([
      { sleepHours: 6.5, sleepQuality: null },
    ]);
  });

  it('holds quality when another column has the hours', () => {
    expect(readSummaries('date,sleep,hours slept\n2026-11-02,4,7')).toMatchObject([
      { sleepHours: 7, sleepQuality: 4 },
    ]);
  });

  it('is asked about when its values fit both', () => {
    expect(readImportResult(createFile('Sleep', '7'))).toMatchObject({
      kind: 'question',
      message: 'Does the column “Sleep” hold hours of sleep or sleep quality?',
    });
  });

  it.each(['sleepHours', 'sleepQuality'] as const)('follows the answer %s', (sleepField) => {
    expect(readSummaries(createFile('Sleep', '7'), { sleepField })).toMatchObject([{ [sleepField]: 7 }]);
  });
});

describe('values', () => {
  it.each(['6120', '6,120', '6.120', '6 120', '6120.0'])('reads %s as 6,120 steps', (cell) => {
    expect(readRecords(createFile('steps', cell)).signals).toMatchObject([{ steps: 6120 }]);
  });

  it.each(['Stress|Late night', 'stress, late night', 'STRESS; late  night;'])(
    'reads the tags "%s"',
    (cell) => {
      expect(readSummaries(createFile('tags', cell))).toMatchObject([{ tags: ['stress', 'late night'] }]);
    },
  );

  it('reads regions in any letter case and order', () => {
    expect(readSummaries(createFile('regions', 'Lower Back | Head/Neck'))).toMatchObject([
      { regions: ['head/neck', 'lower back'] },
    ]);
  });

  it('rounds a fractional rating and reports it', () => {
    const text = createFile('pain', '6.5');
    expect(readSummaries(text)).toMatchObject([{ pain: 7 }]);
    expect(readValidFile(text).notices).toEqual(['Ratings in “pain” are rounded to whole numbers.']);
  });

  it.each([
    { heading: 'pain', valid: '10', invalid: '10.1' },
    { heading: 'fog', valid: '0', invalid: '-1' },
    { heading: 'sleep quality', valid: '3/10', invalid: '3/5' },
    { heading: 'sleep hours', valid: '24', invalid: '24.5' },
    { heading: 'steps', valid: '0', invalid: '12.5' },
    { heading: 'resting hr', valid: '67 bpm', invalid: '0' },
    { heading: 'hrv method', valid: 'RMSSD', invalid: 'score' },
    { heading: 'regions', valid: 'chest', invalid: 'chest|elbow' },
    { heading: 'bad day', valid: 'TRUE', invalid: 'maybe' },
    { heading: 'slot', valid: '23:59', invalid: '24:00' },
    { heading: 'tags', valid: 'a'.repeat(40), invalid: 'a'.repeat(41) },
    { heading: 'note', valid: 'a'.repeat(5000), invalid: 'a'.repeat(5001) },
  ])('names the row and column of an invalid $heading', ({ heading, valid, invalid }) => {
    expect(readImportResult(createFile(heading, valid)).kind).toBe('content');
    expect(readRefusalMessage(createFile(heading, invalid))).toContain(`Row 2, column “${heading}”`);
  });
});
