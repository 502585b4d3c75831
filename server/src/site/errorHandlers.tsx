import {Refusal, type RefusalCode} from '@stampwell/domain';
import type {ErrorRequestHandler, RequestHandler} from 'express';
import type {Context} from '../context';
import {translateError} from '../http/errors';
import {ErrorPage} from './components/ErrorPage';
import {readFormValues} from './forms/formState';
import {sendPage} from './sendPage';

const RETRYABLE_CODES: RefusalCode[] = [
  'unauthorized',
  'rate_limited',
  'internal',
  'unavailable',
];

export const rejectUnknownPath: RequestHandler = () => {
  throw new Refusal(
    'not_found',
    'There is no page at this address. Check the link and try again.',
  );
};

export function sendErrorPage({logger}: Context): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const refusal = translateError(error, request, logger);
    if (response.headersSent) {
      // A broken connection tells the browser that a download is incomplete.
      response.destroy();
      return;
    }

    const canRetry = request.body && RETRYABLE_CODES.includes(refusal.code);
    response.removeHeader('Content-Disposition');
    sendPage(
      response,
      <ErrorPage
        refusal={refusal}
        retryValues={canRetry ? readFormValues(request) : undefined}
      />,
      refusal.status,
    );
  };
}
