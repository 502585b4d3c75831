import {addDays} from 'date-fns';
import {sum} from 'es-toolkit';
import {readQrCode} from '../support/barcodes';
import {findAxeViolations} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {
  checkPage,
  fillFields,
  followLink,
  pressButton,
} from '../support/website';

const MAX_PAGE_BYTES = 100_000;

test.use({
  brandSetup: {
    programType: 'stamps',
    cardColor: '#14532D',
    giftLifetimeDays: 60,
    contact: '12 Calle Mayor · hello@example.com',
    terms: 'One stamp for each purchase.\nGifts have no cash value.',
  },
});

test('the join pages fit and are accessible', async ({page, shop}) => {
  const member = await shop.addCustomer();
  await page.goto(shop.brand.joinUrl);
  await checkPage(page, 'join');

  await fillFields(page, {Name: 'Ana Ruiz', 'Mobile number': '123'});
  await pressButton(page, 'Join and get my card');
  await expect(page.locator('[aria-invalid]')).toBeFocused();
  await checkPage(page, 'join-refused');

  await fillFields(page, {'Mobile number': member.mobile});
  await pressButton(page, 'Join and get my card');
  await expect(page.getByText('Already have a card?')).toBeVisible();
  await checkPage(page, 'join-member');
});

test('a stamp card and its pages fit and are accessible', async ({
  page,
  server,
  shop,
}) => {
  const customer = await shop.addCustomer();
  await shop.addStamps(customer, 8);
  await shop.addStamps(customer, 5);
  await shop.owner.create('/updates', {
    text: 'Cinnamon buns are back this Saturday ☕',
    segment: 'all',
  });
  const event = await shop.addEvent({startsAt: addDays(server.clock.now(), 7)});

  await page.goto(customer.cardUrl);
  await checkPage(page, 'card-stamps');
  await followLink(page, event.title);
  await checkPage(page, 'card-event');
  await followLink(page, 'Back to my card');
  await followLink(page, 'Leave the programme');
  await checkPage(page, 'card-leave');

  await fillFields(page, {'Mobile number': customer.mobile});
  await pressButton(page, 'Leave and erase my details');
  await expect(page.getByText('This card is no longer valid')).toBeVisible();
  await checkPage(page, 'card-voided');
});

test('a points card fits with long names and a seven-digit balance', async ({
  page,
  shop,
}) => {
  await shop.changeSetup({
    name: 'The Marigold Coffee Roasters and Sourdough Bakery of Lavapiés',
    programType: 'points',
    cardColor: '#F4EBDA',
    rewards: [
      {title: 'Flat white', cost: 100},
      {title: 'A year of brunch for two', cost: 2_000_000},
    ],
  });
  const customer = await shop.addCustomer({name: 'W'.repeat(60)});
  await shop.owner.create(`/customers/${customer.id}/adjustments`, {
    delta: 1_234_567,
    reason: 'Moved from paper',
  });

  await page.goto(customer.cardUrl);

  await checkPage(page, 'card-points');
});

test('the page of a link shown at the counter fits and is accessible', async ({
  page,
  shop,
}) => {
  const {id} = await shop.addCustomer();
  const {url} = await shop.staff.create(`/customers/${id}/card-handoffs`);

  await page.goto(url);

  await checkPage(page, 'handoff');
});

test('the registration and ticket pages fit and are accessible', async ({
  page,
  shop,
}) => {
  const event = await shop.addEvent({place: 'The roastery', capacity: 6});
  await page.goto(event.registrationUrl);
  await checkPage(page, 'register');

  await fillFields(page, {Name: 'Mei Tan'});
  await pressButton(page, 'Register');
  await expect(page.getByText('Ticket for Mei Tan')).toBeVisible();
  await checkPage(page, 'ticket');
});

for (const cardColor of ['#FFFFFF', '#777777', '#FF0000', '#000000']) {
  test(`a card in ${cardColor} is readable and scans`, async ({page, shop}) => {
    await shop.changeSetup({cardColor});
    const customer = await shop.addCustomer();

    await page.goto(customer.cardUrl);

    expect(await findAxeViolations(page)).toEqual([]);
    expect(await readQrCode(page)).toBe(customer.cardNumber);
  });
}

test('a card with 30 stamps and two font subsets weighs under 100 KB', async ({
  page,
  shop,
}) => {
  await shop.changeSetup({name: 'Kawiarnia Łódź', stampsForGift: 30});
  const customer = await shop.addCustomer({name: 'Łukasz Żak'});
  await shop.addStamps(customer, 30);
  await shop.addStamps(customer, 29);
  await shop.addEvent();
  const bodies = [];
  page.on('response', response => bodies.push(response.body()));

  await page.goto(customer.cardUrl, {waitUntil: 'networkidle'});

  const byteCounts = (await Promise.all(bodies)).map(body => body.length);
  expect(sum(byteCounts)).toBeLessThan(MAX_PAGE_BYTES);
});

test('Chromium accepts the card’s web app manifest', async ({
  page,
  context,
  shop,
}) => {
  await page.goto((await shop.addCustomer()).cardUrl);
  const devTools = await context.newCDPSession(page);

  const {errors, manifest} = await devTools.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({name: shop.brand.name, startUrl: page.url()});
});

test.describe('a reopened card', () => {
  function reopenPage(page) {
    return page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  }

  test('shows the stamps added meanwhile', async ({page, shop}) => {
    const customer = await shop.addCustomer();
    await page.goto(customer.cardUrl);
    await shop.addStamps(customer, 3);

    await reopenPage(page);

    await expect(page.getByText('3 of 8 stamps')).toBeVisible();
  });

  test('says that it was voided meanwhile', async ({page, shop}) => {
    const customer = await shop.addCustomer();
    await page.goto(customer.cardUrl);
    await shop.owner.delete(`/customers/${customer.id}`);

    await reopenPage(page);

    await expect(page.getByText('This card is no longer valid')).toBeVisible();
  });

  test('keeps its QR without a connection', async ({page, context, shop}) => {
    const customer = await shop.addCustomer();
    await page.goto(customer.cardUrl);
    await context.setOffline(true);

    await Promise.all([page.waitForEvent('requestfailed'), reopenPage(page)]);

    expect(await readQrCode(page)).toBe(customer.cardNumber);
  });
});
