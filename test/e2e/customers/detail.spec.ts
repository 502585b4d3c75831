import {PAGE_SIZE} from '@stampwell/domain';
import {readQrCode} from '../support/barcodes';
import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {
  chooseMenuItem,
  getCustomerRow,
  getFact,
  openEntry,
  signInToCustomer,
  signInToTab,
} from './steps';

test.use({brandSetup: {giftLifetimeDays: 30}});

let customer;

test.beforeEach(async ({shop}) => {
  customer = await shop.addCustomer({birthday: '1990-03-01'});
});

test('the detail shows the balance, figures, gifts and history', async ({
  page,
  phone,
  shop,
}) => {
  await shop.recordBill(customer, '199.00');
  await shop.owner.create(`/customers/${customer.id}/gifts`, {
    title: 'Birthday cake',
    reason: 'Birthday',
  });
  await shop.recordBill(customer, '250.00');
  await shop.recordBill(customer, '45.80');

  await signInToCustomer(phone, shop, customer);

  await expect(phone.getText('244 points')).toBeVisible();
  await expect(getFact(phone, 'Visits: 1')).toBeVisible();
  await expect(getFact(phone, 'Spent: €244.80')).toBeVisible();
  await expect(phone.getText(/^Use by \d+ \w+/)).toBeVisible();
  await expect(phone.getButton(/^Bill €45.80 .* Sam \+45$/)).toBeVisible();
  await expect(phone.getButton(/^Bill €250.00 .* Waiting$/)).toBeVisible();
  await checkScreen(page, 'customer');
});

test('scrolling loads older history', async ({page, phone, shop}) => {
  await shop.recordBill(customer, '77.70');
  for (let index = 0; index < PAGE_SIZE; index++)
    await shop.recordBill(customer, '1.00');
  await signInToCustomer(phone, shop, customer);
  await phone.getHeading('History').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await phone.getText('Bill €77.70').count()).toBe(1);
  }).toPass();
});

test('a waiting bill in the history leads to Requests', async ({
  phone,
  shop,
}) => {
  await shop.recordBill(customer, '250.00');
  await signInToCustomer(phone, shop, customer);

  await openEntry(phone, 'Bill €250.00');
  await phone.pressButton('Decide in Requests');

  await expect(phone.getButton('Approve €250.00 for Ana Ruiz')).toBeVisible();
});

test('the card’s QR holds the card link', async ({page, phone, shop}) => {
  await signInToCustomer(phone, shop, customer);

  await phone.pressButton(/^Show their card/);

  await expect.poll(() => readQrCode(page)).toBe(customer.cardUrl);
});

test('the card link goes to the share sheet', async ({phone, shop}) => {
  await signInToCustomer(phone, shop, customer);
  await phone.pressButton(/^Show their card/);

  await phone.pressButton('Share the link');

  await expect
    .poll(() => phone.deviceCalls)
    .toContain(`shareText:Your Marigold Coffee card: ${customer.cardUrl}`);
});

test('the card says who opened it at the counter', async ({
  page,
  phone,
  shop,
}) => {
  await shop.staff.create(`/customers/${customer.id}/card-handoffs`);
  await signInToCustomer(phone, shop, customer);

  await phone.pressButton(/Not in a wallet yet · opened at the counter by Sam/);

  await expect(phone.getHeading('Opened at the counter by')).toBeVisible();
  await expect(phone.getText('Sam')).toBeVisible();
  await checkScreen(page, 'customer-card');
});

test('a bill recorded at the counter shows on returning to the detail', async ({
  phone,
  shop,
}) => {
  await signInToCustomer(phone, shop, customer);

  await phone.pressButton('Serve at the counter');
  await phone.recordBill('12.50');
  await phone.pressButton('Done');

  await expect(getFact(phone, 'Spent: €12.50')).toBeVisible();
});

test('an edited name shows in the detail and the list', async ({
  phone,
  shop,
}) => {
  await signInToCustomer(phone, shop, customer);

  await chooseMenuItem(phone, 'Edit details');
  await phone.getField('Name').fill('Ana Duarte');
  await phone.pressButton('Save');

  await expect(phone.getHeading('Ana Duarte')).toBeVisible();
  // The toast slides in across the Back button.
  await expect(phone.getText('Details saved')).toBeHidden();
  await phone.pressButton('Back');
  await expect(getCustomerRow(phone, customer)).toContainText('Ana Duarte');
});

test('removing the birthday keeps an email that was added meanwhile', async ({
  phone,
  shop,
}) => {
  await signInToCustomer(phone, shop, customer);
  await chooseMenuItem(phone, 'Edit details');
  await shop.owner
    .patch(`/customers/${customer.id}`, {email: 'ana@example.com'})
    .expect(200);

  await phone.pressButton('Remove the birthday');
  await phone.pressButton('Save');

  await expect(phone.getText('ana@example.com')).toBeVisible();
  expect((await shop.getCustomer(customer)).birthday).toBeNull();
});

test('an edit cannot take another customer’s mobile', async ({phone, shop}) => {
  const otherCustomer = await shop.addCustomer({name: 'Leo Marsh'});
  await signInToCustomer(phone, shop, customer);

  await chooseMenuItem(phone, 'Edit details');
  await phone.getField('Mobile').fill(otherCustomer.mobile);
  await phone.pressButton('Save');

  await expect(
    phone.getText(/^Another customer has this mobile/),
  ).toBeVisible();
});

test('a deletion that is not confirmed changes nothing', async ({
  page,
  phone,
  shop,
}) => {
  await signInToCustomer(phone, shop, customer);
  await chooseMenuItem(phone, 'Delete customer');

  await phone.pressButton('Keep the customer');

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await shop.getCustomer(customer)).name).toBe('Ana Ruiz');
});

test('a confirmed deletion voids the card and leaves no copy on the phone', async ({
  page,
  phone,
  shop,
}) => {
  await signInToCustomer(phone, shop, customer);
  await chooseMenuItem(phone, 'Delete customer');

  await phone.pressButton('Delete for good');

  await expect(phone.getText('0 customers')).toBeVisible();
  await shop.staff.get(`/cards/${customer.cardNumber}`).expect(404);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'Ana Ruiz',
  );
});

test('a customer whom another manager deleted says so', async ({
  page,
  phone,
  shop,
}) => {
  await signInToTab(phone, shop, 'Customers');
  await expect(getCustomerRow(phone, customer)).toBeVisible();
  await shop.owner.delete(`/customers/${customer.id}`).expect(204);

  await getCustomerRow(phone, customer).click();

  await expect(phone.getHeading('No longer a customer')).toBeVisible();
  await checkScreen(page, 'customer-deleted');
});
