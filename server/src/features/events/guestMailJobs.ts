import sql from 'sql-template-tag';
import {NIL as NIL_ID} from 'uuid';
import {runInTransaction} from '../../context';
import {enqueueJob, type Job} from '../../jobs/job';
import {MAIL_RETRY_OPTIONS} from '../../mail/mailJob';
import {type GuestMailKind, sendGuestMail} from './guestMail';
import {findTicket} from './ticketQueries';

const BATCH_SIZE = 25;
/** Below the default, so that a new guest's ticket does not wait for a whole event's mail. */
const BULK_PRIORITY = -1;

interface TicketMail {
  brandId: string;
  ticketId: string;
  kind: GuestMailKind;
}

/** Emails one guest. Each attempt reads the ticket again, so an erased guest gets nothing. */
export const ticketMailJob: Job<TicketMail> = {
  name: 'mail-ticket',
  options: MAIL_RETRY_OPTIONS,
  concurrency: 2,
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

/** Queues an email for each of one batch of an event's registered guests, and then the next batch. */
export const eventMailJob: Job<EventMailBatch> = {
  name: 'mail-event-guests',
  options: MAIL_RETRY_OPTIONS,
  run(context, {eventId, kind, afterTicketId = NIL_ID}) {
    return runInTransaction(context, async tx => {
      const tickets = await tx.db.query<Omit<TicketMail, 'kind'>>(sql`
        SELECT id AS "ticketId", brand_id AS "brandId" FROM tickets
        WHERE event_id = ${eventId} AND state = 'registered' AND email IS NOT NULL AND id > ${afterTicketId}
        ORDER BY id LIMIT ${BATCH_SIZE}`);
      for (const ticket of tickets)
        await enqueueJob(
          tx,
          ticketMailJob,
          {...ticket, kind},
          {priority: BULK_PRIORITY},
        );

      const lastTicket = tickets[BATCH_SIZE - 1];
      if (lastTicket)
        await enqueueJob(tx, eventMailJob, {
          eventId,
          kind,
          afterTicketId: lastTicket.ticketId,
        });
    });
  },
};
