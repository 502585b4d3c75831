import {Refusal} from '@stampwell/domain';
import {addMinutes} from 'date-fns';
import {secondsInDay} from 'date-fns/constants';
import sql from 'sql-template-tag';
import {type Context, runInTransaction} from '../../context';
import type {RateLimit} from '../../http/rateLimiter';
import {enqueueMail} from '../../mail/mailJob';
import {computeHmac, generateCode} from '../../secrets';
import {listMemberships} from '../brands/memberQueries';

const CODE_LIFETIME_MINUTES = 10;
const ATTEMPTS_PER_CODE = 5;

const DAILY_CODE_LIMIT: RateLimit = {
  name: 'email-codes',
  maxAttempts: 15,
  windowSeconds: secondsInDay,
  message:
    'Too many codes were requested for this address. Try again tomorrow.',
};

const DAILY_WRONG_CODE_LIMIT: RateLimit = {
  name: 'wrong-email-codes',
  maxAttempts: 20,
  windowSeconds: secondsInDay,
  message:
    'Too many wrong codes were entered for this address. Try again tomorrow.',
};

function hashCode({settings}: Context, email: string, code: string): Buffer {
  return computeHmac(settings.secret, 'email-code', email, code);
}

/**
 * Emails a code to a member, or to any address if `allowsNewAddress` is set.
 * The outcome, limits included, does not reveal whether the address is known.
 */
export async function sendEmailCode(
  context: Context,
  email: string,
  {allowsNewAddress = false} = {},
): Promise<void> {
  await context.rateLimiter.consume(DAILY_CODE_LIMIT, email);
  const memberships = await listMemberships(context.db, email);
  if (memberships.length === 0 && !allowsNewAddress) return;

  const code = generateCode(6, '0123456789');
  const expiresAt = addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES);
  const message = {
    to: email,
    subject: `${code} is your Stampwell code`,
    text: `Your Stampwell sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this email.\n`,
  };
  await runInTransaction(context, async tx => {
    await tx.db.query(sql`
      INSERT INTO email_codes (email, code_hash, attempts_left, expires_at)
      VALUES (${email}, ${hashCode(tx, email, code)}, ${ATTEMPTS_PER_CODE}, ${expiresAt})
      ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash,
        attempts_left = excluded.attempts_left, expires_at = excluded.expires_at`);
    await enqueueMail(tx, message, CODE_LIFETIME_MINUTES);
  });
}

/**
 * Uses the code up, or throws. Call it outside a transaction, so that a failure stays counted.
 * `onAccepted` commits together with the code's use.
 */
export async function consumeEmailCode(
  context: Context,
  email: string,
  code: string,
  onAccepted?: (tx: Context) => Promise<unknown>,
): Promise<void> {
  await context.rateLimiter.consume(DAILY_WRONG_CODE_LIMIT, email);

  const codeHash = hashCode(context, email, code);
  const isCorrect = await runInTransaction(context, async tx => {
    const attempt = await tx.db.queryFirst<{isCorrect: boolean}>(sql`
      UPDATE email_codes
      SET attempts_left = CASE WHEN code_hash = ${codeHash} THEN 0 ELSE attempts_left - 1 END
      WHERE email = ${email} AND attempts_left > 0 AND expires_at > ${context.clock.now()}
      RETURNING code_hash = ${codeHash} AS "isCorrect"`);
    if (attempt?.isCorrect) await onAccepted?.(tx);
    return attempt?.isCorrect;
  });
  if (!isCorrect) throw new Refusal('wrong_code');

  await context.rateLimiter.refund(DAILY_WRONG_CODE_LIMIT, email);
}
