import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../errors';

interface ValidationResult {
  success: boolean;
  error?: { issues: readonly { path: readonly PropertyKey[]; message: string }[] };
}

/** A zValidator hook that reports the first issue in the API's error format. */
export function throwIfInvalid({ error }: ValidationResult): void {
  const issue = error?.issues[0];
  if (issue === undefined) return;
  throw new ApiError('invalidRequest', `${issue.path.join('.') || 'body'}: ${issue.message}`);
}

/** Must precede the validator, which reads the whole body. */
export function limitBodySize(maxBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError('payloadTooLarge', `The request body exceeds ${maxBytes} bytes.`);
    },
  });
}
