import {createEmptyShop} from '../../support/shop';
import {setUpServer} from '../../support/setUpServer';
import {createReportShop} from './reportShop';

const server = setUpServer();

const ZERO_FIGURES = {
  newCustomers: 0,
  purchases: 0,
  moneySpent: '0.00',
  returningCustomers: 0,
};

test('a new brand has zeros and no staff logins', async () => {
  const {owner} = await createEmptyShop(server);

  expect(await owner.read('/summary/today')).toMatchObject({
    ...ZERO_FIGURES,
    lastWeek: ZERO_FIGURES,
    totalCustomers: 0,
    hasStaffLogins: false,
  });
});

test('a customer who joins and buys today is new, not returning', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();

  await shop.recordBills(customer, ['45.80', '4.25']);

  expect(await shop.getSummary()).toMatchObject({
    day: '2027-01-04',
    newCustomers: 1,
    purchases: 2,
    moneySpent: '50.05',
    returningCustomers: 0,
    totalCustomers: 1,
    hasStaffLogins: true,
  });
});

test('an earlier customer with two bills today is one returning customer', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();
  server.clock.advance({days: 1});

  await shop.recordBills(customer, [10, 10]);

  expect(await shop.getSummary()).toMatchObject({
    newCustomers: 0,
    returningCustomers: 1,
  });
});

test('stamps are a visit but not a purchase', async () => {
  const shop = await createReportShop(server, {programType: 'stamps'});
  const customer = await shop.addCustomer();
  server.clock.advance({days: 1});

  await shop.addStamps(customer, 2);

  expect(await shop.getSummary()).toMatchObject({
    ...ZERO_FIGURES,
    returningCustomers: 1,
  });
});

test('of big bills, only the approved ones count', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();

  await shop.recordBill(customer, 210);
  await shop.decideBill(await shop.recordBill(customer, 220), 'decline');
  await shop.decideBill(await shop.recordBill(customer, 230), 'approve');

  expect(await shop.getSummary()).toMatchObject({
    purchases: 1,
    moneySpent: '230.00',
  });
});

test('a reversed bill leaves no purchase, spend or visit', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();
  server.clock.advance({days: 1});

  await shop.reverseEntry(await shop.recordBill(customer, 45));

  expect(await shop.getSummary()).toMatchObject(ZERO_FIGURES);
});

test('a part refund lowers the spend and keeps the purchase', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();

  await shop.reverseEntry(await shop.recordBill(customer, 100), 10);

  expect(await shop.getSummary()).toMatchObject({
    purchases: 1,
    moneySpent: '90.00',
  });
});

test('an imported customer is returning on the day of the import', async () => {
  const shop = await createReportShop(server);

  await shop.recordBill(await shop.importCustomer(), 10);

  expect(await shop.getSummary()).toMatchObject({
    newCustomers: 0,
    returningCustomers: 1,
  });
});

test('two merged customers are one new customer', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();

  await shop.mergeCustomers(customer, await shop.addCustomer());

  expect(await shop.getSummary()).toMatchObject({newCustomers: 1});
});

test('a deleted customer is not new, and their spend stays', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();
  await shop.recordBill(customer, 10);

  await shop.deleteCustomer(customer);

  expect(await shop.getSummary()).toMatchObject({
    newCustomers: 0,
    moneySpent: '10.00',
  });
});

test('last week counts up to the current time of day', async () => {
  const shop = await createReportShop(server);
  const earlyCustomer = await shop.addCustomer();
  const lateCustomer = await shop.addCustomer();
  await shop.recordBillAt('2027-01-05T11:59+01:00', earlyCustomer, 7);
  await shop.addCustomer();
  await shop.recordBillAt('2027-01-05T12:01+01:00', lateCustomer, 9);
  await shop.addCustomer();

  server.clock.set('2027-01-12T12:00+01:00');

  const {lastWeek} = await shop.getSummary();
  expect(lastWeek).toEqual({
    newCustomers: 1,
    purchases: 1,
    moneySpent: '7.00',
    returningCustomers: 1,
  });
});

test('the last seven days end today and include days without sales', async () => {
  const shop = await createReportShop(server);
  const customer = await shop.addCustomer();
  await shop.recordBillAt('2027-01-04T12:00+01:00', customer, 1);
  await shop.recordBillAt('2027-01-05T12:00+01:00', customer, 2);
  await shop.recordBillAt('2027-01-11T09:00+01:00', customer, 3);

  const {lastSevenDays} = await shop.getSummary();

  expect(lastSevenDays).toEqual([
    {day: '2027-01-05', visits: 1, purchases: 1, moneySpent: '2.00'},
    {day: '2027-01-06', visits: 0, purchases: 0, moneySpent: '0.00'},
    {day: '2027-01-07', visits: 0, purchases: 0, moneySpent: '0.00'},
    {day: '2027-01-08', visits: 0, purchases: 0, moneySpent: '0.00'},
    {day: '2027-01-09', visits: 0, purchases: 0, moneySpent: '0.00'},
    {day: '2027-01-10', visits: 0, purchases: 0, moneySpent: '0.00'},
    {day: '2027-01-11', visits: 1, purchases: 1, moneySpent: '3.00'},
  ]);
});

test('stamps without a bill count in the week’s visits', async () => {
  const shop = await createReportShop(server, {programType: 'stamps'});

  await shop.addStamps(await shop.addCustomer(), 2);

  const {lastSevenDays} = await shop.getSummary();
  expect(lastSevenDays.at(-1)).toMatchObject({visits: 1, purchases: 0});
});

test('another brand’s sales do not count', async () => {
  const shop = await createReportShop(server);
  const otherShop = await createReportShop(server);

  await otherShop.addCustomer();
  await otherShop.recordBill(await otherShop.importCustomer(), 10);

  expect(await shop.getSummary()).toMatchObject(ZERO_FIGURES);
});
