import sql from 'sql-template-tag';
import {NIL as NIL_ID} from 'uuid';
import {runInTransaction} from '../../context';
import {enqueueJob, type Job} from '../../jobs/job';
import {sendGuestMail} from './guestMail';
import {findTicket, type TicketRow} from './ticketQueries';

const BATCH_SIZE = 25;
const RETRY_OPTIONS = {
  retryLimit: 10,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 60,
};

interface TicketMail {
  brandId: string;
  ticketId: string;
  kind: 'registered' | 'ticket_cancelled';
}

/** Emails one guest. It is a job, so that the message is not composed under the event's lock. */
export const ticketMailJob: Job<TicketMail> = {
  name: 'mail-ticket',
  options: RETRY_OPTIONS,
  async run(context, {brandId, ticketId, kind}) {
    const ticket = await findTicket(context.db, brandId, ticketId);
    if (ticket) await sendGuestMail(context, ticket, kind);
  },
};

interface EventMailBatch {
  eventId: string;
  kind: 'event_changed' | 'event_cancelled';
  afterTicketId?: string;
}

/** Emails one batch of an event's registered guests, and queues the next batch. */
export const eventMailJob: Job<EventMailBatch> = {
  name: 'mail-event-guests',
  options: RETRY_OPTIONS,
  run(context, {eventId, kind, afterTicketId = NIL_ID}) {
    return runInTransaction(context, async tx => {
      const tickets = await tx.db.query<
        Pick<TicketRow, 'id' | 'email' | 'token'>
      >(sql`
        SELECT id, email, token FROM tickets
        WHERE event_id = ${eventId} AND state = 'registered' AND email IS NOT NULL AND id > ${afterTicketId}
        ORDER BY id LIMIT ${BATCH_SIZE}`);
      for (const ticket of tickets) await sendGuestMail(tx, ticket, kind);

      const lastTicket = tickets[BATCH_SIZE - 1];
      if (lastTicket)
        await enqueueJob(tx, eventMailJob, {
          eventId,
          kind,
          afterTicketId: lastTicket.id,
        });
    });
  },
};
