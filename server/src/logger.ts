import {DatabaseError} from 'pg';
import {type DestinationStream, type Logger, pino} from 'pino';

/** PostgreSQL's messages of this SQLSTATE class quote the rejected value. */
const DATA_EXCEPTION_CLASS = '22';

/** Keeps only known properties, because libraries attach requests and row values to errors. */
function serializeError(error: Error & {code?: unknown}) {
  if (
    error instanceof DatabaseError &&
    error.code?.startsWith(DATA_EXCEPTION_CLASS)
  ) {
    return {
      code: error.code,
      stack: error.stack?.replace(error.message, 'data exception'),
    };
  }
  return {code: error.code, message: error.message, stack: error.stack};
}

/** Log an error under the key `err`, which is the one that gets serialized safely. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}

/** pg-boss does not await its own bookkeeping, so a database outage would otherwise end the process. */
export function logUnhandledRejections(logger: Logger): void {
  process.on('unhandledRejection', err =>
    logger.error({err}, 'Unhandled rejection'),
  );
}
