import { createSignal } from '@quiltday/core/test/signals';
import { setTimeZone } from '@quiltday/core/test/time';
import { describe, expect, it, vi } from 'vitest';
import { createHealthConnectStore, type HealthConnectClient } from './healthConnectStore';

const RECORD_TYPES = ['HeartRateVariabilityRmssd', 'RestingHeartRate', 'Steps'];
const SDK_STATUS = { SDK_UNAVAILABLE: 1, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2, SDK_AVAILABLE: 3 };
const PAGE_SIZE = 1000;
const RANGE = { start: '2027-01-06', end: '2027-01-07' };
const STEP_GROUP = { startTime: '2027-01-06T00:00', result: { COUNT_TOTAL: 6120 } };

interface DeviceState {
  grantedTypes?: string[];
  recordsByType?: Record<string, object[]>;
  stepGroups?: object[];
}

function toReadPermissions(recordTypes: string[]) {
  return recordTypes.map((recordType) => ({ accessType: 'read', recordType }));
}

function createTestAdapter({
  grantedTypes = RECORD_TYPES,
  recordsByType = {},
  stepGroups = [],
}: DeviceState = {}) {
  const client = {
    SdkAvailabilityStatus: SDK_STATUS,
    getSdkStatus: vi.fn(async () => SDK_STATUS.SDK_AVAILABLE),
    initialize: async () => true,
    getGrantedPermissions: async () => toReadPermissions(grantedTypes),
    requestPermission: vi.fn(async () => toReadPermissions(grantedTypes)),
    aggregateGroupByPeriod: vi.fn(async () => stepGroups),
    aggregateRecord: vi.fn(async () => ({ COUNT_TOTAL: 7300 })),
    readRecords: vi.fn(async (recordType: string, { pageToken = '0' }) => {
      const records = recordsByType[recordType] ?? [];
      const endIndex = Number(pageToken) + PAGE_SIZE;
      return {
        records: records.slice(Number(pageToken), endIndex),
        pageToken: endIndex < records.length ? String(endIndex) : null,
      };
    }),
  };
  return { client, healthStore: createHealthConnectStore(client as unknown as HealthConnectClient) };
}

describe('Health Connect access', () => {
  it.each([SDK_STATUS.SDK_UNAVAILABLE, SDK_STATUS.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED])(
    'does not prompt when the SDK status is %i',
    async (sdkStatus) => {
      const { client, healthStore } = createTestAdapter();
      client.getSdkStatus.mockResolvedValue(sdkStatus);
      expect(await healthStore.requestAccess()).toBe('unavailable');
      expect(client.requestPermission).not.toHaveBeenCalled();
    },
  );

  it('is denied when no signal is allowed', async () => {
    const { healthStore } = createTestAdapter({ grantedTypes: ['BackgroundAccessPermission'] });
    expect(await healthStore.getAccess()).toBe('denied');
  });

  it('is granted when one signal is allowed', async () => {
    const { healthStore } = createTestAdapter({ grantedTypes: ['RestingHeartRate'] });
    expect(await healthStore.getAccess()).toBe('granted');
  });

  it('requests the three signals, then background reads', async () => {
    const { client, healthStore } = createTestAdapter();
    await healthStore.requestAccess();
    expect(client.requestPermission.mock.calls).toEqual([
      [toReadPermissions(RECORD_TYPES)],
      [toReadPermissions(['BackgroundAccessPermission'])],
    ]);
  });

  it('does not request background reads when steps are denied', async () => {
    const { client, healthStore } = createTestAdapter({ grantedTypes: ['RestingHeartRate'] });
    await healthStore.requestAccess();
    expect(client.requestPermission).toHaveBeenCalledOnce();
  });
});

describe('Health Connect readSignals', () => {
  it('joins the three signals by local date, with HRV as RMSSD', async () => {
    setTimeZone('America/Los_Angeles');
    const time = '2027-01-07T06:30:00Z';
    const { healthStore } = createTestAdapter({
      recordsByType: {
        HeartRateVariabilityRmssd: [{ time, heartRateVariabilityMillis: 24 }],
        RestingHeartRate: [{ time, beatsPerMinute: 67 }],
      },
      stepGroups: [STEP_GROUP],
    });
    expect(await healthStore.readSignals(RANGE)).toEqual([
      createSignal('2027-01-06', { hrvMs: 24, hrvMethod: 'rmssd', restingHr: 67, steps: 6120 }),
    ]);
  });

  it('reads every page of records', async () => {
    const createPage = (beatsPerMinute: number) =>
      Array.from({ length: PAGE_SIZE }, () => ({ time: '2027-01-06T03:00:00Z', beatsPerMinute }));
    const { healthStore } = createTestAdapter({
      recordsByType: { RestingHeartRate: [...createPage(60), ...createPage(70)] },
    });
    expect(await healthStore.readSignals(RANGE)).toMatchObject([{ restingHr: 65 }]);
  });

  it('treats 0 steps as missing', async () => {
    const { healthStore } = createTestAdapter({
      stepGroups: [{ ...STEP_GROUP, result: { COUNT_TOTAL: 0 } }],
    });
    expect(await healthStore.readSignals(RANGE)).toEqual([]);
  });

  it('queries only the signals that are allowed', async () => {
    const { client, healthStore } = createTestAdapter({ grantedTypes: ['Steps'], stepGroups: [STEP_GROUP] });
    expect(await healthStore.readSignals(RANGE)).toMatchObject([{ steps: 6120 }]);
    expect(client.readRecords).not.toHaveBeenCalled();
  });

  it('falls back to 30 days when a longer range is rejected', async () => {
    const { client, healthStore } = createTestAdapter({ stepGroups: [STEP_GROUP] });
    client.aggregateGroupByPeriod.mockRejectedValueOnce(new Error('SecurityException'));
    expect(await healthStore.readSignals({ start: '2026-01-08', end: '2027-01-07' })).toMatchObject([
      { steps: 6120 },
    ]);
    expect(client.aggregateGroupByPeriod.mock.lastCall).toMatchObject([
      { timeRangeFilter: { startTime: '2026-12-09T00:00:00.000Z', endTime: '2027-01-08T00:00:00.000Z' } },
    ]);
  });

  it('does not retry a rejected range of 30 days', async () => {
    const { client, healthStore } = createTestAdapter();
    client.aggregateGroupByPeriod.mockRejectedValueOnce(new Error('SecurityException'));
    await expect(healthStore.readSignals({ start: '2026-12-09', end: '2027-01-07' })).rejects.toThrow(
      'SecurityException',
    );
  });
});

describe('Health Connect readStepCount', () => {
  it('returns the aggregated count', async () => {
    expect(await createTestAdapter().healthStore.readStepCount(0, 1000)).toBe(7300);
  });

  it('treats 0 steps as missing', async () => {
    const { client, healthStore } = createTestAdapter();
    client.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 0 });
    expect(await healthStore.readStepCount(0, 1000)).toBeNull();
  });

  it('never queries when steps are denied', async () => {
    const { client, healthStore } = createTestAdapter({ grantedTypes: ['RestingHeartRate'] });
    expect(await healthStore.readStepCount(0, 1000)).toBeNull();
    expect(client.aggregateRecord).not.toHaveBeenCalled();
  });
});
