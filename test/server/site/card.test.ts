import {range} from 'es-toolkit';
import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {openPage} from '../../support/siteClient';

const server = setUpServer();
let shop;
let customer;

beforeEach(async () => {
  server.clock.set('2027-01-08T10:00:00Z');
  shop = await createShop(server, {
    programType: 'stamps',
    giftLifetimeDays: 30,
  });
  customer = await shop.addCustomer({
    mobile: '+34612345678',
    email: 'ana@example.com',
    birthday: '1990-03-01',
  });
});

function openCard() {
  return openPage(server, customer.cardUrl);
}

test('the card shows the stamps, the way to the next gift and each gift’s last day', async () => {
  await shop.addStamps(customer, 8);
  await shop.addStamps(customer, 5);

  const {text} = await openCard();

  expect(text).toContain('5 of 8 stamps');
  expect(text).toContain('3 stamps to go for Free coffee');
  expect(text).toContain('Use by 7 February 2027');
});

test('the card holds none of the customer’s contact details', async () => {
  expect((await openCard()).html).not.toMatch(/612345678|ana@example|1990-03/);
});

test('the card shows only the updates sent to its holder', async () => {
  await shop.addCustomer({birthday: '--01-20'});
  await shop.owner.create('/updates', {
    text: 'Open late tonight',
    segment: 'all',
  });
  await shop.owner.create('/updates', {
    text: 'Happy birthday',
    segment: 'birthday_month',
  });

  const {text} = await openCard();

  expect(text).toContain('Open late tonight');
  expect(text).not.toContain('Happy birthday');
});

test('the holder turns updates off and on again', async () => {
  const page = await (await openCard()).submit();
  expect((await shop.getCustomer(customer)).acceptsUpdates).toBe(false);

  await page.submit();
  expect((await shop.getCustomer(customer)).acceptsUpdates).toBe(true);
});

test('a voided card says so and shows nothing personal', async () => {
  await shop.owner.delete(`/customers/${customer.id}`);

  const page = await openCard();

  expect(page.text).toContain('no longer valid');
  expect(page.html).not.toMatch(
    new RegExp(`${customer.name}|${customer.cardNumber}`),
  );
});

describe('leaving', () => {
  async function openLeavePage() {
    return (await openCard()).followLink('Leave the programme');
  }

  test('the holder’s mobile, typed as a national number, erases them', async () => {
    const page = await (await openLeavePage()).submit({mobile: '612 34 56 78'});

    expect(page.text).toContain('your details have been erased');
    await shop.owner.get(`/customers/${customer.id}`).expect(404);
  });

  test('an unused ticket that only shares their name and email stays valid', async () => {
    const email = 'guest@example.com';
    await shop.owner.patch(`/customers/${customer.id}`, {email});
    const {code} = await shop.addGuest(await shop.addEvent(), {
      guestName: customer.name,
      email,
    });

    await (await openLeavePage()).submit({mobile: customer.mobile});

    await shop.owner.get(`/customers/${customer.id}`).expect(404);
    expect((await shop.staff.post('/tickets/scan', {code})).body.result).toBe(
      'checked_in',
    );
  });

  test('another mobile is refused', async () => {
    const page = await (await openLeavePage()).submit({mobile: '612 34 56 79'});

    expect(page.getFieldError('mobile')).toContain('not the mobile number');
    expect((await openCard()).status).toBe(200);
  });

  test('the right mobile is refused too after ten wrong ones', async () => {
    const page = await openLeavePage();
    await Promise.all(
      range(10).map(digit => page.submit({mobile: `61234560${digit}`})),
    );

    expect((await page.submit({mobile: customer.mobile})).status).toBe(429);
  });
});

describe('a link shown at the counter', () => {
  let handoffUrl;

  beforeEach(async () => {
    handoffUrl = (
      await shop.staff.create(`/customers/${customer.id}/card-handoffs`)
    ).url;
  });

  test('opens the card after a link previewer has fetched it', async () => {
    await openPage(server, handoffUrl);

    const page = await (await openPage(server, handoffUrl)).submit();

    expect(server.url + page.path).toBe(customer.cardUrl);
  });

  test('opens the card on a double tap', async () => {
    const page = await openPage(server, handoffUrl);
    await page.submit();

    expect(server.url + (await page.submit()).path).toBe(customer.cardUrl);
  });

  test('does not work for a second phone', async () => {
    const firstPage = await openPage(server, handoffUrl);
    const secondPage = await openPage(server, handoffUrl);
    await firstPage.submit();

    expect((await secondPage.submit()).text).toContain('This link has expired');
  });

  test('expires after five minutes', async () => {
    const page = await openPage(server, handoffUrl);
    server.clock.advance({minutes: 5});

    expect((await page.submit()).text).toContain('This link has expired');
  });
});
