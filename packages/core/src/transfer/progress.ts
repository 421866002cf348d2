/** Receives the completed fraction of a task, above 0 and up to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns a function to call with the size of each completed batch. */
export function createProgressCounter(
  totalCount: number,
  onProgress: ProgressListener | undefined,
): (batchSize: number) => void {
  let completedCount = 0;
  return (batchSize) => {
    completedCount += batchSize;
    onProgress?.(completedCount / totalCount);
  };
}
