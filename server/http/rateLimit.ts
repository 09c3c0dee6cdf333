import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitError } from './apiError';

/** Counts one use by `key`, and rejects with a 429 once `key` is past the limit. */
export type RateLimit = (key: string) => Promise<void>;

export function createRateLimit(maxCountPerMinute: number): RateLimit {
  const limiter = new RateLimiterMemory({
    points: maxCountPerMinute,
    duration: 60,
  });
  return async key => {
    await limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw createRateLimitError(Math.ceil(msBeforeNext / 1000));
    });
  };
}
