import {EncryptJWT, errors, jwtDecrypt} from 'jose';
import type {Context} from '../context';
import {enqueueJob, type Job} from '../jobs/job';
import {computeHmac} from '../secrets';
import type {MailMessage} from './mailer';

const DEFAULT_LIFETIME_MINUTES = 3 * 24 * 60;

/** With this back-off, the retries last about three days. */
export const MAIL_RETRY_OPTIONS = {
  retryLimit: 17,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 60,
};

function deriveEncryptionKey({settings}: Context): Uint8Array {
  return Uint8Array.from(computeHmac(settings.secret, 'mail-queue'));
}

export const mailJob: Job<{encryptedMessage: string}> = {
  name: 'send-mail',
  options: MAIL_RETRY_OPTIONS,
  concurrency: 3,
  async run(context, {encryptedMessage}) {
    try {
      const {payload} = await jwtDecrypt<{message: MailMessage}>(
        encryptedMessage,
        deriveEncryptionKey(context),
      );
      await context.mailer.send(payload.message);
    } catch (error) {
      if (!(error instanceof errors.JWTExpired)) throw error;
      context.logger.warn(
        'Dropped an email that could not be sent within its lifetime',
      );
    }
  },
};

/**
 * Queues an email, which is retried for `lifetimeMinutes`.
 * It is stored encrypted, because it holds codes, secret links and personal details.
 */
export async function enqueueMail(
  context: Context,
  message: MailMessage,
  lifetimeMinutes = DEFAULT_LIFETIME_MINUTES,
): Promise<void> {
  const encryptedMessage = await new EncryptJWT({message})
    .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
    .setExpirationTime(`${lifetimeMinutes} minutes`)
    .encrypt(deriveEncryptionKey(context));
  // Shortest lifetime first, so that a sign-in code cannot expire behind a backlog.
  await enqueueJob(
    context,
    mailJob,
    {encryptedMessage},
    {priority: -lifetimeMinutes},
  );
}
