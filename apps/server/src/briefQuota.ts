import { toMonth } from '@quiltday/core/calendar/month';
import { toWallClock, type Instant } from '@quiltday/core/calendar/wallClock';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './errors';

const LONGEST_MONTH_SECONDS = 31 * 86_400;

type RunWithinQuota = <Result>(subscriptionId: string, operation: () => Promise<Result>) => Promise<Result>;

/**
 * Allows each subscription `briefsPerMonth` successful operations in a UTC calendar month. A unit is reserved
 * before `operation` starts, so concurrent requests cannot exceed the quota, and is released on failure.
 */
export function createBriefQuota(briefsPerMonth: number, getTime: () => Instant): RunWithinQuota {
  const limiter = new RateLimiterMemory({ points: briefsPerMonth, duration: LONGEST_MONTH_SECONDS });

  return async (subscriptionId, operation) => {
    const utcMonth = toMonth(toWallClock(getTime(), 0).date);
    const key = `${utcMonth}:${subscriptionId}`;
    try {
      await limiter.consume(key);
      return await operation();
    } catch (error) {
      // A rejected `consume` also increments the count.
      await limiter.reward(key);
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new ApiError('briefLimitReached', `The limit is ${briefsPerMonth} briefs a month.`);
    }
  };
}
