import {PAGE_SIZE} from '@stampwell/domain';
import {cancelEvent} from '../../../server/src/features/events/events';
import {cancelTicket} from '../../../server/src/features/events/tickets';
import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {blockRequests} from '../support/network';

let event;
let ticket;

test.beforeEach(async ({phone, server, shop}) => {
  event = await shop.addEvent({capacity: 60});
  ticket = await shop.addGuest(event, {guestName: 'Mei Tan'});
  await scanTicket(
    shop,
    await shop.addGuest(event, {guestName: 'Tomás Vidal'}),
  );
  const {id} = await shop.addGuest(event, {guestName: 'Leo Marsh'});
  await cancelTicket(server.context, shop.brand, id);
  await phone.signInMember(shop.ownerEmail);
  await phone.openTab('Events');
  await expect(phone.getText('2 registered · 1 arrived')).toBeVisible();
});

function scanTicket(shop, {code}) {
  return shop.staff.post('/tickets/scan', {code}).expect(200);
}

async function listArrivedNames(shop) {
  const {items} = await shop.owner.read(
    `/events/${event.id}/tickets?state=arrived`,
  );
  return items.map(({guestName}) => guestName);
}

function getGuestNames(phone) {
  return phone.getText(/^(Leo Marsh|Mei Tan|Tomás Vidal)$/);
}

test('a registration moves the counts live', async ({phone, shop}) => {
  await shop.addGuest(event, {guestName: 'Ana Ruiz'});

  await expect(phone.getText('3 registered · 1 arrived')).toBeVisible();
  await expect(phone.getText('57 places left')).toBeVisible();
});

test('an event that is over is listed under Past', async ({phone, server}) => {
  server.clock.advance({days: 3});

  await phone.openTab('Past');

  await expect(phone.getButton(/^Winter tasting.*Over$/)).toBeVisible();
});

test.describe('the guest list', () => {
  test.beforeEach(async ({phone}) => {
    await phone.pressButton(/^Winter tasting/);
    await expect(getGuestNames(phone)).toHaveCount(3);
  });

  for (const [status, expectedName] of [
    ['Registered', 'Mei Tan'],
    ['Arrived', 'Tomás Vidal'],
    ['Cancelled', 'Leo Marsh'],
  ]) {
    test(`is filtered to ${status}`, async ({phone}) => {
      await phone.openTab(status);

      await expect(getGuestNames(phone)).toHaveText([expectedName]);
    });
  }

  test('is searched by name, without accents', async ({page, phone}) => {
    await page.getByRole('searchbox').fill('tomas');

    await expect(getGuestNames(phone)).toHaveText(['Tomás Vidal']);
  });

  test('says when a search matches nobody', async ({page, phone}) => {
    await page.getByRole('searchbox').fill('Zoe');

    await expect(phone.getHeading('No guests match')).toBeVisible();
  });

  test('loads the next page on scrolling', async ({page, phone, shop}) => {
    for (let index = 0; index < PAGE_SIZE; index++) {
      await shop.addGuest(event, {guestName: `Guest ${index}`});
    }
    await expect(phone.getText('32 registered · 1 arrived')).toBeVisible();
    await phone.getText('Guest 0').hover();

    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(phone.getText('Tomás Vidal')).toBeInViewport({timeout: 500});
    }).toPass();
  });

  test('follows a scan at the door live', async ({phone, shop}) => {
    await scanTicket(shop, ticket);

    await expect(phone.getText('2 registered · 2 arrived')).toBeVisible();
    await expect(phone.getButton('Undo check-in of Mei Tan')).toBeVisible();
  });

  test('checks a guest in by hand', async ({page, phone, shop}) => {
    await phone.pressButton('Check in Mei Tan');

    await expect(phone.getText('Checked in')).toBeVisible();
    await expect(phone.getText('2 registered · 2 arrived')).toBeVisible();
    expect(await listArrivedNames(shop)).toEqual(['Mei Tan', 'Tomás Vidal']);
    await checkScreen(page, 'guests-checked-in');
  });

  test('says when another door was first', async ({page, phone, shop}) => {
    await blockRequests(page, '/events/*/tickets*');
    const {arrivedAt} = (await scanTicket(shop, ticket)).body;

    await phone.pressButton('Check in Mei Tan');

    await expect(
      phone.getText(`Already arrived at ${arrivedAt.slice(11, 16)}`),
    ).toBeVisible();
  });

  test('undoes a check-in', async ({phone, shop}) => {
    await phone.pressButton('Undo check-in of Tomás Vidal');
    await phone.pressButton('Undo check-in');

    await expect(phone.getButton('Check in Tomás Vidal')).toBeVisible();
    expect(await listArrivedNames(shop)).toEqual([]);
  });

  test('saves no check-in offline', async ({page, phone, shop}) => {
    await phone.setOffline(true);

    await phone.pressButton('Check in Mei Tan');

    await expect(
      phone.getText('No connection – nothing was saved'),
    ).toBeVisible();
    expect(await listArrivedNames(shop)).toEqual(['Tomás Vidal']);
    await checkScreen(page, 'guests-offline');
  });

  test('offers no check-in once the event is cancelled', async ({
    phone,
    server,
    shop,
  }) => {
    await cancelEvent(server.context, shop.brand, event.id);

    await expect(phone.getButton('Check in Mei Tan')).toBeHidden();
    await expect(getGuestNames(phone)).toHaveCount(3);
  });
});
