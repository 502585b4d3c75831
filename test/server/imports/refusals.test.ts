import {readFileSync} from 'node:fs';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  MAX_UNPACKED_BYTES,
} from '@stampwell/domain';
import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {signInToSite} from '../../support/siteClient';
import {uploadFile} from './support';
import {
  buildTextCells,
  buildXmlWorkbook,
  setDeclaredSize,
} from './workbookFiles';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

const CUSTOMER_ROW = `<row>${buildTextCells('Rosa', '611000001')}</row>`;
const SHARED_STRING_ROW = `<row>${'<c t="s"><v>0</v></c>'.repeat(2)}</row>`;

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
      setDeclaredSize(
        buildXmlWorkbook({rows: CUSTOMER_ROW}),
        MAX_UNPACKED_BYTES,
      ),
    413,
    'unpacks to more than 256 MB',
  ],
  [
    'too much repeated text',
    () =>
      buildXmlWorkbook({
        sharedStrings: `<si><t>${'a'.repeat(MAX_IMPORT_BYTES / 8192)}</t></si>`,
        rows: SHARED_STRING_ROW.repeat(8192),
      }),
    413,
    'more than 64 MB of text',
  ],
  [
    'only an empty sheet',
    () => buildXmlWorkbook({rows: ''}),
    400,
    'The workbook is empty',
  ],
])(
  'a file with %s is refused with the cause',
  async (_description, buildFile, status, cause) => {
    const {body} = await uploadFile(shop.owner, buildFile()).expect(status);

    expect(body.message).toContain(cause);
  },
);

test.each([
  [
    'an understated unpacked size',
    () => setDeclaredSize(buildXmlWorkbook({rows: CUSTOMER_ROW}), 10),
  ],
  [
    'a truncated archive',
    () => buildXmlWorkbook({rows: CUSTOMER_ROW}).subarray(0, -100),
  ],
  ['malformed XML', () => buildXmlWorkbook({rows: `${CUSTOMER_ROW}<row>`})],
  [
    'a missing shared string',
    () => buildXmlWorkbook({rows: SHARED_STRING_ROW}),
  ],
  [
    'deeply nested XML',
    () =>
      buildXmlWorkbook({
        rows: '<a>'.repeat(200) + CUSTOMER_ROW + '</a>'.repeat(200),
      }),
  ],
  [
    'an oversized row',
    () =>
      buildXmlWorkbook({
        rows: `${CUSTOMER_ROW}<row>${' '.repeat(5_000_000)}</row>`,
      }),
  ],
])('a workbook with %s is refused', async (_description, buildFile) => {
  const {body} = await uploadFile(shop.owner, buildFile()).expect(400);

  expect(body.message).toContain('not a CSV, TSV or XLSX');
});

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
