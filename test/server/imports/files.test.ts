import iconv from 'iconv-lite';
import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {previewFile} from './support';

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

test.each(['#N/A', '#REF!', '#NV', '#¿NOMBRE?'])(
  'the error value %s rejects its row only',
  async errorValue => {
    const preview = await previewFile(shop, [
      'Name,Mobile',
      `${errorValue},611000001`,
      'Pau,611000002',
    ]);

    expect(preview).toMatchObject({ready: 1, problems: [{row: 2}]});
  },
);
