import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {
  getCustomerRow,
  getCustomerRows,
  getSearchBox,
  signInToCustomer,
  signInToTab,
} from './steps';

const STALE_MARK = /^Offline · last updated .*\d\d:\d\d$/;

let customer;

test.beforeEach(async ({shop}) => {
  customer = await shop.addCustomer({name: 'Tomás Vidal'});
  await shop.addCustomer({name: 'Leo Marsh'});
  await shop.recordBill(customer, '45.80');
});

test('after a cold start, the list and the detail come from the cache', async ({
  page,
  phone,
  shop,
}) => {
  await signInToCustomer(phone, shop, customer);
  await phone.setOffline(true);

  await page.reload();
  await phone.openTab('Customers');
  await expect(phone.getText(STALE_MARK)).toBeVisible();
  await getCustomerRow(phone, customer).click();

  await expect(phone.getText('Bill €45.80')).toBeVisible();
  await expect(phone.getText(STALE_MARK)).toBeVisible();
  await expect(phone.getButton('Serve at the counter')).toBeDisabled();
  await checkScreen(page, 'customer-offline');
});

test('with nothing cached, the list loads when the connection returns', async ({
  page,
  phone,
  shop,
}) => {
  await phone.signInMember(shop.ownerEmail);
  await phone.setOffline(true);
  await phone.openTab('Customers');
  await expect(phone.getText(/^No connection/)).toBeVisible();
  await checkScreen(page, 'customers-error');

  await phone.setOffline(false);

  await expect(getCustomerRows(phone)).toHaveCount(2);
});

test.describe('with only the list cached', () => {
  test.beforeEach(async ({phone, shop}) => {
    await signInToTab(phone, shop, 'Customers');
    await expect(getCustomerRows(phone)).toHaveCount(2);
    await phone.setOffline(true);
  });

  test('a new search finds a cached customer', async ({page, phone}) => {
    await getSearchBox(phone).fill('tomas');

    await expect(getCustomerRows(phone)).toHaveText([/Tomás Vidal/]);
    await expect(phone.getText(STALE_MARK)).toBeVisible();
    await checkScreen(page, 'customers-offline');
  });

  test('a search with no cached match blames the connection', async ({
    phone,
  }) => {
    await getSearchBox(phone).fill('Mei Tan');

    await expect(phone.getText(/^No connection/)).toBeVisible();
    await expect(phone.getHeading('No match')).toBeHidden();
  });

  test('a customer who was never opened shows the list’s balance', async ({
    phone,
  }) => {
    await getCustomerRow(phone, customer).click();

    await expect(phone.getText('45 points')).toBeVisible();
    await expect(phone.getText(STALE_MARK)).toBeVisible();
  });
});
