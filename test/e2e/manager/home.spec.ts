import {createEmptyShop} from '../../support/shop';
import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {blockRequests} from '../support/network';
import {expectSelectedBar, getChart, getGroup} from './locators';

// It is 08:30 on Thursday in Madrid, and still Wednesday on the phone.
const NOW = '2027-01-07T07:30:00Z';

test.describe('a brand with a week of trade', () => {
  let customer;

  // Runs before `shop` is created, so that its sessions start on this date.
  test.beforeEach(({server}) => server.clock.set('2026-12-31T07:00:00Z'));

  test.beforeEach(async ({phone, server, shop}) => {
    customer = await shop.addCustomer();
    await shop.recordBill(customer, '40.00');
    // This bill is later in the day than NOW, so the comparison leaves it out.
    server.clock.advance({hours: 5});
    await shop.recordBill(customer, '99.00');
    server.clock.advance({days: 1});
    await shop.recordBill(customer, '12.50');
    server.clock.set(NOW);
    await shop.recordBill(customer, '45.80');
    await shop.recordBill(await shop.addCustomer({name: 'Leo Marsh'}), '4.20');
    await phone.signInMember(shop.ownerEmail);
    await expect(getGroup(phone, /^Money spent: €50.00/)).toBeVisible();
  });

  test('the date is the brand’s, not the phone’s', async ({page, phone}) => {
    await page.clock.setFixedTime(NOW);
    await page.reload();

    await expect(phone.getText('Thursday 7 January')).toBeVisible();
  });

  test('each figure is compared with last week up to this time', async ({
    phone,
  }) => {
    for (const name of [
      'Money spent: €50.00, 25% above last Thu',
      'Purchases: 2, 1 above last Thu',
      'New customers: 1, Same as last Thu',
      'Returning: 1, Up from 0 last Thu',
    ]) {
      await expect(getGroup(phone, name)).toBeVisible();
    }
  });

  test('a tap on the chart shows that day’s spend', async ({phone}) => {
    const chart = getChart(phone, 'Last 7 days');
    await expectSelectedBar(chart, 'Thu 7 Jan: €50.00');

    await chart.click({position: {x: 10, y: 60}});

    await expectSelectedBar(chart, 'Fri 1 Jan: €12.50');
  });

  test('the figures refresh on return from the counter', async ({
    phone,
    shop,
  }) => {
    await phone.pressButton('Open the counter');
    await expect(phone.getButton('Scan card')).toBeVisible();
    await shop.recordBill(customer, '10.00');

    await phone.pressButton('Back');

    await expect(getGroup(phone, /^Money spent: €60.00/)).toBeVisible();
  });

  test('a cold start with no network shows the cached figures', async ({
    page,
    phone,
  }) => {
    await phone.setOffline(true);
    await page.reload();

    await expect(phone.getText(/^Offline · last updated/)).toBeVisible();
    await expect(getGroup(phone, /^Money spent: €50.00/)).toBeVisible();
    await checkScreen(page, 'home-offline');
  });

  test('a reconnect catches up', async ({phone, shop}) => {
    await phone.setOffline(true);
    await expect(phone.getText(/^Offline/)).toBeVisible();
    await shop.recordBill(customer, '10.00');

    await phone.setOffline(false);

    await expect(getGroup(phone, /^Money spent: €60.00/)).toBeVisible();
    await expect(phone.getText(/^Offline/)).toBeHidden();
  });
});

test('a summary that failed to load is fetched by Try again', async ({
  page,
  phone,
  shop,
}) => {
  const unblockRequests = await blockRequests(page, '/summary/today');
  // A live connection would fetch the summary again by itself.
  await page.routeWebSocket(/\/api\/live/, socket => socket.close());
  await page.reload();
  await phone.submitEmailAndCode(shop.ownerEmail);
  await expect(phone.getHeading('Could not load this')).toBeVisible();
  await checkScreen(page, 'home-error');

  await unblockRequests();
  await phone.pressButton('Try again');

  await expect(getGroup(phone, /^Money spent: €0.00/)).toBeVisible();
});

test.describe('a new brand’s first steps', () => {
  test.beforeEach(async ({phone, server}) => {
    await phone.signInMember((await createEmptyShop(server)).ownerEmail);
  });

  test('lead to the Staff tab', async ({phone}) => {
    await phone.pressButton(/^Add a counter login/);

    await expect(phone.getHeading('No logins yet')).toBeVisible();
  });

  test('lead to the join QR', async ({phone}) => {
    await phone.pressButton(/^Show the join QR/);

    await expect(phone.getText('Join Marigold Coffee')).toBeVisible();
  });
});
