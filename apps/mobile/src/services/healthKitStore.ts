import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { addDays, isInRange, type DayRange } from '@quiltday/core/calendar/day';
import { getCalendarDayStart, toWallClock, type Instant } from '@quiltday/core/calendar/wallClock';
import { SIGNAL_FIELDS, type SignalField } from '@quiltday/core/signals/bodySignal';
import { summarizeReadings, type SignalReading } from '@quiltday/core/signals/readings';
import type { HealthAccess, HealthStore } from '../types/healthStore';

export type HealthKitClient = Pick<
  typeof HealthKit,
  | 'AuthorizationRequestStatus'
  | 'getRequestStatusForAuthorization'
  | 'isHealthDataAvailable'
  | 'queryStatisticsCollectionForQuantity'
  | 'queryStatisticsForQuantity'
  | 'requestAuthorization'
>;

const HEALTH_APP_URL = 'x-apple-health://';

// Without an explicit unit, HealthKit answers in the user's preferred one.
const QUANTITY_QUERIES = {
  hrvMs: {
    identifier: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
    statistic: 'discreteAverage',
    unit: 'ms',
  },
  restingHr: {
    identifier: 'HKQuantityTypeIdentifierRestingHeartRate',
    statistic: 'discreteAverage',
    unit: 'count/min',
  },
  steps: { identifier: 'HKQuantityTypeIdentifierStepCount', statistic: 'cumulativeSum', unit: 'count' },
} as const;

const AUTHORIZATION_REQUEST = { toRead: SIGNAL_FIELDS.map((field) => QUANTITY_QUERIES[field].identifier) };

/** A statistics query merges overlapping phone and watch samples, which a sum of raw samples counts twice. */
async function readDailyStatistics(
  client: HealthKitClient,
  field: SignalField,
  range: DayRange,
): Promise<SignalReading[]> {
  const { identifier, statistic, unit } = QUANTITY_QUERIES[field];
  const startDate = new Date(getCalendarDayStart(range.start));
  const endDate = new Date(getCalendarDayStart(addDays(range.end, 1)));
  const intervals = await client.queryStatisticsCollectionForQuantity(
    identifier,
    [statistic],
    startDate,
    { day: 1 },
    { unit, filter: { date: { startDate, endDate } } },
  );

  const readings = intervals.flatMap((interval) => {
    const quantity = statistic === 'cumulativeSum' ? interval.sumQuantity : interval.averageQuantity;
    if (quantity === undefined || interval.startDate === undefined) return [];
    return [{ date: toWallClock(interval.startDate.getTime()).date, field, value: quantity.quantity }];
  });
  // A sample that spans the first midnight adds a partial interval for the day before `range`.
  return readings.filter((reading) => isInRange(reading.date, range));
}

export function createHealthKitStore(
  client: HealthKitClient,
  openUrl: (url: string) => Promise<unknown>,
): HealthStore {
  async function getAccess(): Promise<HealthAccess> {
    if (!client.isHealthDataAvailable()) return 'unavailable';
    const requestStatus = await client.getRequestStatusForAuthorization(AUTHORIZATION_REQUEST);
    return requestStatus === client.AuthorizationRequestStatus.unnecessary ? 'granted' : 'notRequested';
  }

  async function readStepCount(start: Instant, end: Instant): Promise<number | null> {
    if ((await getAccess()) !== 'granted') return null;
    const { identifier, statistic, unit } = QUANTITY_QUERIES.steps;
    const { sumQuantity } = await client.queryStatisticsForQuantity(identifier, [statistic], {
      unit,
      filter: { date: { startDate: new Date(start), endDate: new Date(end) } },
    });
    return sumQuantity === undefined ? null : Math.round(sumQuantity.quantity);
  }

  return {
    displayName: 'Apple Health',
    accessInstructions:
      'To allow access, open Health, tap your picture, then Apps, then Quiltday, and turn on each category.',
    getAccess,
    requestAccess: async () => {
      if (client.isHealthDataAvailable()) await client.requestAuthorization(AUTHORIZATION_REQUEST);
      return getAccess();
    },
    readSignals: async (range) => {
      const readings = await Promise.all(
        SIGNAL_FIELDS.map((field) => readDailyStatistics(client, field, range)),
      );
      return summarizeReadings(readings.flat(), 'sdnn');
    },
    readStepCount: (start, end) => readStepCount(start, end).catch(() => null),
    openSettings: async () => {
      await openUrl(HEALTH_APP_URL);
    },
  };
}
