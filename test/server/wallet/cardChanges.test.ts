import sharp from 'sharp';
import sql from 'sql-template-tag';
import {runInTransaction} from '../../../server/src/context';
import {saveLogo} from '../../../server/src/features/brands/logos';
import {giftExpiryJob} from '../../../server/src/wallet/delivery/giftExpiryJob';
import {
  createWalletCard,
  setUpWalletServer,
  STAMP_SETUP,
  waitForDeliveries,
} from './support';

const server = setUpWalletServer();

test('a bill reaches both wallets, with one notice in each', async () => {
  const card = await createWalletCard(server);

  await card.shop.recordBill(card.customer, '45.80');
  await waitForDeliveries(server);

  expect(card.getBalances()).toEqual({apple: '45', google: '45'});
  expect(card.listAppleNotices()).toEqual(['Points: 45']);
  expect(card.listGoogleNotices()).toEqual(['Points: 45, Gifts: 0']);
});

test('a bill reaches every iPhone that holds the card', async () => {
  const {shop, customer, pass} = await createWalletCard(server);
  const secondPass = await server.wallets
    .createIphone()
    .addPass(customer.cardUrl);

  await shop.recordBill(customer, 5);
  await waitForDeliveries(server);

  expect([pass.values.balance, secondPass.values.balance]).toEqual(['5', '5']);
});

test('a bill that waits for approval enqueues no delivery', async () => {
  const {shop, customer} = await createWalletCard(server);
  const {requestLog} = server.wallets.google;
  requestLog.length = 0;

  const {transaction} = await shop.recordBill(customer, 250);
  await waitForDeliveries(server);

  expect(transaction.status).toBe('pending');
  expect(requestLog).toEqual([]);
});

test('an approved bill reaches both wallets', async () => {
  const card = await createWalletCard(server);
  const {transaction} = await card.shop.recordBill(card.customer, 250);

  await card.shop.owner
    .post(`/requests/${transaction.id}/decide`, {decision: 'approve'})
    .expect(200);
  await waitForDeliveries(server);

  expect(card.getBalances()).toEqual({apple: '250', google: '250'});
});

test('two changes within one second both arrive', async () => {
  server.clock.set(new Date());
  const card = await createWalletCard(server);

  for (const amount of [1, 2]) {
    await card.shop.recordBill(card.customer, amount);
    await waitForDeliveries(server);
  }

  expect(card.listAppleNotices()).toEqual(['Points: 1', 'Points: 3']);
});

test('a stamp that earns a gift gives one Apple notice, about the gift', async () => {
  const card = await createWalletCard(server, STAMP_SETUP);
  await card.shop.addStamps(card.customer, 7);
  await waitForDeliveries(server);

  await card.shop.addStamps(card.customer, 1);
  await waitForDeliveries(server);

  expect(card.getBalances()).toEqual({apple: '0 of 8', google: '0 of 8'});
  expect(card.listAppleNotices()).toEqual([
    'Stamps: 7 of 8',
    'Ready to collect: Free coffee',
  ]);
});

describe('a gift leaves both wallets', () => {
  async function createCardWithGift() {
    const card = await createWalletCard(server, {
      ...STAMP_SETUP,
      giftLifetimeDays: 7,
    });
    const {customer} = await card.shop.addStamps(card.customer, 8);
    await waitForDeliveries(server);
    const listShownGifts = () => [
      card.pass.values.gifts,
      card.getObject().secondaryLoyaltyPoints.balance.string,
    ];
    expect(listShownGifts()).toEqual(['Free coffee', '1']);
    return {shop: card.shop, gift: customer.gifts[0], listShownGifts};
  }

  test('when it is handed over', async () => {
    const {shop, gift, listShownGifts} = await createCardWithGift();

    await shop.staff.post(`/gifts/${gift.id}/redeem`).expect(200);
    await waitForDeliveries(server);

    expect(listShownGifts()).toEqual(['None', '0']);
  });

  test('when it expires', async () => {
    const {listShownGifts} = await createCardWithGift();
    await giftExpiryJob.run(server.context, {});

    server.clock.advance({days: 9});
    await giftExpiryJob.run(server.context, {});
    await waitForDeliveries(server);

    expect(listShownGifts()).toEqual(['None', '0']);
  });
});

