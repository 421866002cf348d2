import { describe, expect, it } from 'vitest';
import { readImportResult, readRefusalMessage, readSummaries } from '../../../test/importFiles';
import { setTimeZone } from '../../../test/time';
import type { ImportAnswers } from '../importFile';

function createFile(dateTexts: string[]) {
  return ['date,pain', ...dateTexts.map((dateText) => `"${dateText}",5`)].join('\n');
}

function readDates(dateTexts: string[], answers?: ImportAnswers) {
  return readSummaries(createFile(dateTexts), answers).map(({ date }) => date);
}

describe('date spellings', () => {
  it.each([
    '2026-02-23',
    '2026/2/23',
    '2026.02.23',
    '20260223',
    '23/02/2026',
    '23.2.26',
    '2/23/2026',
    '02-23-26',
    '23rd Feb 2026',
    '23-Feb-26',
    'February 23, 2026',
    'Monday, 23rd of February 2026',
    'Mon 23/02/2026',
    '2026-02-23 00:00:00',
    '2/23/2026 9:15 PM',
    '46076',
  ])('reads %s', (dateText) => {
    expect(readDates([dateText])).toEqual(['2026-02-23']);
  });

  it('keeps the written date of a timestamp in any time zone', () => {
    setTimeZone('America/Los_Angeles');
    expect(readDates(['2026-02-23T00:00:00.000Z'])).toEqual(['2026-02-23']);
  });

  it('accepts 29 February in a leap year', () => {
    expect(readDates(['29/02/2024'])).toEqual(['2024-02-29']);
  });

  it.each(['2026-02-29', '31/04/2026', '13/13/2026', '23 Feb', '0226-02-23', 'yesterday'])(
    'refuses %s',
    (dateText) => {
      expect(readRefusalMessage(createFile([dateText]))).toContain(
        `Row 2, column “date”: “${dateText}” is not a date`,
      );
    },
  );

  it('refuses a rating that has no date', () => {
    expect(readRefusalMessage(createFile(['']))).toContain('Row 2, column “date”: the cell is empty');
  });
});

describe('day and month order', () => {
  it('is day first for the whole file when any first number exceeds 12', () => {
    expect(readDates(['01/02/2026', '13/02/2026'])).toEqual(['2026-02-01', '2026-02-13']);
  });

  it('is month first for the whole file when any second number exceeds 12', () => {
    expect(readDates(['01/02/2026', '01/13/2026'])).toEqual(['2026-01-02', '2026-01-13']);
  });

  it('is asked when no number exceeds 12', () => {
    expect(readImportResult(createFile(['01/02/2026', '12/02/2026']))).toMatchObject({
      kind: 'question',
      message: expect.stringContaining('“01/02/2026” in row 2'),
      options: [
        { label: expect.stringContaining('February'), answer: { dateOrder: 'dayFirst' } },
        { label: expect.stringContaining('January'), answer: { dateOrder: 'monthFirst' } },
      ],
    });
  });

  it.each([
    ['dayFirst', '2026-02-01'],
    ['monthFirst', '2026-01-02'],
  ] as const)('follows the answer %s', (dateOrder, expectedDate) => {
    expect(readDates(['01/02/2026'], { dateOrder })).toEqual([expectedDate]);
  });

  it('is not asked when both orders give the same dates', () => {
    expect(readDates(['03/03/2026', '4 Mar 2026'])).toEqual(['2026-03-03', '2026-03-04']);
  });

  it('refuses a file that uses both orders', () => {
    expect(readRefusalMessage(createFile(['13/02/2026', '02/14/2026']))).toMatch(
      /Row 2 puts the day first.*row 3/,
    );
  });

  it('refuses two-digit years that appear to come first', () => {
    expect(readRefusalMessage(createFile(['26-11-02', '26-11-03']))).toContain('which number is the year');
  });
});
