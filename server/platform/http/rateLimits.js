import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './ApiError.js';

/**
 * Returns `consumeAttempt(key)`, which throws a 429 after `limit` calls with one `key` in `windowSeconds`.
 * `action` is the customer's word for what is limited, and `scope` separates two limits on one action.
 */
function createRateLimit({ pool, config }, { action, scope = 'default', limit, windowSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: `${action}:${scope}`,
    points: limit * config.rateLimitMultiplier,
    duration: windowSeconds,
  });
  return async (key) => {
    try {
      await limiter.consume(hash('sha256', key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      throw new ApiError('rate_limited', { action, limit: limiter.points, windowSeconds, retryAfterSeconds });
    }
  };
}

/** Returns `enforceRateLimits(input)`. Each definition is the options of `createRateLimit` plus `getKey(input)`. */
export function createRateLimits(context, definitions = []) {
  const limits = definitions.map((definition) => [definition.getKey, createRateLimit(context, definition)]);
  return async (input) => {
    for (const [getKey, consumeAttempt] of limits) await consumeAttempt(getKey(input));
  };
}
