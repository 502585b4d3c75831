import {
  type Brand,
  type BrandEvent,
  Refusal,
  type TicketQuery,
} from '@stampwell/domain';
import {type Context, runInTransaction} from '../../context';
import {eraseActionResults} from '../actions/actionKeys';
import {getEvent, lockEvent, publishEventChange} from './events';
import {
  eraseTicketRows,
  findTicket,
  findTicketPage,
  type Guest,
  insertTicket,
  lockTicketEventRows,
  matchCustomerTickets,
  saveTicketState,
  type TicketRow,
  toTicket,
} from './ticketQueries';

export async function getTicket(
  {db}: Context,
  brand: Brand,
  id: string,
): Promise<TicketRow> {
  const ticket = await findTicket(db, brand.id, id);
  if (!ticket) throw new Refusal('not_found', 'We could not find that ticket.');
  return ticket;
}

/** Reads a ticket while holding its event's lock. */
export async function lockTicket(tx: Context, brand: Brand, id: string) {
  const {eventId} = await getTicket(tx, brand, id);
  const event = await lockEvent(tx, brand, eventId);
  return {event, ticket: await getTicket(tx, brand, id)};
}

export async function listTickets(
  context: Context,
  brand: Brand,
  eventId: string,
  query: TicketQuery,
) {
  const event = await getEvent(context, brand, eventId);
  const {items, nextCursor} = await findTicketPage(context.db, event.id, query);
  return {items: items.map(row => toTicket(row, brand)), nextCursor, event};
}

export function isEventOpen({state}: BrandEvent): boolean {
  return state === 'upcoming' || state === 'today';
}

/** Why the event takes no further guest, or undefined if it does. */
export function findRegistrationRefusal(
  event: BrandEvent,
): Refusal | undefined {
  if (!isEventOpen(event)) return new Refusal('event_closed');
  const isFull =
    event.capacity !== null && event.registeredCount >= event.capacity;
  return isFull ? new Refusal('event_full') : undefined;
}

export function registerGuest(
  context: Context,
  brand: Brand,
  eventId: string,
  guest: Guest,
): Promise<TicketRow> {
  return runInTransaction(context, async tx => {
    const refusal = findRegistrationRefusal(
      await lockEvent(tx, brand, eventId),
    );
    if (refusal) throw refusal;

    const ticket = await insertTicket(
      tx.db,
      brand.id,
      eventId,
      guest,
      tx.clock.now(),
    );
    await publishEventChange(tx, brand, eventId);
    return ticket;
  });
}

export function cancelTicket(
  context: Context,
  brand: Brand,
  id: string,
): Promise<TicketRow> {
  return runInTransaction(context, async tx => {
    const {event} = await lockTicket(tx, brand, id);
    const ticket = await saveTicketState(tx.db, id, 'cancelled');
    await publishEventChange(tx, brand, event.id);
    return ticket;
  });
}

/** Erases a deleted customer from the guest lists, and frees the seats that they had not used. */
export async function eraseCustomerTickets(
  tx: Context,
  brand: Brand,
  customerId: string,
  isSelfService: boolean,
): Promise<void> {
  const condition = matchCustomerTickets(customerId, isSelfService);
  const events = await lockTicketEventRows(tx.db, condition);
  const tickets = await eraseTicketRows(tx.db, condition);
  await eraseActionResults(
    tx.db,
    tickets.map(ticket => ticket.id),
  );
  for (const event of events) await publishEventChange(tx, brand, event.id);
}
