import sql from 'sql-template-tag';
import {startWalletStandIns} from '../../../dev/wallets/standIns';
import {createShop} from '../../support/shop';
import {startTestServer} from '../../support/testServer';
import {waitUntil} from '../../support/waitUntil';

export const UNTHROTTLED_RATE = 1000;
export const STAMP_SETUP = {
  programType: 'stamps',
  stampsForGift: 8,
  giftTitle: 'Free coffee',
};

/** Makes every postponed delivery due now. */
function skipBackOff({context}) {
  return context.db.query(
    sql`UPDATE wallet_outbox SET due_at = now() WHERE due_at > now()`,
  );
}

/** Waits until nothing is queued and every iPhone has acted on its pushes. */
export async function waitForDeliveries(server) {
  await waitUntil(async () => {
    await skipBackOff(server);
    const queuedRows = await server.context.db.query(sql`
      SELECT FROM wallet_outbox UNION ALL
      SELECT FROM pgboss.job WHERE name IN ('refresh-wallet-passes', 'fan-out-update') AND state < 'completed'`);
    return (
      queuedRows.length === 0 &&
      !server.wallets.iphones.some(iphone => iphone.isSyncing)
    );
  });
}

/** As `setUpServer`, with both wallets and manager push on. `wallets` holds the stand-ins. */
export function setUpWalletServer() {
  const server = {};
  beforeAll(async () => {
    const wallets = await startWalletStandIns(UNTHROTTLED_RATE);
    const dependencies = {integrations: wallets.integrations};
    Object.assign(server, {wallets}, await startTestServer({dependencies}));
  });
  afterEach(async () => {
    server.clock.reset();
    server.wallets.apns.faults.outage = undefined;
    server.wallets.google.faults.outage = undefined;
    await waitForDeliveries(server);
  });
  afterAll(async () => {
    await server.stop();
    await server.wallets.stop();
  });
  return server;
}

/** Adds the card or ticket at `pageUrl` to a new iPhone and to Google Wallet. */
export async function addToWallets(server, pageUrl) {
  const {google} = server.wallets;
  const iphone = server.wallets.createIphone();
  const [pass, objectId] = await Promise.all([
    iphone.addPass(pageUrl),
    google.savePass(pageUrl),
  ]);
  await waitForDeliveries(server);

  const getObject = () => google.issuer.getObject(objectId);
  return {
    iphone,
    pass,
    objectId,
    getObject,
    getClass: () => google.issuer.classes.get(getObject().classId),
    getBalances: () => ({
      apple: pass.values.balance,
      google: getObject().loyaltyPoints.balance.string,
    }),
    listMessages: () => getObject().messages.map(message => message.body),
    listAppleNotices: () => iphone.notices.map(notice => notice.text),
    listGoogleNotices: () =>
      google.issuer.notices
        .filter(notice => notice.objectId === objectId)
        .map(notice => notice.text),
  };
}

/** A new shop with one customer, whose card is in both wallets. */
export async function createWalletCard(server, setup = {}) {
  const shop = await createShop(server, setup);
  const customer = await shop.addCustomer();
  return {shop, customer, ...(await addToWallets(server, customer.cardUrl))};
}

export function sendUpdate(shop, text, segment = 'all') {
  return shop.owner.create('/updates', {text, segment});
}

export async function getLatestDelivery(shop) {
  const {items} = await shop.owner.read('/updates');
  return items[0].delivery;
}

/** Makes a stand-in hold its next request. `arrival` resolves when that request is being held. */
export function holdNextRequest({faults}) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const arrival = new Promise(resolve => {
    faults.queue.push(() => {
      resolve();
      return released;
    });
  });
  return {arrival, release};
}
