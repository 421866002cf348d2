import { ApiError } from './errors';

/**
 * After `timeoutMs`, rejects with `upstreamTimeout` and aborts the signal passed to `operation`. The rejection
 * does not wait for `operation`, because some vendor calls accept no signal.
 */
export function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError('upstreamTimeout', `The upstream service did not respond within ${timeoutMs} ms.`));
      controller.abort();
    }, timeoutMs);
    operation(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
