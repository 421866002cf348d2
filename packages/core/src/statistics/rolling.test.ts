import fc from 'fast-check';
import { expect, it } from 'vitest';
import { computeMean, computeMedian, dropMissing } from './descriptive';
import { listPrecedingMeans, listPrecedingMedians } from './rolling';

it.each([
  ['median', listPrecedingMedians, computeMedian],
  ['mean', listPrecedingMeans, computeMean],
])('gives the %s of the known values in each preceding window', (_name, listStatistics, computeStatistic) => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.nat(10)), { size: 'medium' }), (values) => {
      const expected = values.map((_, index) => {
        const windowValues = dropMissing(values.slice(Math.max(0, index - 6), index));
        return windowValues.length >= 3 ? computeStatistic(windowValues) : null;
      });
      expect(listStatistics(values, 6, 3)).toEqual(expected);
    }),
  );
});
