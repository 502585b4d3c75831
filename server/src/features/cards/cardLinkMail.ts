import {secondsInDay} from 'date-fns/constants';
import sql from 'sql-template-tag';
import type {Context} from '../../context';
import type {RateLimit} from '../../http/rateLimiter';
import {enqueueJob, type Job} from '../../jobs/job';
import {MAIL_RETRY_OPTIONS} from '../../mail/mailJob';
import {buildTokenUrl} from '../../urls';

const BURST_LIMIT: RateLimit = {
  name: 'card-link-mail-burst',
  maxAttempts: 1,
  windowSeconds: 600,
};
const DAILY_LIMIT: RateLimit = {
  name: 'card-link-mail',
  maxAttempts: 3,
  windowSeconds: secondsInDay,
};

/** It stores only the id and composes the message on each attempt, so a deletion leaves nothing to send. */
export const cardLinkMailJob: Job<{customerId: string}> = {
  name: 'mail-card-link',
  options: MAIL_RETRY_OPTIONS,
  async run({db, mailer, settings}, {customerId}) {
    const card = await db.queryFirst<{
      email: string;
      brandName: string;
      token: string;
    }>(sql`
      SELECT c.email, b.name AS "brandName", card.token
      FROM customers c
      JOIN brands b ON b.id = c.brand_id
      JOIN cards card ON card.customer_id = c.id AND card.voided_at IS NULL
      WHERE c.id = ${customerId} AND c.email IS NOT NULL`);
    if (!card) return;

    const cardUrl = buildTokenUrl(settings, 'card', card.token);
    await mailer.send({
      to: card.email,
      subject: `Your ${card.brandName} card`,
      text: `Here is your ${card.brandName} loyalty card:\n\n${cardUrl}\n\nKeep the link to yourself: anyone who has it can open your card.\n\nWe sent this because your mobile number was typed on the join page. If that was not you, there is nothing to do. Your card was not shown or changed.\n`,
    });
  },
};

/**
 * Emails the card's link to the address on file, if there is one. Anyone who knows the mobile
 * can cause this, so it is limited per customer and reports no outcome.
 */
export async function sendCardLink(
  context: Context,
  customerId: string,
): Promise<void> {
  const isWithinLimits =
    (await context.rateLimiter.tryConsume(BURST_LIMIT, customerId)) &&
    (await context.rateLimiter.tryConsume(DAILY_LIMIT, customerId));
  if (isWithinLimits) await enqueueJob(context, cardLinkMailJob, {customerId});
}
