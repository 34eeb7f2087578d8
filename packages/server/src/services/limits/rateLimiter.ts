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
    code_per_email: createHourlyLimiter('code_per_email', 5),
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

export interface RateLimiter {
  /** Counts one use by `key`. Rejects with `rate_limited` past the limit. */
  consume(limitName: LimitName, key: string): Promise<void>;
  /** Takes back one counted use. */
  refund(limitName: LimitName, key: string): Promise<void>;
}

export function createRateLimiter(
  pool: pg.Pool,
  readLimitPerMinute: number
): RateLimiter {
  const limiters = createLimiters(pool, readLimitPerMinute);

  return {
    async consume(limitName, key) {
      const limiter = limiters[limitName];
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError(
          'rate_limited',
          `The ${limitName} limit is ${limiter.points} per ${limiter.duration} s`,
          {
            retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1_000),
          }
        );
      }
    },

    async refund(limitName, key) {
      await limiters[limitName].reward(key);
    },
  };
}
