import {checkScreen} from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {dropNextResponse, holdRequest} from '../support/network';
import {Phone} from '../support/Phone';
import {getCustomerRow, getFact, signInToTab} from './steps';

const APPROVE = 'Approve €250.00 for Ana Ruiz';
const DECLINE = 'Decline €250.00 for Ana Ruiz';

let customer;

test.beforeEach(async ({shop}) => {
  customer = await shop.addCustomer();
});

test('Big bill', async ({browser, phone, server, shop}) => {
  await signInToTab(phone, shop, 'Requests');
  const staffPhone = new Phone(await browser.newPage(), server);
  await staffPhone.launchApp();
  await staffPhone.signInStaff(shop);
  await staffPhone.scanCard(customer);

  await staffPhone.recordBill('250');

  await expect(phone.getButton(APPROVE)).toBeVisible();
  expect((await shop.getCustomer(customer)).balance).toBe(0);
  await staffPhone.page.close();

  await phone.pressButton(APPROVE);

  await expect(phone.getHeading('Nothing waiting')).toBeVisible();
  await phone.openTab('Customers');
  await expect(getCustomerRow(phone, customer)).toContainText('250 points');
});

test('Declined bill', async ({page, phone, shop}) => {
  await shop.recordBill(customer, '250.00');
  await signInToTab(phone, shop, 'Requests');

  await phone.pressButton(DECLINE);
  await checkScreen(page, 'request-decline');
  await phone.getField('Reason (optional)').fill('It was 25.00');
  await phone.pressButton('Decline the bill');

  await expect(phone.getHeading('Nothing waiting')).toBeVisible();
  expect(await shop.getCustomer(customer)).toMatchObject({
    balance: 0,
    visits: 0,
    totalSpend: '0.00',
    history: [{status: 'declined'}],
  });
  await phone.openTab('Customers');
  await getCustomerRow(phone, customer).click();
  await expect(
    phone.getText(`Declined by ${shop.ownerEmail}: It was 25.00`),
  ).toBeVisible();
});

test('an empty list says which bills appear in it', async ({
  page,
  phone,
  shop,
}) => {
  await signInToTab(phone, shop, 'Requests');

  await expect(phone.getText(/^Bills of €200.00 or more/)).toBeVisible();
  await checkScreen(page, 'requests-empty');
});

test('requests are listed oldest first', async ({page, phone, shop}) => {
  await shop.recordBill(customer, '250.00');
  await shop.recordBill(
    await shop.addCustomer({name: 'Tomás Vidal'}),
    '312.40',
  );

  await signInToTab(phone, shop, 'Requests');

  await expect(phone.getText('2 bills to check')).toBeVisible();
  await expect(phone.getText(/ · earns /)).toHaveText([
    'Ana Ruiz · earns 250 points',
    'Tomás Vidal · earns 312 points',
  ]);
  await checkScreen(page, 'requests');
});

test.describe('on Home', () => {
  test.beforeEach(({phone, shop}) => phone.signInMember(shop.ownerEmail));

  test('the badge follows new and decided requests', async ({phone, shop}) => {
    const {transaction} = await shop.recordBill(customer, '250.00');
    await expect(phone.getTab('Requests')).toHaveAccessibleName(
      'Requests, 1 waiting',
    );

    await shop.owner
      .post(`/requests/${transaction.id}/decide`, {decision: 'decline'})
      .expect(200);

    await expect(phone.getTab('Requests')).toHaveAccessibleName('Requests');
  });

  test('the toast of a new request opens Requests', async ({phone, shop}) => {
    await phone.disableToastTimeout();
    await shop.recordBill(customer, '250.00');

    await phone.getText('€250.00 for Ana Ruiz').click();

    await expect(phone.getButton(APPROVE)).toBeVisible();
  });

  test('the badge catches up after a reconnect', async ({phone, shop}) => {
    await phone.setOffline(true);
    await shop.recordBill(customer, '250.00');
    await expect(phone.getTab('Requests')).toHaveAccessibleName('Requests');

    await phone.setOffline(false);

    await expect(phone.getTab('Requests')).toHaveAccessibleName(
      'Requests, 1 waiting',
    );
  });
});

test.describe('with a request in the list', () => {
  let decisionPath;

  test.beforeEach(async ({phone, shop}) => {
    const {transaction} = await shop.recordBill(customer, '250.00');
    decisionPath = `/requests/${transaction.id}/decide`;
    await signInToTab(phone, shop, 'Requests');
    await expect(phone.getButton(APPROVE)).toBeVisible();
  });

  test('the second of two approvals is told "Already decided"', async ({
    page,
    phone,
    shop,
  }) => {
    await phone.disableToastTimeout();
    const otherManager = await shop.addManager();
    const approval = await holdRequest(page, decisionPath);
    await phone.pressButton(APPROVE);
    await approval.waitUntilSent();

    await otherManager.post(decisionPath, {decision: 'approve'}).expect(200);
    await approval.release();

    await expect(phone.getText('Already decided')).toBeVisible();
    expect((await shop.getCustomer(customer)).balance).toBe(250);
  });

  test('an approval whose response is lost is still reported', async ({
    page,
    phone,
    shop,
  }) => {
    await phone.disableToastTimeout();
    await dropNextResponse(page, decisionPath);

    await phone.pressButton(APPROVE);

    await expect(phone.getText('Approved')).toBeVisible();
    expect((await shop.getCustomer(customer)).balance).toBe(250);
  });

  test('an approval is not saved offline', async ({page, phone, shop}) => {
    await phone.setOffline(true);

    await phone.pressButton(APPROVE);

    await expect(
      phone.getText('No connection – nothing was saved'),
    ).toBeVisible();
    expect((await shop.owner.read('/requests')).total).toBe(1);
    await checkScreen(page, 'requests-offline');
  });

  test('declining needs no reason', async ({phone, shop}) => {
    await phone.pressButton(DECLINE);
    await phone.pressButton('Decline the bill');

    await expect(phone.getHeading('Nothing waiting')).toBeVisible();
    expect((await shop.getCustomer(customer)).history).toMatchObject([
      {status: 'declined', declineReason: null},
    ]);
  });

  test('a request opens its customer', async ({phone}) => {
    await phone.getText('Ana Ruiz · earns 250 points').click();

    await expect(getFact(phone, 'Visits: 0')).toBeVisible();
  });
});
