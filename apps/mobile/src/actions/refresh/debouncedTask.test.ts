import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createDebouncedTask } from './debouncedTask';

const DELAY_MS = 100;
const TASK_DURATION_MS = 50;

function createRecordedTask() {
  const startTimes: number[] = [];
  const task = createDebouncedTask(async () => {
    startTimes.push(Date.now());
    await new Promise((resolve) => setTimeout(resolve, TASK_DURATION_MS));
  }, DELAY_MS);
  return { ...task, startTimes };
}

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

it('runs once after a burst of requests', async () => {
  const { requestRun, startTimes } = createRecordedTask();
  requestRun();
  await vi.advanceTimersByTimeAsync(60);
  requestRun();
  await vi.runAllTimersAsync();
  expect(startTimes).toEqual([60 + DELAY_MS]);
});

it('queues one further run behind a run in progress', async () => {
  const { runNow, startTimes } = createRecordedTask();
  runNow();
  await vi.advanceTimersByTimeAsync(10);
  runNow();
  runNow();
  await vi.runAllTimersAsync();
  expect(startTimes).toEqual([0, TASK_DURATION_MS]);
});

it('flushes a pending request without the delay', async () => {
  const { requestRun, flushRequest, startTimes } = createRecordedTask();
  requestRun();
  flushRequest();
  await vi.runAllTimersAsync();
  expect(startTimes).toEqual([0]);
});

it('does not run on a flush with no pending request', async () => {
  const { flushRequest, startTimes } = createRecordedTask();
  flushRequest();
  await vi.runAllTimersAsync();
  expect(startTimes).toEqual([]);
});
