import {Refusal, type RefusalBody, REFUSALS} from '@stampwell/domain';
import type {AxiosResponse} from 'axios';

/** The server gave no usable response, so a write may or may not have been saved. */
export class ConnectionError extends Error {
  /** The HTTP status, if there was a response. */
  readonly status?: number;

  constructor(status?: number) {
    super(
      status === undefined
        ? 'The request received no response.'
        : `The response with status ${status} is not an API result or refusal.`,
    );
    this.name = 'ConnectionError';
    this.status = status;
  }
}

function isRefusalBody(body: unknown): body is RefusalBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'error' in body &&
    'message' in body
  );
}

export function toApiError(
  response?: AxiosResponse<unknown>,
): Refusal | ConnectionError {
  if (!response || response.status >= 500 || !isRefusalBody(response.data)) {
    return new ConnectionError(response?.status);
  }
  const {error, message, ...details} = response.data;
  // A newer server can send a code that this build does not know.
  return new Refusal(
    error in REFUSALS ? error : 'invalid_input',
    message,
    details,
  );
}

/** The sentence to show the user for a failed call. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (!(error instanceof ConnectionError)) {
    return 'Something went wrong. Please try again.';
  }
  return error.status === undefined
    ? 'No connection. Check your internet and try again.'
    : new Refusal('unavailable').message;
}
