import {range} from 'es-toolkit';
import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {previewFile} from './support';
import {buildWorkbook} from './workbookFiles';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

describe('a workbook', () => {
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

  test('keeps a value in its column after empty cells', async () => {
    const emptyCells = Array(30).fill(null);
    const workbook = await buildWorkbook([
      ['Name', 'Email', 'Mobile', 'Visits', ...emptyCells, 'Points'],
      ['Rosa', null, '611000001', null, ...emptyCells, 40],
    ]);

    expect((await previewFile(shop, workbook)).sample).toMatchObject([
      {mobile: '+34611000001', visits: 0, balance: 40},
    ]);
  });

  test('can have a remark beside the table', async () => {
    const workbook = await buildWorkbook([
      ['Name', 'Mobile'],
      ...range(60).map(index => ['Rosa', 611_000_000 + index]),
      ['Pau', '612000001', null, 'Moved away'],
    ]);

    expect(await previewFile(shop, workbook)).toMatchObject({ready: 61});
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
