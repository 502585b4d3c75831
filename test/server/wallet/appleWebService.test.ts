import {range} from 'es-toolkit';
import request from 'supertest';
import {
  advanceUpdateTags,
  listRegistrations,
} from '../../../server/src/wallet/apple/registrations';
import sql from 'sql-template-tag';
import {createShop} from '../../support/shop';
import {waitUntil} from '../../support/waitUntil';
import {
  createWalletCard,
  setUpWalletServer,
  waitForDeliveries,
} from './support';

const server = setUpWalletServer();
const PASS_TYPE = 'pass.example.stampwell';

function callService(method, path, token = '') {
  return request(`${server.url}/wallet/apple/v1`)
    [method](path)
    .set('Authorization', `ApplePass ${token}`);
}

function registerDevice({json}, deviceId, body) {
  const path = `/devices/${deviceId}/registrations/${PASS_TYPE}/${json.serialNumber}`;
  return callService('post', path, json.authenticationToken).send(body);
}

function fetchPass({json}) {
  return callService(
    'get',
    `/passes/${PASS_TYPE}/${json.serialNumber}`,
    json.authenticationToken,
  );
}

function listPasses({deviceId}, passesUpdatedSince?) {
  return callService(
    'get',
    `/devices/${deviceId}/registrations/${PASS_TYPE}`,
  ).query({passesUpdatedSince});
}

test('a registration answers 201, and its repeat 200', async () => {
  const {pass} = await createWalletCard(server);
  const {deviceId, pushToken} = server.wallets.createIphone();

  const first = await registerDevice(pass, deviceId, {pushToken});
  const repeat = await registerDevice(pass, deviceId, {pushToken});

  expect([first.status, repeat.status]).toEqual([201, 200]);
});

test.each([
  {},
  {pushToken: 7},
  {pushToken: '..'},
  {pushToken: '../x'},
  {pushToken: 'a\0'},
  '{"pushToken',
])('a registration with the body %j answers 400', async body => {
  const {pass} = await createWalletCard(server);

  expect((await registerDevice(pass, 'device', body)).status).toBe(400);
});

test.each([
  ['post', `/devices/device/registrations/${PASS_TYPE}`],
  ['delete', `/devices/device/registrations/${PASS_TYPE}`],
  ['get', `/passes/${PASS_TYPE}`],
])('%s %s answers 401 to another pass’s token', async (method, path) => {
  const {pass} = await createWalletCard(server);
  const {pass: otherPass} = await createWalletCard(server);

  const response = await callService(
    method,
    `${path}/${pass.json.serialNumber}`,
    otherPass.json.authenticationToken,
  );

  expect(response.status).toBe(401);
});

test('a malformed serial number answers 401', async () => {
  expect((await callService('get', `/passes/${PASS_TYPE}/%00`)).status).toBe(
    401,
  );
});

test('a pass keeps its ten newest devices', async () => {
  const {pass} = await createWalletCard(server);
  const iphones = range(10).map(() => server.wallets.createIphone());

  for (const {deviceId, pushToken} of iphones)
    await registerDevice(pass, deviceId, {pushToken});

  const registrations = await listRegistrations(
    server.context.db,
    pass.json.serialNumber,
  );
  expect(registrations.map(({deviceId}) => deviceId)).toEqual(
    iphones.map(({deviceId}) => deviceId).sort(),
  );
});

test.each([undefined, 'yesterday', '9'.repeat(30)])(
  'the list since %s has every pass',
  async tag => {
    const {iphone, pass} = await createWalletCard(server);

    expect((await listPasses(iphone, tag)).body.serialNumbers).toEqual([
      pass.json.serialNumber,
    ]);
  },
);

test('the list answers 204 when nothing changed since the tag', async () => {
  const {iphone} = await createWalletCard(server);
  const {lastUpdated} = (await listPasses(iphone)).body;

  expect((await listPasses(iphone, lastUpdated)).status).toBe(204);
});

test('a change does not become visible ahead of an earlier, uncommitted one', async () => {
  const {db} = server.context;
  const {shop, iphone, pass} = await createWalletCard(server);
  const otherCustomer = await shop.addCustomer();
  await iphone.addPass(otherCustomer.cardUrl);
  await waitForDeliveries(server);

  const tagBeforeCommit = await db.transaction(async tx => {
    await advanceUpdateTags(tx, pass.json.serialNumber);
    await shop.recordBill(otherCustomer, 5);
    await waitUntil(() =>
      db.queryFirst(sql`
        SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`),
    );
    return (await listPasses(iphone)).body.lastUpdated;
  });
  await waitForDeliveries(server);

  expect(
    (await listPasses(iphone, tagBeforeCommit)).body.serialNumbers,
  ).toHaveLength(2);
});

test('a pass is served with Wallet’s media type', async () => {
  const {pass} = await createWalletCard(server);

  expect((await fetchPass(pass)).type).toBe('application/vnd.apple.pkpass');
});

test('an unchanged pass answers 304', async () => {
  const {pass} = await createWalletCard(server);

  expect(
    (await fetchPass(pass).set('If-Modified-Since', pass.lastModified)).status,
  ).toBe(304);
});

test('a change between download and registration arrives', async () => {
  const shop = await createShop(server);
  const customer = await shop.addCustomer();
  const iphone = server.wallets.createIphone();
  const pass = await iphone.downloadPass(customer.cardUrl);
  await shop.recordBill(customer, 5);

  await iphone.installPass(pass);
  await waitForDeliveries(server);

  expect(pass.values.balance).toBe('5');
});

test('an unregistered device gets no more pushes', async () => {
  const {shop, customer, iphone, pass} = await createWalletCard(server);
  const {pushCount} = iphone;

  await iphone.removePass(pass);
  await shop.recordBill(customer, 5);
  await waitForDeliveries(server);

  expect(iphone.pushCount).toBe(pushCount);
});

test('a device’s report is logged without its identifiers', async () => {
  const {pass, customer} = await createWalletCard(server);
  const report = `Bad token ${pass.json.authenticationToken} for ${customer.cardUrl}`;

  await callService('post', '/log')
    .send({logs: [report]})
    .expect(200);

  expect(server.logLines.join()).toContain(
    'Bad token [redacted] for [redacted]',
  );
});
