import sql from 'sql-template-tag';
import {
  eventMailJob,
  ticketMailJob,
} from '../../../server/src/features/events/guestMailJobs';
import {mailJob} from '../../../server/src/mail/mailJob';
import {waitUntil} from '../../support/waitUntil';

/** Waits until no mail is queued, so that a test can assert that none was sent to `email`. */
export async function listMail({context, inbox}, email) {
  await waitUntil(async () => {
    const unfinishedJobs = await context.db.query(sql`
      SELECT FROM pgboss.job
      WHERE name IN (${mailJob.name}, ${eventMailJob.name}, ${ticketMailJob.name}) AND state < 'completed'`);
    return unfinishedJobs.length === 0;
  });
  return inbox.messages.filter(({to}) => to.includes(email));
}
