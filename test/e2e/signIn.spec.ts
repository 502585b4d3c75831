import {STAFF_PIN, takeEmailCode} from '../support/shop';
import {checkScreen} from './support/checkScreen';
import {expect, test} from './support/fixtures';

test('Staff sign-in', async ({page, phone, shop}) => {
  await phone.submitPin(shop.brand.code, '1234');

  await expect(phone.getText('Sam at the counter')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('Lockout', async ({page, phone, shop}) => {
  for (let attempt = 1; attempt <= 5; attempt++) {
    await phone.submitPin(shop.brand.code, '9999');
    await expect(phone.getField('PIN')).toBeEmpty();
  }

  const response = page.waitForResponse('**/api/auth/staff');
  await phone.submitPin(shop.brand.code, STAFF_PIN);

  const {lockedUntil} = await (await response).json();
  const expectedTime = new Date(lockedUntil).toLocaleTimeString('en-GB', {
    timeZone: shop.brand.timeZone,
    timeStyle: 'short',
  });
  await expect(page.getByRole('alert')).toContainText(
    `locked until ${expectedTime}`,
  );
  await checkScreen(page, 'sign-in-locked');
});

test('Disabled login', async ({page, phone, shop}) => {
  const customer = await shop.addCustomer();
  await phone.signInStaff(shop);
  await phone.scanCard(customer);
  await shop.owner
    .patch(`/staff/${shop.staff.actor.id}`, {active: false})
    .expect(200);

  await phone.recordBill('5');

  await expect(
    phone.getText('Your session has ended. Please sign in again.'),
  ).toBeVisible();
  await expect(phone.getField('PIN')).toBeVisible();
  expect((await shop.getCustomer(customer)).history).toEqual([]);
  await checkScreen(page, 'sign-in-session-ended');
});

test('a switched-off login is told that it is disabled', async ({
  phone,
  shop,
}) => {
  await shop.owner
    .patch(`/staff/${shop.staff.actor.id}`, {active: false})
    .expect(200);

  await phone.submitPin(shop.brand.code, STAFF_PIN);

  await expect(phone.getText(/This login is disabled/)).toBeVisible();
});

test('the next person on shift types only a PIN', async ({
  page,
  phone,
  shop,
}) => {
  await shop.addStaff('Noor', '567890');
  await phone.signInStaff(shop);
  await phone.pressButton('Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await phone.getField('PIN').fill('567890');
  await phone.pressButton('Open the counter');

  await expect(phone.getText('Noor at the counter')).toBeVisible();
});

test('a cold start with no network opens the counter from the cache', async ({
  page,
  phone,
  shop,
}) => {
  await shop.recordBill(await shop.addCustomer(), '4.50');
  await phone.signInStaff(shop);
  await expect(phone.getText('Ana Ruiz')).toBeVisible();

  await phone.setOffline(true);
  await page.reload();

  await expect(phone.getText(/^Offline · last updated/)).toBeVisible();
  await expect(phone.getText('Ana Ruiz')).toBeVisible();
  await checkScreen(page, 'counter-offline');
});

test('an owner signs in with the emailed code', async ({phone, shop}) => {
  await phone.signInMember(shop.ownerEmail);

  await expect(phone.getHeading('Marigold Coffee')).toBeVisible();
});

test('a wrong emailed code is refused', async ({page, phone, server, shop}) => {
  await phone.getField('Email address').fill(shop.ownerEmail);
  await checkScreen(page, 'sign-in-email');
  await phone.pressButton('Send me a code');
  const code = await takeEmailCode(server, shop.ownerEmail);

  await phone
    .getField('Six-digit code')
    .fill(code === '000000' ? '111111' : '000000');
  await phone.pressButton('Sign in');

  await expect(phone.getText(/That code is wrong/)).toBeVisible();
  await checkScreen(page, 'sign-in-wrong-code');
});

test('a change to the brand reaches an open app over the live connection', async ({
  phone,
  shop,
}) => {
  await phone.signInStaff(shop);
  await expect(phone.getText('Nothing yet')).toBeVisible();

  await shop.changeSetup({name: 'Marigold Bakery'});

  await expect(phone.getHeading('Marigold Bakery')).toBeVisible();
});
