import {appendCheckDigit} from '@stampwell/domain';
import sql from 'sql-template-tag';
import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {
  buildColumnFile,
  commitPreview,
  findCustomer,
  importFile,
  previewFile,
} from './support';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

function importCodes(...codes) {
  return importFile(shop, buildColumnFile('Barcode', codes));
}

async function scanCode(text) {
  return (await shop.staff.get(`/cards/${encodeURIComponent(text)}`)).body;
}

test.each([
  ['Code 128', 'A-1001', 'A-1001'],
  ['Code 39', '*K77*', 'K77'],
  ['QR', 'https://cards.example.com/m/aB3', 'https://cards.example.com/m/aB3'],
  ['UPC-A read as EAN-13', '036000291452', '0036000291452'],
  ['EAN-13 read as UPC-A', '0036000291452', '036000291452'],
  ['EAN-13 whose zeros a spreadsheet dropped', '36000291452', '0036000291452'],
])(
  'an old card’s %s opens its customer',
  async (_kind, importedCode, scannedCode) => {
    await importCodes(importedCode);

    expect(await scanCode(scannedCode)).toMatchObject({
      name: 'Rosa Vidal',
      isLegacyCard: true,
    });
  },
);

test('a manager’s search finds a code with letters', async () => {
  await importCodes('A-1001', 'A-1002');

  expect(await findCustomer(shop, 'a-1002')).toMatchObject({
    mobile: '+34611000001',
  });
});

test('a code that is its holder’s own mobile counts as the old card', async () => {
  await importCodes('611000000');

  expect(await scanCode('611000000')).toMatchObject({isLegacyCard: true});
});

describe('a code that is another customer’s mobile', () => {
  beforeEach(async () => {
    await importCodes('622000000');
    await shop.addCustomer({name: 'Pau Ferrer', mobile: '622000000'});
  });

  test('opens neither of them', async () => {
    expect(await scanCode('622000000')).toMatchObject({
      error: 'ambiguous_code',
    });
  });

  test('does not hide that mobile in its international form', async () => {
    expect(await scanCode('+34622000000')).toMatchObject({name: 'Pau Ferrer'});
  });
});

test('a code that is repeated in the file is reported', async () => {
  const {problems} = await importCodes('A-1001', 'a 1001');

  expect(problems).toEqual([
    {row: 3, message: expect.stringContaining('already in row 2')},
  ]);
});

test('a code that opens an existing customer is reported', async () => {
  await importCodes('A-1001');
  const {cardNumber} = await shop.addCustomer();

  const {problems} = await previewFile(shop, [
    'Name,Mobile,Card',
    'Pau,622000001,A-1001',
    `Eva,622000002,${cardNumber}`,
  ]);

  const message = expect.stringContaining('belongs to another customer');
  expect(problems).toEqual([
    {row: 2, message},
    {row: 3, message},
  ]);
});

test('an old card opens its holder even if its code was drawn as a new card’s number', async () => {
  const code = appendCheckDigit('123456789');
  const preview = await previewFile(shop, [
    'Name,Mobile,Card',
    `Pau,622000001,${code}`,
  ]);
  await importCodes('A-1001');
  await server.context.db.query(
    sql`UPDATE cards SET number = ${code} WHERE brand_id = ${shop.brand.id}`,
  );

  await commitPreview(shop, preview);

  expect(await scanCode(code)).toMatchObject({name: 'Pau'});
  expect(await scanCode('A-1001')).toMatchObject({name: 'Rosa Vidal'});
});
