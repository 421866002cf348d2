import { addDays, getRangeEndingOn, isInRange, type Day, type DayRange } from '@quiltday/core/calendar/day';
import { getCalendarDayStart, toWallClock, type Instant } from '@quiltday/core/calendar/wallClock';
import { SIGNAL_FIELDS, type BodySignal, type SignalField } from '@quiltday/core/signals/bodySignal';
import { summarizeReadings, type SignalReading } from '@quiltday/core/signals/readings';
import type * as HealthConnect from 'react-native-health-connect';
import type { HealthAccess, HealthStore } from '../types/healthStore';

export type HealthConnectClient = Pick<
  typeof HealthConnect,
  | 'SdkAvailabilityStatus'
  | 'aggregateGroupByPeriod'
  | 'aggregateRecord'
  | 'getGrantedPermissions'
  | 'getSdkStatus'
  | 'initialize'
  | 'openHealthConnectSettings'
  | 'readRecords'
  | 'requestPermission'
>;

const RECORD_TYPES = {
  hrvMs: 'HeartRateVariabilityRmssd',
  restingHr: 'RestingHeartRate',
  steps: 'Steps',
} as const;

/** Health Connect can reject dates over 30 days before the first grant, whose time it does not report. */
const ALWAYS_READABLE_DAY_COUNT = 30;

type TimeRangeFilter = HealthConnect.ReadRecordsOptions['timeRangeFilter'];

function createTimeFilter(start: Instant, end: Instant): TimeRangeFilter {
  return {
    operator: 'between',
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
  };
}

function createDayFilter(range: DayRange): TimeRangeFilter {
  return createTimeFilter(getCalendarDayStart(range.start), getCalendarDayStart(addDays(range.end, 1)));
}

function toLocalDate(isoInstant: string): Day {
  return toWallClock(Date.parse(isoInstant)).date;
}

/** Resolves to false when Health Connect is not installed or needs an update. */
async function initializeClient(client: HealthConnectClient): Promise<boolean> {
  if ((await client.getSdkStatus()) !== client.SdkAvailabilityStatus.SDK_AVAILABLE) return false;
  return client.initialize();
}

async function listGrantedFields(client: HealthConnectClient): Promise<SignalField[]> {
  const permissions = await client.getGrantedPermissions();
  return SIGNAL_FIELDS.filter((field) =>
    permissions.some(
      ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[field],
    ),
  );
}

/** Aggregation merges overlapping phone and watch records, which a sum of raw records counts twice. */
async function readDailySteps(client: HealthConnectClient, range: DayRange): Promise<SignalReading[]> {
  const groups = await client.aggregateGroupByPeriod({
    recordType: RECORD_TYPES.steps,
    timeRangeFilter: createDayFilter(range),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // `startTime` is a local date-time with no offset, such as 2027-01-06T00:00.
  return groups.map(({ startTime, result }) => ({
    date: startTime.slice(0, 10),
    field: 'steps',
    value: result.COUNT_TOTAL,
  }));
}

async function readAllRecords<Type extends HealthConnect.RecordType>(
  client: HealthConnectClient,
  recordType: Type,
  range: DayRange,
): Promise<HealthConnect.RecordResult<Type>[]> {
  const timeRangeFilter = createDayFilter(range);
  const records: HealthConnect.RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await client.readRecords(recordType, { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

async function readHrv(client: HealthConnectClient, range: DayRange): Promise<SignalReading[]> {
  const records = await readAllRecords(client, RECORD_TYPES.hrvMs, range);
  return records.map((record) => ({
    date: toLocalDate(record.time),
    field: 'hrvMs',
    value: record.heartRateVariabilityMillis,
  }));
}

async function readRestingHr(client: HealthConnectClient, range: DayRange): Promise<SignalReading[]> {
  const records = await readAllRecords(client, RECORD_TYPES.restingHr, range);
  return records.map((record) => ({
    date: toLocalDate(record.time),
    field: 'restingHr',
    value: record.beatsPerMinute,
  }));
}

const READERS_BY_FIELD = { hrvMs: readHrv, restingHr: readRestingHr, steps: readDailySteps };

async function readGrantedSignals(client: HealthConnectClient, range: DayRange): Promise<BodySignal[]> {
  const fields = await listGrantedFields(client);
  const readings = await Promise.all(fields.map((field) => READERS_BY_FIELD[field](client, range)));
  return summarizeReadings(readings.flat(), 'rmssd').filter((signal) => isInRange(signal.date, range));
}

export function createHealthConnectStore(client: HealthConnectClient): HealthStore {
  async function getAccess(): Promise<HealthAccess> {
    if (!(await initializeClient(client))) return 'unavailable';
    return (await listGrantedFields(client)).length > 0 ? 'granted' : 'denied';
  }

  async function readStepCount(start: Instant, end: Instant): Promise<number | null> {
    const isGranted = (await initializeClient(client)) && (await listGrantedFields(client)).includes('steps');
    if (!isGranted) return null;
    const result = await client.aggregateRecord({
      recordType: RECORD_TYPES.steps,
      timeRangeFilter: createTimeFilter(start, end),
    });
    // The library reports an interval without records as 0.
    return result.COUNT_TOTAL > 0 ? result.COUNT_TOTAL : null;
  }

  return {
    displayName: 'Health Connect',
    accessInstructions:
      'To allow access, open Health Connect, tap App permissions, then Quiltday, and turn on Allow all.',
    getAccess,
    requestAccess: async () => {
      if (!(await initializeClient(client))) return 'unavailable';
      await client.requestPermission(
        SIGNAL_FIELDS.map((field) => ({ accessType: 'read', recordType: RECORD_TYPES[field] })),
      );
      // Only pacing by steps reads in the background. Not every phone supports that permission, so it is
      // requested separately from the three that the panel needs.
      if ((await listGrantedFields(client)).includes('steps')) {
        await client.requestPermission([{ accessType: 'read', recordType: 'BackgroundAccessPermission' }]);
      }
      return getAccess();
    },
    readSignals: async (range) => {
      try {
        return await readGrantedSignals(client, range);
      } catch (error) {
        const readableRange = getRangeEndingOn(range.end, ALWAYS_READABLE_DAY_COUNT);
        if (range.start >= readableRange.start) throw error;
        return readGrantedSignals(client, readableRange);
      }
    },
    readStepCount: (start, end) => readStepCount(start, end).catch(() => null),
    openSettings: () => Promise.resolve(client.openHealthConnectSettings()),
  };
}
