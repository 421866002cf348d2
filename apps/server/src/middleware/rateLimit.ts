import type { Context, MiddlewareHandler } from 'hono';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors';
import type { Limits, RateLimit } from '../limits';
import { readInstallToken } from './installToken';

type EnforceRateLimit = (context: Context, key: string) => Promise<void>;

/** The returned function counts one request for `key`, and throws `rateLimited` above the limit. */
export function createRateLimiter({ requestCount, windowSeconds }: RateLimit): EnforceRateLimit {
  const limiter = new RateLimiterMemory({ points: requestCount, duration: windowSeconds, keyPrefix: '' });
  return async (context, key) => {
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      context.header('Retry-After', String(Math.ceil(rejection.msBeforeNext / 1000)));
      throw new ApiError('rateLimited', `The limit is ${requestCount} requests in ${windowSeconds} s.`);
    }
  };
}

/** Requires an install token and rate-limits the client. The address comes first: anyone can invent a token. */
export function limitClientRequests(
  limits: Limits,
  getClientAddress: (context: Context) => string,
): MiddlewareHandler {
  const enforceAddressLimit = createRateLimiter(limits.perAddress);
  const enforceTokenLimit = createRateLimiter(limits.perToken);
  return async (context, next) => {
    await enforceAddressLimit(context, getClientAddress(context));
    await enforceTokenLimit(context, readInstallToken(context));
    await next();
  };
}
