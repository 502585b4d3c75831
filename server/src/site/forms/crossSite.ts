import {Refusal} from '@stampwell/domain';
import type {Request, RequestHandler} from 'express';
import type {Settings} from '../../settings';

const SAFE_METHODS = ['GET', 'HEAD', 'OPTIONS'];

/**
 * Browsers send Sec-Fetch-Site to secure origins and Origin with every post, and no page can
 * forge either. A request with neither is not from a browser, so it has no ambient cookies.
 */
function isCrossOrigin(request: Request, {publicUrl}: Settings): boolean {
  const fetchSite = request.get('Sec-Fetch-Site');
  if (fetchSite) return !['same-origin', 'none'].includes(fetchSite);

  const origin = request.get('Origin');
  const ownOrigins = [publicUrl, `${request.protocol}://${request.host}`];
  return origin !== undefined && !ownOrigins.includes(origin);
}

export function rejectCrossSitePosts(settings: Settings): RequestHandler {
  return (request, _response, next) => {
    if (
      !SAFE_METHODS.includes(request.method) &&
      isCrossOrigin(request, settings)
    ) {
      throw new Refusal(
        'forbidden',
        'This form was sent from another website, so nothing was saved.',
      );
    }
    next();
  };
}
