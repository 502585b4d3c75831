import {range} from 'es-toolkit';
import {checkInTicket} from '../../server/src/features/events/checkIn';
import {cancelEvent} from '../../server/src/features/events/events';
import {cancelTicket} from '../../server/src/features/events/tickets';
import {setUpServer} from '../support/setUpServer';
import {createShop} from '../support/shop';

const server = setUpServer();
let shop;
let event;
let ticket;

beforeEach(async () => {
  server.clock.set('2027-01-08T19:00:00+01:00');
  shop = await createShop(server);
  event = await shop.addEvent({capacity: 2});
  ticket = await shop.addGuest(event);
});

async function scanTicket(code = ticket.code) {
  return (await shop.staff.post('/tickets/scan', {code}).expect(200)).body;
}

test('the first scan checks the guest in, and names the guest and the event', async () => {
  expect(await scanTicket()).toMatchObject({
    result: 'checked_in',
    ticket: {guestName: 'Mei Tan'},
    event: {title: 'Winter tasting', arrivedCount: 1},
  });
});

test('a second scan shows the original arrival time', async () => {
  await scanTicket();
  server.clock.advance({minutes: 20});

  expect(await scanTicket()).toMatchObject({
    result: 'already_arrived',
    arrivedAt: '2027-01-08T19:00:00.000+01:00',
  });
});

// These two call the services, because one server's routes would queue the requests.
test('concurrent registrations fill the last seat once', async () => {
  const outcomes = await Promise.allSettled(
    range(5).map(() => shop.addGuest(event)),
  );

  expect(outcomes.filter(({status}) => status === 'fulfilled')).toHaveLength(1);
});

test('concurrent scans check the guest in once', async () => {
  const scans = await Promise.all(
    range(3).map(() => checkInTicket(server.context, shop.brand, ticket.code)),
  );

  expect(scans.filter(({result}) => result === 'checked_in')).toHaveLength(1);
});

test('a typed code may be in lower case, with a space', async () => {
  const typedCode =
    `${ticket.code.slice(0, 5)} ${ticket.code.slice(5)}`.toLowerCase();

  expect((await scanTicket(typedCode)).result).toBe('checked_in');
});

test('another brand’s ticket is not valid, and reveals nothing', async () => {
  shop = await createShop(server);

  expect(await scanTicket()).toEqual({result: 'not_valid'});
});

test('a cancelled ticket is not valid', async () => {
  await cancelTicket(server.context, shop.brand, ticket.id);

  expect(await scanTicket()).toMatchObject({
    result: 'not_valid',
    reason: 'This ticket was cancelled.',
  });
});

test('a cancelled event’s ticket is not valid', async () => {
  await cancelEvent(server.context, shop.brand, event.id);

  expect(await scanTicket()).toMatchObject({
    result: 'not_valid',
    reason: 'The event was cancelled.',
  });
});

test.each([
  ['2027-01-07T12:00:00+01:00', 'checked_in', 'upcoming'],
  ['2027-01-09T05:59:00+01:00', 'checked_in', 'today'],
  ['2027-01-09T06:00:00+01:00', 'not_valid', 'over'],
])('a scan at %s is %s, with the event %s', async (time, result, state) => {
  server.clock.set(time);

  expect(await scanTicket()).toMatchObject({result, event: {state}});
});

test('an undone check-in can be made again', async () => {
  await scanTicket();

  await shop.staff.post(`/tickets/${ticket.id}/undo-check-in`).expect(200);

  expect((await scanTicket()).result).toBe('checked_in');
});

test('the last seat goes to one person', async () => {
  const registrations = await Promise.allSettled([
    shop.addGuest(event),
    shop.addGuest(event),
    shop.addGuest(event),
  ]);

  expect(registrations.map(({status}) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
    'rejected',
  ]);
});

test.each([
  ['', ['Inés Duarte', 'Mei Tan']],
  ['state=arrived', ['Mei Tan']],
  ['q=ines', ['Inés Duarte']],
])('the guest list with %j has %j', async (query, expectedNames) => {
  await shop.addGuest(event, {guestName: 'Inés Duarte'});
  await scanTicket();

  const {items} = await shop.owner.read(`/events/${event.id}/tickets?${query}`);

  expect(items.map(item => item.guestName)).toEqual(expectedNames);
});

test.each([
  ['upcoming', ['Winter tasting', 'Spring fair']],
  ['past', ['Autumn quiz']],
])('the %s events are %j', async (period, expectedTitles) => {
  await shop.addEvent({
    title: 'Spring fair',
    startsAt: new Date('2027-04-01T10:00:00Z'),
  });
  await shop.addEvent({
    title: 'Autumn quiz',
    startsAt: new Date('2026-10-01T18:00:00Z'),
  });

  const {items} = await shop.owner.read(`/events?period=${period}`);

  expect(items.map(item => item.title)).toEqual(expectedTitles);
});
