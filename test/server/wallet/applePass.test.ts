import {spawnSync} from 'node:child_process';
import {hash} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {mapValues, omit} from 'es-toolkit';
import sharp from 'sharp';
import {createShop} from '../../support/shop';
import {setUpWalletServer, STAMP_SETUP} from './support';

const server = setUpWalletServer();

async function downloadCard(setup = {}, customerFields = {}) {
  const shop = await createShop(server, setup);
  const customer = await shop.addCustomer(customerFields);
  const download = () =>
    server.wallets.createIphone().downloadPass(customer.cardUrl);
  return {shop, customer, download, pass: await download()};
}

/** Returns OpenSSL's verdict. */
function verifyWithOpenssl(signature, manifest) {
  const directory = mkdtempSync(join(tmpdir(), 'stampwell-pass-'));
  writeFileSync(join(directory, 'manifest.json'), manifest);
  const options =
    'cms -verify -binary -inform DER -content manifest.json -purpose any -CAfile';
  const {stderr} = spawnSync(
    'openssl',
    [...options.split(' '), server.wallets.environment.NODE_EXTRA_CA_CERTS],
    {
      cwd: directory,
      input: signature,
    },
  );
  rmSync(directory, {recursive: true});
  return String(stderr);
}

test('OpenSSL verifies the signature, for this manifest only', async () => {
  const {files} = (await downloadCard()).pass;

  expect(verifyWithOpenssl(files.signature, files['manifest.json'])).toContain(
    'Verification successful',
  );
  expect(verifyWithOpenssl(files.signature, '{}')).toContain(
    'Verification failure',
  );
});

test('the manifest has the hash of every other file', async () => {
  const {files} = (await downloadCard()).pass;

  expect(JSON.parse(files['manifest.json'])).toEqual(
    mapValues(omit(files, ['manifest.json', 'signature']), file =>
      hash('sha1', file),
    ),
  );
});

test('pass.json has the certificate’s identifiers, the brand’s colours and the card’s QR', async () => {
  const {pass, customer} = await downloadCard({cardColor: '#0B4F3C'});

  expect(pass.json).toMatchObject({
    formatVersion: 1,
    passTypeIdentifier: 'pass.example.stampwell',
    teamIdentifier: 'TEAM123456',
    organizationName: 'Marigold Coffee',
    description: 'Marigold Coffee loyalty card',
    webServiceURL: `${server.url}/wallet/apple`,
    backgroundColor: 'rgb(11, 79, 60)',
    foregroundColor: 'rgb(255, 255, 255)',
    barcodes: [{format: 'PKBarcodeFormatQR', message: customer.cardNumber}],
  });
});

test('a card shows the holder, balance, rewards and terms', async () => {
  const name = '李 "Ana" <b>%@ 🌻';
  const {pass} = await downloadCard({terms: 'One card each.'}, {name});

  expect(pass.values).toMatchObject({
    holder: name,
    balance: '0',
    gifts: 'None',
    news: 'No updates yet',
    rewards: 'Flat white: 100 points\nBrunch for one: 400 points',
    terms: 'One card each.',
  });
});

test.each([
  ['icon.png', 38, 38],
  ['icon@3x.png', 114, 114],
  ['logo@2x.png', 100, 100],
  ['strip.png', 375, 144],
  ['strip@3x.png', 1125, 432],
])('a stamp card has %s at %i by %i pixels', async (name, width, height) => {
  const {pass} = await downloadCard(STAMP_SETUP);

  expect(await sharp(pass.files[name]).metadata()).toMatchObject({
    format: 'png',
    width,
    height,
  });
});

test('the strip’s background is exactly the card’s colour', async () => {
  const {pass} = await downloadCard({...STAMP_SETUP, cardColor: '#C22838'});

  const pixels = await sharp(pass.files['strip@2x.png']).raw().toBuffer();

  expect(pixels.subarray(-3).toString('hex')).toBe('c22838');
});

test('the strip is redrawn after a stamp', async () => {
  const {shop, customer, pass, download} = await downloadCard(STAMP_SETUP);

  await shop.addStamps(customer, 1);

  expect((await download()).files['strip.png']).not.toEqual(
    pass.files['strip.png'],
  );
});

test('a second download has the same serial number and token', async () => {
  const {pass, download} = await downloadCard();
  const {serialNumber, authenticationToken} = pass.json;

  expect((await download()).json).toMatchObject({
    serialNumber,
    authenticationToken,
  });
});
