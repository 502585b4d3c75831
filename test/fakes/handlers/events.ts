import {randomUUID} from 'node:crypto';
import {
  normalizeCode,
  shiftDay,
  TICKET_CODE_PREFIX,
  TICKET_CODE_RANDOM_LENGTH,
} from '@stampwell/domain';
import {sortBy} from 'es-toolkit';
import {formatInstant} from '../../../server/src/brandTime';
import {generateCode} from '../../../server/src/secrets';
import {formatNow, getById, getDay, getPage, WEBSITE_URL} from '../shopState';

export function addEvent(
  shop,
  {title = 'Winter tasting', startsAt = shop.clock.now()} = {},
) {
  const id = randomUUID();
  const event = {
    id,
    brandId: shop.brand.id,
    title,
    startsAt: formatInstant(startsAt, shop.brand.timeZone),
    endsAt: null,
    place: null,
    capacity: null,
    registrationUrl: `${WEBSITE_URL}/register/${id}`,
  };
  shop.events.push(event);
  return event;
}

export function addGuest(shop, event, {guestName = 'Mei Tan'} = {}) {
  const ticket = {
    id: randomUUID(),
    eventId: event.id,
    customerId: null,
    guestName,
    code: TICKET_CODE_PREFIX + generateCode(TICKET_CODE_RANDOM_LENGTH),
    state: 'registered',
    arrivedAt: null,
  };
  shop.tickets.push(ticket);
  return {...ticket};
}

function getState(shop, {startsAt}) {
  const now = formatNow(shop);
  if (getDay(startsAt) > getDay(now)) return 'upcoming';
  return now < `${shiftDay(getDay(startsAt), 1)}T06:00` ? 'today' : 'over';
}

function describeEvent(shop, eventId) {
  const event = getById(shop.events, eventId);
  const tickets = shop.tickets.filter(ticket => ticket.eventId === eventId);
  return {
    ...event,
    tickets,
    state: getState(shop, event),
    registeredCount: tickets.length,
    arrivedCount: tickets.filter(({state}) => state === 'arrived').length,
  };
}

/** Soonest first. */
function listEventsInStates(shop, states) {
  return sortBy(shop.events, ['startsAt'])
    .map(({id}) => describeEvent(shop, id))
    .filter(({state}) => states.includes(state));
}

export const eventHandlers = {
  listEvents({shop, query: {period, cursor}}) {
    const upcoming = listEventsInStates(shop, ['today', 'upcoming']);
    const past = listEventsInStates(shop, ['over']).reverse();
    return getPage(
      {upcoming, past}[period] ?? [...upcoming.reverse(), ...past],
      cursor,
    );
  },

  listTodaysEvents: ({shop}) => getPage(listEventsInStates(shop, ['today'])),

  listTickets({shop, params, query: {state, q = '', cursor}}) {
    const event = describeEvent(shop, params.id);
    const tickets = sortBy(event.tickets, ['guestName'])
      .filter(ticket => !state || ticket.state === state)
      .filter(ticket =>
        ticket.guestName.toLowerCase().includes(q.toLowerCase()),
      );
    return {...getPage(tickets, cursor), event};
  },

  checkInTicket({shop, body}) {
    const ticket = shop.tickets.find(
      ({code}) => code === normalizeCode(body.code),
    );
    if (!ticket) return {result: 'not_valid'};

    const event = describeEvent(shop, ticket.eventId);
    if (event.state === 'over') {
      return {result: 'not_valid', reason: 'The event is over.', ticket, event};
    }
    const result = ticket.arrivedAt ? 'already_arrived' : 'checked_in';
    const arrivedAt = ticket.arrivedAt ?? formatNow(shop);
    Object.assign(ticket, {state: 'arrived', arrivedAt});
    return {result, arrivedAt, ticket, event: describeEvent(shop, event.id)};
  },

  undoCheckIn({shop, params}) {
    const ticket = getById(shop.tickets, params.id);
    Object.assign(ticket, {state: 'registered', arrivedAt: null});
    return {ticket, event: describeEvent(shop, ticket.eventId)};
  },
};
