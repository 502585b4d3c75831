import {isCardNumber} from '@stampwell/domain';
import sql from 'sql-template-tag';
import {setUpServer} from '../support/setUpServer';
import {createShop} from '../support/shop';

const server = setUpServer();
let shop;

beforeEach(async () => {
  shop = await createShop(server, {country: 'US'});
});

test('a new customer has a card and a zero balance', async () => {
  const customer = await shop.addCustomer({mobile: '(202) 555-0143'});

  expect(customer).toMatchObject({
    mobile: '+12025550143',
    balance: 0,
    visits: 0,
    gifts: [],
    history: [],
  });
  expect(isCardNumber(customer.cardNumber)).toBe(true);
});

test('a duplicate mobile in another spelling names the existing customer', async () => {
  const {id} = await shop.addCustomer({mobile: '+12025550143'});

  const {body} = await shop.owner
    .post('/customers', {name: 'Dana', mobile: '(202) 555-0143'})
    .expect(409);

  expect(body).toMatchObject({error: 'duplicate', customerId: id});
});

test('concurrent adds of one mobile create one customer', async () => {
  const responses = await Promise.all(
    Array.from({length: 4}, () =>
      shop.owner.post('/customers', {name: 'Dana', mobile: '2025550143'}),
    ),
  );

  expect(responses.map(({status}) => status).sort()).toEqual([
    201, 409, 409, 409,
  ]);
  expect((await shop.owner.read('/customers')).total).toBe(1);
});

test.each(['1990-03-01', '--02-29'])(
  'the birthday %s is stored as a calendar date',
  async birthday => {
    expect((await shop.addCustomer({birthday})).birthday).toBe(birthday);
  },
);

test.each([
  ['mobile', '555'],
  ['birthday', '2999-01-01'],
  ['email', 'ana@'],
  ['name', '   '],
])('an invalid %s is refused by name', async (field, value) => {
  const {body} = await shop.owner
    .post('/customers', {name: 'Ana', mobile: '2025550143', [field]: value})
    .expect(400);

  expect(Object.keys(body.fields)).toEqual([field]);
});

test('an edit changes only the fields that it names', async () => {
  const customer = await shop.addCustomer({
    email: 'ana@example.com',
    birthday: '--03-01',
  });

  const {body} = await shop.owner.patch(`/customers/${customer.id}`, {
    name: 'Ana Vidal',
    email: null,
  });

  expect(body).toEqual({...customer, name: 'Ana Vidal', email: null});
});

test('an edit to another customer’s mobile is refused', async () => {
  const first = await shop.addCustomer();
  const second = await shop.addCustomer();

  const {body} = await shop.owner.patch(`/customers/${second.id}`, {
    mobile: first.mobile,
  });

  expect(body).toMatchObject({error: 'duplicate', customerId: first.id});
});

describe('deleting a customer', () => {
  const details = {
    name: 'Zelda Quillfeather',
    mobile: '+12025550188',
    email: 'zelda@example.com',
    birthday: '1971-06-23',
  };
  let customer;

  beforeEach(async () => {
    customer = await shop.addCustomer(details);
    const ticket = await shop.addGuest(await shop.addEvent(), {
      guestName: details.name,
      email: details.email,
    });
    await shop.staff
      .post('/tickets/scan', {code: ticket.code})
      .set('Idempotency-Key', 'scan')
      .expect(200);
    await shop.staff
      .post('/bills', {customerId: customer.id, amount: 40})
      .set('Idempotency-Key', 'bill')
      .expect(201);
    await shop.owner
      .post(`/customers/${customer.id}/gifts`, {
        title: 'Cake for Zelda',
        reason: 'Zelda’s birthday',
      })
      .set('Idempotency-Key', 'gift')
      .expect(201);
    await shop.recordBill(customer, 250);
    await shop.owner.delete(`/customers/${customer.id}`).expect(204);
  });

  test('erases their details from every table', async () => {
    const {contents} = await server.context.db.queryOne(
      sql`SELECT schema_to_xml('public', false, false, '') AS contents`,
    );

    expect(contents).toContain(customer.id);
    expect(contents).not.toMatch(
      /\bzelda\b|quillfeather|2025550188|1971-06-23/i,
    );
  });

  test('keeps the amounts and declines the waiting bill', async () => {
    expect((await shop.staff.read('/counter/entries')).items).toMatchObject([
      {amount: '250.00', status: 'declined'},
      {amount: '40.00', status: 'posted', customerName: 'Deleted customer'},
    ]);
  });

  test('voids the card', async () => {
    const {body} = await shop.staff
      .get(`/cards/${customer.cardNumber}`)
      .expect(404);

    expect(body.message).toContain('no longer works');
  });

  test('refuses further bills', async () => {
    expect(
      (await shop.staff.post('/bills', {customerId: customer.id, amount: 5}))
        .status,
    ).toBe(404);
  });

  test('frees the mobile', async () => {
    await shop.addCustomer({mobile: details.mobile});

    expect(await shop.owner.read('/customers')).toMatchObject({
      total: 1,
      items: [{balance: 0}],
    });
  });
});
