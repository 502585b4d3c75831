import {PAGE_SIZE} from '@stampwell/domain';
import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {holdRequest} from '../support/network';
import {
  getCustomerRow,
  getCustomerRows,
  getSearchBox,
  signInToTab,
} from './steps';

test.use({brandSetup: {country: 'GB', currency: 'GBP'}});

let customer;

test.beforeEach(async ({shop}) => {
  customer = await shop.addCustomer({
    name: 'Tomás Vidal',
    mobile: '+447400123456',
  });
  await shop.addCustomer({name: 'Ana Ruiz', mobile: '+447400111111'});
  await shop.addCustomer({name: 'Ana Ruiz', mobile: '+447400222222'});
});

for (const [kind, getSearchText] of [
  ['a national number', () => '07400 123456'],
  ['the last digits of a mobile', () => '3456'],
  ['a name without its accent', () => 'tomas'],
  ['a card number', () => customer.cardNumber],
]) {
  test(`search finds ${kind}`, async ({phone, shop}) => {
    await signInToTab(phone, shop, 'Customers');

    await getSearchBox(phone).pressSequentially(getSearchText());

    await expect(getCustomerRows(phone)).toHaveText([/Tomás Vidal/]);
  });
}

test('namesakes are told apart by the endings of their mobiles', async ({
  page,
  phone,
  shop,
}) => {
  await signInToTab(phone, shop, 'Customers');

  await getSearchBox(phone).fill('Ana Ruiz');

  await expect(getCustomerRows(phone)).toHaveText([
    /Ana Ruiz.*2222/,
    /Ana Ruiz.*1111/,
  ]);
  await checkScreen(page, 'customers-search');
});

test('clearing the search shows everyone again', async ({phone, shop}) => {
  await signInToTab(phone, shop, 'Customers');
  await getSearchBox(phone).fill('tomas');
  await expect(getCustomerRows(phone)).toHaveCount(1);

  await phone.pressButton('Clear the search');

  await expect(getCustomerRows(phone)).toHaveCount(3);
});

test('a slow response never replaces a newer one', async ({
  page,
  phone,
  shop,
}) => {
  await signInToTab(phone, shop, 'Customers');
  const slowSearch = await holdRequest(page, '/customers?q=ana');
  await getSearchBox(phone).fill('ana');
  await slowSearch.waitUntilSent();
  await getSearchBox(phone).fill('tomas');
  await expect(getCustomerRows(phone)).toHaveText([/Tomás Vidal/]);

  await slowSearch.release();

  await expect(getCustomerRows(phone)).toHaveText([/Tomás Vidal/]);
});

test('scrolling to the end loads the next page', async ({
  page,
  phone,
  shop,
}) => {
  for (let index = 0; index < PAGE_SIZE; index++) await shop.addCustomer();
  await signInToTab(phone, shop, 'Customers');
  await getCustomerRows(phone).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getCustomerRow(phone, customer).count()).toBe(1);
  }).toPass();
});
