import type { ErrorCode, ErrorResponse } from '@quiltday/contracts/errors';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

const STATUS_BY_CODE: Record<ErrorCode, ContentfulStatusCode> = {
  invalidRequest: 400,
  unauthorized: 401,
  notSubscribed: 403,
  notFound: 404,
  payloadTooLarge: 413,
  briefRefused: 422,
  rateLimited: 429,
  briefLimitReached: 429,
  internalError: 500,
  briefInvalid: 502,
  upstreamUnavailable: 503,
  upstreamTimeout: 504,
};

/** A failure whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** A failed call to an outside service. It has no `cause`: vendor errors hold keys, tokens and bodies. */
export class UpstreamError extends ApiError {
  override name = 'UpstreamError';
  readonly upstreamStatus: number | undefined;

  constructor(serviceName: string, upstreamStatus?: number) {
    super('upstreamUnavailable', `The request to ${serviceName} failed.`);
    this.upstreamStatus = upstreamStatus;
  }
}

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validator throws this for malformed JSON.
  if (error instanceof HTTPException && error.status === 400) {
    return new ApiError('invalidRequest', error.message);
  }
  return new ApiError('internalError', 'The server failed to handle the request.');
}

export function createErrorResponse(error: Error, context: Context): Response {
  const { code, message } = toApiError(error);
  return context.json({ error: { code, message } } satisfies ErrorResponse, STATUS_BY_CODE[code]);
}
