import {type Brand, type BrandEvent, Refusal} from '@stampwell/domain';
import sql from 'sql-template-tag';
import {type Context, runInTransaction} from '../../context';
import type {Database} from '../../db/database';
import {toSearchName} from '../../db/nameSearch';
import {enqueueJob} from '../../jobs/job';
import type {ActiveCard} from '../cards/cardDescription';
import {getProfile} from '../customers/queries';
import {lockAccount} from '../ledger/accounts';
import {findEventPage, lockEventRow} from './eventQueries';
import {ticketMailJob} from './guestMailJobs';
import type {Guest, TicketRow} from './ticketQueries';
import {isEventOpen, registerGuest} from './tickets';

const MAX_CARD_EVENTS = 10;

export interface CardEvent {
  event: BrandEvent;
  /** Set if the card's holder has registered. */
  ticketToken: string | undefined;
}

function findCustomerTickets(
  db: Database,
  customerId: string,
  eventIds: string[],
) {
  return db.query<Pick<TicketRow, 'eventId' | 'token'>>(sql`
    SELECT event_id AS "eventId", token FROM tickets
    WHERE customer_id = ${customerId} AND event_id = ANY(${eventIds}) AND state <> 'cancelled'`);
}

function findGuestTicket(
  db: Database,
  brandId: string,
  eventId: string,
  {guestName, email}: Guest,
) {
  return db.queryFirst<Pick<TicketRow, 'id'>>(sql`
    SELECT id FROM tickets
    WHERE brand_id = ${brandId} AND email = ${email} AND event_id = ${eventId}
      AND search_name = ${toSearchName(guestName)} AND state <> 'cancelled'`);
}

/** Registers a guest and emails the ticket. One name and address get one seat. */
export function issueTicket(
  context: Context,
  brand: Brand,
  eventId: string,
  guest: Guest,
): Promise<TicketRow> {
  return runInTransaction(context, async tx => {
    await lockEventRow(tx.db, brand.id, eventId);
    if (await findGuestTicket(tx.db, brand.id, eventId, guest)) {
      throw new Refusal(
        'duplicate',
        'A ticket in this name has already been sent to this email address. Look in the inbox, or give the name at the door.',
      );
    }
    const ticket = await registerGuest(tx, brand, eventId, guest);
    await enqueueJob(tx, ticketMailJob, {
      brandId: brand.id,
      ticketId: ticket.id,
      kind: 'registered',
    });
    return ticket;
  });
}

/** Returns the token of the holder's ticket, and issues the ticket if they have none. */
export function registerCardHolder(
  context: Context,
  {brand, customerId}: ActiveCard,
  eventId: string,
): Promise<string> {
  return runInTransaction(context, async tx => {
    await lockAccount(tx, brand, customerId);
    const [existing] = await findCustomerTickets(tx.db, customerId, [eventId]);
    if (existing) return existing.token;

    const {name, email} = await getProfile(tx.db, customerId);
    const ticket = await issueTicket(tx, brand, eventId, {
      guestName: name,
      email,
      customerId,
    });
    return ticket.token;
  });
}

/** The brand's next events, soonest first. */
export async function listCardEvents(
  context: Context,
  {brand, customerId}: ActiveCard,
): Promise<CardEvent[]> {
  const upcomingEvents = await findEventPage(context, brand, 'upcoming');
  const events = upcomingEvents.filter(isEventOpen).slice(0, MAX_CARD_EVENTS);
  const tickets = await findCustomerTickets(
    context.db,
    customerId,
    events.map(event => event.id),
  );
  return events.map(event => ({
    event,
    ticketToken: tickets.find(ticket => ticket.eventId === event.id)?.token,
  }));
}