test('a new name arrives silently', async () => {
  const card = await createWalletCard(server);

  await card.shop.owner
    .patch(`/customers/${card.customer.id}`, {name: 'Ana Vidal'})
    .expect(200);
  await waitForDeliveries(server);

  expect(card.pass.values.holder).toBe('Ana Vidal');
  expect(card.getObject().accountName).toBe('Ana Vidal');
  expect([...card.listAppleNotices(), ...card.listGoogleNotices()]).toEqual([]);
});

test('a new design reaches both wallets', async () => {
  const card = await createWalletCard(server, STAMP_SETUP);

  await card.shop.changeSetup({
    name: 'Marigold & Co',
    cardColor: '#FFE9A8',
    stampsForGift: 10,
  });
  await waitForDeliveries(server);

  expect(card.pass.json).toMatchObject({
    logoText: 'Marigold & Co',
    backgroundColor: 'rgb(255, 233, 168)',
  });
  expect(card.getClass()).toMatchObject({
    issuerName: 'Marigold & Co',
    hexBackgroundColor: '#FFE9A8',
  });
  expect(card.getBalances()).toEqual({apple: '0 of 10', google: '0 of 10'});
});

test('a new logo reaches both wallets', async () => {
  const {shop, pass, getClass} = await createWalletCard(server);
  const previousLogo = getClass().programLogo;
  const logo = await sharp({
    create: {width: 400, height: 100, channels: 3, background: 'red'},
  })
    .png()
    .toBuffer();

  await runInTransaction(server.context, tx =>
    saveLogo(tx, shop.brand.id, logo),
  );
  await waitForDeliveries(server);

  expect(await sharp(pass.files['logo.png']).metadata()).toMatchObject({
    width: 80,
    height: 20,
  });
  expect(getClass().programLogo).not.toEqual(previousLogo);
});

test('a change from stamps to points removes the strip', async () => {
  const card = await createWalletCard(server, STAMP_SETUP);

  await card.shop.changeSetup({
    programType: 'points',
    rewards: [{title: 'Tea', cost: 50}],
  });
  await waitForDeliveries(server);

  expect(Object.keys(card.pass.files)).not.toContain('strip.png');
  expect(card.getObject().heroImage).toBeUndefined();
});

test('a set-up change that no card shows sends nothing', async () => {
  const {shop, iphone} = await createWalletCard(server);
  const countRequests = () => [
    iphone.pushCount,
    server.wallets.google.requestLog.length,
  ];
  const countsBefore = countRequests();

  await shop.changeSetup({lapsedDays: 60});
  await waitForDeliveries(server);

  expect(countRequests()).toEqual(countsBefore);
});

test('a replaced card is voided, and shows no number', async () => {
  const {shop, customer, pass, getObject} = await createWalletCard(server);

  await shop.owner.create(`/customers/${customer.id}/replace-card`, {
    reason: 'Lost phone',
  });
  await waitForDeliveries(server);

  expect(pass.json.voided).toBe(true);
  expect(getObject().state).toBe('INACTIVE');
  expect(JSON.stringify([pass.json, getObject()])).not.toContain(
    customer.cardNumber,
  );
});

test('a deleted customer’s name leaves both wallets and the wallet tables', async () => {
  const {shop, customer, pass, getObject} = await createWalletCard(server);

  await shop.owner.delete(`/customers/${customer.id}`);
  await waitForDeliveries(server);

  const storedRows = await server.context.db.query(
    sql`SELECT * FROM wallet_passes`,
  );
  expect(pass.json.voided).toBe(true);
  expect(JSON.stringify([pass.json, getObject(), storedRows])).not.toContain(
    'Ana Ruiz',
  );
});

test('Google’s copy is erased even after the card was removed from the phone', async () => {
  const {shop, customer, objectId, getObject} = await createWalletCard(server);
  await server.wallets.google.removePass(objectId);
  await waitForDeliveries(server);

  await shop.owner.delete(`/customers/${customer.id}`);
  await waitForDeliveries(server);

  expect(getObject().accountName).toBeUndefined();
});

test('the customer detail follows where the card is kept', async () => {
  const {shop, customer, iphone, pass, objectId} =
    await createWalletCard(server);
  expect((await shop.getCustomer(customer)).wallets).toEqual([
    'apple',
    'google',
  ]);

  await iphone.removePass(pass);
  await server.wallets.google.removePass(objectId);
  await waitForDeliveries(server);

  expect((await shop.getCustomer(customer)).wallets).toEqual([]);
});
