import {checkScreen} from '../support/checkScreen';
import {showToCamera, waitForDecodedFrames} from '../support/fakeCamera';
import {expect, test} from '../support/fixtures';
import {recordRequests} from '../support/network';

let event;
let ticket;

test.beforeEach(async ({phone, shop}) => {
  event = await shop.addEvent();
  ticket = await shop.addGuest(event);
  await phone.signInStaff(shop);
  await phone.pressButton('Scan ticket');
  await expect(phone.getText('0 of 1 arrived · Winter tasting')).toBeVisible();
});

async function getTicket(shop) {
  return (await shop.owner.read(`/events/${event.id}/tickets`)).items[0];
}

test('Ticket check-in', async ({page, phone, shop}) => {
  await showToCamera(page, ticket.code);
  await expect(phone.getText('Checked in')).toBeVisible();
  await expect(phone.getText('Mei Tan · Winter tasting')).toBeVisible();
  await checkScreen(page, 'ticket-checked-in');

  await phone.pressButton('Next guest');

  const {arrivedAt} = await getTicket(shop);
  await expect(
    phone.getText(`Already arrived at ${arrivedAt.slice(11, 16)}`),
  ).toBeVisible();
  await checkScreen(page, 'ticket-already-arrived');
});

test('a ticket that stays in view is sent once, and the screen stays green', async ({
  page,
  phone,
}) => {
  const scanRequests = recordRequests(page, '/tickets/scan');
  await showToCamera(page, ticket.code);
  await expect(phone.getText('Checked in')).toBeVisible();

  await waitForDecodedFrames(page, 10);

  expect(scanRequests).toHaveLength(1);
  await expect(phone.getText('Checked in')).toBeVisible();
});

test('a typed code checks in, whatever its case and spacing', async ({
  page,
  phone,
}) => {
  const code = ticket.code.toLowerCase();
  await phone
    .getField('Ticket code')
    .fill(`${code.slice(0, 5)} ${code.slice(5)}`);
  await checkScreen(page, 'ticket-scanner');

  await phone.pressButton('Check in');

  await expect(phone.getText('Checked in')).toBeVisible();
});

test('an unknown code is not valid', async ({page, phone}) => {
  await showToCamera(page, 'T23456789A');

  await expect(phone.getText('Not valid')).toBeVisible();
  await checkScreen(page, 'ticket-not-valid');
});

test('a loyalty card is named as one', async ({page, phone, shop}) => {
  await showToCamera(page, (await shop.addCustomer()).cardNumber);

  await expect(
    phone.getText('This is a loyalty card, not a ticket.'),
  ).toBeVisible();
});

test('a ticket for a later day shows that day', async ({page, phone, shop}) => {
  const laterEvent = await shop.addEvent({
    startsAt: new Date('2099-03-06T23:30:00Z'),
  });

  await showToCamera(page, (await shop.addGuest(laterEvent)).code);

  await expect(
    phone.getText(/^This ticket is for Saturday 7 March/),
  ).toBeVisible();
});

test('a check-in is undone', async ({page, phone, shop}) => {
  await showToCamera(page, ticket.code);
  await expect(phone.getText(/^1 of 1 arrived/)).toBeVisible();

  await phone.pressButton('Undo check-in');

  await expect(phone.getText('Check-in undone')).toBeVisible();
  await expect(phone.getText(/^0 of 1 arrived/)).toBeVisible();
  expect((await getTicket(shop)).state).toBe('registered');
});

test('the count follows another door', async ({phone, shop}) => {
  await shop.owner.post('/tickets/scan', {code: ticket.code}).expect(200);

  await expect(phone.getText(/^1 of 1 arrived/)).toBeVisible();
});

test('a check-in that failed offline is sent by Try again', async ({
  page,
  phone,
}) => {
  await phone.setOffline(true);
  await showToCamera(page, ticket.code);
  await expect(
    phone.getText('No connection – nothing was saved'),
  ).toBeVisible();
  await checkScreen(page, 'ticket-offline');

  await phone.setOffline(false);
  await phone.pressButton('Try again');

  await expect(phone.getText('Checked in')).toBeVisible();
});
