import type {Request} from 'express';
import type {Context} from '../../context';
import type {RateLimit} from '../../http/rateLimiter';

/** A full café shares one network address, and some of its customers mistype. */
const PUBLIC_FORM_LIMIT: RateLimit = {
  name: 'public-forms',
  maxAttempts: 200,
  windowSeconds: 600,
  message:
    'Too many forms were sent from this network. Wait a few minutes, or switch to mobile data.',
};

export function limitPublicFormRate(
  {rateLimiter}: Context,
  request: Request,
  brandId: string,
): Promise<void> {
  return rateLimiter.consume(PUBLIC_FORM_LIMIT, `${brandId} ${request.ip}`);
}
