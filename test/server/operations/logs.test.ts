import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import sql, {raw} from 'sql-template-tag';
import {startWalletStandIns} from '../../../dev/wallets/standIns';
import {CLUSTER_TIMEOUT_MS, startCluster} from '../../support/cluster';
import {createShop} from '../../support/shop';
import {openPage} from '../../support/siteClient';
import {waitUntil} from '../../support/waitUntil';
import {addToWallets} from '../wallet/support';

const PIN = '804613';
const PROFILE = {
  name: 'Zuleika Quartermain',
  mobile: '612987654',
  email: 'zuleika@example.com',
  birthday: '1971-06-23',
};

let mailServer;
let wallets;
let cluster;
let shop;
let customer;
let joinPage;
const secrets = [PIN, ...Object.values(PROFILE)];

jest.setTimeout(CLUSTER_TIMEOUT_MS);

/** Quotes the recipient and the subject in its rejection, as real mail servers do. */
async function startRejectingMailServer() {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, {envelope}, callback) {
      const [, code] = /^Subject: (\d{6})/m.exec(await text(stream));
      secrets.push(code);
      callback(new Error(`Rejected ${code} for ${envelope.rcptTo[0].address}`));
    },
  });
  const listener = server.on('error', () => {}).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return listener;
}

/** Puts every secret into an address, a header or a body. */
function sendSensitiveRequests() {
  const {brand, owner, ownerEmail, staff} = shop;
  return Promise.all([
    staff.post('/auth/staff', {brandCode: brand.code, pin: PIN}),
    staff.post('/auth/staff', `{"pin": "${PIN}" `),
    staff.post('/auth/verify', {email: ownerEmail, code: PIN}),
    staff.get(`/cards/${PROFILE.mobile}`),
    staff.get(`/cards/${customer.cardNumber}`),
    owner.get(`/customers?q=${encodeURIComponent(PROFILE.name)}`),
    owner.post('/customers', PROFILE),
    owner.patch(`/customers/${customer.id}`, PROFILE),
    openPage(cluster, customer.cardUrl),
    joinPage.submit({name: PROFILE.name, mobile: PROFILE.mobile}),
  ]);
}

async function expectCleanLog(expectedText) {
  await waitUntil(() => cluster.getLogLines().join().includes(expectedText));
  // A time or a process id can contain a code by chance.
  const lines = cluster
    .getLogLines()
    .map(line => line.replace(/"(time|pid)":\d+/g, ''));
  expect(
    lines.filter(line => secrets.some(secret => line.includes(secret))),
  ).toEqual([]);
}

beforeAll(async () => {
  mailServer = await startRejectingMailServer();
  wallets = await startWalletStandIns();
  const environment = {
    ...wallets.environment,
    SMTP_URL: `smtp://127.0.0.1:${mailServer.address().port}`,
  };
  cluster = {...(await startCluster({serverCount: 1, environment})), wallets};

  shop = await createShop(cluster);
  await shop.addStaff('Jo', PIN);
  customer = await shop.addCustomer(PROFILE);
  joinPage = await openPage(cluster, shop.brand.joinUrl);
  const {iphone, pass} = await addToWallets(cluster, customer.cardUrl);
  secrets.push(
    ...PROFILE.name.split(' '),
    shop.ownerEmail,
    shop.owner.token,
    shop.staff.token,
    customer.cardNumber,
    customer.cardUrl.split('/').at(-1),
    iphone.pushToken,
    pass.json.authenticationToken,
  );
});

afterAll(async () => {
  await cluster.stop();
  await wallets.stop();
  mailServer.close();
});

test('a rejected email is logged without its address or code', async () => {
  await shop.owner
    .post('/auth/email-code', {email: shop.ownerEmail})
    .expect(202);

  await expectCleanLog('Sending through SMTP_URL failed');
});

test('failed wallet deliveries are logged without the card', async () => {
  wallets.apns.faults.queue.push(500);
  wallets.google.faults.queue.push('drop_response', 400);

  await shop.recordBill(customer, '10');

  await expectCleanLog('APNs rejected');
  await expectCleanLog('Google Wallet rejected');
});

test('failed statements are logged without their rows', async () => {
  for (const table of ['customers', 'sessions']) {
    await cluster.context.db.query(
      sql`ALTER TABLE ${raw(table)} ADD CHECK (false) NOT VALID`,
    );
  }

  await sendSensitiveRequests();

  await expectCleanLog('violates check constraint');
});

test('an outage is logged without the requests’ addresses or bodies', async () => {
  cluster.databaseProxy.startRefusing();

  await sendSensitiveRequests();

  await expectCleanLog('Database unavailable');
});
