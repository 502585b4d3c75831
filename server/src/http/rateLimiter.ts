import {Refusal} from '@stampwell/domain';
import {memoize} from 'es-toolkit';
import type {Pool} from 'pg';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {runQueued} from '../db/runQueued';
import {computeHmac} from '../secrets';

/** Declare each limit once, as a module-level constant. */
export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
  message?: string;
}

/** Counts on the pool, so call it before opening a transaction. */
export interface RateLimiter {
  /** Counts an attempt by `subject`, and throws a `rate_limited` refusal past the limit. */
  consume(limit: RateLimit, subject: string): Promise<void>;
  /** Takes back one attempt, for limits that count only failures. */
  refund(limit: RateLimit, subject: string): Promise<void>;
}

export function createRateLimiter(pool: Pool, secret: string): RateLimiter {
  const getStore = memoize(
    (limit: RateLimit) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.maxAttempts,
        duration: limit.windowSeconds,
      }),
  );

  // Subjects are network addresses, email addresses and mobiles, which must not be stored.
  function hashSubject(subject: string): string {
    return computeHmac(secret, 'rate-limit', subject).toString('base64url');
  }

  return {
    async consume(limit, subject) {
      const key = hashSubject(subject);
      try {
        await runQueued(`rate-limit:${limit.name}:${key}`, () =>
          getStore(limit).consume(key),
        );
      } catch (error) {
        throw error instanceof RateLimiterRes
          ? new Refusal('rate_limited', limit.message)
          : error;
      }
    },
    async refund(limit, subject) {
      await getStore(limit).reward(hashSubject(subject));
    },
  };
}
