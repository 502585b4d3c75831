import {sumBy} from 'es-toolkit';
import {setUpServer} from '../support/setUpServer';
import {createShop} from '../support/shop';

const reason = 'Putting it right';

const server = setUpServer();
let shop;
let customer;

beforeEach(async () => {
  server.clock.set('2027-01-08T09:00:00Z');
  shop = await createShop(server);
  customer = await shop.addCustomer();
});

function correctCustomer(action, body = {}) {
  return shop.owner.post(`/customers/${customer.id}/${action}`, {
    reason,
    ...body,
  });
}

function moveBill({transaction}, target) {
  return shop.owner.post(`/transactions/${transaction.id}/move`, {
    customerId: target.id,
    reason,
  });
}

test('a moved bill counts for the other customer, at its original time', async () => {
  const other = await shop.addCustomer();
  const bill = await shop.recordBill(customer, 45);
  server.clock.advance({days: 1});

  await moveBill(bill, other).expect(201);

  expect(await shop.getCustomer(customer)).toMatchObject({
    balance: 0,
    visits: 0,
    totalSpend: '0.00',
    lastVisitAt: null,
  });
  expect(await shop.getCustomer(other)).toMatchObject({
    balance: 45,
    visits: 1,
    totalSpend: '45.00',
    lastVisitAt: bill.transaction.createdAt,
  });
});

test('concurrent moves in opposite directions both succeed', async () => {
  const other = await shop.addCustomer();
  const firstBill = await shop.recordBill(customer, 10);
  const secondBill = await shop.recordBill(other, 20);

  const responses = await Promise.all([
    moveBill(firstBill, other),
    moveBill(secondBill, customer),
  ]);

  expect(responses.map(({status}) => status)).toEqual([201, 201]);
});

test('an adjustment changes the balance and is not a visit', async () => {
  await correctCustomer('adjustments', {delta: 30}).expect(201);

  expect(await shop.getCustomer(customer)).toMatchObject({
    balance: 30,
    visits: 0,
    history: [{adjustmentKind: 'manual', reason}],
  });
});

test('an adjustment cannot make the balance negative', async () => {
  await shop.recordBill(customer, 5);

  const {body} = await correctCustomer('adjustments', {delta: -6}).expect(409);

  expect(body.message).toBe(
    'This takes 6 points, and the card has only 5 points.',
  );
});

test('a correction needs a reason', async () => {
  const {body} = await correctCustomer('adjustments', {delta: 1, reason: ' '});

  expect(body.fields).toEqual({reason: 'Enter the reason.'});
});

test('a missed bill adds a visit on its own day, and keeps the later last visit', async () => {
  const {transaction} = await shop.recordBill(customer, 5);

  const {body} = await correctCustomer('missed-bills', {
    amount: 300,
    day: '2027-01-02',
  }).expect(201);

  expect(body.transaction).toMatchObject({
    status: 'posted',
    occurredAt: '2027-01-02T12:00:00.000+01:00',
  });
  expect(await shop.getCustomer(customer)).toMatchObject({
    balance: 305,
    visits: 2,
    lastVisitAt: transaction.createdAt,
  });
});

test('a missed bill cannot be in the future', async () => {
  const {body} = await correctCustomer('missed-bills', {
    amount: 5,
    day: '2027-01-09',
  });

  expect(body.fields).toEqual({day: 'The day cannot be in the future.'});
});

test('a given gift is available at the counter', async () => {
  await correctCustomer('gifts', {title: 'Birthday cake'}).expect(201);

  expect(
    (await shop.staff.read(`/cards/${customer.cardNumber}`)).gifts,
  ).toMatchObject([{title: 'Birthday cake'}]);
});

test('a replaced card stops working, and the new one has the balance', async () => {
  await shop.recordBill(customer, 45);

  await correctCustomer('replace-card').expect(201);

  const {cardNumber, cardUrl} = await shop.getCustomer(customer);
  expect(cardUrl).not.toBe(customer.cardUrl);
  expect((await shop.staff.get(`/cards/${customer.cardNumber}`)).status).toBe(
    404,
  );
  expect((await shop.staff.read(`/cards/${cardNumber}`)).balance).toBe(45);
});

test('a merge keeps both histories, and counts a shared day as one visit', async () => {
  const duplicate = await shop.addCustomer({email: 'ana@example.com'});
  await shop.recordBill(customer, 10);
  await shop.recordBill(duplicate, 20);
  server.clock.advance({days: 1});
  await shop.recordBill(duplicate, 30);

  await correctCustomer('merge', {duplicateId: duplicate.id}).expect(201);

  const merged = await shop.getCustomer(customer);
  expect(merged).toMatchObject({
    balance: 60,
    totalSpend: '60.00',
    visits: 2,
    email: 'ana@example.com',
  });
  expect(sumBy(merged.history, entry => entry.pointsDelta)).toBe(60);
  expect((await shop.owner.read('/customers')).total).toBe(1);
});

test('merged stamps that fill a card earn its gift', async () => {
  shop = await createShop(server, {programType: 'stamps'});
  customer = await shop.addCustomer();
  const duplicate = await shop.addCustomer();
  await shop.addStamps(customer, 5);
  await shop.addStamps(duplicate, 5);

  const {body} = await correctCustomer('merge', {duplicateId: duplicate.id});

  expect(body.customer).toMatchObject({
    balance: 2,
    gifts: [{title: 'Free coffee'}],
  });
});

test('a customer cannot be merged with themselves', async () => {
  expect(
    (await correctCustomer('merge', {duplicateId: customer.id})).status,
  ).toBe(400);
});
