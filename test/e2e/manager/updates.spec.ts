import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {dropNextResponse} from '../support/network';

const MESSAGE = 'We miss you. Your next flat white is on us.';

test.beforeEach(async ({phone, shop}) => {
  for (const name of ['Ana Ruiz', 'Leo Marsh', 'Mei Tan']) {
    await shop.addCustomer({name});
  }
  await shop.recordBill(await shop.addCustomer({name: 'Ines Duarte'}), '4.50');
  await phone.signInMember(shop.ownerEmail);
  await phone.openTab('Updates');
  await phone.pressButton('Write an update');
  await expect(phone.getButton('Send to 4 customers')).toBeVisible();
});

async function listUpdates(shop) {
  return (await shop.owner.read('/updates')).items;
}

async function sendMessage(phone) {
  await phone.getField('Message').fill(MESSAGE);
  await phone.pressButton(/^Send to/);
  await phone.pressButton('Send now');
}

async function reachDailyLimit(shop) {
  for (const text of ['First', 'Second', 'Third']) {
    await shop.owner.create('/updates', {text, segment: 'all'});
  }
}

test('Update send', async ({page, phone, shop}) => {
  await phone.getField('Message').fill(MESSAGE);
  await page.getByRole('radio', {name: 'Lapsed 30 days, 3 customers'}).check();
  await phone.pressButton('Send to 3 customers');
  await expect(phone.getHeading('Send to 3 customers?')).toBeVisible();
  expect(await listUpdates(shop)).toEqual([]);

  await phone.pressButton('Send now');

  await expect(phone.getText('Lapsed · 3 recipients')).toBeVisible();
  expect(await listUpdates(shop)).toMatchObject([
    {text: MESSAGE, segment: 'lapsed', recipientCount: 3},
  ]);
});

test('the sent list says that cards outside a wallet were not notified', async ({
  phone,
}) => {
  await sendMessage(phone);

  await expect(phone.getText('4 on the web card only')).toBeVisible();
  await expect(phone.getText(/handed to a wallet/)).toBeHidden();
});

test('a sent update leaves two for today', async ({phone}) => {
  await sendMessage(phone);

  await phone.pressButton('Write an update');

  await expect(phone.getText('2 of 3 left today')).toBeVisible();
});

test('an emoji counts as one character', async ({phone}) => {
  await phone.getField('Message').fill('Hi 👨‍👩‍👧‍👦');

  await expect(phone.getText('4 of 120 characters')).toBeVisible();
});

test('a message over the limit is kept, and not offered for sending', async ({
  phone,
}) => {
  await phone.getField('Message').fill('a'.repeat(123));

  await phone.pressButton('Send to 4 customers');

  await expect(phone.getField('Message')).toBeFocused();
  await expect(
    phone.getText('3 characters over the limit of 120.'),
  ).toBeVisible();
  await expect(phone.getButton('Send now')).toBeHidden();
});

test('an empty message is refused', async ({phone}) => {
  await phone.pressButton('Send to 4 customers');

  await expect(phone.getText('Enter the message.')).toBeVisible();
});

test('a segment with no recipients disables Send', async ({page, phone}) => {
  await phone.getField('Message').fill(MESSAGE);

  await page.getByRole('radio', {name: 'Birthday this month'}).check();

  await expect(
    phone.getText('Nobody is in this group right now.'),
  ).toBeVisible();
  await expect(phone.getButton('Send')).toBeDisabled();
});

test('the daily limit disables Send', async ({page, phone, shop}) => {
  await phone.pressButton('Back');
  await reachDailyLimit(shop);

  await phone.pressButton('Write an update');

  await expect(phone.getText('0 of 3 left today')).toBeVisible();
  await expect(phone.getButton('Send')).toBeDisabled();
  await checkScreen(page, 'compose-limit');
});

test('a limit that another manager reached first is shown once, and keeps the text', async ({
  phone,
  shop,
}) => {
  await phone.getField('Message').fill(MESSAGE);
  await phone.pressButton('Send to 4 customers');
  await reachDailyLimit(shop);

  await phone.pressButton('Send now');

  await expect(phone.getButton('Send now')).toBeHidden();
  await expect(phone.getButton('Send')).toBeDisabled();
  await expect(phone.getText(/^Three updates have gone out/)).toHaveCount(1);
  await expect(phone.getField('Message')).toHaveValue(MESSAGE);
});

test('leaving with a typed message asks first', async ({phone}) => {
  await phone.getField('Message').fill(MESSAGE);

  await phone.pressButton('Back');
  await phone.pressButton('Keep editing');

  await expect(phone.getField('Message')).toHaveValue(MESSAGE);
});

test('sending offline saves nothing, and keeps the text', async ({
  page,
  phone,
  shop,
}) => {
  await phone.setOffline(true);

  await sendMessage(phone);

  await expect(
    phone.getText('No connection – nothing was saved'),
  ).toBeVisible();
  await expect(phone.getField('Message')).toHaveValue(MESSAGE);
  expect(await listUpdates(shop)).toEqual([]);
  await checkScreen(page, 'compose-offline');
});

test('an update whose response is lost goes out once', async ({
  page,
  phone,
  shop,
}) => {
  await dropNextResponse(page, '/updates');

  await sendMessage(phone);

  await expect(phone.getText('All customers · 4 recipients')).toBeVisible();
  expect(await listUpdates(shop)).toHaveLength(1);
});
