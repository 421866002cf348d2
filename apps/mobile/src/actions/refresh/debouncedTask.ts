import { createTaskQueue } from '@quiltday/core/async/taskQueue';

export interface DebouncedTask {
  /** Runs the task once `delayMs` has passed with no further request. */
  requestRun: () => void;
  /** Runs the task without the delay, after any run in progress. */
  runNow: () => void;
  /** Runs the task without the delay if a run has been requested. */
  flushRequest: () => void;
}

/** Runs never overlap, and at most one waits in the queue. `task` must not reject. */
export function createDebouncedTask(task: () => Promise<void>, delayMs: number): DebouncedTask {
  const enqueueTask = createTaskQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isQueued = false;

  function runNow(): void {
    clearTimeout(timer);
    timer = undefined;
    if (isQueued) return;
    isQueued = true;
    void enqueueTask(() => {
      isQueued = false;
      return task();
    });
  }

  return {
    runNow,
    requestRun: () => {
      clearTimeout(timer);
      timer = setTimeout(runNow, delayMs);
    },
    flushRequest: () => {
      if (timer !== undefined) runNow();
    },
  };
}
