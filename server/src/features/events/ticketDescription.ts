import type {Brand, BrandEvent, Ticket} from '@stampwell/domain';
import type {Context} from '../../context';
import {buildTokenUrl} from '../../urls';
import {getBrand} from '../brands/queries';
import {findInvalidReason} from './checkIn';
import {calculateClosingTime} from './eventQueries';
import {getEvent} from './events';
import {findTicketByToken, toTicket} from './ticketQueries';

/** All that a ticket shows, on the web and in both wallets. */
export interface TicketDescription {
  brand: Brand;
  event: BrandEvent;
  ticket: Ticket;
  url: string;
  expiresAt: string;
  invalidReason: string | undefined;
  isErased: boolean;
}

export async function describeTicket(
  context: Context,
  token: string,
): Promise<TicketDescription | undefined> {
  const row = await findTicketByToken(context.db, token);
  if (!row) return undefined;

  const brand = await getBrand(context, row.brandId);
  const event = await getEvent(context, brand, row.eventId);
  return {
    brand,
    event,
    ticket: toTicket(row, brand),
    url: buildTokenUrl(context.settings, 'ticket', token),
    expiresAt: calculateClosingTime(event, brand),
    invalidReason: findInvalidReason(row, event),
    isErased: row.isErased,
  };
}
