import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {buildColumnFile, previewFile} from './support';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

function previewCell(heading, cell) {
  return previewFile(shop, buildColumnFile(heading, [cell]));
}

test.each([
  ['611 00 00 01', '+34611000001'],
  ["'+34611000001", '+34611000001'],
  ['34611000001', '+34611000001'],
  ['611000001.0', '+34611000001'],
  ['="0034611000001"', '+34611000001'],
  ['\u202a+34\u00a0611‑000‑001\u202c', '+34611000001'],
  ['447400900200', '+447400900200'],
])('the mobile %j is %s', async (cell, mobile) => {
  expect(
    (await previewFile(shop, ['Name,Mobile', `Rosa,${cell}`])).sample,
  ).toMatchObject([{mobile}]);
});

test.each([
  ['3.46E+10', 'has lost digits'],
  ['6,11E+08', 'has lost digits'],
  ['6110000011', 'not a valid mobile'],
])('the mobile %j is reported', async (cell, cause) => {
  const {problems} = await previewFile(shop, ['Name;Mobile', `Rosa;${cell}`]);

  expect(problems).toEqual([{row: 2, message: expect.stringContaining(cause)}]);
});

test.each([
  ['1990/3/21', '1990-03-21'],
  ['19900321', '1990-03-21'],
  ['21.03.1990', '1990-03-21'],
  ['3/21/90', '1990-03-21'],
  ['21-Mar-90', '1990-03-21'],
  ['Wednesday, March 21st, 1990', '1990-03-21'],
  ['21 de marzo de 1990', '1990-03-21'],
  ['21. März 1990', '1990-03-21'],
  ['1990-03-21T00:00:00Z', '1990-03-21'],
  ['21 Mar', '--03-21'],
  ['0000-03-04', '--03-04'],
  ['--03-04', '--03-04'],
  ['04/04/1990', '1990-04-04'],
  ['n/a', null],
])('the birthday %j is %s', async (cell, birthday) => {
  expect((await previewCell('Birthday', cell)).sample).toMatchObject([
    {birthday},
  ]);
});

test.each([
  ['12/27/2023 7:20 PM', '2023-12-27T19:20:00.000+01:00'],
  ['12/27/2023 12:05:09 AM', '2023-12-27T00:05:09.000+01:00'],
  ['2023-12-27T23:30:00Z', '2023-12-28T00:30:00.000+01:00'],
  ['2023-12-27 10:00:00 -0500', '2023-12-27T16:00:00.000+01:00'],
])('the last visit %j is %s', async (cell, lastVisitAt) => {
  expect((await previewCell('Last visit', cell)).sample).toMatchObject([
    {lastVisitAt},
  ]);
});

test.each([
  '1045.5',
  '€1,045.50',
  '1.045,50 €',
  'EUR 1\u202f045,5',
  "1'045.50",
  '1.0455E+03',
  '1045.4999',
])('the spend %j is 1045.50', async cell => {
  expect((await previewCell('Spend', cell)).sample).toMatchObject([
    {totalSpend: '1045.50'},
  ]);
});

test.each([
  ['YES', true],
  ['sí', true],
  ['FALSE', false],
  ['', false],
])('the consent %j is %s', async (cell, acceptsUpdates) => {
  expect((await previewCell('Subscribed', cell)).sample).toMatchObject([
    {acceptsUpdates},
  ]);
});

test.each([
  ['Points', '35.60', {balance: 35}, 'rounded down'],
  ['Spend', '4.5051', {totalSpend: '4.51'}, 'rounded to 2 decimals'],
  ['Spend', '$18.00', {totalSpend: '18.00'}, 'without conversion'],
])(
  '%s of %j is imported with a note',
  async (heading, cell, expected, note) => {
    expect(await previewCell(heading, cell)).toMatchObject({
      sample: [expected],
      notes: [{row: 2, rowCount: 1, message: expect.stringContaining(note)}],
    });
  },
);

test.each([
  ['Points', '-5', 'is negative'],
  ['Points', 'about 40', 'is not a number'],
  ['Points', 'plenty', 'is not a number'],
  ['Points', '99999999999', 'is above the limit'],
  ['Visits', '2.5', 'is not a whole number'],
  ['Email', 'rosa@', 'is not an email address'],
  ['Birthday', '1990-02-30', 'is not a date'],
  ['Birthday', '32933', 'is not a date'],
  ['Birthday', '2999-01-01', 'is in the future'],
  ['Joined', '2999-01-01', 'is in the future'],
  ['Joined', '21 March', 'has no year'],
  ['Joined', '2020-01-01 25:00', 'has a time of day that does not exist'],
  ['Subscribed', 'maybe', 'is neither yes nor no'],
  ['Barcode', '4.00638E+12', 'has lost digits'],
])(
  '%s of %j is reported with its column and value',
  async (heading, cell, cause) => {
    expect(await previewCell(heading, cell)).toMatchObject({
      ready: 0,
      problems: [
        {
          row: 2,
          message: expect.stringContaining(`${heading}: “${cell}” ${cause}`),
        },
      ],
    });
  },
);
