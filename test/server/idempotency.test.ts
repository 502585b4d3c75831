import {randomUUID} from 'node:crypto';
import {setUpServer} from '../support/setUpServer';
import {createShop} from '../support/shop';

const server = setUpServer();
let shop;
let customer;

beforeEach(async () => {
  shop = await createShop(server);
  customer = await shop.addCustomer();
});

function sendBill(key, amount = 10) {
  return shop.staff
    .post('/bills', {customerId: customer.id, amount})
    .set('Idempotency-Key', key);
}

async function settleKey(key) {
  return (await shop.staff.post(`/actions/${key}/settle`).expect(200)).body;
}

async function countEntries() {
  return (await shop.getCustomer(customer)).history.length;
}

test.each([10, 250])(
  'a repeated bill of %i gets the first answer and makes one entry',
  async amount => {
    const first = await sendBill('key', amount).expect(201);
    const second = await sendBill('key', amount).expect(201);

    expect(second.body).toEqual(first.body);
    expect(await countEntries()).toBe(1);
  },
);

test('concurrent repeats make one entry', async () => {
  const responses = await Promise.all(
    Array.from({length: 12}, () => sendBill('key').expect(201)),
  );

  expect(new Set(responses.map(({body}) => body.transaction.id)).size).toBe(1);
  expect(await countEntries()).toBe(1);
});

test('the same key with another body is refused', async () => {
  await sendBill('key', 10);

  expect((await sendBill('key', 11)).body.error).toBe('key_reused');
  expect(await countEntries()).toBe(1);
});

test('a repeated decision gets the first answer instead of "Already decided"', async () => {
  const {transaction} = await shop.recordBill(customer, 250);
  const approveBill = () =>
    shop.owner
      .post(`/requests/${transaction.id}/decide`, {decision: 'approve'})
      .set('Idempotency-Key', 'key');

  const first = await approveBill().expect(200);

  expect((await approveBill()).body).toEqual(first.body);
});

test('settling a saved key returns its result', async () => {
  const {body} = await sendBill('key');

  expect(await settleKey('key')).toEqual({saved: true, result: body});
});

test('a bill that arrives after its key was settled is refused', async () => {
  expect(await settleKey('key')).toEqual({saved: false});

  expect((await sendBill('key')).body.error).toBe('key_closed');
  expect(await countEntries()).toBe(0);
});

test('a settlement that races its bill agrees with the ledger', async () => {
  let savedCount = 0;
  for (let round = 0; round < 25; round++) {
    const key = randomUUID();
    const [response, {saved}] = await Promise.all([
      sendBill(key),
      settleKey(key),
    ]);
    expect(response.status === 201).toBe(saved);
    savedCount += Number(saved);
  }

  expect(await countEntries()).toBe(savedCount);
});

test('a key belongs to one brand', async () => {
  const otherShop = await createShop(server);
  await sendBill('key');

  expect((await otherShop.staff.post('/actions/key/settle')).body).toEqual({
    saved: false,
  });
});
