import request from 'supertest';
import {setUpCluster} from '../../support/cluster';
import {connectLiveClient} from '../../support/liveClient';
import {createShop, STAFF_PIN, takeEmailCode} from '../../support/shop';
import {waitUntil} from '../../support/waitUntil';
import {connectToEach, interruptAdjustment, waitUntilHealthy} from './support';

/** The app stops waiting after this long, so a later 503 would be of no use. */
const APP_TIMEOUT_MS = 15_000;

const cluster = setUpCluster();
let shop;
let customer;

beforeEach(async () => {
  await waitUntilHealthy(cluster);
  shop = await createShop(cluster);
  customer = await shop.addCustomer();
});

describe.each([
  ['refuses connections', 'startRefusing'],
  ['is silent', 'startSilence'],
])('when the database %s', (_description, outageMethod) => {
  const startOutage = () => cluster.databaseProxy[outageMethod]();

  async function runOutage() {
    startOutage();
    await Promise.all(
      connectToEach(cluster).map(api => api.get('/health').expect(503)),
    );
    cluster.databaseProxy.resumeForwarding();
    await waitUntilHealthy(cluster);
  }

  test.each([
    [
      'a bill',
      () => shop.staff.post('/bills', {customerId: customer.id, amount: '5'}),
    ],
    [
      'a sign-in',
      () =>
        shop.staff.post('/auth/staff', {
          brandCode: shop.brand.code,
          pin: STAFF_PIN,
        }),
    ],
    ['a card page', () => request(customer.cardUrl).get('')],
  ])('%s gets a 503', async (_name, sendRequest) => {
    startOutage();

    const {status} = await sendRequest().timeout(APP_TIMEOUT_MS);

    expect(status).toBe(503);
  });

  test('a transaction in progress gets a 503 and saves nothing', async () => {
    const owner = {
      post: (path, body) => shop.owner.post(path, body).timeout(APP_TIMEOUT_MS),
    };

    const {body} = await interruptAdjustment(
      cluster,
      owner,
      customer,
      async response => {
        startOutage();
        await response;
      },
    );
    cluster.databaseProxy.resumeForwarding();
    await waitUntilHealthy(cluster);

    expect(body.error).toBe('unavailable');
    expect((await shop.recordBill(customer, '10')).customer.balance).toBe(10);
  });

  test('jobs run again afterwards', async () => {
    await runOutage();

    await shop.owner
      .post('/auth/email-code', {email: shop.ownerEmail})
      .expect(202);

    expect(await takeEmailCode(cluster, shop.ownerEmail)).toMatch(/^\d{6}$/);
  });

  test('live events cross servers again after repeated outages', async () => {
    const {socket, notifications} = await connectLiveClient(
      cluster.servers[1].url,
      shop.owner.token,
    );
    const [staff] = connectToEach(cluster, shop.staff);

    for (const amount of ['250.00', '260.00', '270.00']) {
      await runOutage();
      // An event is lost if it is published before the other server listens again.
      const notification = await waitUntil(async () => {
        await staff.create('/bills', {customerId: customer.id, amount});
        return notifications.find(candidate => candidate.amount === amount);
      });
      expect(notification.type).toBe('request_created');
    }
    socket.close();
  });
});
