import { describe, expect, it } from 'vitest';
import { readRecords } from '../../test/importFiles';
import { planImport } from './importPlan';

function planChanges(headings: string, storedCells: string, importedCells: string) {
  const readRow = (cells: string) => readRecords(`date,${headings}\n2026-11-02,${cells}`);
  return planImport(readRow(storedCells), readRow(importedCells)).changes;
}

describe('planImport', () => {
  it('keeps a stored rating of 0 and fills the empty one beside it', () => {
    expect(planChanges('pain,fatigue', '0,', '7,6').diaryDays).toMatchObject([
      { evening: { pain: 0, fatigue: 6 } },
    ]);
  });

  it('keeps stored regions, tags and notes whole', () => {
    expect(
      planChanges('pain,regions,tags,note', '3,chest,stress,Mine', '7,abdomen,activity,Theirs').diaryDays,
    ).toEqual([]);
  });

  it('keeps a sleep value that is stored on the other slot', () => {
    expect(planChanges('slot,sleep quality,sleep hours', 'evening,3,6', 'morning,9,8').diaryDays).toEqual([]);
  });

  it('replaces a value that Bad day filled in with a real rating', () => {
    expect(planChanges('pain,fog,bad day,filled', '8,8,yes,pain|fog', '4,,,').diaryDays).toMatchObject([
      { evening: { pain: 4, fog: 8, badDay: true, filled: ['fog'] } },
    ]);
  });

  it('never marks a stored rating as filled', () => {
    expect(planChanges('pain,fog,bad day,filled', '4,,,', '8,8,yes,pain|fog').diaryDays).toMatchObject([
      { evening: { pain: 4, fog: 8, filled: ['fog'] } },
    ]);
  });

  it('replaces a SkipDay with an imported rating', () => {
    expect(planChanges('pain,too unwell', ',yes', '6,').diaryDays).toMatchObject([
      { tooUnwell: false, evening: { pain: 6 } },
    ]);
  });

  it('does not mark a logged day too unwell', () => {
    expect(planChanges('pain,too unwell', '6,', ',yes').diaryDays).toEqual([]);
  });

  it('fills only the missing body signals and keeps HRV with its method', () => {
    expect(planChanges('pain,steps,hrv ms,hrv method', ',,40,', ',900,25,sdnn').signals).toMatchObject([
      { steps: 900, hrvMs: 40, hrvMethod: null },
    ]);
  });

  it('keeps a stored pressure swing', () => {
    expect(planChanges('pain,pressure swing hpa', ',4.2', ',9').pressureSwings).toEqual([]);
  });
});
