import { addDays, type Day, type DayRange } from '@quiltday/core/calendar/day';
import { listPeriodRuns } from '@quiltday/core/cycle/periodRuns';
import type { RatingField } from '@quiltday/core/diary/ratings';
import { PERIOD_TAG } from '@quiltday/core/diary/tags';
import type { MeasurementType } from '@quiltday/core/measurements/measurement';
import { getTrendRange, type TrendPeriod } from '@quiltday/core/trends/trendRange';
import { buildTrendSeries, toDatedValues, type TrendSeries } from '@quiltday/core/trends/trendSeries';
import { getFirstDiaryDate } from '@quiltday/storage/queries/diary';
import { listDailyReadings } from '@quiltday/storage/queries/measurements';
import { listDailyRatings, listTaggedDates } from '@quiltday/storage/queries/trends';
import type { Database } from '@quiltday/storage/store';

export interface SymptomTrend {
  field: RatingField;
  series: TrendSeries;
  isDiaryEmpty: boolean;
}

export interface MeasurementTrend {
  type: MeasurementType;
  series: TrendSeries;
  /** Has no points unless the type has a second value. */
  secondSeries: TrendSeries;
  painSeries: TrendSeries;
}

export async function loadSymptomTrend(
  db: Database,
  field: RatingField,
  period: TrendPeriod,
  today: Day,
): Promise<SymptomTrend> {
  const firstDate = await getFirstDiaryDate(db);
  const range = getTrendRange(period, today, firstDate);
  return {
    field,
    series: buildTrendSeries(await listDailyRatings(db, field, range), range),
    isDiaryEmpty: firstDate === null,
  };
}

export async function loadMeasurementTrend(
  db: Database,
  type: MeasurementType,
  range: DayRange,
): Promise<MeasurementTrend> {
  const readings = await listDailyReadings(db, type, range);
  return {
    type,
    series: buildTrendSeries(readings, range),
    secondSeries: buildTrendSeries(
      toDatedValues(readings, (reading) => reading.value2),
      range,
    ),
    painSeries: buildTrendSeries(await listDailyRatings(db, 'pain', range), range),
  };
}

export async function loadPeriodRuns(db: Database, range: DayRange): Promise<DayRange[]> {
  // The extra day lets a run bridge a missing first day of the range.
  const dates = await listTaggedDates(db, PERIOD_TAG, { ...range, start: addDays(range.start, -1) });
  return listPeriodRuns(
    dates.map((date) => ({ date, tags: [PERIOD_TAG] })),
    range,
  );
}
