import {setUpServer} from '../support/setUpServer';
import {createShop} from '../support/shop';

const server = setUpServer();

test('a small bill is posted at once', async () => {
  const shop = await createShop(server);
  const customer = await shop.addCustomer();

  const result = await shop.recordBill(customer, '45.80');

  expect(result.transaction).toMatchObject({
    status: 'posted',
    amount: '45.80',
    pointsDelta: 45,
    balanceAfter: 45,
    actorName: 'Sam',
  });
  expect(await shop.getCustomer(customer)).toMatchObject({
    balance: 45,
    totalSpend: '45.80',
    visits: 1,
    history: [result.transaction],
  });
});

test('the customer in the answer is the counter’s view', async () => {
  const shop = await createShop(server);
  const customer = await shop.addCustomer();

  const result = await shop.recordBill(customer, 150);

  expect(result.customer).toEqual(
    await shop.staff.read(`/cards/${customer.cardNumber}`),
  );
});

test.each([
  ['EUR', 100, 19.99, 1999, '19.99'],
  ['EUR', 0.7, 90, 63, '90.00'],
  ['EUR', 1.15, 100, 115, '100.00'],
  ['JPY', 0.01, 500, 5, '500'],
  ['BHD', 10, '2.855', 28, '2.855'],
])(
  '%s at rate %s: a bill of %s earns %i points',
  async (currency, pointsPerCurrency, amount, balance, totalSpend) => {
    const shop = await createShop(server, {
      currency,
      pointsPerCurrency,
      bigBillThreshold: 1000,
    });
    const customer = await shop.addCustomer();

    await shop.recordBill(customer, amount);

    expect(await shop.getCustomer(customer)).toMatchObject({
      balance,
      totalSpend,
    });
  },
);

test.each(['1.005', 0, -5, 1e21, 'ten', null])(
  'the amount %j is refused',
  async amount => {
    const shop = await createShop(server);
    const customer = await shop.addCustomer();

    const {body} = await shop.staff
      .post('/bills', {customerId: customer.id, amount})
      .expect(400);

    expect(body.fields).toEqual({amount: body.message});
  },
);

test('a bill at the threshold waits and changes nothing', async () => {
  const shop = await createShop(server);
  const customer = await shop.addCustomer();

  const {transaction} = await shop.recordBill(customer, 200);

  expect(transaction).toMatchObject({
    status: 'pending',
    pointsDelta: 200,
    balanceAfter: null,
  });
  expect(await shop.getCustomer(customer)).toMatchObject({
    balance: 0,
    visits: 0,
    totalSpend: '0.00',
    lastVisitAt: null,
  });
});

test('concurrent bills for one customer all count, as one visit', async () => {
  server.clock.set('2027-01-08T12:00:00Z');
  const shop = await createShop(server);
  const customer = await shop.addCustomer();

  const results = await Promise.all(
    Array.from({length: 25}, () => shop.recordBill(customer, 2)),
  );

  expect(
    new Set(results.map(({transaction}) => transaction.balanceAfter)).size,
  ).toBe(25);
  expect(await shop.getCustomer(customer)).toMatchObject({
    balance: 50,
    totalSpend: '50.00',
    visits: 1,
  });
});

test('a change of rate applies to the next bill of an open session', async () => {
  const shop = await createShop(server);
  const customer = await shop.addCustomer();
  await shop.recordBill(customer, 10);

  await shop.changeSetup({pointsPerCurrency: 3});

  expect((await shop.recordBill(customer, 10)).customer.balance).toBe(40);
});
