import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';

test('a mistyped bill is undone from its result', async ({
  page,
  phone,
  shop,
}) => {
  const customer = await shop.addCustomer();
  await phone.signInStaff(shop);
  await phone.scanCard(customer);
  await phone.recordBill('45');

  await phone.pressButton('Undo Bill €45.00 for Ana Ruiz');
  await checkScreen(page, 'undo-dialog');
  await phone.pressButton('Undo it');

  await expect(phone.getText('Undone')).toBeVisible();
  expect(await shop.getCustomer(customer)).toMatchObject({
    balance: 0,
    totalSpend: '0.00',
    visits: 0,
  });
  await checkScreen(page, 'result-undone');
});

test('a bill is undone from the last entries', async ({phone, shop}) => {
  const {customer} = await shop.recordBill(await shop.addCustomer(), '45');
  await phone.signInStaff(shop);

  await phone.pressButton(/^Undo Bill/);
  await phone.pressButton('Undo it');

  await expect(phone.getText('Reversed')).toBeVisible();
  await expect(phone.getButton(/^Undo/)).toBeHidden();
  expect((await shop.getCustomer(customer)).balance).toBe(0);
});

test('undoing a waiting bill withdraws its request', async ({phone, shop}) => {
  await phone.signInStaff(shop);
  await phone.scanCard(await shop.addCustomer());
  await phone.recordBill('450');

  await phone.pressButton(/^Undo Bill/);
  await phone.pressButton('Undo it');

  await expect(phone.getText('The balance has not changed.')).toBeVisible();
  expect((await shop.owner.read('/requests')).items).toEqual([]);
});

test('Undo disappears after two minutes', async ({
  page,
  phone,
  server,
  shop,
}) => {
  await shop.recordBill(await shop.addCustomer(), '45');
  await page.clock.install();
  await phone.signInStaff(shop);
  await expect(phone.getButton(/^Undo Bill/)).toBeVisible();

  // The app refetches the remaining time, so the server's clock moves first.
  server.clock.advance({minutes: 2});
  await page.clock.fastForward('02:00');

  await expect(phone.getButton(/^Undo Bill/)).toBeHidden();
});

test('the last entries say why a bill was declined', async ({phone, shop}) => {
  const {transaction} = await shop.recordBill(await shop.addCustomer(), '250');
  await shop.owner
    .post(`/requests/${transaction.id}/decide`, {
      decision: 'decline',
      reason: 'No receipt',
    })
    .expect(200);

  await phone.signInStaff(shop);

  await expect(
    phone.getText(`Declined by ${shop.ownerEmail}: No receipt`),
  ).toBeVisible();
});
