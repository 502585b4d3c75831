import {
  type Brand,
  type BrandEvent,
  type EventQuery,
  formatCount,
  type Page,
  Refusal,
} from '@stampwell/domain';
import {type Context, runInTransaction} from '../../context';
import {buildPage, decodeCursor, timeCursorSchema} from '../../db/pagination';
import {publishNotification} from '../../live/liveServer';
import {enqueuePassRefresh} from '../../wallet/delivery/fanOut';
import {
  type EventDetails,
  findEvent,
  findEventPage,
  insertEvent,
  lockEventRow,
  markEventCancelled,
  saveEventDetails,
} from './eventQueries';

export async function getEvent(
  context: Context,
  brand: Brand,
  id: string,
): Promise<BrandEvent> {
  const event = await findEvent(context, brand, id);
  if (!event) throw new Refusal('not_found', 'We could not find that event.');
  return event;
}

/** The event's row lock guards its capacity and orders its published counts. */
export async function lockEvent(
  tx: Context,
  brand: Brand,
  id: string,
): Promise<BrandEvent> {
  await lockEventRow(tx.db, brand.id, id);
  return getEvent(tx, brand, id);
}

/** Tells open apps of a change to the event or its tickets, and returns the event as it is now. */
export async function publishEventChange(
  tx: Context,
  brand: Brand,
  eventId: string,
): Promise<BrandEvent> {
  const event = await getEvent(tx, brand, eventId);
  const {registeredCount, arrivedCount} = event;
  publishNotification(tx, brand.id, 'staff', {
    type: 'event_changed',
    eventId,
    registeredCount,
    arrivedCount,
  });
  return event;
}

export async function listEvents(
  context: Context,
  brand: Brand,
  {period, cursor}: EventQuery,
): Promise<Page<BrandEvent>> {
  const events = await findEventPage(
    context,
    brand,
    period,
    decodeCursor(cursor, timeCursorSchema),
  );
  return buildPage(
    events,
    event => event,
    event => ({time: new Date(event.startsAt), id: event.id}),
  );
}

function assertEndsAfterStart({startsAt, endsAt}: EventDetails): void {
  if (endsAt && endsAt <= startsAt)
    throw Refusal.forField('endsAt', 'The end must be after the start.');
}

export async function createEvent(
  context: Context,
  brand: Brand,
  details: EventDetails,
): Promise<BrandEvent> {
  assertEndsAfterStart(details);
  return publishEventChange(
    context,
    brand,
    await insertEvent(context.db, brand.id, details),
  );
}

export function updateEvent(
  context: Context,
  brand: Brand,
  id: string,
  details: EventDetails,
): Promise<BrandEvent> {
  return runInTransaction(context, async tx => {
    const {registeredCount} = await lockEvent(tx, brand, id);
    assertEndsAfterStart(details);
    if (details.capacity !== null && details.capacity < registeredCount) {
      throw Refusal.forField(
        'capacity',
        `${formatCount(registeredCount)} guests have registered, so the capacity cannot be lower.`,
      );
    }
    await saveEventDetails(tx.db, id, details);
    await enqueuePassRefresh(tx, {brandId: brand.id, eventId: id});
    return publishEventChange(tx, brand, id);
  });
}

export function cancelEvent(
  context: Context,
  brand: Brand,
  id: string,
): Promise<BrandEvent> {
  return runInTransaction(context, async tx => {
    await lockEvent(tx, brand, id);
    await markEventCancelled(tx.db, id, tx.clock.now());
    await enqueuePassRefresh(tx, {brandId: brand.id, eventId: id});
    return publishEventChange(tx, brand, id);
  });
}
