import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {LONG_NAME, LONG_TITLE} from '../support/longText';
import {
  chooseMenuItem,
  getCustomerRow,
  getCustomerRows,
  getFact,
  openEntry,
  signInToCustomer,
  signInToTab,
} from './steps';

const BILL_TITLE = 'Bill €1,234,567.80';

test.use({
  brandSetup: {
    giftLifetimeDays: 30,
    rewards: [{title: LONG_TITLE, cost: 2_000_000}],
  },
});

let customer;
let otherCustomer;

test.beforeEach(async ({shop}) => {
  const staff = await shop.addStaff(LONG_NAME, '5678');
  customer = await shop.addCustomer({
    name: LONG_NAME,
    birthday: '1990-09-28',
    email: 'maria.wolfeschlegelsteinhausenbergerdorff@example.com',
  });
  otherCustomer = await shop.addCustomer({name: LONG_NAME});
  const recordBill = amount =>
    staff.create('/bills', {customerId: customer.id, amount});

  const {transaction} = await recordBill('1234567.80');
  await shop.owner
    .post(`/requests/${transaction.id}/decide`, {decision: 'approve'})
    .expect(200);
  await recordBill('7654321.00');
  await shop.owner.create(`/customers/${customer.id}/gifts`, {
    title: LONG_TITLE,
    reason: LONG_TITLE,
  });
  await staff.create(`/customers/${customer.id}/card-handoffs`);
});

test('the lists hold long names and seven-digit totals', async ({
  page,
  phone,
  shop,
}) => {
  await signInToTab(phone, shop, 'Customers');
  await expect(getCustomerRows(phone)).toHaveCount(2);
  await checkScreen(page, 'long-customers');

  await phone.openTab('Requests');
  await expect(phone.getText('€7,654,321.00')).toBeVisible();
  await checkScreen(page, 'long-requests');

  await phone.pressButton(/^Decline €/);
  await checkScreen(page, 'long-request-decline');
});

test('the detail, the menu and the card hold them', async ({
  page,
  phone,
  shop,
}) => {
  await signInToCustomer(phone, shop, customer);
  await expect(getFact(phone, 'Spent: €1,234,567.80')).toBeVisible();
  await checkScreen(page, 'long-customer-detail');
  await phone.getText(BILL_TITLE).scrollIntoViewIfNeeded();
  await checkScreen(page, 'long-customer-history');

  await phone.pressButton('More actions');
  await checkScreen(page, 'long-customer-menu');
  await phone.pressButton('Delete customer');
  await checkScreen(page, 'long-customer-delete');
  await phone.pressButton('Keep the customer');

  await phone.pressButton(/^Show their card/);
  await checkScreen(page, 'long-customer-card');
});

test('the edit form holds them', async ({page, phone, shop}) => {
  await signInToCustomer(phone, shop, customer);
  await chooseMenuItem(phone, 'Edit details');
  await checkScreen(page, 'long-customer-edit');

  await phone.pressButton('Month: Sep');
  await checkScreen(page, 'birthday-month');
});

test('the corrections of a customer hold them', async ({page, phone, shop}) => {
  await signInToCustomer(phone, shop, customer);
  for (const [label, screenName] of [
    ['Adjust the balance', 'long-adjust'],
    ['Enter a missed bill', 'long-missed-bill'],
    ['Give a gift', 'long-give-gift'],
    ['Replace the card', 'long-replace'],
  ]) {
    await chooseMenuItem(phone, label);
    await expect(phone.getHeading(label)).toBeVisible();
    await checkScreen(page, screenName);
    await phone.pressButton('Back');
  }

  await chooseMenuItem(phone, 'Merge with a duplicate');
  await getCustomerRow(phone, otherCustomer).click();
  await checkScreen(page, 'long-merge');
});

test('the corrections of a bill hold them', async ({page, phone, shop}) => {
  await signInToCustomer(phone, shop, customer);
  for (const [label, screenName] of [
    ['Refund part of it', 'long-refund'],
    ['Reverse this entry', 'long-reverse'],
  ]) {
    await openEntry(phone, BILL_TITLE);
    await phone.pressButton(label);
    await checkScreen(page, screenName);
    await phone.pressButton('Back');
  }

  await openEntry(phone, BILL_TITLE);
  await checkScreen(page, 'long-entry');
  await phone.pressButton('Move to another customer');
  await checkScreen(page, 'long-choose-customer');
  await getCustomerRow(phone, otherCustomer).click();
  await checkScreen(page, 'long-move');
});
