import { describe, expect, it } from 'vitest';
import { createDays, createHistory, type DayValues } from '../../test/histories';
import { answerDiaryQuestion } from './ask/answers';
import { answerFactorQuestion } from './ask/factorAnswer';
import { DEFAULT_QUESTION, QUESTION_TEMPLATES } from './ask/question';
import { findFlares } from './flares/findFlares';
import { describeForecast } from './forecast/describeForecast';
import { computeForecast } from './forecast/forecast';
import { describeNothingClear } from './patterns/describeSearch';
import { findPatterns } from './patterns/findPatterns';

function createConstantDays(value: number) {
  return createDays(90, (index) => ({
    pain: value,
    fatigue: value,
    fog: value,
    sleepQuality: value,
    sleepHours: value,
    tags: index % 3 === 0 ? ['stress'] : [],
    signal: { steps: value, hrvMs: 40, restingHr: 60 },
    swingHpa: value,
  }));
}

describe.each<[string, DayValues[]]>([
  ['an empty', []],
  ['a constant', createConstantDays(5)],
  ['an all-zero', createConstantDays(0)],
  ['a sparse', createDays(365, (index) => (index % 6 === 0 ? { pain: index % 11 } : {}))],
])('%s diary', (_name, days) => {
  const history = createHistory(days);
  const search = findPatterns(history, history.today);
  const forecast = computeForecast(history, history.today);

  it('has no pattern', () => {
    expect(search.patterns).toEqual([]);
  });

  it('has no flare', () => {
    expect(findFlares(history.summaries, history.today)).toEqual([]);
  });

  it('has no forecast warning', () => {
    expect(forecast).not.toMatchObject({ isWarning: true });
  });

  it('is described without NaN or Infinity', () => {
    const answers = QUESTION_TEMPLATES.map((template) =>
      template === 'factorEffect'
        ? answerFactorQuestion({ factor: 'tag:stress', symptom: 'pain' }, search)
        : answerDiaryQuestion({ ...DEFAULT_QUESTION, template }, history.summaries, history.today),
    );
    const text = JSON.stringify([describeNothingClear(search), describeForecast(forecast), answers]);
    expect(text).not.toMatch(/NaN|Infinity|∞|undefined/);
  });
});
