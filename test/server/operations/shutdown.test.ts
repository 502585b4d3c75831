import {setUpCluster} from '../../support/cluster';
import {connectLiveClient} from '../../support/liveClient';
import {createShop} from '../../support/shop';
import {waitUntil} from '../../support/waitUntil';
import {interruptAdjustment} from './support';

const cluster = setUpCluster({serverCount: 0});
let server;
let shop;

beforeEach(async () => {
  await cluster.addServer();
  [server] = cluster.servers;
  shop = await createShop(cluster);
});

test('SIGTERM finishes the request in progress', async () => {
  let exitCode;

  const {status, body} = await interruptAdjustment(
    cluster,
    shop.owner,
    await shop.addCustomer(),
    async () => {
      exitCode = cluster.stopServer(server, 'SIGTERM');
      await waitUntil(() =>
        server.logLines.join().includes('Finishing the work in progress'),
      );
    },
  );

  expect(status).toBe(201);
  expect(body.customer.balance).toBe(5);
  expect(await exitCode).toBe(0);
});

test('an open app does not hold up the shutdown', async () => {
  await connectLiveClient(server.url, shop.owner.token);

  expect(await cluster.stopServer(server, 'SIGTERM')).toBe(0);
});

test.each(['startRefusing', 'startSilence'])(
  'SIGTERM ends the process during an outage (%s)',
  async outageMethod => {
    cluster.databaseProxy[outageMethod]();
    await shop.staff.get('/health').expect(503);

    expect(await cluster.stopServer(server, 'SIGTERM')).toBe(0);
  },
);
