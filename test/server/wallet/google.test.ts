import {range} from 'es-toolkit';
import {decodeJwt} from 'jose';
import sharp from 'sharp';
import request from 'supertest';
import {createShop} from '../../support/shop';
import {
  addToWallets,
  createWalletCard,
  sendUpdate,
  setUpWalletServer,
  STAMP_SETUP,
  waitForDeliveries,
} from './support';

const server = setUpWalletServer();

async function requestSaveLink({cardUrl}) {
  return (await request(cardUrl).get('/google').expect(302)).headers.location;
}

test('the save link stays under 1,800 characters with long content', async () => {
  const shop = await createShop(server, {terms: 'x'.repeat(1000)});
  const customer = await shop.addCustomer({name: '李'.repeat(100)});

  expect((await requestSaveLink(customer)).length).toBeLessThan(1800);
});

test('the save link names the object by its id alone', async () => {
  const {customer, objectId} = await createWalletCard(server);

  const jwt = (await requestSaveLink(customer)).split('/').at(-1);

  expect(decodeJwt(jwt).payload).toEqual({loyaltyObjects: [{id: objectId}]});
});

test('a save link that is never used does not count as a wallet', async () => {
  const shop = await createShop(server);
  const customer = await shop.addCustomer();

  await requestSaveLink(customer);
  await waitForDeliveries(server);

  expect((await shop.getCustomer(customer)).wallets).toEqual([]);
});

test('a save whose callback was lost is noticed at the next change', async () => {
  const {shop, customer, objectId} = await createWalletCard(server);
  await server.wallets.google.removePass(objectId);
  await waitForDeliveries(server);
  server.wallets.google.issuer.savedObjectIds.add(objectId);

  await shop.recordBill(customer, 5);
  await waitForDeliveries(server);

  expect((await shop.getCustomer(customer)).wallets).toContain('google');
});

test('a callback’s claim is checked with Google', async () => {
  const {shop, customer, objectId} = await createWalletCard(server);
  const signedMessage = JSON.stringify({objectId, eventType: 'del'});

  await request(server.url)
    .post('/wallet/google/callback')
    .send({signedMessage})
    .expect(200);
  await waitForDeliveries(server);

  expect((await shop.getCustomer(customer)).wallets).toContain('google');
});

test.each([{}, {signedMessage: '{'}, {signedMessage: '{"objectId":1}'}])(
  'the callback %j answers 400',
  async body => {
    const response = await request(server.url)
      .post('/wallet/google/callback')
      .send(body);

    expect(response.status).toBe(400);
  },
);

test('a bill is one PATCH, and an update is one message', async () => {
  const {shop, customer, objectId} = await createWalletCard(server);
  const {requestLog} = server.wallets.google;
  requestLog.length = 0;

  await shop.recordBill(customer, 5);
  await waitForDeliveries(server);
  await sendUpdate(shop, 'Open late');
  await waitForDeliveries(server);

  expect(requestLog).toEqual([
    `PATCH /loyaltyObject/${objectId}`,
    `POST /loyaltyObject/${objectId}/addMessage`,
  ]);
});

test('the fourth change in 24 hours arrives silently, without a refused request', async () => {
  const card = await createWalletCard(server);
  const {requestLog} = server.wallets.google;
  requestLog.length = 0;

  for (const amount of [1, 2, 3, 4]) {
    await card.shop.recordBill(card.customer, amount);
    await waitForDeliveries(server);
  }

  expect(card.getBalances().google).toBe('10');
  expect(card.listGoogleNotices()).toHaveLength(3);
  expect(requestLog).toHaveLength(4);
});

test('an update that Google refuses to announce arrives silently', async () => {
  const {shop, objectId, listMessages, listGoogleNotices} =
    await createWalletCard(server);
  server.wallets.google.issuer.notices.push(
    ...range(3).map(() => ({objectId, text: 'Earlier', time: Date.now()})),
  );

  await sendUpdate(shop, 'Open late');
  await waitForDeliveries(server);

  expect(listMessages()).toEqual(['Open late']);
  expect(listGoogleNotices()).not.toContain('Open late');
});

test.each([400, 403])(
  'a balance whose notice gets %i is written again without it',
  async status => {
    const card = await createWalletCard(server);
    server.wallets.google.faults.queue.push(status);

    await card.shop.recordBill(card.customer, 5);
    await waitForDeliveries(server);

    expect(card.getBalances().google).toBe('5');
    expect(card.listGoogleNotices()).toEqual([]);
  },
);

test('a card’s last text module is removed', async () => {
  const {shop, getObject} = await createWalletCard(server, {
    ...STAMP_SETUP,
    terms: 'One card each.',
  });

  await shop.changeSetup({terms: ''});
  await waitForDeliveries(server);

  expect(getObject().textModulesData).toEqual([]);
});

test('the oldest messages are pruned to stay within ten', async () => {
  const {shop, listMessages} = await createWalletCard(server);

  for (const day of range(1, 12)) {
    server.clock.advance({days: 1});
    await sendUpdate(shop, `Day ${day}`);
    await waitForDeliveries(server);
  }

  expect(listMessages()).toEqual(range(6, 12).map(day => `Day ${day}`));
});

test('an update from before the card was saved shows without a notice', async () => {
  const shop = await createShop(server);
  const customer = await shop.addCustomer();
  await sendUpdate(shop, 'Open late');

  const card = await addToWallets(server, customer.cardUrl);

  expect(card.listMessages()).toEqual(['Open late']);
  expect(card.listGoogleNotices()).toEqual([]);
});

test('the logo and the strip are served at the URLs that Google is given', async () => {
  const card = await createWalletCard(server, STAMP_SETUP);

  const images = await Promise.all(
    [card.getClass().programLogo, card.getObject().heroImage].map(
      async ({sourceUri}) =>
        sharp((await request(sourceUri.uri).get('')).body).metadata(),
    ),
  );

  expect(images).toMatchObject([
    {format: 'png', width: 660, height: 660},
    {format: 'png', width: 1125, height: 366},
  ]);
});

test('a revoked access token is replaced', async () => {
  const card = await createWalletCard(server);
  server.wallets.google.accessTokens.clear();

  await card.shop.recordBill(card.customer, 5);
  await waitForDeliveries(server);

  expect(card.getBalances().google).toBe('5');
});
