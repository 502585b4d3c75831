import {format, parseISO, setDate, subMonths} from 'date-fns';
import {readQrCode} from '../support/barcodes';
import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {blockRequests, dropNextResponse} from '../support/network';
import {
  chooseMenuItem,
  chooseOption,
  getCustomerRow,
  getFact,
  signInToCustomer,
} from './steps';

let customer;

test.beforeEach(async ({phone, shop}) => {
  customer = await shop.addCustomer();
  await shop.recordBill(customer, '40.00');
  await signInToCustomer(phone, shop, customer);
});

test.describe('an adjustment', () => {
  test.beforeEach(async ({phone}) => {
    await chooseMenuItem(phone, 'Adjust the balance');
    await phone.getField('Points').fill('25');
    await chooseOption(phone, 'Goodwill');
  });

  test('adds points, with its reason in the history', async ({page, phone}) => {
    await expect(getFact(phone, 'After: 65 points')).toBeVisible();
    await checkScreen(page, 'correction-adjust');

    await phone.pressButton('Save the adjustment');

    await expect(
      phone.getButton(/^Balance adjusted .* Goodwill \+25$/),
    ).toBeVisible();
    await expect(phone.getText('65 points')).toBeVisible();
  });

  test('cannot take the balance below zero', async ({phone}) => {
    await phone.openTab('Take away');
    await phone.getField('Points').fill('41');

    await phone.pressButton('Save the adjustment');

    await expect(
      phone.getText('This takes 41 points, and the card has only 40 points.'),
    ).toBeVisible();
  });

  test('needs a reason', async ({phone}) => {
    await phone.getField('Reason').fill(' ');

    await phone.pressButton('Save the adjustment');

    await expect(phone.getText('Enter the reason.')).toBeVisible();
  });

  test('is not discarded without a question', async ({phone}) => {
    await phone.pressButton('Back');
    await phone.pressButton('Keep editing');

    await expect(phone.getField('Points')).toHaveValue('25');
  });

  test('is not saved offline', async ({phone, shop}) => {
    await phone.setOffline(true);

    await phone.pressButton('Save the adjustment');

    await expect(
      phone.getText('No connection – nothing was saved'),
    ).toBeVisible();
    expect((await shop.getCustomer(customer)).balance).toBe(40);
  });

  test('is locked while unconfirmed, and counts once after a reconnect', async ({
    page,
    phone,
    shop,
  }) => {
    await dropNextResponse(page, '/customers/*/adjustments');
    const unblockSettlement = await blockRequests(page, '/actions/*/settle');
    await phone.pressButton('Save the adjustment');
    await expect(
      phone.getText('Connection lost – not confirmed yet'),
    ).toBeVisible();
    await expect(phone.getField('Points')).not.toBeEditable();
    await checkScreen(page, 'correction-unconfirmed');

    await unblockSettlement();
    await phone.setOffline(true);
    await phone.setOffline(false);

    await expect(phone.getHeading('History')).toBeVisible();
    expect((await shop.getCustomer(customer)).balance).toBe(65);
  });
});

test('a missed bill counts on the day that was picked', async ({
  page,
  phone,
  shop,
}) => {
  const date = setDate(
    subMonths(parseISO(customer.createdAt.slice(0, 10)), 2),
    15,
  );
  const dayOption = page.getByRole('radio', {
    name: format(date, 'EEEE d MMMM yyyy'),
  });
  await chooseMenuItem(phone, 'Enter a missed bill');
  await phone.getField('Amount (€)').fill('12.50');
  await phone.pressButton(/^Day of the visit/);
  await checkScreen(page, 'day-picker');
  await phone.pressButton('Previous month');
  await phone.pressButton('Previous month');
  await dayOption.click();
  await chooseOption(phone, 'Forgot their card');
  await checkScreen(page, 'correction-missed-bill');

  await phone.pressButton('Record the bill');

  await expect(getFact(phone, 'Visits: 2')).toBeVisible();
  expect((await shop.getCustomer(customer)).history[0]).toMatchObject({
    amount: '12.50',
    occurredAt: expect.stringContaining(format(date, 'yyyy-MM-dd')),
  });
});

test('a gift that is given becomes available', async ({page, phone, shop}) => {
  await chooseMenuItem(phone, 'Give a gift');
  await checkScreen(page, 'correction-gift');
  await phone.getField('Gift').fill('Slice of cake');
  await chooseOption(phone, 'Apology');

  await phone.pressButton('Give the gift');

  await expect(phone.getText('Available')).toBeVisible();
  expect(await shop.getCustomer(customer)).toMatchObject({
    balance: 40,
    gifts: [{title: 'Slice of cake'}],
  });
});

test('replacing a card shows the new one, and the old one stops working', async ({
  page,
  phone,
  shop,
}) => {
  await chooseMenuItem(phone, 'Replace the card');
  await chooseOption(phone, 'Lost phone');
  await checkScreen(page, 'correction-replace');

  await phone.pressButton('Issue a new card');

  await expect(phone.getButton('Share the link')).toBeVisible();
  const {cardUrl} = await shop.getCustomer(customer);
  await expect.poll(() => readQrCode(page)).toBe(cardUrl);
  await shop.staff.get(`/cards/${customer.cardNumber}`).expect(404);
});

test.describe('a merge', () => {
  let duplicate;

  test.beforeEach(async ({phone, shop}) => {
    duplicate = await shop.addCustomer({name: 'Anita Ruiz'});
    await shop.recordBill(duplicate, '15.00');
    await chooseMenuItem(phone, 'Merge with a duplicate');
    await getCustomerRow(phone, duplicate).click();
    await chooseOption(phone, 'Joined twice');
  });

  test('keeps both histories and the sum of the balances', async ({
    page,
    phone,
  }) => {
    await expect(
      phone.getText('Both balances, which make 55 points'),
    ).toBeVisible();
    await checkScreen(page, 'correction-merge');

    await phone.pressButton('Merge them');

    await expect(phone.getText('55 points')).toBeVisible();
    await expect(phone.getText(/^Bill €/)).toHaveText([
      'Bill €15.00',
      'Bill €40.00',
    ]);
  });

  test('can keep the other customer instead', async ({phone, shop}) => {
    await phone.pressButton('Keep the other one instead');

    await phone.pressButton('Merge them');

    await expect(phone.getHeading('Anita Ruiz')).toBeVisible();
    expect((await shop.owner.read('/customers')).items).toMatchObject([
      {id: duplicate.id},
    ]);
  });
});
