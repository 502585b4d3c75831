import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {previewFile} from './support';

const MOBILE = {mobile: '+447400123456'};

const server = setUpServer();
let shop;

beforeAll(async () => {
  shop = await createShop(server, {country: 'GB', timeZone: 'Europe/London'});
});

function previewRow(headings, cells) {
  return previewFile(shop, [`Name,${headings}`, `Liz,${cells}`]);
}

test.each([
  ['Phone 1 - Value,Phone 2 - Value', '020 7946 0018,07400 123456', MOBILE],
  ['Phone 1 - Value,Phone 2 - Value', '123,07400 123456', MOBILE],
  ['Phone 1 - Value', '020 7946 0018 ::: 07400 123456', MOBILE],
  ['Phone (home),Phone (mobile)', '+12025550143,07400 123456', MOBILE],
  ['Phone,Country', '07400 123456,US', MOBILE],
  ['Phone,Country', '612 34 56 78,es', {mobile: '+34612345678'}],
  [
    'Phone,Points (lifetime),Points (available)',
    '07400 123456,900,40',
    {balance: 40},
  ],
  ['Phone,Points (redeemed)', '07400 123456,900', {balance: 0}],
  [
    'Phone,OPTIN_TIME,CONFIRM_TIME',
    '07400 123456,,2021-01-05 10:00:00',
    {createdAt: '2021-01-05T10:00:00.000+00:00'},
  ],
  ['Phone,Forename,Surname', '07400 123456,Elizabeth,', {name: 'Elizabeth'}],
  [
    'Phone,Email Subscription Status',
    '07400 123456,bounced',
    {acceptsUpdates: false},
  ],
  ['Phone,Spend', '07400 123456,-   €', {totalSpend: '0.00'}],
])('under %s, the row %j gives %j', async (headings, cells, expected) => {
  expect((await previewRow(headings, cells)).sample).toMatchObject([expected]);
});

test('a number that is valid in both the brand’s and the row’s country is reported', async () => {
  const {problems} = await previewRow(
    'Default Address Phone,Default Address Country Code',
    '(773) 555-0143,US',
  );

  expect(problems).toEqual([
    {
      row: 2,
      message: expect.stringMatching(/\+447735550143 or.*\+17735550143/),
    },
  ]);
});
