import {type Brand, type BrandEvent, Refusal} from '@stampwell/domain';
import {type Context, runInTransaction} from '../../context';
import {formatEventTime} from '../../dateFormats';
import {enqueueJob} from '../../jobs/job';
import type {EventDetails} from './eventQueries';
import {cancelEvent, lockEvent, updateEvent} from './events';
import {eventMailJob, ticketMailJob} from './guestMailJobs';
import {cancelTicket, isEventOpen, lockTicket} from './tickets';

function differsInTimeOrPlace(before: BrandEvent, after: BrandEvent): boolean {
  return (
    formatEventTime(before) !== formatEventTime(after) ||
    before.place !== after.place
  );
}

export function updateEventAndNotify(
  context: Context,
  brand: Brand,
  eventId: string,
  details: EventDetails,
): Promise<void> {
  return runInTransaction(context, async tx => {
    const before = await lockEvent(tx, brand, eventId);
    if (before.state === 'cancelled')
      throw new Refusal('event_closed', 'A cancelled event cannot be changed.');

    const after = await updateEvent(tx, brand, eventId, details);
    if (isEventOpen(after) && differsInTimeOrPlace(before, after)) {
      await enqueueJob(tx, eventMailJob, {eventId, kind: 'event_changed'});
    }
  });
}

export function cancelEventAndNotify(
  context: Context,
  brand: Brand,
  eventId: string,
): Promise<void> {
  return runInTransaction(context, async tx => {
    const before = await lockEvent(tx, brand, eventId);
    await cancelEvent(tx, brand, eventId);
    if (isEventOpen(before))
      await enqueueJob(tx, eventMailJob, {eventId, kind: 'event_cancelled'});
  });
}

export function cancelTicketAndNotify(
  context: Context,
  brand: Brand,
  ticketId: string,
): Promise<void> {
  return runInTransaction(context, async tx => {
    const {event, ticket} = await lockTicket(tx, brand, ticketId);
    await cancelTicket(tx, brand, ticketId);
    if (isEventOpen(event) && ticket.state === 'registered') {
      await enqueueJob(tx, ticketMailJob, {
        brandId: brand.id,
        ticketId,
        kind: 'ticket_cancelled',
      });
    }
  });
}
