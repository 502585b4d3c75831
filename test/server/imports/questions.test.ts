import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {
  buildColumnFile,
  commitPreview,
  importFile,
  previewFile,
  revisePreview,
} from './support';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

const AMBIGUOUS_DATES = buildColumnFile('Birthday', ['03/04/1990', '']);

test('dates that fit both orders raise a question', async () => {
  expect((await previewFile(shop, AMBIGUOUS_DATES)).questions).toMatchObject([
    {
      key: 'dateOrder',
      message: expect.stringContaining('03/04/1990'),
      answer: null,
    },
  ]);
});

test('a row that depends on an unanswered question is not imported', async () => {
  expect(await importFile(shop, AMBIGUOUS_DATES)).toMatchObject({
    imported: 1,
    problems: [
      {row: 2, message: expect.stringContaining('day or the month first')},
    ],
  });
});

test.each([
  [
    'Birthday',
    '03/04/1990',
    {dateOrder: 'day_first'},
    {birthday: '1990-04-03'},
  ],
  [
    'Birthday',
    '03/04/1990',
    {dateOrder: 'month_first'},
    {birthday: '1990-03-04'},
  ],
  ['Points', '1.250', {decimalMark: 'comma'}, {balance: 1250}],
  ['Points', '1.250', {decimalMark: 'point'}, {balance: 1}],
])(
  '%s of %s follows the answer %j',
  async (heading, cell, answer, expected) => {
    const preview = await previewFile(shop, buildColumnFile(heading, [cell]));

    expect(preview.ready).toBe(0);
    expect((await revisePreview(shop, preview, answer)).sample).toMatchObject([
      expected,
    ]);
  },
);

test.each([
  ['Birthday', ['03/04/1990', '12/27/1985'], {birthday: '1990-03-04'}],
  ['Spend', ['1.250', '45,80'], {totalSpend: '1250.00'}],
])('a later row settles an ambiguous %s', async (heading, cells, expected) => {
  const {sample, questions} = await previewFile(
    shop,
    buildColumnFile(heading, cells),
  );

  expect(questions).toEqual([]);
  expect(sample[0]).toMatchObject(expected);
});

test('a column with both orders settles nothing', async () => {
  const file = buildColumnFile('Birthday', [
    '03/04/1990',
    '12/27/1985',
    '27/12/1985',
  ]);

  expect(await previewFile(shop, file)).toMatchObject({
    ready: 2,
    questions: [{key: 'dateOrder'}],
  });
});

test('three decimals are plain in a currency that has three', async () => {
  const dinarShop = await createShop(server, {currency: 'BHD'});

  const {sample} = await previewFile(
    dinarShop,
    buildColumnFile('Spend', ['2.855']),
  );

  expect(sample).toMatchObject([{totalSpend: '2.855'}]);
});

test('rows without a name are imported only if the owner says so', async () => {
  const preview = await previewFile(shop, ['Phone,Points', '611000001,40']);

  const revised = await revisePreview(shop, preview, {
    missingName: 'use_placeholder',
  });

  expect(preview.problems).toEqual([{row: 2, message: 'There is no name.'}]);
  expect(revised.sample).toMatchObject([{name: 'Customer', balance: 40}]);
});

describe('correcting the columns', () => {
  const FILE = ['Name,Mobile,Beans', 'Rosa,611000001,40'];

  test('imports a column with an unknown name', async () => {
    const preview = await previewFile(shop, FILE);

    await revisePreview(shop, preview, {fields: ['name', 'mobile', 'balance']});
    await commitPreview(shop, preview);

    expect(preview.columns[2]).toEqual({
      heading: 'Beans',
      field: null,
      example: '40',
    });
    expect(await shop.staff.read('/cards/611000001')).toMatchObject({
      balance: 40,
    });
  });

  test('keeps the first row of a file without a header', async () => {
    const preview = await previewFile(shop, [
      'Rosa,Mobile,611000001',
      'Pau,Mobile,611000002',
    ]);

    expect(
      await revisePreview(shop, preview, {fields: ['name', null, 'mobile']}),
    ).toMatchObject({ready: 2});
  });

  test.each([
    [['name', 'mobile', 'name'], '“Name” and “Beans”'],
    [['name', 'mobile'], 'each of the 3 columns'],
  ])('refuses the fields %j', async (fields, cause) => {
    const {id} = await previewFile(shop, FILE);

    const {body} = await shop.owner
      .patch(`/imports/${id}`, {fields})
      .expect(400);

    expect(body.message).toContain(cause);
  });

  test('is refused once the import has started', async () => {
    const {id} = await importFile(shop, FILE);

    expect((await shop.owner.patch(`/imports/${id}`, {})).body.error).toBe(
      'import_started',
    );
  });
});
