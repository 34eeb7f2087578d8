// Rate limits. Write counters are rows, so every server process shares them.

import type pg from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { ApiError } from '../errors/ApiError';

function createLimiters(pool: pg.Pool, readLimitPerMinute: number) {
  const createHourlyLimiter = (keyPrefix: string, points: number) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      duration: 3_600,
      keyPrefix,
      points,
    });

  return {
    request: new RateLimiterMemory({
      points: readLimitPerMinute,
      duration: 60,
    }),
    code_per_email_and_ip: createHourlyLimiter('code_per_email_and_ip', 5),
    code_per_email: createHourlyLimiter('code_per_email', 15),
    code_per_ip: createHourlyLimiter('code_per_ip', 300),
    post: createHourlyLimiter('post', 30),
    photo: createHourlyLimiter('photo', 120),
    vote: createHourlyLimiter('vote', 200),
    question: createHourlyLimiter('question', 30),
    answer: createHourlyLimiter('answer', 60),
    update: createHourlyLimiter('update', 60),
    report: createHourlyLimiter('report', 30),
  };
}

type LimitName = keyof ReturnType<typeof createLimiters>;

export type Counter = [limitName: LimitName, key: string];

export interface RateLimiter {
  /** Increments the counter of `key`. Rejects with `rate_limited` above the limit. */
  consume(limitName: LimitName, key: string): Promise<void>;
  /** Rejects as `consume` would, without incrementing the counter. */
  assertAvailable(limitName: LimitName, key: string): Promise<void>;
  /** Increments all `counters`, or none if one would exceed its limit. */
  consumeAll(counters: Counter[]): Promise<void>;
  /** Decrements all `counters`. */
  refundAll(counters: Counter[]): Promise<void>;
}

export function createRateLimiter(
  pool: pg.Pool,
  readLimitPerMinute: number
): RateLimiter {
  const limiters = createLimiters(pool, readLimitPerMinute);

  function createLimitError(
    limitName: LimitName,
    usage: RateLimiterRes
  ): ApiError {
    const { points, duration } = limiters[limitName];
    return new ApiError(
      'rate_limited',
      `The ${limitName} limit is ${points} per ${duration} s`,
      { retryAfterSeconds: Math.ceil(usage.msBeforeNext / 1_000) }
    );
  }

  async function assertAvailable(
    limitName: LimitName,
    key: string
  ): Promise<void> {
    const usage = await limiters[limitName].get(key);
    if (usage?.remainingPoints === 0) throw createLimitError(limitName, usage);
  }

  async function consume(limitName: LimitName, key: string): Promise<void> {
    try {
      await limiters[limitName].consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw createLimitError(limitName, rejection);
    }
  }

  async function refundAll(counters: Counter[]): Promise<void> {
    for (const [limitName, key] of counters)
      await limiters[limitName].reward(key);
  }

  async function consumeAll(counters: Counter[]): Promise<void> {
    for (const [index, counter] of counters.entries()) {
      try {
        await consume(...counter);
      } catch (error) {
        // A rejected `consume` also increments its counter.
        if (error instanceof ApiError)
          await refundAll(counters.slice(0, index + 1));
        throw error;
      }
    }
  }

  return { assertAvailable, consume, consumeAll, refundAll };
}
