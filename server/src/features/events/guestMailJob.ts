import sql from 'sql-template-tag';
import {NIL as NIL_ID} from 'uuid';
import {runInTransaction} from '../../context';
import {enqueueJob, type Job} from '../../jobs/job';
import {sendGuestMail} from './guestMail';
import type {TicketRow} from './ticketQueries';

const BATCH_SIZE = 25;

interface GuestMailBatch {
  eventId: string;
  kind: 'event_changed' | 'event_cancelled';
  afterTicketId?: string;
}

/** Emails one batch of an event's registered guests, and queues the next batch. */
export const guestMailJob: Job<GuestMailBatch> = {
  name: 'mail-event-guests',
  options: {
    retryLimit: 10,
    retryDelay: 2,
    retryBackoff: true,
    expireInSeconds: 60,
  },
  run(context, {eventId, kind, afterTicketId = NIL_ID}) {
    return runInTransaction(context, async tx => {
      // A change is no longer announced once the event has been cancelled.
      const tickets = await tx.db.query<
        Pick<TicketRow, 'id' | 'email' | 'token'>
      >(sql`
        SELECT t.id, t.email, t.token FROM tickets t JOIN events e ON e.id = t.event_id
        WHERE t.event_id = ${eventId} AND t.state = 'registered' AND t.email IS NOT NULL
          AND t.id > ${afterTicketId} AND (e.cancelled_at IS NULL OR ${kind === 'event_cancelled'})
        ORDER BY t.id LIMIT ${BATCH_SIZE}`);
      for (const ticket of tickets) await sendGuestMail(tx, ticket, kind);

      const lastTicket = tickets[BATCH_SIZE - 1];
      if (lastTicket)
        await enqueueJob(tx, guestMailJob, {
          eventId,
          kind,
          afterTicketId: lastTicket.id,
        });
    });
  },
};
