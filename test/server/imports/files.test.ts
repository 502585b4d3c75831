import {strFromU8, unzipSync, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/universal';
import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {previewFile, uploadFile} from './support';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

const CLEAN_TEXT = 'Name,Mobile,Spend\nIñigo O’Shea,611000001,12.50 €\n';
const EXPECTED_SAMPLE = [
  {name: 'Iñigo O’Shea', mobile: '+34611000001', totalSpend: '12.50'},
];

test.each([
  ['utf-8', false],
  ['utf-8', true],
  ['windows-1252', false],
  ['utf-16le', true],
  ['utf-16be', true],
  ['utf-32le', true],
])(
  'a file in %s (byte order mark: %s) is decoded',
  async (encoding, addBOM) => {
    const {sample} = await previewFile(
      shop,
      iconv.encode(CLEAN_TEXT, encoding, {addBOM}),
    );

    expect(sample).toMatchObject(EXPECTED_SAMPLE);
  },
);

test.each([
  ['PL', 'windows-1250', 'Łucja Żak'],
  ['UA', 'windows-1251', 'Олена Шевчук'],
  ['GR', 'windows-1253', 'Ελένη Νικολάου'],
  ['TR', 'windows-1254', 'Işıl Doğan'],
  ['IL', 'windows-1255', 'נועה לוי'],
  ['EG', 'windows-1256', 'نور حداد'],
  ['LT', 'windows-1257', 'Rūta Šimkutė'],
  ['VN', 'windows-1258', 'Lê Hương'],
  ['TH', 'cp874', 'สมชาย ใจดี'],
  ['JP', 'cp932', '佐藤 花子'],
  ['KR', 'cp949', '김민서'],
  ['CN', 'gb18030', '王小明'],
  ['TW', 'big5', '陳美玲'],
])('a brand in %s can upload %s', async (country, encoding, name) => {
  const localShop = await createShop(server, {country});

  const {sample} = await previewFile(
    localShop,
    iconv.encode(`Name,Mobile\n${name},+34611000001`, encoding),
  );

  expect(sample).toMatchObject([{name}]);
});

test.each([
  ['semicolons', 'Name;Mobile;Spend\nIñigo O’Shea;611000001;12,50'],
  [
    'tabs and an empty cell',
    'Name\tEmail\tMobile\tSpend\nIñigo O’Shea\t\t611000001\t12,50',
  ],
  ['bars', 'Name|Mobile|Spend\nIñigo O’Shea|611000001|12.50'],
  [
    'spaces before quotes',
    'Name, Mobile, Spend\n"Iñigo O’Shea", "611000001", "12,50"',
  ],
  ['mixed line ends', 'Name,Mobile,Spend\r\n\rIñigo O’Shea,611000001,12.50\n'],
  [
    'a title with commas',
    'Tea, cake, coffee, more\n\n NAME ;mobile;Spend (€)\nIñigo O’Shea;611000001;12,50',
  ],
  [
    'a separator hint',
    'sep=;\nName;Mobile;Spend\nIñigo O’Shea;611000001;12,50\n;;\n',
  ],
])('a file with %s gives the clean result', async (_description, text) => {
  expect(await previewFile(shop, [text])).toMatchObject({
    sample: EXPECTED_SAMPLE,
    problems: [],
  });
});

test('rows are numbered as a spreadsheet shows them', async () => {
  const {problems} = await previewFile(shop, [
    'Regulars',
    '',
    'Name,Mobile,Note',
    'Rosa,611000001,"two\nlines"',
    '',
    'Pau,,',
  ]);

  expect(problems).toEqual([{row: 6, message: 'There is no mobile number.'}]);
});

test('a row that an unquoted separator has shifted is rejected', async () => {
  const {problems} = await previewFile(shop, [
    'Name,Mobile,Spend',
    'Rosa,611000001,12,50',
  ]);

  expect(problems).toEqual([
    {row: 2, message: expect.stringContaining('more cells')},
  ]);
});

describe('a workbook', () => {
  async function buildWorkbook(contents) {
    const blob = await writeExcelFile(contents).toBlob();
    return Buffer.from(await blob.arrayBuffer());
  }

  test('keeps the types of its cells', async () => {
    const birthday = {value: new Date('1990-03-04'), format: 'dd/mm/yyyy'};
    const workbook = await buildWorkbook([
      ['Name', 'Mobile', 'Birthday', 'Points', 'Spend', 'Subscribed'],
      ['Rosa', 34611000001, birthday, 1.234, 0.1 + 0.2, false],
    ]);

    expect((await previewFile(shop, workbook)).sample).toMatchObject([
      {
        mobile: '+34611000001',
        birthday: '1990-03-04',
        balance: 1,
        totalSpend: '0.30',
        acceptsUpdates: false,
      },
    ]);
  });

  test('has a mobile reported if it was rounded to scientific notation', async () => {
    const workbook = await buildWorkbook([
      ['Name', 'Mobile'],
      ['Gwen', 4.47401e11],
    ]);

    expect((await previewFile(shop, workbook)).problems).toEqual([
      {row: 2, message: expect.stringContaining('has lost digits')},
    ]);
  });

  test('counts its empty rows in row numbers', async () => {
    const workbook = await buildWorkbook([
      [null],
      ['Name', 'Mobile'],
      [null],
      ['Pau', null],
    ]);

    expect((await previewFile(shop, workbook)).problems).toMatchObject([
      {row: 4},
    ]);
  });

  test('with an error cell is refused, and not read as empty', async () => {
    const path = 'xl/worksheets/sheet1.xml';
    const files = unzipSync(
      await buildWorkbook([
        ['Name', 'Mobile', 'Points'],
        ['Rosa', '611000001', 40],
      ]),
    );
    const xml = strFromU8(files[path]).replace(
      /<c r="C2".*?<\/c>/,
      '<c r="C2" t="e"><v>#REF!</v></c>',
    );

    const {body} = await uploadFile(
      shop.owner,
      Buffer.from(
        zipSync({...files, [path]: Uint8Array.from(Buffer.from(xml))}),
      ),
    );

    expect(body.message).toContain('Cell C2 in this workbook shows an error');
  });

  test('is read from the sheet that has customers', async () => {
    const workbook = await buildWorkbook([
      {sheet: 'Cover', data: [['Loyalty report', 'January']]},
      {
        sheet: 'Members',
        data: [
          ['Name', 'Mobile'],
          ['Rosa', '611000001'],
        ],
      },
    ]);

    expect(await previewFile(shop, workbook)).toMatchObject({
      ready: 1,
      fileNote: expect.stringContaining('“Members”'),
    });
  });
});
