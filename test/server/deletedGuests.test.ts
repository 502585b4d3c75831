import {runInTransaction} from '../../server/src/context';
import {deleteCustomer} from '../../server/src/features/customers/deletion';
import {waitForBlockedQuery} from '../support/blockedQueries';
import {setUpServer} from '../support/setUpServer';
import {createShop, generateEmail} from '../support/shop';
import {openPage} from '../support/siteClient';

const server = setUpServer();
let shop;
let event;
let customer;
let ticket;

beforeEach(async () => {
  shop = await createShop(server);
  event = await shop.addEvent();
  customer = await shop.addCustomer();
  ticket = await shop.addGuest(event, {customerId: customer.id});
});

async function scanTicket() {
  return (await shop.staff.post('/tickets/scan', {code: ticket.code})).body;
}

function deleteGuest() {
  return shop.owner.delete(`/customers/${customer.id}`).expect(204);
}

async function listGuestNames() {
  const {items} = await shop.owner.read(`/events/${event.id}/tickets`);
  return items.map(({guestName}) => guestName);
}

function editCustomer(changes) {
  return shop.owner.patch(`/customers/${customer.id}`, changes).expect(200);
}

test('the ticket page no longer shows which event the guest attended', async () => {
  await scanTicket();
  await deleteGuest();

  const page = await openPage(server, `/ticket/${ticket.token}`);

  expect(page.status).toBe(410);
  expect(page.text).not.toContain(event.title);
});

test('undoing the check-in does not reserve a seat again', async () => {
  await scanTicket();
  await deleteGuest();

  const {body} = await shop.staff.post(`/tickets/${ticket.id}/undo-check-in`);

  expect(body.event).toMatchObject({registeredCount: 0, arrivedCount: 0});
});

test('a scan during the deletion does not restore the cancelled ticket', async () => {
  let scan;

  await runInTransaction(server.context, async tx => {
    await deleteCustomer(tx, shop.brand, customer.id);
    scan = scanTicket();
    await waitForBlockedQuery(tx.db);
  });

  expect((await scan).result).toBe('not_valid');
});

test('a ticket under a merged duplicate’s name and email is erased too', async () => {
  const email = generateEmail();
  const duplicate = await shop.addCustomer({name: 'Anita Ruiz', email});
  await shop.addGuest(event, {guestName: 'Anita Ruiz', email});
  await shop.owner.create(`/customers/${customer.id}/merge`, {
    duplicateId: duplicate.id,
    reason: 'Joined twice',
  });

  await deleteGuest();

  expect(await listGuestNames()).not.toContain('Anita Ruiz');
});

test.each([{name: 'Anita Marsh'}, {email: null}])(
  'a ticket under the name and email before the edit %j is erased too',
  async changes => {
    const email = generateEmail();
    await editCustomer({name: 'Anita Ruiz', email});
    await shop.addGuest(event, {guestName: 'Anita Ruiz', email});
    await editCustomer(changes);

    await deleteGuest();

    expect(await listGuestNames()).not.toContain('Anita Ruiz');
  },
);

test('a ticket on another card with the same name and email is kept', async () => {
  const profile = {name: 'Anita Ruiz', email: generateEmail()};
  await editCustomer(profile);
  const otherCustomer = await shop.addCustomer(profile);
  await shop.addGuest(event, {
    guestName: profile.name,
    email: profile.email,
    customerId: otherCustomer.id,
  });

  await deleteGuest();

  expect(await listGuestNames()).toContain('Anita Ruiz');
});
