import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {
  blockRequests,
  dropNextResponse,
  recordRequests,
} from '../support/network';

const NOT_SAVED = 'No connection – nothing was saved';
const NOT_CONFIRMED = 'Connection lost – not confirmed yet';
const SETTLE_PATH = '/actions/*/settle';

let customer;

test.beforeEach(async ({phone, shop}) => {
  customer = await shop.addCustomer();
  await phone.signInStaff(shop);
  await phone.scanCard(customer);
});

test('Small bill', async ({page, phone, shop}) => {
  await phone.recordBill('45.80');

  await expect(phone.getText('45 points added')).toBeVisible();
  expect(await shop.getCustomer(customer)).toMatchObject({
    balance: 45,
    totalSpend: '45.80',
  });
  await checkScreen(page, 'result-bill');
});

test('Offline bill', async ({page, phone, shop}) => {
  const billRequests = recordRequests(page, '/bills');
  await phone.setOffline(true);

  await phone.recordBill('45.80');

  await expect(phone.getText(NOT_SAVED)).toBeVisible();
  await checkScreen(page, 'bill-offline');

  const reconnection = page.waitForResponse('**/api/auth/session');
  await phone.setOffline(false);
  await reconnection;
  expect(billRequests).toEqual([]);
  expect((await shop.getCustomer(customer)).history).toEqual([]);
});

test('a bill at the threshold is announced and sent to a manager', async ({
  page,
  phone,
  shop,
}) => {
  await phone.typeBill('200');
  await expect(phone.getText('A manager will check this bill')).toBeVisible();
  await phone.pressButton('Record €200.00');

  await expect(phone.getText('Sent to a manager')).toBeVisible();
  expect(await shop.getCustomer(customer)).toMatchObject({
    balance: 0,
    history: [{status: 'pending'}],
  });
  await checkScreen(page, 'result-pending');
});

for (const {amount, points, ...brandSetup} of [
  {currency: 'EUR', pointsPerCurrency: '1', amount: '45.80', points: 45},
  {currency: 'EUR', pointsPerCurrency: '0.7', amount: '90.00', points: 63},
  {currency: 'JPY', pointsPerCurrency: '0.01', amount: '500', points: 5},
  {currency: 'BHD', pointsPerCurrency: '10', amount: '2.855', points: 28},
]) {
  test.describe(`${brandSetup.currency} ${amount} at rate ${brandSetup.pointsPerCurrency}`, () => {
    test.use({brandSetup: {...brandSetup, bigBillThreshold: '1000'}});

    test('the keypad’s preview equals the ledger', async ({phone, shop}) => {
      await phone.typeBill(amount);
      await expect(phone.getText(`Earns ${points} points`)).toBeVisible();
      await phone.pressButton(/^Record /);

      await expect(phone.getText(`${points} points added`)).toBeVisible();
      expect((await shop.getCustomer(customer)).history).toMatchObject([
        {amount, pointsDelta: points},
      ]);
    });
  });
}

test('a saved bill whose reply is lost is shown as saved, once', async ({
  page,
  phone,
  shop,
}) => {
  await dropNextResponse(page, '/bills');

  await phone.recordBill('12');

  await expect(phone.getText('12 points added')).toBeVisible();
  expect((await shop.getCustomer(customer)).history).toHaveLength(1);
});

test('a bill reported as not saved is refused if it arrives late', async ({
  page,
  phone,
  shop,
}) => {
  const billRequests = recordRequests(page, '/bills');
  await blockRequests(page, '/bills');
  await phone.recordBill('12');
  await expect(phone.getText(NOT_SAVED)).toBeVisible();

  const lateResponse = await page.request.fetch(billRequests[0]);

  expect(await lateResponse.json()).toMatchObject({error: 'key_closed'});
  expect((await shop.getCustomer(customer)).history).toEqual([]);
});

test.describe('when the reply is lost and settling fails too', () => {
  let unblockSettling;

  test.beforeEach(async ({page, phone}) => {
    await dropNextResponse(page, '/bills');
    unblockSettling = await blockRequests(page, SETTLE_PATH);
    await phone.recordBill('12');
    await expect(phone.getText(NOT_CONFIRMED)).toBeVisible();
  });

  test('Try again cannot count twice', async ({page, phone, shop}) => {
    const settleFailure = page.waitForEvent('requestfailed', request =>
      request.url().endsWith('/settle'),
    );
    await phone.pressButton('Try again');
    await settleFailure;

    await expect(phone.getButton('Try again')).toBeEnabled();
    await checkScreen(page, 'bill-unconfirmed');
    expect((await shop.getCustomer(customer)).history).toHaveLength(1);
  });

  test('a reconnect shows the result', async ({phone}) => {
    await phone.setOffline(true);
    await unblockSettling();
    await phone.setOffline(false);

    await expect(phone.getText('12 points added')).toBeVisible();
  });

  test('a restart settles the bill and reports it', async ({page, phone}) => {
    await phone.setOffline(true);
    await page.reload();
    await expect(phone.getText('Not confirmed yet')).toBeVisible();
    await checkScreen(page, 'counter-unconfirmed');

    await unblockSettling();
    await phone.setOffline(false);

    await expect(phone.getText('Confirmed – it was saved')).toBeVisible();
    await expect(phone.getText('Bill of €12.00 for Ana Ruiz')).toBeVisible();
    await checkScreen(page, 'counter-report');
  });
});
