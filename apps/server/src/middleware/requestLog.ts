import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { UpstreamError } from '../errors';

/** Logs a fixed set of fields. URLs hold coordinates, and an error's message may quote the request body. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    context.header('X-Request-Id', requestId);
    await next();

    const { error, res: response } = context;
    const level = response.status >= 500 ? 'error' : 'info';
    const fields = {
      requestId,
      route: routePath(context, -1),
      status: response.status,
      durationMs: Math.round(performance.now() - startTime),
      errorClass: error?.constructor.name,
      upstreamStatus: error instanceof UpstreamError ? error.upstreamStatus : undefined,
    };
    logger[level](fields, 'request');
  };
}
