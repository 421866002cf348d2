import { expect, it } from 'vitest';
import { measureDetectionRate, measureFalsePatternRate, measureForecastAccuracy } from './accuracy';
import { createRandom } from './random';

it('shows a pattern to at most 5% of people who have no trigger', () => {
  expect(measureFalsePatternRate(createRandom(1), { personCount: 300, dayCount: 60 })).toBeLessThanOrEqual(
    0.05,
  );
});

it('finds a 1.5-point trigger for at least 70% of people at 90 days', () => {
  const trigger = { factor: 'tag:activity', metric: 'pain', lagDays: 1, points: 1.5 } as const;
  expect(
    measureDetectionRate(createRandom(1), { personCount: 100, dayCount: 90 }, trigger),
  ).toBeGreaterThanOrEqual(0.7);
});

it('forecasts with an AUC at least 0.03 above "tomorrow is like today"', () => {
  const { auc, persistenceAuc } = measureForecastAccuracy(
    createRandom(1),
    { personCount: 40, dayCount: 180 },
    true,
  );
  expect(auc - persistenceAuc).toBeGreaterThanOrEqual(0.03);
});
