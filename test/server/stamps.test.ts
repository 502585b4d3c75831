import {sumBy} from 'es-toolkit';
import {setUpServer} from '../support/setUpServer';
import {createShop} from '../support/shop';

const server = setUpServer();
let shop;
let customer;

beforeEach(async () => {
  shop = await createShop(server, {programType: 'stamps', stampsForGift: 8});
  customer = await shop.addCustomer();
});

test('the eighth stamp earns a gift and empties the card', async () => {
  await shop.addStamps(customer, 7);

  const result = await shop.addStamps(customer, 1);

  expect(result.earnedGifts).toMatchObject([
    {title: 'Free coffee', state: 'available'},
  ]);
  expect(result.customer).toMatchObject({
    balance: 0,
    gifts: result.earnedGifts,
  });
});

test('stamps beyond a full card carry over', async () => {
  await shop.addStamps(customer, 7);

  expect((await shop.addStamps(customer, 3)).customer.balance).toBe(2);
});

test('the drop for a gift is an entry, so the entries sum to the balance', async () => {
  await shop.addStamps(customer, 7);
  await shop.addStamps(customer, 3);

  const {history} = await shop.getCustomer(customer);

  expect(history.map(entry => entry.pointsDelta)).toEqual([-8, 3, 7]);
});

test('a bill adds one stamp', async () => {
  expect((await shop.recordBill(customer, '45.80')).customer.balance).toBe(1);
});

test.each([0, 9, 1.5, '2'])('the count %j is refused', async count => {
  const {body} = await shop.staff.post('/stamps', {
    customerId: customer.id,
    count,
  });

  expect(body).toMatchObject({
    error: 'invalid_input',
    fields: {count: expect.stringContaining('stamp')},
  });
});

test('a points brand has no stamps', async () => {
  const pointsShop = await createShop(server);
  const {id} = await pointsShop.addCustomer();

  const {body} = await pointsShop.staff.post('/stamps', {
    customerId: id,
    count: 1,
  });

  expect(body.error).toBe('wrong_program');
});

test('concurrent stamps earn each gift exactly once', async () => {
  const results = await Promise.all(
    Array.from({length: 20}, () => shop.addStamps(customer, 1)),
  );

  expect(sumBy(results, result => result.earnedGifts.length)).toBe(2);
  expect((await shop.getCustomer(customer)).balance).toBe(4);
});

test('lowering stampsForGift costs a customer no stamps', async () => {
  await shop.addStamps(customer, 7);
  await shop.changeSetup({stampsForGift: 3});

  const result = await shop.addStamps(customer, 1);

  expect(result.earnedGifts).toHaveLength(2);
  expect(result.customer.balance).toBe(2);
});
