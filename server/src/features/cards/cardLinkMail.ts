import type {Brand} from '@stampwell/domain';
import {secondsInDay} from 'date-fns/constants';
import type {Context} from '../../context';
import type {RateLimit} from '../../http/rateLimiter';
import {tryConsume} from '../../http/tryConsume';
import {enqueueMail} from '../../mail/mailJob';
import {getCustomerDetail} from '../customers/detail';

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

/**
 * Emails the card's link to the address on file, if there is one. Anyone who knows the mobile
 * can cause this, so it is limited per customer and reports no outcome.
 */
export async function sendCardLink(
  context: Context,
  brand: Brand,
  customerId: string,
): Promise<void> {
  const isWithinLimits =
    (await tryConsume(context, BURST_LIMIT, customerId)) &&
    (await tryConsume(context, DAILY_LIMIT, customerId));
  if (!isWithinLimits) return;

  const {email, cardUrl} = await getCustomerDetail(context, brand, customerId);
  if (!email) return;
  await enqueueMail(context, {
    to: email,
    subject: `Your ${brand.name} card`,
    text: `Here is your ${brand.name} loyalty card:\n\n${cardUrl}\n\nKeep the link to yourself: anyone who has it can open your card.\n\nWe sent this because your mobile number was typed on the join page. If that was not you, there is nothing to do. Your card was not shown or changed.\n`,
  });
}
