import sql from 'sql-template-tag';
import {IMPORT_BATCH_SIZE} from '../../../server/src/features/imports/importJobs';
import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {waitUntil} from '../../support/waitUntil';
import {
  buildLargeFile,
  commitPreview,
  findCustomer,
  importFile,
  previewFile,
  uploadFile,
  waitForResult,
} from './support';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

const FILE = [
  'Name,Mobile,Balance,Gifts,Visits,Spend,Last visit',
  'Rosa,611000001,19,1,14,240.10,2024-06-30 10:00',
];
const ROW_COUNT = 2 * IMPORT_BATCH_SIZE + 10;

function sumLedger() {
  return server.context.db.queryOne(sql`
    SELECT count(*) AS "entryCount", sum(points_delta)::integer AS points
    FROM transactions WHERE brand_id = ${shop.brand.id}`);
}

test('a preview adds nobody', async () => {
  await previewFile(shop, FILE);

  expect((await shop.owner.read('/customers')).total).toBe(0);
});

test('a customer is stored as the sample showed them', async () => {
  const preview = await previewFile(shop, FILE);

  await commitPreview(shop, preview);

  expect({
    ...(await findCustomer(shop, 'Rosa')),
    legacyCodes: [],
  }).toMatchObject(preview.sample[0]);
});

test('the opening balance is a ledger entry in the name of whoever confirmed', async () => {
  await importFile(shop, FILE);

  expect((await findCustomer(shop, 'Rosa')).history).toMatchObject([
    {
      adjustmentKind: 'opening_balance',
      pointsDelta: 19,
      balanceAfter: 19,
      amount: null,
      actorName: shop.ownerEmail,
    },
  ]);
});

test('stamps beyond a full card become gifts', async () => {
  const stampShop = await createShop(server, {
    programType: 'stamps',
    stampsForGift: 8,
  });

  await importFile(stampShop, FILE);

  const {balance, gifts, history} = await findCustomer(stampShop, 'Rosa');
  expect(balance).toBe(3);
  expect(gifts).toHaveLength(3);
  expect(history.map(entry => entry.pointsDelta)).toEqual([-8, -8, 19]);
});

test('an import does not count in today’s figures', async () => {
  await importFile(shop, ['Name,Mobile,Spend', 'Rosa,611000001,240.10']);

  expect(await shop.owner.read('/summary/today')).toMatchObject({
    totalCustomers: 1,
    newCustomers: 0,
    purchases: 0,
    moneySpent: '0.00',
    returningCustomers: 0,
  });
});

test('imported visits survive the reversal of a later bill', async () => {
  await importFile(shop, FILE);
  const {transaction} = await shop.recordBill(
    await findCustomer(shop, 'Rosa'),
    '10',
  );

  await shop.owner.create(`/transactions/${transaction.id}/reverse`, {
    reason: 'Wrong customer',
  });

  expect(await findCustomer(shop, 'Rosa')).toMatchObject({
    visits: 14,
    totalSpend: '240.10',
    lastVisitAt: '2024-06-30T10:00:00.000+02:00',
  });
});

test('importing the same file again changes nothing', async () => {
  await importFile(shop, FILE);
  const customerBefore = await findCustomer(shop, 'Rosa');

  const result = await importFile(shop, FILE);

  expect(result).toMatchObject({
    state: 'done',
    imported: 0,
    existing: 1,
    rejected: 0,
  });
  expect(await findCustomer(shop, 'Rosa')).toEqual(customerBefore);
});

test('someone who joins after the preview is left as they are', async () => {
  const preview = await previewFile(shop, FILE);
  const customer = await shop.addCustomer({mobile: '611000001'});

  const result = await commitPreview(shop, preview);

  expect(result).toMatchObject({imported: 0, existing: 1});
  expect(await shop.getCustomer(customer)).toEqual(customer);
});

test('a repeated mobile is reported with the row that has it first', async () => {
  const {problems} = await previewFile(shop, [
    ...FILE,
    'R. Vidal,+34 611 000 001',
  ]);

  expect(problems).toEqual([
    {row: 3, message: expect.stringContaining('already in row 2')},
  ]);
});

test('concurrent confirmations of two uploads import each row once', async () => {
  const first = await previewFile(shop, buildLargeFile(ROW_COUNT));
  const second = await previewFile(shop, buildLargeFile(ROW_COUNT));

  await Promise.all(
    [first, first, second].map(preview => commitPreview(shop, preview)),
  );

  expect(await sumLedger()).toEqual({
    entryCount: ROW_COUNT,
    points: 7 * ROW_COUNT,
  });
});

test('a preview in another currency cannot be confirmed', async () => {
  const {id} = await previewFile(shop, FILE);
  await shop.changeSetup({currency: 'USD'});

  expect((await shop.owner.post(`/imports/${id}/commit`)).body.error).toBe(
    'preview_outdated',
  );
});

describe('when the second batch fails after its customers were inserted', () => {
  const IS_AWAITING_RETRY = sql`name = 'import-batch' AND state = 'retry'`;
  let preview;

  function runStatement(text) {
    return server.context.db.query({text, values: []});
  }

  beforeEach(async () => {
    preview = await previewFile(shop, buildLargeFile(ROW_COUNT));
    await runStatement(
      `ALTER TABLE imports ADD CONSTRAINT fault CHECK (imported_count < ${IMPORT_BATCH_SIZE}) NOT VALID`,
    );
    await shop.owner.post(`/imports/${preview.id}/commit`).expect(200);
    await waitUntil(() =>
      server.context.db.queryFirst(
        sql`SELECT id FROM pgboss.job WHERE ${IS_AWAITING_RETRY}`,
      ),
    );
  });

  test('a retry imports each row once', async () => {
    await runStatement('ALTER TABLE imports DROP CONSTRAINT fault');

    expect(await waitForResult(shop, preview)).toMatchObject({
      state: 'done',
      imported: ROW_COUNT,
    });
    expect(await sumLedger()).toEqual({
      entryCount: ROW_COUNT,
      points: 7 * ROW_COUNT,
    });
  });

  test('an import that has used up its retries can be resumed', async () => {
    await waitUntil(() =>
      server.context.db.queryFirst(
        sql`UPDATE pgboss.job SET retry_limit = 1 WHERE ${IS_AWAITING_RETRY} RETURNING id`,
      ),
    );
    const failedResult = await waitForResult(shop, preview);
    await runStatement('ALTER TABLE imports DROP CONSTRAINT fault');

    await commitPreview(shop, preview);

    expect(failedResult).toMatchObject({
      state: 'failed',
      imported: IMPORT_BATCH_SIZE - 1,
    });
    expect(await sumLedger()).toEqual({
      entryCount: ROW_COUNT,
      points: 7 * ROW_COUNT,
    });
  });
});

test('staff cannot import', async () => {
  expect((await uploadFile(shop.staff, FILE)).status).toBe(403);
});

test.each([
  ['get', ''],
  ['patch', ''],
  ['delete', ''],
  ['post', '/commit'],
  ['get', '/rejected.csv'],
])('another brand gets 404 for %s /imports/:id%s', async (method, suffix) => {
  const {id} = await previewFile(shop, FILE);
  const {owner} = await createShop(server);

  expect((await owner.send(method, `/imports/${id}${suffix}`)).status).toBe(
    404,
  );
});
