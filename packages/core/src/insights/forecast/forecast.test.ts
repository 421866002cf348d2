import { assert, describe, expect, it } from 'vitest';
import { createDays, createHistory, getDate, getNoise, type DayValues } from '../../../test/histories';
import { describeForecast } from './describeForecast';
import { computeForecast, isWarningScore, listPastScores } from './forecast';

const BUSY_DAY = { pain: 4, signal: { steps: 9000 } };

function forecastDays(days: DayValues[]) {
  const history = createHistory(days);
  return computeForecast(history, history.today);
}

function getReadyForecast(days: DayValues[]) {
  const forecast = forecastDays(days);
  assert(forecast.kind === 'ready');
  return forecast;
}

function isExposed(index: number) {
  return getNoise(index) < 0.25;
}

function createStepDays(dayCount: number, pointsAfterBusyDay: number) {
  return createDays(dayCount, (index) => ({
    pain: 4 + (isExposed(index - 1) ? pointsAfterBusyDay : 0),
    signal: { steps: isExposed(index) ? 9000 : 4000 },
  }));
}

describe('computeForecast', () => {
  it('is learning with 27 rated days', () => {
    expect(forecastDays(createDays(27, () => ({ pain: 4 })))).toEqual({ kind: 'learning', daysLogged: 27 });
  });

  it('is ready with 28 days of pain alone', () => {
    expect(forecastDays(createDays(28, () => ({ pain: 4 }))).kind).toBe('ready');
  });

  it.each([
    [4, 'ready'],
    [5, 'needsRecentPain'],
  ])('after %i unrated days is %s', (unratedCount, expectedKind) => {
    expect(forecastDays([...createStepDays(40, 0), ...createDays(unratedCount, () => ({}))]).kind).toBe(
      expectedKind,
    );
  });

  it.each([
    [0.599, false],
    [0.6, true],
  ])('at a score of %f warns: %s', (score, expected) => {
    expect(isWarningScore(score)).toBe(expected);
  });

  it('warns from default weights when pain is far above usual', () => {
    const forecast = getReadyForecast([...createDays(30, () => ({ pain: 4 })), { pain: 8 }]);
    expect(describeForecast(forecast)).toMatchObject({
      title: 'Keep tomorrow light',
      reasons: ['Pain is 8 today, against your usual 4.'],
    });
  });

  it('warns after a busy day when busy days have been followed by pain', () => {
    expect(getReadyForecast([...createStepDays(120, 2), BUSY_DAY])).toMatchObject({
      isWarning: true,
      reasons: ['steps'],
    });
  });

  it('does not warn after a busy day when busy days have been harmless', () => {
    expect(getReadyForecast([...createStepDays(120, 0), BUSY_DAY])).toMatchObject({
      isWarning: false,
      reasons: [],
    });
  });

  it('uses tomorrow’s pressure swing', () => {
    const days = createDays(120, (index) =>
      isExposed(index) ? { pain: 6, swingHpa: 12 } : { pain: 4, swingHpa: 3 },
    );
    const forecast = computeForecast(createHistory([...days, { pain: 4 }, { swingHpa: 12 }]), getDate(121));
    expect(forecast).toMatchObject({ isWarning: true, reasons: ['pressureSwing'] });
  });

  it('counts a warning that no rough day followed against its record', () => {
    const days = [...createStepDays(150, 2), {}, BUSY_DAY, { pain: 4, signal: { steps: 4000 } }, BUSY_DAY];
    expect(describeForecast(getReadyForecast(days)).record).toBe(
      'This warning was right 9 of the last 10 times.',
    );
  });

  it('has no record on its first evening', () => {
    expect(describeForecast(getReadyForecast(createStepDays(28, 0))).record).toBeNull();
  });
});

describe('listPastScores', () => {
  const days = createDays(400, (index) => ({
    pain: Math.round(10 * getNoise(index, 1)),
    sleepHours: Math.round(4 + 5 * getNoise(index, 2)),
    signal: { steps: Math.round(9000 * getNoise(index, 3)) },
    swingHpa: 12 * getNoise(index, 4),
  }));
  const pastScores = listPastScores(createHistory(days), getDate(400));

  it.each([28, 100, 399])('equals the forecast made from only what was known on day %i', (dayNumber) => {
    const knownDays = [...days.slice(0, dayNumber), { swingHpa: days[dayNumber]?.swingHpa }];
    const pastScore = pastScores.find(({ date }) => date === getDate(dayNumber + 1));
    expect(computeForecast(createHistory(knownDays), getDate(dayNumber))).toMatchObject({
      score: expect.closeTo(pastScore!.score, 9),
    });
  });

  it('has no score while the forecast was learning', () => {
    expect(pastScores[0]?.date).toBe(getDate(29));
  });
});
