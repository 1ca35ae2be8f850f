/**
 * A rate limit is `{ action, limit, windowSeconds, scope?, getKey? }`. `action` is the customer's word for what
 * is limited, and `scope` separates two limits on one action. The counters are shared by all server processes.
 */
import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { queryRows } from '../database/query.js';
import { ApiError } from './ApiError.js';
import { getClientAddress } from './clientAddress.js';

function createLimiter({ pool, config }, { action, scope = 'default', limit, windowSeconds }) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: `${action}:${scope}`,
    points: limit * config.rateLimitMultiplier,
    duration: windowSeconds,
  });
}

function createRefusal({ action, windowSeconds }, limiter, counter) {
  const retryAfterSeconds = Math.ceil(counter.msBeforeNext / 1000);
  return new ApiError('rate_limited', { action, limit: limiter.points, windowSeconds, retryAfterSeconds });
}

/** Counts one use by `key`, and throws a 429 when that exceeds `rateLimit`. */
export async function consumeRateLimit(context, rateLimit, key) {
  const limiter = createLimiter(context, rateLimit);
  await limiter.consume(hash('sha256', key)).catch((rejection) => {
    throw rejection instanceof RateLimiterRes ? createRefusal(rateLimit, limiter, rejection) : rejection;
  });
}

/** Throws a 429 when `key` has no use of `rateLimit` left. It counts nothing. */
export async function checkRateLimit(context, rateLimit, key) {
  const limiter = createLimiter(context, rateLimit);
  const counter = await limiter.get(hash('sha256', key));
  if (counter?.remainingPoints === 0) throw createRefusal(rateLimit, limiter, counter);
}

function getClientKey(input) {
  return (input.user ?? input.staff)?.id ?? getClientAddress(input);
}

/** Counts a request against each of a route's limits: by `getKey(input)`, else by account, else by address. */
export async function enforceRateLimits(context, { rateLimits = [] }, input) {
  for (const { getKey = getClientKey, ...rateLimit } of rateLimits) {
    await consumeRateLimit(context, rateLimit, getKey(input));
  }
}

export const deleteExpiredRateLimitsJob = {
  name: 'delete-expired-rate-limits',
  cron: '*/15 * * * *',
  run: ({ pool }) => queryRows(pool, 'DELETE FROM rate_limits WHERE expire < $1', [Date.now()]),
};
