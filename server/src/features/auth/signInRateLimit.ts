import type {Request} from 'express';
import type {Context} from '../../context';
import type {RateLimit} from '../../http/rateLimiter';

const SIGN_IN_LIMIT: RateLimit = {
  name: 'sign-in',
  maxAttempts: 600,
  windowSeconds: 60,
  message:
    'Too many sign-in attempts from this network. Wait a minute and try again.',
};

/** Bounds the load from one address. The lockout and the code limits are what stop guessing. */
export function limitSignInRate(
  {rateLimiter}: Context,
  request: Request,
): Promise<void> {
  return rateLimiter.consume(SIGN_IN_LIMIT, request.ip ?? '');
}
