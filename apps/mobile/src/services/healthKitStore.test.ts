import { createSignal } from '@quiltday/core/test/signals';
import { setTimeZone } from '@quiltday/core/test/time';
import { describe, expect, it, vi } from 'vitest';
import { createHealthKitStore, type HealthKitClient } from './healthKitStore';

const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const RESTING_HR = 'HKQuantityTypeIdentifierRestingHeartRate';
const STEPS = 'HKQuantityTypeIdentifierStepCount';
const REQUEST_STATUS = { unknown: 0, shouldRequest: 1, unnecessary: 2 };
const RANGE = { start: '2027-01-06', end: '2027-01-07' };

function createTestAdapter(statisticsByIdentifier: Record<string, object[]> = {}) {
  let requestStatus = REQUEST_STATUS.shouldRequest;
  const client = {
    AuthorizationRequestStatus: REQUEST_STATUS,
    isHealthDataAvailable: vi.fn(() => true),
    getRequestStatusForAuthorization: async () => requestStatus,
    requestAuthorization: vi.fn(async () => {
      requestStatus = REQUEST_STATUS.unnecessary;
      return true;
    }),
    queryStatisticsCollectionForQuantity: vi.fn(
      async (identifier: string) => statisticsByIdentifier[identifier] ?? [],
    ),
    queryStatisticsForQuantity: vi.fn(async () => ({ sumQuantity: { quantity: 7300.4, unit: 'count' } })),
  };
  return { client, healthStore: createHealthKitStore(client as unknown as HealthKitClient, async () => {}) };
}

describe('HealthKit access', () => {
  it('is not requested before the prompt', async () => {
    expect(await createTestAdapter().healthStore.getAccess()).toBe('notRequested');
  });

  it('requests three read permissions and no write permission', async () => {
    const { client, healthStore } = createTestAdapter();
    expect(await healthStore.requestAccess()).toBe('granted');
    expect(client.requestAuthorization).toHaveBeenCalledWith({ toRead: [HRV, RESTING_HR, STEPS] });
  });

  it('does not prompt on a device without HealthKit', async () => {
    const { client, healthStore } = createTestAdapter();
    client.isHealthDataAvailable.mockReturnValue(false);
    expect(await healthStore.requestAccess()).toBe('unavailable');
    expect(client.requestAuthorization).not.toHaveBeenCalled();
  });
});

describe('HealthKit readSignals', () => {
  it('joins the three statistics by local date, with HRV as SDNN', async () => {
    setTimeZone('Pacific/Auckland');
    const startDate = new Date('2027-01-05T11:00Z');
    const { healthStore } = createTestAdapter({
      [HRV]: [{ startDate, averageQuantity: { quantity: 38.26, unit: 'ms' } }],
      [RESTING_HR]: [{ startDate, averageQuantity: { quantity: 67, unit: 'count/min' } }],
      [STEPS]: [{ startDate, sumQuantity: { quantity: 6120, unit: 'count' } }],
    });
    expect(await healthStore.readSignals(RANGE)).toEqual([
      createSignal('2027-01-06', { hrvMs: 38.3, hrvMethod: 'sdnn', restingHr: 67, steps: 6120 }),
    ]);
  });

  it.each([
    [HRV, 'discreteAverage', 'ms'],
    [RESTING_HR, 'discreteAverage', 'count/min'],
    [STEPS, 'cumulativeSum', 'count'],
  ])('queries %s between local midnights across a clock change', async (identifier, statistic, unit) => {
    setTimeZone('America/New_York');
    const { client, healthStore } = createTestAdapter();
    await healthStore.readSignals({ start: '2027-03-13', end: '2027-03-14' });
    const date = { startDate: new Date('2027-03-13T05:00Z'), endDate: new Date('2027-03-15T04:00Z') };
    expect(client.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
      identifier,
      [statistic],
      date.startDate,
      { day: 1 },
      { unit, filter: { date } },
    );
  });

  it('omits an interval without a quantity', async () => {
    const { healthStore } = createTestAdapter({ [STEPS]: [{ startDate: new Date('2027-01-06T00:00') }] });
    expect(await healthStore.readSignals(RANGE)).toEqual([]);
  });

  it('omits the partial interval before the range', async () => {
    const { healthStore } = createTestAdapter({
      [STEPS]: [{ startDate: new Date('2027-01-05T00:00'), sumQuantity: { quantity: 12, unit: 'count' } }],
    });
    expect(await healthStore.readSignals(RANGE)).toEqual([]);
  });
});

describe('HealthKit readStepCount', () => {
  it('returns the rounded sum', async () => {
    const { healthStore } = createTestAdapter();
    await healthStore.requestAccess();
    expect(await healthStore.readStepCount(0, 1000)).toBe(7300);
  });

  it('never queries before access was requested', async () => {
    const { client, healthStore } = createTestAdapter();
    expect(await healthStore.readStepCount(0, 1000)).toBeNull();
    expect(client.queryStatisticsForQuantity).not.toHaveBeenCalled();
  });

  it('is null while the phone is locked', async () => {
    const { client, healthStore } = createTestAdapter();
    await healthStore.requestAccess();
    client.queryStatisticsForQuantity.mockRejectedValue(new Error('Protected health data is inaccessible'));
    expect(await healthStore.readStepCount(0, 1000)).toBeNull();
  });
});
