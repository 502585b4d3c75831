import {expect} from '@playwright/test';

export function getSearchBox({page}) {
  return page.getByRole('searchbox', {name: 'Search customers'});
}

export function getCustomerRows({page}) {
  return page.getByRole('button', {name: /Mobile …\d{4}/});
}

export function getCustomerRow({page}, {mobile}) {
  return page.getByRole('button', {name: `Mobile …${mobile.slice(-4)}`});
}

/** A figure or a fact, as "Visits: 2". */
export function getFact({page}, name) {
  return page.getByRole('group', {name, exact: true});
}

export function chooseOption({page}, name) {
  return page.getByRole('radio', {name, exact: true}).click();
}

export async function signInToTab(phone, shop, tabName) {
  await phone.signInMember(shop.ownerEmail);
  await phone.openTab(tabName);
}

/** Signs the owner in, and opens the detail of `customer`. */
export async function signInToCustomer(phone, shop, customer) {
  await signInToTab(phone, shop, 'Customers');
  await getCustomerRow(phone, customer).click();
  await expect(phone.getButton('Serve at the counter')).toBeVisible();
}

export async function chooseMenuItem(phone, label) {
  await phone.pressButton('More actions');
  await phone.pressButton(label);
}

/** Opens the history entry whose row contains `text`. */
export function openEntry({page}, text) {
  return page.getByRole('button', {name: text}).click();
}
