import {addDays, addHours} from 'date-fns';
import {createEmptyShop} from '../../support/shop';
import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {LONG_NAME, LONG_TITLE} from '../support/longText';
import {getChart, getGroup} from './locators';

const LONG_MESSAGE = `${LONG_TITLE}${LONG_NAME}`;

test.use({brandSetup: {name: LONG_TITLE, bigBillThreshold: '5000000'}});

test.beforeEach(async ({phone, shop}) => {
  const staff = await shop.addStaff(LONG_NAME, '567890');
  const customer = await shop.addCustomer({name: LONG_NAME});
  await shop.owner.create('/updates', {text: LONG_MESSAGE, segment: 'all'});
  for (let index = 0; index < 5; index++) {
    await staff.create('/bills', {
      customerId: customer.id,
      amount: '1234567.89',
    });
  }
  await phone.signInMember(shop.ownerEmail);
});

test('Home fits', async ({page, phone}) => {
  await expect(getGroup(phone, /^Money spent: €6,172,839.45/)).toBeVisible();
  await checkScreen(page, 'long-home');
});

test('the account sheet fits', async ({page, phone, server, shop}) => {
  await createEmptyShop(server, {name: LONG_NAME, ownerEmail: shop.ownerEmail});
  await page.reload();
  await phone.pressButton('Account');

  await expect(phone.getButton(/^Switch to/)).toBeVisible();
  await checkScreen(page, 'long-account');
});

test('each part of a report fits', async ({page, phone}) => {
  await phone.pressButton('Reports');

  for (const [name, locator] of Object.entries({
    figures: getGroup(phone, /^Average bill/),
    charts: getChart(phone, 'By day'),
    flags: phone.getText('Served 5 times in one day'),
    statement: getGroup(phone, 'Closing balance: 6,172,835'),
    updates: phone.getText('1 of 1 visited so far'),
  })) {
    await locator.scrollIntoViewIfNeeded();
    await checkScreen(page, `long-reports-${name}`);
  }
});

test('each step of an update fits', async ({page, phone}) => {
  await phone.openTab('Updates');
  await expect(phone.getText(LONG_MESSAGE)).toBeVisible();
  await checkScreen(page, 'long-updates');

  await phone.pressButton('Write an update');
  await phone.getField('Message').fill(LONG_MESSAGE);
  await checkScreen(page, 'long-compose');

  await phone.pressButton('Send to 1 customer');
  await checkScreen(page, 'long-compose-confirmation');
});

test('an event and its guests fit', async ({page, phone, server, shop}) => {
  const startsAt = addDays(server.clock.now(), 400);
  const event = await shop.addEvent({
    title: LONG_TITLE,
    place: LONG_TITLE,
    startsAt,
    endsAt: addHours(startsAt, 30),
    capacity: 100_000,
  });
  await shop.addGuest(event, {guestName: LONG_NAME});
  await phone.openTab('Events');
  await expect(phone.getText('99,999 places left')).toBeVisible();
  await checkScreen(page, 'long-events');

  await phone.pressButton(/places left/);
  await expect(phone.getText(LONG_NAME)).toBeVisible();
  await checkScreen(page, 'long-guests');

  await phone.pressButton(`Check in ${LONG_NAME}`);
  await phone.pressButton(`Undo check-in of ${LONG_NAME}`);
  await checkScreen(page, 'long-guests-undo');
});

test('a login and its sheets fit', async ({page, phone}) => {
  await phone.openTab('Staff');
  await expect(phone.getText(LONG_NAME)).toBeVisible();
  await checkScreen(page, 'long-staff');

  await phone.getText(LONG_NAME).click();
  await checkScreen(page, 'long-staff-menu');

  await phone.pressButton('Change PIN');
  await checkScreen(page, 'long-staff-pin');

  await phone.pressButton('Save PIN');
  await expect(phone.getButton('Done')).toBeVisible();
  await checkScreen(page, 'long-staff-credentials');
});
