import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {
  downloadRecords,
  previewFile,
  revisePreview,
  uploadFile,
} from './support';
import {buildTextCells, buildXmlWorkbook} from './workbookFiles';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

const FIRST_SHARED_STRING = '<c t="s"><v>0</v></c>';
const ERROR_CELL = '<c t="e"><f>NA()</f><v>#N/A</v></c>';
const RICH_TEXT = '<r><t>Nú</t></r><r><rPr><b/></rPr><t>ñez</t></r>';

/** Previews one customer, who has the XML `cell` under `heading`. */
function previewCell(heading, cell, options = {}) {
  const rows = `<row>${buildTextCells('First name', 'Mobile', heading)}</row>
    <row>${buildTextCells('Rosa', '611000001')}${cell}</row>`;
  return previewFile(shop, buildXmlWorkbook({rows, ...options}));
}

test.each([
  ['rich text', RICH_TEXT, 'Rosa Núñez'],
  ['a phonetic guide', '<t>佐藤</t><rPh><t>サトウ</t></rPh>', 'Rosa 佐藤'],
  ['XML entities', '<t>Pe&#241;a &amp; Co</t>', 'Rosa Peña & Co'],
  ['an escaped carriage return', '<t>Vidal_x000D_</t>', 'Rosa Vidal'],
])('a shared string with %s is read', async (_description, xml, name) => {
  const {sample} = await previewCell('Surname', FIRST_SHARED_STRING, {
    sharedStrings: `<si>${xml}</si>`,
  });

  expect(sample).toMatchObject([{name}]);
});

test.each([
  [
    'inline rich text',
    'Surname',
    `<c t="inlineStr"><is>${RICH_TEXT}</is></c>`,
    {name: 'Rosa Núñez'},
  ],
  ['a numeric formula', 'Points', '<c><f>20*2</f><v>40</v></c>', {balance: 40}],
  [
    'a text formula',
    'Surname',
    '<c t="str"><f>Z1</f><v>Vidal</v></c>',
    {name: 'Rosa Vidal'},
  ],
  [
    'a text formula with an escaped carriage return',
    'Surname',
    '<c t="str"><f>Z1</f><v>Vidal_x000D_</v></c>',
    {name: 'Rosa Vidal'},
  ],
  [
    'a formula with an empty result',
    'Points',
    '<c t="str"><f>""</f><v/></c>',
    {balance: 0},
  ],
  [
    'a built-in date format',
    'Birthday',
    '<c s="1"><v>32936</v></c>',
    {birthday: '1990-03-04'},
  ],
  [
    'an ISO date',
    'Birthday',
    '<c t="d"><v>1990-03-04T00:00:00</v></c>',
    {birthday: '1990-03-04'},
  ],
  [
    'a time with float noise',
    'Last visit',
    '<c s="1"><v>45658.5208333333</v></c>',
    {lastVisitAt: '2025-01-01T12:30:00.000+01:00'},
  ],
])('a cell with %s is read', async (_description, heading, cell, expected) => {
  expect((await previewCell(heading, cell)).sample).toMatchObject([expected]);
});

test('a date is read in the 1904 date system', async () => {
  const {sample} = await previewCell('Birthday', '<c s="1"><v>31474</v></c>', {
    date1904: true,
  });

  expect(sample).toMatchObject([{birthday: '1990-03-04'}]);
});

test.each([
  ['0 "stamps"', 'Points', {balance: 123}],
  ['00000', 'Barcode', {legacyCodes: ['00123']}],
])(
  'a number in the format %s is read',
  async (formatCode, heading, expected) => {
    const {sample} = await previewCell(heading, '<c s="2"><v>123</v></c>', {
      formatCode,
    });

    expect(sample).toMatchObject([expected]);
  },
);

test.each([
  ['Birthday', {birthday: '--01-01'}],
  ['Last visit', {lastVisitAt: '2025-01-01T00:00:00.000+01:00'}],
])(
  'a %s whose format hides its year is read as %j',
  async (heading, expected) => {
    const {sample} = await previewCell(heading, '<c s="2"><v>45658</v></c>', {
      formatCode: 'd-mmm',
    });

    expect(sample).toMatchObject([expected]);
  },
);

test('a hidden sheet is not read', async () => {
  const workbook = buildXmlWorkbook({
    rows: `<row>${buildTextCells('Name', 'Mobile')}</row><row>${buildTextCells('Rosa', '611000001')}</row>`,
    transformXml: xml => xml.replace('<sheet ', '<sheet state="hidden" '),
  });

  expect((await uploadFile(shop.owner, workbook)).body.error).toBe(
    'unreadable_file',
  );
});

test('elements can have a namespace prefix', async () => {
  const {sample} = await previewCell('Surname', FIRST_SHARED_STRING, {
    sharedStrings: '<si><t>Vidal</t></si>',
    transformXml: xml =>
      xml.replace(/<\/?/g, '$&ns0:').replace('xmlns=', 'xmlns:ns0='),
  });

  expect(sample).toMatchObject([{name: 'Rosa Vidal'}]);
});

test('multi-byte characters survive chunk boundaries', async () => {
  const text = 'ñ佐🌻'.repeat(30_000);
  const {id} = await previewCell('Points', buildTextCells(text));

  const [record] = await downloadRecords(shop, `/imports/${id}/rejected.csv`);

  expect(record.Points).toBe(text);
});

test.each([
  [
    'an error cell',
    ERROR_CELL,
    'Points: “#N/A” is a formula that gave no value',
  ],
  [
    'a formula without a saved result',
    '<c><f>20*2</f><v/></c>',
    'is a formula that gave no value',
  ],
])('%s rejects its row', async (_description, cell, cause) => {
  expect((await previewCell('Points', cell)).problems).toEqual([
    {row: 2, message: expect.stringContaining(cause)},
  ]);
});

test('an error cell in an unmatched column is ignored', async () => {
  expect(await previewCell('Lookup', ERROR_CELL)).toMatchObject({ready: 1});
});

test('an error cell rejects its row once its column is matched', async () => {
  const preview = await previewCell('Lookup', ERROR_CELL);

  const revised = await revisePreview(shop, preview, {
    fields: ['firstName', 'mobile', 'lastName'],
  });

  expect(revised).toMatchObject({ready: 0, rejected: 1});
});
