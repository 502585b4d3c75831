import type {Context} from '../../context';
import type {RateLimit} from '../../http/rateLimiter';

const MAX_MESSAGE_COUNT = 5;
const MAX_MESSAGE_LENGTH = 500;
/** Matches URLs, tokens, serial numbers, device identifiers and card numbers. */
const IDENTIFIER_PATTERN = /https?:\/\/\S+|[\w-]{20,}|\d{8,}/g;

/** One count for all callers, because the call has no authentication. */
const DEVICE_LOG_LIMIT: RateLimit = {
  name: 'apple-device-log',
  maxAttempts: 60,
  windowSeconds: 60,
};

/** Logs Wallet's own error reports, which are the only way to learn why an iPhone rejected a pass. */
export async function logDeviceMessages(
  {logger, rateLimiter}: Context,
  messages: string[],
): Promise<void> {
  await rateLimiter.consume(DEVICE_LOG_LIMIT, 'all');
  const reports = messages
    .slice(0, MAX_MESSAGE_COUNT)
    .map(message =>
      message
        .replace(IDENTIFIER_PATTERN, '[redacted]')
        .slice(0, MAX_MESSAGE_LENGTH),
    );
  logger.warn({reports}, 'Apple Wallet reported a problem');
}
