import {reportEndpoints} from '@stampwell/domain';
import {range, sum} from 'es-toolkit';
import {setUpServer} from '../../support/setUpServer';
import {createReportShop} from './reportShop';

const server = setUpServer();

describe('the range', () => {
  test('a range without sales has every day, with zeros', async () => {
    const shop = await createReportShop(server);

    const report = await shop.getReport('2026-12-31', '2027-01-01');

    expect(reportEndpoints.getReport.response.parse(report)).toMatchObject({
      averageBill: '0.00',
      days: [
        {day: '2026-12-31', purchases: 0, moneySpent: '0.00'},
        {day: '2027-01-01', purchases: 0, moneySpent: '0.00'},
      ],
      busyHours: Array(24).fill(0),
    });
  });

  test('the longest range is accepted', async () => {
    const shop = await createReportShop(server);

    const {days} = await shop.getReport('2022-01-01', '2027-01-04');

    expect(days).toHaveLength(1830);
  });

  test.each(['1900-01-01', '9999-12-31'])(
    'the extreme day %s is accepted',
    async day => {
      const shop = await createReportShop(server, {
        timeZone: 'America/New_York',
      });

      expect(await shop.getReport(day)).toMatchObject({days: [{day}]});
    },
  );

  test.each([
    ['from=2021-12-31&to=2027-01-04', 'at most 1,830 days'],
    ['from=2027-01-05&to=2027-01-04', 'must not be before the first day'],
    ['from=2027-02-30&to=2027-03-01', 'year-month-day'],
    ['from=2027-01-01&to=soon', 'year-month-day'],
    ['from=2027-01-01', 'year-month-day'],
  ])('%s is refused', async (query, expectedMessage) => {
    const {owner} = await createReportShop(server);

    const {body} = await owner.get(`/reports?${query}`).expect(400);

    expect(body.message).toContain(expectedMessage);
  });

  test('another brand’s activity changes nothing', async () => {
    const shop = await createReportShop(server);
    await shop.recordBill(await shop.addCustomer(), 10);
    const expected = await shop.getReport();
    const otherShop = await createReportShop(server);
    const importedCustomer = await otherShop.importCustomer();
    const deletedCustomer = await otherShop.addCustomer();

    await otherShop.sendUpdate();
    await otherShop.giveGift(await otherShop.addCustomer());
    await otherShop.recordBills(importedCustomer, [150, 150]);
    await otherShop.recordBill(deletedCustomer, 10);
    await otherShop.deleteCustomer(deletedCustomer);

    expect(await shop.getReport()).toEqual(expected);
  });
});

describe('totals', () => {
  test('both ends of the range count, and nothing outside it', async () => {
    const shop = await createReportShop(server);
    const customer = await shop.addCustomer();
    await shop.recordBillAt('2027-01-04T12:00+01:00', customer, 1);
    await shop.recordBillAt('2027-01-05T12:00+01:00', customer, 2);
    await shop.recordBillAt('2027-01-06T12:00+01:00', customer, 4);
    await shop.recordBillAt('2027-01-07T12:00+01:00', customer, 8);

    expect(await shop.getReport('2027-01-05', '2027-01-06')).toMatchObject({
      newCustomers: 0,
      purchases: 2,
      moneySpent: '6.00',
    });
  });

  test.each([
    ['EUR', ['1.00', '1.01'], '1.01'],
    ['JPY', ['100', '100', '101'], '100'],
    ['BHD', ['2.855', '1.001'], '1.928'],
  ])(
    'the average bill in %s is rounded to a minor unit',
    async (currency, amounts, averageBill) => {
      const shop = await createReportShop(server, {currency});

      await shop.recordBills(await shop.addCustomer(), amounts);

      expect(await shop.getReport()).toMatchObject({averageBill});
    },
  );

  test('a customer who returns on two days is one returning customer', async () => {
    const shop = await createReportShop(server);
    const customer = await shop.addCustomer();
    await shop.recordBillAt('2027-01-05T12:00+01:00', customer);
    await shop.recordBillAt('2027-01-06T12:00+01:00', customer);

    expect(await shop.getReport('2027-01-04', '2027-01-06')).toMatchObject({
      newCustomers: 1,
      returningCustomers: 1,
      days: [
        {newCustomers: 1, returningCustomers: 0},
        {newCustomers: 0, returningCustomers: 1},
        {newCustomers: 0, returningCustomers: 1},
      ],
    });
  });
});

describe('busy hours', () => {
  test('a bill and a stamp entry count once each, in the brand’s hour', async () => {
    const shop = await createReportShop(server, {programType: 'stamps'});
    const customer = await shop.addCustomer();

    await shop.recordBillAt('2027-01-04T14:59+01:00', customer);
    await shop.addStamps(customer, 8);

    const {busyHours} = await shop.getReport();
    expect(busyHours).toEqual(Array(24).fill(0).with(14, 2));
  });

  test('reversed and pending bills do not count', async () => {
    const shop = await createReportShop(server);
    const customer = await shop.addCustomer();

    await shop.reverseEntry(await shop.recordBill(customer, 10));
    await shop.recordBill(customer, 250);

    const {busyHours} = await shop.getReport();
    expect(sum(busyHours)).toBe(0);
  });
});

describe('top customers', () => {
  test('the ten biggest spenders are listed, biggest first', async () => {
    const shop = await createReportShop(server);
    for (const amount of range(1, 12))
      await shop.recordBill(await shop.addCustomer(), amount);

    const {topCustomers} = await shop.getReport();

    expect(topCustomers.map(({moneySpent}) => Number(moneySpent))).toEqual([
      11, 10, 9, 8, 7, 6, 5, 4, 3, 2,
    ]);
  });

  test('visits and spend are those of the range, less refunds', async () => {
    const shop = await createReportShop(server);
    const customer = await shop.addCustomer();
    await shop.reverseEntry(await shop.recordBills(customer, [10, 20]), 5);
    await shop.recordBillAt('2027-01-05T12:00+01:00', customer, 40);

    const {topCustomers} = await shop.getReport();

    expect(topCustomers).toEqual([
      {id: customer.id, name: 'Ana Ruiz', visits: 1, moneySpent: '25.00'},
    ]);
  });

  test('customers without bills follow the spenders, by visits', async () => {
    const shop = await createReportShop(server, {programType: 'stamps'});
    await shop.addStamps(await shop.addCustomer({name: 'Once'}), 5);
    const customer = await shop.addCustomer({name: 'Twice'});
    await shop.addStamps(customer, 1);
    server.clock.advance({days: 1});
    await shop.addStamps(customer, 1);
    await shop.recordBill(await shop.addCustomer({name: 'Spender'}), 3);

    const {topCustomers} = await shop.getReport('2027-01-04', '2027-01-05');

    expect(topCustomers.map(({name}) => name)).toEqual([
      'Spender',
      'Twice',
      'Once',
    ]);
  });

  test('a customer whose only bill was reversed is not listed', async () => {
    const shop = await createReportShop(server);
    const customer = await shop.addCustomer();

    await shop.reverseEntry(await shop.recordBill(customer, 10));

    expect(await shop.getReport()).toMatchObject({topCustomers: []});
  });

  test('a deleted customer is not listed', async () => {
    const shop = await createReportShop(server);
    const customer = await shop.addCustomer();
    await shop.recordBill(customer, 10);

    await shop.deleteCustomer(customer);

    expect(await shop.getReport()).toMatchObject({topCustomers: []});
  });
});
