import { describe, expect, it } from 'vitest';
import {
  IMPORTED_AT,
  readRecords,
  readRefusalMessage,
  readSummaries,
  readValidFile,
} from '../../../test/importFiles';
import { buildDiaryRecords } from '../buildDiaryRecords';
import { getDefaultChoices } from '../trackerChoices';

function createFile(...rows: string[]) {
  const header = 'observation_date,tracker_name,tracker_category,observation_value';
  return [header, ...rows.map((row) => `2026-04-23,${row}`), ''].join('\n');
}

describe('a Visible export', () => {
  it.each([
    [0, 0],
    [1, 3],
    [2, 7],
    [3, 10],
  ])('converts a symptom of %i to an evening rating of %i', (value, fatigue) => {
    expect(readRecords(createFile(`Fatigue,General,${value}`)).diaryDays).toMatchObject([
      { evening: { fatigue } },
    ]);
  });

  it.each([
    [0, 10],
    [1, 7],
    [2, 3],
    [3, 0],
  ])('inverts sleep of %i to a quality of %i', (value, sleepQuality) => {
    expect(readSummaries(createFile(`Sleep,Sleep,${value}`))).toMatchObject([{ sleepQuality }]);
  });

  it('chooses trackers by name', () => {
    const text = createFile(
      'Joint pain,Pain,1',
      'Headache,Brain,2',
      'Brain Fog,Brain,1',
      'Fatigue,General,0',
      'Nausea,Pain,3',
    );
    expect(getDefaultChoices(readValidFile(text))).toEqual({
      pain: ['Headache', 'Joint pain'],
      fatigue: ['Fatigue'],
      fog: ['Brain Fog'],
    });
  });

  it('takes the highest of the chosen trackers', () => {
    expect(readSummaries(createFile('Headache,Brain,2', 'Joint pain,Pain,1'))).toMatchObject([{ pain: 7 }]);
  });

  it('follows other tracker choices', () => {
    const file = readValidFile(createFile('Headache,Brain,3', 'Joint pain,Pain,1', 'Memory issues,Brain,2'));
    const records = buildDiaryRecords(
      file,
      { pain: ['Joint pain'], fatigue: [], fog: ['Memory issues'] },
      IMPORTED_AT,
    );
    expect(records.diaryDays).toMatchObject([{ evening: { pain: 3, fatigue: null, fog: 7 } }]);
  });

  it('does not read a painkiller as pain', () => {
    expect(readSummaries(createFile('Painkiller,Medication,1', 'Fatigue,General,1'))).toMatchObject([
      { pain: null },
    ]);
  });

  it.each([
    ['Period,Menstrual,0', []],
    ['Period,Menstrual,1', ['period']],
    ['Physically active,Physical,1', []],
    ['Physically active,Physical,2', ['activity']],
    ['Emotionally stressful,Emotional,1', []],
    ['Emotionally stressful,Exertion,2', ['stress']],
  ])('reads "%s" as the tags %j', (row, tags) => {
    expect(readSummaries(createFile('Fatigue,General,1', row))).toMatchObject([{ tags }]);
  });

  it('imports resting heart rate but not the HRV score', () => {
    expect(readRecords(createFile('Resting HR,Measurement,63', 'HRV,Measurement,55')).signals).toMatchObject([
      { restingHr: 63, hrvMs: null },
    ]);
  });

  it('reports the trackers that it cannot import', () => {
    const text = createFile(
      'HR Variability,Measurement,55',
      'Walking without pain,Funcap_walking,5',
      'PacePoints,Pacing,14',
    );
    expect(readValidFile(text).omittedNames).toEqual([
      'HR Variability',
      'FUNCAP questionnaire',
      'PacePoints',
    ]);
  });

  it('reads a note when every line ends with a space', () => {
    const text = createFile('Fatigue,General,1', 'Note,Note,"Long day, then rest"').replaceAll('\n', ' \r\n');
    expect(readSummaries(text)).toMatchObject([{ fatigue: 3, notes: ['Long day, then rest'] }]);
  });

  it('refuses a symptom above its scale', () => {
    expect(readRefusalMessage(createFile('Fatigue,General,4'))).toBe(
      'Row 2, column “observation_value”: “4” is not a number from 0 to 3.',
    );
  });
});
