import {countBy, range} from 'es-toolkit';
import {setUpCluster} from '../../support/cluster';
import {connectLiveClient} from '../../support/liveClient';
import {createShop, generateEmail, STAFF_PIN} from '../../support/shop';
import {waitUntil} from '../../support/waitUntil';
import {connectToEach} from './support';

const cluster = setUpCluster();
let shop;
let customer;

beforeEach(async () => {
  shop = await createShop(cluster);
  customer = await shop.addCustomer();
});

/** Sends the same request `countPerServer` times to both servers at once, and counts each status. */
async function countStatuses(countPerServer, sendRequest, session?) {
  const responses = await Promise.all(
    range(countPerServer).flatMap(() =>
      connectToEach(cluster, session).map(sendRequest),
    ),
  );
  return countBy(responses, response => response.status);
}

test('wrong PINs on both servers count towards one lockout', async () => {
  const signIn = pin => api =>
    api.post('/auth/staff', {brandCode: shop.brand.code, pin});

  expect(await countStatuses(4, signIn('0000'))).toEqual({401: 5, 423: 3});
  expect(await countStatuses(1, signIn(STAFF_PIN))).toEqual({423: 2});
});

test('both servers share the daily limit of email codes', async () => {
  const email = generateEmail();

  const statusCounts = await countStatuses(9, api =>
    api.post('/auth/email-code', {email}),
  );

  expect(statusCounts).toEqual({202: 15, 429: 3});
});

test('both servers share the daily limit of updates', async () => {
  const sendUpdate = api =>
    api.post('/updates', {text: 'Hello', segment: 'all'});

  expect(await countStatuses(3, sendUpdate, shop.owner)).toEqual({
    201: 3,
    429: 3,
  });
});

test('a key that reaches both servers counts once', async () => {
  const recordBill = api =>
    api
      .post('/bills', {customerId: customer.id, amount: '10'})
      .set('Idempotency-Key', 'one-bill');

  expect(await countStatuses(3, recordBill, shop.staff)).toEqual({201: 6});
  expect((await shop.getCustomer(customer)).balance).toBe(10);
});

test('both servers use a new rate at once', async () => {
  const recordBill = api =>
    api.post('/bills', {customerId: customer.id, amount: '1'});
  await countStatuses(1, recordBill, shop.staff);

  await shop.changeSetup({pointsPerCurrency: '10'});
  await countStatuses(1, recordBill, shop.staff);

  expect((await shop.getCustomer(customer)).balance).toBe(22);
});

test('a big bill on one server reaches a manager on the other', async () => {
  const {socket, notifications} = await connectLiveClient(
    cluster.servers[1].url,
    shop.owner.token,
  );
  const [staff] = connectToEach(cluster, shop.staff);

  await staff.create('/bills', {customerId: customer.id, amount: '250'});

  expect(await waitUntil(() => notifications[0])).toMatchObject({
    type: 'request_created',
    amount: '250.00',
  });
  socket.close();
});

test('signing out on one server closes the live connection on the other', async () => {
  const {socket} = await connectLiveClient(
    cluster.servers[1].url,
    shop.staff.token,
  );
  let disconnectReason;
  socket.on('disconnect', reason => (disconnectReason = reason));
  const [staff] = connectToEach(cluster, shop.staff);

  await staff.post('/auth/sign-out').expect(204);

  expect(await waitUntil(() => disconnectReason)).toBe('io server disconnect');
});
