import {Refusal} from '@stampwell/domain';
import type {Context} from '../context';
import type {RateLimit} from './rateLimiter';

/** Counts an attempt by `subject`, and returns false instead of throwing past the limit. */
export async function tryConsume(
  {rateLimiter}: Context,
  limit: RateLimit,
  subject: string,
): Promise<boolean> {
  try {
    await rateLimiter.consume(limit, subject);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}
