import {createPrivateKey} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';
import {subDays} from 'date-fns';
import {createCredentials} from '../../../dev/wallets/credentials';
import {readIntegrations} from '../../../server/src/integrations';
import {certificateExpiryJob} from '../../../server/src/wallet/apple/certificateExpiry';
import {createShop} from '../../support/shop';
import {startTestServer} from '../../support/testServer';
import {setUpWalletServer} from './support';

const server = setUpWalletServer();
const expiredCredentials = createCredentials(subDays(new Date(), 1));
const otherPaths = expiredCredentials.paths;

afterAll(expiredCredentials.deleteFiles);

function readWith(overrides) {
  return readIntegrations({...server.wallets.environment, ...overrides});
}

test.each([
  [
    'APPLE_PASS_KEY must be set, because APPLE_PASS_CERT is set.',
    {APPLE_PASS_KEY: ''},
  ],
  [
    'APPLE_PASS_CERT must be the path of a readable file (ENOENT).',
    {APPLE_PASS_CERT: 'missing.pem'},
  ],
  [
    'APPLE_PASS_CERT must be the path of a PEM certificate.',
    {APPLE_PASS_CERT: otherPaths.APNS_KEY},
  ],
  [
    'APPLE_PASS_KEY is not the key of APPLE_PASS_CERT.',
    {APPLE_PASS_KEY: otherPaths.APPLE_PASS_KEY},
  ],
  [
    'APPLE_WWDR_CERT is not the issuer of APPLE_PASS_CERT.',
    {APPLE_WWDR_CERT: otherPaths.APPLE_WWDR_CERT},
  ],
  [
    'GOOGLE_WALLET_KEY must be set, because GOOGLE_WALLET_ISSUER_ID is set.',
    {GOOGLE_WALLET_KEY: undefined},
  ],
  [
    'GOOGLE_WALLET_KEY must be the path of a service account’s JSON key.',
    {GOOGLE_WALLET_KEY: otherPaths.APNS_KEY},
  ],
  [
    'GOOGLE_WALLET_ISSUER_ID must be the digits of an issuer ID.',
    {GOOGLE_WALLET_ISSUER_ID: 'BCR2DN4T'},
  ],
  ['APNS_TEAM_ID must be set, because APNS_KEY is set.', {APNS_TEAM_ID: ' '}],
  [
    'APNS_KEY must be a P-256 key, as in Apple’s .p8 files.',
    {APNS_KEY: otherPaths.APPLE_PASS_KEY},
  ],
])('start-up stops with "%s"', (message, overrides) => {
  expect(() => readWith(overrides)).toThrow(new Error(message));
});

test('an encrypted key needs its passphrase', () => {
  const path = `${otherPaths.APPLE_PASS_KEY}.encrypted`;
  const key = createPrivateKey(
    readFileSync(server.wallets.environment.APPLE_PASS_KEY),
  );
  writeFileSync(
    path,
    key.export({
      type: 'pkcs8',
      format: 'pem',
      cipher: 'aes-256-cbc',
      passphrase: 'secret',
    }),
  );

  expect(() => readWith({APPLE_PASS_KEY: path})).toThrow(
    'APPLE_PASS_KEY_PASSPHRASE',
  );
  expect(
    readWith({APPLE_PASS_KEY: path, APPLE_PASS_KEY_PASSPHRASE: 'secret'}).apple,
  ).toEqual(server.wallets.integrations.apple);
});

test('an http PUBLIC_URL is logged as a warning', () => {
  expect(server.logLines).toContainEqual(
    expect.stringMatching(/"level":40.*PUBLIC_URL is not HTTPS/),
  );
});

test('the daily check warns of a certificate that expires within 30 days', async () => {
  server.clock.advance({days: 350});

  await certificateExpiryJob.run(server.context, {});

  expect(server.logLines).toContainEqual(
    expect.stringMatching(/"level":40.*APPLE_PASS_CERT expires/),
  );
});

test('with an expired certificate, the server logs an error and takes bills', async () => {
  const expiredServer = await startTestServer({
    dependencies: {integrations: readWith(otherPaths)},
  });
  const shop = await createShop(expiredServer);

  const {customer} = await shop.recordBill(await shop.addCustomer(), 5);
  await expiredServer.stop();

  expect(customer.balance).toBe(5);
  expect(expiredServer.logLines).toContainEqual(
    expect.stringMatching(/"level":50.*APPLE_PASS_CERT has expired/),
  );
});
