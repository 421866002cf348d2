import { describe, expect, it } from 'vitest';
import { readRecords, readRefusalMessage, readSummaries, readValidFile } from '../../../test/importFiles';
import { listTrackers } from '../trackerChoices';

function createFile(...rows: string[]) {
  const header = 'date,weekday,time of day,category,rating/amount,detail,notes';
  return [header, ...rows.map((row) => `3rd Feb 2026,Tuesday,${row}`)].join('\n');
}

describe('a Bearable export', () => {
  it.each([
    [0, 0],
    [1, 3],
    [2, 5],
    [3, 8],
    [4, 10],
  ])('converts a symptom of %i to %i', (value, pain) => {
    expect(readSummaries(createFile(`am,Symptom,${value},Back pain (Any),`))).toMatchObject([{ pain }]);
  });

  it('leaves an absent symptom unknown', () => {
    expect(readSummaries(createFile('am,Symptom,2,Back pain (Moderate),'))).toMatchObject([
      { fatigue: null, fog: null },
    ]);
  });

  it('strips only the last bracket from a symptom', () => {
    expect(listTrackers(readValidFile(createFile('am,Symptom,2,Leg (left) pain (Moderate),')))).toEqual([
      'Leg (left) pain',
    ]);
  });

  it.each([
    ['pre', 'morning'],
    ['am', 'morning'],
    ['09:30', 'morning'],
    ['mid', 'evening'],
    ['pm', 'evening'],
    ['all day', 'evening'],
    ['15:30', 'evening'],
    ['', 'evening'],
  ])('puts the time of day "%s" in the %s', (timeOfDay, slot) => {
    expect(readRecords(createFile(`${timeOfDay},Symptom,2,Fatigue (Moderate),`)).diaryDays).toMatchObject([
      { [slot]: { fatigue: 5 } },
    ]);
  });

  it('takes the highest rating within a slot', () => {
    const text = createFile('mid,Symptom,3,Fatigue (Severe),', 'pm,Symptom,1,Fatigue (Mild),');
    expect(readSummaries(text)).toMatchObject([{ fatigue: 8 }]);
  });

  it.each([
    [1, 0],
    [3, 5],
    [5, 10],
  ])('converts a sleep quality of %i to %i', (value, sleepQuality) => {
    expect(readSummaries(createFile(`,Sleep quality,${value},,`))).toMatchObject([{ sleepQuality }]);
  });

  it('reads sleep as hours and minutes', () => {
    expect(readSummaries(createFile(',Sleep,7:45,,'))).toMatchObject([{ sleepHours: 7.75 }]);
  });

  it('ignores an empty sleep row', () => {
    expect(readSummaries(createFile(',Sleep,,,'))).toEqual([]);
  });

  it.each(['Factors', 'Lifestyle', 'Active', 'Work', 'Social'])(
    'reads %s as tags, without the absent ones',
    (category) => {
      const text = createFile(`all day,${category},,Walk | Caffeine - None | Alcohol - A lot,`);
      expect(readSummaries(text)).toMatchObject([{ tags: ['walk', 'alcohol - a lot'] }]);
    },
  );

  it('keeps synced steps without logging the day', () => {
    expect(readRecords(createFile('00:00,Health measurements,5400,Step count (steps),'))).toMatchObject({
      diaryDays: [],
      signals: [{ date: '2026-02-03', steps: 5400 }],
    });
  });

  it('reports the categories and measurements that it cannot import', () => {
    const text = createFile('09:00,Mood,6,,', ',Health measurements,70,Weight (kg),');
    expect(readValidFile(text).omittedNames).toEqual(['Mood', 'Weight']);
  });

  it('keeps the note of a row that is otherwise omitted', () => {
    expect(readSummaries(createFile('09:00,Mood,6,,Slow start'))).toMatchObject([{ notes: ['Slow start'] }]);
  });

  it('reads the newer layout with an ISO date', () => {
    const text = [
      'date,date formatted,weekday,time of day,category,rating/amount,detail,notes',
      '"3rd Feb 2026","2026-02-03","Tuesday","am","Symptom","1","Brain fog (Mild)",""',
    ].join('\n');
    expect(readSummaries(text)).toMatchObject([{ date: '2026-02-03', fog: 3 }]);
  });

  it('refuses a symptom above its scale', () => {
    expect(readRefusalMessage(createFile('am,Symptom,5,Fatigue (Severe),'))).toContain(
      'Row 2, column “rating/amount”',
    );
  });
});
