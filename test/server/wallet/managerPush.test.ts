import sql from 'sql-template-tag';
import {BUNDLE_ID} from '../../../dev/wallets/credentials';
import {createShop} from '../../support/shop';
import {waitUntil} from '../../support/waitUntil';
import {setUpWalletServer} from './support';

const server = setUpWalletServer();

async function createShopWithIphone() {
  const shop = await createShop(server);
  const customer = await shop.addCustomer();
  const alerts = [];
  const token = server.wallets.apns.registerDevice(BUNDLE_ID, ({aps}) =>
    alerts.push(aps.alert),
  );
  await shop.owner.post('/device-tokens', {token, platform: 'ios'}).expect(204);
  return {shop, customer, alerts, token};
}

function waitForAlertJobs() {
  return waitUntil(async () => {
    const jobs = await server.context.db.query(sql`
      SELECT FROM pgboss.job WHERE name = 'alert-of-waiting-bill' AND state < 'completed'`);
    return jobs.length === 0;
  });
}

test('a manager’s iPhone is told of a waiting bill', async () => {
  const {shop, customer, alerts} = await createShopWithIphone();

  await shop.recordBill(customer, 250);
  await waitForAlertJobs();

  expect(alerts).toEqual([
    {
      title: 'Marigold Coffee',
      body: 'A bill of €250.00 is waiting for your approval.',
    },
  ]);
});

test('another brand’s manager is not told', async () => {
  const {alerts} = await createShopWithIphone();
  const {shop, customer} = await createShopWithIphone();

  await shop.recordBill(customer, 250);
  await waitForAlertJobs();

  expect(alerts).toEqual([]);
});

test('an alert is retried after a failure', async () => {
  const {shop, customer, alerts} = await createShopWithIphone();
  server.wallets.apns.faults.queue.push(503);

  await shop.recordBill(customer, 250);
  await waitForAlertJobs();

  expect(alerts).toHaveLength(1);
});

test('a delayed alert is dropped once the bill is decided', async () => {
  const {shop, customer, alerts} = await createShopWithIphone();
  server.wallets.apns.faults.queue.push(503);
  // A retry that comes before the decision must fail too.
  server.wallets.apns.faults.outage = 503;
  const {transaction} = await shop.recordBill(customer, 250);
  await waitUntil(() => server.wallets.apns.faults.queue.length === 0);

  await shop.owner
    .post(`/requests/${transaction.id}/decide`, {decision: 'approve'})
    .expect(200);
  server.wallets.apns.faults.outage = undefined;
  await waitForAlertJobs();

  expect(alerts).toEqual([]);
});

test('a token that APNs answers 410 for is deleted', async () => {
  const {shop, customer, token} = await createShopWithIphone();
  server.wallets.apns.expireToken(token);

  await shop.recordBill(customer, 250);
  await waitForAlertJobs();

  expect(
    await server.context.db.query(
      sql`SELECT FROM device_tokens WHERE token = ${token}`,
    ),
  ).toEqual([]);
});
