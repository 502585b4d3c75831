import sql from 'sql-template-tag';
import {cardLinkMailJob} from '../../../server/src/features/cards/cardLinkMail';
import {
  eventMailJob,
  ticketMailJob,
} from '../../../server/src/features/events/guestMailJobs';
import {mailJob} from '../../../server/src/mail/mailJob';
import {waitUntil} from '../../support/waitUntil';

const MAIL_JOB_NAMES = [
  cardLinkMailJob,
  eventMailJob,
  mailJob,
  ticketMailJob,
].map(job => job.name);

/** Waits until no mail is queued, so that a test can assert that none was sent to `email`. */
export async function listMail({context, inbox}, email) {
  await waitUntil(async () => {
    const unfinishedJobs = await context.db.query(sql`
      SELECT FROM pgboss.job
      WHERE name = ANY(${MAIL_JOB_NAMES}) AND state < 'completed'`);
    return unfinishedJobs.length === 0;
  });
  return inbox.messages.filter(({to}) => to.includes(email));
}
