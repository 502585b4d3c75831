import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {startServerProcess} from '../../../dev/serverProcess';
import {startWalletStandIns} from '../../../dev/wallets/standIns';
import {systemClock} from '../../../server/src/clock';
import {createLogger} from '../../../server/src/logger';
import {openContext} from '../../../server/src/openContext';
import {readSettings} from '../../../server/src/settings';
import {createShop} from '../../support/shop';
import {
  buildEnvironment,
  createTestDatabase,
  findFreePort,
} from '../../support/testServer';
import {
  addToWallets,
  getLatestDelivery,
  holdNextRequest,
  sendUpdate,
  UNTHROTTLED_RATE,
  waitForDeliveries,
} from './support';

const CARD_COUNT = 25;

let server;
let database;
let environment;
let processes;

beforeEach(async () => {
  const wallets = await startWalletStandIns(UNTHROTTLED_RATE);
  database = await createTestDatabase();
  environment = {
    ...buildEnvironment({
      databaseUrl: database.url,
      smtpUrl: 'smtp://127.0.0.1:1',
      port: await findFreePort(),
    }),
    ...wallets.environment,
  };
  const settings = readSettings(environment);
  const context = await openContext({
    settings,
    clock: systemClock,
    logger: createLogger('silent'),
  });
  server = {wallets, context, url: settings.publicUrl};
  processes = [];
});

afterEach(async () => {
  await Promise.all(processes.map(serverProcess => serverProcess.stop()));
  await server.context.close();
  await server.wallets.stop();
  await database.drop();
});

/** Starts the production entry point. */
async function startProcess(overrides = {}) {
  const serverProcess = await startServerProcess({
    ...environment,
    ...overrides,
  });
  processes.push(serverProcess);
  return serverProcess;
}

async function createShopWithCards() {
  const shop = await createShop(server);
  const cards = await Promise.all(
    range(CARD_COUNT).map(async () =>
      addToWallets(server, (await shop.addCustomer()).cardUrl),
    ),
  );
  return {shop, cards};
}

test('after a server is killed in the middle of an update, each card gets it once', async () => {
  const firstProcess = await startProcess();
  const {shop, cards} = await createShopWithCards();
  const heldRequests = [server.wallets.apns, server.wallets.google].map(
    holdNextRequest,
  );
  await sendUpdate(shop, 'Open late');
  await Promise.all(heldRequests.map(({arrival}) => arrival));

  await firstProcess.stop('SIGKILL');
  for (const {release} of heldRequests) release();
  await server.context.db.query(
    sql`UPDATE wallet_passes SET leased_until = now()`,
  );
  await startProcess();
  await waitForDeliveries(server);

  for (const card of cards) {
    expect(card.listAppleNotices()).toEqual(['Open late']);
    expect(card.listMessages()).toEqual(['Open late']);
  }
  expect((await getLatestDelivery(shop)).handedToWallet).toBe(CARD_COUNT);
});

test('two servers share Google’s rate, and send each message once', async () => {
  const requestsPerSecond = 10;
  const overrides = {GOOGLE_WALLET_RATE: String(requestsPerSecond)};
  await Promise.all([
    startProcess(overrides),
    startProcess({...overrides, PORT: '0'}),
  ]);
  const {shop, cards} = await createShopWithCards();

  const startTime = Date.now();
  await sendUpdate(shop, 'Open late');
  await waitForDeliveries(server);

  // A lower bound, which a slow machine cannot break.
  expect(Date.now() - startTime).toBeGreaterThanOrEqual(
    ((CARD_COUNT - 1) / requestsPerSecond) * 1000,
  );
  expect(cards.flatMap(card => card.listMessages())).toHaveLength(CARD_COUNT);
});
