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
  /** Counts an attempt by `subject`, and returns whether it is within the limit. */
  tryConsume(limit: RateLimit, subject: string): Promise<boolean>;
  /** As `tryConsume`, but throws a `rate_limited` refusal past the limit. */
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

  async function tryConsume(
    limit: RateLimit,
    subject: string,
  ): Promise<boolean> {
    const key = hashSubject(subject);
    try {
      await runQueued(`rate-limit:${limit.name}:${key}`, () =>
        getStore(limit).consume(key),
      );
      return true;
    } catch (error) {
      if (error instanceof RateLimiterRes) return false;
      throw error;
    }
  }

  return {
    tryConsume,
    async consume(limit, subject) {
      if (!(await tryConsume(limit, subject)))
        throw new Refusal('rate_limited', limit.message);
    },
    async refund(limit, subject) {
      await getStore(limit).reward(hashSubject(subject));
    },
  };
}
