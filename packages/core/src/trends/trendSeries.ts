import { countDays, fromDayIndex, toDayIndex, type Day, type DayRange } from '../calendar/day';
import { computeMean, computeSum } from '../statistics/descriptive';

export interface DatedValue {
  date: Day;
  value: number;
}

export interface TrendPoint extends DatedValue {
  /** Whether the preceding bucket is empty, so that no line leads to this point. */
  followsGap: boolean;
}

export interface TrendSeries {
  range: DayRange;
  points: TrendPoint[];
  /** How many days each point averages. */
  bucketDayCount: number;
  /** The mean of the daily values, not of the points. Null when there are none. */
  mean: number | null;
  valueCount: number;
}

const MAX_POINT_COUNT = 125;
const BUCKET_DAY_COUNTS = [1, 7, 30];
const LARGEST_BUCKET_DAY_COUNT = 90;

/** Averages `dailyValues` (oldest first, inside `range`) into buckets that count back from the range's end. */
export function buildTrendSeries(dailyValues: readonly DatedValue[], range: DayRange): TrendSeries {
  const dayCount = countDays(range);
  const bucketDayCount =
    BUCKET_DAY_COUNTS.find((size) => dayCount / size <= MAX_POINT_COUNT) ?? LARGEST_BUCKET_DAY_COUNT;
  const endIndex = toDayIndex(range.end);

  const buckets = new Map<number, number[]>();
  for (const { date, value } of dailyValues) {
    const bucketAge = Math.floor((endIndex - toDayIndex(date)) / bucketDayCount);
    const values = buckets.get(bucketAge) ?? [];
    values.push(value);
    buckets.set(bucketAge, values);
  }

  const points = [...buckets].map(([bucketAge, values]): TrendPoint => {
    const midpointAgeDays = Math.min(
      dayCount - 1,
      bucketAge * bucketDayCount + Math.floor(bucketDayCount / 2),
    );
    return {
      date: fromDayIndex(endIndex - midpointAgeDays),
      value: computeSum(values) / values.length,
      followsGap: !buckets.has(bucketAge + 1),
    };
  });
  return {
    range,
    points,
    bucketDayCount,
    mean: computeMean(dailyValues.map(({ value }) => value)),
    valueCount: dailyValues.length,
  };
}

/** The non-null values that `getValue` selects from `rows`, with their dates. */
export function toDatedValues<Row extends { date: Day }>(
  rows: readonly Row[],
  getValue: (row: Row) => number | null,
): DatedValue[] {
  return rows.flatMap((row) => {
    const value = getValue(row);
    return value === null ? [] : [{ date: row.date, value }];
  });
}
