import {range} from 'es-toolkit';
import {setUpServer} from '../../support/setUpServer';
import {createReportShop} from './reportShop';

const server = setUpServer();

describe('logins', () => {
  test('each active login has its bills, stamps, hand-overs and undos', async () => {
    const shop = await createReportShop(server, {programType: 'stamps'});
    const customer = await shop.addCustomer();
    await shop.addStaff('Noor', '5678');

    await shop.undoEntry(await shop.recordBills(customer, [3, 4]));
    const {earnedGifts} = await shop.addStamps(customer, 7);
    await shop.staff.post(`/gifts/${earnedGifts[0].id}/redeem`).expect(200);

    const {logins} = await shop.getReport();
    expect(logins).toEqual([
      {
        id: shop.staff.actor.id,
        name: 'Sam',
        bills: 2,
        stamps: 7,
        handOvers: 1,
        undos: 1,
      },
    ]);
  });

  test('a refund counts for the manager who made it', async () => {
    const shop = await createReportShop(server, {
      ownerEmail: 'ines@example.com',
    });
    const customer = await shop.addCustomer();

    await shop.reverseEntry(await shop.recordBill(customer, 100), 10);

    const {logins} = await shop.getReport();
    expect(logins).toMatchObject([
      {name: 'ines@example.com', bills: 0, undos: 1},
      {name: 'Sam', bills: 1, undos: 0},
    ]);
  });

  test('an undo that withdraws a gift is one undo', async () => {
    const shop = await createReportShop(server, {programType: 'stamps'});

    await shop.undoEntry(await shop.addStamps(await shop.addCustomer(), 8));

    expect(await shop.getReport()).toMatchObject({logins: [{undos: 1}]});
  });
});

describe('flags', () => {
  test('a card served five times in a day is flagged, with who served it', async () => {
    const shop = await createReportShop(server, {programType: 'stamps'});
    const customer = await shop.addCustomer();
    const noor = await shop.addStaff('Noor', '5678');

    await shop.recordBills(customer, [1, 2, 3, 4]);
    await noor.create('/stamps', {customerId: customer.id, count: 2});

    const {flags} = await shop.getReport();
    expect(flags).toEqual([
      {
        kind: 'served_often',
        day: '2027-01-04',
        customerId: customer.id,
        customerName: 'Ana Ruiz',
        count: 5,
        amount: '10.00',
        actorNames: ['Noor', 'Sam'],
      },
    ]);
  });

  test('small bills that together reach the threshold are flagged', async () => {
    const shop = await createReportShop(server);

    await shop.recordBills(await shop.addCustomer(), ['199.99', '0.01']);

    const {flags} = await shop.getReport();
    expect(flags).toMatchObject([
      {kind: 'split_bills', count: 2, amount: '200.00'},
    ]);
  });

  test.each([
    [
      'four bills',
      (shop, customer) => shop.recordBills(customer, [1, 1, 1, 1]),
    ],
    [
      'bills that stay under the threshold',
      (shop, customer) => shop.recordBills(customer, ['100.00', '99.99']),
    ],
    [
      'five bills, one of them undone',
      async (shop, customer) =>
        shop.undoEntry(await shop.recordBills(customer, [1, 1, 1, 1, 1])),
    ],
    [
      'bills refunded to under the threshold',
      async (shop, customer) =>
        shop.reverseEntry(await shop.recordBills(customer, [100, 100]), 1),
    ],
    [
      'a small bill and an approved big bill',
      async (shop, customer) =>
        shop.decideBill(
          await shop.recordBills(customer, [100, 250]),
          'approve',
        ),
    ],
    [
      'bills on two days',
      async (shop, customer) => {
        await shop.recordBillAt('2027-01-04T23:59+01:00', customer, 150);
        await shop.recordBillAt('2027-01-05T00:00+01:00', customer, 150);
      },
    ],
    [
      'bills on two cards',
      async (shop, customer) => {
        await shop.recordBill(customer, 150);
        await shop.recordBill(await shop.addCustomer(), 150);
      },
    ],
    [
      'a deleted customer’s bills',
      async (shop, customer) => {
        await shop.recordBills(customer, [150, 150]);
        await shop.deleteCustomer(customer);
      },
    ],
  ])('there is no flag for %s', async (_description, recordEntries) => {
    const shop = await createReportShop(server);

    await recordEntries(shop, await shop.addCustomer());

    const {flags} = await shop.getReport('2027-01-04', '2027-01-05');
    expect(flags).toEqual([]);
  });

  test('the latest 50 flags of remaining customers are listed, latest first', async () => {
    const shop = await createReportShop(server);
    let customer;
    for (const index of range(52)) {
      server.clock.advance({hours: 1});
      customer = await shop.addCustomer({name: `Customer ${index}`});
      await shop.recordBills(customer, [100, 100]);
    }
    await shop.deleteCustomer(customer);

    const {flags} = await shop.getReport('2027-01-04', '2027-01-10');

    expect(flags.map(flag => flag.customerName)).toEqual(
      range(50, 0, -1).map(index => `Customer ${index}`),
    );
  });
});
