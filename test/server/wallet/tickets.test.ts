import {
  cancelEvent,
  updateEvent,
} from '../../../server/src/features/events/events';
import {cancelTicket} from '../../../server/src/features/events/tickets';
import {createShop} from '../../support/shop';
import {addToWallets, setUpWalletServer, waitForDeliveries} from './support';

const server = setUpWalletServer();

const EVENT_DETAILS = {
  title: 'Winter tasting',
  startsAt: new Date('2031-01-11T19:00+01:00'),
  endsAt: null,
  place: 'The roastery',
  capacity: null,
};

async function createWalletTicket() {
  server.clock.set('2031-01-11T18:45+01:00');
  const shop = await createShop(server);
  const customer = await shop.addCustomer({name: 'Mei Tan'});
  const event = await shop.addEvent(EVENT_DETAILS);
  const ticket = await shop.addGuest(event, {customerId: customer.id});
  return {
    shop,
    customer,
    event,
    ticket,
    ...(await addToWallets(server, `${server.url}/ticket/${ticket.token}`)),
  };
}

test('an Apple ticket shows the event in the brand’s time, and expires when it is over', async () => {
  const {pass, ticket} = await createWalletTicket();

  expect(pass.values).toMatchObject({
    event: 'Winter tasting',
    start: 'Sat 11 Jan 2031, 19:00',
    place: 'The roastery',
    guest: 'Mei Tan',
  });
  expect(pass.json).toMatchObject({
    eventTicket: expect.any(Object),
    barcodes: [{message: ticket.code}],
    expirationDate: '2031-01-12T05:00:00.000Z',
  });
});

test('a Google ticket shows the event in the brand’s time, and expires when it is over', async () => {
  const {getObject, getClass, ticket} = await createWalletTicket();

  expect(getClass()).toMatchObject({
    eventName: {defaultValue: {value: 'Winter tasting'}},
    dateTime: {start: '2031-01-11T19:00:00.000+01:00'},
  });
  expect(getObject()).toMatchObject({
    ticketHolderName: 'Mei Tan',
    barcode: {value: ticket.code},
    validTimeInterval: {end: {date: '2031-01-12T06:00:00.000+01:00'}},
  });
});

test('a check-in reaches both wallets', async () => {
  const {shop, ticket, getObject, listAppleNotices} =
    await createWalletTicket();

  await shop.staff.post('/tickets/scan', {code: ticket.code}).expect(200);
  await waitForDeliveries(server);

  expect(listAppleNotices()).toEqual(['Checked in at 18:45']);
  expect(getObject().textModulesData).toMatchObject([
    {body: 'Checked in at 18:45'},
  ]);
});

test('a new start time reaches both wallets', async () => {
  const {shop, event, getClass, listAppleNotices} = await createWalletTicket();
  const startsAt = new Date('2031-01-12T20:30+01:00');

  await updateEvent(server.context, shop.brand, event.id, {
    ...EVENT_DETAILS,
    startsAt,
  });
  await waitForDeliveries(server);

  expect(listAppleNotices()).toEqual(['New time: Sun 12 Jan 2031, 20:30']);
  expect(getClass().dateTime.start).toBe('2031-01-12T20:30:00.000+01:00');
});

test.each([
  ['event', cancelEvent, 'The event was cancelled.'],
  ['ticket', cancelTicket, 'This ticket was cancelled.'],
])(
  'a cancelled %s voids the ticket in both wallets',
  async (kind, cancel, reason) => {
    const walletTicket = await createWalletTicket();

    await cancel(
      server.context,
      walletTicket.shop.brand,
      walletTicket[kind].id,
    );
    await waitForDeliveries(server);

    expect(walletTicket.pass.json.voided).toBe(true);
    expect(walletTicket.listAppleNotices()).toEqual([reason]);
    expect(walletTicket.getObject().state).toBe('INACTIVE');
  },
);

test('a deleted customer’s name leaves their tickets', async () => {
  const {shop, customer, pass, getObject} = await createWalletTicket();

  await shop.owner.delete(`/customers/${customer.id}`);
  await waitForDeliveries(server);

  expect(JSON.stringify([pass.json, getObject()])).not.toContain('Mei Tan');
});
