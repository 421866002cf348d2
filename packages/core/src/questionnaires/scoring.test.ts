import { describe, expect, it } from 'vitest';
import { INSTRUMENTS } from './instruments';
import { findResumeIndex, getBand, scoreAnswers } from './scoring';

const AREAS_IN_FOUR_REGIONS = [
  'neck',
  'leftHip',
  'rightHip',
  'leftShoulder',
  'upperBack',
  'lowerBack',
  'leftUpperLeg',
  'rightUpperLeg',
];

function createAnswers(type, values) {
  return Object.fromEntries(INSTRUMENTS[type].items.map((item, index) => [item.key, values[index]]));
}

function createCriteriaAnswers(wpi, sss, overrides = {}) {
  const severities = [sss, sss - 3, sss - 6].map((points) => Math.max(0, Math.min(3, points)));
  return {
    ...createAnswers('WPI_SSS', [
      AREAS_IN_FOUR_REGIONS.slice(0, wpi),
      ...severities,
      false,
      false,
      false,
      true,
    ]),
    ...overrides,
  };
}

describe('2016 criteria', () => {
  it.each([
    [7, 5, true],
    [7, 4, false],
    [6, 5, false],
    [6, 8, false],
    [6, 9, true],
    [4, 9, true],
    [4, 8, false],
    [3, 9, false],
  ])('WPI %s with SSS %s meets the score condition: %s', (wpi, sss, expected) => {
    const { conditions, meetsCriteria } = scoreAnswers('WPI_SSS', createCriteriaAnswers(wpi, sss));
    expect([conditions[0].isMet, meetsCriteria]).toEqual([expected, expected]);
  });

  it.each([
    [8, 6],
    [4, 9],
  ])('WPI %s with SSS %s also needs three months', (wpi, sss) => {
    expect(
      scoreAnswers('WPI_SSS', createCriteriaAnswers(wpi, sss, { threeMonths: false })).meetsCriteria,
    ).toBe(false);
  });

  it('needs four regions on the high-severity branch too', () => {
    const areas = ['neck', 'upperBack', 'leftHip', 'rightHip'];
    expect(scoreAnswers('WPI_SSS', createCriteriaAnswers(0, 9, { areas })).meetsCriteria).toBe(false);
  });

  it('counts jaw, chest and abdomen for the WPI but not for regions', () => {
    const areas = ['leftJaw', 'rightJaw', 'chest', 'abdomen', 'neck', 'leftHip', 'rightHip', 'leftUpperLeg'];
    expect(scoreAnswers('WPI_SSS', createCriteriaAnswers(0, 6, { areas }))).toMatchObject({
      subscores: { wpi: 8, sss: 6, regions: 3 },
      meetsCriteria: false,
    });
  });

  it('adds one point for each of headache, abdominal pain and depression', () => {
    const answers = createCriteriaAnswers(0, 9, { headache: true, abdominalPain: true, depression: true });
    expect(scoreAnswers('WPI_SSS', answers).subscores.sss).toBe(12);
  });
});

describe('scores', () => {
  it.each([
    ['FIQR', Array(21).fill(5), 50],
    ['FIQR', Array(21).fill(10), 100],
    ['GAD7', Array(7).fill(3), 21],
    ['PHQ8', [0, 1, 2, 3, 0, 1, 2, 3], 12],
  ])('%s with %j scores %s', (type, values, expectedScore) => {
    expect(scoreAnswers(type, createAnswers(type, values)).score).toBe(expectedScore);
  });

  it('weights the FIQR domains by 1/3, 1 and 1/2', () => {
    const values = [10, ...Array(8).fill(0), 4, 3, 5, ...Array(9).fill(0)];
    expect(scoreAnswers('FIQR', createAnswers('FIQR', values))).toMatchObject({
      score: 12.8,
      subscores: { function: 3.3, overall: 7, symptoms: 2.5 },
    });
  });
});

it.each([
  ['WPI_SSS', 3, 'none', 4, 'mild'],
  ['WPI_SSS', 7, 'mild', 8, 'moderate'],
  ['WPI_SSS', 11, 'moderate', 12, 'severe'],
  ['WPI_SSS', 19, 'severe', 20, 'very severe'],
  ['FIQR', 23, 'very mild', 23.2, 'mild'],
  ['FIQR', 40, 'mild', 40.2, 'moderate'],
  ['FIQR', 63, 'moderate', 63.2, 'severe'],
  ['FIQR', 82, 'severe', 82.2, 'very severe'],
  ['GAD7', 4, 'minimal', 5, 'mild'],
  ['GAD7', 9, 'mild', 10, 'moderate'],
  ['GAD7', 14, 'moderate', 15, 'severe'],
  ['PHQ8', 4, 'minimal', 5, 'mild'],
  ['PHQ8', 9, 'mild', 10, 'moderate'],
  ['PHQ8', 14, 'moderate', 15, 'moderately severe'],
  ['PHQ8', 19, 'moderately severe', 20, 'severe'],
])('%s puts %s in %s and %s in %s', (type, lowerScore, lowerBand, upperScore, upperBand) => {
  expect([getBand(type, lowerScore), getBand(type, upperScore)]).toEqual([lowerBand, upperBand]);
});

it.each([
  ['GAD7', createAnswers('GAD7', [0, 0, 0]), /item 4 .*Trouble relaxing.* is missing/],
  ['PHQ8', createAnswers('PHQ8', Array(8).fill(4)), /item 1 .* from 0 to 3/],
  ['FIQR', createAnswers('FIQR', Array(21).fill(11)), /item 1 .* from 0 to 10/],
  ['FIQR', createAnswers('FIQR', Array(21).fill(-1)), /item 1 .* from 0 to 10/],
  ['GAD7', createAnswers('GAD7', Array(7).fill(1.5)), /item 1 .* integer/],
  ['WPI_SSS', createCriteriaAnswers(0, 0, { areas: ['leftKnee'] }), /unknown area "leftKnee"/],
  ['WPI_SSS', createCriteriaAnswers(0, 0, { headache: 2 }), /headache.* true or false/],
])('refuses invalid %s answers by name (case %#)', (type, answers, expectedMessage) => {
  expect(() => scoreAnswers(type, answers)).toThrow(expectedMessage);
});

it('resumes on the painful areas when nothing after them is answered', () => {
  expect(findResumeIndex('WPI_SSS', { areas: ['neck'] })).toBe(0);
});
