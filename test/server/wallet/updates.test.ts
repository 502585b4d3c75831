import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {insertCustomers} from '../../../server/src/features/customers/queries';
import {updateFanOutJob} from '../../../server/src/wallet/delivery/fanOut';
import {waitUntil} from '../../support/waitUntil';
import {
  addToWallets,
  createWalletCard,
  getLatestDelivery,
  sendUpdate,
  setUpWalletServer,
  waitForDeliveries,
} from './support';

const server = setUpWalletServer();
const NO_RECIPIENTS = {
  handedToWallet: 0,
  webCardOnly: 0,
  sending: 0,
  failed: 0,
};

function addWebCustomers({brand}, count) {
  const customers = range(count).map(index => ({
    name: 'Web Customer',
    mobile: `+34${610_000_000 + index}`,
    email: null,
    birthday: null,
    acceptsUpdates: true,
    isImported: false,
    createdAt: new Date(),
  }));
  return insertCustomers(server.context.db, brand, customers);
}

test('an update gives one notice in each wallet', async () => {
  const card = await createWalletCard(server);

  await sendUpdate(card.shop, 'Cake is 50% off 🍰');
  await waitForDeliveries(server);

  expect(card.listAppleNotices()).toEqual(['Cake is 50% off 🍰']);
  expect(card.listGoogleNotices()).toEqual(['Cake is 50% off 🍰']);
});

test('the same update sent twice gives two notices', async () => {
  server.clock.set('2031-01-11T09:30+01:00');
  const card = await createWalletCard(server);

  for (const text of ['Open late', 'Open late']) {
    await sendUpdate(card.shop, text);
    await waitForDeliveries(server);
  }

  expect(card.listAppleNotices()).toEqual([
    'Open late',
    'Open late (11 Jan, 09:30:00)',
  ]);
  expect(card.listGoogleNotices()).toEqual(['Open late', 'Open late']);
});

test('an update skips the cards outside its segment', async () => {
  const card = await createWalletCard(server);
  await card.shop.addCustomer();
  await card.shop.recordBill(card.customer, 5);

  await sendUpdate(card.shop, 'We miss you', 'lapsed');
  await waitForDeliveries(server);

  expect(card.pass.values.news).toBe('No updates yet');
  expect(card.listMessages()).toEqual([]);
});

test('a card in both wallets counts once, first as sending and then as handed over', async () => {
  const {shop} = await createWalletCard(server);
  await shop.addCustomer();

  const {delivery} = await sendUpdate(shop, 'Open late');
  await waitForDeliveries(server);

  expect(delivery).toEqual({...NO_RECIPIENTS, sending: 1, webCardOnly: 1});
  expect(await getLatestDelivery(shop)).toEqual({
    ...NO_RECIPIENTS,
    handedToWallet: 1,
    webCardOnly: 1,
  });
});

test('a card that has left one wallet counts as handed to the other', async () => {
  const {shop, iphone} = await createWalletCard(server);
  server.wallets.apns.expireToken(iphone.pushToken);
  server.wallets.google.faults.queue.push(503);

  await sendUpdate(shop, 'Open late');
  await waitForDeliveries(server);

  expect(await getLatestDelivery(shop)).toEqual({
    ...NO_RECIPIENTS,
    handedToWallet: 1,
  });
});

test('a card that has left both wallets unreported counts as on the web card only', async () => {
  const {shop, iphone, objectId} = await createWalletCard(server);
  server.wallets.apns.expireToken(iphone.pushToken);
  server.wallets.google.issuer.savedObjectIds.delete(objectId);

  await sendUpdate(shop, 'Open late');
  await waitForDeliveries(server);

  expect(await getLatestDelivery(shop)).toEqual({
    ...NO_RECIPIENTS,
    webCardOnly: 1,
  });
});

test('a card counts as failed during a long outage, and as handed over after it', async () => {
  const {shop, iphone, pass} = await createWalletCard(server);
  await iphone.removePass(pass);
  server.wallets.google.faults.outage = 503;
  await sendUpdate(shop, 'Open late');

  await server.context.db.query(
    sql`UPDATE wallet_outbox SET failure_count = 7`,
  );
  await waitUntil(async () => (await getLatestDelivery(shop)).failed);
  expect(await getLatestDelivery(shop)).toEqual({...NO_RECIPIENTS, failed: 1});

  server.wallets.google.faults.outage = undefined;
  await waitForDeliveries(server);
  expect(await getLatestDelivery(shop)).toEqual({
    ...NO_RECIPIENTS,
    handedToWallet: 1,
  });
});

test('an update of several chunks reaches the last card, and counts everyone once', async () => {
  const {shop} = await createWalletCard(server);
  await addWebCustomers(shop, 2100);
  const lastCard = await addToWallets(
    server,
    (await shop.addCustomer()).cardUrl,
  );

  const {id} = await sendUpdate(shop, 'Open late');
  await updateFanOutJob.run(server.context, {updateId: id});
  await waitForDeliveries(server);

  expect(lastCard.listAppleNotices()).toEqual(['Open late']);
  expect(await getLatestDelivery(shop)).toEqual({
    ...NO_RECIPIENTS,
    handedToWallet: 2,
    webCardOnly: 2100,
  });
});
