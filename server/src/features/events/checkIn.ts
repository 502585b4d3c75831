import {
  type Brand,
  type BrandEvent,
  type CheckInResult,
  classifyScannedCode,
  normalizeCode,
} from '@stampwell/domain';
import {type Context, runInTransaction} from '../../context';
import {publishEventChange} from './events';
import {
  findTicketByCode,
  saveTicketState,
  type TicketRow,
  toTicket,
} from './ticketQueries';
import {lockTicket} from './tickets';

/** Why the ticket cannot be used, or undefined if it can. */
export function findInvalidReason(
  ticket: TicketRow,
  event: BrandEvent,
): string | undefined {
  if (event.state === 'cancelled') return 'The event was cancelled.';
  if (ticket.state === 'cancelled' || ticket.isErased)
    return 'This ticket was cancelled.';
  if (event.state === 'over') return 'The event is over.';
  return undefined;
}

function describeArrival(row: TicketRow, brand: Brand) {
  const ticket = toTicket(row, brand);
  return {ticket, arrivedAt: ticket.arrivedAt ?? undefined};
}

export function checkInTicket(
  context: Context,
  brand: Brand,
  code: string,
): Promise<CheckInResult> {
  return runInTransaction(context, async tx => {
    const match =
      classifyScannedCode(code) === 'ticket' &&
      (await findTicketByCode(tx.db, brand.id, normalizeCode(code)));
    if (!match) return {result: 'not_valid'};

    const {ticket, event} = await lockTicket(tx, brand, match.id);
    const reason = findInvalidReason(ticket, event);
    if (reason)
      return {
        result: 'not_valid',
        reason,
        ticket: toTicket(ticket, brand),
        event,
      };
    if (ticket.state === 'arrived')
      return {
        result: 'already_arrived',
        ...describeArrival(ticket, brand),
        event,
      };

    const arrivedTicket = await saveTicketState(
      tx.db,
      ticket.id,
      'arrived',
      tx.clock.now(),
    );
    return {
      result: 'checked_in',
      ...describeArrival(arrivedTicket, brand),
      event: await publishEventChange(tx, brand, event.id),
    };
  });
}

export function undoCheckIn(context: Context, brand: Brand, id: string) {
  return runInTransaction(context, async tx => {
    const {ticket, event} = await lockTicket(tx, brand, id);
    if (ticket.state !== 'arrived')
      return {ticket: toTicket(ticket, brand), event};

    const savedTicket = await saveTicketState(
      tx.db,
      id,
      ticket.isErased ? 'cancelled' : 'registered',
    );
    return {
      ticket: toTicket(savedTicket, brand),
      event: await publishEventChange(tx, brand, event.id),
    };
  });
}
