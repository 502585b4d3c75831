import {pick, sumBy, uniqBy} from 'es-toolkit';
import {updateCustomer} from '../../../server/src/features/customers/profile';
import {EXPORT_BATCH_SIZE} from '../../../server/src/features/exports/csv';
import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {
  buildLargeFile,
  downloadRecords,
  downloadText,
  findCustomer,
  importFile,
} from './support';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

const CUSTOMERS_PATH = '/exports/customers.csv';
const TRANSACTIONS_PATH = '/exports/transactions.csv';

describe('exporting, then importing into an empty brand', () => {
  async function moveToNewShop() {
    const newShop = await createShop(server, {
      giftTitle: 'Free tea',
      giftLifetimeDays: 5,
    });
    await importFile(newShop, [await downloadText(shop, CUSTOMERS_PATH)]);
    return newShop;
  }

  async function moveCustomer({mobile}) {
    return findCustomer(await moveToNewShop(), mobile);
  }

  test('keeps details and totals', async () => {
    const customer = await shop.addCustomer({
      email: 'ana@example.com',
      birthday: '--03-04',
    });
    await shop.recordBill(customer, '45.80');

    expect(await moveCustomer(customer)).toMatchObject({
      ...pick(customer, [
        'name',
        'mobile',
        'email',
        'birthday',
        'acceptsUpdates',
      ]),
      createdAt: expect.stringContaining(customer.createdAt.slice(0, 19)),
      balance: 45,
      visits: 1,
      totalSpend: '45.80',
    });
  });

  test.each([
    '=1+1',
    '+Ana',
    '-',
    '@ana',
    "'t Hart",
    "'=Ana",
    'Ruiz; "Ana", Jr',
    'Null',
    '王 🌸',
  ])('keeps the name %s', async name => {
    expect(await moveCustomer(await shop.addCustomer({name}))).toMatchObject({
      name,
    });
  });

  test('keeps each gift’s title and expiry', async () => {
    const customer = await shop.addCustomer();
    await shop.owner.create(`/customers/${customer.id}/gifts`, {
      title: 'Cake | tart',
      reason: 'Birthday',
    });
    await shop.changeSetup({giftLifetimeDays: 30});
    await shop.owner.create(`/customers/${customer.id}/gifts`, {
      title: '-10% on beans',
      reason: 'Long wait',
    });
    const {gifts} = await shop.getCustomer(customer);

    expect((await moveCustomer(customer)).gifts).toMatchObject([
      {title: '-10% on beans', expiresOn: gifts[0].expiresOn},
      {title: 'Cake | tart', expiresOn: null},
    ]);
  });

  test('keeps an opt-out', async () => {
    const customer = await shop.addCustomer();
    await updateCustomer(server.context, shop.brand, customer.id, {
      acceptsUpdates: false,
    });

    expect(await moveCustomer(customer)).toMatchObject({acceptsUpdates: false});
  });

  test('keeps every card scanning', async () => {
    await importFile(shop, ['Name,Mobile,Card', 'Rosa,611000001,A-1001']);
    const {cardNumber} = await findCustomer(shop, 'Rosa');

    const {staff} = await moveToNewShop();

    expect(await staff.read(`/cards/${cardNumber}`)).toMatchObject({
      name: 'Rosa',
      isLegacyCard: true,
    });
    expect(await staff.read('/cards/A-1001')).toMatchObject({
      name: 'Rosa',
      isLegacyCard: true,
    });
  });
});

