import {subDays} from 'date-fns';
import sql from 'sql-template-tag';
import {giftExpiryJob} from '../../../../server/src/wallet/delivery/giftExpiryJob';
import {createImage} from '../../../support/images';
import {createShop, STAFF_PIN} from '../../../support/shop';
import {signInToSite} from '../../../support/siteClient';
import {waitUntil} from '../../../support/waitUntil';
import {commitPreview, uploadFile} from '../../imports/support';
import {
  addToWallets,
  sendUpdate,
  waitForDeliveries,
} from '../../wallet/support';

const REASON = 'Made-up reason';

async function addPointsHistory(shop, customer) {
  const {owner, staff} = shop;
  const {transaction: bill} = await shop.recordBill(customer, '145.80');
  await owner.create(`/transactions/${bill.id}/reverse`, {
    amount: '10',
    reason: REASON,
  });
  await staff.create(`/rewards/${shop.brand.rewards[0].id}/redeem`, {
    customerId: customer.id,
  });
  await owner.create(`/customers/${customer.id}/adjustments`, {
    delta: 5,
    reason: REASON,
  });
  for (const decision of ['approve', 'decline']) {
    const {transaction} = await shop.recordBill(customer, '250');
    await owner
      .post(`/requests/${transaction.id}/decide`, {decision, reason: REASON})
      .expect(200);
  }

  const leaver = await shop.addCustomer();
  await shop.recordBill(leaver, '12');
  await owner.delete(`/customers/${leaver.id}`).expect(204);
}

async function addStampsHistory(shop) {
  const customer = await shop.addCustomer({
    name: 'Test Customer Two',
    birthday: '--02-29',
  });
  const duplicate = await shop.addCustomer();
  const {earnedGifts} = await shop.addStamps(customer, 8);
  await shop.staff.post(`/gifts/${earnedGifts[0].id}/redeem`).expect(200);
  await shop.addStamps(duplicate, 3);

  const path = `/customers/${customer.id}`;
  await shop.owner.create(`${path}/merge`, {
    duplicateId: duplicate.id,
    reason: REASON,
  });
  await shop.owner.create(`${path}/gifts`, {title: 'Cake', reason: REASON});
  await shop.owner.create(`${path}/replace-card`, {reason: REASON});
  await shop.staff.create(`${path}/card-handoffs`);
}

async function addSignInsAndLogo(server, {brand, owner, ownerEmail}) {
  for (const pin of [STAFF_PIN, '0000']) {
    await server.api.post('/auth/staff', {brandCode: brand.code, pin});
  }
  await owner
    .post('/device-tokens', {token: 'made-up-token', platform: 'android'})
    .expect(204);

  const site = await signInToSite(server, ownerEmail);
  const setupPage = await site.open(`/brands/${brand.id}/setup`);
  await setupPage.submit({logo: await createImage(64, 64).png().toBuffer()});
}

async function addImport(shop) {
  const {body: preview} = await uploadFile(shop.owner, [
    'Name,Mobile,Points,Card number',
    'Test Imported One,611000001,120,A-1001',
    'Test Rejected One,none,0,A-1002',
  ]).expect(201);
  await commitPreview(shop, preview);
  const {id} = await shop.owner.read('/cards/611000001');
  await shop.owner.patch(`/customers/${id}`, {mobile: '611000002'}).expect(200);
}

async function addGuests(shop) {
  const event = await shop.addEvent({capacity: 20});
  const {code} = await shop.addGuest(event, {guestName: 'Test Guest One'});
  await shop.addGuest(event, {
    guestName: 'Test Guest Two',
    email: 'guest@example.com',
  });
  await shop.staff.post('/tickets/scan', {code}).expect(200);
}

/** Leaves one update delivered, and one waiting for the wallets. */
async function addWalletUpdates(server, shop, customer) {
  await addToWallets(server, customer.cardUrl);
  await sendUpdate(shop, 'A delivered update ☕');
  await waitForDeliveries(server);

  server.wallets.apns.faults.outage = 503;
  server.wallets.google.faults.outage = 503;
  await sendUpdate(shop, 'A waiting update');
  await waitUntil(() =>
    server.context.db.queryFirst(sql`SELECT FROM pending_update_cards`),
  );
  await giftExpiryJob.run(server.context, {});
}

/** Puts made-up rows in every table, by using the product. Returns a points shop and a stamps shop. */
export async function fillDatabase(server) {
  server.clock.set(subDays(new Date(), 3));
  const pointsShop = await createShop(server, {
    name: 'Test Points Café',
    ownerEmail: 'points@example.com',
  });
  const stampsShop = await createShop(server, {
    name: 'Test Stamps Bakery',
    ownerEmail: 'stamps@example.com',
    programType: 'stamps',
    giftLifetimeDays: 30,
  });
  const customer = await pointsShop.addCustomer({
    name: 'Test Customer One',
    email: 'one@example.com',
    birthday: '1990-03-01',
  });
  await addPointsHistory(pointsShop, customer);
  await addStampsHistory(stampsShop);

  server.clock.reset();
  await pointsShop.addManager('manager@example.com');
  await pointsShop.staff
    .post('/bills', {customerId: customer.id, amount: '4.20'})
    .set('Idempotency-Key', 'made-up-key')
    .expect(201);
  await pointsShop.recordBill(customer, '300');
  await addSignInsAndLogo(server, pointsShop);
  await addImport(pointsShop);
  await addGuests(pointsShop);
  await addWalletUpdates(server, pointsShop, customer);
  return [pointsShop, stampsShop];
}
