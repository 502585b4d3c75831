import {setUpServer} from '../../support/setUpServer';
import {createReportShop} from './reportShop';

const server = setUpServer();

test('points: opening + earned − used + corrected is the customer’s balance', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();
  await shop.recordBill(customer, 80);
  await shop.recordBillAt('2027-01-05T12:00+01:00', customer, 50);
  await shop.redeemReward(customer);
  await shop.adjustBalance(customer, -7);

  const {statement} = await shop.getReport('2027-01-05');

  expect(statement).toEqual({
    openingBalance: 80,
    earned: 50,
    used: 100,
    corrected: -7,
    closingBalance: 23,
    giftsOwed: 0,
  });
  expect(await shop.getCustomer(customer)).toMatchObject({balance: 23});
});

test('stamps are used when they become a gift', async () => {
  const shop = await createReportShop(server, {programType: 'stamps'});
  const customer = await shop.addCustomer();

  await shop.addStamps(customer, 7);
  await shop.addStamps(customer, 3);

  const {statement} = await shop.getReport();
  expect(statement).toMatchObject({
    earned: 10,
    used: 8,
    corrected: 0,
    closingBalance: 2,
    giftsOwed: 1,
  });
});

test('a withdrawn gift’s stamps come back as a correction', async () => {
  const shop = await createReportShop(server, {programType: 'stamps'});
  const customer = await shop.addCustomer();
  await shop.addStamps(customer, 7);

  await shop.reverseEntry(await shop.recordBill(customer, 3));

  const {statement} = await shop.getReport();
  expect(statement).toMatchObject({
    earned: 8,
    used: 8,
    corrected: 7,
    closingBalance: 7,
    giftsOwed: 0,
  });
});

test('a later refund is a correction on the day of its bill', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();
  const bill = await shop.recordBill(customer, 100);
  server.clock.advance({days: 3});

  await shop.reverseEntry(bill, 10);

  const {statement} = await shop.getReport('2027-01-04');
  expect(statement).toMatchObject({corrected: -10, closingBalance: 90});
});

test('a pending bill has earned nothing', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();

  await shop.recordBill(customer, 250);

  const {statement} = await shop.getReport();
  expect(statement).toMatchObject({earned: 0, closingBalance: 0});
});

test('a merge changes no line', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();
  const duplicate = await shop.addCustomer();
  await shop.recordBill(duplicate, 30);

  await shop.mergeCustomers(customer, duplicate);

  const {statement} = await shop.getReport();
  expect(statement).toMatchObject({
    earned: 30,
    corrected: 0,
    closingBalance: 30,
  });
});

test.each([
  ['2027-01-04', {openingBalance: 0, corrected: 0, closingBalance: 30}],
  ['2027-01-05', {openingBalance: 30, corrected: -30, closingBalance: 0}],
  ['2027-01-06', {openingBalance: 0, corrected: 0, closingBalance: 0}],
])(
  'a balance is written off on the day of deletion, 5 January: %s',
  async (day, expected) => {
    const shop = await createReportShop(server);
    const customer = await shop.addCustomer();
    await shop.recordBill(customer, 30);
    server.clock.set('2027-01-05T00:00+01:00');

    await shop.deleteCustomer(customer);

    const {statement} = await shop.getReport(day);
    expect(statement).toMatchObject(expected);
  },
);

test('gifts that are expired or handed over are not owed', async () => {
  const shop = await createReportShop(server, {giftLifetimeDays: 1});
  const customer = await shop.addCustomer();
  await shop.giveGift(customer);
  server.clock.advance({days: 2});
  await shop.giveGift(customer);
  const {earnedGifts} = await shop.giveGift(customer);
  await shop.staff.post(`/gifts/${earnedGifts[0].id}/redeem`).expect(200);

  const {statement} = await shop.getReport();

  expect(statement.giftsOwed).toBe(1);
});
