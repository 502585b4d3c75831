import {formatCount, Refusal} from '@stampwell/domain';
import type {Request} from 'express';
import type {Logger} from 'pino';
import {isDatabaseUnavailable} from '../db/errors';

/** The shape of the errors that Express and its body parsers throw. */
interface HttpError {
  status?: number;
  type?: string;
  limit?: number;
}

function translateClientError(error: unknown): Refusal | undefined {
  const {status = 500, type, limit} = Object(error) as HttpError;
  if (status >= 500) return undefined;
  if (limit)
    return new Refusal(
      'too_large',
      `The request is larger than the limit of ${formatCount(limit)} bytes.`,
    );
  if (type === 'entity.parse.failed')
    return new Refusal(
      'invalid_input',
      'The request body is not a valid JSON object.',
    );
  return new Refusal(
    'invalid_input',
    'The request’s address, headers or body could not be decoded.',
  );
}

/** Converts any error to the refusal that the client sees, and logs it if it was unexpected. */
export function translateError(
  error: unknown,
  request: Request,
  logger: Logger,
): Refusal {
  if (error instanceof Refusal) return error;
  const clientRefusal = translateClientError(error);
  if (clientRefusal) return clientRefusal;

  // The route pattern, because the URL can hold a secret token or a mobile.
  const details = {
    err: error,
    method: request.method,
    route: request.route?.path,
  };
  if (isDatabaseUnavailable(error)) {
    logger.warn(details, 'Database unavailable');
    return new Refusal('unavailable');
  }
  logger.error(details, 'Request failed');
  return new Refusal('internal');
}
