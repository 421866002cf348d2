import type { DayRange } from '@quiltday/core/calendar/day';
import { loadFlaresInRange } from '../actions/flares/loadFlares';
import { loadMeasurementTrend, loadPeriodRuns, loadSymptomTrend } from '../actions/trends/loadTrends';
import { createReadHook } from './createQueryHook';

export type { MeasurementTrend, SymptomTrend } from '../actions/trends/loadTrends';

export const useSymptomTrend = createReadHook('symptomTrend', loadSymptomTrend, { keepsPreviousData: true });
export const useMeasurementTrend = createReadHook('measurementTrend', loadMeasurementTrend, {
  keepsPreviousData: true,
});
export const useFlaresInRange = createReadHook('flaresInRange', loadFlaresInRange);
export const usePeriodRuns = createReadHook(
  'periodRuns',
  async (db, range: DayRange, isOverlayOn: boolean) => (isOverlayOn ? loadPeriodRuns(db, range) : []),
);
