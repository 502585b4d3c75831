import {readFileSync} from 'node:fs';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  MAX_UNPACKED_BYTES,
} from '@stampwell/domain';
import {zipSync} from 'fflate';
import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {signInToSite} from '../../support/siteClient';
import {uploadFile} from './support';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

test.each([
  ['no bytes', () => [''], 400, 'The file is empty'],
  ['only a header', () => ['Name,Mobile'], 400, 'no customers below'],
  ['prose', () => ['Remember to order milk'], 400, 'no table of customers'],
  [
    'an image',
    () => readFileSync('src/assets/icon.png'),
    400,
    'not a CSV, TSV or XLSX',
  ],
  [
    'an unclosed quote',
    () => ['Name,Mobile', '"Rosa,611000001', 'Pau,611000002'],
    400,
    'Row 2 has a quotation mark',
  ],
  [
    'too many columns',
    () => ['a,'.repeat(MAX_IMPORT_COLUMNS + 1)],
    413,
    '250 columns',
  ],
  [
    'too many rows',
    () => ['Name,Mobile', 'a,\n'.repeat(MAX_IMPORT_ROWS + 1)],
    413,
    '250,000 rows',
  ],
  [
    'too much to unpack',
    () =>
      Buffer.from(
        zipSync(
          {'xl/workbook.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1)},
          {level: 1},
        ),
      ),
    413,
    'unpacks to more than 36 MB',
  ],
])(
  'a file with %s is refused with the cause',
  async (_description, buildFile, status, cause) => {
    const {body} = await uploadFile(shop.owner, buildFile()).expect(status);

    expect(body.message).toContain(cause);
  },
);

test('an upload without a declared size is refused at the limit', async () => {
  const response = await fetch(`${server.url}/api/imports`, {
    method: 'POST',
    headers: {authorization: `Bearer ${shop.owner.token}`},
    body: new Blob([Buffer.alloc(MAX_IMPORT_BYTES + 1)]).stream(),
    duplex: 'half',
  });

  expect(await response.json()).toMatchObject({error: 'too_large'});
});

test('an upload is refused by its declared size, before it is read', async () => {
  const {body} = await shop.owner
    .post('/imports')
    .set('Content-Length', String(MAX_IMPORT_BYTES + 1))
    .expect(413);

  expect(body.message).toContain('64 MB');
});

test('the website explains an oversized upload beside its field', async () => {
  const {startPage} = await signInToSite(server, shop.ownerEmail);
  const uploadPage = await startPage.followLink('Import');

  const page = await uploadPage.submit({
    file: Buffer.alloc(MAX_IMPORT_BYTES + 1),
  });

  expect(page.getFieldError('file')).toContain('64 MB');
});