test('an export is a UTF-8 download with a byte order mark', async () => {
  const {headers, text} = await shop.owner.get(CUSTOMERS_PATH);

  expect(headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(headers['content-disposition']).toMatch(
    /^attachment; filename="?marigold-coffee-customers-[\d-]+\.csv/,
  );
  expect(text).toMatch(/^\ufeffName,Mobile,/);
});

test('a formula stays text', async () => {
  const {mobile} = await shop.addCustomer({name: '=1+1'});

  expect(await downloadRecords(shop, CUSTOMERS_PATH)).toMatchObject([
    {Name: "'=1+1", Mobile: `'${mobile}`},
  ]);
});

test('the export has a card link for each of the brand’s remaining customers', async () => {
  const {cardUrl} = await shop.addCustomer();
  await shop.owner.delete(`/customers/${(await shop.addCustomer()).id}`);
  await (await createShop(server)).addCustomer();

  expect(await downloadRecords(shop, CUSTOMERS_PATH)).toMatchObject([
    {'Card link': cardUrl},
  ]);
});

test.each([CUSTOMERS_PATH, TRANSACTIONS_PATH])(
  '%s has each row once across batches',
  async path => {
    const rowCount = EXPORT_BATCH_SIZE + 1;
    await importFile(shop, buildLargeFile(rowCount));

    const records = await downloadRecords(shop, path);

    expect(records).toHaveLength(rowCount);
    expect(uniqBy(records, record => record['Customer ID'])).toHaveLength(
      rowCount,
    );
  },
);

test('spend and balance changes sum rightly with refunded, declined and pending bills', async () => {
  const customer = await shop.addCustomer();
  const refunded = await shop.recordBill(customer, '100');
  await shop.owner.create(`/transactions/${refunded.transaction.id}/reverse`, {
    reason: 'Cold',
    amount: '10',
  });
  const declined = await shop.recordBill(customer, '250');
  await shop.owner.post(`/requests/${declined.transaction.id}/decide`, {
    decision: 'decline',
  });
  await shop.recordBill(customer, '300');

  const records = await downloadRecords(shop, TRANSACTIONS_PATH);

  expect(records.map(record => record.Status)).toEqual([
    'posted',
    'posted',
    'declined',
    'pending',
  ]);
  expect(sumBy(records, record => Number(record.Spend))).toBe(90);
  expect(sumBy(records, record => Number(record['Balance change']))).toBe(90);
});

test('a range covers whole days of the brand', async () => {
  const customer = await shop.addCustomer();
  for (const time of ['09T22:30', '09T23:30', '10T22:30', '10T23:30']) {
    server.clock.set(`2024-01-${time}Z`);
    await shop.recordBill(customer, '5');
  }

  const records = await downloadRecords(
    shop,
    `${TRANSACTIONS_PATH}?from=2024-01-10&to=2024-01-10`,
  );

  expect(records.map(record => record['Recorded at'].slice(0, 13))).toEqual([
    '2024-01-10 00',
    '2024-01-10 23',
  ]);
});

test('a range that ends before it starts is refused', async () => {
  const {body} = await shop.owner.get(
    `${TRANSACTIONS_PATH}?from=2024-01-10&to=2024-01-09`,
  );

  expect(body.fields).toEqual({
    to: 'The last day must not be before the first day.',
  });
});

describe('an event’s guests', () => {
  let event;
  let path;

  beforeEach(async () => {
    event = await shop.addEvent();
    path = `/exports/events/${event.id}/guests.csv`;
  });

  test('are exported with their status', async () => {
    await shop.addGuest(event, {guestName: '@Leo'});
    const {code} = await shop.addGuest(event);
    await shop.staff.post('/tickets/scan', {code});

    expect(await downloadRecords(shop, path)).toMatchObject([
      {Name: "'@Leo", Status: 'registered', 'Arrived at': ''},
      {Name: 'Mei Tan', Status: 'arrived', 'Ticket code': code},
    ]);
  });

  test('are not found by another brand', async () => {
    const {owner} = await createShop(server);

    expect((await owner.get(path)).status).toBe(404);
  });

  test('cannot be exported by staff', async () => {
    expect((await shop.staff.get(path)).status).toBe(403);
  });
});

test.each([CUSTOMERS_PATH, TRANSACTIONS_PATH])(
  'staff cannot download %s',
  async path => {
    expect((await shop.staff.get(path)).status).toBe(403);
  },
);
