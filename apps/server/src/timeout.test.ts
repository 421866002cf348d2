import { describe, expect, it } from 'vitest';
import { runWithTimeout } from './timeout';

describe('runWithTimeout', () => {
  it('rejects even when the operation ignores its signal', async () => {
    await expect(runWithTimeout(1, () => new Promise(() => {}))).rejects.toMatchObject({
      code: 'upstreamTimeout',
    });
  });

  it('aborts the signal on timeout', async () => {
    let operationSignal: AbortSignal | undefined;
    const result = runWithTimeout(1, (signal) => new Promise(() => (operationSignal = signal)));
    await result.catch(() => undefined);
    expect(operationSignal?.aborted).toBe(true);
  });
});
