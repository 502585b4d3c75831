import sql from 'sql-template-tag';
import {enqueuePasses} from '../../../server/src/wallet/delivery/outbox';
import {waitUntil} from '../../support/waitUntil';
import {
  createWalletCard,
  holdNextRequest,
  sendUpdate,
  setUpWalletServer,
  waitForDeliveries,
} from './support';

const server = setUpWalletServer();
const FAULTS = [429, 500, 503, 'drop_request', 'drop_response'];

function failNextRequests(fault) {
  server.wallets.apns.faults.queue.push(fault);
  server.wallets.google.faults.queue.push(fault);
}

test.each(FAULTS)(
  'after %s, a balance arrives with one notice',
  async fault => {
    const card = await createWalletCard(server);
    failNextRequests(fault);

    await card.shop.recordBill(card.customer, 5);
    await waitForDeliveries(server);

    expect(card.getBalances()).toEqual({apple: '5', google: '5'});
    expect(card.listAppleNotices()).toHaveLength(1);
    expect(card.listGoogleNotices()).toHaveLength(1);
  },
);

test.each(FAULTS)('after %s, an update arrives once', async fault => {
  const card = await createWalletCard(server);
  failNextRequests(fault);

  await sendUpdate(card.shop, 'Open late');
  await waitForDeliveries(server);

  expect(card.listAppleNotices()).toEqual(['Open late']);
  expect(card.listMessages()).toEqual(['Open late']);
});

test('a device that APNs answers 410 for is removed', async () => {
  const {shop, customer, iphone} = await createWalletCard(server);
  server.wallets.apns.expireToken(iphone.pushToken);

  await shop.recordBill(customer, 5);
  await waitForDeliveries(server);

  expect((await shop.getCustomer(customer)).wallets).toEqual(['google']);
});

test('after a 403 from APNs, a balance arrives over a new connection', async () => {
  const {shop, customer, pass} = await createWalletCard(server);
  server.wallets.apns.faults.queue.push(403);

  await shop.recordBill(customer, 5);
  await waitForDeliveries(server);

  expect(pass.values.balance).toBe('5');
});

test('a 5xx from APNs is retried after 15 minutes', async () => {
  const {db} = server.context;
  const {shop, customer} = await createWalletCard(server);
  server.wallets.apns.faults.queue.push(503);
  const {now} = await db.queryOne(sql`SELECT now()`);

  await shop.recordBill(customer, 5);
  const {dueAt} = await waitUntil(() =>
    db.queryFirst(
      sql`SELECT due_at AS "dueAt" FROM wallet_outbox WHERE failure_count = 1`,
    ),
  );

  expect(dueAt - now).toBeGreaterThanOrEqual(900_000);
});

test('bills during an outage succeed, and merge into one notice', async () => {
  const {apns, google} = server.wallets;
  const card = await createWalletCard(server);
  apns.faults.outage = google.faults.outage = 503;

  for (const amount of [1, 2, 3])
    await card.shop.recordBill(card.customer, amount);
  // A delivery in progress would arrive after the outage, with an earlier balance.
  await waitUntil(async () => {
    const leasedPasses = await server.context.db.query(
      sql`SELECT FROM wallet_passes WHERE leased_until > now()`,
    );
    return leasedPasses.length === 0;
  });
  apns.faults.outage = google.faults.outage = undefined;
  await waitForDeliveries(server);

  expect(card.listAppleNotices()).toEqual(['Points: 6']);
  expect(card.listGoogleNotices()).toEqual(['Points: 6, Gifts: 0']);
});

test('a repeated failure is retried after a longer delay', async () => {
  const {db} = server.context;
  const card = await createWalletCard(server);
  server.wallets.google.faults.outage = 503;
  await card.shop.recordBill(card.customer, 5);

  const [{now}] = await db.query(
    sql`UPDATE wallet_outbox SET failure_count = 9 RETURNING now()`,
  );
  const {dueAt} = await waitUntil(() =>
    db.queryFirst(
      sql`SELECT due_at AS "dueAt" FROM wallet_outbox WHERE due_at > now() + interval '1 minute'`,
    ),
  );

  expect(dueAt - now).toBeGreaterThanOrEqual(512_000);
});

test('a slow delivery does not put an older balance over a newer one', async () => {
  const card = await createWalletCard(server);
  const heldRequest = holdNextRequest(server.wallets.google);
  await card.shop.recordBill(card.customer, 1);
  await heldRequest.arrival;

  await card.shop.recordBill(card.customer, 2);
  await sendUpdate(card.shop, 'Open late');
  await waitUntil(() => card.pass.values.news === 'Open late');
  heldRequest.release();
  await waitForDeliveries(server);

  expect(card.listGoogleNotices()).toEqual([
    'Points: 1, Gifts: 0',
    'Points: 3, Gifts: 0',
    'Open late',
  ]);
});

test('a balance arrives while an update is stalled', async () => {
  const recipient = await createWalletCard(server);
  const card = await createWalletCard(server);
  const heldRequests = [server.wallets.apns, server.wallets.google].map(
    holdNextRequest,
  );
  await sendUpdate(recipient.shop, 'Open late');
  await Promise.all(heldRequests.map(({arrival}) => arrival));

  await card.shop.recordBill(card.customer, 5);
  await waitUntil(() =>
    Object.values(card.getBalances()).every(balance => balance === '5'),
  );

  expect(recipient.listMessages()).toEqual([]);
  for (const {release} of heldRequests) release();
});

test('a bill does not wait for a fan-out’s open transaction', async () => {
  const {shop, customer} = await createWalletCard(server);

  const result = await server.context.db.transaction(async tx => {
    await enqueuePasses(tx, 'bulk', sql`brand_id = ${shop.brand.id}`);
    return shop.recordBill(customer, 5);
  });

  expect(result.customer.balance).toBe(5);
});

test('a failure is logged without a token, link or name', async () => {
  const {shop, customer, iphone, pass} = await createWalletCard(server);
  server.wallets.apns.faults.queue.push(400);
  // The write fails with its notice, and again without it.
  server.wallets.google.faults.queue.push(400, 400);

  await shop.recordBill(customer, 5);
  await waitForDeliveries(server);

  const log = server.logLines.join();
  const secrets = [
    customer.name,
    customer.cardUrl,
    iphone.pushToken,
    pass.json.authenticationToken,
    ...server.wallets.google.accessTokens,
  ];
  expect(log).toContain(
    'Google Wallet rejected loyaltyobject.patch: status=400',
  );
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});
