import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {expectSelectedBar, getChart, getGroup} from './locators';

// Runs before `shop` is created, so that its sessions start on this date.
test.beforeEach(({server}) => server.clock.set('2026-12-15T12:00:00+01:00'));

// Ana spends 150 on 15 December. In the week of Monday 4 January she gets an update,
// spends 120 and 110 at 10:15 on Tuesday, and loses 5 points. Leo joins and spends 10 on Wednesday.
test.beforeEach(async ({phone, server, shop}) => {
  const ana = await shop.addCustomer();
  await shop.recordBill(ana, '150');
  server.clock.set('2027-01-04T09:00:00+01:00');
  await shop.owner.create('/updates', {text: 'New beans', segment: 'all'});
  server.clock.set('2027-01-05T10:15:00+01:00');
  await shop.recordBill(ana, '120');
  await shop.recordBill(ana, '110');
  await shop.owner.create(`/customers/${ana.id}/adjustments`, {
    delta: -5,
    reason: 'Counted twice',
  });
  server.clock.set('2027-01-06T16:00:00+01:00');
  await shop.recordBill(await shop.addCustomer({name: 'Leo Marsh'}), '10');

  server.clock.set('2027-01-07T08:30:00+01:00');
  await phone.signInMember(shop.ownerEmail);
  await phone.pressButton('Reports');
  await expect(phone.getHeading('Busy hours')).toBeVisible();
});

async function expectGroups(phone, expectedNames) {
  for (const name of expectedNames) {
    await expect(getGroup(phone, name)).toBeVisible();
  }
}

async function pickFirstDay(phone, monthsBack, dayName) {
  await phone.openTab('Custom');
  await phone.pressButton(/^First day/);
  for (let step = 0; step < monthsBack; step++) {
    await phone.pressButton('Previous month');
  }
  await phone.page.getByLabel(dayName).click();
}

test('the report opens on the brand’s current week', async ({phone}) => {
  await expect(phone.getText('4 – 10 Jan 2027').first()).toBeVisible();
  await expect(phone.getButton('Next week')).toBeDisabled();
  await expectGroups(phone, [
    'Money spent: €240.00',
    'Purchases: 3',
    'Average bill: €80.00',
    'New customers: 1',
    'Returning: 1',
  ]);
});

test('the charts start on the best day and the busiest hour', async ({
  phone,
}) => {
  await expectSelectedBar(getChart(phone, 'By day'), 'Tue 5 Jan 2027: €230.00');
  await expectSelectedBar(
    getChart(phone, 'Busy hours'),
    '10:00 – 11:00: 2 served',
  );
});

test('the chart switches to new customers', async ({phone}) => {
  await phone.openTab('New');

  await expectSelectedBar(
    getChart(phone, 'By day'),
    'Wed 6 Jan 2027: 1 new customer',
  );
});

test('the statement reconciles', async ({phone}) => {
  await expectGroups(phone, [
    'Opening balance: 150',
    'Earned: +240',
    'Used: 0',
    'Corrected: −5',
    'Closing balance: 385',
    'Gifts still owed today: 0',
  ]);
});

test('each login’s entries are counted', async ({phone}) => {
  await expect(phone.getText('3 bills · 0 hand-overs · 0 undos')).toBeVisible();
});

test.describe('with 1,000 logins', () => {
  const LOGIN_COUNT = 1000;

  test.beforeEach(async ({page, phone, shop}) => {
    const report = await shop.owner.read(
      '/reports?from=2027-01-01&to=2027-01-31',
    );
    const logins = Array.from({length: LOGIN_COUNT}, (_, index) => ({
      ...report.logins[0],
      id: String(index),
      name: `Till ${index + 1}`,
    }));
    await page.route('**/api/reports?*', route =>
      route.fulfill({json: {...report, logins}}),
    );
    await phone.openTab('Month');
  });

  test('a section starts with its first five rows', async ({page, phone}) => {
    await phone.getButton('Show more: Logins').scrollIntoViewIfNeeded();

    await expect(phone.getText(/^Till \d+$/)).toHaveCount(5);
    await checkScreen(page, 'reports-many-logins');
  });

  test('an expanded section unmounts the rows far from the viewport', async ({
    phone,
  }) => {
    const rows = phone.getText(/^Till \d+$/);
    await phone.pressButton('Show more: Logins');

    await expect(async () => {
      await rows.last().evaluate(row => row.scrollIntoView());
      expect(await rows.first().textContent()).not.toBe('Till 1');
    }).toPass();

    expect(await rows.count()).toBeLessThan(LOGIN_COUNT / 2);
  });
});

test('an update shows how many recipients have visited', async ({phone}) => {
  await expect(phone.getText('1 of 1 visited so far')).toBeVisible();
});

test('a flag opens its customer', async ({phone}) => {
  await phone.pressButton(/2 bills under €200.00 came to €230.00/);

  await expect(phone.getHeading('Ana Ruiz')).toBeVisible();
});

test('a top customer opens', async ({phone}) => {
  await phone.pressButton('Leo Marsh €10.00 · 1 visit');

  await expect(phone.getHeading('Leo Marsh')).toBeVisible();
});

test('last month is one step back', async ({page, phone}) => {
  await phone.openTab('Month');

  await phone.pressButton('Previous month');

  await expect(phone.getText('December 2026').first()).toBeVisible();
  await expectGroups(phone, ['Money spent: €150.00']);
  await getChart(phone, 'By day').scrollIntoViewIfNeeded();
  await checkScreen(page, 'reports-month');
});

test('a range of one day charts only its hours', async ({page, phone}) => {
  await pickFirstDay(phone, 0, /^Wednesday 6 January/);
  await phone.pressButton(/^Last day/);
  // A last day before the first day moves both.
  await page.getByLabel(/^Tuesday 5 January/).click();

  await expectGroups(phone, ['Money spent: €230.00']);
  await expect(page.getByRole('slider')).toHaveAccessibleName('Busy hours');
  await checkScreen(page, 'reports-one-day');
});

test('a range of five years is charted by quarter', async ({page, phone}) => {
  await pickFirstDay(phone, 60, /^Friday 7 January/);

  const chart = getChart(phone, 'By quarter');
  await expectSelectedBar(chart, '1 – 7 Jan 2027: €240.00');
  await chart.scrollIntoViewIfNeeded();
  await checkScreen(page, 'reports-five-years');
});

test('a range that cannot load offline leaves the way back to a cached one', async ({
  phone,
}) => {
  await phone.setOffline(true);
  await phone.pressButton('Previous week');
  await expect(phone.getHeading('Could not load this')).toBeVisible();

  await phone.pressButton('Next week');

  await expectGroups(phone, ['Money spent: €240.00']);
});
